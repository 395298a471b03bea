import { View } from 'react-native';
import { Touchable } from './button';
import { Text } from './text';
import { TARGET, useTheme } from './theme';

interface ToggleChipsProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  values: Value[];
  onChange: (values: Value[]) => void;
}

/** Chips of which any number can be on. */
export function ToggleChips<Value>({ label, options, values, onChange }: ToggleChipsProps<Value>) {
  const { leaf, card, line, ink } = useTheme();
  return (
    <View
      role="group"
      aria-label={label}
      style={{ flexDirection: 'row', flexWrap: 'wrap', gap: 8 }}
    >
      {options.map(({ value, label }) => {
        const isOn = values.includes(value);
        return (
          <Touchable
            key={String(value)}
            role="checkbox"
            aria-checked={isOn}
            onPress={() =>
              onChange(isOn ? values.filter((it) => it !== value) : [...values, value])
            }
            style={{
              minHeight: TARGET,
              minWidth: 72,
              flexGrow: 1,
              paddingHorizontal: 12,
              alignItems: 'center',
              justifyContent: 'center',
              borderRadius: 12,
              borderWidth: 1,
              borderColor: line,
              backgroundColor: isOn ? leaf.ink : card,
            }}
          >
            <Text variant={isOn ? 'strong' : 'body'} style={{ color: isOn ? card : ink }}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
