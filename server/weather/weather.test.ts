import { HOUR_MS } from '@/core/weather/outlook';
import { liveWeather } from '@/device/weather/live';
import { startBackend } from '../../tests/support/backend';
import { startMetStandIn } from '../../tests/support/met-stand-in';
import { createRateGate } from './rate-gate';
import { weatherSettings } from './settings';

const START = Date.parse('2027-04-16T12:00:00Z');
const OSLO = 'lat=59.9139&lon=10.7522';
let now, met, backend;

async function start(overrides = {}) {
  await backend?.close();
  backend = await startBackend(met, { now: () => now, upstreamTimeoutMs: 2000, ...overrides });
}
async function get(query = OSLO) {
  const response = await fetch(`${backend.url}/weather?${query}`);
  return { status: response.status, headers: response.headers, body: await response.json() };
}

beforeEach(async () => {
  now = START;
  backend = undefined;
  met = await startMetStandIn(() => now);
  await start();
});
afterEach(() => Promise.all([backend.close(), met.close()]));

test('answers the hourly steps, for any origin, to be kept an hour', async () => {
  met.forecast((hour) => hour === 1 && { tempC: -1.4, precipMm: 0.5, symbol: 'lightsnow' });
  const { status, headers, body } = await get();
  expect(status).toBe(200);
  expect(Object.keys(body)).toEqual(['hours']);
  expect(body.hours).toHaveLength(60);
  expect(body.hours[1]).toEqual({
    time: '2027-04-16T13:00:00Z',
    tempC: -1.4,
    windMs: 3,
    precipMm: 0.5,
    symbol: 'lightsnow',
  });
  expect(headers.get('Access-Control-Allow-Origin')).toBe('*');
  expect(headers.get('Cache-Control')).toBe('public, max-age=3600');
  expect(Date.parse(headers.get('Expires'))).toBe(now + HOUR_MS);
});

test('names itself upstream, and gives the place to 2 decimals', async () => {
  await get();
  await get('lat=59.9101&lon=10.7499');
  await get('lat=-0.001&lon=0');
  expect(met.requests.map((it) => String(it.query))).toEqual([
    'lat=59.91&lon=10.75',
    'lat=0&lon=0',
  ]);
  expect(met.requests[0].headers['user-agent']).toMatch(/^farm-garden\/\S+ tests@example.org$/);
});

test('asks again only after Expires, with Last-Modified, and takes the Expires of a 304', async () => {
  const first = await get();
  now += HOUR_MS / 2 - 1;
  await get();
  expect(met.requests).toHaveLength(1);
  now += 1;
  expect((await get()).body).toEqual(first.body);
  expect(met.requests[1].headers['if-modified-since']).toBe(new Date(START).toUTCString());
  now += HOUR_MS / 4;
  await get();
  expect(met.requests).toHaveLength(2);
});

test('simultaneous requests for a place make one upstream call', async () => {
  const answers = await Promise.all(Array.from({ length: 100 }, () => get()));
  expect(answers.filter((it) => it.status === 200)).toHaveLength(100);
  expect(met.requests).toHaveLength(1);
});

test('follows a redirect', async () => {
  met.play('redirect');
  expect((await get()).status).toBe(200);
});

test('uses a 203, and warns the operator once', async () => {
  met.play(203);
  expect([(await get()).status, (await get('lat=1&lon=1')).status]).toEqual([200, 200]);
  expect(backend.warnings).toEqual([expect.stringContaining('deprecated')]);
});

test.each([404, 422])('%d means that the place has no forecast', async (status) => {
  met.play(status);
  expect(await get()).toMatchObject({ status: 404, body: { error: 'no-forecast' } });
});

test.each([403, 429])('%d stops all upstream calls for an hour', async (status) => {
  met.play(status);
  await get();
  met.play(200);
  now += HOUR_MS - 120_000;
  expect((await get('lat=1&lon=1')).status).toBe(502);
  expect(met.requests).toHaveLength(1);
  now += 120_000;
  expect((await get('lat=1&lon=1')).status).toBe(200);
});

test.each([500, 503, 403, 429, 'empty', 'garbage', 'drop', 'hang'])(
  'when upstream plays %s, old hours come marked as stale, and no place is logged',
  async (play) => {
    const { hours } = (await get()).body;
    now += 2 * HOUR_MS;
    met.play(play);
    const stale = await get();
    expect(stale.body).toEqual({ hours, staleSince: new Date(START).toISOString() });
    expect(stale.headers.get('Cache-Control')).toBe('public, max-age=300');

    now += 60 * HOUR_MS;
    const gone = await get();
    expect([gone.status, gone.headers.get('Cache-Control')]).toEqual([502, 'no-store']);
    expect(backend.warnings).not.toEqual([]);
    expect(backend.warnings.join()).not.toMatch(/59\.9|10\.7/);
  },
);

test('forgets the place that was asked for longest ago', async () => {
  await start({ places: 2 });
  for (const lat of [1, 2, 1, 3, 1, 2]) await get(`lat=${lat}&lon=0`);
  expect(met.requests.map((it) => it.query.get('lat'))).toEqual(['1', '2', '3', '2']);
});

test('upstream calls take turns, and those that would wait too long are turned away', async () => {
  const takeTurn = createRateGate(20, 100);
  const turns = [];
  const waiting = Array.from({ length: 5 }, () => takeTurn().then((it) => turns.push(it)));
  await new Promise(setImmediate);
  expect(turns.filter(Boolean)).toHaveLength(1);
  await Promise.all(waiting);
  expect(turns.filter(Boolean)).toHaveLength(3);
});

test.each([
  ['lon=10', 'lat is missing.'],
  ['lat=1&lon=', 'lon is missing.'],
  ['lat=north&lon=1', 'lat must be a decimal number such as 59.91.'],
  ['lat=0x10&lon=1', 'lat must be a decimal number such as 59.91.'],
  ['lat=90.01&lon=1', 'lat must lie between -90 and 90.'],
  ['lat=1&lon=-181', 'lon must lie between -180 and 180.'],
])('%s gets 400', async (query, message) => {
  expect(await get(query)).toMatchObject({ status: 400, body: { message } });
  expect(met.requests).toEqual([]);
});

test('without a contact it never calls upstream, and says how to turn weather on', async () => {
  await start({ contact: weatherSettings({ WEATHER_CONTACT: ' ' }).contact });
  const { status, body } = await get();
  expect([status, body.message]).toEqual([503, expect.stringContaining('WEATHER_CONTACT')]);
  expect(met.requests).toEqual([]);
  const health = await fetch(`${backend.url}/health`);
  expect(await health.json()).toEqual({ status: 'ok', weather: 'off' });
});

test.each([
  ['WEATHER_CONTACT', 'a\nb'],
  ['WEATHER_UPSTREAM_URL', 'met'],
  ['WEATHER_UPSTREAM_RATE', '21'],
  ['WEATHER_UPSTREAM_RATE', 'fast'],
])('a bad %s is named', (name, value) => {
  expect(() => weatherSettings({ [name]: value })).toThrow(name);
});

test("the app's source reads each of the backend's answers", async () => {
  const ask = (lat) => liveWeather(`${backend.url}/`).fetch({ lat, lon: 0 });
  expect(await ask(0)).toMatchObject({ expiresAt: now + HOUR_MS, isSample: false });
  met.play(422);
  expect(await ask(1)).toEqual({ problem: 'no-forecast' });
  met.play(500);
  expect(await ask(2)).toEqual({ problem: 'unavailable' });
  await start({ contact: undefined });
  expect(await ask(0)).toEqual({ problem: 'off' });
});
