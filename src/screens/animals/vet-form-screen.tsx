import { t } from '@lingui/core/macro';
import { AnimalsForm, WithAnimals } from '../shared/animals-form';
import { useToday } from '../shared/engine-context';
import { DateField, SwitchField, TextField, TimeField } from '../shared/fields';

export function VetFormScreen() {
  const date = useToday();
  return (
    <WithAnimals kind="vetVisit">
      {(animals, stored) => (
        <AnimalsForm
          animals={animals}
          kind="vetVisit"
          title={t`Vet appointment`}
          initial={{ date, time: '10:00', done: false, ...stored }}
        >
          <TextField name="reason" label={t`Reason`} />
          <DateField ahead name="date" label={t`Date`} />
          <TimeField name="time" label={t`Time`} />
          <SwitchField name="done" label={t`Done`} />
        </AnimalsForm>
      )}
    </WithAnimals>
  );
}
