import { msg, t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import type { Db } from '@/store/connection';
import { getRecord } from '@/store/records';
import { useToday } from '../shared/engine-context';
import { ChoiceField, DateField, optionsOf, TextField } from '../shared/fields';
import { RecordForm } from '../shared/form';
import { useLive } from '../shared/use-live';
import { Loaded, WithDraft } from '../shared/with-record';

export const healthLabels = {
  vaccination: msg`Vaccination`,
  treatment: msg`Treatment`,
  checkup: msg`Checkup`,
  note: msg`Note`,
};

/** A task opens the form for the event that follows the one named by `after`. */
async function readPrefill(db: Db, animalId = '', afterId = '') {
  const earlier = await getRecord(db, 'healthEvent', afterId);
  return {
    animalId: earlier?.animalId ?? animalId,
    type: earlier?.type ?? 'vaccination',
    name: earlier?.name,
  };
}

export function HealthFormScreen() {
  const { animalId, after } = useLocalSearchParams<{ animalId?: string; after?: string }>();
  const date = useToday();
  return (
    <Loaded live={useLive(readPrefill, animalId, after)}>
      {(prefill) => (
        <WithDraft kind="healthEvent">
          {(stored) => (
            <RecordForm
              kind="healthEvent"
              title={t`Health event`}
              initial={{ ...prefill, date, ...stored }}
            >
              <ChoiceField name="type" label={t`Type`} options={optionsOf(healthLabels)} />
              <TextField name="name" label={t`Name`} />
              <DateField name="date" label={t`Date`} />
              <DateField ahead name="nextDueOn" label={t`Next due date`} />
              <TextField multiline name="notes" label={t`Notes`} />
            </RecordForm>
          )}
        </WithDraft>
      )}
    </Loaded>
  );
}
