import { readFlock } from '@/store/livestock/flocks';
import { openFarm } from '../../../tests/support/farm';
import { exportedRows, importInto } from '../../../tests/support/import';
import { saveRecord } from '../records';
import { undoImport } from './undo';

async function read(kind, columns, content, engine?) {
  engine ??= await openFarm();
  const { notes } = await importInto(engine, content);
  const rows = await exportedRows(engine, kind);
  const lines = rows.map((row) =>
    columns
      .map((it) => row[it])
      .join(' ')
      .trim(),
  );
  return { lines, notes: notes.map((it) => `${it.line} ${it.reason}`) };
}

test.each([
  ['Sex', 'Sheep', 'EW', 'female male'],
  ['Sex', 'Sheep', 'ER', 'female male'],
  ['Sex', 'Goat', 'DWB', 'female male male'],
  ['Sex', 'Horse', 'MG', 'female male'],
  ['Sex', 'Horse', 'MF', 'male female'],
  ['Sex', 'Sheep', 'WM', 'female male'],
  ['Geschlecht', 'Schaf', 'W', 'female'],
  ['Cinsiyet', 'Koyun', 'ED', 'male female'],
])('under %s, %s marked %s are %s', async (header, species, letters, sexes) => {
  const rows = [...letters].map((letter, index) => `A${index},${species},${letter}`);
  const { lines } = await read('animal', ['sex'], [`Tag,Species,${header}`, ...rows].join('\n'));
  expect(lines.join(' ')).toBe(sexes);
});

test('an exit is a date or a yes', async () => {
  const file = 'Name,Species,Date Off,Died\nA,Goat,,no\nB,Goat,2024-03-01,\nC,Goat,yes,\nD,Goat,,x';
  expect((await read('animal', ['status', 'left_on'], file)).lines).toEqual([
    'healthy',
    'sold 2024-03-01',
    'sold',
    'deceased',
  ]);
});

test.each([
  ['Fecha de baja;Causa de baja', 'Muerte', 'Venta'],
  ['Abgangsdatum;Abgangsgrund', 'Verendung', 'Verkauf'],
  ['Data de saída;Motivo da saída', 'Morreu', 'Venda'],
  ['Date Off;Reason for leaving', 'Died', 'Sale'],
])('under %s, a death is no sale', async (headers, death, sale) => {
  const file = `Tag;Species;${headers}\nA;Goat;2024-03-01;${death}\nB;Goat;2024-03-02;${sale}`;
  expect((await read('animal', ['status', 'left_on'], file)).lines).toEqual([
    'deceased 2024-03-01',
    'sold 2024-03-02',
  ]);
});

test('a sowing with a date ahead is a plan', async () => {
  const file = 'Plant,Sow date\nKale,2026-05-14\nLeek,2030-05-14';
  expect((await read('plant', ['name', 'planned'], file)).lines).toEqual([
    'Kale false',
    'Leek true',
  ]);
});

test('a count makes a flock, once, and the undo takes it back', async () => {
  const engine = await openFarm();
  const file = 'Name,Species,Count\nLayers,Chicken,200\nRoger,Duck,1';
  const run = await importInto(engine, file);
  expect((await importInto(engine, file)).added).toEqual({});
  const flocks = await engine.db
    .selectFrom('animal')
    .select('id')
    .where('isFlock', '=', true)
    .execute();
  expect(flocks).toHaveLength(1);
  expect(await readFlock(engine.db, flocks[0].id, engine.today())).toMatchObject({ head: 200 });
  await undoImport(engine, run.id);
  expect(await exportedRows(engine, 'flockChange')).toEqual([]);
});

test('a ram with a ewe’s tag is another animal, and the tag is pointed out', async () => {
  expect(await read('animal', ['sex'], 'Tag,Species,Sex\nY7,Sheep,F\nY7,Sheep,M')).toEqual({
    lines: ['female', 'male'],
    notes: ['3 Another animal has this tag.'],
  });
});

test.each([
  ...['Herd total', 'Total milk', 'Tagessumme', 'Summe März', 'Günlük toplam'],
  ...['Total del día', 'Total journalier', 'المجموع اليومي'],
])('a dated row of “%s” is no source', async (label) => {
  const file = `Date,Cow,Milk (L)\n2026-03-01,Summer,10\n2026-03-01,${label},10`;
  expect(await read('production', ['source'], file)).toEqual({
    lines: ['Summer'],
    notes: ['3 It is a row of totals.'],
  });
});

test('a Withheld column is understood or reported', async () => {
  const rows = ['dumped', '✓', 'no', 'partly'].map((it, day) => `2026-03-0${day + 1},2,${it}`);
  const file = ['Date,Milk (L),Withheld', ...rows].join('\n');
  expect(await read('production', ['withheld'], file)).toEqual({
    lines: ['true', 'true', 'false', 'false'],
    notes: ['5 “partly” was not understood, and was put in the notes.'],
  });
});

test.each([
  ['Date,Milk AM (L),Milk midday (L),Milk PM (L)', ['5 morning', '3', '2 evening']],
  ['Date,Chicken eggs,Duck eggs,Quail eggs', ['5 Chicken eggs', '3 Duck eggs', '2 Quail eggs']],
])('every column of %s is taken', async (header, entries) => {
  const file = `${header}\n2026-03-01,5,3,2`;
  const { lines } = await read('production', ['quantity', 'milking', 'source'], file);
  expect(lines.map((it) => it.replace(/ +/g, ' '))).toEqual(entries);
});

test('a merged date reaches the day’s other cows, but not the same cow again', async () => {
  const file =
    'Datum;Kuh;Milch morgens (kg);Milch abends (kg)\n01.03.2026;Berta;9;8\n;Liesl;7;6\n;Berta;5;4';
  expect(await read('production', ['date', 'source'], file)).toEqual({
    lines: ['Berta', 'Berta', 'Liesl', 'Liesl'].map((it) => `2026-03-01 ${it}`),
    notes: ['3 It has no date, so it got that of the row above.', '4 Date: This is needed.'],
  });
});

test('pooled milk from a day of withdrawal is pointed out', async () => {
  const engine = await openFarm();
  await saveRecord(engine, 'animal', { id: 'a', name: 'Clover', species: 'goat' });
  await saveRecord(engine, 'healthEvent', {
    ...{ animalId: 'a', type: 'treatment', name: 'Penicillin' },
    ...{ date: '2027-04-10', milkWithdrawalDays: 1 },
  });
  const file = 'Date,Milk (L)\n2027-04-09,5\n2027-04-11,6\n2027-04-12,7';
  expect((await read('production', [], file, engine)).notes).toEqual([
    expect.stringMatching(/^3 An animal was under withdrawal/),
  ]);
});

test.each([
  ['Eggs in dozens', '24'],
  ['Eggs (sold by the dozen)', '2'],
])('under the title %s, 2 is %s eggs', async (title, count) => {
  const file = `${title}\nDate,Eggs\n2026-03-01,2`;
  expect((await read('production', ['quantity'], file)).lines).toEqual([count]);
});
