import { splitTimes } from '@/core/records/feeding';
import type { Draft } from '@/core/records/registry';
import type { Changes } from '../changes';
import { unmarkTasks } from './marks';

const timesOf = (it?: Draft<'feeding'>) => (it?.active && it.times ? splitTimes(it.times) : []);

/** A ration that joins a time already ticked off today has not been given. */
export function reopenFeeding(
  changes: Changes,
  before: Draft<'feeding'>,
  saved?: Draft<'feeding'>,
) {
  const added = timesOf(saved).filter((time) => !timesOf(before).includes(time));
  return unmarkTasks(changes, 'feed', added, changes.today);
}
