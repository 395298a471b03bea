import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import { labelOf } from '@/store/named';
import { Screen } from '@/ui/screen';
import { addNote, Journal } from '../shared/journal/journal';
import { useLive } from '../shared/use-live';
import { Loaded } from '../shared/with-record';

export function AnimalJournalScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded live={useLive(labelOf, 'animal', id)}>
      {(name) => (
        <Screen list overline={name} title={t`Journal`} add={addNote('animal', id)}>
          <Journal owner="animal" id={id} />
        </Screen>
      )}
    </Loaded>
  );
}
