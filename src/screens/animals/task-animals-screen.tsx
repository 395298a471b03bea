import { router, useLocalSearchParams } from 'expo-router';
import { listHerd } from '@/store/livestock/list';
import { t } from '@lingui/core/macro';
import { List } from '@/ui/list';
import { Screen } from '@/ui/screen';
import { countAnimals } from '../shared/animals-field';
import { useAnimals } from '../shared/animals-form';
import { useToday } from '../shared/engine-context';
import { usePaged } from '../shared/use-live';
import { Loaded } from '../shared/with-record';
import { AnimalRow } from './animal-row';

function TaskAnimals({ ids }: { ids: string[] }) {
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  return (
    <Screen list title={countAnimals(ids.length)}>
      <List
        source={usePaged(listHerd, { ids, today: useToday() })}
        empty={t`This task is no longer open.`}
        row={(it) => (
          <AnimalRow
            animal={it}
            onPress={() => router.push({ pathname: `/animals/${it.id}`, params: { tab } })}
          />
        )}
      />
    </Screen>
  );
}

/** The animals that one row of Today stands for. */
export const TaskAnimalsScreen = () => (
  <Loaded live={useAnimals()}>{({ ids }) => <TaskAnimals ids={ids} />}</Loaded>
);
