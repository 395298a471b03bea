import { OPEN_END, produces } from '@/core/medicine/withdrawal';
import { watch, type Watch } from '../derived/projection';
import { dosesGiven, isMedicine, lastDoseOn } from '../medicine/course';
import { needsCare, plusDays, watchCare, type TaskSource } from './source';

const CLEARED_NOTICE_DAYS = 3;

/**
 * Only an animal's latest period, so these tasks are bounded by the herd and not by its history.
 * Nothing is announced as clear while another medicine's period is blank.
 */
const clearing = produces.map((produce): TaskSource => ({
  kind: `${produce}Clears`,
  from: `animal cross join withdrawal period cross join healthEvent event
    where period.produce = '${produce}' and period.eventId = (
      select eventId from withdrawal
      where animalId = animal.id and entered = 1 and produce = '${produce}'
      order by throughOn desc, startsOn desc, eventId desc limit 1)
    and event.id = period.eventId and period.throughOn < '${OPEN_END}' and ${needsCare('animal')}
    and not exists (
      select 1 from withdrawal blank
      where blank.animalId = animal.id and blank.entered = 0 and blank.produce = '${produce}'
        and blank.throughOn > period.throughOn
        and blank.startsOn <= ${plusDays('period.throughOn', CLEARED_NOTICE_DAYS)})`,
  ownerId: 'animal.id',
  refId: 'event.id',
  dueOn: plusDays('period.throughOn', 1),
  endsOn: plusDays('period.throughOn', 1 + CLEARED_NOTICE_DAYS),
  animalId: 'animal.id',
  batchId: 'event.batchId',
  detail: 'event.name',
  watches: [
    ...watchCare,
    {
      table: 'withdrawal',
      owners: (row) => `${row}.animalId`,
      when: (row) => `${row}.produce = '${produce}'`,
    },
  ],
}));

/** A row for each planned dose, with `key` counting from 0. Triggers cannot use `with recursive`. */
const eachDose = `json_each('[0' || replace(hex(zeroblob(event.doseCount - 1)), '00', ',0') || ']')`;
const number = '(planned.key + 1)';
const dosesAhead = `(${number} - ${dosesGiven('event')})`;
const dosesOnLastDay = `((event.date = ${lastDoseOn('event')}) + (
  select count(*) from dose where healthEventId = event.id and date = ${lastDoseOn('event')}))`;

/** Counted from the last dose really given, so a late one moves the rest. */
const doses: TaskSource = {
  kind: 'dose',
  from: `healthEvent event join animal on animal.id = event.animalId cross join ${eachDose} planned
    where event.doseCount > 1 and ${isMedicine('event')} and ${needsCare('animal')}
    and ${dosesAhead} > 0`,
  ownerId: 'event.id',
  refId: `event.id || '/' || ${number}`,
  dueOn: plusDays(
    lastDoseOn('event'),
    `iif(event.doseEveryDays < 1, (min(${dosesOnLastDay}, 2) + ${dosesAhead} - 1) / 2,
       ${dosesAhead} * coalesce(event.doseEveryDays, 1))`,
  ),
  animalId: 'animal.id',
  batchId: `event.batchId || '/' || ${number}`,
  detail: `event.name || ' · ' || ${number} || '/' || event.doseCount`,
  watches: [
    {
      ...watch('healthEvent', 'id', [
        ...['animalId', 'type', 'date', 'name', 'batchId'],
        ...['doseCount', 'doseEveryDays'],
      ]),
      when: (row) => `${row}.doseCount > 1`,
    },
    watch('dose', 'healthEventId', ['date']),
    ...watchCare.map((it): Watch => ({
      ...it,
      owners: (row) =>
        `select id from healthEvent where animalId = ${it.owners(row)} and doseCount > 1`,
    })),
  ],
};

export const medicineSources: TaskSource[] = [...clearing, doses];
