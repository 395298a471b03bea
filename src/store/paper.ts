import { sql } from 'kysely';
import type { Species } from '@/core/animals/species';
import type { Day } from '@/core/days';
import type { Animal } from '@/core/records/animal';
import type { Entry } from '@/core/records/registry';
import type { Db } from './connection';
import {
  eventColumns,
  eventSpecies,
  medicinesOnly,
  withAnimal,
  type EventRow,
} from './medicine/events';
import { beyond } from './page';
import { listOf } from './records';

const ROWS_A_READ = 400;

/** Both days included. */
export interface BookScope {
  from: Day;
  to: Day;
  species: Species | null;
}

async function* pages<Row>(read: (after?: Row) => Promise<{ rows: Row[] }>) {
  for (let { rows } = await read(); rows.length > 0; { rows } = await read(rows.at(-1))) yield rows;
}

const medicinesIn = ({ from, to, species }: BookScope) => sql`
  healthEvent event ${withAnimal}
  where ${medicinesOnly} and event.date between ${from} and ${to}
    and ${species ? sql`${eventSpecies} = ${species}` : true}`;

const countOf = async (db: Db, rows: ReturnType<typeof medicinesIn>) =>
  (await sql<{ count: number }>`select count(*) as count from ${rows}`.execute(db)).rows[0]
    ?.count ?? 0;

export const countMedicines = (db: Db, scope: BookScope) => countOf(db, medicinesIn(scope));

/** By first dose, with those that were entered together side by side. */
export const allMedicines = (db: Db, scope: BookScope) =>
  pages<EventRow>((after) => {
    const order = [sql`event.date`, sql`coalesce(event.batchId, event.id)`, sql`event.id`];
    return sql<EventRow>`
      select ${eventColumns} from ${medicinesIn({ ...scope, from: after?.date ?? scope.from })}
        and ${after ? beyond(order, [after.date, after.batchKey, after.id]) : true}
      order by ${sql.join(order)} limit ${ROWS_A_READ}`.execute(db);
  });

/** Such a record shows that a later first arrival was a return. */
const hasRecordBy = (day: Day) =>
  sql.join(
    ['production', 'healthEvent', 'weighing', 'breeding'].map(
      (table) =>
        sql`exists (select 1 from ${sql.table(table)} where animalId = animal.id and date <= ${day})`,
    ),
    sql` or `,
  );

/** One that left on an unknown day is listed: a register may hold too much, but never too little. */
const heldIn = ({ from, to, species }: BookScope) => sql`
  animal left join animal dam on dam.id = animal.motherId
  where ${species ? sql`animal.species = ${species}` : true}
    and coalesce(animal.birthDate, '') <= ${to} and coalesce(animal.leftOn, ${from}) >= ${from}
    and (not coalesce((
        select direction = 'arrival' and date > ${to} from movement
        where animalId = animal.id order by date, direction desc limit 1), false)
      or ${hasRecordBy(to)})`;

export const countHeld = (db: Db, scope: BookScope) => countOf(db, heldIn(scope));

export type HeldRow = Animal & { sortKey: string; damName: string | null; damTag: string | null };

/** The animals that were on the holding at any time of the period. */
export const allHeld = (db: Db, scope: BookScope) =>
  pages<HeldRow>((after) =>
    sql<HeldRow>`
      select animal.*, dam.name as damName, dam.tag as damTag from ${heldIn(scope)}
        and ${after ? beyond(['animal.sortKey', 'animal.id'], [after.sortKey, after.id]) : true}
      order by animal.sortKey, animal.id limit ${ROWS_A_READ}`.execute(db),
  );

/** Oldest first, through a day. */
export async function historyOf<Name extends 'movement' | 'flockChange'>(
  db: Db,
  kind: Name,
  animalIds: string[],
  to: Day,
) {
  const { rows } = await sql<Entry<Name>>`
    select * from ${sql.table(kind)} where animalId in ${listOf(animalIds)} and date <= ${to}
    order by date, id`.execute(db);
  return rows;
}

export const movementsOfDeleted = (db: Db, { to, species }: BookScope) =>
  db
    .selectFrom('movement')
    .selectAll()
    .where('animalId', 'is', null)
    .where('date', '<=', to)
    .$if(species !== null, (it) => it.where('animalSpecies', '=', species))
    .orderBy('date')
    .orderBy('id')
    .execute();

export const speciesEverKept = async (db: Db) =>
  (await db.selectFrom('animal').select('species').distinct().execute()).map((it) => it.species);
