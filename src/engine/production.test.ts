import { changeOn } from '@/core/production-chart';
import { isGardenOnly, lastEntries, listProduction, usualLayer } from '@/store/production';
import { openFarm, openTasks } from '../../tests/support/farm';
import { deleteProduction, saveProduction } from './production';
import { deleteRecord, saveRecord } from './records';

const today = '2027-04-16';
const kinds = async (engine) => (await openTasks(engine)).map((it) => it.kind);

async function pick(harvestOn, more = {}) {
  const engine = await openFarm();
  await saveRecord(engine, 'plant', { id: 'p', name: 'Kale', plantedOn: '2027-03-01', harvestOn });
  const entry = { type: 'crop', plantId: 'p', date: today, quantity: 1, unit: 'kg' };
  await saveProduction(engine, { id: 'e', ...entry, finished: false, ...more });
  return engine;
}

test('a picking near the harvest date closes the task, until it is deleted', async () => {
  const engine = await pick('2027-04-30', { closesTask: true });
  expect(await kinds(engine)).toEqual([]);
  await deleteRecord(engine, 'production', 'e');
  expect(await kinds(engine)).toEqual(['harvest']);
});

test('a much earlier picking closes the task only if that was ticked off', async () => {
  expect(await kinds(await pick('2027-05-01'))).toEqual(['harvest']);
  expect(await kinds(await pick('2027-05-01', { closesTask: true }))).toEqual([]);
});

describe('deleting the picking that ended the year', () => {
  const dueAfter = async (engine) => {
    await deleteProduction(engine, 'e');
    return (await openTasks(engine)).map((it) => it.dueOn);
  };
  const endYear = () => pick('2027-04-20', { finished: 'thisYear' });

  test('brings this year’s harvest back', async () => {
    expect(await dueAfter(await endYear())).toEqual(['2027-04-20']);
  });

  test('keeps next year’s while the season has another picking', async () => {
    const engine = await endYear();
    await saveProduction(engine, {
      type: 'crop',
      plantId: 'p',
      date: '2027-04-10',
      quantity: 1,
      unit: 'kg',
    });
    expect(await dueAfter(engine)).toEqual(['2028-04-20']);
  });

  test('keeps a date that was chosen since', async () => {
    const engine = await endYear();
    await saveRecord(engine, 'plant', { id: 'p', harvestOn: '2028-05-01' });
    expect(await dueAfter(engine)).toEqual(['2028-05-01']);
  });
});

test('defaults come from the latest day, not from old rows that were added last', async () => {
  const engine = await openFarm();
  await saveProduction(engine, { type: 'milk', date: today, quantity: 11, unit: 'L' });
  await saveProduction(engine, { type: 'milk', date: '2027-01-01', quantity: 12, unit: 'kg' });
  await saveProduction(engine, { type: 'wool', date: '2027-02-01', quantity: 2, unit: 'lb' });
  expect((await lastEntries(engine.db)).map((it) => `${it.type} ${it.unit}`)).toEqual([
    'milk L',
    'wool lb',
  ]);
});

test('eggs go to the only birds, or to those of the last entry while they are there', async () => {
  const engine = await openFarm();
  const add = (id, species, more = {}) =>
    saveRecord(engine, 'animal', { id, name: id, species, ...more });
  await add('doe', 'goat');
  await add('cock', 'chicken', { sex: 'male' });
  await add('hens', 'chicken', { isFlock: true });
  expect(await usualLayer(engine.db, null)).toBe('hens');
  await add('ducks', 'duck');
  expect(await usualLayer(engine.db, null)).toBeUndefined();
  expect(await usualLayer(engine.db, 'ducks')).toBe('ducks');
  await add('ducks', 'duck', { status: 'sold' });
  expect(await usualLayer(engine.db, 'ducks')).toBeUndefined();
});

test('a farm is a garden while it has plants, and neither animals nor their produce', async () => {
  expect(await isGardenOnly((await openFarm()).db)).toBe(false);
  const engine = await pick(null);
  expect(await isGardenOnly(engine.db)).toBe(true);
  await saveProduction(engine, { type: 'eggs', date: today, quantity: 3, unit: 'count' });
  expect(await isGardenOnly(engine.db)).toBe(false);
});

test('animals of one name are told apart by their tags', async () => {
  const engine = await openFarm();
  for (const [name, tag] of [
    ['Alma', '01'],
    ['Alma', '02'],
    ['Berta', '03'],
  ]) {
    await saveRecord(engine, 'animal', { id: tag, name, tag, species: 'cattle' });
    await saveProduction(engine, {
      type: 'milk',
      animalId: tag,
      date: today,
      quantity: 9,
      unit: 'L',
    });
  }
  const sources = (await listProduction(engine.db, null)).map((it) => it.source);
  expect(sources).toEqual(['Berta', 'Alma (02)', 'Alma (01)']);
});

test('a steady yield is no change, although today is not yet entered', () => {
  const week = (last) => ({ values: [...Array(6).fill(95), last], total: 570 + last });
  expect(changeOn(week(0), week(95), 'week')).toBe(0);
  expect(changeOn(week(95), { values: Array(7).fill(0), total: 0 }, 'week')).toBeNull();
});
