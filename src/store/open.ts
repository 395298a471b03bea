import type { SqlConnection } from '@/core/sql-connection';
import { connect, type Db } from './connection';
import { buildDerived, dropDerived, isDerivedCurrent } from './derived/rebuild';
import { migrations } from './migrations';
import { migrate, storedVersion } from './schema';

export class NewerDatabaseError extends Error {}

/** Stands around the migration of a database from `version`, which is 0 for a new one. */
type AroundMigration = (db: Db, version: number, migrate: () => Promise<void>) => Promise<void>;

/** Brings the database up to this release in one transaction, or leaves it as it was. */
export async function openStore(
  sqlite: SqlConnection,
  around: AroundMigration = (_db, _version, migrate) => migrate(),
): Promise<Db> {
  const db = connect(sqlite);
  await sqlite.script('pragma foreign_keys = on; pragma cache_size = -32000');
  const version = await storedVersion(db);
  if (version > migrations.length) throw new NewerDatabaseError();

  const update = () =>
    db.transaction().execute(async (transaction) => {
      await dropDerived(transaction);
      await migrate(transaction, version);
      await buildDerived(transaction);
    });
  if (version < migrations.length) await around(db, version, update);
  else if (!(await isDerivedCurrent(db))) await update();
  return db;
}
