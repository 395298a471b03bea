import { addDays, isDay, type Day } from '../days';
import type { PlantEntry } from '../encyclopedia/entries';
import { daysToHarvest, type Crop, type Start } from './sowing';

/** Null for what takes years, and while the planted date is still being typed. */
export function harvestDate(
  crop: Crop | null | undefined,
  plantedOn?: Day | null,
  start?: Start | null,
) {
  const days = crop ? daysToHarvest(crop, start) : null;
  return days !== null && plantedOn && isDay(plantedOn) ? addDays(plantedOn, days) : null;
}

/** What choosing a species fills in, apart from the harvest date. */
export const speciesDefaults = ({ name, waterEveryDays, soilPh: [low, high] }: PlantEntry) => ({
  name,
  waterEveryDays: waterEveryDays ?? null,
  soilPhTarget: Math.round((low + high) * 5) / 10,
});

export const plantingOf = (entry: PlantEntry, plantedOn: Day, start?: Start | null) => ({
  ...speciesDefaults(entry),
  speciesId: entry.id,
  plantedOn,
  harvestOn: harvestDate(entry, plantedOn, start),
});
