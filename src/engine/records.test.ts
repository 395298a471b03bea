import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import { barStarts, chartsOf } from '@/core/production-chart';
import { listNamed } from '@/store/named';
import { sumBars } from '@/store/totals/queries';
import { getRecord } from '@/store/records';
import { openFarm } from '../../tests/support/farm';
import { deleteAnimal, saveAnimal } from './animals/actions';
import { eraseEverything } from './erase';
import { exportAll } from './export';
import { addPhoto } from './photos';
import { savePlant, waterNow } from './plants/actions';
import { saveProduction } from './production';
import { saveRecord, saveSettings } from './records';

const addPlant = (engine, name, more?) =>
  savePlant(engine, { name, plantedOn: '2027-04-01', ...more });
const addDoe = (engine, name, more?) =>
  saveAnimal(engine, { name, species: 'goat', sex: 'female', ...more });
const addMilk = (engine, quantity, unit, more?) =>
  saveProduction(engine, { type: 'milk', date: engine.today(), quantity, unit, ...more });
const found = async (engine, query) =>
  (await listNamed(engine.db, { kind: 'plant', query })).map((it) => it.label);

async function exported(engine, name) {
  await exportAll(engine);
  return strFromU8(unzipSync([...engine.device.files.shared.values()][0])[name]);
}

test.each(['Africa/Johannesburg', 'America/Los_Angeles'])(
  'case 1: a birth date in %s',
  async (timeZone) => {
    const engine = await openFarm({ timeZone });
    await addDoe(engine, 'Clover', { birthDate: '2019-01-01' });
    expect(await exported(engine, 'animal.csv')).toContain(',2019-01-01,');
  },
);

test('case 2: the future is judged by the local date', async () => {
  const engine = await openFarm({ time: '08:00', timeZone: 'Pacific/Auckland' });
  expect(await addMilk(engine, 1, 'L')).toMatchObject({ date: '2027-04-16' });
  await expect(addMilk(engine, 1, 'L', { date: '2027-04-17' })).rejects.toThrow('future');
  await expect(addMilk(engine, -1, 'L')).rejects.toThrow('greater than 0');
});

test('case 13: stored units stay, and charts keep volume and mass apart', async () => {
  const engine = await openFarm();
  const entry = await addMilk(engine, 10, 'lb');
  await saveSettings(engine, { units: 'metric' });
  expect(await saveProduction(engine, entry)).toMatchObject({ quantity: 10, unit: 'lb' });
  await addMilk(engine, 1, 'gal');
  await addMilk(engine, 1, 'L', { date: '2026-05-01' });
  const starts = barStarts('year', engine.today());
  const charts = chartsOf(
    await sumBars(engine.db, 'milk', 'year', engine.today()),
    starts,
    'metric',
  );
  expect(charts.map((it) => `${it.total.toFixed(4)} ${it.unit}`)).toEqual([
    '4.7854 L',
    '4.5359 kg',
  ]);
});

test('cases 14 and 15: names are found and exported as text', async () => {
  const engine = await openFarm();
  const odd = ["O'Malley", 'Kräuter', '=1+1', '<b>Bo</b>', '100%_'];
  for (const name of ['Limón', 'İncir', 'Ispanak', 'A potato', 'Potato', 'Row 10', 'Row 2', ...odd])
    await addPlant(engine, name);
  const expected = {
    limon: ['Limón'],
    incir: ['İncir'],
    ıspanak: ['Ispanak'],
    potato: ['Potato', 'A potato'],
    row: ['Row 2', 'Row 10'],
    '%': ['100%_'],
  };
  for (const [query, names] of Object.entries(expected))
    expect(await found(engine, query)).toEqual(names);
  for (const name of odd) expect(await found(engine, name)).toEqual([name]);
  expect(await exported(engine, 'plant.csv')).toContain(",'=1+1,");
});

test('case 17: a record holds a photo’s name, never its path', async () => {
  const engine = await openFarm();
  await expect(addPlant(engine, 'Basil', { photo: 'file:///old/a.jpg' })).rejects.toThrow('photo');
  const { photo } = await addPlant(engine, 'Basil', {
    photo: await addPhoto(engine, new Uint8Array([1])),
  });
  expect(await engine.photos.read(photo)).toEqual(new Uint8Array([1]));
});

test('the family rules hold in both directions and over every generation', async () => {
  const engine = await openFarm();
  const first = await addDoe(engine, 'First', { birthDate: '2010' });
  let last = first;
  for (let index = 0; index < 12; index++)
    last = await addDoe(engine, `Doe ${index}`, { motherId: last.id });
  await expect(saveAnimal(engine, { id: first.id, motherId: last.id })).rejects.toThrow(
    'own ancestor',
  );
  await expect(saveAnimal(engine, { id: first.id, sex: 'male' })).rejects.toThrow('a parent of');
  await expect(
    addDoe(engine, 'Old', { motherId: first.id, birthDate: '2009-12-31' }),
  ).rejects.toThrow('born after');
  expect(await getRecord(engine.db, 'animal', first.id)).toEqual(first);
});

test('a deleted animal leaves its name on treatments and production', async () => {
  const engine = await openFarm();
  const doe = await addDoe(engine, 'Clover', { tag: '0412' });
  const kid = await addDoe(engine, 'Kid', { motherId: doe.id });
  const milk = await addMilk(engine, 2, 'L', { animalId: doe.id });
  const event = await saveRecord(engine, 'healthEvent', {
    animalId: doe.id,
    type: 'treatment',
    name: 'Drench',
    date: '2027-04-01',
  });
  await deleteAnimal(engine, doe);
  expect(await getRecord(engine.db, 'animal', kid.id)).toMatchObject({ motherId: null });
  expect(await getRecord(engine.db, 'production', milk.id)).toMatchObject({
    sourceName: 'Clover (0412)',
  });
  expect(await getRecord(engine.db, 'healthEvent', event.id)).toMatchObject({
    animalName: 'Clover',
    animalTag: '0412',
  });
});

test('a failed save changes nothing', async () => {
  const engine = await openFarm();
  engine.device.sqlite.beforeStatement = (sql) => {
    if (sql.startsWith('insert into plant')) throw new Error('disk is full');
  };
  await expect(addPlant(engine, 'Basil', { location: 'Balcony' })).rejects.toThrow('disk is full');
  expect(await engine.db.selectFrom('bed').selectAll().execute()).toEqual([]);
});

test('erasing leaves no text in the database file, and no photo', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'farm-'));
  const engine = await openFarm({ folder });
  const fileText = () => readFileSync(join(folder, 'farm.db'), 'latin1');
  await addPlant(engine, 'Mandrake', { photo: await addPhoto(engine, new Uint8Array([1])) });
  expect(fileText()).toMatch(/mandrake/i);
  await eraseEverything(engine);
  expect(fileText()).not.toMatch(/mandrake/i);
  expect(await engine.photos.list()).toEqual([]);
  await engine.close();
  rmSync(folder, { recursive: true });
});

test('case 7: watered twice at once is one watering, which either undo removes', async () => {
  const engine = await openFarm();
  const { id } = await addPlant(engine, 'Basil');
  const waterings = () => engine.db.selectFrom('watering').selectAll().execute();
  const [, undo] = await Promise.all([waterNow(engine, id), waterNow(engine, id)]);
  expect(await waterings()).toHaveLength(1);
  await undo();
  expect(await waterings()).toEqual([]);
});
