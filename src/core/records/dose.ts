import { msg } from '@lingui/core/macro';
import { day, link } from './field';
import { defineKind, notInFuture } from './kind';

/** A dose of a course that was really given, after the first. */
export const dose = defineKind({
  title: msg`Doses`,
  fields: { healthEventId: link('healthEvent'), date: day },
  rules: ({ date }, today) => [notInFuture('date', date, today)],
});
