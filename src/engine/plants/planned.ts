import { addDays, daysBetween, type Day } from '@/core/days';
import type { Plant } from '@/core/records/plant';
import { getRecords } from '@/store/records';
import type { Changes } from '../changes';

/** The harvest keeps its distance from the planting. */
export const movedTo = ({ plantedOn, harvestOn }: Plant, day: Day) => ({
  plantedOn: day,
  harvestOn: harvestOn && addDays(harvestOn, daysBetween(plantedOn, day)),
});

/** What was planned went into the ground today, whichever day the plan named. */
export async function plantPlanned(changes: Changes, ids: string[]): Promise<void> {
  const plants = await getRecords(changes.db, 'plant', ids);
  await changes.saveAll(
    'plant',
    plants.map((it) => ({ id: it.id, ...movedTo(it, changes.today), planned: false })),
  );
}
