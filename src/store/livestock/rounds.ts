import { sql, type RawBuilder } from 'kysely';
import * as v from 'valibot';
import {
  FIRST_MILK_DAYS,
  HISTORY_DAYS,
  IN_MILK_DAYS,
  type Slot,
  type Yield,
} from '@/core/animals/milking';
import { dairySpecies, poultry } from '@/core/animals/species';
import { addDays, type Day } from '@/core/days';
import { unitFacts, units, type Unit } from '@/core/units';
import { shownAs } from '../animal-label';
import type { Db } from '../connection';
import { localState } from '../local-state';
import { withheldOn } from '../medicine/withdrawals';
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

/** The milking round that is on screen, and when its last number was stored. */
export const roundUnderWay = localState(
  'roundUnderWay',
  v.object({
    at: v.number(),
    choice: v.object({
      date: v.string(),
      milking: v.picklist(['morning', 'evening']),
      unit: v.picklist(units),
      groupId: v.nullable(v.string()),
      everyFemale: v.boolean(),
    }),
  }),
);

/** Null for a unit of another measure. */
const factorTo = (target: Unit) =>
  sql.raw(
    `case unit ${units
      .filter((it) => unitFacts[it].measure === unitFacts[target].measure)
      .map((it) => `when '${it}' then ${unitFacts[it].factor / unitFacts[target].factor}`)
      .join(' ')} end`,
  );

/** Thousands come as one text, which crosses from the database far quicker than as many rows. */
async function stops(db: Db, condition: RawBuilder<unknown>, kept: RawBuilder<unknown>) {
  const { rows } = await sql<{ animals: string; kept: string }>`select
    (select json_group_array(json_array(id, ${shownAs}) order by sortKey, id)
     from animal where ${condition}) as animals,
    (select json_group_object(animalId, amount) from (${kept})) as kept`.execute(db);
  const amounts = new Map(Object.entries<number | null>(JSON.parse(rows[0]?.kept ?? '{}')));
  const animals: [id: string, label: string][] = JSON.parse(rows[0]?.animals ?? '[]');
  return animals.map(([id, label]): Stop => ({ id, label, kept: amounts.get(id) ?? null }));
}

export const weighingStops = (db: Db, ids: string[], date: Day, unit: Unit) =>
  stops(
    db,
    sql`id in ${listOf(ids)}`,
    sql`select animalId, weight * ${factorTo(unit)} as amount, max(id) from weighing
        where animalId in ${listOf(ids)} and date = ${date} group by animalId`,
  );

export interface MilkerFilter {
  groupId: string | null;
  /** Every female of a dairy species, whether or not she gave milk lately. */
  everyFemale: boolean;
}

/** Until the first day with milk has passed, nothing tells who is in milk, so all are listed. */
export async function milkingStops(db: Db, filter: MilkerFilter, slot: Slot, unit: Unit) {
  const from = addDays(slot.date, -IN_MILK_DAYS);
  const among = sql`(status in ('sold', 'deceased')) = 0 and +sex <> 'male'
    and +species not in ${listOf(poultry)}
    and ${filter.groupId ? sql`groupId = ${filter.groupId}` : true}`;
  const inMilk = sql`select animalId from lastMilked where date >= ${from}`;
  const known = await sql`
    select 1 from (${inMilk}) milker cross join animal on id = milker.animalId
    where ${among} and exists (select 1 from production where animalId = animal.id
      and date >= ${from} and date < ${slot.date} and type = 'milk') limit 1`.execute(db);
  const isAllListed = filter.everyFemale || known.rows.length === 0;
  const isGrown = sql`coalesce(birthDate, '') <= ${addDays(slot.date, -FIRST_MILK_DAYS)}`;
  const dams = sql`select motherId from animal
    where birthDate >= ${from} and motherId is not null and length(birthDate) > 4`;
  const mayMilk = sql`species in ${listOf(dairySpecies)} and ${isAllListed ? isGrown : sql`+id in (${dams})`}`;
  const withheld = await withheldOn(db, { produce: 'milk', day: slot.date });
  return {
    isAllListed,
    withheldIds: withheld.map((it) => it.id),
    stops: await stops(
      db,
      sql`${among} and (+id in (${inMilk}) or ${mayMilk})`,
      sql`select animalId, sum(quantity * ${factorTo(unit)}) as amount from production
          where date = ${slot.date} and type = 'milk' and milking = ${slot.milking}
            and +animalId is not null group by +animalId`,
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
  const sumOf = (withheld: boolean) =>
    sql<number>`total(quantity * ${factorTo(latest.unit)}) filter (where withheld = ${withheld})`;
  const sums = await own
    .select([sumOf(false).as('quantity'), sumOf(true).as('withheldQuantity')])
    .where('date', '>', addDays(day, -7))
    .where('type', '=', latest.type)
    .executeTakeFirstOrThrow();
  return { ...latest, ...sums };
}
