import { csvNameOf } from '@/core/export/columns';
import { spreadsheetStyle } from '@/core/export/csv';
import { kindNames } from '@/core/records/registry';
import { decimalMark } from '@/i18n/format';
import { countRows, snapshot } from '@/store/backup/pages';
import type { Db } from '@/store/connection';
import type { Engine } from '../engine';
import { counter, startJob, type Job } from '../job';
import { bytesOf, zipOf, type ZipItem } from '../zip-writer';
import { csvOf } from './csv';

async function* productionCsv(db: Db, job: Job): AsyncGenerator<Uint8Array> {
  const count = counter(job, await countRows(db, 'production'));
  for await (const text of csvOf(db, 'production', spreadsheetStyle(decimalMark()), count)) {
    yield bytesOf(text);
  }
}

async function* everyCsv(db: Db, job: Job): AsyncGenerator<ZipItem> {
  let total = 0;
  for (const kind of kindNames) total += await countRows(db, kind);
  const count = counter(job, total);
  const style = spreadsheetStyle(decimalMark());
  for (const kind of kindNames) {
    yield { name: csvNameOf(kind), content: csvOf(db, kind, style, count) };
  }
}

export const exportProduction = (engine: Engine, job = startJob()) =>
  engine.device.files.share(
    `production-${engine.today()}.csv`,
    snapshot(engine.db, (db) => productionCsv(db, job)),
  );

export const exportAll = (engine: Engine, job = startJob()) =>
  engine.device.files.share(
    `farm-garden-export-${engine.today()}.zip`,
    snapshot(engine.db, (db) => zipOf(everyCsv(db, job))),
  );

export { exportCalendar } from './calendar';
export { exportReadable } from './salvage';
