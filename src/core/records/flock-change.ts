import { msg } from '@lingui/core/macro';
import { choice, day, link, notes, whole } from './field';
import { defineKind, notInFuture, type EntryOf } from './kind';

export const flockGains = ['counted', 'hatched', 'bought'] as const;
export const flockLosses = ['died', 'sold', 'slaughtered', 'lost'] as const;

export const flockChange = defineKind({
  title: msg`Flock gains and losses`,
  fields: {
    animalId: link('animal'),
    date: day,
    reason: choice([...flockGains, ...flockLosses]),
    head: whole(1, 1_000_000),
    notes,
  },
  rules: ({ date }, today) => [notInFuture('date', date, today)],
});
export type FlockChange = EntryOf<typeof flockChange>;
