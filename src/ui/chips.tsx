import { ScrollView, StyleSheet } from 'react-native';
import { Touchable, View } from './primitives';
import { Text } from './text';
import { RADIUS, TARGET, useTheme } from './theme';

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

interface ChipProps {
  role: 'radio' | 'checkbox';
  label: string;
  isOn: boolean;
  onPress: () => void;
}

/** Its target is taller than its outline. */
function Chip({ role, label, isOn, onPress }: ChipProps) {
  const { leaf, card, edge, ink } = useTheme();
  const colors = isOn
    ? { backgroundColor: leaf.ink, borderColor: leaf.ink, color: card }
    : { backgroundColor: card, borderColor: edge, color: ink };
  return (
    <Touchable role={role} aria-checked={isOn} onPress={onPress} style={styles.target}>
      <Text variant={isOn ? 'strong' : 'body'} align="center" style={[styles.chip, colors]}>
        {label}
      </Text>
    </Touchable>
  );
}

function Segment({ role, label, isOn, onPress }: ChipProps) {
  const { neutral, raised } = useTheme();
  return (
    <Touchable
      role={role}
      aria-checked={isOn}
      onPress={onPress}
      style={[styles.segment, { borderColor: neutral.tint }, isOn && { backgroundColor: raised }]}
    >
      <Text variant={isOn ? 'strong' : 'body'} tone={isOn ? undefined : 'neutral'} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

/** One choice among a few. */
export function Chips<Value>({
  label,
  options,
  value,
  onChange,
  segmented,
  scrolls,
}: ChipsProps<Value>) {
  const { neutral } = useTheme();
  const Option = segmented ? Segment : Chip;
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        segmented ? [styles.bar, { backgroundColor: neutral.tint }] : styles.chips,
        scrolls && styles.oneLine,
      ]}
    >
      {options.map((option) => (
        <Option
          key={String(option.value)}
          role="radio"
          label={option.label}
          isOn={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!scrolls) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.toEdges}
    >
      {chips}
    </ScrollView>
  );
}

interface ToggleChipsProps<Value> extends Pick<ChipsProps<Value>, 'label' | 'options'> {
  values: Value[];
  onChange: (values: Value[]) => void;
}

/** Chips of which any number can be on. */
export function ToggleChips<Value>({ label, options, values, onChange }: ToggleChipsProps<Value>) {
  return (
    <View role="group" aria-label={label} style={styles.chips}>
      {options.map(({ value, label }) => {
        const isOn = values.includes(value);
        const toggle = () =>
          onChange(isOn ? values.filter((it) => it !== value) : [...values, value]);
        return (
          <Chip key={String(value)} role="checkbox" label={label} isOn={isOn} onPress={toggle} />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  oneLine: { flexWrap: 'nowrap', paddingHorizontal: 16 },
  toEdges: { marginHorizontal: -16, flexGrow: 0 },
  target: {
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: 4,
    borderRadius: 24,
  },
  chip: { paddingHorizontal: 15, paddingVertical: 9, borderRadius: 20, borderWidth: 1 },
  bar: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS },
  segment: {
    flexGrow: 1,
    minHeight: TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderWidth: 3,
    borderRadius: RADIUS,
  },
});
