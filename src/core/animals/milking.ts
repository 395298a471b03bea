import { addDays, type Day, type Time } from '../days';
import type { Production } from '../records/production';
import { convert, unitFacts, type Unit } from '../units';

export type Milking = NonNullable<Production['milking']>;
export type Yield = Pick<Production, 'date' | 'milking' | 'quantity' | 'unit'>;

/** One milking of one day. */
export interface Slot {
  date: Day;
  milking: Milking;
}

export const milkingAt = (time: Time): Milking => (time < '14:00' ? 'morning' : 'evening');

/** An animal with no milk for longer than this has been dried off. */
export const IN_MILK_DAYS = 14;
/** No goat or ewe, the earliest of the dairy species, gives milk at a lower age. */
export const FIRST_MILK_DAYS = 270;
/** How far back the rules below look. */
export const HISTORY_DAYS = 28;

/** Lactation declines by 2 to 3 % a week, so a fall of this share is more than its course. */
const CLEAR_DROP = 0.15;

const sum = (values: number[]) => values.reduce((total, it) => total + it, 0);
const mean = (values: number[]) => sum(values) / values.length;
const median = (values: number[]) => [...values].sort((a, b) => a - b)[values.length >> 1];

/** One milking's total for each day that has any, latest first. Volume and mass are never mixed. */
function dailyOf(yields: Yield[], milking: Milking | null, unit: Unit) {
  const days = new Map<Day, number>();
  for (const it of yields) {
    if (it.milking === milking && unitFacts[it.unit].measure === unitFacts[unit].measure)
      days.set(it.date, (days.get(it.date) ?? 0) + convert(it.quantity, it.unit, unit));
  }
  return [...days]
    .map(([date, quantity]) => ({ date, quantity }))
    .sort((a, b) => (a.date < b.date ? 1 : -1));
}

const milkings = ['morning', 'evening', null] as const;

/** What she gave at this milking the last time, or else at any other. */
export function lastYield(yields: Yield[], { date, milking }: Slot, unit: Unit): number | null {
  const earlier = yields.filter(
    (it) =>
      it.date < date || (it.date === date && milking === 'evening' && it.milking === 'morning'),
  );
  return [milking, ...milkings].flatMap((it) => dailyOf(earlier, it, unit))[0]?.quantity ?? null;
}

/** The day's entries besides this milking's, which add up with it. */
export const restOfDay = (yields: Yield[], { date, milking }: Slot, unit: Unit): number =>
  sum(
    milkings
      .filter((it) => it !== milking)
      .flatMap((it) => dailyOf(yields, it, unit))
      .map((it) => (it.date === date ? it.quantity : 0)),
  );

/** Her usual yield, if the typed one is so far from it that it may be a slip. */
export function usualIfFar(yields: Yield[], slot: Slot, quantity: number, unit: Unit) {
  const own = dailyOf(yields, slot.milking, unit).filter((it) => it.date < slot.date);
  const usual = median(own.slice(0, 7).map((it) => it.quantity)) ?? lastYield(yields, slot, unit);
  if (usual === null) return null;
  // Another milking, or a whole day's entry, is a rougher guide.
  const factor = own.length > 0 ? 2 : 4;
  return quantity > usual * factor || quantity < usual / factor ? usual : null;
}

/**
 * The share by which her last 7 days lie below the 21 before, if clearly so. Mornings are compared
 * with mornings, so a milking that was not written down is not taken for a fall.
 */
export function weekDrop(yields: Yield[], today: Day): number | null {
  const latest = yields.reduce((a, b) => (a && a.date >= b.date ? a : b), yields[0]);
  if (!latest) return null;
  const [weekFrom, levelFrom] = [addDays(today, -6), addDays(today, 1 - HISTORY_DAYS)];
  let [week, level] = [0, 0];
  for (const milking of milkings) {
    const days = dailyOf(yields, milking, latest.unit);
    const between = (from: Day, to: Day) =>
      days.filter((it) => it.date >= from && it.date <= to).map((it) => it.quantity);
    const [recent, before] = [between(weekFrom, today), between(levelFrom, addDays(weekFrom, -1))];
    if (recent.length < 3 || before.length < 7) continue;
    week += mean(recent);
    level += median(before) ?? 0;
  }
  return level > 0 && 1 - week / level >= CLEAR_DROP ? 1 - week / level : null;
}
