import type { Day } from '@/core/days';
import type { TaskKind } from '@/core/tasks/task';
import {
  derivedTable,
  refreshTriggers,
  type Projection,
  type Trigger,
} from '../derived/projection';
import { breedingSources } from './breeding-sources';
import { customSource } from './custom-source';
import { healthSources } from './health-sources';
import { medicineSources } from './medicine-sources';
import { plantSources } from './plant-sources';
import type { TaskSource } from './source';

const sources: TaskSource[] = [
  ...plantSources,
  ...healthSources,
  ...medicineSources,
  ...breedingSources,
  customSource,
];

export interface TaskRow {
  kind: TaskKind;
  refId: string;
  ownerId: string;
  batchKey: string;
  dueOn: Day;
  /** Null once it is ticked off or snoozed past its end, which takes it out of every day's range. */
  showOn: Day | null;
  endsOn: Day | null;
  /** Empty for none, so that it can be part of a paging key. */
  time: string;
  plantId: string | null;
  animalId: string | null;
  bedId: string | null;
  detail: string | null;
}

const insert = (it: TaskSource, condition = 'true') => `
  insert into task
    (kind, refId, ownerId, batchKey, dueOn, endsOn, time, plantId, animalId, bedId, detail)
  select '${it.kind}', ${it.refId}, ${it.ownerId}, coalesce(${it.batchId ?? null}, ${it.refId}),
    ${it.dueOn} as taskDueOn, ${it.endsOn ?? null}, coalesce(${it.time ?? null}, ''),
    ${it.plantId ?? null}, ${it.animalId ?? null}, ${it.bedId ?? null}, ${it.detail ?? null}
  from ${it.from} and taskDueOn is not null and ${condition}`;

const applyMarks = `update task set showOn = (
  select iif(max(mark.doneOn) is not null or max(mark.snoozedToOn) >= task.endsOn, null,
    coalesce(max(mark.snoozedToOn), task.dueOn))
  from taskMark mark
  where mark.refId = task.refId and mark.kind = task.kind and mark.dueOn = task.dueOn)`;

const applyMarksAfter = (event: string, row: 'old' | 'new'): Trigger => ({
  event: `after ${event}`,
  statements: [`${applyMarks} where refId = ${row}.refId and kind = ${row}.kind`],
});

/** Every open task but feeding, indexed by day, so that Today never computes a due date. */
export const taskTable: Projection = {
  create: [
    derivedTable(
      'task',
      `kind text not null, refId text not null, ownerId text not null, batchKey text not null,
       dueOn text not null, showOn text, endsOn text, time text not null,
       plantId text, animalId text, bedId text, detail text, primary key (refId, kind)`,
    ),
    'create index taskByDay on task (showOn, time, kind, batchKey, endsOn)',
    'create index taskLasting on task (showOn, time, kind, batchKey, endsOn) where endsOn is null',
    `create index taskExpected on task (dueOn, refId) where kind in ('birth', 'hatch')`,
    `create index taskForAlmanac on task (showOn, kind, animalId)
     where animalId is null and kind <> 'water'`,
    'create index taskByOwner on task (ownerId, kind)',
  ],
  fill: [...sources.map((source) => insert(source)), applyMarks],
  triggers: [
    ...sources.flatMap((source) =>
      refreshTriggers(source.kind, source.watches, (owner) => [
        `delete from task where kind = '${source.kind}' and ownerId = ${owner}`,
        insert(source, `${source.ownerId} = ${owner}`),
      ]),
    ),
    applyMarksAfter('insert on task', 'new'),
    applyMarksAfter('insert on taskMark', 'new'),
    applyMarksAfter('update on taskMark', 'new'),
    applyMarksAfter('update on taskMark', 'old'),
    applyMarksAfter('delete on taskMark', 'old'),
  ],
};
