import { daysBetween, laterDay } from '@/core/days';
import { nextYearsHarvest } from '@/core/garden/season';
import type { Draft } from '@/core/records/registry';
import { EARLY_HARVEST_DAYS } from '@/core/tasks/task';
import { getRecord } from '@/store/records';
import { checkBorn } from './animals/born';
import type { Engine } from './engine';
import { markTasks, unmarkTasks } from './tasks/marks';

export type ProductionValues = Draft<'production'> & {
  /** Asked of a new harvest. A finished crop is archived, unless it bears again next year. */
  finished?: boolean | 'thisYear';
  /** The form was opened by ticking off the plant's harvest task. */
  closesTask?: boolean;
};

export const saveProduction = (
  engine: Engine,
  { finished, closesTask, ...draft }: ProductionValues,
) =>
  engine.write(async (changes) => {
    const otherSource = draft.type === 'crop' ? 'animalId' : 'plantId';
    const pooled = draft.type === 'crop' || draft.animalId ? { groupId: null } : {};
    const entry = await changes.save('production', { ...draft, ...pooled, [otherSource]: null });
    await checkBorn(changes.db, [entry]);
    const plant = await getRecord(changes.db, 'plant', entry.plantId ?? '');
    if (plant && finished) {
      const change =
        finished === 'thisYear'
          ? {
              harvestOn: nextYearsHarvest(
                plant.harvestOn ?? laterDay(plant.plantedOn, entry.date),
                entry.date,
              ),
            }
          : { archivedOn: entry.date };
      await changes.patch('plant', [plant.id], change);
      return entry;
    }
    // An entry near the harvest date closes the task by itself; a much earlier one needs a mark.
    if (
      closesTask &&
      plant?.harvestOn &&
      daysBetween(entry.date, plant.harvestOn) > EARLY_HARVEST_DAYS
    ) {
      await markTasks(changes, [{ kind: 'harvest', refId: plant.id, dueOn: plant.harvestOn }], {
        doneOn: entry.date,
      });
    }
    return entry;
  });

export const deleteProduction = (engine: Engine, id: string) =>
  engine.write(async (changes) => {
    const entry = await getRecord(changes.db, 'production', id);
    await changes.remove('production', [id]);
    if (entry?.plantId) await unmarkTasks(changes, 'harvest', [entry.plantId], entry.date);
  });
