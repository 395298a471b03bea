import { msg } from '@lingui/core/macro';
import { searchKey } from '../text';
import { day, link, notes, optional, photo } from './field';
import { defineKind, notInFuture } from './kind';

export const journalEntry = defineKind({
  title: msg`Journal`,
  fields: {
    plantId: optional(link('plant')),
    animalId: optional(link('animal')),
    date: day,
    notes,
    photo,
  },
  rules: (it, today) => [
    notInFuture('date', it.date, today),
    !it.notes && !it.photo && { field: 'notes', message: msg`Write a note or add a photo.` },
  ],
  keys: (it) => ({ notesKey: searchKey(it.notes) }),
});
