import { sql, type Expression } from 'kysely';
import type { Day } from '@/core/days';
import type { Db } from './connection';

/** What has been watered is in the ground. */
export const isPlan = (plant: string) =>
  `(${plant}.planned and not exists (select 1 from watering where plantId = ${plant}.id))`;

/** A plan that not even a harvest shows to have been carried out. */
export const isUnsown = (plant: string) =>
  `(${isPlan(plant)} and not exists (select 1 from production where plantId = ${plant}.id))`;

/** The day on which a plant came to where it now stands. */
export const standsSince = (plant: string) =>
  `coalesce((select max(date) from plantMove where plantId = ${plant}.id), ${plant}.plantedOn)`;

/** The times that plants spent in a bed: `stayId, plantId, fromOn, toOn`. */
export const staysIn = (bedId: string | Expression<unknown>) => sql`
  select id stayId, id plantId, ${sql.raw(standsSince('plant'))} fromOn, archivedOn toOn
  from plant where bedId = ${bedId}
  union all
  select move.id, plant.id, coalesce((
    select max(date) from plantMove earlier
    where earlier.plantId = plant.id and (earlier.date, earlier.id) < (move.date, move.id)
  ), plantedOn), move.date
  from plantMove move join plant on plant.id = move.plantId where fromBedId = ${bedId}`;

export async function moveDaysOf(db: Db, plantId: string): Promise<Map<string, Day>> {
  const moves = await db
    .selectFrom('plantMove')
    .select(['id', 'date'])
    .where('plantId', '=', plantId)
    .orderBy('date')
    .orderBy('id')
    .execute();
  return new Map(moves.map((it) => [it.id, it.date]));
}
