import { i18n } from '@lingui/core';
import { plural, t } from '@lingui/core/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { breedingLabels } from '@/core/records/breeding';
import { formatDay, joinFacts } from '@/i18n/format';
import { listBreeding, listExpected, type Expected } from '@/store/breeding';
import { labelOf } from '@/store/named';
import { Banner } from '@/ui/banner';
import { Button, IconButton } from '@/ui/button';
import { Tile } from '@/ui/icon';
import { Inline } from '@/ui/layout';
import { List } from '@/ui/list';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { useToday } from '../shared/engine-context';
import { useLive, usePaged } from '../shared/use-live';

function dueText({ dueOn }: Expected) {
  const due = formatDay(dueOn);
  return t({ message: `Due ${due}`, context: 'expected day of a birth or hatch' });
}

function FarmBreeding() {
  const today = useToday();
  return (
    <Screen
      list
      title={t`Breeding`}
      add={{ label: t`Add breeding record`, onPress: () => router.push('/breeding/new') }}
    >
      <List
        source={usePaged(listExpected, { today })}
        section={(it) => formatDay(it.dueOn, 'monthYear')}
        emptyIcon="breeding"
        empty={t`Record a mating or eggs set, and the due date shows here.`}
        row={(it) => (
          <Row
            title={it.label}
            detail={dueText(it)}
            detailTone={it.dueOn < today ? 'alarm' : undefined}
            leading={<Tile icon={it.kind === 'hatch' ? 'eggs' : 'birth'} tone="plum" />}
            onPress={() => router.push(`/breeding?animalId=${it.animalId}`)}
          >
            <IconButton
              ringed
              icon="check"
              label={`${t`Record birth or hatch`}: ${it.label}`}
              onPress={() => router.push(`/birth?after=${it.id}`)}
            />
          </Row>
        )}
      />
    </Screen>
  );
}

function DamBreeding({ animalId }: { animalId: string }) {
  const expected = useLive(listExpected, { today: useToday(), animalId }).data ?? [];
  const name = useLive(labelOf, 'animal', animalId).data ?? undefined;
  return (
    <Screen list title={t`Breeding`} overline={name}>
      <List
        source={usePaged(listBreeding, animalId)}
        emptyIcon="breeding"
        empty={t`Record a mating or eggs set, and the due date shows here.`}
        header={
          <>
            {expected.map((it) => (
              <Banner key={it.id} icon="birth" tone="plum" title={dueText(it)} />
            ))}
            <Inline>
              <Button
                primary
                icon="add"
                label={t`Add breeding record`}
                onPress={() => router.push(`/breeding/new?animalId=${animalId}`)}
              />
              <Button
                icon="birth"
                label={t`Record birth or hatch`}
                onPress={() => router.push(`/birth?animalId=${animalId}`)}
              />
            </Inline>
          </>
        }
        row={({ id, type, date, sire, count }) => (
          <Row
            title={i18n._(breedingLabels[type])}
            detail={joinFacts(
              formatDay(date),
              sire && t`Sire: ${sire}`,
              count !== null &&
                (type === 'birth'
                  ? plural(count, { one: '# young', other: '# young' })
                  : plural(count, { one: '# egg', other: '# eggs' })),
            )}
            onPress={() => router.push(`/breeding/${id}`)}
          />
        )}
      />
    </Screen>
  );
}

export function BreedingScreen() {
  const { animalId } = useLocalSearchParams<{ animalId?: string }>();
  return animalId ? <DamBreeding animalId={animalId} /> : <FarmBreeding />;
}
