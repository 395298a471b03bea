import type { Time } from '@/core/days';
import { derivedTable, refreshTriggers, watch, type Projection } from '../derived/projection';
import { isPresent, watchPresence } from './source';

export interface FeedingTimeRow {
  time: Time;
  animalId: string;
  feedingId: string;
}

const insert = (condition: string) => `
  insert into feedingTime (time, animalId, feedingId)
  select distinct times.value, feeding.animalId, feeding.id
  from feeding join animal on animal.id = feeding.animalId,
    json_each('["' || replace(feeding.times, ' ', '","') || '"]') times
  where feeding.active and ${isPresent('animal')} and ${condition}`;

/** Who is fed at each time of day. */
export const feedingTimes: Projection = {
  create: [
    derivedTable(
      'feedingTime',
      `time text not null, animalId text not null, feedingId text not null,
       primary key (time, animalId, feedingId)`,
    ),
    'create index feedingTimeByAnimal on feedingTime (animalId)',
  ],
  fill: [insert('true')],
  triggers: refreshTriggers(
    [watchPresence, watch('feeding', 'animalId', ['times', 'active'])],
    (owners) => [
      `delete from feedingTime where animalId in (${owners})`,
      insert(`feeding.animalId in (${owners})`),
    ],
  ),
};
