import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useState } from 'react';
import type { Day } from '@/core/days';
import { waterBed } from '@/engine/plants/actions';
import { formatDay, joinFacts } from '@/i18n/format';
import { countPlants, listPlants, type PlantRow } from '@/store/plants';
import { Button } from '@/ui/button';
import { Chips } from '@/ui/chips';
import { Inline } from '@/ui/layout';
import { List } from '@/ui/list';
import { Badge, Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { SearchInput } from '@/ui/search-input';
import { SectionHeader } from '@/ui/section-header';
import { useEngine, useToday } from '../shared/engine-context';
import { useAction } from '../shared/use-action';
import { useLive, usePaged } from '../shared/use-live';
import { PlantTile } from './plant-tile';
import { harvestText, plannedText, wateringBadge } from './wording';

function stageText({ archivedOn, plannedOn, harvestOn }: PlantRow, today: Day) {
  if (archivedOn) return formatDay(archivedOn);
  return plannedOn ? plannedText(plannedOn) : harvestOn && harvestText(harvestOn, today);
}

function PlantListRow({ plant, withLocation }: { plant: PlantRow; withLocation: boolean }) {
  const today = useToday();
  const { harvestOn, waterOn, plannedOn, archivedOn } = plant;
  const isReady = !archivedOn && !plannedOn && harvestOn !== null && harvestOn <= today;
  return (
    <Row
      title={plant.name}
      detail={joinFacts(withLocation && plant.location, stageText(plant, today))}
      detailTone={isReady ? 'harvest' : undefined}
      leading={<PlantTile plant={plant} />}
      onPress={() => router.push(`/plants/${plant.id}`)}
    >
      {waterOn && !plannedOn && <Badge {...wateringBadge(waterOn, today)} />}
    </Row>
  );
}

function BedHeader({ plant, isOnly }: { plant: PlantRow; isOnly: boolean }) {
  const engine = useEngine();
  const run = useAction();
  const { bedId, location, archivedOn } = plant;
  const title = location ?? (isOnly ? t`All plants` : t`No location`);
  const waterAll = {
    label: t`Water all`,
    name: t`Water all: ${title}`,
    onPress: () => run(() => waterBed(engine, bedId), t`Watering logged`),
  };
  return (
    <SectionHeader
      title={title}
      onPress={bedId ? () => router.push(`/beds/${bedId}`) : undefined}
      action={archivedOn ? undefined : waterAll}
    />
  );
}

export function PlantsScreen() {
  const [query, setQuery] = useState<string | null>(null);
  const [wantsArchived, setWantsArchived] = useState(false);
  const { growing = 0, archived = 0 } = useLive(countPlants).data ?? {};
  const gone = wantsArchived && archived > 0;
  const plants = usePaged(listPlants, { query, gone });
  const first = plants.data?.[0];
  // Read from the rows, since those of the last search stay until the next have come.
  const isRanked = typeof first?.lead === 'number';
  const count = gone ? archived : growing;
  return (
    <Screen
      root
      list
      title={t`Plants`}
      add={{ label: t`Add plant`, onPress: () => router.push('/plants/new') }}
    >
      <List
        source={plants}
        emptyIcon="plant"
        empty={query ? t`Nothing matches.` : t`No plants yet. Add your first one below.`}
        section={isRanked ? undefined : (it) => it.bedId ?? ''}
        heading={(it) => <BedHeader plant={it} isOnly={first?.bedId === null} />}
        row={(it) => <PlantListRow plant={it} withLocation={isRanked} />}
        header={
          <>
            <SearchInput
              label={t`Search plants`}
              placeholder={
                count > 1
                  ? plural(count, { one: 'Search # plant', other: 'Search # plants' })
                  : undefined
              }
              value={query}
              onChange={setQuery}
            />
            {!query && (
              <Inline>
                <Button icon="seed" label={t`Sow now`} onPress={() => router.push('/sowing')} />
                <Button icon="place" label={t`Locations`} onPress={() => router.push('/beds')} />
              </Inline>
            )}
            {archived > 0 && (
              <Chips
                segmented
                label={t`Show`}
                value={gone}
                onChange={setWantsArchived}
                options={[
                  { value: false, label: t`Growing` },
                  { value: true, label: t`Archived` },
                ]}
              />
            )}
          </>
        }
      />
    </Screen>
  );
}
