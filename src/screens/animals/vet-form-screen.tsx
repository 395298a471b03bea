import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import { useToday } from '../shared/engine-context';
import { DateField, TextField, TimeField, YesNoField } from '../shared/fields';
import { RecordForm } from '../shared/form';
import { WithDraft } from '../shared/with-record';

export function VetFormScreen() {
  const { animalId } = useLocalSearchParams<{ animalId?: string }>();
  const date = useToday();
  return (
    <WithDraft kind="vetVisit">
      {(stored) => (
        <RecordForm
          kind="vetVisit"
          title={t`Vet appointment`}
          initial={{ animalId, date, time: '10:00', done: false, ...stored }}
        >
          <TextField name="reason" label={t`Reason`} />
          <DateField ahead name="date" label={t`Date`} />
          <TimeField name="time" label={t`Time`} />
          <YesNoField name="done" label={t`Done`} />
        </RecordForm>
      )}
    </WithDraft>
  );
}
