import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import type { Animal } from '@/core/records/animal';
import { breedingLabels } from '@/core/records/breeding';
import { inbreedingOf } from '@/engine/breeding/pairing';
import { formatDay, joinFacts } from '@/i18n/format';
import { formatInbreeding } from '@/i18n/medicine';
import { readPedigree } from '@/store/animals';
import { listBreeding, listExpected } from '@/store/breeding';
import { Tile } from '@/ui/icon';
import { Card, Heading } from '@/ui/layout';
import { LoadFailure } from '@/ui/list';
import { View } from '@/ui/primitives';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { useToday } from '../shared/engine-context';
import { useLive } from '../shared/use-live';
import { PedigreeTree } from './pedigree-tree';

/** Mounted after the tree is drawn, so that the walk over every generation never delays it. */
function Inbreeding({ animal }: { animal: Animal }) {
  const { data, error } = useLive(inbreedingOf, animal.motherId, animal.fatherId);
  if (error) return <Text tone="alarm">{t`Couldn't load your records.`}</Text>;
  if (typeof data !== 'number') return null;
  const percent = formatInbreeding(data);
  return <Text variant="detail">{t`Inbreeding ${percent}`}</Text>;
}

export function Pedigree({ animal }: { animal: Animal }) {
  const { data, error, retry } = useLive(readPedigree, animal.id);
  return (
    <View>
      <View
        style={{
          flexDirection: 'row',
          flexWrap: 'wrap',
          alignItems: 'baseline',
          justifyContent: 'space-between',
        }}
      >
        <Heading>{t`Pedigree`}</Heading>
        {data && <Inbreeding animal={animal} />}
      </View>
      {error && <LoadFailure retry={retry} />}
      {data && (
        <Card>
          <PedigreeTree animal={data[animal.id] ?? animal} pedigree={data} />
        </Card>
      )}
    </View>
  );
}

export function BreedingLink({ animal }: { animal: Animal }) {
  const [latest] = useLive(listBreeding, animal.id).data ?? [];
  const [next] = useLive(listExpected, { today: useToday(), animalId: animal.id }).data ?? [];
  if (animal.sex === 'male' && !latest) return null;
  const due = next && formatDay(next.dueOn);
  return (
    <Row
      title={t`Breeding`}
      detail={
        due
          ? t({ message: `Due ${due}`, context: 'expected day of a birth or hatch' })
          : latest && joinFacts(i18n._(breedingLabels[latest.type]), formatDay(latest.date))
      }
      leading={<Tile icon="breeding" tone="plum" />}
      onPress={() => router.push(`/breeding?animalId=${animal.id}`)}
    />
  );
}
