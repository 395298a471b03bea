import { sql } from 'kysely';
import type { Day } from '@/core/days';
import { shownAs } from '../animal-label';
import type { Db } from '../connection';
import { beyond, PAGE_SIZE } from '../page';
import { listOf } from '../records';

/** Latest first: one animal's, or the whole farm's. */
export function listMovements(db: Db, animalId: string | null, after?: { date: Day; id: string }) {
  const page = db
    .selectFrom('movement')
    .leftJoin('animal', 'animal.id', 'movement.animalId')
    .select(['movement.id', 'direction', 'date', 'holding', 'movement.notes'])
    .select(sql<string | null>`coalesce(${shownAs}, animalName, animalTag)`.as('label'))
    .$if(animalId !== null, (it) => it.where('animalId', '=', animalId))
    .orderBy('date', 'desc')
    .orderBy('movement.id', 'desc')
    .limit(PAGE_SIZE);
  return (
    after ? page.where(beyond(['date', 'movement.id'], [after.date, after.id], 'desc')) : page
  ).execute();
}

/** The departures that these animals' sales were logged with. */
export const saleDepartures = (db: Db, animalIds: string[]) =>
  db
    .selectFrom('animal')
    .innerJoin('movement', (join) =>
      join.onRef('animalId', '=', 'animal.id').onRef('date', '=', 'leftOn'),
    )
    .select(['movement.id', 'animalId'])
    .where('animal.id', 'in', listOf(animalIds))
    .where((eb) => eb.and({ status: 'sold', direction: 'departure' }))
    .execute();

/** The departure from which this arrival, the last movement of an animal on the farm, returned. */
export async function departureBefore(db: Db, arrivalId: string) {
  const { rows } = await sql<{ animalId: string; date: Day }>`
    select gone.animalId, gone.date from movement back
    join animal on animal.id = back.animalId and status not in ('sold', 'deceased')
    join movement gone on gone.animalId = back.animalId and gone.date <= back.date
    where back.id = ${arrivalId} and back.direction = 'arrival' and gone.direction = 'departure'
      and not exists (select 1 from movement
        where animalId = back.animalId and date >= gone.date and id not in (back.id, gone.id))`.execute(
    db,
  );
  return rows[0];
}

export const firstArrivedAfter = (db: Db, animalIds: string[], day: Day) =>
  db
    .selectFrom('animal')
    .innerJoin('movement', 'animalId', 'animal.id')
    .select(['name', 'tag'])
    .where('animal.id', 'in', listOf(animalIds))
    .where('direction', '=', 'arrival')
    .where('date', '>', day)
    .limit(1)
    .executeTakeFirst();
