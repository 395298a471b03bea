import { loadEncyclopedia, loadFacts } from '@/i18n/encyclopedia/load';
import { plantNamed, searchEncyclopedia } from './search';

const names = async (language, query) =>
  searchEncyclopedia(await loadEncyclopedia(language), query).map(({ entry }) => entry.name);

test('case 14: accents and Turkish letters are ignored, and the exact name comes first', async () => {
  expect((await names('es', 'limon'))[0]).toBe('Limón');
  expect((await names('tr', 'incir'))[0]).toBe('İncir');
  expect((await names('tr', 'ıspanak'))[0]).toBe('Ispanak');
  expect((await names('en', 'Potato')).slice(0, 2)).toEqual(['Potato', 'Sweet potato']);
});

test('English and Latin names, and synonyms, are found in any language', async () => {
  expect((await names('de', 'goat'))[0]).toBe('Ziege');
  expect(await names('fr', 'solanum lyco')).toEqual(['Tomate']);
  expect(await names('es', 'jitomate')).toContain('Tomate');
  expect(await names('en', '100%_')).toEqual([]);
});

test('plurals, spacing, hyphens and the Arabic article do not hide an entry', async () => {
  expect((await names('en', 'tomatoes'))[0]).toBe('Tomato');
  expect(await names('tr', 'yerelması')).toEqual(['Yer elması']);
  expect(await names('pt', 'trigo sarraceno')).toEqual(['Trigo-sarraceno']);
  expect((await names('ar', 'الخيار'))[0]).toBe('خيار');
  expect((await names('ar', 'كرز حلو'))[0]).toBe('الكرز الحلو');
});

test('a typed name finds its plant only when it is whole', async () => {
  const book = await loadEncyclopedia('en');
  expect(plantNamed(book, ' tomato')?.id).toBe('tomato');
  expect(plantNamed(book, 'Carrots')?.id).toBe('carrot');
  expect(plantNamed(book, 'tom')).toBeUndefined();
  expect((await loadFacts()).plants.get('tomato')?.frost).toBe('tender');
});
