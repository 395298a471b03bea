import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { searchKey } from '../text';
import { units, type Unit } from '../units';
import { choice, day, flag, link, notes, optional, positive, text } from './field';
import { defineKind, notInFuture, type EntryOf } from './kind';

export const productionTypes = ['milk', 'eggs', 'wool', 'crop'] as const;
export type ProductionType = (typeof productionTypes)[number];

export const productionLabels: Record<ProductionType, MessageDescriptor> = {
  milk: msg`Milk`,
  eggs: msg`Eggs`,
  wool: msg`Wool`,
  crop: msg({ message: 'Crop', context: 'harvested produce' }),
};

export const milkingLabels = { morning: msg`Morning`, evening: msg`Evening` };

export const unitsByType: Record<ProductionType, readonly Unit[]> = {
  milk: ['L', 'gal', 'kg', 'lb'],
  eggs: ['count'],
  wool: ['kg', 'g', 'lb', 'oz'],
  crop: ['kg', 'g', 'lb', 'oz', 'count', 'bunch', 'L', 'gal'],
};

export const production = defineKind({
  title: msg`Production`,
  fields: {
    date: day,
    type: choice(productionTypes),
    quantity: positive(100_000),
    unit: choice(units),
    animalId: optional(link('animal')),
    plantId: optional(link('plant')),
    groupId: optional(link('animalGroup')),
    /** A source that is not, or no longer, a record. */
    sourceName: optional(text(100)),
    milking: optional(choice(['morning', 'evening'])),
    withheld: flag(),
    note: notes,
  },
  rules: (it, today) => [
    notInFuture('date', it.date, today),
    !unitsByType[it.type].includes(it.unit) && {
      field: 'unit',
      message:
        it.type === 'eggs'
          ? msg`Eggs must be entered as a count.`
          : msg`This unit does not fit this type.`,
    },
    it.type === 'eggs' &&
      !Number.isInteger(it.quantity) && { field: 'quantity', message: msg`Enter a whole number.` },
  ],
  keys: (it) => ({ notesKey: searchKey(it.note) }),
});
export type Production = EntryOf<typeof production>;
