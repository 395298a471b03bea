import { i18n } from '@lingui/core';
import { plural, t } from '@lingui/core/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { dairySpecies } from '@/core/animals/species';
import { hasLeft } from '@/core/records/animal';
import { listGroups, readHerd } from '@/store/livestock/groups';
import { listHerd } from '@/store/livestock/list';
import { matchingIds } from '@/store/named';
import { Button, IconButton } from '@/ui/button';
import { Chips } from '@/ui/chips';
import { List } from '@/ui/list';
import { Menu } from '@/ui/menu';
import { View } from '@/ui/primitives';
import { Screen } from '@/ui/screen';
import { SearchInput } from '@/ui/search-input';
import { SectionHeader } from '@/ui/section-header';
import { countAnimals, toggled } from '../shared/animals-field';
import { useEngine, useToday } from '../shared/engine-context';
import { useAction } from '../shared/use-action';
import { useLive, usePaged } from '../shared/use-live';
import { AnimalRow } from './animal-row';
import { listLinks, openLink } from './herd-actions';
import { HerdFilters, type Counts, type Sorts } from './herd-filters';
import { SelectionBar } from './selection-bar';
import { useSelection } from './use-selection';

const total = (counts: Counts, { species, sex, status }: Sorts) =>
  counts
    .filter((it) => (status ? it.status === status : !hasLeft(it.status)))
    .filter((it) => (species ?? it.species) === it.species && (sex ?? it.sex) === it.sex)
    .reduce((sum, it) => sum + it.animals, 0);

const hasMilkers = (counts: Counts) =>
  counts.some(
    (it) => dairySpecies.includes(it.species) && it.sex === 'female' && !hasLeft(it.status),
  );

export function AnimalsScreen() {
  const { db } = useEngine();
  const run = useAction();
  const params = useLocalSearchParams<{ groupId?: string }>();
  const [query, setQuery] = useState<string | null>(null);
  const [sorts, setSorts] = useState<Sorts | null>(null);
  const [ticked, setTicked] = useSelection();
  const groups = usePaged(listGroups, null).data ?? [];
  const [chosenId, choose] = useState(params.groupId ?? null);
  useEffect(() => {
    if (!params.groupId) return;
    choose(params.groupId);
    router.setParams({ groupId: undefined });
  }, [params.groupId]);
  const { data: herd, isLoading } = useLive(readHerd, chosenId ?? '');
  const groupId = herd && !isLoading ? herd.groupId : chosenId;
  const counts = herd?.counts ?? [];
  const filter = {
    query,
    groupId,
    ...sorts,
    gone: Boolean(sorts?.status && hasLeft(sorts.status)),
  };
  const source = usePaged(listHerd, { ...filter, today: useToday() });
  const shown = source.data?.length ?? 0;
  const hasAny = counts.length > 0 || groups.length > 0;

  const selectAll = () =>
    run(async () =>
      setTicked(
        new Set([...(ticked ?? []), ...(await matchingIds(db, { ...filter, kind: 'animal' }))]),
      ),
    );
  const toggle = (id: string) => setTicked(toggled(ticked ?? new Set(), id));

  const action = ticked ? (
    <IconButton icon="close" label={t`Stop selecting`} onPress={() => setTicked(null)} />
  ) : (
    hasAny && (
      <>
        <IconButton icon="select" label={t`Select animals`} onPress={() => setTicked(new Set())} />
        <Menu
          title={t`Animals`}
          items={listLinks.map((it) => ({
            label: i18n._(it.label),
            icon: it.icon,
            onPress: () => openLink(it),
          }))}
        />
      </>
    )
  );
  const header = hasAny && (
    <>
      <View style={{ flexDirection: 'row', alignItems: 'center', gap: 4 }}>
        <View style={{ flex: 1 }}>
          <SearchInput label={t`Search animals`} value={query} onChange={setQuery} />
        </View>
        <IconButton
          icon={sorts ? 'close' : 'filter'}
          label={sorts ? t`Clear filters` : t`Filter`}
          onPress={() => setSorts(sorts ? null : {})}
        />
      </View>
      {groups.length > 0 && (
        <Chips
          scrolls
          label={t`Group`}
          value={groupId}
          onChange={choose}
          options={[
            { value: null, label: t`All animals` },
            ...groups.map((it) => ({ value: it.id, label: it.name })),
          ]}
        />
      )}
      {sorts && <HerdFilters counts={counts} sorts={sorts} onChange={setSorts} />}
      {!ticked && !query && hasMilkers(counts) && (
        <Button
          icon="milk"
          tone="water"
          label={t`Milking round`}
          onPress={() =>
            router.push({ pathname: '/milking-round', params: groupId ? { groupId } : {} })
          }
        />
      )}
    </>
  );
  const heading = () => (
    <SectionHeader
      title={
        query && source.hasMore
          ? t`Matches`
          : countAnimals(query ? shown : total(counts, sorts ?? {}))
      }
      action={{ label: t`Select all`, onPress: selectAll }}
    />
  );
  return (
    <Screen
      root
      list
      title={ticked ? plural(ticked.size, { one: '# selected', other: '# selected' }) : t`Animals`}
      action={action}
      add={
        ticked
          ? undefined
          : {
              label: t`Add animal`,
              onPress: () =>
                router.push({ pathname: '/animals/new', params: groupId ? { groupId } : {} }),
            }
      }
      footer={ticked?.size ? <SelectionBar ids={[...ticked]} /> : undefined}
    >
      <List
        source={source}
        header={header}
        section={shown > 1 ? () => '' : undefined}
        heading={heading}
        row={(it) => (
          <AnimalRow
            animal={it}
            checked={ticked?.has(it.id)}
            onPress={ticked ? () => toggle(it.id) : undefined}
            onLongPress={() => toggle(it.id)}
          />
        )}
        emptyIcon="animal"
        empty={
          !hasAny
            ? t`No animals yet. Add your first one below.`
            : query || sorts || groupId
              ? t`Nothing matches.`
              : t`No animals are on the farm. Filter by status to see those that were sold or died.`
        }
      />
    </Screen>
  );
}
