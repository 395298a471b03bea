import { msg } from '@lingui/core/macro';
import { searchKey } from '../text';
import { batchId, day, flag, link, text, time } from './field';
import { defineKind } from './kind';

export const vetVisit = defineKind({
  title: msg`Vet appointments`,
  fields: { animalId: link('animal'), date: day, time, reason: text(200), done: flag(), batchId },
  keys: (it) => ({ notesKey: searchKey(it.reason) }),
});
