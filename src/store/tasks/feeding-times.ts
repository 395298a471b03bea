import type { Time } from '@/core/days';
import { derivedTable, refreshTriggers, watch, type Projection } from '../derived/projection';
import { needsCare, watchCare } from './source';

export interface FeedingTimeRow {
  time: Time;
  animalId: string;
  feedingId: string;
}

export interface FeedingCountRow {
  time: Time;
  animals: number;
  feeds: number;
}

const isOnlyFeed = (row: string) => `not exists (select 1 from feedingTime
  where time = ${row}.time and animalId = ${row}.animalId and feedingId <> ${row}.feedingId)`;

const insert = (condition: string) => `
  insert into feedingTime (time, animalId, feedingId)
  select distinct times.value, feeding.animalId, feeding.id
  from feeding join animal on animal.id = feeding.animalId,
    json_each('["' || replace(feeding.times, ' ', '","') || '"]') times
  where feeding.active and ${needsCare('animal')} and ${condition}`;

/** Who is fed at each time of day, and how many they are. */
export const feedingTimes: Projection = {
  create: [
    derivedTable(
      'feedingTime',
      `time text not null, animalId text not null, feedingId text not null,
       primary key (time, animalId, feedingId)`,
    ),
    'create index feedingTimeByAnimal on feedingTime (animalId)',
    derivedTable('feedingCount', 'time text primary key, animals integer, feeds integer'),
  ],
  fill: [
    insert('true'),
    'insert into feedingCount select time, count(distinct animalId), count(*) from feedingTime group by 1',
  ],
  triggers: [
    ...refreshTriggers(
      'feedingTime',
      [...watchCare, watch('feeding', 'animalId', ['times', 'active'])],
      (id) => [
        `delete from feedingTime where animalId = ${id}`,
        insert(`feeding.animalId = ${id}`),
      ],
    ),
    {
      event: 'after insert on feedingTime',
      statements: [
        `insert into feedingCount values (new.time, 1, 1)
         on conflict do update set animals = animals + (${isOnlyFeed('new')}), feeds = feeds + 1`,
      ],
    },
    {
      event: 'after delete on feedingTime',
      statements: [
        `update feedingCount set animals = animals - (${isOnlyFeed('old')}), feeds = feeds - 1
         where time = old.time`,
        'delete from feedingCount where time = old.time and feeds = 0',
      ],
    },
  ],
};
