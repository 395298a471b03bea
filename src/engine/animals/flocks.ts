import { msg } from '@lingui/core/macro';
import type { Draft } from '@/core/records/registry';
import { refuse } from '@/core/refusal';
import { firstDayBelowZero } from '@/store/livestock/flocks';
import { getRecord } from '@/store/records';
import type { Changes } from '../changes';
import type { Engine } from '../engine';

export async function checkCount(changes: Changes, flockId: string) {
  if (await firstDayBelowZero(changes.db, flockId))
    refuse('head', msg`The flock would then have lost more animals than it had at the time.`);
}

export const saveFlockChange = (engine: Engine, draft: Draft<'flockChange'>) =>
  engine.write(async (changes) => {
    const change = await changes.save('flockChange', draft);
    await checkCount(changes, change.animalId);
    return change;
  });

export const deleteFlockChange = (engine: Engine, id: string) =>
  engine.write(async (changes) => {
    const change = await getRecord(changes.db, 'flockChange', id);
    await changes.remove('flockChange', [id]);
    if (change) await checkCount(changes, change.animalId);
  });
