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
