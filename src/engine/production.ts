import type { Draft } from '@/core/records/registry';
import { getRecord } from '@/store/records';
import type { Engine } from './engine';
import { markTasks } from './tasks/marks';

export type ProductionValues = Draft<'production'> & {
  /** Answered when the entry closes a harvest task. A finished crop is archived. */
  finished?: boolean;
};

export const saveProduction = (engine: Engine, { finished, ...draft }: ProductionValues) =>
  engine.write(async (changes) => {
    const otherSource = draft.type === 'crop' ? 'animalId' : 'plantId';
    const pooled = draft.type === 'crop' || draft.animalId ? { groupId: null } : {};
    const entry = await changes.save('production', { ...draft, ...pooled, [otherSource]: null });
    const plant = await getRecord(changes.db, 'plant', entry.plantId ?? '');
    if (plant && finished) await changes.patch('plant', [plant.id], { archivedOn: changes.today });
    // An entry on or after the harvest date closes the task by itself; an early one needs a mark.
    if (plant?.harvestOn && finished === false && entry.date < plant.harvestOn) {
      await markTasks(changes, [{ kind: 'harvest', refId: plant.id, dueOn: plant.harvestOn }], {
        doneOn: entry.date,
      });
    }
    return entry;
  });
