import { sql } from 'kysely';
import { poultry } from '@/core/animals/species';
import type { Day } from '@/core/days';
import { shownAs } from './animal-label';
import type { Db } from './connection';
import { beyond, PAGE_SIZE } from './page';
import { listOf } from './records';

const withSources = (db: Db) =>
  db
    .selectFrom('production')
    .leftJoin('animal', 'animal.id', 'production.animalId')
    .leftJoin('plant', 'plant.id', 'production.plantId')
    .leftJoin('animalGroup', 'animalGroup.id', 'production.groupId');

const source = sql<
  string | null
>`coalesce(${shownAs}, plant.name, animalGroup.name, sourceName)`.as('source');

export function listProduction(db: Db, _all: null, after?: { date: Day; id: string }) {
  const entries = withSources(db)
    .select([
      'production.id',
      'date',
      'type',
      'quantity',
      'unit',
      'milking',
      'note',
      'withheld',
      source,
    ])
    .orderBy('date', 'desc')
    .orderBy('production.id', 'desc')
    .limit(PAGE_SIZE);
  return (
    after
      ? entries.where(beyond(['date', 'production.id'], [after.date, after.id], 'desc'))
      : entries
  ).execute();
}

/** Far enough back for a form's defaults. */
const latestEntries = (db: Db) =>
  db
    .selectFrom('production')
    .select(['id', 'date', 'type', 'unit', 'milking', 'animalId'])
    .orderBy('date', 'desc')
    .orderBy('id', 'desc')
    .limit(100);

/** The last entry of each type that is among the latest, the very last first. */
export const lastEntries = (db: Db) =>
  db
    .selectFrom(latestEntries(db).as('latest'))
    .select(['type', 'unit', 'milking', 'animalId', sql`max(date || id)`.as('position')])
    .groupBy('type')
    .orderBy('position', 'desc')
    .execute();

export async function isGardenOnly(db: Db): Promise<boolean> {
  const { rows } = await sql`
    select 1 where exists (select 1 from plant) and not exists (select 1 from animal)
      and not exists (select 1 from dayTotal where type in ('milk', 'eggs'))`.execute(db);
  return rows.length > 0;
}

/** Where eggs most likely come from: the birds of the last entry, or the only ones on the farm. */
export async function usualLayer(db: Db, lastId: string | null | undefined) {
  const layers = await db
    .selectFrom('animal')
    .select('id')
    .where(sql<boolean>`(status in ('sold', 'deceased')) = 0 and +sex <> 'male'`)
    .where(lastId ? sql<boolean>`id = ${lastId}` : sql<boolean>`species in ${listOf(poultry)}`)
    .limit(2)
    .execute();
  return layers.length === 1 ? layers[0]?.id : undefined;
}

export const isPickedSince = async (db: Db, plantId: string, day: Day): Promise<boolean> =>
  (
    await db
      .selectFrom('production')
      .select('id')
      .where('plantId', '=', plantId)
      .where('date', '>=', day)
      .limit(1)
      .execute()
  ).length > 0;

export const leaveNameOnProduction = (
  db: Db,
  link: 'animalId' | 'plantId',
  id: string,
  name: string,
) => db.updateTable('production').set({ sourceName: name }).where(link, '=', id).execute();
