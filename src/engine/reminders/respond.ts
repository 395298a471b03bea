import { addDays } from '@/core/days';
import type { TaskRef } from '@/core/tasks/task';
import type { NoticeResponse } from '@/device/notifications/port';
import { listFeedingTasks } from '@/store/tasks/feeding-queries';
import { taskMembers } from '@/store/tasks/queries';
import type { Engine, Undo } from '../engine';
import { completeTask, snoozeTask } from '../tasks/actions';

async function isOpen({ db }: Engine, task: TaskRef): Promise<boolean> {
  if (task.kind !== 'feed') return (await taskMembers(db, task)).length > 0;
  return (await listFeedingTasks(db, task.showOn)).some((it) => it.batchKey === task.batchKey);
}

/**
 * Carries out a tap or a button, and gives the route to open or the way to take it back. Null if
 * the task has moved on: Android reports one press to the background task and to the screens.
 */
export async function respond(
  engine: Engine,
  { action, notice }: NoticeResponse,
): Promise<string | Undo | null> {
  if (action === 'open' || !notice.task) return notice.url;
  const { kind, batchKey, showOn, form } = notice.task;

  // A feeding's notification is that of the last time that its hour came round.
  const { day, time } = engine.device.clock.local(engine.device.clock.now());
  const task = { kind, batchKey, showOn: showOn ?? (batchKey <= time ? day : addDays(day, -1)) };
  if (!(await isOpen(engine, task))) return action === 'done' && form ? notice.url : null;
  if (action === 'done' && form) return form;
  return (action === 'done' ? completeTask : snoozeTask)(engine, task);
}
