import { getRecord } from '@/store/records';
import { openFarm } from '../../../tests/support/farm';
import { deleteAnimal } from '../animals/actions';
import { saveForAnimals } from '../animals/batch';
import { Cancelled, startJob } from '../job';
import { animalSheet } from './animal-sheet';
import { herdRegister } from './herd-register';
import { medicineBook } from './medicine-book';

const year = { from: '2027-01-01', to: '2027-03-31', species: null };
const textOf = ({ html }) =>
  html
    .replace(/<style>.*<\/style>/s, '')
    .replace(/<[^>]*>/g, ' ')
    .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code))
    .replace(/\s+/g, ' ');

async function openHerd(animals) {
  const engine = await openFarm();
  const drafts = animals.map((it, index) => ({ id: `a${index}`, species: 'goat', ...it }));
  await engine.write((changes) => changes.saveAll('animal', drafts));
  const treat = (event, ids = drafts.map((it) => it.id)) =>
    engine.write((changes) =>
      saveForAnimals(
        changes,
        'healthEvent',
        { type: 'treatment', name: 'Penicillin', date: '2027-02-01', ...event },
        ids,
      ),
    );
  return { engine, treat };
}

test('case 15: names print as text on every paper', async () => {
  const names = ["O'Malley", 'Kräuter', '=1+1', '<b>Bo</b>', '100%_', '</title>&amp;'];
  const { engine, treat } = await openHerd(names.map((name) => ({ name })));
  await treat({ name: '<i>Drench</i>' });
  for (const compose of [medicineBook, herdRegister]) {
    const text = textOf(await compose(engine, year, startJob()));
    for (const name of names) expect(text).toContain(name);
  }
  for (const [index, name] of names.entries()) {
    const animal = await getRecord(engine.db, 'animal', `a${index}`);
    const text = textOf(await animalSheet(engine, animal, startJob()));
    expect(text).toContain(`${name} ${name}`);
    expect(text).toContain('<i>Drench</i>');
  }
});

test('the book tells 0 from blank, and parts animals whose courses differ', async () => {
  const { engine, treat } = await openHerd([{ name: 'Clover' }, { name: 'Fern' }, { tag: '007' }]);
  const [first] = await treat({ doseCount: 2, milkWithdrawalDays: 3 });
  await treat({ name: 'Saline', meatWithdrawalDays: 0 }, ['a2']);
  await treat({ name: 'Too late', date: '2027-04-01' });
  await engine.write((it) => it.save('dose', { healthEventId: first.id, date: '2027-02-27' }));
  await deleteAnimal(engine, await getRecord(engine.db, 'animal', 'a0'));
  const text = textOf(await medicineBook(engine, year, startJob()));
  expect(text).toMatch(
    /Clover Penicillin.*2 of 2 Milk: 3 days · through Mar 2, 2027 Meat: not entered/,
  );
  expect(text).toMatch(
    /2 animals Fern , 007 Penicillin.*1 of 2 Milk: 3 days · course not finished/,
  );
  expect(text).toMatch(/Saline.*Milk: not entered Meat: 0 days/);
  expect(text).not.toContain('Too late');
});

test('the register lists whoever was there at any time of the period', async () => {
  const { engine } = await openHerd([
    { name: 'Stayer' },
    { name: 'Leaver', status: 'sold', leftOn: '2027-01-01' },
    { name: 'Deleted' },
    { name: 'Latecomer' },
    { name: 'Unborn', birthDate: '2027-04-01' },
    { name: 'Gone', status: 'deceased', leftOn: '2026-12-31' },
  ]);
  await engine.write((changes) =>
    changes.saveAll('movement', [
      { animalId: 'a2', direction: 'departure', date: '2027-02-01', holding: 'Hill Farm' },
      { animalId: 'a3', direction: 'arrival', date: '2027-04-01' },
    ]),
  );
  await deleteAnimal(engine, await getRecord(engine.db, 'animal', 'a2'));
  const text = textOf(await herdRegister(engine, year, startJob()));
  expect(text).toMatch(/Leaver.*Sold Jan 1, 2027.*Stayer.*Deleted.*Hill Farm/);
  expect(text).not.toMatch(/Latecomer|Unborn|Gone/);
});

test('the register keeps an animal that came back later, and a deleted flock', async () => {
  const { engine } = await openHerd([{ name: 'Grazer' }, { name: 'Layers', isFlock: true }]);
  await engine.write(async (changes) => {
    await changes.save('weighing', { animalId: 'a0', date: '2026-05-01', weight: 40, unit: 'kg' });
    await changes.save('movement', { animalId: 'a0', direction: 'arrival', date: '2027-04-01' });
    await changes.saveAll('flockChange', [
      { animalId: 'a1', reason: 'bought', head: 50, date: '2027-01-10' },
      { animalId: 'a1', reason: 'sold', head: 50, date: '2027-02-10', notes: 'Hill Farm' },
    ]);
  });
  await deleteAnimal(engine, await getRecord(engine.db, 'animal', 'a1'));
  const text = textOf(await herdRegister(engine, year, startJob()));
  expect(text).toMatch(/Grazer.*Layers.*Bought · 50.*Sold · 50 · Hill Farm/);
});

test('a long book holds each animal once, tells its progress and can be cancelled', async () => {
  const { engine, treat } = await openHerd(
    Array.from({ length: 900 }, (_, at) => ({ tag: `T${at}` })),
  );
  await treat({});
  for (const compose of [medicineBook, herdRegister]) {
    const progress = [];
    const job = startJob(undefined, (it) => progress.push(it));
    const tags = textOf(await compose(engine, year, job)).match(/T\d+/g);
    expect([tags.length, new Set(tags).size, progress.at(-1)]).toEqual([900, 900, 1]);
    await expect(compose(engine, year, startJob(AbortSignal.abort()))).rejects.toThrow(Cancelled);
  }
});
