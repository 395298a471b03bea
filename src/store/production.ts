import { sql } from 'kysely';
import type { Day } from '@/core/days';
import type { Db } from './connection';
import { beyond, PAGE_SIZE } from './page';

const withSources = (db: Db) =>
  db
    .selectFrom('production')
    .leftJoin('animal', 'animal.id', 'production.animalId')
    .leftJoin('plant', 'plant.id', 'production.plantId')
    .leftJoin('animalGroup', 'animalGroup.id', 'production.groupId');

const source = sql<
  string | null
>`coalesce(animal.name, animal.tag, plant.name, animalGroup.name, sourceName)`.as('source');

export function listProduction(db: Db, _all: null, after?: { date: Day; id: string }) {
  const entries = withSources(db)
    .select(['production.id', 'date', 'type', 'quantity', 'unit', 'note', 'withheld', source])
    .orderBy('date', 'desc')
    .orderBy('production.id', 'desc')
    .limit(PAGE_SIZE);
  return (
    after
      ? entries.where(beyond(['date', 'production.id'], [after.date, after.id], 'desc'))
      : entries
  ).execute();
}

/** The unit last used for each type that is among the latest entries. */
export async function lastUnits(db: Db) {
  const latest = await db
    .selectFrom('production')
    .select(['type', 'unit'])
    .orderBy('id', 'desc')
    .limit(200)
    .execute();
  return Object.fromEntries(latest.reverse().map((it) => [it.type, it.unit]));
}

export const leaveNameOnProduction = (
  db: Db,
  link: 'animalId' | 'plantId',
  id: string,
  name: string,
) => db.updateTable('production').set({ sourceName: name }).where(link, '=', id).execute();

export async function milksByRound(db: Db): Promise<boolean> {
  const latest = db
    .selectFrom('production')
    .select(['id', 'type', 'milking'])
    .orderBy('id', 'desc')
    .limit(200);
  const last = await db
    .selectFrom(latest.as('latest'))
    .select('milking')
    .where('type', '=', 'milk')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return Boolean(last?.milking);
}
