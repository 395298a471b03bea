import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import { animalLabel } from '@/core/records/animal';
import { animalSheet } from '@/engine/paper/animal-sheet';
import { getRecord } from '@/store/records';
import { useEngine } from '../shared/engine-context';
import { useLive } from '../shared/use-live';
import { Loaded } from '../shared/with-record';
import { PaperScreen } from './paper-screen';

export function PrintSheetScreen() {
  const engine = useEngine();
  const { animalId = '' } = useLocalSearchParams<{ animalId?: string }>();
  return (
    <Loaded live={useLive(getRecord<'animal'>, 'animal', animalId)}>
      {(animal) => (
        <PaperScreen
          title={animalLabel(animal)}
          description={t`A sheet for the vet or a buyer, with photo, pedigree, health history and any withdrawal. The notes on the animal's page stay private.`}
          compose={(job) => animalSheet(engine, animal, job)}
        />
      )}
    </Loaded>
  );
}
