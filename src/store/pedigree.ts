import { sql } from 'kysely';
import type { PedigreeLink } from '@/core/animals/inbreeding';
import type { Species } from '@/core/animals/species';
import type { Db } from './connection';
import { listOf } from './records';

/** The animals and all of their ancestors. */
export async function readLines(db: Db, ids: readonly string[]) {
  const { rows } = await sql<PedigreeLink & { label: string }>`
    with recursive line (id) as (
      select * from ${listOf(ids)}
      union select motherId from animal join line using (id)
      union select fatherId from animal join line using (id))
    select id, motherId, fatherId, coalesce(name, tag) as label
    from line cross join animal using (id)`.execute(db);
  return rows;
}

/** In the order of their names, those that have left included. */
export const listSires = (db: Db, species: Species) =>
  db
    .selectFrom('animal')
    .select(['id', 'name', 'tag', 'breed', 'status', 'searchKey'])
    .where('species', '=', species)
    .where('sex', '=', 'male')
    .where('isFlock', '=', false)
    .orderBy('sortKey')
    .execute();
