import { useSyncExternalStore } from 'react';
import { HOUR_MS, hoursAhead } from '@/core/weather/outlook';
import { readOutlook } from '@/engine/weather/alerts';
import { useEngine, useToday } from '../../shared/engine-context';
import { useLive } from '../../shared/use-live';

/** The present instant, rounded down so that a screen is drawn again only once a step. */
export function useNow(stepMs: number): number {
  const { subscribe, device } = useEngine();
  return useSyncExternalStore(subscribe, () => Math.floor(device.clock.now() / stepMs) * stepMs);
}

/** Undefined while it loads, and where there is no location. */
export function useWeather() {
  const now = useNow(HOUR_MS);
  const { data } = useLive(readOutlook, now, useToday());
  if (!data?.place) return undefined;
  return { ...data, now, ahead: hoursAhead(data.forecast?.hours ?? [], now) };
}

export type Weather = NonNullable<ReturnType<typeof useWeather>>;
