import { sql } from 'kysely';
import { runAll, type Db } from './connection';

/** Writes the file afresh without its free pages, which still hold the text that was deleted. */
export const compact = (db: Db) => runAll(db, ['vacuum']);

/** For an app that was killed between emptying its database and compacting it. */
export async function finishErasing(db: Db): Promise<void> {
  const { rows } = await sql<{ freelist_count: number }>`pragma freelist_count`.execute(db);
  if (rows[0]?.freelist_count) await compact(db);
}
