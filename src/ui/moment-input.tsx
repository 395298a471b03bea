import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { dateParts, wallTimeOf } from '@/device/clock/wall-time';
import { formatDay, formatTime } from '@/i18n/format';
import { Button } from './button';
import type { InputProps } from './input';
import { Inline } from './layout';

/** A day or a time of day, in the platform's own picker. */
export function MomentInput({
  mode,
  label,
  value,
  onChange,
  required,
}: InputProps<string> & { mode: 'date' | 'time'; required?: boolean }) {
  const isDate = mode === 'date';
  const date = value
    ? new Date(...(isDate ? dateParts(value, '12:00') : dateParts('2000-01-01', value)))
    : new Date();
  const choose = (chosen: Date) => onChange(wallTimeOf(chosen)[isDate ? 'day' : 'time']);
  const picker = { mode, value: date, onValueChange: (_: unknown, chosen: Date) => choose(chosen) };
  // Android's dialog names its months in the phone's language; only its buttons can be worded.
  const buttons = { positiveButton: { label: t`Done` }, negativeButton: { label: t`Cancel` } };
  const open = () =>
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open({ ...picker, ...buttons })
      : choose(date);
  return (
    <Inline>
      {Platform.OS === 'ios' && value ? (
        <DateTimePicker {...picker} locale={i18n.locales?.[0]} accessibilityLabel={label} />
      ) : (
        <Button
          label={value ? (isDate ? formatDay : formatTime)(value) : t`Choose`}
          onPress={open}
        />
      )}
      {value && !required ? (
        <Button tone="neutral" label={t`Clear`} onPress={() => onChange(null)} />
      ) : null}
    </Inline>
  );
}
