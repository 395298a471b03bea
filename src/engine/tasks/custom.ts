import type { Draft } from '@/core/records/registry';
import { nextDueOn, nextInSeason } from '@/core/tasks/repeat';
import { getRecord, getRecords } from '@/store/records';
import type { Changes } from '../changes';
import type { Engine } from '../engine';

export const saveCustomTask = (engine: Engine, draft: Draft<'customTask'>) =>
  engine.write(async (changes) => {
    const before = draft.id ? await getRecord(changes.db, 'customTask', draft.id) : null;
    const task = await changes.save('customTask', draft);
    if (task.repeatEvery === null) return task;
    const keepsRhythm =
      before?.dueOn === task.dueOn &&
      before.repeatEvery === task.repeatEvery &&
      before.repeatUnit === task.repeatUnit;
    const dueOn = nextInSeason(task.dueOn, task.repeatMonths);
    const startOn = (keepsRhythm && task.startOn) || dueOn;
    return changes.save('customTask', { id: task.id, dueOn, startOn, done: false });
  });

export async function completeCustomTasks(changes: Changes, ids: string[]): Promise<void> {
  for (const task of await getRecords(changes.db, 'customTask', ids)) {
    const { id, repeatEvery } = task;
    await changes.save('taskDone', { customTaskId: id, date: changes.today });
    await changes.save(
      'customTask',
      repeatEvery === null
        ? { id, done: true }
        : { id, dueOn: nextDueOn({ ...task, repeatEvery }, changes.today) },
    );
  }
}
