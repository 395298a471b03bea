import { sql } from 'kysely';
import type { Day, Time } from '@/core/days';
import type { Task } from '@/core/tasks/task';
import { shownAs } from '../animal-label';
import type { Db } from '../connection';
import { beyond, PAGE_SIZE } from '../page';

/** Today's feeding, a task for each time of day that is not yet ticked off. */
export async function listFeedingTasks(db: Db, today: Day): Promise<Task[]> {
  const rows = await db
    .selectFrom('feedingCount')
    .crossJoin('feeding')
    .innerJoin('animal', 'animal.id', 'feeding.animalId')
    .where('feeding.id', '=', (eb) =>
      eb
        .selectFrom('feedingTime')
        .select('feedingId')
        .whereRef('feedingTime.time', '=', 'feedingCount.time')
        .limit(1),
    )
    .select(['time', 'animals as count', 'animalId', shownAs.as('subject')])
    .select(sql<string | null>`iif(feeds = 1, feed, null)`.as('detail'))
    .where(
      sql<boolean>`not exists (
        select 1 from taskMark where refId = time and kind = 'feed' and dueOn = ${today})`,
    )
    .orderBy('time')
    .execute();
  return rows.map((row) => ({
    ...row,
    kind: 'feed',
    refId: row.time,
    batchKey: row.time,
    dueOn: today,
    showOn: today,
    plantId: null,
    place: null,
  }));
}

/** What each animal gets at one time of day, by the animal's name. */
export function listRations(db: Db, time: Time, after?: { sortKey: string; id: string }) {
  const rations = db
    .selectFrom('animal')
    .crossJoin('feedingTime')
    .innerJoin('feeding', 'feeding.id', 'feedingTime.feedingId')
    .select(['feeding.id', 'feeding.animalId', 'feed', 'amount', 'unit', 'species', 'sortKey'])
    .select(shownAs.as('name'))
    .whereRef('feedingTime.animalId', '=', 'animal.id')
    .where('time', '=', time)
    .orderBy('sortKey')
    .orderBy('feeding.id')
    .limit(PAGE_SIZE);
  return (
    after ? rations.where(beyond(['sortKey', 'feeding.id'], [after.sortKey, after.id])) : rations
  ).execute();
}
