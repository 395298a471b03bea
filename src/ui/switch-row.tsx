import { StyleSheet } from 'react-native';
import { Touchable, View } from './primitives';
import { Text } from './text';
import { TARGET, useTheme } from './theme';

interface SwitchRowProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so that a gloved thumb can hit it. */
export function SwitchRow({ label, value, onChange }: SwitchRowProps) {
  const { leaf, muted, card } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Text style={{ flex: 1 }}>{label}</Text>
      <View
        style={[
          styles.track,
          value
            ? { alignItems: 'flex-end', backgroundColor: leaf.ink, borderColor: leaf.ink }
            : { alignItems: 'flex-start', borderColor: muted },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: value ? card : muted }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: TARGET },
  track: { width: 52, padding: 3, borderWidth: 2, borderRadius: 16 },
  thumb: { width: 22, height: 22, borderRadius: 11 },
});
