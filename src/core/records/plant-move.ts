import { msg } from '@lingui/core/macro';
import { day, link, optional } from './field';
import { defineKind, notInFuture } from './kind';

/** A plant left a bed. It went to the bed of its next move, or else to where it now stands. */
export const plantMove = defineKind({
  title: msg`Moves of plants`,
  fields: { plantId: link('plant'), date: day, fromBedId: optional(link('bed')) },
  rules: ({ date }, today) => [notInFuture('date', date, today)],
});
