import * as v from 'valibot';
import { addMonths, isDay, type Day } from '../days';

/** `MM-DD`, and one that every year has. */
const dayOfYear = v.pipe(
  v.string(),
  v.check((it) => isDay(`2001-${it}`)),
);

/** From the last frost to the first; where there is no frost, the growing season. */
export const seasonSchema = v.object({
  hasFrost: v.boolean(),
  starts: dayOfYear,
  ends: dayOfYear,
});
export type Season = v.InferOutput<typeof seasonSchema>;

export const dayOfYearOf = (day: Day): string => day.slice(5).replace('02-29', '02-28');

/** The season that starts in a year. South of the equator it ends in the next. */
export function seasonIn({ starts, ends }: Season, year: number): { startsOn: Day; endsOn: Day } {
  const [startsOn, endsOn] = [`${year}-${starts}`, `${year}-${ends}`];
  return { startsOn, endsOn: endsOn > startsOn ? endsOn : addMonths(endsOn, 12) };
}

/** The same day as `harvestOn`, a year on and past the last picking. One that is far ahead stays. */
export function nextYearsHarvest(harvestOn: Day, pickedOn: Day): Day {
  if (harvestOn > addMonths(pickedOn, 4)) return harvestOn;
  let next = addMonths(harvestOn, 12);
  while (next < addMonths(pickedOn, 1)) next = addMonths(next, 12);
  return next;
}

/** A last frost in these months, with the first in the next year, means a southern garden. */
export const SOUTHERN_SPRING = ['06-01', '11-30'] as const;

/** By the location, or else by the frost dates. store/tasks/watering-due.ts says the same in SQL. */
export function isSouthern(settings: { location: { lat: number } | null; season: Season | null }) {
  const { location, season } = settings;
  if (location) return location.lat < 0;
  const [from, to] = SOUTHERN_SPRING;
  if (!season?.hasFrost) return false;
  return season.starts >= from && season.starts <= to && season.ends < season.starts;
}

/** Winter is the four months from this one: November to February, or May to August. */
export const WINTER_STARTS = { north: 11, south: 5 };
export const WINTER_MONTHS = 4;
