import { daysBetween } from '../days';
import type { Weighing } from '../records/weighing';
import { convert } from '../units';

export type Weight = Pick<Weighing, 'date' | 'weight' | 'unit'>;

/** Kilograms a day, negative for a loss. Two weights of one day tell nothing. */
export function dailyGainKg(earlier: Weight, later: Weight): number | null {
  const days = daysBetween(earlier.date, later.date);
  const kg = ({ weight, unit }: Weight) => convert(weight, unit, 'kg');
  return days > 0 ? (kg(later) - kg(earlier)) / days : null;
}

/** A young animal may double in a fortnight; none halves, and none grows tenfold in a few days. */
export function isUnlikelyWeight(last: Weight, next: Weight): boolean {
  const ratio = convert(next.weight, next.unit, last.unit) / last.weight;
  return ratio < 0.5 || ratio > 2 + Math.abs(daysBetween(last.date, next.date)) / 5;
}
