import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { healthLabels } from '@/core/medicine/labels';
import { healthTypes, isMedicine } from '@/core/records/health-event';
import type { Db } from '@/store/connection';
import { describePatients } from '@/store/medicine/events';
import { getRecord } from '@/store/records';
import { AnimalsForm, WithAnimals } from '../shared/animals-form';
import { useToday } from '../shared/engine-context';
import { ChoiceField, DateField, optionsOf, TextField } from '../shared/fields';
import { useLive } from '../shared/use-live';
import { Loaded } from '../shared/with-record';
import { MedicineFields, MedicineDetails } from './medicine-fields';
import { ProductField, type HealthValues } from './product-field';
import { useHealthQuestions } from './use-health-questions';

/** A task opens the form for the event that follows the one named by `after`. */
async function readPrefill(db: Db, type = '', afterId = '') {
  const earlier = await getRecord(db, 'healthEvent', afterId);
  return {
    type: earlier?.type ?? healthTypes.find((it) => it === type) ?? 'vaccination',
    name: earlier?.name,
  };
}

function HealthFields() {
  const [id, type, animalIds] = useWatch<HealthValues, ['id', 'type', 'animalIds']>({
    name: ['id', 'type', 'animalIds'],
  });
  const { species = null, asked = [] } = useLive(describePatients, animalIds).data ?? {};
  const medicine = isMedicine(type);
  return (
    <>
      <ChoiceField name="type" label={t`Type`} options={optionsOf(healthLabels)} />
      <ProductField species={medicine && !id ? species : null} />
      <DateField name="date" label={t`Date`} />
      {medicine && <MedicineFields asked={asked} />}
      <DateField ahead name="nextDueOn" label={t`Next due date`} />
      <TextField multiline name="notes" label={t`Notes`} />
      {medicine && <MedicineDetails />}
    </>
  );
}

export function HealthFormScreen() {
  const { type, after } = useLocalSearchParams<{ type?: string; after?: string }>();
  const date = useToday();
  const questions = useHealthQuestions();
  return (
    <Loaded live={useLive(readPrefill, type, after)}>
      {(prefill) => (
        <WithAnimals kind="healthEvent">
          {(animals, stored) => (
            <AnimalsForm
              kind="healthEvent"
              animals={animals}
              title={t`Health event`}
              initial={{ ...prefill, date, ...stored }}
              {...questions}
            >
              <HealthFields />
            </AnimalsForm>
          )}
        </WithAnimals>
      )}
    </Loaded>
  );
}
