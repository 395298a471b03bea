import { createContext, use, useState, type Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { readNumber, writeNumber } from '@/i18n/format';
import { isRtl } from '@/i18n/language';
import { textSize } from './text-size';
import { TARGET, useTheme } from './theme';

export interface InputProps<Value> {
  label: string;
  value: Value | null | undefined;
  onChange: (value: Value | null) => void;
}

/** What Enter does in a one-line field in a browser. A phone's return key only closes its keyboard. */
export const OnEnter = createContext<(() => void) | undefined>(undefined);

export function useFieldBox() {
  const { card, edge } = useTheme();
  return {
    minHeight: TARGET,
    backgroundColor: card,
    borderColor: edge,
    borderWidth: 1,
    borderRadius: 12,
    padding: 12,
  } as const;
}

export const useInputStyle = () =>
  ({
    ...useFieldBox(),
    fontSize: textSize(16),
    color: useTheme().ink,
    textAlign: isRtl() ? 'right' : 'left',
  }) as const;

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
  const onEnter = use(OnEnter);
  const submits = Platform.OS === 'web' && onEnter && !extras.multiline;
  return (
    <TextInput
      // A phone would respell tags, breeds and the names of medicines as Save is tapped.
      autoCorrect={Boolean(extras.multiline)}
      {...extras}
      {...(submits && { onSubmitEditing: onEnter, blurOnSubmit: false })}
      {...(onNext && { onSubmitEditing: onNext, enterKeyHint: nextKey, blurOnSubmit: false })}
      aria-label={label}
      value={value ?? ''}
      onChangeText={onChange}
      style={[useInputStyle(), extras.multiline && { minHeight: 88, verticalAlign: 'top' }]}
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
