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

function refuse(status: number, body: ForecastError): Response {
  const headers = { 'Access-Control-Allow-Origin': '*', 'Cache-Control': 'no-store' };
  return Response.json(body, { status, headers });
}

function markedStale({ json, confirmedAt }: CachedForecast): string {
  const forecast = JSON.parse(json.toString()) as Forecast;
  return JSON.stringify({ ...forecast, staleSince: new Date(confirmedAt).toISOString() });
}

let lastDate = { second: NaN, text: '' };

/** Writing a date costs more than finding the forecast, so a second's answers share one. */
function httpDate(ms: number): string {
  const second = Math.floor(ms / 1000);
  if (second !== lastDate.second) lastDate = { second, text: new Date(ms).toUTCString() };
  return lastDate.text;
}

function answer({ state, forecast }: Lookup, nowMs: number): Response {
  if (!forecast) {
    return state === 'no-forecast'
      ? refuse(404, { error: state, message: 'There is no forecast for this place.' })
      : refuse(502, { error: state, message: 'No forecast could be fetched. Try again later.' });
  }
  const fresh = state === 'fresh';
  const seconds = fresh ? FRESH_S : STALE_S;
  const body = fresh ? forecast.json : Buffer.from(markedStale(forecast));
  // Written out in full: spreading into this object, or adding to it, slows every answer.
  const headers = {
    'Content-Type': 'application/json',
    'Content-Length': String(body.length),
    'Access-Control-Allow-Origin': '*',
    'Cache-Control': `public, max-age=${seconds}`,
    Expires: httpDate(nowMs + seconds * 1000),
  };
  return new Response(body, { headers });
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
