import { sql } from 'kysely';
import type { Day } from '@/core/days';
import { rotationStartsOn, type Planting } from '@/core/garden/rotation';
import { fold } from '@/core/text';
import type { Db } from './connection';
import { beyond, matches, PAGE_SIZE } from './page';
import { isUnsown, staysIn } from './stays';

export const findBed = (db: Db, name: string) =>
  db
    .selectFrom('bed')
    .select(['id', 'name', 'cover'])
    .where('nameKey', '=', fold(name))
    .executeTakeFirst();

export const firstIndoorBed = (db: Db) =>
  db
    .selectFrom('bed')
    .select('name')
    .where('cover', '=', 'indoors')
    .orderBy('id')
    .executeTakeFirst();

/** In natural order, each with the number of plants that grow there. */
export const listBeds = (
  db: Db,
  { query }: { query?: string | null },
  after?: { sortKey: string; id: string },
) =>
  db
    .selectFrom('bed')
    .select(['id', 'name', 'cover', 'sortKey'])
    .select(
      sql<number>`(select count(*) from plant where bedId = bed.id and archivedOn is null)`.as(
        'plants',
      ),
    )
    .where(query ? matches('nameKey', query) : sql<boolean>`true`)
    .where(beyond(['sortKey', 'id'], [after?.sortKey ?? '', after?.id ?? '']))
    .orderBy('sortKey')
    .orderBy('id')
    .limit(PAGE_SIZE)
    .execute();

export interface BedYearRow {
  /** A plant's stay has a row for each year that it touched. */
  id: string;
  year: number;
  stayId: string;
  plantId: string;
  name: string;
  speciesId: string | null;
  photo: string | null;
  fromOn: Day;
  toOn: Day | null;
  isPlan: 0 | 1;
  sortKey: string;
}

/** What grew in a bed and what is planned for it, the latest year first. */
export async function listBedYears(
  db: Db,
  { bedId, today }: { bedId: string; today: Day },
  after?: BedYearRow,
): Promise<BedYearRow[]> {
  const order = [sql`-year`, sql`sortKey`, sql`stayId`];
  const { rows } = await sql<BedYearRow>`
    with recursive stood (stayId, plantId, fromOn, toOn, year) as (
      select *, 0 + substr(fromOn, 1, 4) from (${staysIn(bedId)})
      union all select stayId, plantId, fromOn, toOn, year + 1 from stood
      where year < 0 + substr(coalesce(toOn, ${today}), 1, 4))
    select year || '/' || stayId id, stood.*, name, speciesId, photo, sortKey,
      ${sql.raw(isUnsown('plant'))} isPlan
    from stood join plant on plant.id = plantId
    where not (isPlan and toOn is not null)
      and ${after ? beyond(order, [-after.year, after.sortKey, after.stayId]) : true}
    order by ${sql.join(order)} limit ${PAGE_SIZE}`.execute(db);
  return rows;
}

/** The other plants that stood in a location within the years of a rotation. Pots indoors have none. */
export async function plantingsBefore(db: Db, location: string, day: Day, exceptId: string) {
  const bedId = sql`(select id from bed where nameKey = ${fold(location)} and cover != 'indoors')`;
  const { rows } = await sql<Planting & { name: string; speciesId: string | null }>`
    select name, speciesId, fromOn plantedOn, toOn archivedOn
    from (${staysIn(bedId)}) join plant on plant.id = plantId
    where plantId != ${exceptId} and fromOn < ${day} and not ${sql.raw(isUnsown('plant'))}
      and coalesce(toOn, fromOn) >= ${rotationStartsOn(day)}`.execute(db);
  return rows;
}

/** The ids of the records that name a bed. */
export async function recordsOfBed(db: Db, bedId: string) {
  const idsIn = async (table: string, column: string) => {
    const query = sql<{ id: string }>`
      select id from ${sql.table(table)} where ${sql.ref(column)} = ${bedId}`;
    return (await query.execute(db)).rows.map((it) => it.id);
  };
  return {
    plants: await idsIn('plant', 'bedId'),
    moves: await idsIn('plantMove', 'fromBedId'),
    tasks: await idsIn('customTask', 'bedId'),
  };
}

/** For each species that is being raised indoors, its oldest plant since that day. */
export async function seedlingsIndoors(db: Db, sinceOn: Day) {
  const { rows } = await sql<{ speciesId: string; id: string }>`
    select speciesId, plant.id, min(plantedOn) from bed cross join plant on plant.bedId = bed.id
    where cover = 'indoors' and archivedOn is null and plantedOn >= ${sinceOn}
      and speciesId is not null and not ${sql.raw(isUnsown('plant'))}
    group by speciesId`.execute(db);
  return rows;
}
