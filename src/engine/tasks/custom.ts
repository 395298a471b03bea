import { laterDay, type Day } from '@/core/days';
import type { CustomTask } from '@/core/records/custom-task';
import type { Draft, Entry } from '@/core/records/registry';
import { dueAfter, isInSeason, nextDueOn, nextInSeason, previousDueOn } from '@/core/tasks/repeat';
import { getRecord, getRecords } from '@/store/records';
import { timesDone } from '@/store/tasks/custom-queries';
import type { Changes } from '../changes';
import type { Engine } from '../engine';

type Routine = CustomTask & { repeatEvery: number };
const isRoutine = (task: CustomTask | null): task is Routine => Boolean(task?.repeatEvery);

const ENDED = { done: true, repeatEvery: null };
const subjectOf = (task: CustomTask) => task.plantId ?? task.bedId ?? task.animalId;

/** What a routine did for one subject stays in that one's journal, as a finished task. */
async function leaveHistory(changes: Changes, before: Routine) {
  const times = await timesDone(changes.db, before.id);
  if (!times[0]) return;
  const { id } = await changes.save('customTask', {
    ...before,
    ...ENDED,
    id: null,
    dueOn: times[0].date,
  });
  await changes.patch(
    'taskDone',
    times.map((it) => it.id),
    { customTaskId: id },
  );
}

/** A routine that waits for its months comes back sooner when one is added. */
async function dueWithMonths({ db }: Changes, before: CustomTask, routine: Routine) {
  const [last] = await timesDone(db, routine.id);
  const next = last && dueAfter(routine, last.date);
  return next && next < routine.dueOn && !isInSeason(next, before.repeatMonths)
    ? next
    : routine.dueOn;
}

export const saveCustomTask = (engine: Engine, draft: Draft<'customTask'>) =>
  engine.write(async (changes) => {
    const before = draft.id ? await getRecord(changes.db, 'customTask', draft.id) : null;
    const task = await changes.save('customTask', draft);
    if (isRoutine(before) && subjectOf(before) && subjectOf(before) !== subjectOf(task))
      await leaveHistory(changes, before);
    if (!isRoutine(task)) return task;
    const keepsRhythm =
      before?.dueOn === task.dueOn &&
      before.repeatEvery === task.repeatEvery &&
      before.repeatUnit === task.repeatUnit;
    const wantedOn = keepsRhythm ? await dueWithMonths(changes, before, task) : task.dueOn;
    const dueOn = nextInSeason(wantedOn, task.repeatMonths);
    const startOn = (keepsRhythm && task.startOn) || dueOn;
    return changes.save('customTask', { id: task.id, dueOn, startOn, done: false });
  });

export async function completeCustomTasks(changes: Changes, ids: string[]): Promise<void> {
  for (const task of await getRecords(changes.db, 'customTask', ids)) {
    const { id } = task;
    await changes.save('taskDone', { customTaskId: id, date: changes.today });
    await changes.save(
      'customTask',
      isRoutine(task) ? { id, dueOn: nextDueOn(task, changes.today) } : { id, done: true },
    );
  }
}

export const endRoutine = (engine: Engine, id: string, lastDoneOn: Day) =>
  engine.write((changes) => changes.patch('customTask', [id], { ...ENDED, dueOn: lastDoneOn }));

/** Redates a time that a task was done, or deletes it. The task follows its latest one. */
export const correctTimeDone = (
  engine: Engine,
  { id, customTaskId }: Entry<'taskDone'>,
  change: Draft<'taskDone'> | 'delete',
) =>
  engine.write(async (changes) => {
    const lastOn = async () => (await timesDone(changes.db, customTaskId))[0]?.date;
    const [wasOn, old] = [await lastOn(), await getRecord(changes.db, 'taskDone', id)];
    await (change === 'delete'
      ? changes.remove('taskDone', [id])
      : changes.patch('taskDone', [id], change));
    const [isOn, task] = [await lastOn(), await getRecord(changes.db, 'customTask', customTaskId)];
    const follow = (it: Draft<'customTask'>) => changes.patch('customTask', [customTaskId], it);
    if (!isOn) await follow({ done: false });
    // A due date that was set by hand since is the start of a new rhythm, and stays.
    if (!isRoutine(task) || task.dueOn === task.startOn) return;
    if (change === 'delete') {
      if (old?.date === wasOn) await follow({ dueOn: previousDueOn(task, isOn) });
    } else if (isOn && isOn !== wasOn) {
      const [, earlier] = await timesDone(changes.db, customTaskId);
      const closedOn = laterDay(
        task.startOn ?? isOn,
        earlier ? dueAfter(task, earlier.date) : isOn,
      );
      await follow({ dueOn: nextDueOn({ ...task, dueOn: closedOn }, isOn) });
    }
  });
