import { t } from '@lingui/core/macro';
import { Tabs } from 'expo-router/js-tabs';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/ui/icon';
import type { IconName } from '@/ui/icon-paths';
import { useTheme } from '@/ui/theme';

export function TabsLayout() {
  const { card, line, leaf, muted } = useTheme();
  const wide = useWindowDimensions().width >= 900;
  const height = 60 + useSafeAreaInsets().bottom;
  const tabs: [string, IconName, string][] = [
    ['index', 'today', t`Today`],
    ['plants', 'plant', t`Plants`],
    ['animals', 'animal', t`Animals`],
    ['production', 'chart', t`Production`],
    ['more', 'more', t`More`],
  ];
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarPosition: wide ? 'left' : 'bottom',
        tabBarActiveTintColor: leaf.ink,
        tabBarInactiveTintColor: muted,
        tabBarActiveBackgroundColor: card,

        tabBarLabelStyle: { fontSize: wide ? 16 : 12 },
        tabBarStyle: {
          backgroundColor: card,
          borderColor: line,
          ...(wide ? { minWidth: 200 } : { height }),
        },
      }}
    >
      {tabs.map(([name, icon, title]) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ color, focused }) => (
              <View
                style={{
                  paddingHorizontal: wide ? 4 : 16,
                  paddingVertical: 2,
                  borderRadius: 14,
                  backgroundColor: focused ? leaf.tint : card,
                }}
              >
                <Icon name={icon} color={color} />
              </View>
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
