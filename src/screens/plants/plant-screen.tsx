import { t } from '@lingui/core/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { deletePlant, waterNow } from '@/engine/plants/actions';
import { plantPlanned } from '@/engine/plants/planned';
import { readPlant, type PlantDetail } from '@/store/plants';
import { Button, IconButton } from '@/ui/button';
import { Inline } from '@/ui/layout';
import { Menu, type MenuItem } from '@/ui/menu';
import { choose } from '@/ui/overlays';
import { PageHeader } from '@/ui/page-header';
import { View } from '@/ui/primitives';
import { goBack, Screen } from '@/ui/screen';
import { SectionHeader } from '@/ui/section-header';
import { useEngine, useToday } from '../shared/engine-context';
import { EntryLink } from '../shared/entry-link';
import { addNote, Journal } from '../shared/journal/journal';
import { addTask, SubjectTasks } from '../shared/subject-tasks';
import { useAction } from '../shared/use-action';
import { useLive } from '../shared/use-live';
import { Loaded } from '../shared/with-record';
import { PlantFacts } from './plant-facts';
import { PlantTile } from './plant-tile';

function useArchive({ id, archivedOn }: PlantDetail) {
  const engine = useEngine();
  const today = useToday();
  return () =>
    engine.writeUndoable((changes) =>
      changes.patch('plant', [id], { archivedOn: archivedOn ? null : today }),
    );
}

function PlantMenu({ plant }: { plant: PlantDetail }) {
  const { id, name, archivedOn } = plant;
  const engine = useEngine();
  const run = useAction();
  const archive = useArchive(plant);
  async function remove() {
    const answers = [...(archivedOn ? [] : [t`Archive instead`]), t`Delete plant`];
    const answer = await choose(
      t`Delete ${name} with its waterings, journal, tasks and photos? It also leaves the history of its location. Its harvests stay under its name.`,
      answers,
      answers.length - 1,
    );
    if (answer === null) return;
    if (answer < answers.length - 1) return archive();
    await deletePlant(engine, plant);
    goBack();
  }
  const logWatering: MenuItem = {
    icon: 'water',
    label: t`Log a watering with amount or date`,
    onPress: () => router.push(`/waterings/new?plantId=${id}`),
  };
  const move: MenuItem = {
    icon: 'place',
    label: t`Move to another location`,
    onPress: () => router.push(`/plant-moves/new?plantId=${id}`),
  };
  const items: MenuItem[] = [
    ...(plant.plannedOn ? [] : [logWatering]),
    ...(plant.plannedOn || archivedOn ? [] : [move]),
    addTask({ link: 'plantId', id }),
    {
      icon: 'chart',
      label: t`Charts`,
      onPress: () =>
        router.push({ pathname: '/source-chart', params: { kind: 'plant', id, name } }),
    },
    {
      icon: 'archive',
      label: archivedOn ? t`Restore` : t({ message: 'Archive', context: 'verb' }),
      onPress: () => run(archive, archivedOn ? undefined : t`Archived`),
    },
    { icon: 'delete', tone: 'alarm', label: t`Delete`, onPress: () => run(remove) },
  ];
  return <Menu title={name} items={items} />;
}

function MainActions({ plant }: { plant: PlantDetail }) {
  const { id, name } = plant;
  const engine = useEngine();
  const run = useAction();
  const restore = useArchive(plant);
  if (plant.archivedOn)
    return <Button icon="archive" label={t`Restore`} onPress={() => run(restore)} />;
  if (plant.plannedOn) {
    const putIn = () => engine.writeUndoable((changes) => plantPlanned(changes, [id]));
    return (
      <Button
        primary
        icon="seed"
        label={t`Planted today`}
        onPress={() => run(putIn, t`Planted: ${name}`)}
      />
    );
  }
  return (
    <Button
      primary
      tone="water"
      icon="water"
      label={t`Watered now`}
      onPress={() => run(() => waterNow(engine, id), t`Watering logged`)}
    />
  );
}

function PlantPage({ plant }: { plant: PlantDetail }) {
  const { id, name, bedId, location } = plant;
  return (
    <Screen
      list
      title=""
      action={
        <>
          <IconButton
            icon="edit"
            label={t`Edit`}
            onPress={() => router.push(`/plants/${id}/edit`)}
          />
          <PlantMenu plant={plant} />
        </>
      }
    >
      <Journal
        owner="plant"
        id={id}
        header={
          <>
            <PageHeader
              picture={<PlantTile plant={plant} size={plant.photo ? 112 : 64} />}
              title={name}
            >
              {location ? (
                <SectionHeader title={location} onPress={() => router.push(`/beds/${bedId}`)} />
              ) : null}
            </PageHeader>
            <Inline>
              <MainActions plant={plant} />
              <Button
                icon="harvest"
                tone="harvest"
                label={t`Harvest`}
                onPress={() => router.push(`/production/new?type=crop&plantId=${id}`)}
              />
            </Inline>
            <PlantFacts plant={plant} />
            {!plant.archivedOn && <SubjectTasks link="plantId" id={id} />}
            <EntryLink speciesId={plant.speciesId} />
            <View style={{ marginVertical: -8 }}>
              <SectionHeader title={t`Journal`} action={addNote('plant', id)} />
            </View>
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
