import { t } from '@lingui/core/macro';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { device } from '@/device';
import type { Engine } from '@/engine/engine';
import { holdEngine } from '@/engine/hold';
import { sweepPhotos } from '@/engine/photos';
import { activateLanguage } from '@/i18n/activate';
import { NewerDatabaseError } from '@/store/open';
import { Overlays } from '@/ui/overlays';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { EngineProvider, useSettings } from '../shared/engine-context';
import { LanguageProvider, screenLayout } from './language';
import { Onboarding } from './onboarding';
import { Reminders } from './reminders';

function Routes() {
  const { paper } = useTheme();
  return useSettings().onboarded ? (
    <Stack screenLayout={screenLayout} screenOptions={{ headerShown: false }} />
  ) : (
    <SafeAreaView edges={['bottom']} style={{ flex: 1, backgroundColor: paper }}>
      <Onboarding />
    </SafeAreaView>
  );
}

export function RootLayout() {
  const [engine, setEngine] = useState<Engine>();
  const [notice, setNotice] = useState('');
  useEffect(() => {
    // With no settings to read, it speaks the device's language.
    const tell = (words: () => string) => activateLanguage(null).finally(() => setNotice(words()));
    const opening = device.sqlite
      .acquire(() => tell(() => t`The app is open in another tab. Close that one to go on here.`))
      .then(() => holdEngine(device));
    opening.then(
      (opened) => {
        setEngine(opened);
        void sweepPhotos(opened);
      },
      (error) => {
        console.warn(error);
        void tell(() =>
          error instanceof NewerDatabaseError
            ? t`These records are from a newer version. Update the app to open them.`
            : t`Your records could not be opened, and were left as they are. In a browser, the address must start with https or be localhost.`,
        );
      },
    );
    return () =>
      void opening.then(
        (opened) => opened.close(),
        () => {},
      );
  }, []);

  if (!engine)
    return (
      <Screen root title="">
        <Text>{notice}</Text>
      </Screen>
    );
  return (
    <EngineProvider engine={engine}>
      <StatusBar style="auto" />
      <LanguageProvider>
        <Routes />
        <Overlays />
        <Reminders />
      </LanguageProvider>
    </EngineProvider>
  );
}
