import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { Platform } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { device } from '@/device';
import type { Engine } from '@/engine/engine';
import { Overlays } from '@/ui/overlays';
import { ThemeProvider, useTheme } from '@/ui/theme';
import { WindowFrame } from '@/ui/window-frame';
import { EngineProvider, useSettings } from '../shared/engine-context';
import { FormRecovery } from '../shared/recovered-form';
import { OpenSample } from '../shared/sample-context';
import { FreshWeather } from './fresh-weather';
import { LanguageProvider, screenLayout } from './language';
import { Onboarding } from './onboarding';
import { usePreloadedScreens } from './preload';
import { Reminders } from './reminders';
import { SampleFrame, useSampleFarm } from './sample-farm';
import { Shut } from './shut';
import { useUpkeep } from './upkeep';
import { useFarm } from './use-farm';

/** In a browser this leaves a covered screen laid out, which makes the way back to it quick. */
const presentation = Platform.OS === 'web' ? 'transparentModal' : 'card';

function Routes() {
  const { paper } = useTheme();
  usePreloadedScreens();
  return useSettings().onboarded ? (
    <Stack
      screenLayout={screenLayout}
      screenOptions={{ headerShown: false, presentation, contentStyle: { backgroundColor: paper } }}
    />
  ) : (
    <SafeAreaView edges={['bottom']} style={{ flex: 1, backgroundColor: paper }}>
      <Onboarding />
    </SafeAreaView>
  );
}

function Farm({ own }: { own: Engine }) {
  const { sample, open, leave } = useSampleFarm(own);
  const engine = sample ?? own;
  useUpkeep(own);
  return (
    <EngineProvider key={engine.farm} engine={engine}>
      <LanguageProvider>
        <OpenSample value={open}>
          {sample ? (
            <SampleFrame onLeave={leave}>
              <Routes />
            </SampleFrame>
          ) : (
            <Routes />
          )}
        </OpenSample>
        <Overlays />
        <FormRecovery />
        <Reminders />
        <FreshWeather />
      </LanguageProvider>
    </EngineProvider>
  );
}

function Shell() {
  const { engine, trouble, reopen } = useFarm(device);
  return (
    <WindowFrame color={useTheme().paper}>
      <StatusBar style="auto" />
      {engine ? (
        <Farm own={engine} />
      ) : (
        <Shut device={device} trouble={trouble} onReopen={reopen} />
      )}
    </WindowFrame>
  );
}

export const RootLayout = () => (
  <ThemeProvider>
    <Shell />
  </ThemeProvider>
);
