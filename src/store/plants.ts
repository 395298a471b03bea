import { sql } from 'kysely';
import type { Day, Time } from '@/core/days';
import type { Db } from './connection';
import { beyond, matches, matchRank, PAGE_SIZE } from './page';
import { listOf } from './records';

const taskDueOn = (kind: 'water' | 'plant') =>
  sql<Day | null>`(select dueOn from task where refId = plant.id and kind = ${kind})`;
const dueDates = [taskDueOn('water').as('waterOn'), taskDueOn('plant').as('plannedOn')] as const;

export async function readPlant(db: Db, id: string) {
  const plant = await db
    .selectFrom('plant')
    .leftJoin('bed', 'bed.id', 'plant.bedId')
    .selectAll('plant')
    .select(['bed.name as location', ...dueDates])
    .where('plant.id', '=', id)
    .executeTakeFirst();
  return plant ?? null;
}

export type PlantDetail = NonNullable<Awaited<ReturnType<typeof readPlant>>>;

export interface PlantRow {
  id: string;
  name: string;
  speciesId: string | null;
  photo: string | null;
  harvestOn: Day | null;
  archivedOn: Day | null;
  waterOn: Day | null;
  /** Set while it is still to be sown or planted. */
  plannedOn: Day | null;
  bedId: string | null;
  location: string | null;
  /** What the list is ordered by before the name: the bed's name, or how well a search matches. */
  lead: string | number;
  sortKey: string;
}

const columns = sql`plant.id, plant.name, speciesId, photo, harvestOn, archivedOn, bedId, plant.sortKey,
  ${sql.join(dueDates)}`;
const isArchived = (archived: boolean) => sql`(archivedOn is not null) = ${archived}`;

/** Beds in natural order, read off the two indexes without sorting, and then what has no bed. */
async function listByBed(db: Db, archived: boolean, after?: PlantRow): Promise<PlantRow[]> {
  const inBeds = async () => {
    const order = ['bed.sortKey', 'bed.id', 'plant.sortKey', 'plant.id'];
    const rest = after && beyond(order, [after.lead, after.bedId, after.sortKey, after.id]);
    const query = sql<PlantRow>`
      select ${columns}, bed.name location, bed.sortKey lead
      from bed cross join plant on plant.bedId = bed.id
      where bed.sortKey >= ${after?.lead ?? ''} and ${isArchived(archived)} and ${rest ?? true}
      order by ${sql.raw(order.join(', '))} limit ${PAGE_SIZE}`;
    return (await query.execute(db)).rows;
  };
  const isPastBeds = after?.bedId === null;
  const first = isPastBeds ? [] : await inBeds();
  if (first.length === PAGE_SIZE) return first;
  const { rows } = await sql<PlantRow>`
    select ${columns}, null location, '' lead from plant
    where bedId is null and ${isArchived(archived)}
      and ${isPastBeds ? beyond(['sortKey', 'id'], [after.sortKey, after.id]) : true}
    order by sortKey, id limit ${PAGE_SIZE - first.length}`.execute(db);
  return [...first, ...rows];
}

/** By name or location, whole names first. */
async function search(db: Db, query: string, archived: boolean, after?: PlantRow) {
  const order = [matchRank('searchKey', query), sql`sortKey`, sql`id`];
  const { rows } = await sql<PlantRow>`
    select ${columns}, (select name from bed where id = bedId) location, lead
    from (
      select id pageId, ${order[0]} lead from plant
      where (${matches('searchKey', query)} or bedId in (select id from bed where ${matches('nameKey', query)}))
        and ${isArchived(archived)}
        and ${after ? beyond(order, [after.lead, after.sortKey, after.id]) : true}
      order by ${sql.join(order)} limit ${PAGE_SIZE})
    join plant on plant.id = pageId order by lead, plant.sortKey, plant.id`.execute(db);
  return rows;
}

export const listPlants = (
  db: Db,
  { query, gone = false }: { query?: string | null; gone?: boolean },
  after?: PlantRow,
): Promise<PlantRow[]> =>
  query?.trim() ? search(db, query, gone, after) : listByBed(db, gone, after);

/** A bare `count(*)` counts pages rather than rows. */
export async function countPlants(db: Db) {
  const { total, archived } = await db
    .selectNoFrom([
      sql<number>`(select count(*) from plant)`.as('total'),
      sql<number>`(select count(*) from plant where archivedOn is not null)`.as('archived'),
    ])
    .executeTakeFirstOrThrow();
  return { growing: total - archived, archived };
}

/** The plants that stand in a bed now. Null is those without one. */
export async function plantsStandingIn(db: Db, bedId: string | null, today: Day) {
  const { rows } = await sql<{ id: string }>`
    select id from plant where bedId is ${bedId} and archivedOn is null
      and plantedOn <= ${today} and ${taskDueOn('plant')} is null`.execute(db);
  return rows.map((it) => it.id);
}

export const wateringsAt = (db: Db, plantIds: string[], date: Day, time: Time) =>
  db
    .selectFrom('watering')
    .select(['id', 'plantId'])
    .where('plantId', 'in', listOf(plantIds))
    .where('date', '=', date)
    .where('time', '=', time)
    .execute();

/** Of the plants that are not archived. It steps from species to species, never through the plants. */
export async function speciesGrowing(db: Db): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    with recursive grown (id) as (
      select '' union all
      select (select min(speciesId) from plant where speciesId > grown.id and archivedOn is null)
      from grown where id is not null)
    select id from grown where id <> ''`.execute(db);
  return rows.map((it) => it.id);
}
