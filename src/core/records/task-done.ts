import { msg } from '@lingui/core/macro';
import { day, link } from './field';
import { defineKind, notInFuture } from './kind';

/** One time that a custom task was done. */
export const taskDone = defineKind({
  title: msg`Tasks done`,
  fields: { customTaskId: link('customTask'), date: day },
  rules: ({ date }, today) => [notInFuture('date', date, today)],
});
