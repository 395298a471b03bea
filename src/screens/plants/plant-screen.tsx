import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { convert, displayUnits } from '@/core/units';
import { deletePlant, waterNow } from '@/engine/plants/actions';
import { saveRecord } from '@/engine/records';
import { formatDay, formatNumber, formatQuantity, formatTime, joinFacts } from '@/i18n/format';
import { listWaterings } from '@/store/logs';
import { readPlant } from '@/store/plants';
import { Button, IconButton } from '@/ui/button';
import { Card, Inline } from '@/ui/layout';
import { List } from '@/ui/list';
import { confirm } from '@/ui/overlays';
import { Row } from '@/ui/row';
import { goBack, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useEngine, useSettings, useToday } from '../shared/engine-context';
import { PhotoTile } from '../shared/photo';
import { useAction } from '../shared/use-action';
import { useLive, usePaged } from '../shared/use-live';
import { Loaded } from '../shared/with-record';
import { harvestText, soilLabels } from './wording';

function PlantPage({ plant }: { plant: NonNullable<Awaited<ReturnType<typeof readPlant>>> }) {
  const { id, name, archivedOn } = plant;
  const engine = useEngine();
  const today = useToday();
  const run = useAction();
  const { volume } = displayUnits[useSettings().units];
  const planted = formatDay(plant.plantedOn);
  const nextWatering = plant.waterOn && formatDay(plant.waterOn);
  const ph = plant.soilPhTarget && formatNumber(plant.soilPhTarget);
  const facts = [
    joinFacts(plant.location, t`Planted ${planted}`),
    !archivedOn && plant.harvestOn && harvestText(plant.harvestOn, today),
    nextWatering && t`Next watering ${nextWatering}`,
    joinFacts(
      plant.soilType && i18n._(soilLabels[plant.soilType]),
      ph ? t`pH ${ph}` : null,
      plant.soilNotes,
    ),
    plant.notes,
  ];
  async function remove() {
    if (
      !(await confirm(
        t`Delete ${name} with its waterings, tasks and photo? Its harvests stay under its name.`,
        t`Delete plant`,
      ))
    )
      return;
    await deletePlant(engine, plant);
    goBack();
  }
  return (
    <Screen
      list
      title={name}
      action={
        <IconButton icon="edit" label={t`Edit`} onPress={() => router.push(`/plants/${id}/edit`)} />
      }
    >
      <List
        source={usePaged(listWaterings, id)}
        section={() => t`Watering log`}
        empty={t`No watering is logged yet.`}
        row={(it) => (
          <Row
            title={formatDay(it.date)}
            detail={joinFacts(
              it.time && formatTime(it.time),
              it.amountL !== null && formatQuantity(convert(it.amountL, 'L', volume), volume),
            )}
            onPress={() => router.push(`/waterings/${it.id}`)}
          />
        )}
        header={
          <>
            <Card>
              <PhotoTile
                photo={plant.photo}
                icon="plant"
                tone="leaf"
                size={plant.photo ? 160 : 64}
              />
              {facts.map((fact, index) => (fact ? <Text key={index}>{fact}</Text> : null))}
            </Card>
            {!archivedOn && (
              <Button
                primary
                tone="water"
                icon="water"
                label={t`Watered now`}
                onPress={() => run(() => waterNow(engine, id), t`Watering logged`)}
              />
            )}
            <Inline>
              <Button
                tone="water"
                label={t`Log with amount or date`}
                onPress={() => router.push(`/waterings/new?plantId=${id}`)}
              />
              <Button
                label={t`Harvest`}
                onPress={() => router.push(`/production/new?type=crop&plantId=${id}`)}
              />
              <Button
                tone="neutral"
                label={archivedOn ? t`Restore` : t`Archive`}
                onPress={() =>
                  run(() =>
                    saveRecord(engine, 'plant', { id, archivedOn: archivedOn ? null : today }),
                  )
                }
              />
              <Button tone="alarm" label={t`Delete`} onPress={() => run(remove)} />
            </Inline>
          </>
        }
      />
    </Screen>
  );
}

export function PlantScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <Loaded live={useLive(readPlant, id)}>{(plant) => <PlantPage plant={plant} />}</Loaded>;
}
