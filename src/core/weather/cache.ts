import * as v from 'valibot';
import type { Place } from '../settings';
import { forecastHourSchema, type Forecast } from './forecast';
import { HOUR_MS, hoursBehind, startOf } from './outlook';

const STALE_AFTER_MS = 6 * HOUR_MS;

/**
 * `off`: the backend has no contact for MET Norway. `unset`: this build names no backend.
 * `refused`: a 403 or 429. `no-forecast`: there is none for this place.
 */
const problems = ['offline', 'unavailable', 'refused', 'off', 'unset', 'no-forecast'] as const;
export type WeatherProblem = (typeof problems)[number];

export type WeatherAnswer =
  { forecast: Forecast; expiresAt: number | null; isSample: boolean } | { problem: WeatherProblem };

export const weatherCacheSchema = v.object({
  place: v.nullable(v.object({ lat: v.number(), lon: v.number() })),
  forecast: v.nullable(
    v.object({
      hours: v.array(forecastHourSchema),
      fetchedAt: v.number(),
      /** When the hours were last known to be current: earlier, if the backend's were stale. */
      updatedAt: v.number(),
      expiresAt: v.number(),
      /** Fixed data, which must never pass for real weather. */
      isSample: v.boolean(),
    }),
  ),
  /** Of the last attempt, if it failed. */
  failure: v.nullable(v.object({ problem: v.picklist(problems), at: v.number() })),
});

export type WeatherCache = v.InferOutput<typeof weatherCacheSchema>;
export type CachedForecast = NonNullable<WeatherCache['forecast']>;

export const isSamePlace = (a: Place | null, b: Place | null): boolean =>
  a?.lat === b?.lat && a?.lon === b?.lon;

/** A new place drops the forecast. A back-off stays, since it is the backend that asked for it. */
export function cacheFor(place: Place | null, stored: WeatherCache | null): WeatherCache {
  if (stored && isSamePlace(stored.place, place)) return stored;
  const failure = stored?.failure?.problem === 'refused' ? stored.failure : null;
  return { place, forecast: null, failure };
}

/** An instant that lies ahead was stored before the clock was put back, and holds nothing up. */
export const isWithinAnHourOf = (at: number, now: number): boolean =>
  at <= now && now < at + HOUR_MS;

export function isFetchDue({ place, forecast, failure }: WeatherCache, now: number): boolean {
  if (!place) return false;
  if (failure?.problem === 'refused' && isWithinAnHourOf(failure.at, now)) return false;
  if (!forecast || now < forecast.fetchedAt) return true;
  return now >= Math.max(forecast.fetchedAt + HOUR_MS, forecast.expiresAt);
}

export function afterAnswer(cache: WeatherCache, answer: WeatherAnswer, now: number): WeatherCache {
  if ('problem' in answer) return { ...cache, failure: { problem: answer.problem, at: now } };
  const { hours, staleSince } = answer.forecast;
  const updatedAt = staleSince ? Math.min(Date.parse(staleSince), now) : now;
  // The last day's hours are kept, since they are all that is known of the rain that fell.
  const from = Math.min(...hours.map(startOf));
  const past = hoursBehind(cache.forecast?.hours ?? [], now).filter((it) => startOf(it) < from);
  // Another copy of the backend may have given newer hours than this one's stale ones.
  const newest =
    staleSince && cache.forecast && cache.forecast.updatedAt > updatedAt
      ? cache.forecast
      : { hours: [...past, ...hours], updatedAt, isSample: answer.isSample };
  const forecast = { ...newest, fetchedAt: now, expiresAt: answer.expiresAt ?? now };
  return { ...cache, forecast, failure: null };
}

export const isStale = ({ updatedAt }: CachedForecast, now: number): boolean =>
  now - updatedAt >= STALE_AFTER_MS;
