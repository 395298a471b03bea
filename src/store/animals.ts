import { sql } from 'kysely';
import type { Day } from '@/core/days';
import type { Animal } from '@/core/records/animal';
import { tagKey } from '@/core/text';
import type { Db } from './connection';
import { getRecords } from './records';

/** Walks every generation. */
export async function descendsFrom(db: Db, id: string, ancestorId: string): Promise<boolean> {
  const { rows } = await sql`
    with recursive line (id) as (
      select ${id}
      union select motherId from animal join line using (id)
      union select fatherId from animal join line using (id))
    select 1 from line where id = ${ancestorId} limit 1`.execute(db);
  return rows.length > 0;
}

/** An animal that was born after the day that it is paired with. A year alone starts that year. */
export async function firstUnborn(db: Db, pairs: [animalId: string, on: Day][]) {
  const { rows } = await sql<Pick<Animal, 'name' | 'tag'>>`
    select name, tag from json_each(${JSON.stringify(pairs)}) pair
    cross join animal on animal.id = pair.value ->> 0
    where birthDate > pair.value ->> 1 limit 1`.execute(db);
  return rows[0];
}

export const youngOf = (db: Db, link: 'motherId' | 'fatherId', id: string) =>
  db
    .selectFrom('animal')
    .select(['id', 'name', 'tag', 'birthDate', 'fatherId'])
    .where(link, '=', id)
    .execute();

export const otherWithTag = async (db: Db, tag: string, id: string) =>
  db
    .selectFrom('animal')
    .select('id')
    .where('tagKey', '=', tagKey(tag))
    .where('id', '<>', id)
    .executeTakeFirst();

/** Of the animal that was added last. */
export const lastSpecies = async (db: Db) =>
  (await db.selectFrom('animal').select('species').orderBy('id', 'desc').limit(1).execute())[0]
    ?.species;

/** The animal and three generations of its ancestors, by id. */
export async function readPedigree(db: Db, id: string): Promise<Record<string, Animal>> {
  const found: Record<string, Animal> = {};
  for (let ids = [id], generation = 0; generation <= 3; generation++) {
    const animals = await getRecords(db, 'animal', ids);
    for (const animal of animals) found[animal.id] = animal;
    ids = animals.flatMap((it) => [it.motherId ?? [], it.fatherId ?? []].flat());
  }
  return found;
}

/** Keepers must hold medicines and movements for years, so those take the animal's name. */
export async function leaveNameOnRecords(
  db: Db,
  { id, name, tag, species }: Animal,
): Promise<void> {
  await db
    .deleteFrom('healthEvent')
    .where('animalId', '=', id)
    .where('type', 'in', ['checkup', 'note'])
    .execute();
  await db
    .updateTable('breeding')
    .set({ sireName: name ?? tag })
    .where('sireId', '=', id)
    .execute();
  for (const table of ['healthEvent', 'movement'] as const) {
    await db
      .updateTable(table)
      .set({ animalName: name, animalTag: tag, animalSpecies: species })
      .where('animalId', '=', id)
      .execute();
  }
}
