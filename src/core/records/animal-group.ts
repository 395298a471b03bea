import { msg } from '@lingui/core/macro';
import { fold, sortKey } from '../text';
import { text } from './field';
import { defineKind } from './kind';

export const animalGroup = defineKind({
  title: msg`Groups`,
  fields: { name: text(60) },
  keys: ({ name }) => ({ sortKey: sortKey(name), nameKey: fold(name) }),
});
