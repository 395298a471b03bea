import { strFromU8 } from 'fflate';
import { listAnimals } from '@/store/named';
import { searchNotes } from '@/store/notes';
import { listProduction } from '@/store/production';
import { listFeedingTasks } from '@/store/tasks/feeding-queries';
import { openFarm, openTasks } from '../../tests/support/farm';
import { deleteAnimal, saveAnimal } from './animals/actions';
import { saveForAnimals } from './animals/batch';
import { exportCalendar } from './export/calendar';
import { deleteProduction, saveProduction } from './production';
import { saveRecord } from './records';
import { completeTask, snoozeTask } from './tasks/actions';
import { reopenFeeding } from './tasks/feeding';

const date = '2027-04-16';
const milk = { type: 'milk', quantity: 3, unit: 'L', date };
let engine, goats;

beforeEach(async () => {
  engine = await openFarm();
  goats = [];
  for (const id of ['DE0912', 'DE0913'])
    goats.push(
      await saveAnimal(engine, { id, tag: id, name: 'Bella', species: 'goat', groupName: 'Does' }),
    );
});

const vaccinate = (nextDueOn) =>
  engine.write((changes) =>
    saveForAnimals(changes, 'healthEvent', { type: 'vaccination', name: 'CD-T', date, nextDueOn }, [
      'DE0912',
      'DE0913',
    ]),
  );

test('deleting an early harvest brings its task back', async () => {
  const { id } = await saveRecord(engine, 'plant', {
    name: 'Leek',
    plantedOn: date,
    harvestOn: '2027-06-10',
  });
  const entry = await saveProduction(engine, {
    ...milk,
    type: 'crop',
    unit: 'kg',
    plantId: id,
    closesTask: true,
  });
  expect(await openTasks(engine)).toEqual([]);
  await deleteProduction(engine, entry.id);
  expect(await openTasks(engine)).toMatchObject([{ kind: 'harvest' }]);
});

test('the entries of deleted namesakes stay apart', async () => {
  for (const goat of goats) {
    await saveProduction(engine, { ...milk, animalId: goat.id });
    await deleteAnimal(engine, goat);
  }
  const sources = (await listProduction(engine.db, null)).map((it) => it.source);
  expect(sources.sort()).toEqual(['Bella (DE0912)', 'Bella (DE0913)']);
});

test('a calendar event keeps its id when an animal of its batch is sold', async () => {
  async function exportedIds() {
    await exportCalendar(engine);
    return strFromU8([...engine.device.files.shared.values()].at(-1)).match(/^UID:.*/gm);
  }
  await vaccinate('2027-06-01');
  const ids = await exportedIds();
  await saveAnimal(engine, { id: 'DE0912', status: 'sold' });
  expect([ids.length, await exportedIds()]).toEqual([2, ids]);
});

test('the notice of a vaccination goes when it is snoozed to the day itself', async () => {
  await vaccinate('2027-04-17');
  await snoozeTask(engine, (await openTasks(engine))[0]);
  expect(await openTasks(engine)).toMatchObject([{ kind: 'vaccinate' }]);
});

test('a ration that joins a ticked time reopens it, and a changed amount does not', async () => {
  const hay = {
    animalId: 'DE0912',
    feed: 'Hay',
    amount: 1,
    unit: 'kg',
    times: '07:00',
    active: true,
  };
  await saveRecord(engine, 'feeding', hay);
  const open = () => listFeedingTasks(engine.db, date);
  await completeTask(engine, (await open())[0]);
  await engine.write((changes) => reopenFeeding(changes, hay, { ...hay, amount: 2 }));
  expect(await open()).toEqual([]);
  await engine.write((changes) => reopenFeeding(changes, {}, hay));
  expect(await open()).toHaveLength(1);
});

test('search finds a tag typed with spaces, and names the group of an entry', async () => {
  expect(await listAnimals(engine.db, { query: 'DE 09 12' })).toMatchObject([{ id: 'DE0912' }]);
  await saveProduction(engine, { ...milk, groupId: goats[0].groupId, note: 'Frothy' });
  expect(await searchNotes(engine.db, 'froth')).toMatchObject([{ subject: 'Does' }]);
});

test('search finds words in any order, and a medicine by its name', async () => {
  for (const name of ['Red Rose', 'Cow 2', 'Cow 12'])
    await saveAnimal(engine, { name, species: 'goat' });
  const labels = async (query) => (await listAnimals(engine.db, { query })).map((it) => it.label);
  expect([await labels('rose red'), await labels('cow 2')]).toEqual([['Red Rose'], ['Cow 2']]);

  const shot = { animalId: goats[0].id, type: 'vaccination', name: 'Bovilis BVD', date };
  await saveRecord(engine, 'healthEvent', { ...shot, notes: 'Bovilis, left side' });
  await saveRecord(engine, 'healthEvent', shot);
  await saveRecord(engine, 'healthEvent', { ...shot, name: 'Heptavac' });
  const found = await searchNotes(engine.db, 'bovil');
  expect(found.map((it) => it.text).sort()).toEqual([
    'Bovilis BVD',
    'Bovilis BVD · Bovilis, left side',
  ]);
  expect(await searchNotes(engine.db, 'bovil', found[0])).toEqual([found[1]]);
});
