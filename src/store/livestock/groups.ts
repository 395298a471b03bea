import { sql } from 'kysely';
import { fold } from '@/core/text';
import type { Db } from '../connection';
import { beyond, PAGE_SIZE } from '../page';
import { getRecord } from '../records';

/** Each with the number of its animals that are still on the farm. */
export function listGroups(db: Db, _all: null, after?: { sortKey: string; id: string }) {
  const groups = db
    .selectFrom('animalGroup')
    .select(['id', 'name', 'sortKey'])
    .select(
      sql<number>`(select total(animals) from herdCount
        where groupId = animalGroup.id and status not in ('sold', 'deceased'))`.as('animals'),
    )
    .orderBy('sortKey')
    .orderBy('id')
    .limit(PAGE_SIZE);
  return (
    after ? groups.where(beyond(['sortKey', 'id'], [after.sortKey, after.id])) : groups
  ).execute();
}

export const groupNamed = (db: Db, name: string) =>
  db.selectFrom('animalGroup').select('id').where('nameKey', '=', fold(name)).executeTakeFirst();

export const leaveGroupNameOnProduction = (db: Db, id: string, name: string) =>
  db
    .updateTable('production')
    .set({ sourceName: name })
    .where('groupId', '=', id)
    .where('animalId', 'is', null)
    .execute();

/** How many animals there are of each species, sex and status, on the farm or in one group. */
export const countHerd = (db: Db, groupId: string | null) =>
  db
    .selectFrom('herdCount')
    .select((eb) => ['species', 'sex', 'status', eb.fn.sum<number>('animals').as('animals')])
    .$if(groupId !== null, (it) => it.where('groupId', '=', groupId ?? ''))
    .groupBy(['species', 'sex', 'status'])
    .execute();

/** The counts of a group, or those of the farm if there is no such group, or no longer. */
export async function readHerd(db: Db, chosenGroupId: string) {
  const groupId = (await getRecord(db, 'animalGroup', chosenGroupId))?.id ?? null;
  return { groupId, counts: await countHerd(db, groupId) };
}
