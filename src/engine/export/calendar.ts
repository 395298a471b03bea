import { i18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { addDays } from '@/core/days';
import { CALENDAR_END, CALENDAR_START, calendarEvent } from '@/core/export/calendar';
import { refuse } from '@/core/refusal';
import type { Task } from '@/core/tasks/task';
import { taskTitle } from '@/core/tasks/title';
import { countRows } from '@/store/backup/pages';
import { listFeedingTasks } from '@/store/tasks/feeding-queries';
import { listTasks } from '@/store/tasks/queries';
import type { Engine } from '../engine';
import { counter, startJob, type Job } from '../job';
import { bytesOf } from '../zip-writer';

const TASKS_A_PAGE = 500;

async function* calendarOf(engine: Engine, job: Job): AsyncGenerator<Uint8Array> {
  const { db } = engine;
  const today = engine.today();
  const ids = new Set<string>();
  /** By batch, so that it outlasts any one animal. A part that is due on another day has its own. */
  function idOf({ kind, batchKey, refId }: Task) {
    const id = `${kind}-${batchKey}`;
    if (ids.has(id)) return `${id}-${refId}`;
    ids.add(id);
    return id;
  }
  const eventOf = (task: Task) =>
    calendarEvent(
      {
        id: idOf(task),
        title: taskTitle(task, (message) => i18n._(message)),
        day: task.kind === 'feed' ? today : task.showOn,
        time: task.time,
        isDaily: task.kind === 'feed',
        note: task.kind === 'custom' ? task.subject : task.detail,
        place: task.place,
      },
      engine.device.clock.now(),
    );
  const read = (after?: Task) => listTasks(db, { today, to: '9999' }, after, TASKS_A_PAGE);

  // Tomorrow's, as today's leaves out the times that are ticked off.
  const feeding = await listFeedingTasks(db, addDays(today, 1));
  let page = await read();
  if (feeding.length + page.length === 0) refuse('file', msg`There are no open tasks to export.`);
  yield bytesOf(CALENDAR_START + feeding.map(eventOf).join(''));
  const count = counter(job, await countRows(db, 'task'));
  for (; page.length > 0; page = await read(page.at(-1))) {
    yield bytesOf(page.map(eventOf).join(''));
    await count(page.length);
  }
  yield bytesOf(CALENDAR_END);
}

export const exportCalendar = (engine: Engine, job = startJob()) =>
  engine.device.files.share(`farm-garden-tasks-${engine.today()}.ics`, calendarOf(engine, job));
