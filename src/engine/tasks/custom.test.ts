import { listJournal } from '@/store/journal';
import { timesDone } from '@/store/tasks/custom-queries';
import { openFarm, openTasks } from '../../../tests/support/farm';
import { saveRecord } from '../records';
import { completeTask } from './actions';
import { correctTimeDone, endRoutine, saveCustomTask } from './custom';

const dueDates = async (engine) => (await openTasks(engine)).map((task) => task.showOn);
const tick = async (engine) => completeTask(engine, (await openTasks(engine))[0]);

test('a single task closes when ticked, and undo reopens it', async () => {
  const engine = await openFarm();
  await saveCustomTask(engine, { title: 'Mend the gate', dueOn: '2027-04-16' });
  const undo = await tick(engine);
  expect(await dueDates(engine)).toEqual([]);
  await undo();
  expect(await dueDates(engine)).toEqual(['2027-04-16']);
  expect(await engine.db.selectFrom('taskDone').selectAll().execute()).toEqual([]);
});

test.each([
  ['2027-03-27', '2027-03-29'],
  ['2027-10-30', '2027-11-01'],
])('a routine done late on %s counts days across the clock change', async (today, next) => {
  const engine = await openFarm({ today, time: '23:30', timeZone: 'Europe/Berlin' });
  await saveCustomTask(engine, {
    title: 'Clean the coop',
    dueOn: today,
    repeatEvery: 2,
    repeatFrom: 'done',
  });
  await tick(engine);
  expect(await dueDates(engine)).toEqual([next]);
});

test('renaming a monthly routine in February keeps its 31st', async () => {
  const engine = await openFarm({ today: '2027-01-31' });
  const { id } = await saveCustomTask(engine, {
    title: 'Hooves',
    dueOn: '2027-01-31',
    repeatEvery: 1,
    repeatUnit: 'month',
  });
  await tick(engine);
  await saveCustomTask(engine, { id, title: 'Trim hooves' });
  await tick(engine);
  expect(await dueDates(engine)).toEqual(['2027-03-31']);
});

test('a routine rests while its animal is sold', async () => {
  const engine = await openFarm();
  const { id } = await saveRecord(engine, 'animal', { name: 'Clover', species: 'goat' });
  await saveCustomTask(engine, {
    title: 'Hooves',
    dueOn: '2027-04-20',
    animalId: id,
    repeatEvery: 6,
    repeatUnit: 'week',
  });
  await saveRecord(engine, 'animal', { id, status: 'sold' });
  expect(await dueDates(engine)).toEqual([]);
  await saveRecord(engine, 'animal', { id, status: 'healthy' });
  expect(await dueDates(engine)).toEqual(['2027-04-20']);
});

const weekly = { title: 'Spray', dueOn: '2027-04-16', repeatEvery: 1, repeatUnit: 'week' };

test('a routine that moves to another plant, or ends, leaves each journal as it was', async () => {
  const engine = await openFarm();
  for (const id of ['Rose', 'Vine'])
    await saveRecord(engine, 'plant', { id, name: id, plantedOn: '2027-04-01' });
  const journal = async (id) =>
    (await listJournal(engine.db, { owner: 'plant', id, only: 'taskDone' })).map((it) => it.text);
  const { id } = await saveCustomTask(engine, { ...weekly, plantId: 'Rose' });
  await tick(engine);
  await saveCustomTask(engine, { id, title: 'Feed', plantId: 'Vine' });
  expect(await dueDates(engine)).toEqual(['2027-04-23']);
  await tick(engine);
  await endRoutine(engine, id, '2027-04-16');
  expect([await journal('Rose'), await journal('Vine')]).toEqual([['Spray'], ['Feed']]);
  expect(await dueDates(engine)).toEqual([]);
});

test.each([
  ['done', ['2027-05-02', '2027-04-29', '2027-04-24', '2027-04-16']],
  ['due', ['2027-04-30', '2027-04-30', '2027-04-23', '2027-04-16']],
])('a routine counted from %s follows a redated or deleted tick', async (repeatFrom, expected) => {
  const engine = await openFarm({ today: '2027-04-17' });
  const { id } = await saveCustomTask(engine, { ...weekly, repeatFrom });
  await tick(engine);
  engine.device.clock.set('2027-04-25');
  await tick(engine);
  const due = await dueDates(engine);
  for (const change of [{ date: '2027-04-22' }, 'delete', 'delete']) {
    const [last] = await timesDone(engine.db, id);
    await correctTimeDone(engine, { ...last, customTaskId: id }, change);
    due.push(...(await dueDates(engine)));
  }
  expect(due).toEqual(expected);
});

test('deleting the tick of a single task reopens it', async () => {
  const engine = await openFarm();
  const { id } = await saveCustomTask(engine, { title: 'Mend the gate', dueOn: '2027-04-16' });
  await tick(engine);
  const [last] = await timesDone(engine.db, id);
  await correctTimeDone(engine, { ...last, customTaskId: id }, 'delete');
  expect(await dueDates(engine)).toEqual(['2027-04-16']);
});

test('a month that is added brings back a routine that waits for next year', async () => {
  const engine = await openFarm({ today: '2027-07-27' });
  const { id } = await saveCustomTask(engine, {
    ...weekly,
    dueOn: '2027-07-27',
    repeatMonths: '6 7',
  });
  await tick(engine);
  expect(await dueDates(engine)).toEqual(['2028-06-06']);
  await saveCustomTask(engine, { id, repeatMonths: '6 7 8' });
  expect(await dueDates(engine)).toEqual(['2027-08-03']);
});

test('a late tick that is dated back brings back the time that it skipped', async () => {
  const engine = await openFarm({ today: '2027-04-23' });
  const { id } = await saveCustomTask(engine, weekly);
  await tick(engine);
  const [last] = await timesDone(engine.db, id);
  await correctTimeDone(engine, { ...last, customTaskId: id }, { date: '2027-04-16' });
  expect(await dueDates(engine)).toEqual(['2027-04-23']);
});
