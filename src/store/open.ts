import { sql } from 'kysely';
import type { SqlConnection } from '@/core/sql-connection';
import { connect, type Db } from './connection';
import { buildDerived, dropDerived, isDerivedCurrent } from './derived/rebuild';
import { migrations } from './migrations';

export class NewerDatabaseError extends Error {}

async function storedVersion(db: Db): Promise<number> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(db);
  return rows[0]?.user_version ?? 0;
}

/** Brings the database up to this release in one transaction, or leaves it as it was. */
export async function openStore(sqlite: SqlConnection): Promise<Db> {
  const db = connect(sqlite);
  await sqlite.script('pragma foreign_keys = on; pragma cache_size = -32000');
  const version = await storedVersion(db);
  if (version > migrations.length) throw new NewerDatabaseError();
  if (version === migrations.length && (await isDerivedCurrent(db))) return db;

  await db.transaction().execute(async (transaction) => {
    await dropDerived(transaction);
    for (const migration of migrations.slice(version)) await sqlite.script(migration);
    await sqlite.script(`pragma user_version = ${migrations.length}`);
    await buildDerived(transaction);
  });
  return db;
}
