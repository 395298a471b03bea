import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { dateParts, wallTimeOf } from '@/device/clock/wall-time';
import { formatDay, formatTime } from '@/i18n/format';
import { Button } from './button';
import type { InputProps } from './input';
import { Inline } from './layout';

/** Hermes and the system disagree on a zone's past offsets, so a time is picked in UTC. */
const modes = {
  date: {
    options: {},
    dateOf: (day: string) => new Date(...dateParts(day, '12:00')),
    read: (date: Date) => wallTimeOf(date).day,
    now: () => wallTimeOf(new Date()).day,
    format: formatDay,
  },
  time: {
    options: { timeZoneName: 'UTC' },
    dateOf: (time: string) => new Date(`2000-01-01T${time}:00Z`),
    read: (date: Date) => date.toISOString().slice(11, 16),
    now: () => wallTimeOf(new Date()).time,
    format: formatTime,
  },
};

/** A day or a time of day, in the platform's own picker. */
export function MomentInput({
  mode,
  label,
  value,
  onChange,
  required,
}: InputProps<string> & { mode: 'date' | 'time'; required?: boolean }) {
  const { options, dateOf, read, now, format } = modes[mode];
  const onValueChange = (_: unknown, chosen: Date) => onChange(read(chosen));
  const picker = { ...options, mode, value: dateOf(value || now()), onValueChange };
  // Android's dialog names its months in the phone's language; only its buttons can be worded.
  const buttons = { positiveButton: { label: t`Done` }, negativeButton: { label: t`Cancel` } };
  const open = () =>
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open({ ...picker, ...buttons })
      : onChange(now());
  return (
    <Inline>
      {Platform.OS === 'ios' && value ? (
        <DateTimePicker {...picker} locale={i18n.locales?.[0]} accessibilityLabel={label} />
      ) : (
        <Button label={value ? format(value) : t`Choose`} onPress={open} />
      )}
      {value && !required ? (
        <Button tone="neutral" label={t`Clear`} onPress={() => onChange(null)} />
      ) : null}
    </Inline>
  );
}
