import { sql } from 'kysely';
import * as v from 'valibot';
import type { Day } from '@/core/days';
import { kindNames } from '@/core/records/registry';
import type { Db } from '../connection';
import { localState } from '../local-state';

const CHANGED = 'changedSinceOn';

const lastBackupOn = localState('lastBackupOn', v.string());
/** The first day with a change that no backup holds. */
export const changedSinceOn = localState(CHANGED, v.string());

export async function noteChange(db: Db, today: Day): Promise<void> {
  await sql`insert or ignore into localState values (${CHANGED}, ${JSON.stringify(today)})`.execute(
    db,
  );
}

export async function noteBackup(db: Db, madeOn: Day | null): Promise<void> {
  await lastBackupOn.write(db, madeOn);
  await db.deleteFrom('localState').where('key', '=', CHANGED).execute();
}

export const readLastBackup = (db: Db): Promise<Day | null> => lastBackupOn.read(db);

export async function hasRecords(db: Db): Promise<boolean> {
  const tests = kindNames.map((kind) => `exists (select 1 from ${kind})`).join(' or ');
  return (await sql.raw(`select 1 where ${tests}`).execute(db)).rows.length > 0;
}

/** Whether a change is in no backup: any, or one from `day` or earlier. */
export async function lacksBackupSince(db: Db, day?: Day): Promise<boolean> {
  const since = await changedSinceOn.read(db);
  return since !== null && since <= (day ?? since) && hasRecords(db);
}
