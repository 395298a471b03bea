import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { animalLabel, hasLeft, type Animal } from '@/core/records/animal';
import { deleteAnimal, saveAnimal } from '@/engine/animals/actions';
import type { Engine } from '@/engine/engine';
import { IconButton } from '@/ui/button';
import { Chips } from '@/ui/chips';
import { Menu, type MenuItem } from '@/ui/menu';
import { choose } from '@/ui/overlays';
import { goBack, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useEngine } from '../shared/engine-context';
import { useAction } from '../shared/use-action';
import { AnimalFigures, DropBanner } from './animal-figures';
import { AnimalHeader } from './animal-header';
import { banners, pageActions, tabs } from './animal-page-parts';
import { askBeforeSelling } from './ask-before-selling';
import { herdActions, openLink } from './herd-actions';
import { WithAnimal } from './with-animal';

async function remove(engine: Engine, animal: Animal) {
  const { id } = animal;
  const name = animalLabel(animal);
  const instead = hasLeft(animal.status) ? [] : (['sold', 'deceased'] as const);
  const answer = await choose(
    t`Deleting ${name} removes its feeding, appointments, checkups, weights, breeding, notes and tasks, and its offspring lose this parent. Treatments, vaccinations, movements and production stay under its name.`,
    [
      ...instead.map((it) =>
        it === 'sold' ? t`Mark as sold instead` : t`Mark as deceased instead`,
      ),
      t`Delete animal`,
    ],
    instead.length,
  );
  if (answer === null) return;
  const status = instead[answer];
  if (status === 'sold' && !(await askBeforeSelling(engine, [id], engine.today()))) return;
  if (status) return saveAnimal(engine, { id, status });
  await deleteAnimal(engine, animal);
  goBack();
}

function AnimalMenu({ animal }: { animal: Animal }) {
  const engine = useEngine();
  const run = useAction();
  const name = animalLabel(animal);
  const one = { ids: [animal.id], species: [animal.species], label: name };
  const forms = herdActions.filter(
    (it) => !hasLeft(animal.status) && !it.onlyInList && (it.applies?.(one) ?? true),
  );
  const items: MenuItem[] = [
    ...forms.map((it) => ({
      label: i18n._(it.label),
      icon: it.icon,
      onPress: () => openLink(it, { animalId: animal.id }),
    })),
    ...pageActions
      .filter((it) => it.applies?.(animal) ?? true)
      .map((it) => ({
        label: i18n._(it.label),
        icon: it.icon,
        onPress: () => run(async () => void (await it.run(animal, engine))),
      })),
    {
      label: t`Delete`,
      icon: 'delete',
      tone: 'alarm',
      onPress: () => run(() => remove(engine, animal)),
    },
  ];
  return <Menu title={name} items={items} />;
}

function AnimalPage({ animal }: { animal: Animal }) {
  const { tab: asked } = useLocalSearchParams<{ tab?: keyof typeof tabs }>();
  const tab = asked && Object.hasOwn(tabs, asked) ? asked : 'health';
  const { Tab, add } = tabs[tab];
  const edit = () => router.push(`/animals/${animal.id}/edit`);
  return (
    <Screen
      list
      title=""
      add={
        add && {
          label: i18n._(add.label),
          onPress: () => router.push(`${add.path}?animalId=${animal.id}`),
        }
      }
      action={
        <>
          <IconButton icon="edit" label={t`Edit`} onPress={edit} />
          <AnimalMenu animal={animal} />
        </>
      }
    >
      <Tab
        id={animal.id}
        animal={animal}
        header={
          <>
            <AnimalHeader animal={animal} />
            {banners.map((Banner, index) => (
              <Banner key={index} animal={animal} />
            ))}
            <DropBanner animal={animal} />
            <AnimalFigures animal={animal} />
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

export const AnimalScreen = () => <WithAnimal Page={AnimalPage} />;
