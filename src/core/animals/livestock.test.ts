import { i18n } from '@lingui/core';
import { addDays } from '../days';
import { ageOn } from './age';
import { layingRate } from './flock';
import { dailyGainKg, isUnlikelyWeight } from './growth';
import { lastYield, restOfDay, usualIfFar, weekDrop } from './milking';

const today = '2027-04-16';
const ago = (days) => addDays(today, -days);
const milk = (daysAgo, milking, quantity, unit = 'L') => ({
  date: ago(daysAgo),
  milking,
  quantity,
  unit,
});
const month = (ofDay) => Array.from({ length: 28 }, (_, day) => ofDay(day)).flat();
const morning = { date: today, milking: 'morning' };

describe('milking', () => {
  test('the last yield is that of the same milking, and the day adds up across units', () => {
    const yields = [milk(1, 'morning', 2.4), milk(1, 'evening', 1.5), milk(0, 'morning', 1, 'gal')];
    expect(lastYield(yields, morning, 'L')).toBe(2.4);
    expect(lastYield(yields, { ...morning, milking: 'evening' }, 'L')).toBe(1.5);
    expect(restOfDay(yields, { ...morning, milking: 'evening' }, 'L')).toBeCloseTo(3.785, 3);
    expect(lastYield(yields, morning, 'kg')).toBeNull();
  });

  test('a slipped decimal mark is doubted, and one earlier slip does not become her usual', () => {
    const yields = [milk(1, 'morning', 24), milk(2, 'morning', 2.4), milk(3, 'morning', 2.2)];
    expect([24, 0.24, 3, 1.5].map((it) => usualIfFar(yields, morning, it, 'L'))).toEqual([
      2.4,
      2.4,
      null,
      null,
    ]);
    expect(usualIfFar([], morning, 24, 'L')).toBeNull();
  });

  test('a week a quarter below her level is pointed out', () => {
    expect(
      weekDrop(
        month((day) => milk(day, 'morning', day < 7 ? 3 : 4)),
        today,
      ),
    ).toBe(0.25);
  });

  test('the decline of a lactation, unlogged evenings and a short history are no fall', () => {
    expect(
      weekDrop(
        month((day) => milk(day, 'morning', 4 * 1.004 ** day)),
        today,
      ),
    ).toBeNull();
    const noEvenings = month((day) => [
      milk(day, 'morning', 2),
      ...(day < 7 ? [] : [milk(day, 'evening', 2)]),
    ]);
    expect(weekDrop(noEvenings, today)).toBeNull();
    expect(
      weekDrop(
        [0, 1, 2, 8].map((day) => milk(day, 'morning', day + 1)),
        today,
      ),
    ).toBeNull();
  });
});

describe('laying rate', () => {
  const eggs = (days, count) => days.map((day) => ({ date: ago(day), count }));

  test('counts each day by the hens that it had, and not a today whose eggs are not in', () => {
    const laying = {
      head: 50,
      changes: [{ date: ago(3), head: -50 }],
      eggs: [...eggs([1, 2, 3], 40), ...eggs([4, 5, 6, 7], 80)],
      firstEggsOn: ago(30),
    };
    expect(layingRate(laying, today)).toBe(0.8);
  });

  test('starts with the first entry, and counts a later day without eggs as none', () => {
    const laying = { head: 10, changes: [], eggs: eggs([0, 2], 9), firstEggsOn: ago(2) };
    expect(layingRate(laying, today)).toBe(0.6);
    expect(layingRate({ ...laying, head: 0 }, today)).toBeNull();
    expect(layingRate({ ...laying, eggs: [], firstEggsOn: null }, today)).toBeNull();
  });
});

test('daily gain converts units, and two weights of one day give none', () => {
  const first = { date: ago(10), weight: 22.0462262, unit: 'lb' };
  expect(dailyGainKg(first, { date: today, weight: 12, unit: 'kg' })).toBeCloseTo(0.2, 6);
  expect(dailyGainKg(first, first)).toBeNull();
});

test('a broiler chick may grow fiftyfold in six weeks, but a ewe not tenfold in one', () => {
  const on = (days, weight, unit) => ({ date: ago(days), weight, unit });
  expect(isUnlikelyWeight(on(42, 42, 'g'), on(0, 2.1, 'kg'))).toBe(false);
  expect(isUnlikelyWeight(on(7, 62, 'kg'), on(0, 625, 'kg'))).toBe(true);
  expect(isUnlikelyWeight(on(90, 62, 'kg'), on(0, 625, 'kg'))).toBe(true);
  expect(isUnlikelyWeight(on(7, 62, 'kg'), on(0, 6.2, 'kg'))).toBe(true);
});

test('an age is told in whole days, weeks, months or years', () => {
  const born = ['2027-04-15', '2027-03-01', '2025-04-17', '2025-04-16'];
  expect(born.map((it) => i18n._(ageOn(it, today)))).toEqual([
    '1 day',
    '6 weeks',
    '23 months',
    '2 years',
  ]);
});
