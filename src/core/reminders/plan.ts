import { addDays, laterDay, type Day, type Time } from '../days';
import type { Settings, Toggle } from '../settings';
import { taskKinds, taskTraits, type TaskKind } from '../tasks/task';
import { planFeeding, type FeedingRound } from './feeding';
import { MAX_PENDING, type Zone } from './reminder';

const HOUR_MS = 3_600_000;
/** Work that stays undone would remind for ever, so the digests have to end somewhere. */
const DIGEST_DAYS = 30;

/** What each sort can always count on. With the one that asks to open the app, they make 60. */
export const room = { feeding: 16, weather: 4, digest: 14, vet: 12, health: 8, timed: 5 };

/** Any other task reminds once. A dose may be due twice a day, so an open one reminds again. */
const hoursBefore: Partial<Record<TaskKind, number[]>> = { vet: [24, 2], dose: [0, -12] };

/** How many rows of Today share a day, a time and a kind. */
export interface TaskCount {
  kind: TaskKind;
  showOn: Day;
  /** Empty for none. */
  time: string;
  count: number;
  /** A heads-up that goes by itself, and so is never overdue. */
  lapses: boolean;
  /** From this day on it is no longer overdue. */
  endsOn?: Day | null;
}

export interface PlanInput {
  now: number;
  zone: Zone;
  settings: Pick<Settings, 'reminderTime' | 'toggles'>;
  /** By day and time. */
  tasks: readonly TaskCount[];
  feedingTimes: readonly Time[];
}

/** One notification about the tasks of some kinds at one day and time. */
export interface TaskSlot {
  id: string;
  at: number;
  channel: Toggle;
  day: Day;
  time: string;
  kinds: TaskKind[];
  count: number;
  /** A digest also tells of all that is left from earlier days. */
  overdue: number;
}

export interface Plan {
  feeding: FeedingRound[];
  /** Soonest first. */
  slots: TaskSlot[];
  /** Stands in for the first notification that found no room, and asks to open the app. */
  runsOut: { at: number; channel: Toggle } | null;
}

const toggleOf = (kind: TaskKind): Toggle => taskTraits[kind].toggle;
const total = (tasks: readonly TaskCount[]) => tasks.reduce((sum, it) => sum + it.count, 0);
const kindsOf = (tasks: readonly TaskCount[]) => [...new Set(tasks.map((it) => it.kind))];
const soonestFirst = (a: TaskSlot, b: TaskSlot) => a.at - b.at;

export const remindedKinds = (toggles: Settings['toggles']): TaskKind[] =>
  taskKinds.filter((kind) => toggles[toggleOf(kind)]);

/** Other tasks have a notification of their own, and join the digest once they are overdue. */
const isInDigest = (it: TaskCount) => !it.time && toggleOf(it.kind) === 'tasks';

/** Nothing is done without the app, so each day's digest holds what the days before left. */
function digests({ now, zone, settings }: PlanInput, tasks: TaskCount[]): TaskSlot[] {
  const today = zone.local(now).day;
  const firstOn = zone.instant(today, settings.reminderTime) > now ? today : addDays(today, 1);
  const slots: TaskSlot[] = [];
  let day: Day | undefined = firstOn;
  while (day && slots.length <= DIGEST_DAYS) {
    const on: Day = day;
    const due = tasks.filter((it) => it.showOn === on && isInDigest(it));
    const left = tasks.filter((it) => it.showOn < on && !it.lapses && on < (it.endsOn ?? '9999'));
    const [first] = [...due, ...left];
    if (first)
      slots.push({
        id: `digest/${on}`,
        at: zone.instant(on, settings.reminderTime),
        channel: settings.toggles.tasks ? 'tasks' : toggleOf(first.kind),
        day: on,
        time: '',
        kinds: kindsOf(due),
        count: total(due),
        overdue: total(left),
      });
    const next: Day | undefined = first ? on : tasks.find((it) => it.showOn >= on)?.showOn;
    day = next && laterDay(next, addDays(on, 1));
  }
  return slots;
}

/** Tasks of one day and time that one switch silences share their notifications. */
function ownSlots({ now, zone, settings }: PlanInput, tasks: TaskCount[]): TaskSlot[] {
  const today = zone.local(now).day;
  const slots = new Map<string, TaskSlot>();
  for (const { kind, showOn: day, time, count } of tasks) {
    if (day < today) continue;
    // Later ones could never find room. The margin is for those that remind a day ahead.
    if (slots.size > 4 * MAX_PENDING) break;
    const channel = toggleOf(kind);
    for (const hours of hoursBefore[kind] ?? [0]) {
      const id = `${channel}/${day}/${time}/${hours}`;
      const at = zone.instant(day, time || settings.reminderTime) - hours * HOUR_MS;
      if (at <= now || zone.local(at).day > day) continue;
      const slot = slots.get(id) ?? { id, at, channel, day, time, kinds: [], count: 0, overdue: 0 };
      slots.set(id, { ...slot, kinds: [...slot.kinds, kind], count: slot.count + count });
    }
  }
  return [...slots.values()].sort(soonestFirst);
}

/** Leaves the weather's room free, whatever the size of the farm. */
export function planReminders(input: PlanInput): Plan {
  const { toggles } = input.settings;
  const feeding = planFeeding(toggles.feeding ? input.feedingTimes : [], room.feeding);
  const tasks = input.tasks.filter((it) => toggles[toggleOf(it.kind)]);
  const own = (toggle: Toggle) =>
    ownSlots(
      input,
      tasks.filter((it) => !isInDigest(it) && toggleOf(it.kind) === toggle),
    );
  const daily = digests(input, tasks);
  const queues: [TaskSlot[], number][] = [
    [daily.slice(0, DIGEST_DAYS), room.digest],
    [own('vet'), room.vet],
    [own('vaccination'), room.health],
    [[...own('tasks'), ...own('feeding'), ...own('weather')].sort(soonestFirst), room.timed],
  ];

  const sure = queues.flatMap(([slots, kept]) => slots.slice(0, kept));
  const waiting = queues.flatMap(([slots, kept]) => slots.slice(kept)).sort(soonestFirst);
  const spare = MAX_PENDING - room.weather - 1 - feeding.length - sure.length;
  const [missed] = [...waiting.slice(spare), ...daily.slice(DIGEST_DAYS)].sort(soonestFirst);
  return {
    feeding,
    slots: [...sure, ...waiting.slice(0, spare)].sort(soonestFirst),
    runsOut: missed ? { at: missed.at, channel: missed.channel } : null,
  };
}
