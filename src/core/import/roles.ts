import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

export const importKinds = ['animal', 'plant', 'production'] as const;
export type ImportKind = (typeof importKinds)[number];

/** What a column of someone's own sheet can stand for. */
export const rolesOf = {
  animal: [
    'name',
    'tag',
    'id',
    'species',
    'breed',
    'sex',
    'birthDate',
    'mother',
    'father',
    'parents',
    'status',
    'leftOn',
    'diedOn',
    'group',
    'isFlock',
    'head',
    'note',
  ],
  plant: [
    'name',
    'variety',
    'species',
    'location',
    'plantedOn',
    'harvestOn',
    'daysToHarvest',
    'waterEveryDays',
    'winterWaterEveryDays',
    'soilType',
    'soilPhTarget',
    'soilNotes',
    'archivedOn',
    'note',
  ],
  production: [
    'date',
    'quantity',
    'sourceQuantity',
    'unit',
    'type',
    'source',
    'tag',
    'location',
    'variety',
    'milking',
    'withheld',
    'note',
    'year',
    'month',
    'day',
  ],
} as const;

export type Role = (typeof rolesOf)[ImportKind][number];

/** By column; null for one that is left out. */
export type Roles = (Role | null)[];

const repeatable: Role[] = ['quantity', 'sourceQuantity', 'note', 'mother', 'father'];
export const mayRepeat = (role: Role): boolean => repeatable.includes(role);

const dateRoles: Role[] = [
  'date',
  'birthDate',
  'leftOn',
  'diedOn',
  'plantedOn',
  'harvestOn',
  'archivedOn',
];
export const holdsDates = (role: Role | null): boolean => role !== null && dateRoles.includes(role);

export const holdsQuantities = (role: Role | null): boolean =>
  role === 'quantity' || role === 'sourceQuantity';

export const roleLabels: Record<Role, MessageDescriptor> = {
  name: msg`Name`,
  tag: msg`Tag`,
  id: msg`Number within the file`,
  species: msg`Species`,
  breed: msg`Breed`,
  sex: msg`Sex`,
  birthDate: msg`Birth date`,
  mother: msg`Mother`,
  father: msg`Father`,
  parents: msg`Both parents`,
  status: msg`Status`,
  leftOn: msg`Date it left the farm`,
  diedOn: msg`Date of death`,
  group: msg`Group`,
  isFlock: msg`Flock`,
  head: msg`Head count`,
  note: msg`Notes`,
  variety: msg`Variety`,
  location: msg`Location`,
  plantedOn: msg`Planted date`,
  harvestOn: msg`Expected harvest date`,
  daysToHarvest: msg`Days to harvest`,
  waterEveryDays: msg`Watering interval in days`,
  winterWaterEveryDays: msg`Winter watering interval in days`,
  soilType: msg`Soil type`,
  soilPhTarget: msg`Target pH`,
  soilNotes: msg`Soil notes`,
  archivedOn: msg`Date archived`,
  date: msg`Date`,
  quantity: msg`Quantity`,
  sourceQuantity: msg`Quantity from the animal or plant in the heading`,
  unit: msg`Unit`,
  type: msg`Type`,
  source: msg`Source`,
  milking: msg`Milking`,
  withheld: msg`Withheld`,
  year: msg`Year`,
  month: msg`Month`,
  day: msg`Day`,
};
