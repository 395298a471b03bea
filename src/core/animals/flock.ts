import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { addDays, eachDay, laterDay, type Day } from '../days';
import { flockGains, type FlockChange } from '../records/flock-change';

export const flockReasonLabels: Record<FlockChange['reason'], MessageDescriptor> = {
  counted: msg`Starting count`,
  hatched: msg`Hatched or born`,
  bought: msg`Bought`,
  died: msg`Died`,
  sold: msg`Sold`,
  slaughtered: msg`Slaughtered`,
  lost: msg({ message: 'Lost', context: 'animals gone missing' }),
};

export const signedHead = ({ reason, head }: Pick<FlockChange, 'reason' | 'head'>): number =>
  flockGains.some((it) => it === reason) ? head : -head;

export const LAYING_DAYS = 7;

export interface Laying {
  /** The head count now. */
  head: number;
  /** Gains and losses, signed, and eggs, over at least the last LAYING_DAYS + 1 days. */
  changes: { date: Day; head: number }[];
  eggs: { date: Day; count: number }[];
  firstEggsOn: Day | null;
}

/**
 * Eggs for each bird and day over a week, by the head count of each day. Today counts once its
 * eggs are in, and days before the first entry do not count at all.
 */
export function layingRate(
  { head, changes, eggs, firstEggsOn }: Laying,
  today: Day,
): number | null {
  const to = eggs.some((it) => it.date === today) ? today : addDays(today, -1);
  if (firstEggsOn === null || firstEggsOn > to) return null;
  let [laid, henDays] = [0, 0];
  for (const day of eachDay(laterDay(addDays(to, 1 - LAYING_DAYS), firstEggsOn), to)) {
    const hens = changes.reduce((count, it) => (it.date > day ? count - it.head : count), head);
    if (hens <= 0) continue;
    henDays += hens;
    laid += eggs.reduce((count, it) => (it.date === day ? count + it.count : count), 0);
  }
  return henDays > 0 ? laid / henDays : null;
}
