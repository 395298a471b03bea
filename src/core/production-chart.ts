import { addDays, addMonths, eachDay, monthOf, type Day } from './days';
import type { UnitSystem } from './settings';
import { displayUnits, unitFacts, type Measure, type Unit } from './units';

export const ranges = ['week', 'month', 'year'] as const;
export type Range = (typeof ranges)[number];

/** Both ends included. */
export type Period = [from: Day, to: Day];

/** Every range includes its last day; 12 months is that day's month and the 11 before. */
export function periodOf(range: Range, to: Day): Period {
  if (range === 'year') return [addMonths(`${monthOf(to)}-01`, -11), to];
  return [addDays(to, range === 'week' ? -6 : -29), to];
}

/** The first day of each bar. */
export function barStarts(range: Range, lastDay: Day): Day[] {
  const [from, to] = periodOf(range, lastDay);
  return range === 'year'
    ? Array.from({ length: 12 }, (_, index) => addMonths(from, index))
    : eachDay(from, to);
}

export const yearBefore = (day: Day): Day => addMonths(day, -12);

/** What one bar holds, in litres, kilograms, pieces or bunches. */
export interface Sum {
  start: Day;
  measure: Measure;
  withheld: boolean;
  amount: number;
}

export function inDisplayUnit(amount: number, measure: Measure, system: UnitSystem) {
  const unit = displayUnits[system][measure];
  return { quantity: amount / unitFacts[unit].factor, unit };
}

export interface Chart {
  measure: Measure;
  unit: Unit;
  /** One for each of `starts`. Neither they nor the total hold what was withheld. */
  values: number[];
  total: number;
  withheld: number;
}

/** A chart for each measure that has entries: volume and mass are never added. */
export function chartsOf(sums: Sum[], starts: Day[], system: UnitSystem): Chart[] {
  return (Object.keys(displayUnits[system]) as Measure[]).flatMap((measure) => {
    const own = sums.filter((it) => it.measure === measure);
    if (own.length === 0) return [];
    const add = (counts: (sum: Sum) => boolean) =>
      inDisplayUnit(
        own.filter(counts).reduce((total, it) => total + it.amount, 0),
        measure,
        system,
      ).quantity;
    return {
      measure,
      unit: displayUnits[system][measure],
      values: starts.map((start) => add((it) => it.start === start && !it.withheld)),
      total: add((it) => !it.withheld),
      withheld: add((it) => it.withheld),
    };
  });
}

/** As a share of the earlier period. Today is not over, so a range of days leaves its last one out. */
export function changeOn(chart: Chart, earlier: Chart, range: Range): number | null {
  const [now = 0, before = 0] = [chart, earlier].map(({ total, values }) =>
    range === 'year' ? total : values.slice(0, -1).reduce((sum, it) => sum + it, 0),
  );
  return before > 0 ? now / before - 1 : null;
}
