import { msg } from '@lingui/core/macro';
import { csvNameOf } from '@/core/export/columns';
import { spreadsheetStyle } from '@/core/export/csv';
import { kindNames, type KindName } from '@/core/records/registry';
import { refuse } from '@/core/refusal';
import type { Device } from '@/device/port';
import { decimalMark } from '@/i18n/format';
import type { Db } from '@/store/connection';
import { OWN_FARM, withFarm } from '../farm';
import { Cancelled, startJob, type Job } from '../job';
import { zipOf, type ZipItem } from '../zip-writer';
import { csvOf } from './csv';

const nothingReadable = () => refuse('file', msg`No record could be read.`);

async function* readableCsvs(db: Db, job: Job): AsyncGenerator<ZipItem> {
  let found = 0;
  async function* upToTheDamage(kind: KindName, index: number) {
    try {
      yield* csvOf(db, kind, spreadsheetStyle(decimalMark()), (count) => {
        found += count;
        return job.progress(index, kindNames.length);
      });
    } catch (error) {
      if (error instanceof Cancelled) throw error;
    }
  }
  for (const [index, kind] of kindNames.entries()) {
    yield { name: csvNameOf(kind), content: upToTheDamage(kind, index) };
  }
  if (found === 0) nothingReadable();
}

/** Exports from a damaged database each kind as far as it can still be read. */
export const exportReadable = (device: Device, job = startJob()) =>
  withFarm(device, OWN_FARM, ({ db }) =>
    device.files.share('farm-garden-rescued.zip', zipOf(readableCsvs(db, job))),
  );
