import type { Day } from '@/core/days';
import type { TaskKind } from '@/core/tasks/task';
import { derivedTable, type Projection } from '../derived/projection';

export interface TaskCountRow {
  lapses: number;
  showOn: Day;
  time: string;
  kind: TaskKind;
  /** Rows of Today, on which a batch is one. */
  batches: number;
}

const KEY = '(lapses, showOn, time, kind)';
const keyOf = (row: string) => `${row}.endsOn is not null, ${row}.showOn, ${row}.time, ${row}.kind`;
const isShown = (row: string) =>
  `${row}.showOn is not null and (${row}.endsOn is null or ${row}.endsOn > ${row}.showOn)`;
const isAlone = (row: string) => `${isShown(row)} and not exists (
  select 1 from task other
  where (other.showOn, other.time, other.kind, other.batchKey)
    = (${row}.showOn, ${row}.time, ${row}.kind, ${row}.batchKey)
  and ${isShown('other')} and other.refId <> ${row}.refId)`;

const take = [
  `update taskCount set batches = batches - 1 where ${KEY} = (${keyOf('old')})`,
  `delete from taskCount where ${KEY} = (${keyOf('old')}) and batches = 0`,
];
const moves = 'old.showOn is not new.showOn';

/** What the reminders are planned from. A task is inserted without a day, and given one after. */
export const taskCounts: Projection = {
  create: [
    derivedTable(
      'taskCount',
      `lapses integer, showOn text, time text, kind text, batches integer, primary key ${KEY}`,
    ),
  ],
  fill: [
    `insert into taskCount select ${keyOf('task')}, count(distinct batchKey) from task
     where ${isShown('task')} group by 1, 2, 3, 4`,
  ],
  triggers: [
    { event: 'after delete on task', when: isAlone('old'), statements: take },
    { event: 'after update on task', when: `${moves} and ${isAlone('old')}`, statements: take },
    {
      event: 'after update on task',
      when: `${moves} and ${isAlone('new')}`,
      statements: [
        `insert into taskCount values (${keyOf('new')}, 1)
         on conflict do update set batches = batches + 1`,
      ],
    },
  ],
};
