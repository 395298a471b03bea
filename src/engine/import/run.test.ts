import { listNamed } from '@/store/named';
import { dumpDatabase, failAtEachStatement } from '../../../tests/support/failures';
import { openFarm } from '../../../tests/support/farm';
import { exportedRows, importInto, surveyOf } from '../../../tests/support/import';
import { Cancelled, startJob } from '../job';
import { saveRecord } from '../records';
import { previewImport, runImport } from './run';
import { undoImport } from './undo';

const goats = { species: 'goat' };
const herd =
  'Name,Tag,Sex,Group,Mother,Father\nKid,003,F,Milkers,001,Billy\nClover,001,F,Milkers,,\nBilly,,M,,,';
const log = 'Date,Goat,Milk (L)\n2026-03-04,Clover,2\n2026-03-04,Clover,2\n2026-03-05,Stranger,3';
const manyEggs = `Date,Eggs,Note\n${`2026-03-04,1,${'x'.repeat(40)}\n`.repeat(11_000)}`;
const columnsOf = async (engine, kind, ...headers) =>
  (await exportedRows(engine, kind)).map((row) => headers.map((it) => row[it]).join('|'));
const idOf = async (engine, query) => (await listNamed(engine.db, { kind: 'animal', query }))[0].id;

test('parents are linked by tag, name or number in any order, also to stored animals', async () => {
  const engine = await openFarm();
  await importInto(engine, herd, goats);
  await importInto(
    engine,
    'Id,Fatherid,Motherid,Name,Sex,Dob,Ear #\n1,0,2,Pip,M,,\n2,Billy,0,Dot,,2020,7',
    goats,
  );
  await importInto(engine, 'name,parents,animal type,sex\nIvy,"Billy, Clover",Goat,F');
  expect(await columnsOf(engine, 'animal', 'name', 'tag', 'sex', 'mother', 'father')).toEqual([
    'Kid|003|female|Clover|Billy',
    'Clover|001|female||',
    'Billy||male||',
    'Pip||male|Dot|',
    'Dot|7|female||Billy',
    'Ivy||female|Clover|Billy',
  ]);
});

test.each([
  'Nombre;Especie;Sexo;Fecha de nacimiento;Estado\nBo;Cabra;Hembra;13/02/2020;Vendida',
  'Nom;Espèce;Sexe;Né(e) le;Statut\nBo;Chèvre;Femelle;13 févr. 2020;Vendue',
  'Name;Tierart;Geschlecht;Geburtsdatum;Status\nBo;Ziege;weiblich;13.02.20;verkauft',
  'Nome;Espécie;Sexo;Data de nascimento;Situação\nBo;cabra;fêmea;13 de fevereiro de 2020;vendida',
  'Nome;Specie;Sesso;Data di nascita;Stato\nBo;Capra;Femmina;13-feb-2020;Venduta',
  'Adı;Türü;Cinsiyeti;Doğum Tarihi;Durumu\nBo;KEÇİ;DİŞİ;13 Şubat 2020;Satıldı',
  'الاسم,النوع,الجنس,تاريخ الميلاد,الحالة\nBo,ماعز,أنثى,١٣ فبراير ٢٠٢٠,مباعة',
  'Bo,goat,F,2020/02/13,sold',
])('an animal in any language: %s', async (text) => {
  const engine = await openFarm();
  expect((await importInto(engine, text)).notes).toEqual([]);
  expect(
    await columnsOf(engine, 'animal', 'name', 'species', 'sex', 'birth_date', 'status'),
  ).toEqual(['Bo|goat|female|2020-02-13|sold']);
});

test('HI-Tier, and a word that is not understood', async () => {
  const engine = await openFarm();
  await importInto(
    engine,
    'LOM;GEB_DATR;RASSE;GESCHL_R;LOM_MUT\nDE02;01.02.2022;FL;1;DE01\nDE01;01.02.2018;FL;2;',
  );
  const { noted } = await importInto(engine, 'Name,Species\nLu,Llama');
  expect(await columnsOf(engine, 'animal', 'species', 'sex', 'mother', 'notes')).toEqual([
    'cattle|male|DE01|',
    'cattle|female||',
    'other|unknown||Species: Llama',
  ]);
  expect(noted.remark).toBe(1);
});

test('case 15: odd names stay text, and are found', async () => {
  const engine = await openFarm();
  const names = ["O'Malley", 'Kräuter', '=1+1', '<b>Bo</b>', '100%_'];
  await importInto(engine, `Name,Species\n${names.map((it) => `${it},goat`).join('\n')}`);
  for (const query of names) {
    expect(await listNamed(engine.db, { kind: 'animal', query })).toMatchObject([{ label: query }]);
  }
  expect(await columnsOf(engine, 'animal', 'name')).toContain("'=1+1");
});

test('case 19: a loop is named and not stored; a mother and her son may mate', async () => {
  const engine = await openFarm();
  const loop = await importInto(engine, 'Name,Mother\nAda,Bea\nBea,Cleo\nCleo,Ada', goats);
  expect(loop.notes.map((it) => it.reason)).toEqual([
    expect.stringMatching(/own ancestors.*Ada, Bea, Cleo/),
  ]);
  await importInto(engine, 'Name,Dam,Sire\nKid,Mum,Son\nSon,Mum,\nMum,,', goats);
  expect(await columnsOf(engine, 'animal', 'name', 'mother', 'father', 'inbreeding')).toEqual([
    'Ada|Bea||0.000000',
    'Bea|Cleo||0.000000',
    'Cleo|||0.000000',
    'Kid|Mum|Son|0.250000',
    'Son|Mum||0.000000',
    'Mum|||0.000000',
  ]);
});

test('case 25: a repeated file doubles nothing, and equal rows within one are both kept', async () => {
  const engine = await openFarm();
  const plants = 'Plant,Bed,Planted\nKale,North,2026-03-04\nKale,North,2026-03-04';
  const hens = 'Name,Species\nHen,chicken\nHen,chicken';
  for (const [text, added] of [
    [log, { production: 3 }],
    [herd, { animal: 3, animalGroup: 1 }],
    [plants, { plant: 2, bed: 1 }],
    [hens, { animal: 2 }],
  ]) {
    expect((await importInto(engine, text, goats)).added).toEqual(added);
    expect((await importInto(engine, text, goats)).added).toEqual({});
  }
  const grown = await importInto(engine, `${log}\n2026-03-04,Clover,2`, { createSources: true });
  expect([grown.added, grown.noted.known]).toEqual([{ production: 1 }, 3]);
});

test('a source is linked, and created only if the user agrees', async () => {
  for (const createSources of [false, true]) {
    const engine = await openFarm();
    await importInto(engine, herd, goats);
    await importInto(engine, log, { createSources });
    expect(await columnsOf(engine, 'production', 'animal', 'source_name')).toEqual([
      'Clover|',
      'Clover|',
      createSources ? 'Stranger|' : '|Stranger',
    ]);
  }
});

test('a preview tells the result and changes nothing', async () => {
  const engine = await openFarm();
  const before = await dumpDatabase(engine.device);
  const preview = await previewImport(engine, await surveyOf(engine, log));
  expect(preview).toMatchObject({
    run: { added: { production: 3 } },
    isWhole: true,
    newSources: ['Clover', 'Stranger'],
  });
  expect((await previewImport(engine, await surveyOf(engine, manyEggs))).isWhole).toBe(false);
  expect(await dumpDatabase(engine.device)).toEqual(before);
});

test('undo takes back all that was added, until later records depend on it', async () => {
  const engine = await openFarm();
  const records = () => dumpDatabase(engine.device, ['localState']);
  const empty = await records();
  const animals = await importInto(engine, herd, goats);
  const entries = await importInto(engine, log, { createSources: true });
  const eggs = await importInto(engine, manyEggs);
  const animalId = await idOf(engine, 'Stranger');
  await saveRecord(engine, 'weighing', {
    id: 'w',
    animalId,
    date: '2027-04-01',
    weight: 40,
    unit: 'kg',
  });

  const refusal = (run) =>
    undoImport(engine, run.id).catch((it) => it.problems[0].message.values.records);
  expect(await refusal(animals)).toContain('Production: Clover');
  expect(await refusal(entries)).toContain('Weights: Stranger');
  await engine.write((changes) => changes.remove('weighing', ['w']));
  for (const run of [eggs, entries, animals]) await undoImport(engine, run.id);
  expect(await records()).toEqual(empty);
});

test('a failure at any statement of an import or its undo leaves the farm as it was', async () => {
  const engine = await openFarm();
  const runs = [];
  for (const text of [herd, log]) {
    const survey = await surveyOf(engine, text, { ...goats, createSources: true });
    const failures = await failAtEachStatement(engine.device, async () =>
      runs.push(await runImport(engine, survey)),
    );
    expect(failures).toBeGreaterThan(15);
  }
  await failAtEachStatement(engine.device, () => undoImport(engine, runs[1].id));
});

test('a cancelled bulk import leaves the farm as it was, with its totals and triggers', async () => {
  const engine = await openFarm();
  const before = await dumpDatabase(engine.device);
  const control = new AbortController();
  const job = startJob(control.signal, (fraction) => fraction > 0.5 && control.abort());
  await expect(importInto(engine, manyEggs, {}, job)).rejects.toThrow(Cancelled);
  expect(await dumpDatabase(engine.device)).toEqual(before);
});

test('a tag that a spreadsheet shortened is refused, and one that it only restyled is read', async () => {
  const engine = await openFarm();
  const { notes } = await importInto(engine, 'Tag;Sex\n2,76001E+14;F\n1.234E+03;F\n12.0;M', goats);
  expect(notes).toMatchObject([{ line: 2, outcome: 'skipped' }]);
  expect(await columnsOf(engine, 'animal', 'tag')).toEqual(['1234', '12']);
});

test('a plant finds its species and its bed, and a harvest its plant', async () => {
  const engine = await openFarm();
  await importInto(
    engine,
    'Plant,Bed,Sown,Days to harvest\nTomato,1,2026-03-04,10\nTomato,2,2026-03-04,',
  );
  await importInto(engine, 'Date,Crop,Bed,Kg\n2026-07-01,tomato,2,1\n2026-07-02,tomato,,1', {
    createSources: true,
  });
  expect(await columnsOf(engine, 'plant', 'bed', 'harvest_on')).toEqual(['1|2026-03-14', '2|']);
  expect(await engine.db.selectFrom('plant').select('speciesId').distinct().execute()).toEqual([
    { speciesId: 'tomato' },
  ]);
  expect(await columnsOf(engine, 'production', 'plant', 'source_name')).toEqual([
    'Tomato|',
    '|tomato',
  ]);
});

test('a repeated file doubles nothing after its records were edited, and brings back a deleted one', async () => {
  const engine = await openFarm();
  await importInto(engine, herd, goats);
  await importInto(engine, log);
  const [first, , last] = await engine.db
    .selectFrom('production')
    .select('id')
    .orderBy('id')
    .execute();
  await saveRecord(engine, 'production', { ...first, quantity: 9, date: '2026-01-01' });
  await saveRecord(engine, 'animal', { id: await idOf(engine, 'Clover'), name: 'Trèfle' });
  await engine.write((changes) => changes.remove('production', [last.id]));
  expect((await importInto(engine, herd, goats)).added).toEqual({});
  expect(await importInto(engine, log)).toMatchObject({
    added: { production: 1 },
    noted: { known: 2 },
  });
});

test('a tag links with or without its spaces, and a corrected milking is not added', async () => {
  const engine = await openFarm();
  await importInto(engine, 'Name,Tag,Sex\nAlma,DE 09 123 45680,F', { species: 'cattle' });
  const milk = (evening) =>
    `Date,Tag,Morning (L),Evening (L)\n2026-03-04,DE0912345680,12,${evening}`;
  await importInto(engine, milk('11.25'), { type: 'milk' });
  const { notes } = await importInto(engine, milk('11.3'), { type: 'milk' });
  expect(notes.map((it) => it.outcome).sort()).toEqual(['known', 'skipped']);
  expect(await columnsOf(engine, 'production', 'animal', 'quantity')).toEqual([
    'Alma|12',
    'Alma|11.25',
  ]);
  expect(await idOf(engine, 'de0912345680')).toBe(await idOf(engine, '123 45680'));
});
