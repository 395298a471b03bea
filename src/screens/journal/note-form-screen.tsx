import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import { useToday } from '../shared/engine-context';
import { DateField, TextField } from '../shared/fields';
import { RecordForm } from '../shared/form';
import { PhotoField } from '../shared/photo';
import { WithDraft } from '../shared/with-record';

export function NoteFormScreen() {
  const { plantId, animalId } = useLocalSearchParams<{ plantId?: string; animalId?: string }>();
  const date = useToday();
  return (
    <WithDraft kind="journalEntry">
      {(stored) => (
        <RecordForm
          kind="journalEntry"
          title={t`Note`}
          initial={{ plantId, animalId, date, ...stored }}
        >
          <TextField multiline name="notes" label={t`Note`} autoFocus={!stored.id} />
          <PhotoField size={280} />
          <DateField name="date" label={t`Date`} />
        </RecordForm>
      )}
    </WithDraft>
  );
}
