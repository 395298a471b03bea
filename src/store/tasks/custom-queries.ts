import { sql } from 'kysely';
import type { Day } from '@/core/days';
import { shownAs } from '../animal-label';
import type { Db } from '../connection';
import { beyond, PAGE_SIZE } from '../page';

export interface TaskSubject {
  link: 'plantId' | 'bedId' | 'animalId';
  id: string;
}

/** Open tasks soonest first, or finished ones latest first. */
export function listCustomTasks(
  db: Db,
  { done, subject }: { done: boolean; subject?: TaskSubject },
  after?: { dueOn: Day; id: string },
) {
  const direction = done ? 'desc' : 'asc';
  const tasks = db
    .selectFrom('customTask')
    .leftJoin('plant', 'plant.id', 'customTask.plantId')
    .leftJoin('bed', 'bed.id', 'customTask.bedId')
    .leftJoin('animal', 'animal.id', 'customTask.animalId')
    .select(['customTask.id', 'title', 'dueOn', 'repeatEvery', 'repeatUnit'])
    .select(sql<string | null>`coalesce(plant.name, bed.name, ${shownAs})`.as('subject'))
    // The plus keeps a subject's few tasks on their own index.
    .where(subject ? sql`+done` : sql`done`, '=', done)
    .where((eb) => (subject ? eb(`customTask.${subject.link}`, '=', subject.id) : eb.lit(true)))
    .orderBy('dueOn', direction)
    .orderBy('customTask.id', direction)
    .limit(PAGE_SIZE);
  return (
    after
      ? tasks.where(beyond(['dueOn', 'customTask.id'], [after.dueOn, after.id], direction))
      : tasks
  ).execute();
}

/** The times that a task was done, latest first. */
export const timesDone = (db: Db, customTaskId: string) =>
  db
    .selectFrom('taskDone')
    .select(['id', 'date'])
    .where('customTaskId', '=', customTaskId)
    .orderBy('date', 'desc')
    .execute();
