import { addDays, daysBetween, laterDay, type Day } from '@/core/days';
import { nextYearsHarvest } from '@/core/garden/season';
import type { Plant } from '@/core/records/plant';
import { EARLY_HARVEST_DAYS } from '@/core/tasks/task';
import { isPickedSince } from '@/store/production';
import type { Changes } from '../changes';
import { markTasks, unmarkTasks } from '../tasks/marks';

export interface HarvestAnswers {
  /** Asked of a new harvest. A finished crop is archived, unless it bears again next year. */
  finished?: boolean | 'thisYear';
  /** The form was opened by ticking off the plant's harvest task. */
  closesTask?: boolean;
}

/** What a picking does to its plant. */
export async function followPicking(
  changes: Changes,
  { id, plantedOn, planned, harvestOn }: Plant,
  date: Day,
  { finished, closesTask }: HarvestAnswers,
) {
  if (finished === true)
    return changes.patch('plant', [id], { archivedOn: planned ? date : laterDay(plantedOn, date) });
  const next = finished
    ? nextYearsHarvest(harvestOn ?? laterDay(plantedOn, date), date)
    : harvestOn;
  const isMovedOn = next !== harvestOn;
  if (isMovedOn) await changes.patch('plant', [id], { harvestOn: next });
  if (!harvestOn) return;
  // An entry near the harvest date closes the task by itself; a much earlier one needs a mark.
  const isTickedEarly =
    closesTask && !finished && daysBetween(date, harvestOn) > EARLY_HARVEST_DAYS;
  if (isMovedOn || isTickedEarly)
    await markTasks(changes, [{ kind: 'harvest', refId: id, dueOn: harvestOn }], { doneOn: date });
}

/** After a picking is deleted. If it was the season's only one, the harvest is awaited again. */
export async function takeBackPicking(
  changes: Changes,
  { id, plantedOn, harvestOn }: Plant,
  date: Day,
) {
  for (const { dueOn } of await unmarkTasks(changes, 'harvest', [id], date)) {
    const wasMovedOn = harvestOn === nextYearsHarvest(dueOn, date) && plantedOn <= dueOn;
    if (wasMovedOn && !(await isPickedSince(changes.db, id, addDays(dueOn, -EARLY_HARVEST_DAYS))))
      await changes.patch('plant', [id], { harvestOn: dueOn });
  }
}
