import { ScrollView, View } from 'react-native';
import { Touchable } from './button';
import { Text } from './text';
import { TARGET, useTheme } from './theme';

export interface ChipsProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** One bar of equal parts, for switching views. */
  segmented?: boolean;
  /** One line that scrolls sideways, for filters above a list. */
  scrolls?: boolean;
}

export function Chips<Value>({
  label,
  options,
  value,
  onChange,
  segmented,
  scrolls,
}: ChipsProps<Value>) {
  const { leaf, card, line, neutral, ink } = useTheme();
  const bar = segmented
    ? { backgroundColor: neutral.tint, borderRadius: 16, padding: 3 }
    : { gap: 8 };
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[{ flexDirection: 'row', flexWrap: scrolls ? 'nowrap' : 'wrap' }, bar]}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        const look = segmented
          ? { flexGrow: 1, borderRadius: 13, backgroundColor: chosen ? card : neutral.tint }
          : {
              borderRadius: 24,
              borderWidth: 1,
              borderColor: line,
              backgroundColor: chosen ? leaf.ink : card,
            };
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[
              {
                minHeight: TARGET,
                maxWidth: '100%',
                paddingHorizontal: 14,
                alignItems: 'center',
                justifyContent: 'center',
              },
              look,
            ]}
          >
            <Text
              variant={chosen ? 'strong' : 'body'}
              style={{ color: chosen && !segmented ? card : ink }}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
  if (!scrolls) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      {chips}
    </ScrollView>
  );
}
