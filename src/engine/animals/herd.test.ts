import { addDays } from '@/core/days';
import { readAnimals } from '@/store/herd';
import { readFlock } from '@/store/livestock/flocks';
import { listGroups } from '@/store/livestock/groups';
import { listMovements } from '@/store/livestock/movements';
import { milkingStops } from '@/store/livestock/rounds';
import { listWeights } from '@/store/livestock/weights';
import { listAnimals, matchingIds } from '@/store/named';
import { getRecord } from '@/store/records';
import { openFarm, openTasks } from '../../../tests/support/farm';
import { recordBirth } from '../breeding/birth';
import { Cancelled, startJob } from '../job';
import { saveProduction } from '../production';
import { saveRecord } from '../records';
import { saveAnimal } from './actions';
import { changeForAnimals, holdSelection, saveForAnimals } from './batch';
import { deleteFlockChange, saveFlockChange } from './flocks';
import { deleteGroup, moveToGroup, saveGroup } from './groups';
import { editMovement, moveAnimals } from './movements';
import { keepMilk, keepWeight, startRound } from './rounds';

const today = '2027-04-16';

async function farmOf(count, species = 'goat') {
  const engine = await openFarm();
  const ids = Array.from({ length: count }, (_, index) => `a${index + 1}`);
  const drafts = ids.map((id) => ({ id, name: `Doe ${id.slice(1)}`, species, sex: 'female' }));
  await engine.write((changes) => changes.saveAll('animal', drafts));
  return { engine, db: engine.db, ids };
}

const rowsOf = (db, table) => db.selectFrom(table).selectAll().execute();
const booster = { type: 'vaccination', name: 'CD-T', date: today, nextDueOn: '2028-04-16' };

test('5,000 animals vaccinated together are one task, and one undo takes it all back', async () => {
  const { engine, db, ids } = await farmOf(5000);
  const who = await holdSelection(engine, await matchingIds(db, { kind: 'animal', gone: false }));
  const animals = await readAnimals(db, who);
  expect(animals.ids).toEqual(ids);
  const undo = await engine.writeUndoable((it) =>
    saveForAnimals(it, 'healthEvent', booster, animals.ids),
  );
  const due = (await openTasks(engine)).filter((it) => it.kind === 'vaccinate');
  expect(due).toMatchObject([{ count: 5000 }]);
  expect((await readAnimals(db, { after: due[0].refId })).ids).toHaveLength(5000);
  await undo();
  expect(await rowsOf(db, 'healthEvent')).toEqual([]);
  expect(await openTasks(engine)).toEqual([]);
}, 120_000);

test('a change to many animals tells how far it is, and a cancel leaves nothing', async () => {
  const { engine, db, ids } = await farmOf(1000);
  const control = new AbortController();
  const shares = [];
  const job = startJob(control.signal, (it) => shares.push(it) === 3 && control.abort());
  const sale = { animalIds: ids, direction: 'departure', sold: true, date: today };
  await expect(moveAnimals(engine, sale, job)).rejects.toBeInstanceOf(Cancelled);
  expect([shares, await rowsOf(db, 'movement')]).toEqual([[0, 0.125, 0.25], []]);
});

test('a link to an older selection names no animals, and a form for none is refused', async () => {
  const { engine, db } = await farmOf(3);
  const older = await holdSelection(engine, ['a1', 'a2']);
  await holdSelection(engine, ['a2', 'a3']);
  expect((await readAnimals(db, older)).ids).toEqual([]);
  await expect(
    engine.write((it) => saveForAnimals(it, 'healthEvent', booster, [])),
  ).rejects.toThrow('animalIds');
});

test('a group is found by its name, counts who is still there, and leaves its name on production', async () => {
  const { engine, db, ids } = await farmOf(3);
  await moveToGroup(engine, ['a1'], 'Milkers');
  await moveToGroup(engine, ids, ' milkers ');
  await saveAnimal(engine, { id: 'a3', status: 'sold' });
  const groups = await listGroups(db, null);
  expect(groups).toMatchObject([{ name: 'Milkers', animals: 2 }]);
  const groupId = groups[0].id;
  expect((await readAnimals(db, { groupId })).ids).toEqual(['a1', 'a2']);
  await expect(saveGroup(engine, { name: 'MILKERS' })).rejects.toThrow('Another group');

  const undo = await moveToGroup(engine, ['a1'], 'Dry');
  await undo();
  expect(await listGroups(db, null)).toEqual(groups);

  await saveRecord(engine, 'production', {
    groupId,
    type: 'milk',
    date: today,
    quantity: 9,
    unit: 'L',
  });
  await deleteGroup(engine, groupId);
  expect(await rowsOf(db, 'production')).toMatchObject([{ groupId: null, sourceName: 'Milkers' }]);
  expect(await listAnimals(db, { gone: false })).toMatchObject([
    { groupName: null },
    { groupName: null },
  ]);
});

test('a flock counts its gains and losses, and can never have had fewer than none', async () => {
  const engine = await openFarm();
  const hens = { name: 'Hens', species: 'chicken', isFlock: true };
  await expect(saveAnimal(engine, { ...hens, head: null })).rejects.toThrow('head');
  const { id } = await saveAnimal(engine, { ...hens, head: 200, arrivedOn: '2027-04-01' });
  const [start] = await rowsOf(engine.db, 'flockChange');
  const loss = { animalId: id, reason: 'died', date: '2027-04-10', head: 20 };
  await saveFlockChange(engine, loss);
  await expect(saveFlockChange(engine, { ...loss, head: 181 })).rejects.toThrow('lost more');
  await expect(saveFlockChange(engine, { ...loss, date: '2027-03-31' })).rejects.toThrow(
    'lost more',
  );
  await expect(deleteFlockChange(engine, start.id)).rejects.toThrow('lost more');
  await saveRecord(engine, 'production', {
    animalId: id,
    type: 'eggs',
    date: today,
    quantity: 153,
    unit: 'count',
  });
  expect(await readFlock(engine.db, id, today)).toEqual({ head: 180, layingRate: 0.85 });
  expect(await listAnimals(engine.db, {})).toMatchObject([{ head: 180 }]);
});

test('an emptied flock is neither fed nor treated until it is stocked again', async () => {
  const engine = await openFarm();
  const { id: animalId } = await saveAnimal(engine, {
    name: 'Hens',
    species: 'chicken',
    isFlock: true,
    head: 20,
  });
  await saveRecord(engine, 'feeding', {
    animalId,
    feed: 'Mash',
    amount: 2,
    unit: 'kg',
    times: '07:00',
    active: true,
  });
  await saveRecord(engine, 'healthEvent', { animalId, ...booster });
  await saveRecord(engine, 'healthEvent', {
    animalId,
    type: 'treatment',
    name: 'Wormer',
    date: today,
    doseCount: 2,
  });
  await saveRecord(engine, 'customTask', { animalId, title: 'Clean the coop', dueOn: today });
  const care = async () => [
    (await rowsOf(engine.db, 'feedingTime')).length,
    ...(await openTasks(engine)).map((it) => it.kind),
  ];
  const stocked = [1, 'custom', 'dose', 'vaccinateSoon', 'vaccinate'];
  expect(await care()).toEqual(stocked);
  await saveFlockChange(engine, { animalId, reason: 'slaughtered', date: today, head: 20 });
  expect(await care()).toEqual([0, 'custom']);
  await saveFlockChange(engine, { animalId, reason: 'bought', date: today, head: 5 });
  expect(await care()).toEqual(stocked);
});

test('a sale is a departure and a status, which its undo, its date and a return all keep in step', async () => {
  const { engine, db, ids } = await farmOf(2);
  const sale = {
    animalIds: ids,
    direction: 'departure',
    sold: true,
    date: '2027-04-10',
    holding: 'Hill Farm',
  };
  await (
    await moveAnimals(engine, sale)
  )();
  expect(await listMovements(db, null)).toEqual([]);
  expect(await listAnimals(db, { gone: false })).toHaveLength(2);

  await moveAnimals(engine, sale);
  const [departure] = await listMovements(db, 'a1');
  await editMovement(engine, { id: departure.id, date: '2027-04-09' });
  expect(await getRecord(db, 'animal', 'a1')).toMatchObject({
    status: 'sold',
    leftOn: '2027-04-09',
  });

  await moveAnimals(engine, { animalIds: ['a1'], direction: 'arrival', date: today });
  await moveAnimals(engine, { animalIds: ['a2'], direction: 'arrival', date: '2026-01-01' });
  expect(await listAnimals(db, { gone: false })).toMatchObject([{ id: 'a1', status: 'healthy' }]);

  await saveAnimal(engine, { id: 'a1', birthDate: '2025-03-01' });
  await expect(moveAnimals(engine, { ...sale, date: '2025-02-01' })).rejects.toThrow('date');
});

describe('the milking round', () => {
  const slot = (date, milking = 'morning') => ({ date, milking });
  const stopsOf = async (db, at, everyFemale = false) =>
    (await milkingStops(db, { groupId: null, everyFemale }, at, 'L')).stops.map((it) => [
      it.id,
      it.kept,
    ]);

  test('keeps one entry for each milking, and an interrupted first round still lists everyone', async () => {
    const { engine, db } = await farmOf(3);
    const round = startRound(engine, keepMilk(slot(today), 'L'));
    await round.keep('a1', 24);
    await round.keep('a1', 2.4);
    await round.keep('a2', 1);
    await round.keep('a2', 0);
    await startRound(engine, keepMilk(slot(today, 'evening'), 'L')).keep('a1', 1.6);
    expect(await stopsOf(db, slot(today))).toEqual([
      ['a1', 2.4],
      ['a2', null],
      ['a3', null],
    ]);
    expect(await rowsOf(db, 'dayTotal')).toMatchObject([{ parts: 4e9, entries: 2 }]);
    await round.undo();
    expect(await rowsOf(db, 'production')).toMatchObject([{ milking: 'evening', quantity: 1.6 }]);
  });

  test('lists who was milked lately or has just given birth, and dry females on request', async () => {
    const { engine, db } = await farmOf(4);
    await startRound(engine, keepMilk(slot(addDays(today, -1)), 'L')).keep('a1', 2);
    await startRound(engine, keepMilk(slot(addDays(today, -15)), 'L')).keep('a2', 2);
    await saveAnimal(engine, {
      name: 'Kid',
      species: 'goat',
      sex: 'male',
      motherId: 'a3',
      birthDate: today,
    });
    expect((await stopsOf(db, slot(today))).map(([id]) => id)).toEqual(['a1', 'a3']);
    expect(await stopsOf(db, slot(today), true)).toHaveLength(4);
  });

  test('marks the milk of a treated animal as withheld, also when the number is corrected', async () => {
    const { engine, db } = await farmOf(1);
    await saveRecord(engine, 'healthEvent', {
      animalId: 'a1',
      type: 'treatment',
      name: 'Pen',
      date: today,
      milkWithdrawalDays: 3,
    });
    const round = startRound(engine, keepMilk(slot(today), 'L'));
    await round.keep('a1', 2);
    await round.keep('a1', 3);
    expect(await rowsOf(db, 'production')).toMatchObject([{ quantity: 3, withheld: true }]);
  });
});

test('each weight knows the one before it, across a page', async () => {
  const { engine, db } = await farmOf(1);
  await startRound(engine, keepWeight('2027-04-06', 'kg')).keep('a1', 10);
  await startRound(engine, keepWeight(today, 'kg')).keep('a1', 12);
  expect(await listWeights(db, 'a1', undefined, 1)).toMatchObject([
    { weight: 12, earlier: { weight: 10 } },
  ]);
});

test('the first round lists no young, and no animal leaves before it was born', async () => {
  const { engine, db } = await farmOf(1);
  const kid = { name: 'Kid', species: 'goat', birthDate: '2027-04-02' };
  await saveAnimal(engine, { ...kid, motherId: 'a1' });
  const everyone = { groupId: null, everyFemale: true };
  const { stops } = await milkingStops(db, everyone, { date: today, milking: 'morning' }, 'L');
  expect(stops.map((it) => it.label)).toEqual(['Doe 1']);
  await expect(
    saveAnimal(engine, { ...kid, status: 'sold', leftOn: '2027-04-01' }),
  ).rejects.toMatchObject({ problems: [{ field: 'leftOn' }] });
});

test('nothing is dated before its animal’s birth, and a year alone starts on 1 January', async () => {
  const { engine, db } = await farmOf(2);
  const write = (work) => (date) => engine.write((changes) => work(changes, date));
  const milk = { type: 'milk', quantity: 1, unit: 'L', animalId: 'a2' };
  const dose = await saveRecord(engine, 'healthEvent', { ...booster, animalId: 'a2' });
  const ways = [
    write((it, date) => saveForAnimals(it, 'healthEvent', { ...booster, date }, ['a1', 'a2'])),
    write((it, date) => changeForAnimals(it, 'healthEvent', { date }, [dose.id])),
    write((it, date) => saveForAnimals(it, 'breeding', { type: 'mating', date }, ['a2'])),
    write((it, date) => keepWeight(date, 'kg')(it, 'a2', 3)),
    write((it, date) => keepMilk({ date, milking: 'morning' }, 'L')(it, 'a2', 3)),
    (date) => saveProduction(engine, { ...milk, date }),
    (date) => recordBirth(engine, { animalId: 'a2', count: 0, date }),
    (date) => moveAnimals(engine, { animalIds: ['a2'], direction: 'arrival', date }),
  ];
  await saveAnimal(engine, { id: 'a2', birthDate: '2026' });
  for (const save of ways)
    await expect(save('2025-12-31')).rejects.toMatchObject({
      problems: [{ field: 'date', message: { values: { name: 'Doe 2' } } }],
    });
  expect(await rowsOf(db, 'healthEvent')).toMatchObject([{ date: today }]);
  for (const save of ways) await save('2026-01-01');
  expect(await rowsOf(db, 'healthEvent')).toHaveLength(3);
});

test('a male cannot be pregnant', async () => {
  const { engine } = await farmOf(1);
  await saveAnimal(engine, { id: 'a1', status: 'pregnant' });
  await expect(saveAnimal(engine, { id: 'a1', sex: 'male' })).rejects.toMatchObject({
    problems: [{ field: 'status' }],
  });
});
