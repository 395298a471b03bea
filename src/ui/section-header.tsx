import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Touchable, View } from './primitives';
import { Text } from './text';
import { TARGET, useTheme } from './theme';

interface SectionHeaderProps {
  title: string;
  /** Opens what the title names. */
  onPress?: () => void;
  /** `name` tells it from the same action of other sections. */
  action?: { label: string; name?: string; onPress: () => void };
}

export function SectionHeader({ title, onPress, action }: SectionHeaderProps) {
  const { muted } = useTheme();
  return (
    <View style={styles.header}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.part}>
          <Text variant="heading">{title}</Text>
          <Icon name="next" color={muted} size={20} />
        </Touchable>
      ) : (
        <View style={styles.part}>
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
        </View>
      )}
      {action && (
        <Touchable aria-label={action.name} onPress={action.onPress} style={styles.part}>
          <Text variant="strong" tone="leaf">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  part: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: '100%',
    paddingHorizontal: 2,
  },
});
