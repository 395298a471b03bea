import { departureBefore, listMovements } from '@/store/livestock/movements';
import { getRecord } from '@/store/records';
import { openFarm } from '../../../tests/support/farm';
import { saveAnimal } from './actions';
import { animalSoldBy, deleteMovement, editMovement, moveAnimals } from './movements';

let engine;
const move = (direction, date, sold = false) =>
  moveAnimals(engine, { animalIds: ['Ivy'], direction, date, sold });
const edit = (change) => saveAnimal(engine, { id: 'Ivy', ...change });

async function state() {
  const { status, leftOn } = await getRecord(engine.db, 'animal', 'Ivy');
  const movements = await listMovements(engine.db, 'Ivy');
  return [status, leftOn, ...movements.map((it) => `${it.direction} ${it.date}`).sort()];
}

beforeEach(async () => {
  engine = await openFarm();
  await edit({ name: 'Ivy', species: 'goat' });
});

describe('a sale with a departure', () => {
  let id;
  beforeEach(async () => {
    await move('departure', '2027-04-10', true);
    [{ id }] = await listMovements(engine.db, 'Ivy');
  });

  test.each([
    [{ status: 'sold', leftOn: '2027-03-01' }, ['sold', '2027-03-01', 'departure 2027-03-01']],
    [{ status: 'healthy', unsold: 'mistake' }, ['healthy', null]],
    [{ status: 'deceased', unsold: 'mistake' }, ['deceased', '2027-04-16']],
    [
      { status: 'healthy', unsold: 'cameBack' },
      ['healthy', null, 'arrival 2027-04-16', 'departure 2027-04-10'],
    ],
  ])('follows the change %j to the animal', async (change, expected) => {
    await edit(change);
    expect(await state()).toEqual(expected);
  });

  test('ends when the departure becomes an arrival', async () => {
    await editMovement(engine, { id, direction: 'arrival' });
    expect(await state()).toEqual(['healthy', null, 'arrival 2027-04-10']);
  });

  test('can be deleted with it', async () => {
    await deleteMovement(engine, id, { animalId: await animalSoldBy(engine.db, id), soldOn: null });
    expect(await state()).toEqual(['healthy', null]);
  });
});

describe('a return', () => {
  const sold = { animalId: 'Ivy', soldOn: '2027-04-10' };
  let id;
  beforeEach(async () => {
    await move('departure', '2027-04-10', true);
    await move('arrival', '2027-04-12');
    [{ id }] = await listMovements(engine.db, 'Ivy');
  });

  test('knows its departure while it is the last movement', async () => {
    expect(await departureBefore(engine.db, id)).toEqual({ animalId: 'Ivy', date: '2027-04-10' });
    await move('departure', '2027-04-13');
    expect(await departureBefore(engine.db, id)).toBeUndefined();
  });

  test('can be deleted so that the sale stands', async () => {
    await deleteMovement(engine, id, sold);
    expect(await state()).toEqual(['sold', '2027-04-10', 'departure 2027-04-10']);
  });

  test('can be dated before the sale, which then stands', async () => {
    await editMovement(engine, { id, date: '2027-03-12' }, sold);
    expect(await state()).toEqual([
      'sold',
      '2027-04-10',
      'arrival 2027-03-12',
      'departure 2027-04-10',
    ]);
  });
});

test('a return on the day of a sale that was only a status leaves both movements', async () => {
  await edit({ status: 'sold', leftOn: '2027-04-10' });
  await move('arrival', '2027-04-10');
  expect(await state()).toEqual(['healthy', null, 'arrival 2027-04-10', 'departure 2027-04-10']);
});

test('a sale cannot be dated before the arrival', async () => {
  await move('arrival', '2027-04-01');
  await expect(move('departure', '2026-04-10', true)).rejects.toThrow('arrived after');
  await move('departure', '2027-04-10', true);
  await expect(edit({ status: 'sold', leftOn: '2026-04-10' })).rejects.toThrow('leftOn');
});
