import { sql } from 'kysely';
import type { Day } from '@/core/days';
import { rotationStartsOn } from '@/core/garden/rotation';
import { fold } from '@/core/text';
import type { Db } from './connection';
import { beyond, matches, PAGE_SIZE } from './page';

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
  /** A plant has a row for each year in which it stood. */
  id: string;
  year: number;
  plantId: string;
  name: string;
  speciesId: string | null;
  photo: string | null;
  plantedOn: Day;
  archivedOn: Day | null;
  sortKey: string;
}

/** What grew in a bed, the latest year first. */
export async function listBedYears(
  db: Db,
  { bedId, today }: { bedId: string; today: Day },
  after?: BedYearRow,
): Promise<BedYearRow[]> {
  const order = [sql`-year`, sql`sortKey`, sql`plantId`];
  const { rows } = await sql<BedYearRow>`
    with recursive stood (plantId, year, lastYear) as (
      select id, 0 + substr(plantedOn, 1, 4), 0 + substr(coalesce(archivedOn, ${today}), 1, 4)
      from plant where bedId = ${bedId}
      union all select plantId, year + 1, lastYear from stood where year < lastYear)
    select year || '/' || plantId id, year, plantId, name, speciesId, photo, plantedOn, archivedOn, sortKey
    from stood join plant on plant.id = plantId
    where ${after ? beyond(order, [-after.year, after.sortKey, after.plantId]) : true}
    order by ${sql.join(order)} limit ${PAGE_SIZE}`.execute(db);
  return rows;
}

/** The other plants that stood in a location within the years of a rotation. Pots indoors have none. */
export const plantingsBefore = (db: Db, location: string, plantedOn: Day, exceptId: string) =>
  db
    .selectFrom('bed')
    .innerJoin('plant', 'plant.bedId', 'bed.id')
    .select(['plant.name', 'speciesId', 'plantedOn', 'archivedOn'])
    .where('nameKey', '=', fold(location))
    .where('cover', '!=', 'indoors')
    .where('plant.id', '!=', exceptId)
    .where('plantedOn', '<', plantedOn)
    .where(sql`coalesce(archivedOn, plantedOn)`, '>=', rotationStartsOn(plantedOn))
    .execute();
