import { openFarm } from '../../../tests/support/farm';
import { exportedRows, importInto, surveyOf } from '../../../tests/support/import';

const days = (length) => Array.from({ length }, (_, index) => index + 1);
/** A month's cells, from the quantities by day. */
const across = (length, byDay) => days(length).map((day) => byDay[day] ?? '');
const down = (byDay) => days(31).map((day) => `${day},${byDay[day] ?? ''}`);

async function read(lines, answers?) {
  const engine = await openFarm();
  const { notes } = await importInto(engine, lines.join('\n'), answers);
  const rows = await exportedRows(engine, 'production');
  return {
    entries: rows
      .map((it) =>
        [it.date, it.type, it.quantity, it.unit, it.source, it.milking, it.note]
          .filter(Boolean)
          .join(' '),
      )
      .sort(),
    notes: notes.map((it) => `${it.line} ${it.reason}`),
  };
}

const openTopics = async (lines) =>
  (await surveyOf(await openFarm(), lines.join('\n'))).questions
    .filter((it) => it.isOpen)
    .map((it) => it.topic);

test.each([
  ['Egg chart 2026', 'Day,Jan,Feb,Total'],
  ['Eier 2026', ',Januar,Februar,Summe'],
  ['Eggs', 'Day,Jan-26,Feb-26,Total'],
  ['Eggs', 'Day,2026-01-01,2026-02-01,Total'],
  ['', 'Huevos 2026,enero,febrero,Total'],
])('days down and months across, under %s and %s', async (title, header) => {
  const lines = [title, header, ...down({ 2: '3,4,7', 31: '5,,5' }), 'Total,8,4,12'];
  expect(await read(lines)).toEqual({
    entries: ['2026-01-02 eggs 3 count', '2026-01-31 eggs 5 count', '2026-02-02 eggs 4 count'],
    notes: ['34 It is a row of totals.'],
  });
});

test('months down and days across, with a merged year', async () => {
  const { entries, notes } = await read([
    'Eggs',
    `Year,Month,${days(31)}`,
    `2025,December,${across(31, { 31: 1 })}`,
    `2026,1,${across(31, {})}`,
    `,February,${across(31, { 1: 2, 30: 9 })}`,
  ]);
  expect(entries).toEqual(['2025-12-31 eggs 1 count', '2026-02-01 eggs 2 count']);
  expect(notes).toEqual(['5 “2026-02-30” is not a date.']);
});

test.each(['Cow', 'Date', ''])('a block for each month, of animals under “%s”', async (corner) => {
  const { entries, notes } = await read([
    'Milk (L) February 2026',
    `${corner},${days(28)},Total,Notes`,
    `June,${across(28, { 28: 10 })},10,lame`,
    `Total,${across(28, { 28: 10 })},10`,
    `May,${across(28, {})}`,
    ',,,March',
    `${corner},${days(31)},Total,Notes`,
    `May,${across(31, {})}`,
    `June,${across(31, { 29: 11, 30: 12 })},23`,
    'April 2026',
    `June,${across(31, { 1: 13 })},13,well`,
  ]);
  expect(entries).toEqual([
    '2026-02-28 milk 10 L June lame',
    '2026-03-29 milk 11 L June',
    '2026-03-30 milk 12 L June',
    '2026-04-01 milk 13 L June well',
  ]);
  expect(notes).toEqual(['4 It is a row of totals.']);
});

test('a block for each year, with the months down', async () => {
  const block = (year) => [
    `Eggs ${year}`,
    `,${days(31)}`,
    `Jan,${across(31, { 2: 1 })}`,
    `Dec,${across(31, { 3: 1 })}`,
  ];
  const { entries } = await read([...block(2025), ...block(2026)]);
  expect(entries.map((it) => it.slice(0, 10))).toEqual([
    '2025-01-02',
    '2025-12-03',
    '2026-01-02',
    '2026-12-03',
  ]);
});

test('rows may be types or milkings', async () => {
  const chart = (title, ...labels) => [
    title,
    `,${days(31)}`,
    ...labels.map((it, index) => `${it},${across(31, { 5: index + 1 })}`),
  ];
  expect((await read(chart('03/2026', 'Eggs', 'Milk'), { unit: 'L' })).entries).toEqual([
    '2026-03-05 eggs 1 count',
    '2026-03-05 milk 2 L',
  ]);
  expect((await read(chart('Milk (kg) March 2026', 'AM', 'PM'))).entries).toEqual([
    '2026-03-05 milk 1 kg morning',
    '2026-03-05 milk 2 kg evening',
  ]);
});

test('a block that does not name its month is not taken for the one above', async () => {
  const block = [`Flock,${days(31)}`, `Layers,${across(31, { 3: 9 })}`];
  expect(await read(['Eggs July 2026', ...block, ...block])).toEqual({
    entries: ['2026-07-03 eggs 9 count Layers'],
    notes: ['5 Its month is not clear. Write the month and year above it.'],
  });
});

test.each(['Eggs', 'Eggs 2026'])('a winter chart titled %s asks when it begins', async (title) => {
  const lines = [title, 'Day,Dec,Jan', ...down({ 1: '3,4' })];
  expect(await openTopics(lines)).toEqual(['date']);
  expect((await read(lines, { date: '2025-06-20' })).entries).toEqual([
    '2025-12-01 eggs 3 count',
    '2026-01-01 eggs 4 count',
  ]);
});

test.each([
  ['animals named after months', ['Milk (L) 2026', 'Date,May,June', '2026-03-02,4,5']],
  ['numbered animals', ['Milk (L) March 2026', `Date,${days(30)}`, `2026-03-02,${days(30)}`]],
  ['monthly recordings', ['Milk', 'Cow,2026-01-01,2026-02-01', ...down({ 2: '3,4' })]],
  ['goats named after months', ['Milk (L) 2026', 'Day,Daisy,April,May', ...down({ 1: '1,2,3' })]],
  ['two goats in one month', ['Milk (L) March 2026', 'Day,April,May', ...down({ 1: '1,2' })]],
  ['months with a gap', ['Eggs 2026', 'Day,Jan,Feb,May,Jun', ...down({ 1: '1,2,3,4' })]],
  ['months side by side', ['Milk (L) 2026', `Cow,${days(31)},${days(28)}`, 'Bo,1']],
  ['numbered animals on the 1st', ['Milk (L)', `Date,${days(30)}`, `2026-03-01,${days(30)}`]],
  ['totals by month', ['Milk (L) 2026', 'Tag,Jan,Feb', '1,300,280', '2,310,290']],
])('%s are no chart', async (_, lines) => {
  const { parts } = await surveyOf(await openFarm(), lines.join('\n'));
  expect(parts.map((it) => it.isChart)).toEqual([undefined]);
});

test.each(['Born:,14/03/2021', 'Calved 12 November 2026', 'Cow: May'])(
  'a second title line, %s, asks for the month',
  async (line) => {
    const lines = ['Milk (L) March 2026', line, `Cow,${days(31)}`, 'Bo,4'];
    expect(await openTopics(lines)).toEqual(['date']);
    expect((await read(lines, { date: '2026-03-09' })).entries).toEqual(['2026-03-01 milk 4 L Bo']);
  },
);

test('months down that go back ask, and are then of the next year', async () => {
  const lines = ['Eggs (dozen) 2025-26', `Month,Hens,${days(31)}`, 'Nov,12,1', 'Feb,11,2'];
  expect(await openTopics(lines)).toEqual(['date']);
  const { entries } = await read(lines, { date: '2025-11-01' });
  expect(entries).toEqual(['2025-11-01 eggs 12 count', '2026-02-01 eggs 24 count']);
});

test('rows of other figures, or without a name, are reported and not counted', async () => {
  const rows = ['Eggs collected,10', 'Eggs sold,6', 'Hens,14', 'Weather,3', ',33'];
  const { entries, notes } = await read(['March 2026', `Day,${days(31)}`, ...rows]);
  expect([entries, notes.length]).toEqual([['2026-03-01 eggs 10 count'], 4]);
});

test('a merged name reaches its second row, and a bare month ends the trust in dates', async () => {
  const rows = ['Daisy,AM,1', ',PM,2', 'February', 'Bella,AM,3'];
  const { entries, notes } = await read([
    'Milk (L) January 2026',
    `Cow,Milking,${days(31)}`,
    ...rows,
  ]);
  expect(entries).toEqual([
    '2026-01-01 milk 1 L Daisy morning',
    '2026-01-01 milk 2 L Daisy evening',
  ]);
  expect(notes).toEqual([expect.stringMatching(/^6 Its month is not clear/)]);
});

test('a sep= line, a row of units and days with a point change nothing', async () => {
  const rows = days(31).map((day) => `${day}.0,${day === 2 ? 3 : ''}`);
  const { entries } = await read(['sep=,', 'Eggs 2026,Jan,Feb', ',count,count', ...rows]);
  expect(entries).toEqual(['2026-01-02 eggs 3 count']);
});
