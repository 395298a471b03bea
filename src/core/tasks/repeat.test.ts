import fc from 'fast-check';
import { addDays } from '../days';
import { joinMonths, nextDueOn } from './repeat';

function dueDates(routine, count) {
  let current = { repeatFrom: 'due', repeatMonths: null, startOn: routine.dueOn, ...routine };
  return Array.from({ length: count }, () => {
    current = { ...current, dueOn: nextDueOn(current, current.dueOn) };
    return current.dueOn;
  });
}

test('monthly from 31 January returns to the 31st', () => {
  expect(dueDates({ dueOn: '2027-01-31', repeatEvery: 1, repeatUnit: 'month' }, 4)).toEqual([
    '2027-02-28',
    '2027-03-31',
    '2027-04-30',
    '2027-05-31',
  ]);
});

test('yearly from 29 February returns to it in a leap year', () => {
  expect(dueDates({ dueOn: '2028-02-29', repeatEvery: 1, repeatUnit: 'year' }, 4)).toEqual([
    '2029-02-28',
    '2030-02-28',
    '2031-02-28',
    '2032-02-29',
  ]);
});

test('a weekly routine keeps its weekday over the months that it rests', () => {
  const routine = { dueOn: '2027-09-25', repeatEvery: 1, repeatUnit: 'week', repeatMonths: '4 9' };
  expect(dueDates(routine, 2)).toEqual(['2028-04-01', '2028-04-08']);
});

test('done late, it skips what was missed or counts from the day it was done', () => {
  const routine = {
    dueOn: '2027-04-01',
    startOn: null,
    repeatEvery: 7,
    repeatUnit: 'day',
    repeatMonths: null,
  };
  expect(nextDueOn({ ...routine, repeatFrom: 'due' }, '2027-04-17')).toBe('2027-04-22');
  expect(nextDueOn({ ...routine, repeatFrom: 'done' }, '2027-04-17')).toBe('2027-04-24');
});

test('the next date is always after the day done and within the chosen months', () => {
  const day = fc.nat(900).map((days) => addDays('2027-01-01', days));
  const routines = fc.record({
    dueOn: day,
    startOn: fc.constant(null),
    repeatEvery: fc.integer({ min: 1, max: 30 }),
    repeatUnit: fc.constantFrom('day', 'week', 'month', 'year'),
    repeatFrom: fc.constantFrom('due', 'done'),
  });
  const months = fc.uniqueArray(fc.integer({ min: 1, max: 12 }), { minLength: 1 });
  fc.assert(
    fc.property(routines, months, day, (routine, chosen, doneOn) => {
      const next = nextDueOn({ ...routine, repeatMonths: joinMonths(chosen) }, doneOn);
      expect(next > doneOn).toBe(true);
      expect(chosen).toContain(Number(next.slice(5, 7)));
    }),
    { seed: 7 },
  );
});

test.each([
  ['year', '1 2', '2028-03-02', '2029-02-28'],
  ['year', '1 2', '2028-12-20', '2030-01-01'],
  ['year', '1 2', '2028-02-10', '2029-02-10'],
  ['week', '4 5 6 7 8 9', '2028-09-26', '2029-04-01'],
])('every %s in months %s, done on %s, is due on %s', (repeatUnit, repeatMonths, doneOn, dueOn) => {
  const routine = {
    dueOn: '2028-02-20',
    repeatFrom: 'done',
    repeatEvery: 1,
    repeatUnit,
    repeatMonths,
  };
  expect(nextDueOn(routine, doneOn)).toBe(dueOn);
});
