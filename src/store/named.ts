import { sql } from 'kysely';
import type { Animal } from '@/core/records/animal';
import type { Plant } from '@/core/records/plant';
import type { Db } from './connection';
import { beyond, matches, matchRank, PAGE_SIZE } from './page';
import { listOf } from './records';

export interface NamedFilter {
  kind: 'plant' | 'animal';
  query?: string | null;
  /** Archived plants, and sold or dead animals. Without it the list holds both sorts. */
  gone?: boolean;
  species?: string | null;
  sex?: string;
  status?: string | null;
  parentId?: string;
  ids?: string[];
}

/** A plant or an animal as a list shows it. */
export interface NamedRow {
  id: string;
  label: string;
  photo: string | null;
  rank: number;
  sortKey: string;
  /** A plant's location, or an animal's tag if it has a name too. */
  aside: string | null;
}

const label = { plant: sql`name`, animal: sql`coalesce(name, tag)` };
const aside = {
  plant: sql`(select name from bed where id = bedId)`,
  animal: sql`iif(name is null, null, tag)`,
};
const isGone = {
  plant: sql`(archivedOn is not null)`,
  animal: sql`(status in ('sold', 'deceased'))`,
};

/** In natural order, with whole matches first. */
async function list<Extra>(db: Db, filter: NamedFilter, after: NamedRow | undefined, extra = '') {
  const { kind, query, gone, parentId } = filter;
  const rank = query ? matchRank('searchKey', query) : sql`0`;
  const order = [...(query ? [rank] : []), sql`sortKey`, sql`id`];
  const conditions = [
    query && matches('searchKey', query),
    gone !== undefined && sql`${isGone[kind]} = ${gone}`,
    filter.ids && sql`id in ${listOf(filter.ids)}`,
    parentId && sql`(motherId = ${parentId} or fatherId = ${parentId})`,
    ...(['species', 'sex', 'status'] as const).map(
      (it) => filter[it] && sql`${sql.ref(it)} = ${filter[it]}`,
    ),
    after && beyond(order, [...(query ? [after.rank] : []), after.sortKey, after.id]),
  ].filter(Boolean);
  const { rows } = await sql<NamedRow & Extra>`
    select id, ${label[kind]} as label, ${aside[kind]} as aside, photo, sortKey, ${rank} as rank
      ${sql.raw(extra)}
    from ${sql.table(kind)} where ${sql.join([sql`true`, ...conditions], sql` and `)}
    order by ${sql.join(order)} limit ${PAGE_SIZE}`.execute(db);
  return rows;
}

type Filter = Omit<NamedFilter, 'kind'>;

export const listNamed = (db: Db, filter: NamedFilter, after?: NamedRow) => list(db, filter, after);

export const listPlants = (db: Db, filter: Filter, after?: NamedRow) =>
  list<Pick<Plant, 'harvestOn'> & { waterOn: string | null }>(
    db,
    { ...filter, kind: 'plant' },
    after,
    `, harvestOn, (select dueOn from task where refId = plant.id and kind = 'water') as waterOn`,
  );

export const listAnimals = (db: Db, filter: Filter, after?: NamedRow) =>
  list<Pick<Animal, 'species' | 'sex' | 'status'>>(
    db,
    { ...filter, kind: 'animal' },
    after,
    ', species, sex, status',
  );

export async function labelOf(
  db: Db,
  kind: NamedFilter['kind'],
  id: string,
): Promise<string | null> {
  const query = sql<{
    label: string;
  }>`select ${label[kind]} as label from ${sql.table(kind)} where id = ${id}`;
  return (await query.execute(db)).rows[0]?.label ?? null;
}
