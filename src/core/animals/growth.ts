import { daysBetween } from '../days';
import type { Weighing } from '../records/weighing';
import { convert } from '../units';

export type Weight = Pick<Weighing, 'date' | 'weight' | 'unit'>;

const kg = ({ weight, unit }: Weight) => convert(weight, unit, 'kg');

/** Kilograms a day, negative for a loss. Two weights of one day tell nothing. */
export function dailyGainKg(earlier: Weight, later: Weight): number | null {
  const days = daysBetween(earlier.date, later.date);
  return days > 0 ? (kg(later) - kg(earlier)) / days : null;
}

/**
 * No animal halves. A small one may multiply its weight within weeks, but even a calf gains less
 * than 3 kg a day, and a lamb about a twentieth of what it weighs.
 */
export function isUnlikelyWeight(last: Weight, next: Weight): boolean {
  const [before, now] = [kg(last), kg(next)];
  const mostGainKg = Math.min(3, 0.1 + before / 20) * Math.abs(daysBetween(last.date, next.date));
  return now < before / 2 || now > before * 2 + mostGainKg;
}
