import { i18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { kindNames, kinds } from '@/core/records/registry';
import { refuse } from '@/core/refusal';
import { formatDay } from '@/i18n/format';
import { buildDerived, dropDerived } from '@/store/derived/rebuild';
import { findDependents, type Dependent } from '@/store/import/dependents';
import { addedIdPages, forgetRun, getRun, type ImportRun } from '@/store/import/history';
import { deleteRecords } from '@/store/records';
import type { Engine } from '../engine';
import { counter, startJob } from '../job';
import { sweepPhotos } from '../photos';

const MOST_NAMED = 8;
const BULK_RECORDS = 10_000;

export const addedCount = (run: ImportRun): number =>
  Object.values(run.added).reduce((sum, count) => sum + count, 0);

const nameOf = ({ kind, label, date }: Dependent) =>
  `${i18n._(kinds[kind].title)}: ${label}${date ? ` (${formatDay(date)})` : ''}`;

/** Deletes what an import added, unless a record that it did not add depends on any of that. */
export async function undoImport(engine: Engine, runId: string, job = startJob()): Promise<void> {
  await engine.write(async ({ db }) => {
    const run = await getRun(db, runId);
    if (!run) return;
    const dependents = await findDependents(db, run, MOST_NAMED + 1);
    if (dependents.length > 0) {
      const named = dependents.map((it, index) => (index < MOST_NAMED ? nameOf(it) : '…'));
      const records = named.map((it) => `\n• ${it}`).join('');
      refuse(
        'import',
        msg`This import cannot be undone, since later records depend on it: ${records}`,
      );
    }
    const isBulk = addedCount(run) > BULK_RECORDS;
    const count = counter(job, addedCount(run));
    if (isBulk) await dropDerived(db);
    for (const kind of kindNames.filter((it) => run.added[it]).reverse()) {
      for await (const ids of addedIdPages(db, runId, kind)) {
        await deleteRecords(db, kind, ids);
        await count(ids.length);
      }
    }
    if (isBulk) await buildDerived(db);
    await forgetRun(db, run);
  });
  await sweepPhotos(engine);
}
