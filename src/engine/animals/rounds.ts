import type { Slot } from '@/core/animals/milking';
import type { Day } from '@/core/days';
import type { Weighing } from '@/core/records/weighing';
import type { Unit } from '@/core/units';
import { recentYields, roundDraft } from '@/store/livestock/rounds';
import { weightsOn } from '@/store/livestock/weights';
import type { Changes } from '../changes';
import type { Engine, Undo } from '../engine';
import { checkBorn } from './born';
import { saveWeighing } from './weights';

/** Stores one animal's number in place of what the round held for it. 0 takes that away. */
export type Keep = (changes: Changes, animalId: string, value: number) => Promise<unknown>;

export const keepMilk =
  (slot: Slot, unit: Unit): Keep =>
  async (changes, animalId, quantity) => {
    const yields = (await recentYields(changes.db, [animalId], slot.date))[animalId] ?? [];
    const ids = yields
      .filter((it) => it.date === slot.date && it.milking === slot.milking)
      .map((it) => it.id);
    if (quantity !== 0) {
      await checkBorn(changes.db, [{ animalId, date: slot.date }]);
      const id = ids.shift();
      await changes.save('production', { id, ...slot, type: 'milk', animalId, quantity, unit });
    }
    await changes.remove('production', ids);
  };

export const keepWeight =
  (date: Day, unit: Weighing['unit']): Keep =>
  async (changes, animalId, weight) => {
    const id = (await weightsOn(changes.db, animalId, date))[0]?.id;
    if (weight !== 0) await saveWeighing(changes, { id, animalId, date, weight, unit });
    else if (id) await changes.remove('weighing', [id]);
  };

/** Each number is stored at once, in a transaction of its own, yet one Undo takes back them all. */
export function startRound(engine: Engine, keep: Keep) {
  const steps: Changes[] = [];
  const animalIds = new Set<string>();
  const undo: Undo = () =>
    engine.write(async (later) => {
      for (const step of steps) await step.reverse(later.db);
    });
  return {
    async keep(animalId: string, value: number): Promise<void> {
      const step = await engine.write(async (changes) => {
        await keep(changes, animalId, value);
        if ((await roundDraft.read(changes.db))?.animalId === animalId)
          await roundDraft.write(changes.db, null);
        return changes;
      });
      steps.unshift(step);
      animalIds.add(animalId);
    },
    count: () => animalIds.size,
    undo,
  };
}
