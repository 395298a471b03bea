import type { Draft } from '@/core/records/registry';
import type { Changes } from '../changes';
import { checkBorn } from './born';

export async function saveWeighing(changes: Changes, draft: Draft<'weighing'>): Promise<void> {
  await checkBorn(changes.db, [await changes.save('weighing', draft)]);
}
