import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { healthLabels } from '@/core/medicine/labels';
import { periodField, produces } from '@/core/medicine/withdrawal';
import { validate } from '@/core/records/kind';
import { healthEvent, healthTypes, isMedicine } from '@/core/records/health-event';
import type { Engine } from '@/engine/engine';
import { periodText, shownProduces } from '@/i18n/medicine';
import type { Db } from '@/store/connection';
import { describePatients } from '@/store/medicine/events';
import { getRecord } from '@/store/records';
import { confirm } from '@/ui/overlays';
import { Text } from '@/ui/text';
import { AnimalsForm, WithAnimals } from '../shared/animals-form';
import { useToday } from '../shared/engine-context';
import { ChoiceField, DateField, optionsOf, TextField } from '../shared/fields';
import { useLive } from '../shared/use-live';
import { Loaded } from '../shared/with-record';
import { MedicineFields, MedicineDetails } from './medicine-fields';
import { medicineFields, ProductField, type HealthValues } from './product-field';

/** A task opens the form for the event that follows the one named by `after`. */
async function readPrefill(db: Db, type = '', afterId = '') {
  const earlier = await getRecord(db, 'healthEvent', afterId);
  return {
    type: earlier?.type ?? healthTypes.find((it) => it === type) ?? 'vaccination',
    name: earlier?.name,
  };
}

/** A label can change, so periods that the keeper did not type are confirmed each time. */
async function prepare({ prefilled, ...values }: HealthValues, engine: Engine) {
  if (!isMedicine(values.type))
    return { ...values, ...Object.fromEntries(medicineFields.map((name) => [name, null])) };
  if (!prefilled) return values;
  const event = validate(healthEvent, values, engine.today());
  if (produces.every((it) => event[periodField(it)] === null)) return values;
  const { asked } = await describePatients(engine.db, values.animalIds);
  const question = [
    t`Do these withdrawal periods match the label?`,
    '',
    ...shownProduces(event, asked).map((it) => periodText(event, it)),
  ];
  return (await confirm(question.join('\n'), t`Yes, they match`)) && values;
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
              prepare={prepare}
            >
              {stored.id ? (
                <Text variant="heading">
                  {animals.label ?? stored.animalName ?? stored.animalTag}
                </Text>
              ) : null}
              <HealthFields />
            </AnimalsForm>
          )}
        </WithAnimals>
      )}
    </Loaded>
  );
}
