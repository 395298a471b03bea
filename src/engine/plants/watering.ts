import type { Draft } from '@/core/records/registry';
import type { Changes } from '../changes';

export const logWatering = (changes: Changes, plantIds: string[], extra?: Draft<'watering'>) =>
  changes.saveAll(
    'watering',
    plantIds.map((plantId) => ({ plantId, date: changes.today, time: changes.time, ...extra })),
  );
