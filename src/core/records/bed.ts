import { msg } from '@lingui/core/macro';
import { fold, sortKey } from '../text';
import { choice, text } from './field';
import { defineKind, type EntryOf } from './kind';

export const covers = ['outdoors', 'covered', 'indoors'] as const;

/** Where plants stand: what the plant form calls a location. */
export const bed = defineKind({
  title: msg`Locations`,
  fields: { name: text(60), cover: choice(covers, 'outdoors') },
  keys: ({ name }) => ({ sortKey: sortKey(name), nameKey: fold(name) }),
});
export type Bed = EntryOf<typeof bed>;
