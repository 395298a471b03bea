import { sql } from 'kysely';
import type { Species } from '@/core/animals/species';
import type { Sex } from '@/core/records/animal';
import type { KindName } from '@/core/records/registry';
import type { Db } from '../connection';
import { listOf } from '../records';

export const labelSql = (kind: KindName): string =>
  kind === 'animal' ? 'coalesce(name, tag)' : kind === 'customTask' ? 'title' : 'name';

export async function storedIds(db: Db, kind: KindName, ids: string[]): Promise<Set<string>> {
  if (ids.length === 0) return new Set();
  const query = sql<{ id: string }>`select id from ${sql.table(kind)} where id in ${listOf(ids)}`;
  return new Set((await query.execute(db)).rows.map((row) => row.id));
}

export const namedKinds = ['animal', 'plant', 'animalGroup', 'bed'] as const;
export type NamedKind = (typeof namedKinds)[number];

export interface NamedRecord {
  id: string;
  label: string;
  tag: string | null;
  location: string | null;
}

const extras: Record<NamedKind, string> = {
  animal: 'tag, null as location',
  plant: 'null as tag, (select name from bed where id = bedId) as location',
  animalGroup: 'null as tag, null as location',
  bed: 'null as tag, null as location',
};

/** Records with one of these sort keys, and animals with one of these tag keys. */
export async function findNamed(db: Db, kind: NamedKind, sortKeys: string[], tagKeys: string[]) {
  const byTag = kind === 'animal' ? sql`or tagKey in ${listOf(tagKeys)}` : sql``;
  const { rows } = await sql<NamedRecord>`
    select id, ${sql.raw(labelSql(kind))} as label, ${sql.raw(extras[kind])}
    from ${sql.table(kind)} where sortKey in ${listOf(sortKeys)} ${byTag}`.execute(db);
  return rows;
}

export interface KnownAnimal {
  id: string;
  name: string | null;
  tag: string | null;
  species: Species;
  sex: Sex;
  birthDate: string | null;
}

export const animalsTagged = (db: Db, tagKeys: string[]): Promise<KnownAnimal[]> =>
  db
    .selectFrom('animal')
    .select(['id', 'name', 'tag', 'species', 'sex', 'birthDate'])
    .where('tagKey', 'in', listOf(tagKeys))
    .execute();
