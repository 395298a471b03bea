import { eventOfDose } from '@/core/medicine/withdrawal';
import { snoozedTo, type TaskKind, type TaskRef } from '@/core/tasks/task';
import { taskMembers, type TaskMember } from '@/store/tasks/queries';
import type { Changes } from '../changes';
import type { Engine, Undo } from '../engine';
import { plantPlanned } from '../plants/planned';
import { logWatering } from '../plants/watering';
import { completeCustomTasks } from './custom';
import { markTasks } from './marks';

type Completion = (changes: Changes, members: TaskMember[]) => Promise<unknown>;

const refIds = (members: TaskMember[]) => members.map((member) => member.refId);
const markDone: Completion = (changes, members) =>
  markTasks(changes, members, { doneOn: changes.today });

/** What a tick writes. A kind that is absent is closed by saving a form. */
const completions: Partial<Record<TaskKind, Completion>> = {
  plant: (changes, members) => plantPlanned(changes, refIds(members)),
  water: (changes, members) => logWatering(changes, refIds(members)),
  feed: markDone,
  dose: (changes, members) =>
    changes.saveAll(
      'dose',
      members.map(({ refId }) => ({ healthEventId: eventOfDose(refId), date: changes.today })),
    ),
  milkClears: markDone,
  eggsClears: markDone,
  meatClears: markDone,
  heat: markDone,
  vet: (changes, members) => changes.patch('vetVisit', refIds(members), { done: true }),
  custom: (changes, members) => completeCustomTasks(changes, refIds(members)),
};

export const closesWithOneTick = (kind: TaskKind): boolean => kind in completions;

const membersOf = async (changes: Changes, task: TaskRef): Promise<TaskMember[]> =>
  task.kind === 'feed'
    ? [{ kind: 'feed', refId: task.batchKey, dueOn: task.showOn, plantId: null, animalId: null }]
    : taskMembers(changes.db, task);

/** Does nothing to a task that is already closed, so a second tap is harmless. */
export const completeTask = (engine: Engine, task: TaskRef): Promise<Undo> =>
  engine.writeUndoable(async (changes) =>
    completions[task.kind]?.(changes, await membersOf(changes, task)),
  );

export const snoozeTask = (engine: Engine, task: TaskRef): Promise<Undo> =>
  engine.writeUndoable(async (changes) =>
    markTasks(changes, await membersOf(changes, task), {
      snoozedToOn: snoozedTo(task, changes.today),
    }),
  );
