import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { flockReasonLabels, signedHead } from '@/core/animals/flock';
import { animalLabel, type Animal } from '@/core/records/animal';
import { formatDay, formatSigned, joinFacts } from '@/i18n/format';
import { readFlock } from '@/store/livestock/flocks';
import { listFlockChanges } from '@/store/logs';
import { List } from '@/ui/list';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Stats } from '@/ui/stat';
import { Text } from '@/ui/text';
import { useToday } from '../../shared/engine-context';
import { useLive, usePaged } from '../../shared/use-live';
import { flockStats } from '../animal-figures';
import { WithAnimal } from '../with-animal';

function Flock({ animal }: { animal: Animal }) {
  const { id } = animal;
  const flock = useLive(readFlock, id, useToday()).data;
  return (
    <Screen
      list
      overline={animalLabel(animal)}
      title={t`Gains and losses`}
      add={{
        label: t`Add gain or loss`,
        onPress: () => router.push(`/flock-changes/new?animalId=${id}`),
      }}
    >
      <List
        source={usePaged(listFlockChanges, id)}
        header={flock && <Stats stats={flockStats(flock)} />}
        emptyIcon="flock"
        empty={t`Add a starting count, then each gain and loss.`}
        row={(it) => (
          <Row
            title={i18n._(flockReasonLabels[it.reason])}
            detail={joinFacts(formatDay(it.date), it.notes)}
            onPress={() => router.push(`/flock-changes/${it.id}`)}
          >
            <Text variant="strong" tone={signedHead(it) < 0 ? 'alarm' : 'leaf'}>
              {formatSigned(signedHead(it))}
            </Text>
          </Row>
        )}
      />
    </Screen>
  );
}

export const FlockScreen = () => <WithAnimal Page={Flock} />;
