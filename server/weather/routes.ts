import { Hono } from 'hono';
import type { Forecast, ForecastError } from '@/core/weather/forecast';
import { createForecastCache, type CachedForecast, type Lookup } from './forecast-cache';
import { createMetClient } from './met-client';
import { parsePlace } from './place';
import type { WeatherSettings } from './settings';

export const HOW_TO_TURN_ON =
  'Weather is off. To turn it on, start the server with WEATHER_CONTACT set to your email address.';

const FRESH_S = 3600;
const STALE_S = 300;

const everyAnswer = { 'Content-Type': 'application/json', 'Access-Control-Allow-Origin': '*' };

function refuse(status: number, body: ForecastError): Response {
  const headers = { ...everyAnswer, 'Cache-Control': 'no-store' };
  return new Response(JSON.stringify(body), { status, headers });
}

function markedStale({ json, confirmedAt }: CachedForecast): string {
  const forecast = JSON.parse(json.toString()) as Forecast;
  return JSON.stringify({ ...forecast, staleSince: new Date(confirmedAt).toISOString() });
}

function answer({ state, forecast }: Lookup, nowMs: number): Response {
  if (!forecast) {
    return state === 'no-forecast'
      ? refuse(404, { error: state, message: 'There is no forecast for this place.' })
      : refuse(502, { error: state, message: 'No forecast could be fetched. Try again later.' });
  }
  const fresh = state === 'fresh';
  const seconds = fresh ? FRESH_S : STALE_S;
  return new Response(fresh ? forecast.json : markedStale(forecast), {
    headers: {
      ...everyAnswer,
      'Cache-Control': `public, max-age=${seconds}`,
      Expires: new Date(nowMs + seconds * 1000).toUTCString(),
    },
  });
}

/** `GET /weather?lat=&lon=` and `GET /health`. */
export function weatherRoutes(settings: WeatherSettings): Hono {
  const { contact, now } = settings;
  const find = contact && createForecastCache(createMetClient({ ...settings, contact }), settings);

  return new Hono()
    .get('/health', (c) =>
      c.json({ status: 'ok', weather: find ? 'on' : 'off' }, 200, { 'Cache-Control': 'no-store' }),
    )
    .get('/weather', (c): Response | Promise<Response> => {
      const place = parsePlace(c.req.query('lat'), c.req.query('lon'));
      if ('problem' in place) {
        return refuse(400, { error: 'bad-coordinates', message: place.problem });
      }
      if (!find) return refuse(503, { error: 'not-configured', message: HOW_TO_TURN_ON });
      const lookup = find(place);
      return lookup instanceof Promise
        ? lookup.then((found) => answer(found, now()))
        : answer(lookup, now());
    });
}
