import { i18n, type MessageDescriptor } from '@lingui/core';
import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { addDays } from '@/core/days';
import { Chips, type ChipsProps } from '@/ui/chips';
import { Input, NumberInput, type InputProps } from '@/ui/input';
import { ErrorText, Inline, Labelled } from '@/ui/layout';
import { MomentInput } from '@/ui/moment-input';
import { View } from '@/ui/primitives';
import { SwitchRow } from '@/ui/switch-row';
import { useTextScale } from '@/ui/text-size';
import { useToday } from './engine-context';

export interface Named {
  name: string;
  label: string;
}

/** A label, a control bound to the form above it, and its error. */
export function Field<Value>({
  name,
  label,
  children,
}: Named & { children: (input: InputProps<Value>) => ReactNode }) {
  const { field, fieldState } = useController({ name });
  return (
    <Labelled label={label}>
      {children({ label, value: field.value as Value | null, onChange: field.onChange })}
      <ErrorText>{fieldState.error?.message}</ErrorText>
    </Labelled>
  );
}

export const TextField = ({
  name,
  label,
  ...extras
}: Named & { autoFocus?: boolean; multiline?: boolean }) => (
  <Field<string> name={name} label={label}>
    {(input) => <Input {...input} {...extras} />}
  </Field>
);

export const NumberField = ({ autoFocus, ...named }: Named & { autoFocus?: boolean }) => (
  <Field<number> {...named}>{(input) => <NumberInput {...input} autoFocus={autoFocus} />}</Field>
);

export const TimeField = (named: Named) => (
  <Field<string> {...named}>{(input) => <MomentInput mode="time" {...input} />}</Field>
);

export function DateField({ ahead, ...named }: Named & { ahead?: boolean }) {
  const today = useToday();
  const flexBasis = 152 * useTextScale();
  const recent = [
    { value: today, label: t`Today` },
    { value: addDays(today, -1), label: t`Yesterday` },
  ];
  return (
    <Field<string> {...named}>
      {(input) => (
        <Inline>
          <View style={{ flexGrow: 1, flexBasis }}>
            <MomentInput mode="date" {...input} />
          </View>
          {!ahead && (
            <View style={{ maxWidth: '100%' }}>
              <Chips {...input} label={t`Recent days`} options={recent} />
            </View>
          )}
        </Inline>
      )}
    </Field>
  );
}

export function ChoiceField<Value>({
  options,
  ...named
}: Named & Pick<ChipsProps<Value>, 'options'>) {
  return <Field<Value> {...named}>{(input) => <Chips {...input} options={options} />}</Field>;
}

export function SwitchField({ name, label }: Named) {
  const { field } = useController({ name });
  return <SwitchRow label={label} value={Boolean(field.value)} onChange={field.onChange} />;
}

export const YesNoField = (named: Named) => (
  <ChoiceField
    {...named}
    options={[
      { value: true, label: t`Yes` },
      { value: false, label: t`No` },
    ]}
  />
);

export const optionsOf = <Value extends string>(
  labels: Record<Value, MessageDescriptor>,
  values: readonly Value[] = Object.keys(labels) as Value[],
) => values.map((value) => ({ value, label: i18n._(labels[value]) }));
