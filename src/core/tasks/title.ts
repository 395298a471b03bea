import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import type { Task, TaskKind } from './task';

type Title = (name: string, count: number) => MessageDescriptor;

const titles: Record<Exclude<TaskKind, 'custom'>, Title> = {
  plant: (name) => msg`Sow or plant ${name}`,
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
  dose: (name, count) =>
    count === 1
      ? msg`Give a dose to ${name}`
      : msg({
          message: plural(count, {
            one: 'Give a dose to # animal',
            other: 'Give a dose to # animals',
          }),
        }),
  milkClears: (name, count) =>
    count === 1
      ? msg`Milk withdrawal ends for ${name}`
      : msg({
          message: plural(count, {
            one: 'Milk withdrawal ends for # animal',
            other: 'Milk withdrawal ends for # animals',
          }),
        }),
  eggsClears: (name, count) =>
    count === 1
      ? msg`Egg withdrawal ends for ${name}`
      : msg({
          message: plural(count, {
            one: 'Egg withdrawal ends for # animal',
            other: 'Egg withdrawal ends for # animals',
          }),
        }),
  meatClears: (name, count) =>
    count === 1
      ? msg`Meat withdrawal ends for ${name}`
      : msg({
          message: plural(count, {
            one: 'Meat withdrawal ends for # animal',
            other: 'Meat withdrawal ends for # animals',
          }),
        }),
  heat: (name, count) =>
    count === 1
      ? msg`Watch ${name} for return to heat`
      : msg({
          message: plural(count, {
            one: 'Watch # animal for return to heat',
            other: 'Watch # animals for return to heat',
          }),
        }),
  birth: (name, count) =>
    count === 1
      ? msg`Birth due for ${name}`
      : msg({
          message: plural(count, {
            one: 'Birth due for # animal',
            other: 'Birth due for # animals',
          }),
        }),
  hatch: (name, count) =>
    count === 1
      ? msg`Hatch due for ${name}`
      : msg({
          message: plural(count, {
            one: '# clutch is due to hatch',
            other: '# clutches are due to hatch',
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
