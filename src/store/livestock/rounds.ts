import { sql, type RawBuilder } from 'kysely';
import * as v from 'valibot';
import { HISTORY_DAYS, IN_MILK_DAYS, type Slot, type Yield } from '@/core/animals/milking';
import { dairySpecies, poultry } from '@/core/animals/species';
import { addDays, type Day } from '@/core/days';
import { unitFacts, units, type Unit } from '@/core/units';
import type { Db } from '../connection';
import { localState } from '../local-state';
import { listOf } from '../records';

/** An animal of a round, in the order of names. Its history is read only once it is on screen. */
export interface Stop {
  id: string;
  label: string;
  /** What this round holds for it so far, in the round's unit. */
  kept: number | null;
}

/** A number that was typed and not yet confirmed, so that not even that is lost. */
export const roundDraft = localState(
  'roundDraft',
  v.object({ round: v.string(), animalId: v.string(), value: v.number() }),
);

/** Null for a unit of another measure. */
const factorTo = (target: Unit) =>
  sql.raw(
    `case unit ${units
      .filter((it) => unitFacts[it].measure === unitFacts[target].measure)
      .map((it) => `when '${it}' then ${unitFacts[it].factor / unitFacts[target].factor}`)
      .join(' ')} end`,
  );

async function stops(db: Db, kept: RawBuilder<unknown>, condition: RawBuilder<unknown>) {
  const { rows } = await sql<Stop>`
    select id, coalesce(name, tag) as label, ${kept} as kept
    from animal where ${condition} order by sortKey, id`.execute(db);
  return rows;
}

export const weighingStops = (db: Db, ids: string[], date: Day, unit: Unit) =>
  stops(
    db,
    sql`(select weight * ${factorTo(unit)} from weighing
         where animalId = animal.id and date = ${date} order by id desc limit 1)`,
    sql`id in ${listOf(ids)}`,
  );

export interface MilkerFilter {
  groupId: string | null;
  /** Every female of a dairy species, whether or not she gave milk lately. */
  everyFemale: boolean;
}

/** Until the first day with milk has passed, nothing tells who is in milk, so all are listed. */
export async function milkingStops(db: Db, filter: MilkerFilter, slot: Slot, unit: Unit) {
  const from = addDays(slot.date, -IN_MILK_DAYS);
  const milked = (to: Day) => sql`exists (select 1 from production
    where animalId = animal.id and date between ${from} and ${to} and type = 'milk')`;
  const among = sql`(status in ('sold', 'deceased')) = 0 and sex <> 'male'
    and +species not in ${listOf(poultry)}
    and ${filter.groupId ? sql`groupId = ${filter.groupId}` : true}`;
  const known = await sql`
    select 1 from animal where ${among} and ${milked(addDays(slot.date, -1))} limit 1`.execute(db);
  const hasNewYoung = sql`exists (select 1 from animal young
    where young.motherId = animal.id and young.birthDate >= ${from} and length(young.birthDate) > 4)`;
  const isAllListed = filter.everyFemale || known.rows.length === 0;
  const mayMilk = sql`species in ${listOf(dairySpecies)} and ${isAllListed || hasNewYoung}`;
  return {
    isAllListed,
    stops: await stops(
      db,
      sql`(select sum(quantity * ${factorTo(unit)}) from production where animalId = animal.id
           and date = ${slot.date} and type = 'milk' and milking = ${slot.milking})`,
      sql`${among} and (${milked(slot.date)} or ${mayMilk})`,
    ),
  };
}

/** By animal id: the milk of the weeks up to a day, withheld or not. */
export async function recentYields(db: Db, animalIds: string[], day: Day) {
  const rows = await db
    .selectFrom('production')
    .select(['id', 'animalId', 'date', 'milking', 'quantity', 'unit'])
    .where('animalId', 'in', listOf(animalIds))
    .where('date', '>', addDays(day, -HISTORY_DAYS))
    .where('date', '<=', day)
    .where('type', '=', 'milk')
    .execute();
  const found: Record<string, (Yield & { id: string })[]> = {};
  for (const { animalId, ...entry } of rows) (found[animalId ?? ''] ??= []).push(entry);
  return found;
}

/** The type of an animal's latest production entry, with its sums over the 7 days up to a day. */
export async function readWeekYield(db: Db, animalId: string, day: Day) {
  const own = db.selectFrom('production').where('animalId', '=', animalId);
  const latest = await own
    .select(['type', 'unit'])
    .orderBy('date', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!latest) return null;
  const { quantity } = await own
    .select(sql<number>`total(quantity * ${factorTo(latest.unit)})`.as('quantity'))
    .where('date', '>', addDays(day, -7))
    .where('type', '=', latest.type)
    .where('withheld', '=', false)
    .executeTakeFirstOrThrow();
  return { ...latest, quantity };
}
