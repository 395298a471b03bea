import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { SafeAreaView } from 'react-native-safe-area-context';
import { device } from '@/device';
import { Overlays } from '@/ui/overlays';
import { useTheme } from '@/ui/theme';
import { EngineProvider, useSettings } from '../shared/engine-context';
import { FormRecovery } from '../shared/recovered-form';
import { FreshWeather } from './fresh-weather';
import { LanguageProvider, screenLayout } from './language';
import { Onboarding } from './onboarding';
import { usePreloadedScreens } from './preload';
import { Reminders } from './reminders';
import { Shut } from './shut';
import { useFarm } from './use-farm';

function Routes() {
  const { paper } = useTheme();
  usePreloadedScreens();
  return useSettings().onboarded ? (
    <Stack screenLayout={screenLayout} screenOptions={{ headerShown: false }} />
  ) : (
    <SafeAreaView edges={['bottom']} style={{ flex: 1, backgroundColor: paper }}>
      <Onboarding />
    </SafeAreaView>
  );
}

export function RootLayout() {
  const { engine, trouble, reopen } = useFarm(device);
  if (!engine) return <Shut device={device} trouble={trouble} onReopen={reopen} />;
  return (
    <EngineProvider engine={engine}>
      <StatusBar style="auto" />
      <LanguageProvider>
        <Routes />
        <Overlays />
        <FormRecovery />
        <Reminders />
        <FreshWeather />
      </LanguageProvider>
    </EngineProvider>
  );
}
