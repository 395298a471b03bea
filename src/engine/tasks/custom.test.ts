import { openFarm, openTasks } from '../../../tests/support/farm';
import { saveRecord } from '../records';
import { completeTask } from './actions';
import { saveCustomTask } from './custom';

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
