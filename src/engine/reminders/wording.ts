import { i18n } from '@lingui/core';
import { plural, t } from '@lingui/core/macro';
import type { FeedingRound } from '@/core/reminders/feeding';
import type { TaskSlot } from '@/core/reminders/plan';
import type { Notice } from '@/core/reminders/reminder';
import { formOf, pageOf } from '@/core/tasks/links';
import type { Task } from '@/core/tasks/task';
import { taskTitle } from '@/core/tasks/title';
import { formatDay, formatDue, formatTime, joinFacts } from '@/i18n/format';
import { closesWithOneTick } from '../tasks/actions';

type Words = Omit<Notice, 'id' | 'channel'>;

const titleOf = (task: Parameters<typeof taskTitle>[0]) => taskTitle(task, (it) => i18n._(it));

function namesAndRest(names: string[], count: number): string {
  const rest = count - names.length;
  return joinFacts(
    ...new Set(names),
    rest > 0 && plural(rest, { one: 'and # more', other: 'and # more' }),
  );
}

/** `first` holds the first few of the slot's tasks. */
export function taskWords(slot: TaskSlot, first: Task[]): Words {
  const { day, time, overdue } = slot;
  const count = slot.count + overdue;
  const moment = time && joinFacts(formatDay(day, 'long'), formatTime(time));
  const [task] = first;
  if (task && count === 1) {
    const { kind, batchKey, showOn } = task;
    return {
      title: titleOf(task),
      body: joinFacts(
        moment || formatDue(showOn, day),
        kind === 'custom' ? task.subject : task.detail,
        task.place,
      ),
      url: pageOf(task),
      task: { kind, batchKey, showOn, form: closesWithOneTick(kind) ? null : formOf(task) },
    };
  }
  return {
    title: joinFacts(
      slot.count > 0 && plural(slot.count, { one: '# task due', other: '# tasks due' }),
      overdue > 0 && plural(overdue, { one: '# task overdue', other: '# tasks overdue' }),
    ),
    body: joinFacts(moment, namesAndRest(first.map(titleOf), count)),
    url: '/',
  };
}

export function feedingWords(round: FeedingRound, fed: { count: number; names: string[] }): Words {
  const { count, names } = fed;
  const [from, to] = [formatTime(round.from), formatTime(round.to)];
  const title = titleOf({ kind: 'feed', subject: names[0] ?? '', count, detail: null });
  const animals = count > 1 && namesAndRest(names, count);
  if (round.from !== round.to)
    return { title, body: joinFacts(t`All feedings from ${from} to ${to}`, animals), url: '/' };
  return {
    title,
    body: joinFacts(from, animals),
    url: `/feeding-round?time=${round.from}`,
    task: { kind: 'feed', batchKey: round.from, showOn: null, form: null },
  };
}

export const pleaseOpen = (): string => t`Open the app to keep your reminders coming`;

export const runsOutWords = (): Words => ({
  title: pleaseOpen(),
  body: t`More is due than could be scheduled ahead.`,
  url: '/',
});
