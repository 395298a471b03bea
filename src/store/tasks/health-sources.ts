import { VACCINATION_NOTICE_DAYS } from '@/core/tasks/task';
import { watch } from '../derived/projection';
import {
  isPresent,
  needsCare,
  plusDays,
  watchCare,
  watchPresence,
  type TaskSource,
} from './source';

/** A newer event of the same type and name supersedes an older one's next date. */
const nextDue = (typeCondition: string) => ({
  from: `healthEvent event join animal on animal.id = event.animalId
    where event.type ${typeCondition} and event.nextDueOn is not null and ${needsCare('animal')}
    and not exists (
      select 1 from healthEvent newer
      where newer.animalId = event.animalId and (newer.date, newer.id) > (event.date, event.id)
      and newer.type = event.type and newer.nameKey = event.nameKey)`,
  ownerId: 'event.animalId',
  refId: 'event.id',
  dueOn: 'event.nextDueOn',
  animalId: 'event.animalId',
  batchId: 'event.batchId',
  detail: 'event.name',
  watches: [
    ...watchCare,
    {
      ...watch('healthEvent', 'animalId', ['type', 'date', 'name', 'nextDueOn', 'batchId']),
      when: (row: string) => `${row}.type ${typeCondition}`,
    },
  ],
});

export const healthSources: TaskSource[] = [
  {
    kind: 'vaccinateSoon',
    ...nextDue(`= 'vaccination'`),
    dueOn: plusDays('event.nextDueOn', -VACCINATION_NOTICE_DAYS),
    endsOn: 'event.nextDueOn',
  },
  { kind: 'vaccinate', ...nextDue(`= 'vaccination'`) },
  { kind: 'followUp', ...nextDue(`<> 'vaccination'`) },
  {
    kind: 'vet',
    from: `vetVisit visit join animal on animal.id = visit.animalId
      where not visit.done and ${isPresent('animal')}`,
    ownerId: 'visit.animalId',
    refId: 'visit.id',
    dueOn: 'visit.date',
    time: 'visit.time',
    animalId: 'visit.animalId',
    batchId: 'visit.batchId',
    detail: 'visit.reason',
    watches: [
      watchPresence,
      watch('vetVisit', 'animalId', ['date', 'time', 'reason', 'done', 'batchId']),
    ],
  },
];
