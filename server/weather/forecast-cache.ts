import { LRUCache } from 'lru-cache';
import type { AskMet } from './met-client';
import type { Place } from './place';
import type { WeatherSettings } from './settings';

const HOUR_MS = 3_600_000;
const RETRY_MS = 60_000;

export interface CachedForecast {
  /** The hours as JSON in UTF-8, encoded once so that a cached answer costs next to nothing. */
  json: Buffer<ArrayBuffer>;
  lastModified: string | null;
  confirmedAt: number;
  endsAt: number;
}

export type Lookup = { askAgainAt: number } & (
  | { state: 'fresh' | 'stale'; forecast: CachedForecast }
  | { state: 'no-forecast' | 'unavailable'; forecast?: undefined }
);

/** Finds a place's forecast: at once from memory, or after the one upstream call that is due. */
export function createForecastCache(ask: AskMet, { places, now }: WeatherSettings) {
  const known = new LRUCache<string, Lookup>({ max: places });
  const underWay = new Map<string, Promise<Lookup>>();

  async function refresh(place: Place, old: CachedForecast | undefined): Promise<Lookup> {
    const answer = await ask(place, old?.lastModified ?? null);
    const confirmedAt = now();
    const fresh = (forecast: CachedForecast, expiresAt: number): Lookup => ({
      state: 'fresh',
      forecast,
      askAgainAt: Math.max(expiresAt, confirmedAt + RETRY_MS),
    });

    if (answer.kind === 'forecast') {
      const { hours, lastModified } = answer;
      const json = Buffer.from(JSON.stringify({ hours }));
      const endsAt = Math.max(...hours.map((hour) => Date.parse(hour.time))) + HOUR_MS;
      return fresh({ json, lastModified, confirmedAt, endsAt }, answer.expiresAt);
    }
    if (answer.kind === 'unchanged' && old) return fresh({ ...old, confirmedAt }, answer.expiresAt);
    if (answer.kind === 'no-forecast') {
      return { state: 'no-forecast', askAgainAt: confirmedAt + HOUR_MS };
    }
    const askAgainAt = confirmedAt + RETRY_MS;
    return old && old.endsAt > confirmedAt
      ? { state: 'stale', forecast: old, askAgainAt }
      : { state: 'unavailable', askAgainAt };
  }

  return (place: Place): Lookup | Promise<Lookup> => {
    const key = `${place.lat},${place.lon}`;
    const last = known.get(key);
    if (last && now() < last.askAgainAt) return last;

    let call = underWay.get(key);
    if (!call) {
      call = refresh(place, last?.forecast).then((lookup) => {
        underWay.delete(key);
        known.set(key, lookup);
        return lookup;
      });
      underWay.set(key, call);
    }
    return call;
  };
}
