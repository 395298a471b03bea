import { fold, searchKey, searchNeedles } from '../text';
import type { AnimalEntry, Encyclopedia, PlantEntry } from './entries';

export type Found = { id: string } & (
  { kind: 'plant'; entry: PlantEntry } | { kind: 'animal'; entry: AnimalEntry }
);

const keys = new WeakMap<object, { name: string; local: string; other: string }>();

function keysOf(entry: PlantEntry | AnimalEntry) {
  const found = keys.get(entry) ?? {
    name: searchKey(entry.name) ?? '',
    local: searchKey(...entry.synonyms) ?? '',
    other:
      searchKey(
        ...entry.englishNames,
        ...('botanical' in entry ? [entry.botanical, entry.family] : [entry.scientific]),
      ) ?? '',
  };
  keys.set(entry, found);
  return found;
}

/**
 * The entries whose names hold the query: an exact match first, then a start, a word's start and
 * any part. Within each, the entry's own name beats a synonym, and that an English or Latin name.
 */
export function searchEntries<Entry extends PlantEntry | AnimalEntry>(
  entries: Iterable<Entry>,
  query: string,
): Entry[] {
  if (!fold(query)) return [...entries];
  const [whole, start, part] = searchNeedles(query);
  const rankOf = (entry: Entry) => {
    const { name, local, other } = keysOf(entry);
    return [whole, start, ` ${part}`, part]
      .flatMap((needle) => [name, local, other].map((key) => key.includes(needle)))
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

/** The one plant that goes by exactly this name, for a record that names no species. */
export function plantNamed({ plants }: Encyclopedia, name: string): PlantEntry | undefined {
  const [whole] = searchNeedles(name);
  const all = [...plants.values()];
  const bySynonym = all.filter((plant) => keysOf(plant).local.includes(whole));
  return (
    all.find((plant) => keysOf(plant).name === whole) ??
    (bySynonym.length === 1 ? bySynonym[0] : undefined)
  );
}
