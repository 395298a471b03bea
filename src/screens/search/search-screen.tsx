import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useState } from 'react';
import { searchEncyclopedia } from '@/core/encyclopedia/search';
import { listBeds } from '@/store/beds';
import type { Db } from '@/store/connection';
import { listAnimals, listNamed, type NamedRow } from '@/store/named';
import { searchNotes, type FoundNote } from '@/store/notes';
import { List } from '@/ui/list';
import { View } from '@/ui/primitives';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { SearchInput } from '@/ui/search-input';
import { SectionHeader } from '@/ui/section-header';
import { PhotoTile } from '../shared/photo';
import { useEncyclopedia } from '../shared/use-encyclopedia';
import { usePaged } from '../shared/use-live';
import { animalHit, bedHit, entryHit, noteHit, plantHit } from './hits';

/** How many of each sort show before "Show all". */
const FIRST = 4;

const findPlants = async (db: Db, query: string, after?: NamedRow) =>
  query ? listNamed(db, { kind: 'plant', query }, after) : [];
const findAnimals = async (db: Db, query: string, after?: NamedRow) =>
  query ? listAnimals(db, { query }, after) : [];
const findBeds = async (db: Db, query: string, after?: Parameters<typeof listBeds>[2]) =>
  query ? listBeds(db, { query }, after) : [];
const findNotes = async (db: Db, query: string, after?: FoundNote) =>
  query ? searchNotes(db, query, after) : [];

export function SearchScreen() {
  const [typed, setTyped] = useState<string | null>(null);
  const [only, setOnly] = useState<string | null>(null);
  const query = typed?.trim() ?? '';
  const plants = usePaged(findPlants, query);
  const animals = usePaged(findAnimals, query);
  const beds = usePaged(findBeds, query);
  const notes = usePaged(findNotes, query);
  const book = useEncyclopedia();
  const entries = book.data && query ? searchEncyclopedia(book.data, query) : [];
  const sorts = [
    { ...plants, title: t`Plants`, hits: plants.data?.map(plantHit) },
    { ...animals, title: t`Animals`, hits: animals.data?.map(animalHit) },
    { ...beds, title: t`Locations`, hits: beds.data?.map(bedHit) },
    { ...notes, title: t`Notes`, hits: notes.data?.map((it) => noteHit(it, query)) },
    { ...book, title: t`Encyclopedia`, hits: entries.map(entryHit), loadMore: undefined },
  ].filter(({ title }) => only === null || title === only);
  const rows = sorts.flatMap(({ title: sort, hits = [] }) =>
    (only ? hits : hits.slice(0, FIRST)).map((hit) => ({
      ...hit,
      id: sort + hit.path,
      sort,
      hasMore: hits.length > FIRST,
    })),
  );
  const failed = sorts.find((it) => it.error);
  return (
    <Screen list title={t`Search`}>
      <View style={{ paddingHorizontal: 16 }}>
        <SearchInput
          autoFocus
          label={t`Search`}
          value={typed}
          onChange={(text) => {
            setTyped(text);
            setOnly(null);
          }}
        />
      </View>
      <List
        source={{
          data: rows,
          error: failed?.error ?? null,
          retry: () => failed?.retry(),
          loadMore: only ? sorts[0]?.loadMore : undefined,
        }}
        section={(row) => row.sort}
        heading={({ sort, hasMore }) => (
          <SectionHeader
            title={sort}
            action={
              hasMore
                ? {
                    label: only ? t`Show less` : t`Show all`,
                    onPress: () => setOnly(only ? null : sort),
                  }
                : undefined
            }
          />
        )}
        emptyIcon="search"
        empty={
          query && !sorts.some((it) => it.isLoading)
            ? t`Nothing matches.`
            : t`Find plants, animals, tags, notes and encyclopedia entries.`
        }
        row={({ title, detail, path, look }) => (
          <Row
            title={title}
            detail={detail}
            leading={<PhotoTile {...look} />}
            onPress={() => router.push(path)}
          />
        )}
      />
    </Screen>
  );
}
