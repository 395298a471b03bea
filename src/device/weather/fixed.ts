import type { Forecast } from '@/core/weather/forecast';
import { HOUR_MS } from '@/core/weather/outlook';
import type { Clock } from '../clock/port';
import type { WeatherSource } from './port';

/** Serves fixed JSON as a sample, moved so that its first hour is the present one. */
export const fixedWeather = (clock: Clock, { hours }: Forecast): WeatherSource => ({
  async fetch() {
    const start = Math.floor(clock.now() / HOUR_MS) * HOUR_MS;
    const moved = hours.map((hour, index) => ({
      ...hour,
      time: new Date(start + index * HOUR_MS).toISOString(),
    }));
    return { forecast: { hours: moved }, expiresAt: null, isSample: true };
  },
});
