import { sql } from 'kysely';
import type { Day } from '@/core/days';
import { produces, type Produce, type Withdrawal } from '@/core/medicine/withdrawal';
import { shownAs } from '../animal-label';
import type { Db } from '../connection';
import { listOf } from '../records';

/** By animal id, for those that have any. Of overlapping medicines the latest end wins. */
export async function withdrawalsOf(
  db: Db,
  animalIds: string[],
  day: Day,
): Promise<Record<string, Withdrawal[]>> {
  const rows = await db
    .selectFrom('withdrawal')
    .select((eb) => ['animalId', 'produce', 'entered', eb.fn.max('throughOn').as('throughOn')])
    .where('animalId', 'in', listOf(animalIds))
    .where('entered', 'in', [0, 1])
    .where('produce', 'in', produces)
    .where('throughOn', '>=', day)
    .where('startsOn', '<=', day)
    .groupBy(['animalId', 'entered', 'produce'])
    .execute();
  rows.sort((a, b) => produces.indexOf(a.produce) - produces.indexOf(b.produce));
  const found: Record<string, Withdrawal[]> = {};
  for (const { animalId, entered, ...period } of rows)
    (found[animalId] ??= []).push({ ...period, entered: Boolean(entered) });
  return found;
}

export const withdrawalOf = async (db: Db, animalId: string, day: Day): Promise<Withdrawal[]> =>
  (await withdrawalsOf(db, [animalId], day))[animalId] ?? [];

/** The latest of an animal's medicines that still lacks a period. */
export const medicineWithBlank = (db: Db, animalId: string, day: Day) =>
  db
    .selectFrom('withdrawal')
    .innerJoin('healthEvent', 'healthEvent.id', 'eventId')
    .select(['id', 'name'])
    .where('withdrawal.animalId', '=', animalId)
    .where('entered', '=', 0)
    .where('throughOn', '>=', day)
    .orderBy('startsOn', 'desc')
    .executeTakeFirst();

export interface WithheldFilter {
  produce: Produce;
  day: Day;
  /** Only its present members, and animals that were changed since an instant, so may have left it. */
  group?: { id: string; sinceAt: string };
}

/** Moves between groups are not recorded, so any change to an animal may have been one. */
const wasChanged = sql<boolean>`animal.updatedAt > animal.createdAt`;

const withheld = (db: Db, { produce, day, group }: WithheldFilter) =>
  db
    .selectFrom('withdrawal')
    .crossJoin('animal')
    .whereRef('animal.id', '=', 'withdrawal.animalId')
    .where('entered', '=', sql.lit(1))
    .where('produce', '=', produce)
    .where('throughOn', '>=', day)
    .where('startsOn', '<=', day)
    .where((eb) => eb.or([eb('status', 'not in', ['sold', 'deceased']), eb('leftOn', '>', day)]))
    .$if(group !== undefined, (it) =>
      it.where(
        sql<boolean>`(groupId = ${group?.id} or (${wasChanged} and updatedAt >= ${group?.sinceAt}))`,
      ),
    )
    .select((eb) => [
      'animal.id',
      'sortKey',
      shownAs.as('label'),
      eb.fn.max('throughOn').as('throughOn'),
    ])
    .groupBy(sql`+withdrawal.animalId`);

/** The animals on the farm whose milk, eggs or meat is withheld on a day, in natural order. */
export const withheldOn = (db: Db, filter: WithheldFilter) =>
  withheld(db, filter).orderBy('sortKey').execute();

/** For each produce that is withheld: of how many animals, and the one that clears last. */
export async function summariseWithheld(db: Db, day: Day) {
  const summaries = produces.map(async (produce) => ({
    produce,
    ...(await db
      .selectFrom(withheld(db, { produce, day }).as('withheld'))
      .select((eb) => [
        'id',
        'label',
        eb.fn.max('throughOn').as('throughOn'),
        eb.fn.countAll<number>().as('count'),
      ])
      .executeTakeFirstOrThrow()),
  }));
  return (await Promise.all(summaries)).filter((it) => it.count > 0);
}

export async function lastChangedAt(db: Db, animalIds: string[]): Promise<string | null> {
  const { at } = await db
    .selectFrom('animal')
    .select((eb) => eb.fn.max<string | null>('updatedAt').as('at'))
    .where('id', 'in', listOf(animalIds))
    .where(wasChanged)
    .executeTakeFirstOrThrow();
  return at;
}

/** Every period of milk and eggs, with the group that its animal is in now. */
export const pooledPeriods = (db: Db) =>
  db
    .selectFrom('withdrawal')
    .crossJoin('animal')
    .whereRef('animal.id', '=', 'withdrawal.animalId')
    .select(['produce', 'startsOn', 'throughOn', 'groupId'])
    .distinct()
    .where('entered', '=', sql.lit(1))
    .where('produce', 'in', ['milk', 'eggs'])
    .execute();

/**
 * Entries not marked as withheld that these animals may have had a share in: their groups', no
 * source's, and any group's until the day on which they may have moved.
 */
export const pooledEntries = (
  db: Db,
  animalIds: string[],
  { type, from, to, movedOn }: { type: 'milk' | 'eggs'; from: Day; to: Day; movedOn: Day | null },
) =>
  db
    .selectFrom('production')
    .select('id')
    .where('date', '>=', from)
    .where('date', '<=', to)
    .where('type', '=', type)
    .where('withheld', '=', false)
    .where(sql`coalesce(animalId, sourceName)`, 'is', null)
    .where(
      sql<boolean>`(groupId is null or date <= ${movedOn}
        or groupId in (select groupId from animal where id in ${listOf(animalIds)}))`,
    )
    .execute();
