import { sql } from 'kysely';
import type { ParentMention } from '@/core/import/reading';
import type { Sex } from '@/core/records/animal';
import { runAll, type Db } from '../connection';
import { listOf } from '../records';
import type { KnownAnimal } from './lookup';

// These tables live within an import's transaction: parents are linked once every row is in.

export const createFamilyTables = (db: Db) =>
  runAll(db, [
    `create table importYoung (
      place integer primary key, id text not null unique, line integer not null, parents text not null)`,
    'create table importRef (key text, id text, primary key (key, id)) without rowid',
  ]);

export const dropFamilyTables = (db: Db) =>
  runAll(db, ['drop table importYoung', 'drop table importRef']);

/** Added animals are numbered from 1, in the order of the file. */
export async function putYoung(db: Db, young: [id: string, line: number, ParentMention[]][]) {
  await sql`
    insert into importYoung (id, line, parents)
    select value ->> 0, value ->> 1, value -> 2 from json_each(${JSON.stringify(young)})`.execute(
    db,
  );
}

export async function putRefs(db: Db, refs: [key: string, id: string][]) {
  await sql`
    insert or ignore into importRef
    select value ->> 0, value ->> 1 from json_each(${JSON.stringify(refs)})`.execute(db);
}

export interface Young extends KnownAnimal {
  place: number;
  line: number;
  parents: ParentMention[];
}

const animalColumns = sql.raw('animal.id, name, tag, species, sex, birthDate');

export async function youngAt(db: Db, places: number[]): Promise<Young[]> {
  const { rows } = await sql<Omit<Young, 'parents'> & { parents: string }>`
    select ${animalColumns}, place, line, parents from importYoung cross join animal using (id)
    where place in (select value from json_each(${JSON.stringify(places)})) order by place`.execute(
    db,
  );
  return rows.map((row) => ({ ...row, parents: JSON.parse(row.parents) }));
}

export interface ParentMatch extends KnownAnimal {
  /** Which of the texts it answers to. */
  asked: number;
  /** By the file's own number, the record's id, its tag or its name: the lower, the surer. */
  rank: number;
  /** Null for an animal that the farm already had. */
  place: number | null;
}

export async function matchParents(
  db: Db,
  texts: [text: string, folded: string, sortKey: string][],
): Promise<ParentMatch[]> {
  const { rows } = await sql<ParentMatch>`
    with asking as materialized (
      select key as asked, value ->> 0 as text, value ->> 1 as folded, value ->> 2 as sorted
      from json_each(${JSON.stringify(texts)})),
    found (asked, rank, id) as (
      select asked, 0, id from asking cross join importRef on key = folded
      union all select asked, 1, id from asking cross join animal on id = text
      union all select asked, 2, id from asking cross join animal on tagKey = replace(folded, ' ', '')
      union all select asked, 3, id from asking cross join animal on sortKey = sorted
        where instr(searchKey, char(10) || folded || char(10)) = 1)
    select asked, rank, ${animalColumns}, place
    from found cross join animal using (id) left join importYoung using (id)`.execute(db);
  return rows;
}

export async function setParents(
  db: Db,
  field: 'motherId' | 'fatherId',
  links: [id: string, parentId: string | null][],
) {
  if (links.length === 0) return;
  await sql`
    update animal set ${sql.ref(field)} = link.value ->> 1
    from json_each(${JSON.stringify(links)}) link where animal.id = link.value ->> 0`.execute(db);
}

export async function setSex(db: Db, sex: Sex, ids: string[]) {
  if (ids.length > 0) {
    await db.updateTable('animal').set({ sex }).where('id', 'in', listOf(ids)).execute();
  }
}
