import { poultry, species } from '@/core/animals/species';
import { languages } from '@/core/languages';
import { fold } from '@/core/text';
import { readContent } from '../scripts/toolchain/content.cjs';
import { faultsOf } from './schema';

const content = readContent();
const entries = Object.entries(content).flatMap(([kind, byId]) =>
  Object.entries(byId).map(([id, entry]) => ({ kind, id, entry })),
);
const passages = entries.flatMap(({ kind, id, entry }) =>
  Object.entries(entry.text).flatMap(([language, { name, synonyms, ...prose }]) =>
    Object.entries(prose).map(([field, text]) => ({
      where: `${kind}/${id} ${language}.${field}`,
      kind,
      language,
      name,
      text,
    })),
  ),
);
const placesOf = (found) => found.map(({ where }) => where);
const repeats = (items, keyOf) => {
  const seen = new Set();
  return items.filter((item) => seen.size === seen.add(keyOf(item)).size);
};

test('every entry is whole in all eight languages', () => {
  const faults = entries.flatMap(({ kind, id, entry }) =>
    faultsOf(kind, entry).map((fault) => `${kind}/${id} ${fault}`),
  );
  expect(faults).toEqual([]);
});

test.each([
  ['a missing language', (text) => delete text.tr, 'text.tr'],
  ['a missing passage', (text) => delete text.ar.soil, 'text.ar.soil'],
  ['an empty name', (text) => (text.de.name = ''), 'text.de.name'],
  ['a poison warning that one language lacks', (text) => delete text.fr.toxic, 'text: A poison'],
])('%s is refused', (_, damage, fault) => {
  const tomato = JSON.parse(JSON.stringify(content.plants.tomato));
  damage(tomato.text);
  expect(faultsOf('plants', tomato)).toEqual([expect.stringContaining(fault)]);
});

test('there are at least 160 plants, of every group', () => {
  const plants = Object.values(content.plants);
  expect(plants.length).toBeGreaterThanOrEqual(160);
  expect(new Set(plants.map(({ group }) => group)).size).toBe(7);
});

test('every species of animal has an entry, and only mammals are weaned', () => {
  expect(Object.keys(content.animals).sort()).toEqual(
    species.filter((it) => it !== 'other').sort(),
  );
  const unweaned = Object.keys(content.animals).filter((id) => !content.animals[id].weaningDays);
  expect(unweaned.sort()).toEqual([...poultry].sort());
});

test('every plant has a time to start it, and what is raised indoors a time to plant it out', () => {
  const lacking = Object.entries(content.plants).filter(
    ([, { weeks = {}, autumnWeeks }]) =>
      !(weeks.sow || weeks.plantOut || autumnWeeks) || (weeks.startIndoors && !weeks.plantOut),
  );
  expect(lacking.map(([id]) => id)).toEqual([]);
});

test.each([
  ['plants', 'problems'],
  ['animals', 'diseases'],
])('%s name only %s that exist', (owners, kind) => {
  const named = Object.values(content[owners]).flatMap((entry) => entry[kind]);
  expect(named.filter((id) => !content[kind][id])).toEqual([]);
});

test.each(languages)('no two entries of a kind share a name in %s', (language) => {
  const twins = repeats(entries, ({ kind, entry }) => `${kind} ${fold(entry.text[language].name)}`);
  expect(twins.map(({ id }) => id)).toEqual([]);
});

test('no passage is left untranslated, or is another one with the name swapped', () => {
  expect(
    placesOf(repeats(passages, ({ text, name }) => fold(text).replaceAll(fold(name), ''))),
  ).toEqual([]);
  const misplaced = passages.filter(
    ({ language, text }) => (language === 'ar') !== /[\u0621-\u064a]/.test(text),
  );
  expect(placesOf(misplaced)).toEqual([]);
});

test('no passage gives a dose, or a figure in a unit that the reader may not use', () => {
  expect(
    placesOf(
      passages.filter(({ text }) => /\d\s?(mg|ml|cc|IU|UI|cm|mm|kg|°)(?!\p{L}{2})/u.test(text)),
    ),
  ).toEqual([]);
});
