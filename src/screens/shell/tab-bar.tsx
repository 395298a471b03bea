import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet } from 'react-native';
import { Icon } from '@/ui/icon';
import type { IconName } from '@/ui/icon-paths';
import { Touchable, View } from '@/ui/primitives';
import { Text } from '@/ui/text';
import { TARGET, useTheme } from '@/ui/theme';
import { useKeyboardShown } from '@/ui/use-keyboard-shown';

export interface Tab {
  name: string;
  icon: IconName;
  title: string;
}

/** Below the screen, or beside it as a rail. */
export function TabBar({
  tabs,
  rail,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { tabs: Tab[]; rail: boolean }) {
  const { card, line, leaf, muted } = useTheme();
  // It would ride on the keyboard and take the room of what is being searched.
  if (useKeyboardShown() && !rail) return <View style={{ height: insets.bottom }} />;
  const room = { paddingBottom: insets.bottom + 4, paddingTop: rail ? insets.top + 16 : 6 };
  return (
    <View
      role="navigation"
      style={[room, rail ? styles.rail : styles.bar, { backgroundColor: card, borderColor: line }]}
    >
      <View role="tablist" style={rail ? { gap: 4 } : { flexDirection: 'row' }}>
        {tabs.map(({ name, icon, title }) => {
          const chosen = state.routes[state.index]?.name === name;
          const color = chosen ? leaf.ink : muted;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={chosen}
              onPress={() => navigation.navigate(name)}
              style={rail ? styles.railTab : styles.tab}
            >
              <View style={[styles.pill, chosen && { backgroundColor: leaf.tint }]}>
                <Icon name={icon} color={color} />
              </View>
              <Text
                variant={rail ? 'body' : 'small'}
                maxFontSizeMultiplier={rail ? undefined : 1.1}
                style={{ color, fontWeight: chosen ? '700' : '400' }}
              >
                {title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  rail: { borderEndWidth: 1, minWidth: 200, paddingHorizontal: 12 },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, minHeight: TARGET },
  railTab: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: TARGET },
  pill: { paddingHorizontal: 14, paddingVertical: 3, borderRadius: 15 },
});
