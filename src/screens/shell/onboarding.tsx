import { t } from '@lingui/core/macro';
import { getLocales } from 'expo-localization';
import { lazy, Suspense, useState } from 'react';
import type { UnitSystem } from '@/core/settings';
import { saveSettings } from '@/engine/records';
import { useLanguage } from '@/i18n/language';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useAndroidBack } from '@/ui/use-android-back';
import { useEngine } from '../shared/engine-context';
import { LanguageChoice } from '../shared/language-choice';
import { LocationChoice, UnitsChoice } from '../shared/preferences';
import { reportFailedSave, useAction } from '../shared/use-action';
import { Landscape } from './landscape';

const FirstRestore = lazy(async () => ({ default: (await import('./recovery')).FirstRestore }));

export function Onboarding() {
  const engine = useEngine();
  const run = useAction();
  const [isLastStep, setLastStep] = useState(false);
  const [isRestoring, setRestoring] = useState(false);
  const language = useLanguage();
  const [units, setUnits] = useState<UnitSystem>(
    getLocales()[0].regionCode === 'US' ? 'imperial' : 'metric',
  );
  const finish = () => saveSettings(engine, { language, units, onboarded: true });
  const allow = () => engine.device.notifications.askPermission().then(finish);
  useAndroidBack(isLastStep, () => setLastStep(false));
  useAndroidBack(isRestoring, () => setRestoring(false));

  if (isRestoring) {
    return (
      <Suspense>
        <FirstRestore onBack={() => setRestoring(false)} />
      </Suspense>
    );
  }
  if (isLastStep) {
    return (
      <Screen
        root
        title={t`Reminders`}
        footer={
          <>
            <Button primary label={t`Allow notifications`} onPress={() => run(allow)} />
            <Button
              quiet
              testID="onboarding-next"
              label={t`Not now`}
              onPress={() => finish().catch(reportFailedSave)}
            />
          </>
        }
      >
        <Landscape atNight />
        <Text variant="prose">{t`May the app send you notifications? Your tasks show on Today either way.`}</Text>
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
      <Landscape />
      <Text variant="prose">{t`Your records stay on this device. No account is needed.`}</Text>
      <LanguageChoice />
      <UnitsChoice value={units} onChange={setUnits} />
      <LocationChoice />
      <Button quiet icon="restore" label={t`Restore a backup`} onPress={() => setRestoring(true)} />
    </Screen>
  );
}
