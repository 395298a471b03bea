import { clock } from '../clock';
import { fixedWeather } from './fixed';
import { liveWeather } from './live';
import type { WeatherSource } from './port';
import sample from './sample-forecast.json';

/** Written into the bundle when it is built. */
const backendUrl = process.env.EXPO_PUBLIC_BACKEND_URL;

export const weather: WeatherSource =
  backendUrl === 'sample'
    ? fixedWeather(clock, sample)
    : backendUrl
      ? liveWeather(backendUrl)
      : { fetch: async () => ({ problem: 'unset' }) };
