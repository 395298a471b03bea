import { t } from '@lingui/core/macro';
import { TextInput } from 'react-native';
import { IconButton } from './button';
import { Icon } from './icon';
import { useInputStyle, type InputProps } from './input';
import { View } from './primitives';
import { RADIUS, TARGET, useTheme } from './theme';

export function SearchInput({
  label,
  placeholder = label,
  autoFocus,
  value,
  onChange,
}: InputProps<string> & { placeholder?: string; autoFocus?: boolean }) {
  const { neutral, muted } = useTheme();
  const field = { backgroundColor: neutral.tint, borderWidth: 0, borderRadius: RADIUS };
  const edge = { position: 'absolute', width: TARGET, alignItems: 'center' } as const;
  return (
    <View style={{ justifyContent: 'center' }}>
      <TextInput
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={muted}
        autoFocus={autoFocus}
        autoCorrect={false}
        enterKeyHint="search"
        value={value ?? ''}
        onChangeText={onChange}
        style={[useInputStyle(), field, { paddingHorizontal: TARGET }]}
      />
      <View style={[edge, { start: 0, pointerEvents: 'none' }]}>
        <Icon name="search" color={muted} />
      </View>
      {value ? (
        <View style={[edge, { end: 0 }]}>
          <IconButton icon="close" label={t`Clear`} onPress={() => onChange(null)} />
        </View>
      ) : null}
    </View>
  );
}
