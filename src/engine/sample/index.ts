import { readWeather, updateWeather } from '@/store/weather';
import { openEngine, type Engine } from '../engine';
import { SAMPLE_FARM } from '../farm';
import { addAnimals } from './animals';
import { addGarden } from './garden';

/** A farm to look around in. It lives in memory, so it is new each time and touches no real record. */
export async function openSampleFarm(own: Engine): Promise<Engine> {
  const sample = await openEngine(own.device, SAMPLE_FARM);
  const settings = own.settings();
  const isSouth = (settings.location?.lat ?? 0) < 0;
  const [starts, ends] = isSouth ? (['10-15', '04-20'] as const) : (['04-20', '10-15'] as const);
  const season = settings.season ?? { hasFrost: true, starts, ends };
  await sample.write(async (changes) => {
    await changes.saveSettings({ ...settings, season });
    await addGarden(changes, settings.units);
    await addAnimals(changes, settings.units);
  });
  const weather = await readWeather(own.db);
  await updateWeather(sample.db, () => weather);
  return sample;
}

export async function closeSampleFarm(sample: Engine): Promise<void> {
  for (const name of await sample.photos.list()) await sample.photos.remove(name);
  await sample.close();
}
