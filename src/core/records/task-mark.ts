import { msg } from '@lingui/core/macro';
import { taskKinds } from '../tasks/task';
import { choice, day, optional, text } from './field';
import { defineKind, type EntryOf } from './kind';

/** A tick or a snooze. It holds for one due date, so it lapses when the record moves that date. */
export const taskMark = defineKind({
  title: msg`Ticked and snoozed tasks`,
  fields: {
    kind: choice(taskKinds),
    /** The record that the task comes from; for feeding, the time of day. */
    refId: text(64),
    dueOn: day,
    doneOn: optional(day),
    snoozedToOn: optional(day),
  },
});
export type TaskMark = EntryOf<typeof taskMark>;
