import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { joinTimes, splitTimes } from '@/core/records/feeding';
import { displayUnits, unitLabels } from '@/core/units';
import { reopenFeeding } from '@/engine/tasks/feeding';
import { Button } from '@/ui/button';
import type { InputProps } from '@/ui/input';
import { Columns } from '@/ui/layout';
import { MomentInput } from '@/ui/moment-input';
import { AnimalsForm, WithAnimals } from '../shared/animals-form';
import { useSettings } from '../shared/engine-context';
import { Field, NumberField, SwitchField, TextField } from '../shared/fields';

function TimesInput({ value, onChange }: InputProps<string>) {
  const times = splitTimes(value ?? '');
  const change = (at: number, time: string | null) =>
    onChange(times.map((it, index) => (index === at ? time : it)).join(' '));
  return (
    <>
      {times.map((time, index) => (
        <MomentInput
          key={index}
          mode="time"
          label={t`Time`}
          value={time}
          onChange={(chosen) => change(index, chosen)}
        />
      ))}
      <Button
        icon="add"
        label={t`Add a time`}
        onPress={() => onChange([...times, '17:00'].join(' '))}
      />
    </>
  );
}

export function FeedingFormScreen() {
  const unit = i18n._(unitLabels[displayUnits[useSettings().units].mass]);
  return (
    <WithAnimals kind="feeding">
      {(animals, stored) => (
        <AnimalsForm
          animals={animals}
          kind="feeding"
          title={t`Feeding schedule`}
          initial={{ unit, times: '07:00', active: true, ...stored }}
          prepare={async (values) => ({ ...values, times: joinTimes(splitTimes(values.times)) })}
          afterSave={(changes, [saved]) => reopenFeeding(changes, stored, saved)}
        >
          <TextField name="feed" label={t`Feed`} />
          <Columns>
            <NumberField name="amount" label={t`Amount`} />
            <TextField name="unit" label={t`Unit`} />
          </Columns>
          <Field<string> name="times" label={t`Times of day`}>
            {(input) => <TimesInput {...input} />}
          </Field>
          <SwitchField name="active" label={t`Active`} />
        </AnimalsForm>
      )}
    </WithAnimals>
  );
}
