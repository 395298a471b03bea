import { msg } from '@lingui/core/macro';
import { searchKey } from '../text';
import { choice, day, notes, optional, text } from './field';
import { keptAnimal } from './kept-animal';
import { defineKind, notInFuture, type EntryOf } from './kind';

export const directionLabels = { arrival: msg`Arrival`, departure: msg`Departure` };

export const movement = defineKind({
  title: msg`Arrivals and departures`,
  fields: {
    ...keptAnimal,
    direction: choice(['arrival', 'departure']),
    date: day,
    /** The other holding: where it came from or went to. */
    holding: optional(text(200)),
    notes,
  },
  rules: ({ date }, today) => [notInFuture('date', date, today)],
  keys: (it) => ({ notesKey: searchKey(it.notes) }),
});
export type Movement = EntryOf<typeof movement>;
