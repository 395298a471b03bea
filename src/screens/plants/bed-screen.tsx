import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { router, useLocalSearchParams } from 'expo-router';
import type { Bed } from '@/core/records/bed';
import { waterBed } from '@/engine/plants/actions';
import { deleteRecord } from '@/engine/records';
import { formatDay, formatYear, joinFacts } from '@/i18n/format';
import { listBedYears, type BedYearRow } from '@/store/beds';
import { plantsStandingIn } from '@/store/plants';
import { getRecord } from '@/store/records';
import { Button, IconButton } from '@/ui/button';
import { Inline } from '@/ui/layout';
import { List } from '@/ui/list';
import { confirm } from '@/ui/overlays';
import { Row } from '@/ui/row';
import { goBack, Screen } from '@/ui/screen';
import { useEngine, useToday } from '../shared/engine-context';
import { addTask, SubjectTasks } from '../shared/subject-tasks';
import { useAction } from '../shared/use-action';
import { useFacts } from '../shared/use-encyclopedia';
import { useLive, usePaged } from '../shared/use-live';
import { Loaded } from '../shared/with-record';
import { PlantTile } from './plant-tile';
import { coverLabels, plannedText } from './wording';

function YearRow({ plant }: { plant: BedYearRow }) {
  const { speciesId, fromOn, toOn, isPlan } = plant;
  const family = useFacts(speciesId !== null).data?.plants.get(speciesId ?? '')?.family;
  const written = (day: string) =>
    formatDay(day, day.startsWith(String(plant.year)) ? 'short' : 'date');
  const [from, to] = [written(fromOn), toOn && written(toOn)];
  const standing = isPlan ? plannedText(fromOn) : t`Since ${from}`;
  return (
    <Row
      title={plant.name}
      detail={joinFacts(to ? t`${from} to ${to}` : standing, family)}
      leading={<PlantTile plant={plant} />}
      onPress={() => router.push(`/plants/${plant.plantId}`)}
    />
  );
}

function BedPage({ bed: { id, name, cover } }: { bed: Bed }) {
  const engine = useEngine();
  const today = useToday();
  const run = useAction();
  const standing = useLive(plantsStandingIn, id, today).data ?? [];
  async function remove() {
    const question = t`Delete ${name} with its tasks and its history? Its plants stay, without a location.`;
    if (!(await confirm(question, t`Delete location`))) return;
    await deleteRecord(engine, 'bed', id);
    goBack();
  }
  return (
    <Screen
      list
      title={name}
      overline={i18n._(coverLabels[cover])}
      action={
        <>
          <IconButton icon="delete" label={t`Delete`} onPress={() => run(remove)} />
          <IconButton icon="edit" label={t`Edit`} onPress={() => router.push(`/beds/${id}/edit`)} />
        </>
      }
      add={{
        label: t`Add plant`,
        onPress: () => router.push({ pathname: '/plants/new', params: { location: name } }),
      }}
    >
      <List
        source={usePaged(listBedYears, { bedId: id, today })}
        section={(it) => formatYear(it.year)}
        row={(it) => <YearRow plant={it} />}
        emptyIcon="plant"
        empty={t`What you plant here shows year by year.`}
        header={
          <>
            <Inline>
              {standing.length > 0 && (
                <Button
                  icon="water"
                  tone="water"
                  label={t`Water all`}
                  onPress={() => run(() => waterBed(engine, id), t`Watering logged`)}
                />
              )}
              <Button {...addTask({ link: 'bedId', id })} />
            </Inline>
            <SubjectTasks link="bedId" id={id} />
          </>
        }
      />
    </Screen>
  );
}

export function BedScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded live={useLive(getRecord<'bed'>, 'bed', id)}>{(bed) => <BedPage bed={bed} />}</Loaded>
  );
}
