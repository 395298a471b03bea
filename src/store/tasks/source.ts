import type { TaskKind } from '@/core/tasks/task';
import { watch, type Watch } from '../derived/projection';
import { isEmptied } from '../livestock/flocks';

/** How one kind of task follows from the records. Each part is SQL. */
export interface TaskSource {
  kind: TaskKind;
  /** Tables and conditions: `plant where archivedOn is null`. */
  from: string;
  /** The id by which this kind's tasks are computed afresh; what its watches name. */
  ownerId: string;
  /** The record that the task stands for: one task of this kind at most. */
  refId: string;
  /** A row without one is no task. */
  dueOn: string;
  /** The first day on which it no longer shows, done or not. */
  endsOn?: string;
  time?: string;
  plantId?: string;
  animalId?: string;
  bedId?: string;
  batchId?: string;
  detail?: string;
  watches: Watch[];
}

/** No task has an `endsOn` further than this from its due date. */
export const LAPSES_WITHIN_DAYS = 60;

export const plusDays = (day: string, days: string | number): string =>
  `date(${day}, (${days}) || ' days')`;

/** Sold and dead animals have no tasks. */
export const isPresent = (animal: string): string => `${animal}.status not in ('sold', 'deceased')`;

export const watchPresence = watch('animal', 'id', ['status']);

/** An emptied flock has none to feed or treat, but its eggs may hatch and its coop want cleaning. */
export const needsCare = (animal: string): string =>
  `${isPresent(animal)} and not ${isEmptied(`${animal}.id`)}`;

export const watchCare = [watchPresence, watch('flockChange', 'animalId', ['reason', 'head'])];
