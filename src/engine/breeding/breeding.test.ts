import { listBreeding } from '@/store/breeding';
import { getRecord } from '@/store/records';
import { openFarm, openTasks } from '../../../tests/support/farm';
import { deleteAnimal, saveAnimal } from '../animals/actions';
import { saveForAnimals } from '../animals/batch';
import { recordBirth } from './birth';
import { followBirth, removeSteps } from './correction';
import { describePair, inbreedingOf, rankSires } from './pairing';
import { settleSteps } from './steps';

async function openHerd() {
  const engine = await openFarm();
  const add = (id, sex, more = {}) =>
    saveAnimal(engine, { id, name: id, species: 'goat', sex, ...more });
  await add('Clover', 'female', { breed: 'Saanen' });
  await add('Fern', 'female');
  await add('Rex', 'male');
  const step = (draft, ids = ['Clover']) =>
    engine.write(async (changes) =>
      settleSteps(changes, await saveForAnimals(changes, 'breeding', draft, ids)),
    );
  const tasks = async () => (await openTasks(engine)).map((it) => `${it.kind} ${it.showOn}`);
  const animals = () => engine.db.selectFrom('animal').selectAll().orderBy('id').execute();
  const status = async () => (await getRecord(engine.db, 'animal', 'Clover')).status;
  return { engine, add, step, tasks, animals, status };
}

test("a mating reminds of heat and birth by the species' figures, until a check says otherwise", async () => {
  const { step, tasks, status } = await openHerd();
  await step({ type: 'mating', date: '2027-04-01', sireId: 'Rex' });
  expect(await tasks()).toEqual(['heat 2027-04-22', 'birth 2027-08-29']);
  await step({ type: 'insemination', date: '2027-04-10', termDays: 145, cycleDays: 19 });
  expect(await tasks()).toEqual(['heat 2027-04-29', 'birth 2027-09-02']);
  await step({ type: 'pregnant', date: '2027-04-15' });
  expect([await tasks(), await status()]).toEqual([['birth 2027-09-02'], 'pregnant']);
  await step({ type: 'notPregnant', date: '2027-04-16' });
  expect([await tasks(), await status()]).toEqual([[], 'healthy']);
});

test('dams mated together share their tasks, and a sold one leaves them', async () => {
  const { engine, step } = await openHerd();
  await step({ type: 'mating', date: '2027-04-01' }, ['Clover', 'Fern']);
  expect(await openTasks(engine)).toMatchObject([{ count: 2 }, { count: 2 }]);
  await saveAnimal(engine, { id: 'Fern', status: 'sold' });
  expect(await openTasks(engine)).toMatchObject([{ count: 1 }, { count: 1 }]);
});

test('a male is no dam, and a female no sire', async () => {
  const { step } = await openHerd();
  const mating = { type: 'mating', date: '2027-04-01' };
  await expect(step(mating, ['Rex'])).rejects.toThrow('animalIds');
  await expect(step({ ...mating, sireId: 'Fern' })).rejects.toThrow('sireId');
});

test('a birth creates the young with their parents, and one undo takes it all back', async () => {
  const { engine, step, tasks, animals, status } = await openHerd();
  await step({ type: 'mating', date: '2026-11-17', sireId: 'Rex' });
  await step({ type: 'pregnant', date: '2027-01-10' });
  const before = await animals();
  const birth = { animalId: 'Clover', sireId: 'Rex', date: '2027-04-16', count: 2 };
  await expect(
    recordBirth(engine, { ...birth, young: [{}, { name: 'x'.repeat(41) }] }),
  ).rejects.toThrow('young.1.name');
  expect(await animals()).toEqual(before);

  const undo = await recordBirth(engine, { ...birth, young: [{ name: 'Hazel', sex: 'female' }] });
  const born = { motherId: 'Clover', fatherId: 'Rex', birthDate: '2027-04-16', breed: 'Saanen' };
  expect((await animals()).filter((it) => it.motherId)).toMatchObject([
    { ...born, name: 'Hazel', sex: 'female' },
    { ...born, name: 'Clover 2027-2', sex: 'unknown' },
  ]);
  expect([await tasks(), await status()]).toEqual([[], 'healthy']);
  await undo();
  expect([await animals(), await tasks()]).toEqual([before, ['birth 2027-04-16']]);
});

test("clutches overlap, and a hatch closes only its own and adds to the flock's count", async () => {
  const { engine, add, step, tasks } = await openHerd();
  await add('Hens', 'unknown', { species: 'chicken', isFlock: true });
  for (const date of ['2027-03-26', '2027-03-28']) await step({ type: 'eggsSet', date }, ['Hens']);
  expect(await tasks()).toEqual(['hatch 2027-04-16', 'hatch 2027-04-18']);
  await recordBirth(engine, { animalId: 'Hens', date: '2027-04-16', count: 40 });
  expect(await tasks()).toEqual(['hatch 2027-04-18']);
  expect(await engine.db.selectFrom('flockChange').selectAll().execute()).toMatchObject([
    { reason: 'hatched', head: 40 },
  ]);
});

async function correctBirth(engine, change) {
  const [before] = await engine.db.selectFrom('breeding').selectAll().execute();
  await engine.write(async (changes) =>
    followBirth(changes, before, await changes.save('breeding', { ...before, ...change })),
  );
}

test('a corrected birth corrects its young, and the next of the year are numbered on', async () => {
  const { engine, add, animals } = await openHerd();
  await add('Ash', 'male');
  await recordBirth(engine, { animalId: 'Clover', date: '2027-01-13', count: 1, sireId: 'Ash' });
  await correctBirth(engine, { date: '2027-01-12', sireId: 'Rex' });
  await recordBirth(engine, { animalId: 'Clover', date: '2027-04-16', count: 1 });
  expect((await animals()).filter((it) => it.motherId)).toMatchObject([
    { name: 'Clover 2027-1', birthDate: '2027-01-12', fatherId: 'Rex' },
    { name: 'Clover 2027-2', birthDate: '2027-04-16', fatherId: null },
  ]);
});

test('a corrected hatch corrects the flock’s gain', async () => {
  const { engine, add } = await openHerd();
  await add('Hens', 'unknown', { species: 'chicken', isFlock: true });
  await recordBirth(engine, { animalId: 'Hens', date: '2027-04-16', count: 80 });
  for (const count of [8, 0, 5]) {
    await correctBirth(engine, { count });
    const gains = await engine.db.selectFrom('flockChange').select('head').execute();
    expect(gains).toEqual(count ? [{ head: count }] : []);
  }
});

test('a birth corrected to more young adds them, and to fewer deletes none', async () => {
  const { engine, animals } = await openHerd();
  await recordBirth(engine, { animalId: 'Clover', date: '2027-04-16', count: 1, sireId: 'Rex' });
  for (const count of [2, 1, 2]) await correctBirth(engine, { count });
  expect((await animals()).filter((it) => it.motherId)).toMatchObject([
    { name: 'Clover 2027-1', fatherId: 'Rex' },
    { name: 'Clover 2027-2', fatherId: 'Rex' },
  ]);
});

async function removeLatest(engine, animalId) {
  const [{ id }] = await listBreeding(engine.db, animalId);
  await engine.write((changes) => removeSteps(changes, [id]));
}

test('a deleted hatch takes its gain with it, and its clutch is awaited again', async () => {
  const { engine, add, step, tasks } = await openHerd();
  await add('Hens', 'unknown', { species: 'chicken', isFlock: true });
  await step({ type: 'eggsSet', date: '2027-03-26' }, ['Hens']);
  await recordBirth(engine, { id: 'hatch', animalId: 'Hens', date: '2027-04-16', count: 10 });
  const hatch = await getRecord(engine.db, 'breeding', 'hatch');
  await engine.write(async (changes) =>
    followBirth(changes, hatch, await changes.save('breeding', { ...hatch, date: '2027-04-15' })),
  );
  expect(await tasks()).toEqual([]);
  await removeLatest(engine, 'Hens');
  expect(await tasks()).toEqual(['hatch 2027-04-16']);
  expect(await engine.db.selectFrom('flockChange').selectAll().execute()).toEqual([]);
});

test('the status follows the steps that are left', async () => {
  const { engine, step, status } = await openHerd();
  await step({ type: 'mating', date: '2026-11-17' });
  await step({ type: 'pregnant', date: '2027-01-10' });
  await recordBirth(engine, { animalId: 'Clover', date: '2027-04-16', count: 1 });
  await removeLatest(engine, 'Clover');
  expect(await status()).toBe('pregnant');
  await removeLatest(engine, 'Clover');
  expect(await status()).toBe('healthy');
});

test('a deleted sire leaves his name on his matings', async () => {
  const { engine, step } = await openHerd();
  await step({ type: 'mating', date: '2027-04-01', sireId: 'Rex' });
  await deleteAnimal(engine, await getRecord(engine.db, 'animal', 'Rex'));
  expect(await listBreeding(engine.db, 'Clover')).toMatchObject([{ sire: 'Rex' }]);
});

test('sires rank by the inbreeding of the young, and a son shows 25 % (case 19)', async () => {
  const { engine, add } = await openHerd();
  await add('Ash', 'male', { motherId: 'Clover' });
  await add('Ivy', 'female', { motherId: 'Clover' });
  await add('Bruno', 'male', { motherId: 'Ivy' });
  const ranked = await rankSires(engine.db, 'goat', ['Fern', 'Clover']);
  expect(ranked.map((it) => [it.id, it.coefficient, it.damId])).toEqual([
    ['Rex', 0, null],
    ['Bruno', 0.125, 'Clover'],
    ['Ash', 0.25, 'Clover'],
  ]);
  expect((await describePair(engine.db, 'Ivy', 'Ash')).shared).toEqual(['Clover']);
  expect(await inbreedingOf(engine.db, 'Clover', 'Ash')).toBe(0.25);
});
