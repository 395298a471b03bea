import fc from 'fast-check';
import * as v from 'valibot';
import { csvNameOf } from '@/core/export/columns';
import { spreadsheetStyle } from '@/core/export/csv';
import { fieldsOf, kindNames } from '@/core/records/registry';
import { Refusal } from '@/core/refusal';
import { allRecords } from '@/store/records';
import { openFarm } from '../../../tests/support/farm';
import { importInto } from '../../../tests/support/import';
import { applyWrites, draftOf, randomWrites } from '../../../tests/support/random-farm';
import { saveAnimal } from '../animals/actions';
import { exportAll } from '../export';
import { csvOf } from '../export/csv';
import { saveRecord } from '../records';

async function recordsOf(engine) {
  const all = {};
  for (const kind of kindNames) {
    all[kind] = [];
    for await (const page of allRecords(engine.db, kind)) all[kind].push(...page);
  }
  return all;
}

async function csvText(engine, kind, mark) {
  let text = '';
  for await (const piece of csvOf(engine.db, kind, spreadsheetStyle(mark))) text += piece;
  return text;
}

const pieces = [
  '"',
  ', "',
  ',',
  ';',
  '\t',
  '\n',
  '\r\n',
  "'",
  '=',
  '-',
  ' ',
  '\u00a0',
  'e\u0301',
  'ş',
  'ع',
  '🐐',
  '0',
  'NA',
  'Total',
];
const awkwardText = fc.array(fc.constantFrom(...pieces), { maxLength: 4 }).map((it) => it.join(''));
const awkwardValues = fc.infiniteStream(
  fc.record({ text: awkwardText, number: fc.constantFrom(1, 1.234, 0.1 + 0.2, 1e-7, 99_999.5) }),
);
const ignoreRefusal = (error) => {
  if (!(error instanceof Refusal) && !/constraint failed/.test(String(error))) throw error;
};

/** Random records of every kind, with awkward text and numbers, and families that keep the rules. */
async function randomFarm(writes, oneOfEach, values) {
  const engine = await openFarm();
  const orphan = ({ kind, draft, roll }) => ({
    kind,
    roll,
    draft: { ...draft, motherId: null, fatherId: null },
  });
  await applyWrites(engine, [...oneOfEach, ...writes.slice(0, 40)].map(orphan));
  for (const [kind, entries] of Object.entries(await recordsOf(engine))) {
    for (const { id } of entries) {
      const changes = fieldsOf(kind).flatMap(([name, { type, schema }]) => {
        const value = values.next().value[type];
        return value && !/id$/i.test(name) && v.is(schema, value) ? [[name, value]] : [];
      });
      await saveRecord(engine, kind, { ...Object.fromEntries(changes), id }).catch(ignoreRefusal);
    }
  }
  const twin = { name: 'Twin', species: 'goat' };
  await saveAnimal(engine, { ...twin, id: 'z-dam', sex: 'female' });
  await saveAnimal(engine, { ...twin, id: 'z-sire', sex: 'male', birthDate: '2020' });
  await saveAnimal(engine, { ...twin, id: 'a-kid', motherId: 'z-dam', fatherId: 'z-sire' });
  return engine;
}

const someOfEachKind = fc
  .tuple(...kindNames.map((kind) => fc.array(draftOf(kind), { minLength: 8, maxLength: 8 })))
  .map((drafts) =>
    drafts.flatMap((list, at) => list.map((draft) => ({ kind: kindNames[at], draft, roll: 0 }))),
  );

test('import returns what was exported, for every record kind, from the zip and file by file', async () => {
  const seen = new Set();
  const property = fc.asyncProperty(
    randomWrites,
    someOfEachKind,
    awkwardValues,
    fc.constantFrom('.', ','),
    async (writes, more, values, mark) => {
      const source = await randomFarm(writes, more, values);
      const expected = await recordsOf(source);
      await exportAll(source);
      const [zip] = source.device.files.shared.values();

      const fromZip = await openFarm();
      expect((await importInto(fromZip, zip)).notes).toEqual([]);
      expect(await recordsOf(fromZip)).toEqual(expected);
      expect((await importInto(fromZip, zip)).added).toEqual({});

      const fromFiles = await openFarm();
      for (const kind of kindNames.filter((it) => expected[it].length > 0)) {
        seen.add(csvNameOf(kind));
        await importInto(fromFiles, await csvText(source, kind, mark));
      }
      expect(await recordsOf(fromFiles)).toEqual(expected);
    },
  );
  await fc.assert(property, { seed: 5, numRuns: 4, endOnFailure: true });
  expect([...seen].sort()).toEqual(kindNames.map(csvNameOf).sort());
}, 180_000);

test('case 16: a note with a comma, a quote and a line break; its source stays by name', async () => {
  const [source, target] = [await openFarm(), await openFarm()];
  const note = 'Kicked, said "no"\nthen calm';
  const { id: animalId } = await saveAnimal(source, { name: 'Clover', species: 'goat' });
  await saveRecord(source, 'production', {
    date: '2027-04-01',
    type: 'milk',
    quantity: 1.5,
    unit: 'L',
    animalId,
    note,
  });
  await importInto(target, await csvText(source, 'production', ','));
  expect((await recordsOf(target)).production).toMatchObject([
    { note, quantity: 1.5, sourceName: 'Clover' },
  ]);
});

test('an export that a spreadsheet saved again, with a row added by hand', async () => {
  const [source, target] = [await openFarm(), await openFarm()];
  await saveAnimal(source, {
    name: 'Clover',
    species: 'goat',
    sex: 'female',
    birthDate: '2020-02-13',
  });
  const text = (await csvText(source, 'animal', ','))
    .replace('2020-02-13', '13.02.2020')
    .replace('false', 'FALSCH');
  const byHand = { name: 'Kid', species: 'Goat', mother: 'Clover' };
  const added = text
    .slice(1, text.indexOf('\r'))
    .split(';')
    .map((header) => byHand[header] ?? '');
  for (let round = 0; round < 2; round++) await importInto(target, text + added.join(';'));
  const [clover, ...others] = (await recordsOf(target)).animal;
  expect([clover.birthDate, others]).toMatchObject([
    '2020-02-13',
    [{ name: 'Kid', motherId: clover.id }],
  ]);
});
