import type { Species } from '@/core/animals/species';
import type { Sex, Status } from '@/core/records/animal';
import { derivedTable, type Projection } from '../derived/projection';

export interface HerdCountRow {
  /** Empty for animals in no group. */
  groupId: string;
  species: Species;
  sex: Sex;
  status: Status;
  animals: number;
}

const keyOf = (row: string) =>
  `coalesce(${row}.groupId, ''), ${row}.species, ${row}.sex, ${row}.status`;
const KEY = '(groupId, species, sex, status)';

const add = `insert into herdCount values (${keyOf('new')}, 1)
  on conflict do update set animals = animals + 1`;
const take = [
  `update herdCount set animals = animals - 1 where ${KEY} = (${keyOf('old')})`,
  `delete from herdCount where ${KEY} = (${keyOf('old')}) and animals = 0`,
];

/** How many animals there are of each sort, so that the list's filters never count them. */
export const herdCounts: Projection = {
  create: [
    derivedTable(
      'herdCount',
      `groupId text, species text, sex text, status text, animals integer, primary key ${KEY}`,
    ),
  ],
  fill: [
    `insert into herdCount select ${keyOf('animal')}, count(*) from animal group by 1, 2, 3, 4`,
  ],
  triggers: [
    { event: 'after insert on animal', statements: [add] },
    { event: 'after delete on animal', statements: take },
    {
      event: 'after update on animal',
      when: `(${keyOf('old')}) is not (${keyOf('new')})`,
      statements: [...take, add],
    },
  ],
};
