import { msg } from '@lingui/core/macro';
import { searchKey } from '../text';
import { choice, coded, day, flag, link, notes, optional, text, time, whole } from './field';
import { defineKind, type EntryOf } from './kind';

export const repeatUnits = ['day', 'week', 'month', 'year'] as const;

export const customTask = defineKind({
  title: msg`Tasks`,
  fields: {
    title: text(100),
    dueOn: day,
    time: optional(time),
    plantId: optional(link('plant')),
    bedId: optional(link('bed')),
    animalId: optional(link('animal')),
    repeatEvery: optional(whole(1, 999)),
    repeatUnit: choice(repeatUnits, 'day'),
    repeatFrom: choice(['due', 'done'], 'due'),
    /** Month numbers with spaces between, `3 4 5`; null is all year. */
    repeatMonths: optional(coded((months) => /^([1-9]|1[0-2])( ([1-9]|1[0-2]))*$/.test(months))),
    /** Repeats count from here, so that the 31st comes back after a short month. */
    startOn: optional(day),
    /** A task that repeats is never done: its due date moves on. */
    done: flag(),
    notes,
  },
  keys: (it) => ({ notesKey: searchKey(it.title, it.notes) }),
});
export type CustomTask = EntryOf<typeof customTask>;
