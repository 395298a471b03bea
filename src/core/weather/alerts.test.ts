import { findAlerts, findGroundFrost } from './alerts';
import { HOUR_MS, isRainAround, isRainExpected } from './outlook';

const START = Date.parse('2027-04-16T12:00:00Z');
const forecast = (outlook) =>
  Array.from({ length: 60 }, (_, hour) => ({
    time: new Date(START + hour * HOUR_MS).toISOString(),
    ...{ tempC: 12, windMs: 3, precipMm: 0, symbol: 'rain', ...outlook[hour] },
  }));
const during = (from, count, hour) =>
  Object.fromEntries(Array.from({ length: count }, (_, index) => [from + index, hour]));
const alerts = (outlook, now = START) =>
  findAlerts(forecast(outlook), now).map((it) => [
    it.kind,
    (it.startsAt - START) / HOUR_MS,
    it.worst,
  ]);

test('each threshold counts when it is reached, and not just short of it', () => {
  expect(alerts({ 1: { tempC: 0.1 }, 2: { tempC: 34.9, windMs: 14.9, precipMm: 19.9 } })).toEqual(
    [],
  );
  expect(
    alerts({ 4: { tempC: 0 }, 3: { tempC: 35 }, 2: { windMs: 15 }, 1: { precipMm: 20 } }),
  ).toEqual([
    ['heavyRain', 1, 20],
    ['wind', 2, 15],
    ['heat', 3, 35],
    ['frost', 4, 0],
  ]);
});

test('heavy rain is the sum of any 6 hours in a row', () => {
  expect(alerts(during(3, 6, { precipMm: 3.4 }))).toEqual([['heavyRain', 3, 20.4]]);
  expect(alerts(during(3, 30, { precipMm: 3.3 }))).toEqual([]);
});

test('alerts reach from the present hour to 48 hours ahead', () => {
  const outlook = { 0: { tempC: -1 }, 49: { tempC: -3 } };
  expect(alerts(outlook, START + HOUR_MS - 1)).toEqual([['frost', 0, -1]]);
  expect(alerts(outlook, START + HOUR_MS)).toEqual([['frost', 49, -3]]);
});

test('each frosty night is an alert, with its lowest temperature', () => {
  expect(alerts({ 15: { tempC: -1 }, 16: { tempC: -2 }, 40: { tempC: -6 } })).toEqual([
    ['frost', 15, -2],
    ['frost', 40, -6],
  ]);
});

test('ground frost is hinted above 0 and up to 3 °C, but not on the way to a real frost', () => {
  const hint = (...degrees) =>
    findGroundFrost(forecast(degrees.map((tempC) => ({ tempC }))), START);
  expect([hint(3.1), hint(2, 0)]).toEqual([null, null]);
  expect([hint(3)?.worst, hint(2, 0.1)?.worst]).toEqual([3, 0.1]);
});

test('the rain hint needs 5 mm within 24 hours, and snow does not count', () => {
  const isHinted = (outlook) => isRainExpected(forecast(outlook), START);
  expect(isHinted({ 0: { precipMm: 0.1 }, 1: { precipMm: 4.1 }, 23: { precipMm: 0.8 } })).toBe(
    true,
  );
  expect(isHinted({ 0: { precipMm: 4.9 }, 24: { precipMm: 9 } })).toBe(false);
  expect(isHinted({ 0: { precipMm: 9, symbol: 'lightssnowshowersandthunder_day' } })).toBe(false);
});

test('rain may have done the watering for a day after it', () => {
  const after = (hours) => isRainAround(forecast({ 0: { precipMm: 6 } }), START + hours * HOUR_MS);
  expect([after(0), after(24), after(25)]).toEqual([true, true, false]);
});
