import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Touchable } from './primitives';
import { Text } from './text';
import { useTheme } from './theme';

export interface FabProps {
  label: string;
  onPress: () => void;
}

/** What a list leaves free below its last row. */
export const FAB_ROOM = 88;

/** A list's way to add a record, within the thumb's reach. */
export function Fab({ label, onPress }: FabProps) {
  const { leaf, card } = useTheme();
  return (
    <Touchable onPress={onPress} style={[styles.fab, { backgroundColor: leaf.ink }]}>
      <Icon name="add" color={card} />
      <Text variant="strong" maxFontSizeMultiplier={1.5} style={{ color: card }}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fab: {
    position: 'absolute',
    bottom: 16,
    end: 16,
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 56,
    paddingStart: 16,
    paddingEnd: 20,
    borderRadius: 18,
    boxShadow: '0 3px 10px #0004',
  },
});
