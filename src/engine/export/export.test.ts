import { readFileSync } from 'node:fs';
import { i18n } from '@lingui/core';
import fc from 'fast-check';
import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import { columnsOf, csvNameOf } from '@/core/export/columns';
import { guardFormula, plainStyle, unguardFormula } from '@/core/export/csv';
import { kindNames } from '@/core/records/registry';
import { openFarm } from '../../../tests/support/farm';
import { saveRecord } from '../records';
import { csvOf } from './csv';
import { exportAll, exportCalendar } from '.';

const lastFile = (engine) => [...engine.device.files.shared.values()].at(-1);
const parse = (text) => Papa.parse(text, { header: true, skipEmptyLines: true }).data;

async function exported(engine, name) {
  await exportAll(engine);
  return Buffer.from(unzipSync(lastFile(engine))[name]).toString();
}

async function plain(engine, kind) {
  let text = '';
  for await (const part of csvOf(engine.db, kind, plainStyle)) text += part;
  return text;
}

const addGoat = (engine, name, more?) =>
  saveRecord(engine, 'animal', { name, species: 'goat', ...more });
const addMilk = (engine, more?) =>
  saveRecord(engine, 'production', {
    type: 'milk',
    date: '2027-04-01',
    quantity: 1.5,
    unit: 'L',
    ...more,
  });

test.each(kindNames)(
  'the headers of %s are snake_case, differ, and are the documented ones',
  (kind) => {
    const headers = columnsOf(kind).map((it) => it.header);
    expect(headers.join()).toMatch(/^[a-z_,]+$/);
    expect(readFileSync('docs/data-formats.md', 'utf8').replace(/ +/g, ' ')).toContain(
      `| \`${csvNameOf(kind)}\` | ${headers.join(', ')} |`,
    );
    expect(new Set(headers).size).toBe(headers.length);
  },
);

test('no guarded text starts a formula, and the guard comes off again', () => {
  const text = fc.string({ unit: fc.constantFrom(..."'=+-@\t\ra1") });
  fc.assert(
    fc.property(text, (it) => {
      expect(guardFormula(it)).not.toMatch(/^[=+\-@\t\r]/);
      expect(unguardFormula(guardFormula(it))).toBe(it);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('cases 15 and 16: names and notes are exported as the same text', async () => {
  const engine = await openFarm();
  const names = ["O'Malley", 'Kräuter', '=1+1', '<b>Bo</b>', '100%_', 'a;=1+1'];
  const note = 'One, "two"\nthree';
  for (const name of names)
    await addMilk(engine, { animalId: (await addGoat(engine, name)).id, note });
  const text = await exported(engine, 'production.csv');
  expect(text).toContain('"a;=1+1"');
  expect(parse(text).map((it) => [it.source, it.note])).toEqual(
    names.map((name) => [name === '=1+1' ? "'=1+1" : name, note]),
  );
});

test('the separator and the decimal mark follow the locale, after a byte-order mark', async () => {
  const engine = await openFarm();
  await addMilk(engine, { quantity: 1234.5 });
  expect(await exported(engine, 'production.csv')).toMatch(/^\ufeffid,.*,milk,1234\.5,L,/s);
  i18n.loadAndActivate({ locale: 'de', locales: ['de-DE'], messages: {} });
  const german = await exported(engine, 'production.csv');
  i18n.loadAndActivate({ locale: 'en', messages: {} });
  expect(german).toMatch(/^\ufeffid;.*;milk;1234,5;L;/s);
});

test('the plain form names parents and sources, gives inbreeding, and holds nothing generated', async () => {
  const engine = await openFarm();
  const dam = await addGoat(engine, 'Dam', { tag: '0412', sex: 'female' });
  const son = await addGoat(engine, null, { tag: '07', sex: 'male', motherId: dam.id });
  await addGoat(engine, 'Kid', { motherId: dam.id, fatherId: son.id, birthDate: '2026' });
  await addMilk(engine, { sourceName: 'Tank', quantity: 0.1 + 0.2 });
  const animals = await plain(engine, 'animal');
  expect(animals).toMatch(/^name,tag,species,/);
  expect(animals).not.toMatch(new RegExp(`${dam.id}|_id|_at\\b`));
  expect(parse(animals)).toMatchObject([
    { name: 'Dam', tag: '0412', status: 'healthy', is_flock: 'false', inbreeding: '0.000000' },
    { name: '', mother: 'Dam', father: '' },
    { mother: 'Dam', mother_tag: '0412', father: '07', birth_date: '2026', inbreeding: '0.250000' },
  ]);
  expect(parse(await plain(engine, 'production'))).toMatchObject([
    { date: '2027-04-01', type: 'milk', quantity: '0.30000000000000004', source: 'Tank', note: '' },
  ]);
});

test('the calendar holds appointments, day tasks and daily feeding, with text as text', async () => {
  const engine = await openFarm();
  await expect(exportCalendar(engine)).rejects.toThrow('no open tasks');
  const { id: animalId } = await addGoat(engine, 'Clover');
  const reason = 'Hooves, teeth;\nEND:VEVENT';
  await saveRecord(engine, 'vetVisit', { animalId, date: '2027-04-20', time: '10:30', reason });
  await saveRecord(engine, 'feeding', {
    animalId,
    feed: 'Hay',
    amount: 1,
    unit: 'kg',
    times: '07:00',
  });
  const title = 'تقليم 🌳'.repeat(12);
  await saveRecord(engine, 'customTask', { title, dueOn: '2028-01-02' });
  await exportCalendar(engine);

  const text = lastFile(engine).toString();
  for (const line of text.split('\r\n')) expect(Buffer.byteLength(line)).toBeLessThanOrEqual(75);
  const lines = text.replaceAll('\r\n ', '').split('\r\n');
  expect(lines.filter((it) => it === 'END:VEVENT')).toHaveLength(3);
  expect(lines).toEqual(
    expect.arrayContaining([
      'DTSTAMP:20270416T120000Z',
      'DTSTART:20270420T103000',
      'SUMMARY:Vet for Clover',
      'DESCRIPTION:Hooves\\, teeth\\;\\nEND:VEVENT',
      'DTSTART:20270416T070000',
      'RRULE:FREQ=DAILY',
      'DTSTART;VALUE=DATE:20280102',
      `SUMMARY:${title}`,
    ]),
  );
  expect([lines[0], ...lines.slice(-2)]).toEqual(['BEGIN:VCALENDAR', 'END:VCALENDAR', '']);
});
