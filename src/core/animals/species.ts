import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

export const species = [
  'cattle',
  'goat',
  'sheep',
  'pig',
  'chicken',
  'duck',
  'rabbit',
  'horse',
  'goose',
  'turkey',
  'quail',
  'donkey',
  'alpaca',
  'buffalo',
  'camel',
  'other',
] as const;
export type Species = (typeof species)[number];

export const speciesLabels: Record<Species, MessageDescriptor> = {
  cattle: msg`Cattle`,
  goat: msg`Goat`,
  sheep: msg`Sheep`,
  pig: msg`Pig`,
  chicken: msg`Chicken`,
  duck: msg`Duck`,
  rabbit: msg`Rabbit`,
  horse: msg`Horse`,
  goose: msg`Goose`,
  turkey: msg({ message: 'Turkey', context: 'bird' }),
  quail: msg`Quail`,
  donkey: msg`Donkey`,
  alpaca: msg`Alpaca`,
  buffalo: msg`Buffalo`,
  camel: msg`Camel`,
  other: msg({ message: 'Other', context: 'species' }),
};

export const poultry: readonly Species[] = ['chicken', 'duck', 'goose', 'turkey', 'quail'];
export const dairySpecies: readonly Species[] = ['cattle', 'goat', 'sheep', 'buffalo', 'camel'];

export interface BreedingFigures {
  /** Gestation, or incubation for poultry. */
  termDays: number;
  /** Absent for poultry, and for species that ovulate on mating. */
  cycleDays?: number;
}

export const breedingFigures: Partial<Record<Species, BreedingFigures>> = {
  cattle: { termDays: 283, cycleDays: 21 },
  goat: { termDays: 150, cycleDays: 21 },
  sheep: { termDays: 150, cycleDays: 17 },
  pig: { termDays: 114, cycleDays: 21 },
  horse: { termDays: 340, cycleDays: 21 },
  donkey: { termDays: 365, cycleDays: 24 },
  buffalo: { termDays: 312, cycleDays: 21 },
  rabbit: { termDays: 31 },
  alpaca: { termDays: 345 },
  camel: { termDays: 385 },
  chicken: { termDays: 21 },
  duck: { termDays: 28 },
  goose: { termDays: 30 },
  turkey: { termDays: 28 },
  quail: { termDays: 17 },
};
