import { msg } from '@lingui/core/macro';
import { searchKey, sortKey } from '../text';
import {
  choice,
  day,
  flag,
  id,
  instant,
  link,
  notes,
  number,
  optional,
  photo,
  text,
  whole,
} from './field';
import { defineKind, notInFuture, type EntryOf } from './kind';

export const soilTypes = ['sand', 'loam', 'clay', 'silt', 'peat', 'chalk'] as const;

export const plant = defineKind({
  title: msg`Plants`,
  fields: {
    name: text(60),
    /** An encyclopedia entry. */
    speciesId: optional(id),
    bedId: optional(link('bed')),
    plantedOn: day,
    /** Entered for a day ahead, and not yet ticked off as sown or planted. */
    planned: flag(),
    waterEveryDays: optional(whole(1, 60)),
    /** Null keeps the usual interval through winter; 0 is no watering then. */
    winterWaterEveryDays: optional(whole(0, 60)),
    harvestOn: optional(day),
    soilType: optional(choice(soilTypes)),
    soilPhTarget: optional(number(3, 10)),
    soilNotes: notes,
    notes,
    photo,
    archivedOn: optional(day),
    createdAt: instant,
    updatedAt: instant,
  },
  rules: ({ plantedOn, harvestOn, archivedOn }, today) => [
    archivedOn !== null && notInFuture('archivedOn', archivedOn, today),
    harvestOn !== null &&
      harvestOn < plantedOn && {
        field: 'harvestOn',
        message: msg`The harvest cannot come before the planting.`,
      },
  ],
  keys: (it) => ({
    sortKey: sortKey(it.name),
    searchKey: searchKey(it.name),
    notesKey: searchKey(it.notes, it.soilNotes),
  }),
});
export type Plant = EntryOf<typeof plant>;
