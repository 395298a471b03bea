import type { ForecastHour } from '@/core/weather/forecast';
import { version } from '../../package.json';
import { hoursFromMet } from './met-format';
import type { Place } from './place';
import { createRateGate } from './rate-gate';
import type { WeatherSettings } from './settings';

/** With the timeout, this stays under the 10 s after which the app gives up. */
const LONGEST_QUEUE_MS = 3_000;
const PAUSE_MS = 3_600_000;

export type MetAnswer =
  | { kind: 'forecast'; hours: ForecastHour[]; lastModified: string | null; expiresAt: number }
  | { kind: 'unchanged'; expiresAt: number }
  | { kind: 'no-forecast' }
  | { kind: 'failed' };

export type AskMet = (place: Place, lastModified: string | null) => Promise<MetAnswer>;

/** MET Norway's Locationforecast, called within its terms. Never rejects, and logs no place. */
export function createMetClient(settings: WeatherSettings & { contact: string }): AskMet {
  const { contact, upstreamUrl, requestsPerSecond, now, warn } = settings;
  const takeTurn = createRateGate(requestsPerSecond, LONGEST_QUEUE_MS);
  let pausedUntil = 0;
  let warnedOfDeprecation = false;

  async function read(response: Response): Promise<MetAnswer> {
    const { status, headers } = response;
    const expiresAt = Date.parse(headers.get('Expires') ?? '') || now() + 1_800_000;
    if (status === 203 && !warnedOfDeprecation) {
      warnedOfDeprecation = true;
      warn('MET Norway has deprecated this version of Locationforecast. Update farm-garden.');
    }
    if (status === 200 || status === 203) {
      const hours = hoursFromMet(await response.json());
      return { kind: 'forecast', hours, lastModified: headers.get('Last-Modified'), expiresAt };
    }
    await response.body?.cancel();
    if (status === 304) return { kind: 'unchanged', expiresAt };
    if (status === 404 || status === 422) return { kind: 'no-forecast' };
    if (status === 403 || status === 429) {
      pausedUntil = now() + PAUSE_MS;
      const advice = status === 403 ? 'Check WEATHER_CONTACT.' : 'Lower WEATHER_UPSTREAM_RATE.';
      warn(`MET Norway answered ${status}, so it is left alone for an hour. ${advice}`);
    } else {
      warn(`MET Norway answered ${status}.`);
    }
    return { kind: 'failed' };
  }

  return async (place, lastModified) => {
    const paused = () => now() < pausedUntil;
    // The pause can begin while a call waits for its turn.
    if (paused() || !(await takeTurn()) || paused()) return { kind: 'failed' };

    const url = new URL(upstreamUrl);
    url.searchParams.set('lat', place.lat);
    url.searchParams.set('lon', place.lon);
    try {
      const response = await fetch(url, {
        headers: {
          'User-Agent': `farm-garden/${version} ${contact}`,
          'Accept-Encoding': 'gzip',
          ...(lastModified && { 'If-Modified-Since': lastModified }),
        },
        signal: AbortSignal.timeout(settings.upstreamTimeoutMs),
      });
      return await read(response);
    } catch (error) {
      // Only the name: a message can quote the address or the body, and both hold the place.
      warn(`MET Norway gave no usable forecast (${(error as Error).name}).`);
      return { kind: 'failed' };
    }
  };
}
