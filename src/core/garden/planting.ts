import * as v from 'valibot';
import { addDays, type Day } from '../days';
import type { PlantEntry } from '../encyclopedia/entries';
import { day as dayField } from '../records/field';
import type { Season } from './season';
import { ripeOn, windowsOf, type Crop, type Stage, type Start } from './sowing';

/** A date field holds all sorts of things while a year is being typed. */
export const isPlantingDay = (day: Day | null | undefined): day is Day =>
  v.is(dayField.schema, day);

/** How a crop is started, if it came from the sowing calendar, and in what season. */
export interface Method {
  start?: Start;
  season: Season | null;
}

/** Null for what takes years, and while the planted date is still being typed. */
export const harvestDate = (
  crop: Crop | undefined,
  plantedOn: Day | null | undefined,
  { start, season }: Method,
) => (crop && isPlantingDay(plantedOn) ? ripeOn(crop, plantedOn, start, season) : null);

/** What choosing a species fills in, apart from the harvest date. */
export const speciesDefaults = ({ name, waterEveryDays, soilPh: [low, high] }: PlantEntry) => ({
  name,
  waterEveryDays: waterEveryDays ?? null,
  soilPhTarget: Math.round((low + high) * 5) / 10,
});

export const plantingOf = (entry: PlantEntry, plantedOn: Day, method: Method) => ({
  ...speciesDefaults(entry),
  speciesId: entry.id,
  plantedOn,
  harvestOn: harvestDate(entry, plantedOn, method),
});

const MOST_REPEATS = 8;

/** The days for repeat sowings. With a known season, only those that suit the same way to start. */
export function repeatDays(entry: PlantEntry, plantedOn: Day, { start, season }: Method): Day[] {
  const every = entry.repeatEveryDays;
  if (!every) return [];
  const stages: Stage[] = start ? [start] : ['sow', 'plantOut'];
  return Array.from({ length: MOST_REPEATS }, (_, index) =>
    addDays(plantedOn, (index + 1) * every),
  ).filter(
    (day) =>
      !season ||
      windowsOf(entry, season, { from: day, to: day }).some((it) => stages.includes(it.stage)),
  );
}
