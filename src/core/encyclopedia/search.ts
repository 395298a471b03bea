import { fold, searchKey, searchNeedles } from '../text';
import type { AnimalEntry, Encyclopedia, PlantEntry } from './entries';

export type Found = { id: string } & (
  { kind: 'plant'; entry: PlantEntry } | { kind: 'animal'; entry: AnimalEntry }
);

/** Beyond what all search ignores: hyphens, and the Arabic article, which names take or leave. */
const plain = (text: string) => fold(text.replace(/-/g, ' ')).replace(/(^| )ال(?=\S\S)/g, '$1');

/** A name with the endings that make most plurals in the app's languages. */
const withPlurals = (name: string): string[] =>
  ['', 's', 'es', 'n', 'en', 'x', 'ler', 'lar'].map((ending) => name + ending);

/** What the store needs to find the plants of these species, also those with only a name. */
export const speciesKeys = (species: { id: string; name?: string }[]) => ({
  speciesIds: species.map(({ id }) => id),
  nameKeys: species.flatMap(({ name }) =>
    (name ? withPlurals(name) : []).flatMap((it) => searchKey(it) ?? []),
  ),
});
export type SpeciesKeys = ReturnType<typeof speciesKeys>;

const keyOf = (names: string[]) => searchKey(...names.map(plain)) ?? '';

const keys = new WeakMap<object, Record<'name' | 'local' | 'other' | 'loose', string>>();

function keysOf(entry: PlantEntry | AnimalEntry) {
  const { name, synonyms, englishNames } = entry;
  const latin = 'botanical' in entry ? [entry.botanical, entry.family] : [entry.scientific];
  const found = keys.get(entry) ?? {
    name: keyOf([name]),
    local: keyOf(synonyms),
    other: keyOf([...englishNames, ...latin]),
    loose:
      `\n${[name, ...synonyms, ...englishNames].map(plain).flatMap(withPlurals).join('\n')}`.replace(
        / /g,
        '',
      ),
  };
  keys.set(entry, found);
  return found;
}

/**
 * The entries whose names hold the query: an exact match first, then a start, a word's start and
 * any part. Within each, the entry's own name beats a synonym, and that an English or Latin name.
 * Last come a name's plural, and a name spaced otherwise.
 */
export function searchEntries<Entry extends PlantEntry | AnimalEntry>(
  entries: Iterable<Entry>,
  query: string,
): Entry[] {
  if (!plain(query)) return [...entries];
  const [whole, start, part] = searchNeedles(plain(query));
  const rankOf = (entry: Entry) => {
    const { name, local, other, loose } = keysOf(entry);
    return [whole, start, ` ${part}`, part]
      .flatMap((needle) => [name, local, other].map((key) => key.includes(needle)))
      .concat(loose.includes(start.replace(/ /g, '')))
      .indexOf(true);
  };
  return [...entries]
    .map((entry) => ({ entry, rank: rankOf(entry) }))
    .filter(({ rank }) => rank >= 0)
    .sort((a, b) => a.rank - b.rank)
    .map(({ entry }) => entry);
}

/** Plants and animals together, best match first. An empty query gives all. */
export const searchEncyclopedia = ({ plants, animals }: Encyclopedia, query: string): Found[] =>
  searchEntries([...plants.values(), ...animals.values()], query).map((entry) =>
    'botanical' in entry
      ? { id: `plant/${entry.id}`, kind: 'plant', entry }
      : { id: `animal/${entry.id}`, kind: 'animal', entry },
  );

/** The one plant that goes by this name or its plural, for a record that names no species. */
export function plantNamed({ plants }: Encyclopedia, name: string): PlantEntry | undefined {
  const [whole] = searchNeedles(plain(name));
  const all = [...plants.values()];
  const bySynonym = all.filter((plant) => keysOf(plant).local.includes(whole));
  return (
    all.find((plant) => keysOf(plant).name === whole) ??
    all.find((plant) => withPlurals(plain(plant.name)).includes(plain(name))) ??
    (bySynonym.length === 1 ? bySynonym[0] : undefined)
  );
}
