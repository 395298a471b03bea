import { laterDay, type Day } from '@/core/days';
import { withheldThrough } from '@/core/medicine/withdrawal';
import { isMedicine, type HealthEvent } from '@/core/records/health-event';
import { dosesOf } from '@/store/medicine/events';
import { lastChangedAt, pooledEntries, withheldOn } from '@/store/medicine/withdrawals';
import { getRecord } from '@/store/records';
import type { Engine } from '../engine';

/** The withheld animals that may have a share in a day's entry for a group, or for no source. */
export function withheldInPool(
  { db, device }: Engine,
  produce: 'milk' | 'eggs',
  day: Day,
  groupId?: string | null,
) {
  const sinceAt = new Date(device.clock.instant(day, '00:00')).toISOString();
  return withheldOn(db, { produce, day, group: groupId ? { id: groupId, sinceAt } : undefined });
}

/**
 * The ids of pooled milk and egg entries that saving this event, or a dose of it, would newly put
 * inside a period. A dose without a date is one to be deleted.
 */
export async function newlyCoveredEntries(
  { db, device }: Engine,
  event: HealthEvent,
  animalIds: string[],
  dose?: { id: string; date?: Day },
) {
  const stored = await dosesOf(db, event.id);
  const changedAt = await lastChangedAt(db, animalIds);
  const movedOn = changedAt && device.clock.local(Date.parse(changedAt)).day;
  async function coveredBy(it: HealthEvent | null, doses: { date: Day }[]) {
    if (!it || !isMedicine(it.type)) return [];
    const lastOn = doses.reduce((last, { date }) => laterDay(last, date), it.date);
    const lists = (['milk', 'eggs'] as const).map(async (type) => {
      const to = withheldThrough({ ...it, given: doses.length + 1, lastOn }, type);
      if (to === 'nothing' || to === 'notEntered') return [];
      return pooledEntries(db, animalIds, { type, from: it.date, to, movedOn });
    });
    return (await Promise.all(lists)).flat().map((entry) => entry.id);
  }
  const before = new Set(await coveredBy(await getRecord(db, 'healthEvent', event.id), stored));
  const others = stored.filter((it) => it.id !== dose?.id);
  const doses = dose?.date ? [...others, { date: dose.date }] : others;
  return (await coveredBy(event, doses)).filter((id) => !before.has(id));
}
