import * as v from 'valibot';
import type { WeatherAnswer } from '@/core/weather/cache';
import { forecastErrorSchema, forecastSchema } from '@/core/weather/forecast';
import type { WeatherSource } from './port';

const TIMEOUT_MS = 10_000;

async function read(response: Response): Promise<WeatherAnswer> {
  if (response.status === 403 || response.status === 429) return { problem: 'refused' };
  const body: unknown = await response.json();
  if (response.ok) {
    const expiresAt = Date.parse(response.headers.get('Expires') ?? '') || null;
    return { forecast: v.parse(forecastSchema, body), expiresAt, isSample: false };
  }
  const { error } = v.parse(forecastErrorSchema, body);
  if (error === 'not-configured') return { problem: 'off' };
  return { problem: error === 'no-forecast' ? error : 'unavailable' };
}

/** The app's own backend. This is the only network request that the app makes. */
export const liveWeather = (backendUrl: string, options?: RequestInit): WeatherSource => ({
  async fetch({ lat, lon }) {
    const url = `${backendUrl.replace(/\/+$/, '')}/weather?lat=${lat.toFixed(4)}&lon=${lon.toFixed(4)}`;
    // React Native has no AbortSignal.timeout.
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
    try {
      return await read(await fetch(url, { ...options, signal: timeout.signal }));
    } catch {
      return { problem: 'unavailable' };
    } finally {
      clearTimeout(timer);
    }
  },
});
