import type { Day } from '@/core/days';
import type { Db } from '../connection';
import { beyond, PAGE_SIZE } from '../page';

const latestFirst = (db: Db, animalId: string) =>
  db
    .selectFrom('weighing')
    .selectAll()
    .where('animalId', '=', animalId)
    .orderBy('date', 'desc')
    .orderBy('id', 'desc');

/** An animal's last weight before a day. */
export const weightBefore = async (db: Db, animalId: string, day: Day) =>
  (await latestFirst(db, animalId).where('date', '<', day).limit(1).executeTakeFirst()) ?? null;

export const weightsOn = (db: Db, animalId: string, day: Day) =>
  latestFirst(db, animalId).where('date', '=', day).execute();

/** Latest first, each with the weight of an earlier day from which its gain is counted. */
export async function listWeights(
  db: Db,
  animalId: string,
  after?: { date: Day; id: string },
  limit = PAGE_SIZE,
) {
  const page = latestFirst(db, animalId).limit(limit);
  const rows = await (
    after ? page.where(beyond(['date', 'id'], [after.date, after.id], 'desc')) : page
  ).execute();
  const last = rows.at(-1);
  const beforePage = last ? await weightBefore(db, animalId, last.date) : null;
  return rows.map((row) => ({
    ...row,
    earlier: rows.find((it) => it.date < row.date) ?? beforePage,
  }));
}

/** More points than a chart has pixels would add nothing. */
const CHART_POINTS = 400;

/** Oldest first. */
export const readGrowth = async (db: Db, animalId: string) =>
  (await latestFirst(db, animalId).limit(CHART_POINTS).execute()).reverse();

export const lastWeightUnit = async (db: Db) =>
  (await db.selectFrom('weighing').select('unit').orderBy('id', 'desc').limit(1).executeTakeFirst())
    ?.unit ?? null;
