import { addDays, laterDay, type Day, type Time } from '../days';
import type { Bed } from '../records/bed';
import type { Toggle } from '../settings';

interface Traits {
  /** The notification toggle that silences it. */
  toggle: Toggle;
  canSnooze: boolean;
}

export const taskTraits = {
  plant: { toggle: 'tasks', canSnooze: true },
  water: { toggle: 'tasks', canSnooze: true },
  harvest: { toggle: 'tasks', canSnooze: true },
  feed: { toggle: 'feeding', canSnooze: false },
  vaccinateSoon: { toggle: 'vaccination', canSnooze: true },
  vaccinate: { toggle: 'vaccination', canSnooze: true },
  followUp: { toggle: 'vaccination', canSnooze: true },
  vet: { toggle: 'vet', canSnooze: false },
  dose: { toggle: 'vaccination', canSnooze: true },
  milkClears: { toggle: 'tasks', canSnooze: false },
  eggsClears: { toggle: 'tasks', canSnooze: false },
  meatClears: { toggle: 'tasks', canSnooze: false },
  heat: { toggle: 'tasks', canSnooze: true },
  birth: { toggle: 'tasks', canSnooze: true },
  hatch: { toggle: 'tasks', canSnooze: true },
  custom: { toggle: 'tasks', canSnooze: true },
} satisfies Record<string, Traits>;

export type TaskKind = keyof typeof taskTraits;
export const taskKinds = Object.keys(taskTraits) as TaskKind[];

/** These go by themselves too, but only after weeks in which they are overdue like any other. */
export const awaitedKinds = ['birth', 'hatch'] as const;

export const VACCINATION_NOTICE_DAYS = 3;
/** A picking this near to the expected day is the harvest. An earlier one is only a taste of it. */
export const EARLY_HARVEST_DAYS = 14;

/** Enough to find a task again, from a notification or a link. */
export interface TaskRef {
  kind: TaskKind;
  /** The batch of records that were entered together, or else the one record's id. */
  batchKey: string;
  /** The due day, or the day that it was snoozed to. */
  showOn: Day;
}

/** One row of Today. With a `count` above 1, the ids and the subject are those of one member. */
export interface Task extends TaskRef {
  refId: string;
  dueOn: Day;
  time: Time | null;
  count: number;
  plantId: string | null;
  animalId: string | null;
  /** The plant's or the animal's name. */
  subject: string | null;
  /** The user's own words: the vaccine, the reason, the feed or the custom title. */
  detail: string | null;
  /** The bed's name. */
  place: string | null;
  cover?: Bed['cover'] | null;
  /** 1 for a dose that comes after another that is still to be given. */
  waits?: 0 | 1;
}

export const taskKey = ({ kind, batchKey, showOn }: TaskRef): string =>
  `${kind}/${batchKey}/${showOn}`;

export const snoozedTo = (task: TaskRef, today: Day): Day =>
  addDays(laterDay(task.showOn, today), 1);

/** Work can be done early, but no dose before the one ahead of it, and no period ends early. */
export const canTick = ({ kind, showOn, waits }: Task, today: Day): boolean =>
  !waits && (showOn <= today || !['milkClears', 'eggsClears', 'meatClears'].includes(kind));
