import fc from 'fast-check';
import { addDays, eachDay } from '@/core/days';
import { OPEN_END, withheldThrough } from '@/core/medicine/withdrawal';
import { canTick } from '@/core/tasks/task';
import { deleteAnimal } from '@/engine/animals/actions';
import { moveToGroup } from '@/engine/animals/groups';
import { newlyCoveredEntries, withheldInPool } from '@/engine/medicine/pooled';
import { deleteRecord, saveRecord } from '@/engine/records';
import { completeTask } from '@/engine/tasks/actions';
import { openFarm, openTasks } from '../../../tests/support/farm';
import { getRecord } from '../records';
import { summariseWithheld, withdrawalOf } from './withdrawals';

async function openGoats(options?) {
  const engine = await openFarm(options);
  await saveRecord(engine, 'animalGroup', { id: 'does', name: 'Does' });
  for (const id of ['Clover', 'Fern'])
    await saveRecord(engine, 'animal', { id, name: id, species: 'goat', groupId: 'does' });
  const treat = (event) =>
    saveRecord(engine, 'healthEvent', {
      ...{ animalId: 'Clover', type: 'treatment', name: 'Penicillin', meatWithdrawalDays: 0 },
      ...event,
    });
  const through = async (day = engine.today()) =>
    (await withdrawalOf(engine.db, 'Clover', day)).find((it) => it.entered)?.throughOn;
  const tasks = async () => (await openTasks(engine)).map((it) => `${it.kind} ${it.showOn}`);
  const milk = (date) =>
    saveRecord(engine, 'production', {
      ...{ id: date, date, type: 'milk', quantity: 2, unit: 'L', animalId: 'Clover' },
    });
  const marked = async () =>
    (await engine.db.selectFrom('production').selectAll().orderBy('date').execute())
      .filter((it) => it.withheld)
      .map((it) => it.date);
  return { engine, treat, through, tasks, milk, marked };
}

test.each([
  ['a month end', 'UTC', '2027-01-30', 3, '2027-02-02'],
  ['a leap day', 'UTC', '2028-02-27', 2, '2028-02-29'],
  ['the clocks going forward', 'Europe/Berlin', '2027-03-27', 2, '2027-03-29'],
  ['the clocks going back', 'Europe/London', '2027-10-30', 2, '2027-11-01'],
])(
  'across %s it holds through D+N and clears a day later',
  async (_, timeZone, today, days, last) => {
    const { treat, through, tasks } = await openGoats({ today, timeZone, time: '23:30' });
    await treat({ date: today, milkWithdrawalDays: days });
    expect(await through(addDays(today, -1))).toBeUndefined();
    expect([await through(today), await through(last)]).toEqual([last, last]);
    expect(await through(addDays(last, 1))).toBeUndefined();
    expect(await tasks()).toEqual([`milkClears ${addDays(last, 1)}`]);
  },
);

test('0 withholds nothing, and blank is not entered', async () => {
  const { engine, treat, tasks } = await openGoats();
  await treat({ date: '2027-04-16' });
  expect(await withdrawalOf(engine.db, 'Clover', '2027-04-16')).toMatchObject([
    { produce: 'milk', entered: false },
  ]);
  expect(await tasks()).toEqual([]);
});

test('of overlapping treatments the latest end wins, also after edits', async () => {
  const { engine, treat, through, tasks } = await openGoats();
  await treat({ id: 'long', date: '2027-04-10', milkWithdrawalDays: 14 });
  await treat({ id: 'short', date: '2027-04-15', milkWithdrawalDays: 3 });
  expect([await through(), await tasks()]).toEqual(['2027-04-24', ['milkClears 2027-04-25']]);
  await treat({ id: 'long', milkWithdrawalDays: 7 });
  expect([await through(), await tasks()]).toEqual(['2027-04-18', ['milkClears 2027-04-19']]);
  await deleteRecord(engine, 'healthEvent', 'short');
  expect([await through(), await tasks()]).toEqual(['2027-04-17', ['milkClears 2027-04-18']]);
});

test('an unfinished course never clears, and a late dose moves the end', async () => {
  const { engine, treat, through, tasks } = await openGoats();
  await treat({ id: 'course', date: '2027-04-10', doseCount: 3, milkWithdrawalDays: 2 });
  expect(await through('2030-01-01')).toBe(OPEN_END);
  expect(await tasks()).toEqual(['dose 2027-04-11', 'dose 2027-04-12']);
  await saveRecord(engine, 'dose', { healthEventId: 'course', date: '2027-04-13' });
  expect(await tasks()).toEqual(['dose 2027-04-14']);
  const [last] = await openTasks(engine);
  const undo = await completeTask(engine, last);
  await completeTask(engine, last);
  expect([await through(), await tasks()]).toEqual(['2027-04-18', ['milkClears 2027-04-19']]);
  await undo();
  expect(await through()).toBe(OPEN_END);
});

test('only the next dose of a course can be ticked', async () => {
  const { engine, treat } = await openGoats();
  await treat({ date: '2027-04-13', doseCount: 12 });
  const tickable = async () =>
    (await openTasks(engine)).filter((it) => canTick(it, engine.today()));
  for (let number = 2; number <= 12; number++) {
    const [next, ...others] = await tickable();
    expect([next.detail, others]).toEqual([`Penicillin · ${number}/12`, []]);
    await completeTask(engine, next);
  }
});

test('a course can be twice a day', async () => {
  const { treat, tasks } = await openGoats();
  await treat({ date: '2027-04-16', doseCount: 5, doseEveryDays: 0.5 });
  expect(await tasks()).toEqual(['16', '17', '17', '18'].map((day) => `dose 2027-04-${day}`));
});

test('an animal that leaves its treated group stays withheld, and one that joins is not', async () => {
  const { engine, treat, through } = await openGoats();
  for (const animalId of ['Clover', 'Fern'])
    await treat({ animalId, batchId: 'b', date: '2027-04-15', milkWithdrawalDays: 4 });
  engine.device.clock.set('2027-04-16', '15:00');
  await saveRecord(engine, 'animal', { id: 'Clover', groupId: null });
  await saveRecord(engine, 'animal', { name: 'Ivy', species: 'goat', groupId: 'does' });
  const labels = async (groupId) =>
    (await withheldInPool(engine, 'milk', '2027-04-17', groupId)).map((it) => it.label);
  expect(await through()).toBe('2027-04-19');
  expect([await labels('does'), await labels(null)]).toEqual([['Fern'], ['Clover', 'Fern']]);
  expect(await summariseWithheld(engine.db, '2027-04-16')).toMatchObject([{ count: 2 }]);
  expect(await openTasks(engine)).toMatchObject([{ kind: 'milkClears', count: 2 }]);
});

test('nothing is announced as clear while a later medicine’s period is blank', async () => {
  const { treat, tasks } = await openGoats();
  await treat({ date: '2027-04-13', milkWithdrawalDays: 2 });
  await treat({ id: 'later', date: '2027-04-15' });
  expect(await tasks()).toEqual([]);
  await treat({ id: 'later', date: '2027-04-15', milkWithdrawalDays: 0 });
  expect(await tasks()).toEqual(['milkClears 2027-04-16']);
});

test('a group’s milk is asked about for the days before its treated animal moved', async () => {
  const { engine, treat } = await openGoats();
  const milk = { type: 'milk', quantity: 5, unit: 'L', groupId: 'does' };
  await saveRecord(engine, 'production', { ...milk, id: 'before', date: '2027-04-16' });
  engine.device.clock.set('2027-04-17');
  await moveToGroup(engine, ['Clover'], 'Sick pen');
  engine.device.clock.set('2027-04-18');
  await saveRecord(engine, 'production', { ...milk, id: 'after', date: '2027-04-18' });
  const event = await treat({ date: '2027-04-16', milkWithdrawalDays: 5 });
  const count = async (day) => (await withheldInPool(engine, 'milk', day, 'does')).length;
  expect([await count('2027-04-16'), await count('2027-04-18')]).toEqual([1, 0]);
  expect(await newlyCoveredEntries(engine, { ...event, id: 'new' }, ['Clover'])).toEqual([
    'before',
  ]);
});

test('a dose that is moved later or deleted brings pooled milk into the period', async () => {
  const { engine, treat } = await openGoats();
  const event = await treat({ date: '2027-04-12', doseCount: 2, milkWithdrawalDays: 1 });
  const dose = await saveRecord(engine, 'dose', { healthEventId: event.id, date: '2027-04-13' });
  const milk = { id: 'tank', type: 'milk', quantity: 5, unit: 'L', date: '2027-04-16' };
  await saveRecord(engine, 'production', milk);
  const covered = (date) => newlyCoveredEntries(engine, event, ['Clover'], { ...dose, date });
  expect([await covered('2027-04-14'), await covered('2027-04-15')]).toEqual([[], ['tank']]);
  expect(await covered(undefined)).toEqual(['tank']);
});

test('milk follows a treatment that is entered, edited or deleted afterwards', async () => {
  const { engine, treat, milk, marked } = await openGoats();
  for (const day of eachDay('2027-04-10', '2027-04-13')) await milk(day);
  await treat({ id: 't', date: '2027-04-11', milkWithdrawalDays: 1 });
  expect(await marked()).toEqual(['2027-04-11', '2027-04-12']);
  await treat({ id: 't', date: '2027-04-12', milkWithdrawalDays: 2 });
  await milk('2027-04-14');
  await milk('2027-04-15');
  expect(await marked()).toEqual(['2027-04-12', '2027-04-13', '2027-04-14']);
  await saveRecord(engine, 'production', { id: '2027-04-12', date: '2027-04-01' });
  await saveRecord(engine, 'production', { id: '2027-04-13', withheld: false });
  expect(await marked()).toEqual(['2027-04-13', '2027-04-14']);
  await deleteRecord(engine, 'healthEvent', 't');
  expect(await marked()).toEqual([]);
});

test('what a deleted animal gave stays withheld', async () => {
  const { engine, treat, milk, marked } = await openGoats();
  await treat({ date: '2027-04-11', milkWithdrawalDays: 1 });
  await milk('2027-04-11');
  await deleteAnimal(engine, await getRecord(engine.db, 'animal', 'Clover'));
  expect(await marked()).toEqual(['2027-04-11']);
});

test('the stored periods and marks agree with the rule', async () => {
  const days = eachDay('2027-04-01', '2027-04-16');
  const course = fc.record({
    dates: fc.array(fc.constantFrom(...days), { minLength: 1, maxLength: 3 }),
    doseCount: fc.option(fc.integer({ min: 1, max: 3 })),
    milkWithdrawalDays: fc.option(fc.nat(4)),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(course, { maxLength: 3 }), async (courses) => {
      const { engine, treat, milk, marked } = await openGoats();
      for (const day of days) await milk(day);
      const periods = [];
      for (const { dates, ...plan } of courses) {
        const [date, ...later] = dates.sort();
        const event = await treat({ ...plan, date });
        for (const it of later)
          await saveRecord(engine, 'dose', { healthEventId: event.id, date: it });
        const end = withheldThrough(
          { ...event, given: dates.length, lastOn: dates.at(-1) },
          'milk',
        );
        if (end !== 'nothing' && end !== 'notEntered') periods.push([date, end]);
      }
      expect(await marked()).toEqual(
        days.filter((day) => periods.some(([from, to]) => from <= day && day <= to)),
      );
    }),
    { seed: 6, numRuns: 25 },
  );
}, 60_000);
