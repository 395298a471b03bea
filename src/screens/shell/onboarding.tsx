import { t } from '@lingui/core/macro';
import { getLocales } from 'expo-localization';
import { useState } from 'react';
import type { Language } from '@/core/languages';
import type { UnitSystem } from '@/core/settings';
import { saveSettings } from '@/engine/records';
import { Button } from '@/ui/button';
import { Chips } from '@/ui/chips';
import { Heading, Stack } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useEngine } from '../shared/engine-context';
import { LocationChoice, UnitsChoice } from '../shared/preferences';
import { useAction } from '../shared/use-action';

/** The languages that the app is written in, each under its own name. */
const languageOptions: { value: Language; label: string }[] = [{ value: 'en', label: 'English' }];

export function Onboarding() {
  const engine = useEngine();
  const run = useAction();
  const [isLastStep, setLastStep] = useState(false);
  const [language, setLanguage] = useState<Language>('en');
  const [units, setUnits] = useState<UnitSystem>(
    getLocales()[0].regionCode === 'US' ? 'imperial' : 'metric',
  );
  const finish = () => saveSettings(engine, { language, units, onboarded: true });
  const allow = () => engine.device.notifications.askPermission().then(finish);

  if (isLastStep) {
    return (
      <Screen
        root
        title={t`Reminders`}
        footer={
          <>
            <Button primary label={t`Allow notifications`} onPress={() => run(allow)} />
            <Button testID="onboarding-next" label={t`Not now`} onPress={() => run(finish)} />
          </>
        }
      >
        <Text>{t`May the app send you notifications? Your tasks show on Today either way.`}</Text>
      </Screen>
    );
  }
  return (
    <Screen
      root
      title={t`Farm & Garden`}
      footer={
        <Button
          primary
          testID="onboarding-next"
          label={t`Next`}
          onPress={() => setLastStep(true)}
        />
      }
    >
      <Text>{t`Your records stay on this device. No account is needed.`}</Text>
      <Stack gap={0}>
        <Heading>{t`Language`}</Heading>
        <Chips
          label={t`Language`}
          value={language}
          onChange={setLanguage}
          options={languageOptions}
        />
      </Stack>
      <UnitsChoice value={units} onChange={setUnits} />
      <LocationChoice />
    </Screen>
  );
}
