import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import type { PlantGroup } from '@/core/encyclopedia/entries';
import { searchEncyclopedia, type Found } from '@/core/encyclopedia/search';
import { IconButton } from '@/ui/button';
import { Chips } from '@/ui/chips';
import { Tile } from '@/ui/icon';
import { List } from '@/ui/list';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { SearchInput } from '@/ui/search-input';
import { animalPicture } from '../shared/animal-picture';
import { entryPath } from '../shared/entry-link';
import { groupLabels, plantLook } from '../shared/plant-look';
import { useEncyclopedia } from '../shared/use-encyclopedia';

const groups = Object.keys(groupLabels) as PlantGroup[];

const shelfOf = (found: Found) =>
  found.kind === 'plant' ? groups.indexOf(found.entry.group) : groups.length;

const shelfName = (found: Found) =>
  found.kind === 'plant' ? i18n._(groupLabels[found.entry.group]) : t`Animals`;

function EntryRow({ found: { kind, entry } }: { found: Found }) {
  return (
    <Row
      title={entry.name}
      detail={kind === 'plant' ? entry.botanical : entry.scientific}
      leading={
        kind === 'plant' ? (
          <Tile {...plantLook(entry)} />
        ) : (
          <Tile icon={animalPicture(entry.id)} tone="harvest" />
        )
      }
      onPress={() => router.push(entryPath(kind, entry.id))}
    />
  );
}

export function EncyclopediaScreen() {
  const { q = '' } = useLocalSearchParams<{ q?: string }>();
  const [query, setQuery] = useState(String(q));
  const [kind, setKind] = useState<Found['kind'] | null>(null);
  const [group, setGroup] = useState<PlantGroup | null>(null);
  const { data, error, retry } = useEncyclopedia();
  const isSearch = query.trim() !== '';

  const rows = useMemo(() => {
    if (!data) return undefined;
    const found = searchEncyclopedia(data, query)
      .filter((it) => !kind || it.kind === kind)
      .filter((it) => !group || (it.kind === 'plant' && it.entry.group === group));
    return isSearch ? found : found.sort((a, b) => shelfOf(a) - shelfOf(b));
  }, [data, query, kind, group, isSearch]);

  const header = (
    <>
      <SearchInput
        label={t`Search`}
        placeholder={t`Search plants and animals`}
        value={query}
        onChange={(text) => {
          setQuery(text ?? '');
          router.setParams({ q: text || undefined });
        }}
      />
      <Chips<Found['kind'] | null>
        segmented
        label={t`Show`}
        value={kind}
        onChange={(chosen) => {
          setKind(chosen);
          setGroup(null);
        }}
        options={[
          { value: null, label: t`All` },
          { value: 'plant', label: t`Plants` },
          { value: 'animal', label: t`Animals` },
        ]}
      />
      {kind === 'plant' && (
        <Chips
          label={t`Kind of plant`}
          value={group}
          onChange={(chosen) => setGroup(chosen === group ? null : chosen)}
          options={groups.map((value) => ({ value, label: i18n._(groupLabels[value]) }))}
        />
      )}
    </>
  );

  return (
    <Screen
      list
      title={t`Encyclopedia`}
      action={
        <IconButton
          icon="info"
          label={t`Sources`}
          onPress={() => router.push('/encyclopedia/sources')}
        />
      }
    >
      <List
        source={{ data: rows, error, retry }}
        header={header}
        section={isSearch ? undefined : shelfName}
        emptyIcon="search"
        empty={t`Nothing matches. Try another name, in English or Latin too.`}
        row={(found) => <EntryRow found={found} />}
      />
    </Screen>
  );
}
