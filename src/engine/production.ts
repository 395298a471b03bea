import type { Draft } from '@/core/records/registry';
import { getRecord } from '@/store/records';
import { checkBorn } from './animals/born';
import type { Engine } from './engine';
import { followPicking, takeBackPicking, type HarvestAnswers } from './plants/harvest';

export type ProductionValues = Draft<'production'> & HarvestAnswers;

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
    if (plant) await followPicking(changes, plant, entry.date, { finished, closesTask });
    return entry;
  });

export const deleteProduction = (engine: Engine, id: string) =>
  engine.write(async (changes) => {
    const entry = await getRecord(changes.db, 'production', id);
    const plant = await getRecord(changes.db, 'plant', entry?.plantId ?? '');
    await changes.remove('production', [id]);
    if (entry && plant) await takeBackPicking(changes, plant, entry.date);
  });
