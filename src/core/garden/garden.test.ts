import { harvestDate, repeatDays } from './planting';
import { earlierOfFamily } from './rotation';
import { daysToHarvest, ripeOn, startsThisWeek, windowsOf } from './sowing';

const tomato = {
  life: 'annual',
  frost: 'tender',
  harvest: { days: 70, from: 'transplanting' },
  weeks: { startIndoors: [-8, -6], plantOut: [1, 4] },
};
const wheat = {
  life: 'annual',
  frost: 'hardy',
  harvest: { days: 120, from: 'sowing' },
  weeks: { sow: [-8, -3] },
  autumnWeeks: [-4, 2],
};
const lettuce = {
  life: 'annual',
  frost: 'hardy',
  harvest: { days: 50, from: 'sowing' },
  weeks: { startIndoors: [-8, -5], sow: [-3, 16] },
  repeatEveryDays: 14,
};
const berlin = { hasFrost: true, starts: '05-01', ends: '10-20' };
const melbourne = { hasFrost: true, starts: '09-15', ends: '05-20' };
const year = { from: '2027-01-01', to: '2027-12-31' };
const written = (windows) => windows.map((it) => `${it.stage} ${it.from} ${it.to}`);

describe('sowing windows', () => {
  test('count from the last frost, in either hemisphere', () => {
    expect(written(windowsOf(tomato, berlin, year))).toEqual([
      'startIndoors 2027-03-06 2027-03-20',
      'plantOut 2027-05-08 2027-05-29',
      'harvest 2027-07-17 2027-08-07',
    ]);
    expect(written(windowsOf(tomato, melbourne, year))).toEqual([
      'harvest 2026-12-01 2027-02-23',
      'startIndoors 2027-07-21 2027-10-06',
      'plantOut 2027-09-22 2027-12-15',
      'harvest 2027-12-01 2028-02-23',
    ]);
  });

  test('end when a tender crop would no longer ripen, and vanish if it never would', () => {
    const short = { ...berlin, ends: '07-25' };
    expect(written(windowsOf(tomato, short, year))).toContain('plantOut 2027-05-08 2027-05-16');
    expect(windowsOf(tomato, { ...berlin, ends: '07-10' }, year)).toEqual([]);
    expect(windowsOf({ ...tomato, life: 'perennial' }, berlin, year)).toEqual([]);
  });

  test('reach further in a long season', () => {
    const long = { hasFrost: true, starts: '02-01', ends: '12-15' };
    expect(written(windowsOf(tomato, long, year))).toContain('plantOut 2027-02-08 2027-07-12');
    expect(written(windowsOf(lettuce, long, year)).filter((it) => /^sow/.test(it))).toEqual([
      'sow 2027-01-11 2027-05-24',
      'sow 2027-07-26 2027-10-04',
    ]);
  });

  test('hold repeats to the way of the first sowing', () => {
    const repeats = (start) => repeatDays(lettuce, '2027-03-06', { start, season: berlin });
    expect(repeats('startIndoors')).toEqual(['2027-03-20']);
    expect(repeats(undefined)[0]).toBe('2027-04-17');
  });

  test('let an autumn sowing rest through winter', () => {
    const harvests = windowsOf(wheat, berlin, year).filter((it) => it.stage === 'harvest');
    expect(written(harvests)).toEqual(['harvest 2027-06-06 2027-08-08']);
    expect(ripeOn(wheat, '2027-10-01', 'sow', berlin)).toBe('2028-06-15');
    expect(harvestDate(wheat, '2027-10-01', { season: berlin })).toBe('2028-06-15');
    expect(ripeOn(wheat, '2027-03-10', 'sow', berlin)).toBe('2027-07-08');
  });

  test('let a perennial that is planted late bear in the next year', () => {
    const strawberry = {
      ...wheat,
      life: 'perennial',
      harvest: { days: 90, from: 'transplanting' },
    };
    expect(ripeOn(strawberry, '2027-04-10', 'plantOut', berlin)).toBe('2027-07-09');
    expect(ripeOn(strawberry, '2027-08-10', 'plantOut', berlin)).toBe('2028-07-02');
  });

  test('without frost fill the growing season, across the new year too', () => {
    const rains = { hasFrost: false, starts: '11-01', ends: '04-30' };
    expect(written(startsThisWeek(wheat, rains, '2027-12-20'))).toEqual([
      'sow 2027-11-01 2028-01-01',
    ]);
    expect(startsThisWeek(wheat, rains, '2027-10-20')).toEqual([]);
    const always = { hasFrost: false, starts: '01-01', ends: '12-31' };
    expect(startsThisWeek(wheat, always, '2027-11-15')).toHaveLength(1);
  });

  test('of this week include those that open within it', () => {
    expect(startsThisWeek(tomato, berlin, '2027-05-01')).toEqual([]);
    expect(startsThisWeek(tomato, berlin, '2027-05-02')).toMatchObject([{ stage: 'plantOut' }]);
    expect(startsThisWeek(tomato, berlin, '2027-05-30')).toEqual([]);
  });

  test('a crop started indoors takes its weeks there as well', () => {
    expect(daysToHarvest(tomato, 'startIndoors')).toBe(133);
    expect(daysToHarvest(tomato, 'plantOut')).toBe(70);
  });
});

describe('rotation', () => {
  const facts = {
    potato: { family: 'Solanaceae', life: 'annual' },
    goji: { family: 'Solanaceae', life: 'perennial' },
    pea: { family: 'Fabaceae', life: 'annual' },
  };
  test.each([
    ['potato', '2026-04-20', '2026-09-01', true],
    ['potato', '2026-04-20', null, true],
    ['potato', '2024-05-20', '2024-09-01', true],
    ['potato', '2024-04-20', '2024-09-01', false],
    ['potato', '2027-04-20', null, false],
    ['potato', '2027-02-20', '2027-05-01', true],
    ['pea', '2026-04-20', '2026-09-01', false],
    ['goji', '2025-04-20', null, false],
    ['goji', '2015-04-20', '2026-09-01', true],
    ['unknown', '2026-04-20', '2026-09-01', false],
  ])('%s from %s to %s before a tomato: %s', (name, plantedOn, archivedOn, isNoted) => {
    const others = [{ name, plantedOn, archivedOn }];
    const found = earlierOfFamily('Solanaceae', '2027-05-10', others, (it) => facts[it.name]);
    expect(found !== undefined).toBe(isNoted);
  });
});
