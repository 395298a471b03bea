import { addDays, addMonths, daysBetween, laterDay, monthOf, type Day } from '../days';
import type { CustomTask } from '../records/custom-task';

type Repeat = Pick<
  CustomTask,
  'dueOn' | 'startOn' | 'repeatUnit' | 'repeatFrom' | 'repeatMonths'
> & {
  repeatEvery: number;
};

const steps: Record<Repeat['repeatUnit'], (day: Day, count: number) => Day> = {
  day: addDays,
  week: (day, count) => addDays(day, count * 7),
  month: addMonths,
  year: (day, count) => addMonths(day, count * 12),
};

export const splitMonths = (months: string | null): number[] =>
  months?.split(' ').map(Number) ?? [];

/** No month and every month both mean all year. */
export const joinMonths = (months: number[]): string | null =>
  months.length % 12 === 0 ? null : [...months].sort((a, b) => a - b).join(' ');

export const isInSeason = (day: Day, months: string | null) =>
  months === null || splitMonths(months).includes(Number(day.slice(5, 7)));

const firstOf = (day: Day): Day => `${monthOf(day)}-01`;

/** The day itself, or else the first day of the next chosen month. */
export function nextInSeason(day: Day, months: string | null): Day {
  let next = day;
  while (!isInSeason(next, months)) next = addMonths(firstOf(next), 1);
  return next;
}

/** A long interval that just misses its months falls at their end, and waits no whole year. */
function nearestInSeason(day: Day, doneOn: Day, months: string | null): Day {
  const opensOn = nextInSeason(day, months);
  let closedOn = day;
  while (!isInSeason(closedOn, months)) closedOn = addDays(firstOf(closedOn), -1);
  let restsOn = doneOn;
  while (restsOn < closedOn && isInSeason(restsOn, months))
    restsOn = addMonths(firstOf(restsOn), 1);
  const isNearer = daysBetween(closedOn, day) < daysBetween(day, opensOn);
  return restsOn < closedOn && isNearer ? closedOn : opensOn;
}

/**
 * When a routine falls due after being done on `doneOn`. One that counts from the due date keeps
 * its rhythm and skips what was missed; one that lands outside its months waits for them.
 */
export function nextDueOn(routine: Repeat, doneOn: Day): Day {
  const { dueOn, repeatEvery, repeatMonths } = routine;
  const step = steps[routine.repeatUnit];
  if (routine.repeatFrom === 'done')
    return nearestInSeason(step(doneOn, repeatEvery), doneOn, repeatMonths);

  let count = 0;
  const firstAfter = (day: Day) => {
    const beat = () => step(routine.startOn ?? dueOn, count * repeatEvery);
    while (beat() <= day) count += 1;
    return beat();
  };
  const seasonOpensOn = nextInSeason(firstAfter(laterDay(dueOn, doneOn)), repeatMonths);
  const onBeat = firstAfter(addDays(seasonOpensOn, -1));
  // A long interval can step right over the chosen months.
  return isInSeason(onBeat, repeatMonths) ? onBeat : seasonOpensOn;
}

/** When a routine falls due after a day on which it was both due and done. */
export const dueAfter = (routine: Repeat, day: Day): Day =>
  nextDueOn({ ...routine, dueOn: day }, day);

/** The due date that the latest tick closed. `earlierOn` is the tick before that one. */
export function previousDueOn(routine: Repeat, earlierOn?: Day): Day {
  let day = routine.startOn ?? routine.dueOn;
  if (!earlierOn) return day;
  if (routine.repeatFrom === 'done') return laterDay(day, nextDueOn(routine, earlierOn));
  while (dueAfter(routine, day) < routine.dueOn) day = dueAfter(routine, day);
  return day;
}
