import { kindNames } from '@/core/records/registry';
import { runAll, type Db } from './connection';
import { buildDerived, dropDerived } from './derived/rebuild';

/** Within a transaction. Deleted text is overwritten in the file, not only unlinked. */
export async function eraseTables(db: Db): Promise<void> {
  await runAll(db, ['pragma secure_delete = on']);
  await dropDerived(db);
  const tables = [...kindNames].reverse();
  await runAll(
    db,
    [...tables, 'setting', 'localState'].map((table) => `delete from ${table}`),
  );
  await buildDerived(db);
}

/** Drops free pages, which can hold text that was deleted earlier. */
export const compact = (db: Db) => runAll(db, ['vacuum']);
