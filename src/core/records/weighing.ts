import { msg } from '@lingui/core/macro';
import { choice, day, link, positive } from './field';
import { defineKind, notInFuture, type EntryOf } from './kind';

export const weightUnits = ['kg', 'g', 'lb', 'oz'] as const;

export const weighing = defineKind({
  title: msg`Weights`,
  fields: {
    animalId: link('animal'),
    date: day,
    weight: positive(100_000),
    unit: choice(weightUnits),
  },
  rules: ({ date }, today) => [notInFuture('date', date, today)],
});
export type Weighing = EntryOf<typeof weighing>;
