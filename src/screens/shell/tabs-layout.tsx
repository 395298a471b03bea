import { t } from '@lingui/core/macro';
import { Tabs } from 'expo-router/js-tabs';
import { useWindowDimensions } from 'react-native';
import { useLanguage } from '@/i18n/language';
import { screenLayout } from './language';
import { TabBar, type Tab } from './tab-bar';

export function TabsLayout() {
  const language = useLanguage();
  const rail = useWindowDimensions().width >= 900;
  const tabs: Tab[] = [
    { name: 'index', icon: 'today', title: t`Today` },
    { name: 'plants', icon: 'plant', title: t`Plants` },
    { name: 'animals', icon: 'animal', title: t`Animals` },
    { name: 'production', icon: 'chart', title: t`Production` },
    { name: 'more', icon: 'more', title: t`More` },
  ];
  return (
    <Tabs
      screenLayout={screenLayout}
      // In a right-to-left layout, `left` stands at the right.
      screenOptions={{ headerShown: false, tabBarPosition: rail ? 'left' : 'bottom' }}
      tabBar={(bar) => <TabBar key={language} {...bar} tabs={tabs} rail={rail} />}
    >
      {tabs.map(({ name, title }) => (
        <Tabs.Screen key={name} name={name} options={{ title }} />
      ))}
    </Tabs>
  );
}
