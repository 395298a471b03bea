import { fakeClock } from '@/device/clock/fake';
import { addDays, eachDay } from '../days';
import { FULL_MOON_ERROR_MS, moonAt, moonOn, nearestFullMoon } from '../moon';
import { almanacFor } from './almanac';
import { quartersIn } from './sky';
import { constellations } from './tradition';

const zone = (name) => fakeClock('2027-01-01', '12:00', name);
const berlin = almanacFor(zone('Europe/Berlin'), { lat: 52.52, lon: 13.4 });
const melbourne = almanacFor(zone('Australia/Melbourne'), { lat: -37.81, lon: 144.96 });
const april = eachDay('2027-04-01', '2027-04-30');

test('phases are given in local time: the eclipse of 8 April 2024 at 18:21 UTC', () => {
  expect(berlin.quartersBetween('2024-04-08', '2024-04-08')).toEqual([
    { quarter: 'new', day: '2024-04-08', time: '20:21' },
  ]);
  expect(melbourne.quartersBetween('2024-04-08', '2024-04-09')).toEqual([
    { quarter: 'new', day: '2024-04-09', time: '04:21' },
  ]);
  expect(berlin.signOn('2024-04-08')).toMatchObject({ constellation: 'Psc', part: 'leaf' });
  expect(berlin.skyOn('2024-04-08').illumination).toBeLessThan(0.01);
  expect(berlin.skyOn('2024-04-24').illumination).toBeGreaterThan(0.99);
});

describe('from 1990 to 2050', () => {
  const fullMoons = quartersIn({ from: Date.UTC(1990, 0), to: Date.UTC(2051, 0) })
    .filter(({ quarter }) => quarter === 'full')
    .map(({ at }) => at);

  test('the short series that Today uses stays within its stated error', () => {
    expect(fullMoons).toHaveLength(755);
    const worst = Math.max(...fullMoons.map((at) => Math.abs(nearestFullMoon(at) - at)));
    expect(worst).toBeLessThan(FULL_MOON_ERROR_MS);
  });

  test.each(['Europe/Berlin', 'America/Los_Angeles', 'Asia/Kathmandu', 'Pacific/Auckland'])(
    'each true full-moon day is a full harvest day in %s, and other days keep the formula',
    (name) => {
      const clock = zone(name);
      for (const at of fullMoons) {
        const { day } = clock.local(at);
        expect(moonOn(day, clock)).toMatchObject({ phase: 'full', advice: 'harvest' });
        const after = addDays(day, 2);
        expect(moonOn(after, clock)).toEqual(moonAt(clock.instant(after, '12:00')));
      }
    },
  );
});

test('the moon passes the twelve constellations in order, each change at a time of day', () => {
  const order = Object.keys(constellations);
  const changes = april.flatMap((day) => berlin.signOn(day).ingress ?? []);
  expect(new Set(changes.map(({ into }) => into)).size).toBe(12);
  for (const { from, into } of changes) expect(into).toBe(order[(order.indexOf(from) + 1) % 12]);
});

test('it ascends from Sagittarius to Gemini in the north, and descends then in the south', () => {
  const inPisces = '2024-04-08';
  const inVirgo = '2024-04-22';
  expect([inPisces, inVirgo].map((day) => berlin.skyOn(day).isAscending)).toEqual([true, false]);
  expect([inPisces, inVirgo].map((day) => melbourne.skyOn(day).isAscending)).toEqual([false, true]);
});

test('a full moon rises about sunset and sets about sunrise; without a place there are no times', () => {
  expect(berlin.skyOn('2027-03-22').horizon).toEqual({
    rises: [expect.stringMatching(/^1[89]:/)],
    sets: [expect.stringMatching(/^0[56]:/)],
    allDay: null,
  });
  expect(almanacFor(zone('UTC'), null).skyOn('2027-03-22').horizon).toBeNull();
});

test('in Tromsø the midwinter full moon never sets, and the new moon never rises', () => {
  const tromso = almanacFor(zone('Europe/Oslo'), { lat: 69.65, lon: 18.96 });
  expect(tromso.skyOn('2026-12-24').horizon).toEqual({ rises: [], sets: [], allDay: 'up' });
  expect(tromso.skyOn('2027-01-07').horizon).toEqual({ rises: [], sets: [], allDay: 'down' });
  const crossings = april.map((day) => tromso.skyOn(day).horizon);
  const count = (kind) => crossings.flatMap((it) => it[kind]).length;
  expect(count('rises')).toBeGreaterThan(5);
  expect(Math.abs(count('rises') - count('sets'))).toBeLessThanOrEqual(1);
});

test.each(['root', 'leaf', 'flower', 'fruit'])(
  'favourable %s days suit both traditions',
  (part) => {
    const days = berlin.favourableDays(part, '2027-04-01', 3);
    expect(days).toHaveLength(3);
    for (const day of days) {
      expect(berlin.signOn(day).part).toBe(part);
      expect(moonOn(day, zone('Europe/Berlin')).phase).toBe(part === 'root' ? 'waning' : 'waxing');
    }
    expect(berlin.favourableDays(part, days[1], 1)).toEqual([days[1]]);
  },
);
