import { once } from 'node:events';
import { createServer } from 'node:http';
import { gzipSync } from 'node:zlib';
import { HOUR_MS } from '@/core/weather/outlook';
import { MILD_HOUR, type Outlook } from '@/device/weather/fake';

const HOURLY_STEPS = 60;

/** Besides a status: a 200 without steps, a 200 that is not JSON, a redirect, or no answer. */
export type Play = number | 'empty' | 'garbage' | 'redirect' | 'hang' | 'drop';

/** A Locationforecast 2.0 body: hourly steps, then 6-hourly ones, then one without rain. */
export function metBody(nowMs: number, weather: Outlook = () => undefined) {
  const start = Math.floor(nowMs / HOUR_MS) * HOUR_MS;
  const hourly = Array.from({ length: HOURLY_STEPS }, (_, hour) => hour);
  const timeseries = [...hourly, 60, 66, 72].map((ahead) => {
    const { tempC, windMs, precipMm, symbol } = { ...MILD_HOUR, ...weather(ahead) };
    const period = (hours: number) => ({
      summary: { symbol_code: symbol },
      details: { precipitation_amount: precipMm * hours },
    });
    return {
      time: new Date(start + ahead * HOUR_MS).toISOString().replace('.000', ''),
      data: {
        instant: { details: { air_temperature: tempC, wind_speed: windMs, relative_humidity: 70 } },
        ...(ahead < HOURLY_STEPS && { next_1_hours: period(1) }),
        ...(ahead < 72 && { next_6_hours: period(6) }),
      },
    };
  });
  return { type: 'Feature', properties: { timeseries } };
}

/**
 * A stand-in for MET Norway on loopback, written from its documentation. Like the real service
 * it answers 403 without a User-Agent or to more than 4 decimals, and 304 while nothing changed.
 */
export async function startMetStandIn(now: () => number = Date.now) {
  let play: Play = 200;
  let body: unknown;
  let modifiedAt = 0;
  const requests: { query: URLSearchParams; headers: Record<string, unknown>; at: number }[] = [];

  function serveBody(next: unknown) {
    body = next;
    modifiedAt = Math.max(now(), modifiedAt + 1000);
  }
  serveBody(metBody(now()));

  const server = createServer((request, response) => {
    const { headers } = request;
    const { pathname, search, searchParams: query } = new URL(request.url ?? '', 'http://met');
    requests.push({ query, headers, at: performance.now() });

    if (play === 'hang') return;
    if (play === 'drop') return request.socket.destroy();
    if (play === 'redirect' && pathname !== '/moved') {
      return response.writeHead(301, { Location: `/moved${search}` }).end();
    }
    if (!headers['user-agent'] || /\.\d{5}/.test(search)) return response.writeHead(403).end();

    const lastModified = new Date(modifiedAt).toUTCString();
    response.setHeader('Last-Modified', lastModified);
    response.setHeader('Expires', new Date(now() + HOUR_MS / 2).toUTCString());
    const unchanged = play === 200 && headers['if-modified-since'] === lastModified;
    const status = unchanged ? 304 : typeof play === 'number' ? play : 200;
    if (status !== 200 && status !== 203) return response.writeHead(status).end();

    const json = JSON.stringify(play === 'empty' ? { properties: { timeseries: [] } } : body);
    response.writeHead(status, { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' });
    response.end(gzipSync(play === 'garbage' ? '<html>' : json));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as { port: number }).port}/compact`,
    requests,
    /** Publishes a new forecast that starts with the present hour. */
    forecast: (weather?: Outlook) => serveBody(metBody(now(), weather)),
    /** Publishes a recorded body. */
    serveBody,
    /** Answers this way until told otherwise. 200 is normal service. */
    play: (next: Play) => void (play = next),
    close: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

export type MetStandIn = Awaited<ReturnType<typeof startMetStandIn>>;
