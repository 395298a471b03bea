import { sql } from 'kysely';
import { addDays, type Day, type Time } from '@/core/days';
import type { FeedingRound } from '@/core/reminders/feeding';
import type { TaskCount } from '@/core/reminders/plan';
import { weatherLogSchema } from '@/core/reminders/weather';
import type { Db } from './connection';
import { localState } from './local-state';

export const weatherLog = localState('weatherNotifications', weatherLogSchema);

/** Counts of the open tasks, from their index alone. All that are overdue count as yesterday's. */
export async function countTasks(db: Db, today: Day): Promise<TaskCount[]> {
  const { rows } = await sql<Omit<TaskCount, 'lapses'> & { lapses: number }>`
    select max(showOn, ${addDays(today, -1)}) as showOn, iif(showOn < ${today}, '', time) as time,
      kind, lapses, count(*) as count
    from (
      select showOn, time, kind, min(endsOn is not null) as lapses from task
      where showOn is not null and (endsOn is null or endsOn > showOn)
      group by showOn, time, kind, batchKey)
    group by 1, 2, 3, 4 order by 1, 2, 3, 4`.execute(db);
  return rows.map((row) => ({ ...row, lapses: row.lapses === 1 }));
}

export async function listFeedingTimes(db: Db): Promise<Time[]> {
  const rows = await db.selectFrom('feedingTime').select('time').distinct().execute();
  return rows.map((row) => row.time);
}

/** How many animals are fed in a round, and the first few by name. */
export async function fedIn(db: Db, { from, to }: FeedingRound, limit: number) {
  const fed = db.selectFrom('feedingTime').where('time', '>=', from).where('time', '<=', to);
  const { count } = await fed
    .select((eb) => eb.fn.count<number>('animalId').distinct().as('count'))
    .executeTakeFirstOrThrow();
  const first = await db
    .selectFrom('animal')
    .select(sql<string>`coalesce(name, tag)`.as('name'))
    .where('id', 'in', fed.select('animalId'))
    .orderBy('sortKey')
    .orderBy('id')
    .limit(limit)
    .execute();
  return { count, names: first.map((it) => it.name) };
}
