import type { Day } from '@/core/days';
import { derivedTable, refreshTriggers, watch, type Projection } from '../derived/projection';

export interface LastMilkedRow {
  animalId: string;
  date: Day;
}

const insert = (condition: string) => `insert into lastMilked select id, (
    select date from production where animalId = animal.id and type = 'milk' order by date desc limit 1
  ) as lastOn from animal where ${condition} and lastOn is not null`;

/** The day of each animal's latest milk, so that a round finds its milkers without their records. */
export const lastMilked: Projection = {
  create: [derivedTable('lastMilked', 'animalId text primary key, date text not null')],
  fill: [insert('true')],
  triggers: refreshTriggers(
    'lastMilked',
    [
      {
        ...watch('production', 'animalId', ['date', 'type']),
        when: (row) => `${row}.type = 'milk' and ${row}.date >= coalesce(
          (select date from lastMilked where animalId = ${row}.animalId), '')`,
      },
    ],
    (id) => [`delete from lastMilked where animalId = ${id}`, insert(`id = ${id}`)],
  ),
};
