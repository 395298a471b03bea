import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { routeLabels } from '@/core/medicine/labels';
import { hoursToDays, periodField, produces, type Produce } from '@/core/medicine/withdrawal';
import { TWICE_A_DAY } from '@/core/records/health-event';
import { Button } from '@/ui/button';
import { Chips } from '@/ui/chips';
import { NumberInput, type InputProps } from '@/ui/input';
import { Card, Labelled } from '@/ui/layout';
import { Text } from '@/ui/text';
import { ChoiceField, Field, NumberField, optionsOf, TextField } from '../shared/fields';
import { MoreFields } from '../shared/form';
import { CourseDoses } from './course-doses';
import type { HealthValues } from './product-field';

/** Labels often give milk's period in hours. The record keeps days, rounded up. */
function MilkPeriod() {
  const [inHours, setInHours] = useState(false);
  const [hours, setHours] = useState<number | null>(null);
  const label = inHours ? t`Milk withdrawal (hours)` : t`Milk withdrawal (days)`;
  return (
    <Field<number> name={periodField('milk')} label={label}>
      {(input) => {
        const days = input.value ?? null;
        const isAsTyped = hours !== null && Object.is(hoursToDays(hours), days);
        return (
          <>
            {inHours ? (
              <NumberInput
                label={label}
                value={isAsTyped ? hours : days && days * 24}
                onChange={(typed) => {
                  setHours(typed);
                  input.onChange(typed !== null && typed >= 0 ? hoursToDays(typed) : typed);
                }}
              />
            ) : (
              <NumberInput {...input} />
            )}
            {inHours && days ? (
              <Text variant="detail">
                {plural(days, { one: 'Counted as # day', other: 'Counted as # days' })}
              </Text>
            ) : null}
            <Button
              quiet
              label={inHours ? t`Enter in days` : t`Enter in hours`}
              onPress={() => setInHours(!inHours)}
            />
          </>
        );
      }}
    </Field>
  );
}

function IntervalInput({ label, value, onChange }: InputProps<number>) {
  const [chosenOther, setOther] = useState(false);
  const isOther = chosenOther || ![TWICE_A_DAY, 1].includes(value ?? 1);
  return (
    <>
      <Chips
        label={label}
        value={isOther ? 2 : (value ?? 1)}
        options={[
          { value: TWICE_A_DAY, label: t`Twice a day` },
          { value: 1, label: t`Once a day` },
          { value: 2, label: t`Less often` },
        ]}
        onChange={(days) => {
          setOther(days === 2);
          onChange(days);
        }}
      />
      {isOther && (
        <Labelled label={t`Days between doses`}>
          <NumberInput label={t`Days between doses`} value={value} onChange={onChange} />
        </Labelled>
      )}
    </>
  );
}

export function MedicineFields({ asked }: { asked: Produce[] }) {
  const values = useWatch<HealthValues>();
  // A period that is being retyped must not vanish while it is blank.
  const [entered, setEntered] = useState<Produce[]>([]);
  const added = produces.filter(
    (it) => (values[periodField(it)] ?? null) !== null && !entered.includes(it),
  );
  if (added.length > 0) setEntered([...entered, ...added]);
  const [all, showAll] = useState(false);
  const shown = produces.filter((it) => all || asked.includes(it) || entered.includes(it));
  const isCourse = (values.doseCount ?? 1) > 1;
  const [wasCourse, setWasCourse] = useState(false);
  if (isCourse && !wasCourse) setWasCourse(true);
  return (
    <>
      {(values.type === 'treatment' || wasCourse) && (
        <NumberField name="doseCount" label={t`Number of doses`} />
      )}
      {isCourse && (
        <Field<number> name="doseEveryDays" label={t`How often`}>
          {(input) => <IntervalInput {...input} />}
        </Field>
      )}
      {values.id ? <CourseDoses eventId={values.id} /> : null}
      <Card>
        <Text variant="detail">{t`Copy the withdrawal periods from the label. Enter 0 if there is none: blank means not entered.`}</Text>
        {shown.includes('milk') && <MilkPeriod />}
        {shown.includes('eggs') && (
          <NumberField name={periodField('eggs')} label={t`Egg withdrawal (days)`} />
        )}
        <NumberField name={periodField('meat')} label={t`Meat withdrawal (days)`} />
        {shown.length === 1 && (
          <Button quiet label={t`Also milk or eggs`} onPress={() => showAll(true)} />
        )}
      </Card>
    </>
  );
}

export const MedicineDetails = () => (
  <MoreFields>
    <TextField name="reason" label={t`Reason`} />
    <NumberField name="dose" label={t`Dose`} />
    <TextField name="doseUnit" label={t`Dose unit`} />
    <ChoiceField name="route" label={t`How it was given`} options={optionsOf(routeLabels)} />
    <TextField name="lotNumber" label={t`Batch number`} />
    <TextField name="givenBy" label={t`Given by`} />
    <TextField name="vet" label={t`Vet`} />
    <TextField name="supplier" label={t`Supplier`} />
    <TextField name="purchaseProof" label={t`Proof of purchase`} />
  </MoreFields>
);
