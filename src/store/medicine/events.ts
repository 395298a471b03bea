import { sql } from 'kysely';
import type { Species } from '@/core/animals/species';
import type { Day } from '@/core/days';
import { produces, producesOf, type DosesGiven } from '@/core/medicine/withdrawal';
import type { Sex } from '@/core/records/animal';
import type { HealthEvent } from '@/core/records/health-event';
import { fold } from '@/core/text';
import type { Db } from '../connection';
import type { Member } from '../herd';
import { beyond, PAGE_SIZE } from '../page';
import { getRecord, listOf } from '../records';
import { dosesGiven, isMedicine, isUnfinished, lastDoseOn } from './course';

/** A health event with its doses, and with its animal as that is now or as it was when deleted. */
export interface EventRow extends HealthEvent, DosesGiven {
  batchKey: string;
  heldName: string | null;
  heldTag: string | null;
  species: Species | null;
  sex: Sex | null;
}

const batchKey = sql.raw('coalesce(event.batchId, event.id)');
export const medicinesOnly = sql.raw(isMedicine('event'));
export const eventSpecies = sql.raw('coalesce(animal.species, event.animalSpecies)');
export const withAnimal = sql.raw('left join animal on animal.id = event.animalId');
export const eventColumns = sql`event.*, ${batchKey} as batchKey,
  ${sql.raw(dosesGiven('event'))} as given, ${sql.raw(lastDoseOn('event'))} as lastOn,
  iif(animal.id is null, event.animalName, animal.name) as heldName,
  iif(animal.id is null, event.animalTag, animal.tag) as heldTag,
  ${eventSpecies} as species, animal.sex`;

/** One animal's, latest first. */
export async function listEventsOf(db: Db, animalId: string, after?: EventRow) {
  const rest = after && beyond(['event.date', 'event.id'], [after.date, after.id], 'desc');
  const { rows } = await sql<EventRow>`
    select ${eventColumns} from healthEvent event ${withAnimal}
    where event.animalId = ${animalId} and ${rest ?? true}
    order by event.date desc, event.id desc limit ${PAGE_SIZE}`.execute(db);
  return rows;
}

/** The whole farm's medicines, latest first, with those that were entered together as one row. */
export async function listMedicines(db: Db, _all: null, after?: EventRow) {
  const rest =
    after &&
    sql`event.date <= ${after.date}
      and ${beyond(['event.date', batchKey], [after.date, after.batchKey], 'desc')}`;
  const { rows } = await sql<EventRow & { count: number }>`
    select ${eventColumns}, page.count from (
      select min(event.id) as id, count(*) as count from healthEvent event
      where ${medicinesOnly} and ${rest ?? true} group by event.date, ${batchKey}
      order by event.date desc, ${batchKey} desc limit ${PAGE_SIZE}
    ) page cross join healthEvent event on event.id = page.id ${withAnimal}
    order by event.date desc, batchKey desc`.execute(db);
  return rows;
}

/** The products used in a species, latest first. It steps from name to name, never through their uses. */
export async function productsUsed(db: Db, species: Species | null) {
  const { rows } = await sql<Pick<HealthEvent, 'name' | 'type'> & { nameKey: string }>`
    with recursive product (key) as (
      select min(nameKey) from medicineUse where species = ${species}
      union all select (select min(nameKey) from medicineUse where species = ${species} and nameKey > key)
      from product where key is not null)
    select name, type, nameKey from product cross join healthEvent on id = (
      select eventId from medicineUse where species = ${species} and nameKey = key
      order by date desc, eventId desc limit 1)
    order by date desc, id desc`.execute(db);
  return rows;
}

export async function lastUse(db: Db, species: Species | null, name: string) {
  const use = await db
    .selectFrom('medicineUse')
    .select('eventId')
    .where('species', '=', species ?? '')
    .where('nameKey', '=', fold(name))
    .orderBy('date', 'desc')
    .orderBy('eventId', 'desc')
    .limit(1)
    .executeTakeFirst();
  return use ? getRecord(db, 'healthEvent', use.eventId) : null;
}

/** What a form must know of its animals: their species, if they share one, and what they yield. */
export async function describePatients(db: Db, ids: string[]) {
  const sorts = await db
    .selectFrom('animal')
    .select(['species', 'sex'])
    .distinct()
    .where('id', 'in', listOf(ids))
    .execute();
  const [species = null, other] = new Set(sorts.map((it) => it.species));
  const yielded = sorts.flatMap((it) => producesOf(it.species, it.sex));
  return {
    species: other ? null : species,
    asked: produces.filter((it) => it === 'meat' || yielded.includes(it)),
  };
}

export async function doseIdsOf(db: Db, eventIds: string[]): Promise<string[]> {
  const doses = db.selectFrom('dose').select('id').where('healthEventId', 'in', listOf(eventIds));
  return (await doses.execute()).map((it) => it.id);
}

export const dosesOf = (db: Db, eventId: string): Promise<{ id: string; date: Day }[]> =>
  db
    .selectFrom('dose')
    .select(['id', 'date'])
    .where('healthEventId', '=', eventId)
    .orderBy('date')
    .execute();

/** The events entered together with this one whose animals still wait for a dose. */
export async function unfinishedInBatch(db: Db, eventId: string): Promise<Member[]> {
  const { rows } = await sql<Member>`
    select event.id, event.animalId from healthEvent own cross join healthEvent event
      join animal on animal.id = event.animalId
    where own.id = ${eventId} and event.date = own.date and ${batchKey} = own.batchId
      and ${medicinesOnly} and ${sql.raw(isUnfinished('event'))}
      and animal.status not in ('sold', 'deceased')`.execute(db);
  return rows;
}

/** A dose of the same day for each other animal whose course was entered together with this one's. */
export async function dosesGivenWith(db: Db, doseId: string): Promise<Member[]> {
  const { rows } = await sql<Member>`
    select min(other.id) id, event.animalId from dose
      cross join healthEvent own on own.id = dose.healthEventId cross join healthEvent event
      cross join dose other on other.healthEventId = event.id and other.date = dose.date
    where dose.id = ${doseId} and event.date = own.date and ${batchKey} = own.batchId
      and ${medicinesOnly} and event.id != own.id and event.animalId is not null
    group by event.id`.execute(db);
  return rows;
}

export async function hasDoseBeforeFirst(db: Db, eventIds: string[]): Promise<boolean> {
  const { rows } = await sql`
    select 1 from healthEvent event cross join dose on healthEventId = event.id
    where event.id in ${listOf(eventIds)} and dose.date < event.date limit 1`.execute(db);
  return rows.length > 0;
}
