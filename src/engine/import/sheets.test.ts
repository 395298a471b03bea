import { strToU8, zipSync } from 'fflate';
import { limits } from '@/core/import/limits';
import { openFarm } from '../../../tests/support/farm';
import { exportedRows, importInto, surveyOf } from '../../../tests/support/import';
import { openImportFile } from './sheets';

async function entriesOf(content, answers?) {
  const engine = await openFarm();
  await importInto(engine, content, answers);
  const rows = await exportedRows(engine, 'production');
  return rows.map((it) => `${it.date} ${it.type} ${it.quantity} ${it.unit} ${it.source}`.trim());
}
const asks = async (content, answers?) =>
  (await surveyOf(await openFarm(), content, answers)).questions.flatMap((it) =>
    it.isOpen ? it.topic : [],
  );

const milk = ['2026-03-04 milk 12.5 L Zoé', '2026-03-25 milk 1200 L Bo'];

test.each([
  ['English', 'Date,Cow,Milk (L)\n2026-03-04,Zoé,12.5\n2026-03-25,Bo,"1,200"'],
  [
    'Spanish',
    'FECHA;VACA;LECHE (litros)\n4 de marzo de 2026;Zoé;12,5\n25-mar-26;Bo;1.200\nTotal;;1.212,5',
  ],
  ['French', 'Suivi du lait\n\nDate;Nom;Quantité\n04/03/26;Zoé;12,5 l\n25/03/26;Bo;1\u202f200 l'],
  [
    'German',
    'sep=;\r\nDatum;Kuh;Milchmenge in Litern\r\nMi, 4.3.2026;Zoé;12,5\r\n25. März 2026;Bo;1200\r\n;Summe;1212,5',
  ],
  [
    'Portuguese',
    'Data\tAnimal\tTipo\tQuantidade\tUnidade\n4/mar/2026\tZoé\tLeite\t12,5\tlitros\n25/03/2026\tBo\tleite\t1200\tL',
  ],
  [
    'Italian',
    '| Data | Mucca | Latte (litri) |\n|---|---|---|\n| 4 marzo 2026 | Zoé | 12,5 |\n| 25 MAR 2026 | Bo | 1200 |',
  ],
  [
    'Turkish',
    'TARİH;İNEK;SÜT MİKTARI (lt)\n4 Mart 2026;Zoé;12,5\n25.03.2026;Bo;1200\nGENEL TOPLAM;;1212,5',
  ],
  [
    'Arabic',
    'التاريخ,الحيوان,الحليب (لتر)\n٤ مارس ٢٠٢٦,Zoé,١٢٫٥\n٢٥ آذار ٢٠٢٦,Bo,١٬٢٠٠\nالمجموع,,١٢١٢٫٥',
  ],
  ['no header', '2026-03-04,milk,12.5,L,Zoé\n2026-03-25,milk,1200,L,Bo'],
  ['a row of units', '# Log\nDate,Animal,Milk\n,,(L)\n46085,Zoé,1.25E+01\n\n,,\n46106,Bo,1200.0'],
  [
    'spaces and quotes',
    'Date, Animal, Milk ml\r"March 4, 2026", "Zoé", 12500\r"March 25th, 2026", Bo, 1200000',
  ],
  [
    'a column per date',
    'Milk (L)\nName;04/03/2026;25/03/2026;Total\nZoé;12,5;;12,5\nBo;-;1200;1200\nTotal;12,5;1200;',
  ],
  ['dates in parts', 'Year,Month,Day,Animal,Milk L\n2026,March,4,Zoé,12.5\n2026,March,25,Bo,1200'],
])('milk in %s', async (_, text) => expect(await entriesOf(text)).toEqual(milk));

test('several quantities in a row, and pounds with ounces', async () => {
  expect(await entriesOf('Date,Eggs,Milk (gal)\n2026-03-04,5,1½')).toEqual([
    '2026-03-04 eggs 5 count',
    '2026-03-04 milk 1.5 gal',
  ]);
  expect(
    await entriesOf('Date,AM,PM,Total\n2026-03-04,5,4,9', { type: 'milk', unit: 'L' }),
  ).toEqual(['2026-03-04 milk 5 L', '2026-03-04 milk 4 L']);
  expect(await entriesOf('Date,Crop,Weight\n2026-03-04,Kale,2 lb 4 oz')).toEqual([
    '2026-03-04 crop 36 oz Kale',
  ]);
});

test.each([
  ['Milch morgens (l),Milch abends (l),Eier', '4,3,12', ['milk 4 L', 'milk 3 L', 'eggs 12 count']],
  ['Eggs,Eggs eaten', '7,3', ['eggs 7 count']],
  ['Ovos recolhidos,Ovos partidos', '7,1', ['eggs 7 count']],
  ['Gemüse,Menge,Einheit', 'Kohl,3,Pfund', ['crop 1.5 kg Kohl']],
  ['Eggs,Dirty eggs,Eggs kept,Month total', '7,1,2,90', ['eggs 7 count']],
  ['Milk (L),Milk to calves (L),Milk urea,Total solids', '22,3,25,12.5', ['milk 22 L']],
  ['Milk given (L)', '22', ['milk 22 L']],
  ['Crop,Weight (kg),Crate weight (kg)', 'Kale,5,1', ['crop 5 kg Kale']],
  ['Eggs,Dozens', '9,2', ['eggs 9 count']],
  ['Dozen,Eggs', '2,4', ['eggs 24 count', 'eggs 4 count']],
  ['Dozen,Eggs', '2,28', ['eggs 28 count']],
  ['Dozen,Eggs', '0.5,6', ['eggs 6 count']],
  ['Eggs,Brown eggs,White eggs', '7,3,4', ['eggs 7 count']],
  ['Eggs barn,Eggs mobile coop,Total', '3,4,7', ['eggs 7 count']],
  [
    'Hen eggs,Duck eggs,Milk (L)',
    '5,2,3',
    ['eggs 5 count Hen eggs', 'eggs 2 count Duck eggs', 'milk 3 L'],
  ],
])('no quantity is lost or doubled under %s', async (headers, cells, entries) => {
  expect((await entriesOf(`Date,${headers}\n2026-03-04,${cells}`)).sort()).toEqual(
    entries.map((it) => `2026-03-04 ${it}`).sort(),
  );
});

test.each([
  'Tomatoes (lb),Green beans (lb),Sweet corn (lb)',
  'Kale (kg),Sweet corn (ears),Radish (bunches)',
  'Eggs,Duck eggs,Milk (L)',
  'Eier Stall,Eier Mobilstall Wiese,Regen',
  'AM,PM,Eggs',
  'Eggs,Duck eggs,Month total',
])('which columns count is asked under %s', async (headers) => {
  const text = `Date,${headers}\n2026-03-04,3,4,9`;
  expect(await asks(text, { kind: 'production' })).toEqual(['columns']);
});

test.each([
  'Date,Eggs,Running total\n2026-03-01,3,3\n2026-03-02,0,3\n2026-03-03,4,7\n2026-03-04,0,7',
  'Date,Total eggs,Today\n2026-03-01,3,3\n2026-03-02,3,0\n2026-03-03,7,4\n2026-03-04,7,0',
  '2026-03-01,103,3\n2026-03-02,103,0\n2026-03-03,107,4\n2026-03-04,107,0',
])('case 23: zero days are counted, and a running total is no quantity', async (text) => {
  const engine = await openFarm();
  expect((await importInto(engine, text, { type: 'eggs' })).noted.zero).toBe(2);
  expect((await exportedRows(engine, 'production')).map((it) => it.quantity)).toEqual(['3', '4']);
});

test('case 24: the order of day and month is asked only where the file leaves it open', async () => {
  const open = 'Date,Eggs\n03/04/2026,1\n05/06/2026,2\n';
  expect(await asks(open)).toEqual(['dateOrder']);
  expect((await entriesOf(open, { dateOrder: 'monthFirst' }))[0]).toBe('2026-03-04 eggs 1 count');
  const settledLate = `${open}${'05/06/2026,2\n'.repeat(6000)}25/06/2026,3`;
  expect(await asks(settledLate)).toEqual([]);
  expect((await entriesOf(settledLate))[0]).toBe('2026-04-03 eggs 1 count');
});

test('what a file lacks or leaves open is asked', async () => {
  expect(await asks('Date,Milk (L)\n2026-03-04,1.234')).toEqual(['decimalMark']);
  expect(await asks('Date,Quantity\n2026-03-04,1')).toEqual(['type', 'unit']);
  expect(await asks('Date,Daisy,Bella\n2026-03-04,1,2', { kind: 'production' })).toEqual([
    'columns',
  ]);
  expect(await asks('Name,Sex\nBo,F')).toEqual(['species']);
  expect(await asks('Plant,Bed\nKale,North')).toEqual(['date']);
  const answers = {
    type: 'milk',
    unit: 'L',
    columns: { 1: 'sourceQuantity', 2: 'sourceQuantity' },
  };
  expect(
    await entriesOf('Date,Daisy,Bella\n2026-03-04,1,2', { ...answers, kind: 'production' }),
  ).toEqual(['2026-03-04 milk 1 L Daisy', '2026-03-04 milk 2 L Bella']);
});

test('each row that is not taken has its line and reason', async () => {
  const { notes, added } = await importInto(
    await openFarm(),
    'Date,Note,Milk (L)\n2026-03-01,"two\nlines",1\n2026-02-30,,1\n2030-01-01,,1\n2026-03-02,,about 3\n2026-03-03,,1,5\n2026-03-04,,-2\n2026-03-05,,2 sacks',
  );
  expect(added).toEqual({ production: 1 });
  expect(notes.map((it) => `${it.line} ${it.reason}`)).toEqual([
    '4 “2026-02-30” is not a date.',
    '5 Date: This date cannot be in the future.',
    '6 “about 3” is not a number.',
    '7 It has more cells than the header.',
    '8 Quantity: Enter a number greater than 0.',
    '9 “2 sacks” is not a number.',
  ]);
  await expect(entriesOf('Date,Eggs,Note\n2026-03-01,1,"open\n2026-03-02,2,')).rejects.toThrow(
    'quotation mark',
  );
});

test('names are never garbled', async () => {
  const text = 'Date,Cow,Milk (L)\n2026-03-04,Zoé,12.5\n2026-03-25,Bo,1200';
  expect(await entriesOf(Buffer.from(`\ufeff${text}`, 'utf16le'))).toEqual(milk);
  expect(await entriesOf(Buffer.from(`\ufeff${text}`, 'utf16le').swap16())).toEqual(milk);
  await expect(entriesOf(Buffer.from(text, 'latin1'))).rejects.toThrow('encoding');
  expect(await entriesOf(Buffer.from(text, 'latin1'), { encoding: 'windows-1252' })).toEqual(milk);
  const late = Buffer.from(
    `Date,Hen,Eggs\n${'2026-03-04,Bo,1\n'.repeat(9000)}2026-03-04,Zoé,1`,
    'latin1',
  );
  await expect(entriesOf(late)).rejects.toThrow('encoding');
});

function workbook(sheets: Record<string, string>) {
  const names = Object.keys(sheets);
  const type = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${type}"><sheets>${names.map((it, at) => `<sheet name="${it}" sheetId="${at + 1}" r:id="r${at}"/>`).join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${names.map((_, at) => `<Relationship Id="r${at}" Type="${type}/worksheet" Target="worksheets/s${at}.xml"/>`).join('')}<Relationship Id="s" Type="${type}/styles" Target="styles.xml"/></Relationships>`,
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    ...Object.fromEntries(
      names.map((it, at) => [
        `xl/worksheets/s${at}.xml`,
        `<worksheet><sheetData>${sheets[it]}</sheetData></worksheet>`,
      ]),
    ),
  };
  return zipSync(
    Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)])),
  );
}
const textCell = (at, text) => `<c r="${at}" t="inlineStr"><is><t>${text}</t></is></c>`;

test('a workbook gives its table, not its cover, with dates and numbers as typed', async () => {
  const bytes = workbook({
    Cover: `<row r="1">${textCell('A1', 'Our farm')}</row>`,
    Log: `<row r="3">${textCell('A3', 'Date')}${textCell('B3', 'Milk kg')}</row>
      <row r="4"><c r="A4" s="1"><v>46085.25</v></c><c r="B4"><v>1.234</v></c></row>
      <row r="6"><c r="A6" s="1"><v>46086</v></c><c r="B6" t="e"><v>#DIV/0!</v></c></row>`,
  });
  expect(await entriesOf(bytes)).toEqual(['2026-03-04 milk 1.234 kg']);
  expect((await importInto(await openFarm(), bytes)).notes).toMatchObject([{ line: 6 }]);
});

test('a file past the limits, or of another format, is refused before it is read', async () => {
  const read = jest.fn();
  await expect(
    openImportFile({ name: 'a', size: limits.bytes + 1, read }, '2027-04-16'),
  ).rejects.toThrow('too large');
  expect(read).not.toHaveBeenCalled();
  await expect(entriesOf(`Eggs\n${'1\n'.repeat(limits.rows + 1)}`)).rejects.toThrow('too large');
  await expect(entriesOf('%PDF-1.7')).rejects.toThrow('cannot be imported');
  await expect(entriesOf('')).rejects.toThrow('no rows');

  const declaring = (zip, size) => {
    const bytes = Buffer.from(zip);
    bytes.writeUInt32LE(size, bytes.lastIndexOf('PK\x01\x02') + 24);
    return bytes;
  };
  const zip = zipSync({ 'a.csv': strToU8(`Date,Eggs\n${'2026-03-04,1\n'.repeat(100)}`) });
  await expect(entriesOf(declaring(zip, limits.bytes + 1))).rejects.toThrow('too large');
  await expect(entriesOf(declaring(workbook({ a: '' }), limits.workbookBytes))).rejects.toThrow(
    'too large',
  );
  await expect(entriesOf(declaring(zip, 20))).rejects.toThrow('damaged');
  await expect(entriesOf(zip.subarray(0, 60))).rejects.toThrow('damaged');
});

test('of several dates, that of the milking is taken, or else asked for', async () => {
  expect(
    await entriesOf('Calving date,Cow,Test date,Milk kg\n2026-01-01,412,2026-03-04,20'),
  ).toEqual(['2026-03-04 milk 20 kg 412']);
  expect(await asks('Start date,End date,Eggs\n2026-01-01,2026-03-04,20')).toContain('columns');
});

test('pounds and ounces in two columns are one weight, and produce may name its animal', async () => {
  expect(await entriesOf('Date,Crop,Lbs,Oz\n2026-07-01,Kale,2,4\n2026-07-02,Kale,,9')).toEqual([
    '2026-07-01 crop 36 oz Kale',
    '2026-07-02 crop 9 oz Kale',
  ]);
  expect(await entriesOf('Date,Goat ID,Product,Qty\n2026-07-01,412,Goat milk,2 L')).toEqual([
    '2026-07-01 milk 2 L 412',
  ]);
});
