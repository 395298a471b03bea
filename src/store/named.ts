import { sql } from 'kysely';
import { poultry } from '@/core/animals/species';
import { tagKey } from '@/core/text';
import type { Animal } from '@/core/records/animal';
import { shownAs } from './animal-label';
import type { Db } from './connection';
import { headCountOf } from './livestock/flocks';
import { beyond, matches, matchRank, PAGE_SIZE } from './page';
import { listOf } from './records';

export interface NamedFilter {
  kind: 'plant' | 'animal';
  query?: string | null;
  /** Archived plants, and sold or dead animals. Without it the list holds both sorts. */
  gone?: boolean;
  species?: string | null;
  /** Only birds, or none. */
  isPoultry?: boolean;
  sex?: string;
  status?: string | null;
  parentId?: string;
  groupId?: string | null;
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

/** A tag may be typed with spaces that it was not stored with. */
const spellingsOf = (query: string) => (/ \d/.test(query) ? [query, tagKey(query)] : [query]);

function conditionOf(filter: NamedFilter) {
  const { kind, query, gone, parentId, ids, isPoultry } = filter;
  const conditions = [
    query &&
      sql`(${sql.join(
        spellingsOf(query).map((it) => matches('searchKey', it)),
        sql` or `,
      )})`,
    gone !== undefined && !filter.status && sql`${isGone[kind]} = ${gone}`,
    isPoultry !== undefined &&
      sql`(species = 'other' or (species in ${listOf(poultry)}) = ${isPoultry})`,
    ids && sql`id in ${listOf(ids)}`,
    parentId && sql`(motherId = ${parentId} or fatherId = ${parentId})`,
    ...(['species', 'sex', 'status', 'groupId'] as const).map(
      (it) => filter[it] && sql`${sql.ref(it)} = ${filter[it]}`,
    ),
  ];
  return sql.join([sql`true`, ...conditions.filter(Boolean)], sql` and `);
}

/** In natural order, with whole matches first. The page is found in an index, and only then read. */
async function list<Extra>(db: Db, filter: NamedFilter, after: NamedRow | undefined, extra = '') {
  const { kind, query } = filter;
  const rank = query ? matchRank('searchKey', query) : sql`0`;
  const order = [...(query ? [rank] : []), sql`sortKey`, sql`id`];
  const rest = after && beyond(order, [...(query ? [after.rank] : []), after.sortKey, after.id]);
  const { rows } = await sql<NamedRow & Extra>`
    select id, ${label[kind]} as label, ${aside[kind]} as aside, photo, sortKey, rank ${sql.raw(extra)}
    from (select id, ${rank} as rank from ${sql.table(kind)}
          where ${conditionOf(filter)} and ${rest ?? sql`true`}
          order by ${sql.join(order)} limit ${PAGE_SIZE})
      cross join ${sql.table(kind)} using (id)
    order by rank, sortKey, id`.execute(db);
  return rows;
}

export async function matchingIds(db: Db, filter: NamedFilter): Promise<string[]> {
  const { rows } = await sql<{ ids: string }>`
    select json_group_array(id) as ids from ${sql.table(filter.kind)} where ${conditionOf(filter)}`.execute(
    db,
  );
  return JSON.parse(rows[0]?.ids ?? '[]');
}

type Filter = Omit<NamedFilter, 'kind'>;
export type AnimalFilter = Filter;

export const listNamed = (db: Db, filter: NamedFilter, after?: NamedRow) => list(db, filter, after);

export const listAnimals = (db: Db, filter: Filter, after?: NamedRow) =>
  list<
    Pick<Animal, 'species' | 'sex' | 'status' | 'birthDate'> & {
      groupName: string | null;
      head: number | null;
    }
  >(
    db,
    { ...filter, kind: 'animal' },
    after,
    `, species, sex, status, birthDate, (select name from animalGroup where id = groupId) as groupName,
       iif(isFlock, ${headCountOf('animal.id')}, null) as head`,
  );

export async function labelOf(
  db: Db,
  kind: NamedFilter['kind'],
  id: string,
): Promise<string | null> {
  const query = sql<{
    label: string;
  }>`select ${kind === 'animal' ? shownAs : label.plant} as label from ${sql.table(kind)} where id = ${id}`;
  return (await query.execute(db)).rows[0]?.label ?? null;
}
