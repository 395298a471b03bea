import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import type { Task, TaskKind } from './task';

type Title = (name: string, count: number) => MessageDescriptor;

const titles: Record<Exclude<TaskKind, 'custom'>, Title> = {
  water: (name) => msg`Water ${name}`,
  harvest: (name) => msg`Harvest ${name}`,
  feed: (name, count) =>
    count === 1
      ? msg`Feed ${name}`
      : msg({ message: plural(count, { one: 'Feed # animal', other: 'Feed # animals' }) }),
  vaccinateSoon: (name, count) =>
    count === 1
      ? msg`Get ready to vaccinate ${name}`
      : msg({
          message: plural(count, {
            one: 'Get ready to vaccinate # animal',
            other: 'Get ready to vaccinate # animals',
          }),
        }),
  vaccinate: (name, count) =>
    count === 1
      ? msg`Vaccinate ${name}`
      : msg({
          message: plural(count, { one: 'Vaccinate # animal', other: 'Vaccinate # animals' }),
        }),
  followUp: (name, count) =>
    count === 1
      ? msg`Follow-up for ${name}`
      : msg({
          message: plural(count, {
            one: 'Follow-up for # animal',
            other: 'Follow-up for # animals',
          }),
        }),
  vet: (name, count) =>
    count === 1
      ? msg`Vet for ${name}`
      : msg({ message: plural(count, { one: 'Vet for # animal', other: 'Vet for # animals' }) }),
};

/** A custom task's title is the user's own text, and so never passes through a catalog. */
export const taskTitle = (
  task: Pick<Task, 'kind' | 'subject' | 'count' | 'detail'>,
  translate: (message: MessageDescriptor) => string,
): string =>
  task.kind === 'custom'
    ? (task.detail ?? '')
    : translate(titles[task.kind](task.subject ?? '', task.count));
