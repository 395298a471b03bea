import { listFeedingTasks } from '@/store/tasks/feeding-queries';
import { openFarm, openTasks } from '../../../tests/support/farm';
import { deleteRecord, saveRecord } from '../records';
import { completeTask, snoozeTask } from './actions';

const summary = async (engine) => (await openTasks(engine)).map((it) => `${it.kind} ${it.showOn}`);
const addPlant = (engine, draft) =>
  saveRecord(engine, 'plant', { name: 'Basil', plantedOn: engine.today(), ...draft });
const addGoat = (engine) => saveRecord(engine, 'animal', { name: 'Clover', species: 'goat' });
const vaccinate = (engine, animal, draft) =>
  saveRecord(engine, 'healthEvent', {
    animalId: animal.id,
    type: 'vaccination',
    name: 'CD-T',
    date: engine.today(),
    ...draft,
  });

describe('watering', () => {
  test('case 3: watered late in the evening, it is due from midnight', async () => {
    const engine = await openFarm({
      today: '2027-03-20',
      time: '23:00',
      timeZone: 'America/Los_Angeles',
    });
    await addPlant(engine, { plantedOn: '2027-03-01', waterEveryDays: 1 });
    await completeTask(engine, (await openTasks(engine))[0]);
    const events = [];
    engine.subscribe((event) => events.push(event));
    engine.device.clock.set('2027-03-21', '00:00');
    expect(events).toContain('day');
    expect(await summary(engine)).toEqual([`water ${engine.today()}`]);
  });

  test('case 4: an interval across a clock change counts calendar days', async () => {
    const engine = await openFarm({
      today: '2027-03-27',
      time: '23:30',
      timeZone: 'Europe/Berlin',
    });
    await addPlant(engine, { waterEveryDays: 2 });
    expect(await summary(engine)).toEqual(['water 2027-03-29']);
  });

  test('case 6: a missed watering is one task, and the next counts from the real one', async () => {
    const engine = await openFarm();
    await addPlant(engine, { waterEveryDays: 7 });
    engine.device.clock.set('2027-04-29');
    expect(await summary(engine)).toEqual(['water 2027-04-23']);
    await completeTask(engine, (await openTasks(engine))[0]);
    expect(await summary(engine)).toEqual(['water 2027-05-06']);
  });

  test('case 7: two quick ticks log one watering, and undo takes it back', async () => {
    const engine = await openFarm();
    await addPlant(engine, { plantedOn: '2027-04-10', waterEveryDays: 2 });
    const [task] = await openTasks(engine);
    const [undo] = await Promise.all([completeTask(engine, task), completeTask(engine, task)]);
    expect(await engine.db.selectFrom('watering').selectAll().execute()).toHaveLength(1);
    await undo();
    expect(await summary(engine)).toEqual(['water 2027-04-12']);
  });
});

test('snooze moves a task past today or past its due date, and leaves the record', async () => {
  const engine = await openFarm();
  const plant = await addPlant(engine, {
    plantedOn: '2027-04-01',
    waterEveryDays: 2,
    harvestOn: '2027-04-20',
  });
  for (const task of await openTasks(engine)) await snoozeTask(engine, task);
  expect(await summary(engine)).toEqual(['water 2027-04-17', 'harvest 2027-04-21']);
  expect(await engine.db.selectFrom('plant').selectAll().execute()).toMatchObject([plant]);
  await saveRecord(engine, 'plant', { id: plant.id, archivedOn: engine.today() });
  expect(await summary(engine)).toEqual([]);
});

test('a harvest entry closes the harvest task, and deleting it reopens it', async () => {
  const engine = await openFarm();
  const plant = await addPlant(engine, { harvestOn: engine.today() });
  const entry = await saveRecord(engine, 'production', {
    type: 'crop',
    date: engine.today(),
    quantity: 1,
    unit: 'kg',
    plantId: plant.id,
  });
  expect(await summary(engine)).toEqual([]);
  await deleteRecord(engine, 'production', entry.id);
  expect(await summary(engine)).toEqual(['harvest 2027-04-16']);
});

test('a vaccination gives notice until it falls due, and a newer dose supersedes it', async () => {
  const engine = await openFarm();
  const goat = await addGoat(engine);
  await vaccinate(engine, goat, { nextDueOn: '2027-04-26' });
  expect(await summary(engine)).toEqual(['vaccinateSoon 2027-04-23', 'vaccinate 2027-04-26']);
  engine.device.clock.set('2027-04-26');
  expect(await summary(engine)).toEqual(['vaccinate 2027-04-26']);
  await vaccinate(engine, goat, { name: 'Rabies' });
  expect(await summary(engine)).toHaveLength(1);
  await vaccinate(engine, goat, { name: 'cd-t' });
  expect(await summary(engine)).toEqual([]);
});

test('records entered together are one task, which one tick closes', async () => {
  const engine = await openFarm();
  const visit = { date: '2027-04-20', time: '10:30', reason: 'Hooves', batchId: 'batch' };
  for (const goat of [await addGoat(engine), await addGoat(engine)]) {
    await saveRecord(engine, 'vetVisit', { ...visit, animalId: goat.id });
  }
  const tasks = await openTasks(engine);
  expect(tasks).toMatchObject([{ kind: 'vet', count: 2, time: '10:30', detail: 'Hooves' }]);
  await completeTask(engine, tasks[0]);
  expect(await summary(engine)).toEqual([]);
});

test('feeding is a task for each time of today, and stops while the animal is sold', async () => {
  const engine = await openFarm();
  const goat = await addGoat(engine);
  await saveRecord(engine, 'feeding', {
    animalId: goat.id,
    feed: 'Hay',
    amount: 1,
    unit: 'kg',
    times: '07:00 17:00',
  });
  const feeds = () => listFeedingTasks(engine.db, engine.today());
  await completeTask(engine, (await feeds())[0]);
  expect(await feeds()).toMatchObject([{ time: '17:00', subject: 'Clover', detail: 'Hay' }]);
  engine.device.clock.set('2027-04-17');
  await saveRecord(engine, 'animal', { id: goat.id, status: 'sold' });
  expect(await feeds()).toEqual([]);
  await saveRecord(engine, 'animal', { id: goat.id, status: 'healthy' });
  expect(await feeds()).toHaveLength(2);
});
