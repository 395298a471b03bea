import { findBed, listBeds, listBedYears, plantingsBefore } from '@/store/beds';
import { listJournal } from '@/store/journal';
import { listOutside } from '@/store/outdoor-plants';
import { openFarm, openTasks } from '../../../tests/support/farm';
import { saveCustomTask } from '../tasks/custom';
import { savePlant } from './actions';
import { mergeBeds } from './beds';
import { deleteMove, saveMove } from './moves';

async function openGarden() {
  const engine = await openFarm();
  const tomato = { id: 'tomato', name: 'Tomato', speciesId: 'tomato', plantedOn: '2026-03-01' };
  await savePlant(engine, { ...tomato, location: 'Sill', cover: 'indoors' });
  const move = (location, date, id?) => saveMove(engine, { id, plantId: 'tomato', location, date });
  async function history(name) {
    const { id } = await findBed(engine.db, name);
    const rows = await listBedYears(engine.db, { bedId: id, today: engine.today() });
    return rows.map((it) => `${it.year} ${it.name} ${it.fromOn} ${it.toOn}`);
  }
  const before = async (name) =>
    (await plantingsBefore(engine.db, name, '2028-05-01', '')).map((it) => it.name);
  return { engine, move, history, before };
}

test('each bed keeps the time that a plant stood there, and its rotation knows', async () => {
  const { engine, move, history, before } = await openGarden();
  const outside = () =>
    listOutside(engine.db, { speciesIds: ['tomato'], nameKeys: [] }, engine.today());
  expect(await outside()).toEqual([]);
  await move('Bed A', '2026-05-15');
  expect(await outside()).toMatchObject([{ place: 'Bed A' }]);
  await move('Sill', '2026-10-01');
  expect(await history('Bed A')).toEqual(['2026 Tomato 2026-05-15 2026-10-01']);
  expect((await history('Sill')).sort()).toEqual([
    '2026 Tomato 2026-03-01 2026-05-15',
    '2026 Tomato 2026-10-01 null',
    '2027 Tomato 2026-10-01 null',
  ]);
  expect([await before('Bed A'), await before('Sill')]).toEqual([['Tomato'], []]);
  const journal = await listJournal(engine.db, { owner: 'plant', id: 'tomato' });
  expect(journal.map((it) => it.text)).toEqual(['Bed A', 'Sill', null]);
});

test('a corrected location leaves no history, and a move in the form does', async () => {
  const { engine, history } = await openGarden();
  await savePlant(engine, { id: 'tomato', location: 'Bed A' });
  await savePlant(engine, { id: 'tomato', location: 'Bed B', hasMoved: true });
  expect(await history('Sill')).toEqual([]);
  expect((await history('Bed A'))[0]).toBe('2027 Tomato 2026-03-01 2027-04-16');
  expect(await history('Bed B')).toEqual(['2027 Tomato 2027-04-16 null']);
});

test('planting, moves and archiving stay in order', async () => {
  const { engine, move } = await openGarden();
  const edit = (change) => savePlant(engine, { id: 'tomato', location: 'Bed B', ...change });
  await expect(move('Bed A', '2026-02-28')).rejects.toThrow('in that order');
  await expect(move('sill', '2026-05-15')).rejects.toThrow('another location');
  await move('Bed A', '2026-05-15', 'first');
  await move('Bed B', '2026-07-01');
  await expect(move('Bed A', '2026-06-30')).rejects.toThrow('in that order');
  await expect(move(undefined, '2026-07-02', 'first')).rejects.toThrow('in that order');
  await move(undefined, '2026-05-20', 'first');
  await expect(edit({ plantedOn: '2026-05-21' })).rejects.toThrow('plantedOn');
  await expect(edit({ archivedOn: '2026-06-30' })).rejects.toThrow('archivedOn');
  await edit({ plantedOn: '2026-05-20', archivedOn: '2026-07-01' });
});

test('a deleted move leaves the plant where it was', async () => {
  const { engine, move, history } = await openGarden();
  await move('Bed A', '2026-05-15', 'first');
  await move('Bed B', '2026-07-01', 'second');
  await deleteMove(engine, 'first');
  expect(await history('Sill')).toEqual(['2026 Tomato 2026-03-01 2026-07-01']);
  await deleteMove(engine, 'second');
  expect((await history('Sill'))[0]).toBe('2027 Tomato 2026-03-01 null');
  expect([await history('Bed A'), await history('Bed B')]).toEqual([[], []]);
});

test('a plan that was given up never grew there', async () => {
  const { engine, history, before } = await openGarden();
  const leek = { id: 'leek', name: 'Leek', location: 'Bed A' };
  await savePlant(engine, { ...leek, plantedOn: '2027-05-20' });
  expect([await history('Bed A'), await before('Bed A')]).toEqual([
    ['2027 Leek 2027-05-20 null'],
    [],
  ]);
  await savePlant(engine, { ...leek, archivedOn: engine.today() });
  expect([await history('Bed A'), await before('Bed A')]).toEqual([[], []]);
  const journal = await listJournal(engine.db, { owner: 'plant', id: 'leek' });
  expect(journal.map((it) => it.kind)).toEqual(['archived']);
});

test('two beds merge with their plants, history and tasks', async () => {
  const { engine, move, history } = await openGarden();
  await move('Bed A', '2026-05-15');
  await move('Sill', '2026-10-01');
  const kale = await savePlant(engine, {
    name: 'Kale',
    plantedOn: '2027-04-01',
    location: 'Bde A',
  });
  const other = await findBed(engine.db, 'Bed A');
  await saveCustomTask(engine, { title: 'Weed', dueOn: '2027-05-01', bedId: other.id });
  await mergeBeds(engine, kale.bedId, other);
  expect((await listBeds(engine.db, {})).map((it) => it.name)).toEqual(['Bed A', 'Sill']);
  expect(await history('Bed A')).toEqual([
    '2027 Kale 2027-04-01 null',
    '2026 Tomato 2026-05-15 2026-10-01',
  ]);
  expect(await openTasks(engine)).toMatchObject([{ detail: 'Weed', place: 'Bed A' }]);
});
