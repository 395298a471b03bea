import type { Day } from '@/core/days';
import {
  BLANK_NOTICE_DAYS,
  OPEN_END,
  periodField,
  producers,
  produces,
  type Produce,
} from '@/core/medicine/withdrawal';
import {
  derivedTable,
  refreshTriggers,
  watch,
  type Projection,
  type Trigger,
} from '../derived/projection';
import { plusDays } from '../tasks/source';
import { isMedicine, isUnfinished, lastDoseOn, sqlList } from './course';

export interface WithdrawalRow {
  eventId: string;
  produce: Produce;
  animalId: string;
  entered: number;
  startsOn: Day;
  throughOn: Day;
}

export interface MedicineUseRow {
  eventId: string;
  species: string;
  nameKey: string;
  date: Day;
}

const medicines = `healthEvent event join animal on animal.id = event.animalId`;

const eachProduce = `(${produces.map((it) => `select '${it}' as produce`).join(' union all ')})`;
const perProduce = (valueOf: (produce: Produce) => string) =>
  `case produce ${produces.map((it) => `when '${it}' then ${valueOf(it)}`).join(' ')} end`;

const days = perProduce((it) => `event.${periodField(it)}`);
const isAsked = perProduce((it) => {
  const species = producers[it];
  return species ? `animal.species in ${sqlList(species)}` : 'true';
});

const insert = (condition = 'true') => [
  `insert into withdrawal (eventId, produce, animalId, entered, startsOn, throughOn)
   select event.id, produce, animal.id, ${days} is not null, event.date,
     iif(${isUnfinished('event')}, '${OPEN_END}',
       ${plusDays(lastDoseOn('event'), `coalesce(${days}, ${BLANK_NOTICE_DAYS})`)})
   from ${medicines} cross join ${eachProduce}
   where ${condition} and ${isMedicine('event')} and coalesce(${days} > 0, ${isAsked})
     and (produce = 'meat' or animal.sex <> 'male')`,
  `insert into medicineUse (eventId, species, nameKey, date)
   select event.id, animal.species, event.nameKey, event.date
   from ${medicines} where ${condition} and ${isMedicine('event')}`,
];

const isCovered = `exists (
  select 1 from withdrawal period
  where period.animalId = production.animalId and period.entered = 1
    and period.produce = production.type
    and period.throughOn >= production.date and period.startsOn <= production.date)`;

const within = (period: string) =>
  `production.animalId = ${period}.animalId and production.type = ${period}.produce
   and production.date between ${period}.startsOn and ${period}.throughOn`;

const markNew = `update production set withheld = 1
  where id = new.id and not withheld and ${isCovered}`;

/** An animal's milk and eggs follow its periods, whichever was written first and by whatever path. */
const marks: Trigger[] = [
  {
    event: 'after insert on withdrawal',
    when: 'new.entered',
    statements: [`update production set withheld = 1 where ${within('new')} and not withheld`],
  },
  {
    event: 'after delete on withdrawal',
    // What a deleted animal gave stays withheld.
    when: 'old.entered and exists (select 1 from animal where id = old.animalId)',
    statements: [
      `update production set withheld = 0 where ${within('old')} and withheld and not ${isCovered}`,
    ],
  },
  { event: 'after insert on production', when: 'new.animalId is not null', statements: [markNew] },
  {
    event: 'after update on production',
    when: 'new.animalId is not null',
    statements: [
      `update production set withheld = 0
       where id = new.id and withheld and not ${isCovered}
         and (old.animalId, old.type, old.date) is not (new.animalId, new.type, new.date)`,
      markNew,
    ],
  },
];

/** Each medicine's periods, indexed by their end, so that no read meets those that are over. */
export const withdrawalTable: Projection = {
  create: [
    derivedTable(
      'withdrawal',
      `eventId text not null, produce text not null, animalId text not null,
       entered integer not null, startsOn text not null, throughOn text not null,
       primary key (eventId, produce)`,
    ),
    'create index withdrawalByAnimal on withdrawal (animalId, entered, produce, throughOn, startsOn)',
    'create index withdrawalByEnd on withdrawal (produce, throughOn, startsOn, animalId) where entered = 1',
    derivedTable(
      'medicineUse',
      'eventId text primary key, species text not null, nameKey text not null, date text not null',
    ),
    'create index medicineUseByName on medicineUse (species, nameKey, date)',
  ],
  fill: [
    ...insert(),
    `update production set withheld = 1 where id in (
       select production.id from withdrawal cross join production
       where withdrawal.entered = 1 and ${within('withdrawal')} and not withheld)`,
  ],
  triggers: [
    ...refreshTriggers(
      'withdrawal',
      [
        watch('healthEvent', 'id', [
          ...['animalId', 'type', 'date', 'name', 'batchId', 'doseCount'],
          ...produces.map(periodField),
        ]),
        watch('dose', 'healthEventId', ['date']),
        {
          ...watch('animal', 'id', ['species', 'sex']),
          owners: (row) => `select id from healthEvent where animalId = ${row}.id`,
        },
      ],
      (id) => [
        `delete from withdrawal where eventId = ${id}`,
        `delete from medicineUse where eventId = ${id}`,
        ...insert(`event.id = ${id}`),
      ],
    ),
    ...marks,
  ],
};
