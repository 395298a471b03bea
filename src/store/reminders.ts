import { sql } from 'kysely';
import { addDays, type Day, type Time } from '@/core/days';
import type { FeedingRound } from '@/core/reminders/feeding';
import type { TaskCount } from '@/core/reminders/plan';
import { weatherLogSchema } from '@/core/reminders/weather';
import { awaitedKinds } from '@/core/tasks/task';
import { shownAs } from './animal-label';
import type { Db } from './connection';
import { localState } from './local-state';
import { LAPSES_WITHIN_DAYS } from './tasks/source';

export const weatherLog = localState('weatherNotifications', weatherLogSchema);

const awaited = sql`(${sql.join(awaitedKinds.map((kind) => sql.lit(kind)))})`;

/** Counts of the open tasks. Those that stay overdue for good count as yesterday's. */
export async function countTasks(db: Db, today: Day): Promise<TaskCount[]> {
  const yesterday = addDays(today, -1);
  const { rows } = await sql<Omit<TaskCount, 'lapses'> & { lapses: number }>`
    select ${yesterday} as showOn, '' as time, kind, lapses, sum(batches) as count, null endsOn
    from taskCount where lapses = 0 and showOn < ${today} group by kind
    union all select showOn, time, kind, lapses, batches, null from taskCount
    where lapses in (0, 1) and showOn >= ${today} and kind not in ${awaited}
    union all select showOn, time, kind, 0, count(distinct batchKey), endsOn from task
    where kind in ${awaited} and dueOn >= ${addDays(today, -LAPSES_WITHIN_DAYS)}
      and endsOn > ${today} and +showOn < endsOn group by +showOn, kind, endsOn
    order by 1, 2, 3, 4`.execute(db);
  return rows.map((row) => ({ ...row, lapses: row.lapses === 1 }));
}

export async function listFeedingTimes(db: Db): Promise<Time[]> {
  const rows = await db.selectFrom('feedingCount').select('time').orderBy('time').execute();
  return rows.map((row) => row.time);
}

const FEW_FED = 100;

/** How many animals are fed in a round, and the first few by name. */
export async function fedIn(db: Db, { from, to }: FeedingRound, limit: number) {
  const fed = db.selectFrom('feedingTime').where('time', '>=', from).where('time', '<=', to);
  const counting =
    from === to
      ? db.selectFrom('feedingCount').select('animals').where('time', '=', from)
      : fed.select((eb) => eb.fn.count<number>('animalId').distinct().as('animals'));
  const count = (await counting.executeTakeFirst())?.animals ?? 0;
  const first = await db
    .selectFrom('animal')
    .select(shownAs.as('name'))
    // Among many, the first few are soon met in the order of names. A few are quicker sorted.
    .where((eb) =>
      count > FEW_FED
        ? sql<boolean>`exists (select 1 from feedingTime
            where animalId = animal.id and +time between ${from} and ${to})`
        : eb('id', 'in', fed.select('animalId')),
    )
    .orderBy('sortKey')
    .orderBy('id')
    .limit(limit)
    .execute();
  return { count, names: first.map((it) => it.name) };
}
