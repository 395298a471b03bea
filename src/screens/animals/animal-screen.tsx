import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { speciesLabels } from '@/core/animals/species';
import { animalLabel, hasLeft, statusLabels, type Animal } from '@/core/records/animal';
import { deleteAnimal, saveAnimal } from '@/engine/animals/actions';
import { formatDay, joinFacts } from '@/i18n/format';
import { getRecord } from '@/store/records';
import { IconButton } from '@/ui/button';
import { Chips } from '@/ui/chips';
import { Inline } from '@/ui/layout';
import { choose } from '@/ui/overlays';
import { Badge } from '@/ui/row';
import { goBack, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useEngine } from '../shared/engine-context';
import { PhotoTile } from '../shared/photo';
import { useAction } from '../shared/use-action';
import { useLive } from '../shared/use-live';
import { Loaded } from '../shared/with-record';
import { statusTones } from './animal-row';
import { banners, tabs } from './animal-page-parts';

function AnimalPage({ animal, tab }: { animal: Animal; tab: keyof typeof tabs }) {
  const { id, birthDate, status } = animal;
  const engine = useEngine();
  const run = useAction();
  const name = animalLabel(animal);
  const born = birthDate?.includes('-') ? formatDay(birthDate) : birthDate;
  const { Tab } = tabs[tab];
  async function remove() {
    const instead = hasLeft(status) ? [] : (['sold', 'deceased'] as const);
    const answer = await choose(
      t`Deleting ${name} removes its feeding, appointments, checkups, notes and tasks, and its offspring lose this parent. Treatments, vaccinations and production stay under its name.`,
      [
        ...instead.map((it) =>
          it === 'sold' ? t`Mark as sold instead` : t`Mark as deceased instead`,
        ),
        t`Delete animal`,
      ],
    );
    if (answer === null) return;
    if (instead[answer]) return saveAnimal(engine, { id, status: instead[answer] });
    await deleteAnimal(engine, animal);
    goBack();
  }
  return (
    <Screen
      list
      title={name}
      action={
        <>
          <IconButton icon="delete" label={t`Delete`} onPress={() => run(remove)} />
          <IconButton
            icon="edit"
            label={t`Edit`}
            onPress={() => router.push(`/animals/${id}/edit`)}
          />
        </>
      }
    >
      <Tab
        id={id}
        animal={animal}
        header={
          <>
            <Inline>
              <PhotoTile photo={animal.photo} icon="animal" tone="harvest" size={64} />
              <Text style={{ flex: 1 }}>
                {joinFacts(
                  i18n._(speciesLabels[animal.species]),
                  animal.breed,
                  born && t`Born ${born}`,
                  animal.tag,
                )}
              </Text>
              <Badge
                label={joinFacts(
                  i18n._(statusLabels[status]),
                  animal.leftOn && formatDay(animal.leftOn),
                )}
                tone={statusTones[status]}
              />
            </Inline>
            {banners.map((Banner, index) => (
              <Banner key={index} animal={animal} />
            ))}
            {animal.notes ? <Text>{animal.notes}</Text> : null}
            <Chips
              segmented
              label={t`Show`}
              value={tab}
              options={Object.entries(tabs).map(([value, it]) => ({
                value,
                label: i18n._(it.label),
              }))}
              onChange={(chosen) => router.setParams({ tab: chosen })}
            />
          </>
        }
      />
    </Screen>
  );
}

export function AnimalScreen() {
  const { id, tab } = useLocalSearchParams<{ id: string; tab?: keyof typeof tabs }>();
  return (
    <Loaded live={useLive(getRecord<'animal'>, 'animal', id)}>
      {(animal) => (
        <AnimalPage animal={animal} tab={tab && Object.hasOwn(tabs, tab) ? tab : 'health'} />
      )}
    </Loaded>
  );
}
