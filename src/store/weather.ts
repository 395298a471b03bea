import { cacheFor, weatherCacheSchema, type WeatherCache } from '@/core/weather/cache';
import type { Db } from './connection';
import { localState } from './local-state';
import { readSettings } from './settings';

export const weatherCache = localState('weather', weatherCacheSchema);

/** What is known of the weather at the farm's present place. */
export const readWeather = async (db: Db): Promise<WeatherCache> =>
  cacheFor((await readSettings(db)).location, await weatherCache.read(db));

/** In one transaction, so that an answer never outlives a change of place or an erase. */
export const updateWeather = (db: Db, change: (cache: WeatherCache) => WeatherCache) =>
  db.transaction().execute(async (it) => {
    const before = await weatherCache.read(it);
    const after = change(await readWeather(it));
    if (before || after.place) await weatherCache.write(it, after);
  });
