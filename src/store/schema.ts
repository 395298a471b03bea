import { sql } from 'kysely';
import { runAll, runScript, type Db } from './connection';
import { buildDerived, dropDerived } from './derived/rebuild';
import { migrations } from './migrations';

export async function storedVersion(db: Db): Promise<number> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(db);
  return rows[0]?.user_version ?? 0;
}

/** Within a transaction, and without derived tables. */
export async function migrate(db: Db, from: number, to = migrations.length): Promise<void> {
  for (const migration of migrations.slice(from, to)) await runScript(db, migration);
  await runScript(db, `pragma user_version = ${to}`);
}

/**
 * Within a transaction: replaces everything with empty tables of `version`, lets `fill` write to
 * them, and migrates on. Dropping a table takes moments, where deleting its rows takes minutes.
 */
export async function startOver(
  db: Db,
  version = migrations.length,
  fill?: () => Promise<void>,
): Promise<void> {
  await runScript(db, 'pragma defer_foreign_keys = on');
  await dropDerived(db);
  const { rows } = await sql<{ name: string }>`
    select name from sqlite_schema where type = 'table' and name not glob 'sqlite_*'
    order by rowid desc`.execute(db);
  await runAll(
    db,
    rows.map(({ name }) => `drop table ${name}`),
  );
  await migrate(db, 0, version);
  await fill?.();
  await migrate(db, version);
  await buildDerived(db);
}
