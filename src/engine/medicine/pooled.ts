import { laterDay } from '@/core/days';
import { withheldThrough } from '@/core/medicine/withdrawal';
import { isMedicine, type HealthEvent } from '@/core/records/health-event';
import type { Db } from '@/store/connection';
import { dosesOf } from '@/store/medicine/events';
import { pooledEntries } from '@/store/medicine/withdrawals';
import { getRecord } from '@/store/records';

/** The ids of pooled milk and egg entries that saving this event would newly put inside a period. */
export async function newlyCoveredEntries(db: Db, event: HealthEvent, animalIds: string[]) {
  const doses = await dosesOf(db, event.id);
  async function coveredBy(it: HealthEvent | null) {
    if (!it || !isMedicine(it.type)) return [];
    const given = { given: doses.length + 1, lastOn: laterDay(it.date, doses.at(-1)?.date ?? '') };
    const lists = (['milk', 'eggs'] as const).map(async (type) => {
      const to = withheldThrough({ ...it, ...given }, type);
      if (to === 'nothing' || to === 'notEntered') return [];
      return pooledEntries(db, animalIds, { type, from: it.date, to });
    });
    return (await Promise.all(lists)).flat().map((entry) => entry.id);
  }
  const before = new Set(await coveredBy(await getRecord(db, 'healthEvent', event.id)));
  return (await coveredBy(event)).filter((id) => !before.has(id));
}
