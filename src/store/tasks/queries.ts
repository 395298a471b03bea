import { sql } from 'kysely';
import { addDays, laterDay, type Day } from '@/core/days';
import type { Task, TaskKind, TaskRef } from '@/core/tasks/task';
import { shownAs } from '../animal-label';
import type { Db } from '../connection';
import { beyond, PAGE_SIZE } from '../page';
import { listOf } from '../records';
import { LAPSES_WITHIN_DAYS } from './source';

export interface TaskWindow {
  today: Day;
  /** Without it the window reaches back to the oldest overdue task. */
  from?: Day;
  to: Day;
  kinds?: readonly TaskKind[];
  /** Only tasks at this time of day, or with an empty one only those that have none. */
  time?: string;
}

const order = ['showOn', 'time', 'kind', 'batchKey'] as const;

const followsOpenDose = sql<0 | 1>`task.kind = 'dose' and exists (
  select 1 from task earlier where earlier.kind = 'dose' and earlier.refId =
    task.ownerId || '/' || (substr(task.refId, length(task.ownerId) + 2) - 1))`;

const inWindow = (db: Db, { today, from = '', to, kinds, time }: TaskWindow) =>
  db
    .selectFrom('task')
    .where('showOn', '>=', from)
    .where('showOn', '<=', to)
    .where((eb) => eb.or([eb('endsOn', 'is', null), eb('endsOn', '>', today)]))
    .$if(kinds !== undefined, (it) => it.where(sql`+kind`, 'in', listOf(kinds ?? [])))
    .$if(time !== undefined, (it) => it.where(sql`+time`, '=', time))
    .groupBy(order);

/** A page of tasks by day and time, a batch as one. Feeding has its own list. */
export function listTasks(
  db: Db,
  window: TaskWindow,
  after?: Task,
  limit = PAGE_SIZE,
): Promise<Task[]> {
  const from = laterDay(window.from ?? '', after?.showOn ?? '');
  const pageOf = (part: Partial<TaskWindow>) =>
    inWindow(db, { ...window, from, ...part })
      .select((eb) => [
        'kind',
        eb.fn.min('refId').as('refId'),
        eb.fn.countAll<number>().as('count'),
      ])
      .$if(after !== undefined, (it) =>
        it.where(
          beyond([...order], [after?.showOn, after?.time ?? '', after?.kind, after?.batchKey]),
        ),
      )
      .orderBy(sql.raw(order.join(', ')))
      .limit(limit);
  // Years of tasks that lapsed by themselves lie before this day. Those that last have an index.
  const recentFrom = addDays(window.today, -LAPSES_WITHIN_DAYS);
  const recent = pageOf({ from: laterDay(from, recentFrom) });
  const oldTo = window.to < recentFrom ? window.to : addDays(recentFrom, -1);
  const page = sql<{ kind: TaskKind; refId: string; count: number }>`${
    from < recentFrom
      ? sql`(select * from ${pageOf({ to: oldTo }).where('endsOn', 'is', null)}
          union all select * from ${recent} limit ${limit})`
      : recent
  }`;
  return db
    .selectFrom(page.as('page'))
    .innerJoin('task', (on) =>
      on.onRef('task.refId', '=', 'page.refId').onRef('task.kind', '=', 'page.kind'),
    )
    .leftJoin('plant', 'plant.id', 'task.plantId')
    .leftJoin('animal', 'animal.id', 'task.animalId')
    .leftJoin('bed', (on) => on.on('bed.id', '=', sql`coalesce(task.bedId, plant.bedId)`))
    .select(['task.kind', 'task.refId', 'batchKey', 'dueOn', 'plantId', 'animalId', 'detail'])
    .select([
      'page.count',
      'bed.name as place',
      'bed.cover',
      followsOpenDose.as('waits'),
      sql<Day>`showOn`.as('showOn'),
      sql<string | null>`nullif(time, '')`.as('time'),
      sql<string | null>`coalesce(plant.name, ${shownAs})`.as('subject'),
    ])
    .orderBy(sql.raw(order.map((column) => `task.${column}`).join(', ')))
    .execute();
}

/** The records that one row of Today stands for. None, if it was closed meanwhile. */
export const taskMembers = (db: Db, { kind, batchKey, showOn }: TaskRef) =>
  db
    .selectFrom('task')
    .select(['kind', 'refId', 'dueOn', 'plantId', 'animalId'])
    .where('showOn', '=', showOn)
    .where('kind', '=', kind)
    .where('batchKey', '=', batchKey)
    .execute();

export type TaskMember = Awaited<ReturnType<typeof taskMembers>>[number];

export const marksOf = (db: Db, kind: TaskKind, refIds: string[]) =>
  db
    .selectFrom('taskMark')
    .selectAll()
    .where('refId', 'in', listOf(refIds))
    .where('kind', '=', kind)
    .execute();
