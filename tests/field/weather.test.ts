import { readFileSync } from 'node:fs';
import { findAlerts, leadingAlerts } from '@/core/weather/alerts';
import { isRainExpected, rainAheadMm } from '@/core/weather/outlook';
import { skyOf } from '@/core/weather/sky';
import { liveWeather } from '@/device/weather/live';
import { startBackend } from '../support/backend';
import { fieldData } from '../support/field-data';
import { startMetStandIn } from '../support/met-stand-in';

const read = (name) => readFileSync(fieldData('weather', name), 'utf8');

/** A recording of MET Norway's, through the backend and the app's source, at its first hour. */
async function replay(name) {
  const recorded = JSON.parse(read(name));
  const met = await startMetStandIn();
  met.serveBody(name.includes('wrapped') ? recorded.data : recorded);
  const backend = await startBackend(met);
  const { forecast } = await liveWeather(backend.url).fetch({ lat: 0, lon: 0 });
  await Promise.all([backend.close(), met.close()]);
  const { hours } = forecast;
  const now = Date.parse(hours[0].time);
  const alerts = leadingAlerts(findAlerts(hours, now));
  return { hours, now, alerts: alerts.map((it) => [it.kind, new Date(it.startsAt).toISOString()]) };
}

test('Norway: frost from 18:00', async () => {
  const { alerts } = await replay('norway-2023-02-09-frost.compact.json');
  expect(alerts).toContainEqual(['frost', '2023-02-09T18:00:00.000Z']);
});

test('Innsbruck: 9.3 mm in 24 hours is a rain hint and no alert', async () => {
  const { hours, now, alerts } = await replay('innsbruck-2024-05-16-rain.compact.json');
  expect([rainAheadMm(hours, now), isRainExpected(hours, now), alerts]).toEqual([9.3, true, []]);
});

test('New York: heat from 18:00', async () => {
  const { alerts } = await replay('newyork-2020-07-20-heat.compact.wrapped.json');
  expect(alerts).toEqual([['heat', '2020-07-20T18:00:00.000Z']]);
});

test('London: no alert', async () => {
  const { hours, alerts } = await replay('london-2020-07-20.complete.wrapped.json');
  expect(hours.length).toBeGreaterThan(48);
  expect(alerts).toEqual([]);
});

test("each of MET Norway's symbols has a sky", () => {
  const symbols = read('symbol-codes.txt').trim().split(/\s+/);
  expect(symbols).toHaveLength(83);
  expect(symbols.filter((symbol) => !skyOf(symbol))).toEqual([]);
});
