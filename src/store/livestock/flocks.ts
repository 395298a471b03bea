import { sql } from 'kysely';
import { LAYING_DAYS, layingRate } from '@/core/animals/flock';
import { addDays, type Day } from '@/core/days';
import { flockGains } from '@/core/records/flock-change';
import type { Db } from '../connection';

const SIGNED_HEAD = `iif(reason in ('${flockGains.join(`', '`)}'), head, -head)`;

/** SQL for the head count of the flock whose id is given as SQL. */
export const headCountOf = (flockId: string) =>
  `(select total(${SIGNED_HEAD}) from flockChange where animalId = ${flockId})`;

/** SQL for whether a flock has lost all that it had. One that was never counted has not. */
export const isEmptied = (flockId: string) =>
  `((select sum(${SIGNED_HEAD}) from flockChange where animalId = ${flockId}) is 0)`;

const netByDay = (db: Db, id: string) =>
  db
    .selectFrom('flockChange')
    .select(['date', sql.raw<number>(`total(${SIGNED_HEAD})`).as('head')])
    .where('animalId', '=', id)
    .groupBy('date');

/** The first day at whose end the flock would have fewer than no animals. */
export async function firstDayBelowZero(db: Db, id: string): Promise<Day | null> {
  const { rows } = await sql<{ date: Day }>`
    select date from (select date, total(head) over (order by date) as running from ${netByDay(db, id)})
    where running < 0 order by date limit 1`.execute(db);
  return rows[0]?.date ?? null;
}

export async function readFlock(db: Db, id: string, today: Day) {
  const from = addDays(today, -LAYING_DAYS);
  const laid = db.selectFrom('production').where('animalId', '=', id).where('type', '=', 'eggs');
  const [flock, changes, eggs, first] = await Promise.all([
    db
      .selectFrom('animal')
      .select(sql.raw<number>(headCountOf('animal.id')).as('head'))
      .where('id', '=', id)
      .executeTakeFirst(),
    netByDay(db, id).where('date', '>=', from).execute(),
    laid
      .select((eb) => ['date', eb.fn.sum<number>('quantity').as('count')])
      .where('date', '>=', from)
      .groupBy('date')
      .execute(),
    laid.select('date').orderBy('date').limit(1).executeTakeFirst(),
  ]);
  const head = flock?.head ?? 0;
  return {
    head,
    layingRate: layingRate({ head, changes, eggs, firstEggsOn: first?.date ?? null }, today),
  };
}

/** The id of the gain that a hatch made. */
export async function hatchedOn(db: Db, animalId: string, date: Day, head: number) {
  const gain = await db
    .selectFrom('flockChange')
    .select('id')
    .where((eb) => eb.and({ animalId, date, head, reason: 'hatched' }))
    .executeTakeFirst();
  return gain?.id;
}

export const changesOfFlock = (db: Db, id: string) =>
  db.selectFrom('flockChange').selectAll().where('animalId', '=', id).execute();
