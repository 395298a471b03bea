import type { Day } from '@/core/days';
import type { TaskMark } from '@/core/records/task-mark';
import { marksOf } from '@/store/tasks/queries';
import type { Changes } from '../changes';

type Marked = Pick<TaskMark, 'kind' | 'refId' | 'dueOn'>;

/** For tasks of one kind. */
export async function markTasks(
  changes: Changes,
  tasks: Marked[],
  mark: { doneOn: Day } | { snoozedToOn: Day },
): Promise<void> {
  const [first] = tasks;
  if (!first) return;
  const refIds = tasks.map((task) => task.refId);
  const stored = await marksOf(changes.db, first.kind, refIds);
  const ids = new Map(stored.map((it) => [it.refId + it.dueOn, it.id]));
  await changes.saveAll(
    'taskMark',
    tasks.map(({ kind, refId, dueOn }) => ({
      id: ids.get(refId + dueOn),
      kind,
      refId,
      dueOn,
      ...mark,
    })),
  );
}

/** Reopens the tasks that were marked as done on a day, and gives their marks. */
export async function unmarkTasks(
  changes: Changes,
  kind: TaskMark['kind'],
  refIds: string[],
  doneOn: Day,
) {
  const marks = (await marksOf(changes.db, kind, refIds)).filter((it) => it.doneOn === doneOn);
  await changes.remove(
    'taskMark',
    marks.map((it) => it.id),
  );
  return marks;
}
