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
  const open = () =>
    Platform.OS === 'android' ? DateTimePickerAndroid.open(picker) : choose(date);
  return (
    <Inline>
      {Platform.OS === 'ios' && value ? (
        <DateTimePicker {...picker} accessibilityLabel={label} />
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
