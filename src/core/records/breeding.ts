import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { searchKey } from '../text';
import { batchId, choice, day, link, notes, optional, text, whole } from './field';
import { defineKind, notInFuture, type EntryOf } from './kind';

export const breedingTypes = [
  'mating',
  'insemination',
  'eggsSet',
  'pregnant',
  'notPregnant',
  'birth',
] as const;

export type BreedingType = (typeof breedingTypes)[number];

export const breedingLabels: Record<BreedingType, MessageDescriptor> = {
  mating: msg`Mating`,
  insemination: msg`Insemination`,
  eggsSet: msg({ message: 'Eggs set', context: 'put to incubate' }),
  pregnant: msg`Check: pregnant`,
  notPregnant: msg`Check: not pregnant`,
  birth: msg`Birth or hatch`,
};

export const isService = (type: unknown): boolean => type === 'mating' || type === 'insemination';

/** One step in a dam's or a flock's breeding. Her present state is read from the latest steps. */
export const breeding = defineKind({
  title: msg`Breeding`,
  fields: {
    animalId: link('animal'),
    type: choice(breedingTypes),
    date: day,
    sireId: optional(link('animal')),
    /** A sire that is not, or no longer, a record. */
    sireName: optional(text(60)),
    /** Eggs set, or young born. */
    count: optional(whole(0, 1_000_000)),
    /** Days from this step to the birth or hatch. Without it, the species' figure counts. */
    termDays: optional(whole(1, 500)),
    cycleDays: optional(whole(1, 60)),
    notes,
    batchId,
  },
  rules: ({ date }, today) => [notInFuture('date', date, today)],
  keys: (it) => ({ notesKey: searchKey(it.notes) }),
});
export type Breeding = EntryOf<typeof breeding>;
