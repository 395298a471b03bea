import { readdirSync, readFileSync } from 'node:fs';
import { openFarm } from '../support/farm';
import { fieldData } from '../support/field-data';
import { exportedRows, importInto } from '../support/import';

async function importField(folder, name, kind, answers = {}) {
  const engine = await openFarm();
  const bytes = readFileSync(fieldData(folder, `${name}.csv`));
  const run = await importInto(engine, bytes, answers);
  expect((await importInto(engine, bytes, answers)).added).toEqual({});
  return { ...run, rows: await exportedRows(engine, kind) };
}

const milk = { type: 'milk', unit: 'kg' };
const yields = [
  ['eggs_hens_fr', {}, 130, { 'eggs count': 418 }, { zero: 2, skipped: 0 }],
  ['harvest_kansas', {}, 12, { 'crop oz': 297.4 }, { skipped: 0 }],
  ['gardenR_garden_harvest', {}, 781, { 'crop g': 432_255 }, { skipped: 0 }],
  ['milk_galactea_fr', { unit: 'kg' }, 766, { 'milk kg': 15_815.1 }, {}],
  ['milk_milklic_wide_fr', { ...milk, encoding: 'latin1' }, 553, { 'milk kg': 12_056.6 }, {}],
  ['farmos_harvests', {}, 2, { 'crop count': 200, 'crop lb': 80 }, { skipped: 1 }],
  ['farmos_egg-harvests', {}, 3, { 'eggs count': 11 }, { skipped: 0 }],
];

test('every file of records has a test', () => {
  const tested = [...yields.map(([name]) => name), 'planting_kansas', 'herd_synel_animals_fr'];
  expect(readdirSync(fieldData('records')).sort()).toEqual(tested.map((it) => `${it}.csv`).sort());
});

test.each(yields)('%s', async (name, answers, count, sums, notes) => {
  const { rows, noted } = await importField('records', name, 'production', answers);
  const found = {};
  for (const { type, unit, quantity } of rows) {
    const key = `${type} ${unit}`;
    found[key] = Math.round(((found[key] ?? 0) + Number(quantity)) * 1000) / 1000;
  }
  expect([rows.length, found]).toEqual([count, sums]);
  expect(noted).toMatchObject(notes);
});

test('planting_kansas', async () => {
  const { rows } = await importField('records', 'planting_kansas', 'plant');
  expect(rows).toHaveLength(31);
  expect(rows[0]).toMatchObject({ name: 'Bell peppers', bed: '1', harvest_on: '2025-07-04' });
});

test('herd_synel_animals_fr', async () => {
  const { rows, noted } = await importField('records', 'herd_synel_animals_fr', 'animal');
  const countOf = (sex) => rows.filter((it) => it.sex === sex).length;
  expect([rows.length, countOf('female'), countOf('male'), noted.known]).toEqual([
    438, 253, 185, 1,
  ]);
});

test.each([
  ['mrode_textbook', 6, 0.25, 0],
  ['gazelle_atlas', 948, 197.280914, 0],
  ['hinterwald_clean', 1179, 4.357215, 1],
  ['holstein_pedcows', 6547, 11.920166, 0],
])('the pedigree %s', async (name, count, inbreeding, remarks) => {
  const { rows, notes } = await importField('pedigree', name, 'animal', { species: 'other' });
  expect([rows.length, notes.length]).toEqual([count, remarks]);
  expect(rows.reduce((sum, it) => sum + Number(it.inbreeding), 0)).toBeCloseTo(inbreeding, 3);
});

test('the herd book with errors has each faulty link named, and the rest taken', async () => {
  const name = 'hinterwald_with_errors';
  const { rows, notes } = await importField('pedigree', name, 'animal', { species: 'cattle' });
  const reasons = notes.map((it) => it.reason);
  const loops = reasons.filter((it) => it.includes('own ancestors'));
  expect(rows).toHaveLength(10_863);
  expect(loops.map((it) => it.match(/\d+/g).sort())).toEqual([
    ['276000802875148', '276000802918754', '276000802938197', '276000890878480'],
  ]);
  for (const fault of [
    /276000811476506 cannot be its own parent/,
    /276000810087663 is of the wrong sex/,
    /born after its young 276000802420682/,
    /born after its young 276000890010169/,
  ]) {
    expect(reasons).toContainEqual(expect.stringMatching(fault));
  }
  expect(new Set(reasons.flatMap((it) => it.match(/called “(\d+)”/)?.[1] ?? [])).size).toBe(2);

  const lines = readFileSync(fieldData('pedigree', `${name}.csv`), 'utf8')
    .trim()
    .split('\n');
  const given = lines.slice(1).flatMap((line) => line.split(',').slice(1, 3).filter(Boolean));
  const taken = rows.flatMap((it) => [it.mother, it.father].filter(Boolean));
  expect(taken).toHaveLength(given.length - (reasons.length - loops.length));
});
