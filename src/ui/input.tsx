import { useState, type Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { readNumber, writeNumber } from '@/i18n/format';
import { isRtl } from '@/i18n/language';
import { TARGET, useTheme } from './theme';

export interface InputProps<Value> {
  label: string;
  value: Value | null | undefined;
  onChange: (value: Value | null) => void;
}

export function useInputStyle() {
  const { card, ink, line } = useTheme();
  return {
    minHeight: TARGET,
    fontSize: 16,
    color: ink,
    backgroundColor: card,
    borderColor: line,
    borderWidth: 1,
    borderRadius: 12,
    padding: 12,
    textAlign: isRtl() ? 'right' : 'left',
  } as const;
}

type Extras = Pick<
  TextInputProps,
  'autoFocus' | 'multiline' | 'numberOfLines' | 'inputMode' | 'placeholder'
> & {
  ref?: Ref<TextInput>;
  /** Makes the return key a Next that keeps the keyboard open. */
  onNext?: () => void;
};

// The number pad of iOS has no return key. Asked for one, React Native adds a bar with an English
// word on it, so there the screen's own Next button serves.
const nextKey = Platform.OS === 'ios' ? undefined : 'next';

export function Input({ label, value, onChange, onNext, ...extras }: InputProps<string> & Extras) {
  return (
    <TextInput
      {...extras}
      {...(onNext && { onSubmitEditing: onNext, enterKeyHint: nextKey, blurOnSubmit: false })}
      aria-label={label}
      value={value ?? ''}
      onChangeText={onChange}
      style={[useInputStyle(), extras.multiline && { verticalAlign: 'top' }]}
      placeholderTextColor={useTheme().muted}
    />
  );
}

/** Keeps what was typed. Text that is no number is NaN, which validation then names. */
export function NumberInput({ value, onChange, ...props }: InputProps<number> & Extras) {
  const [text, setText] = useState('');
  const isAsTyped = Object.is(readNumber(text), value ?? null);
  const shown = isAsTyped
    ? text
    : typeof value === 'number' && !Number.isNaN(value)
      ? writeNumber(value)
      : '';
  return (
    <Input
      inputMode="decimal"
      {...props}
      value={shown}
      onChange={(typed) => {
        setText(typed ?? '');
        onChange(readNumber(typed ?? ''));
      }}
    />
  );
}
