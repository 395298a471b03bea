import { t } from '@lingui/core/macro';
import { getLocales } from 'expo-localization';
import { useState } from 'react';
import type { UnitSystem } from '@/core/settings';
import { saveSettings } from '@/engine/records';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useEngine } from '../shared/engine-context';
import { LocationChoice, UnitsChoice } from '../shared/preferences';
import { useAction } from '../shared/use-action';

export function Onboarding() {
  const engine = useEngine();
  const run = useAction();
  const [units, setUnits] = useState<UnitSystem>(
    getLocales()[0].regionCode === 'US' ? 'imperial' : 'metric',
  );
  const start = () => run(() => saveSettings(engine, { units, onboarded: true }));
  return (
    <Screen
      root
      title={t`Farm & Garden`}
      footer={<Button primary testID="onboarding-next" label={t`Start`} onPress={start} />}
    >
      <Text>{t`Your records stay on this device. No account is needed.`}</Text>
      <UnitsChoice value={units} onChange={setUnits} />
      <LocationChoice />
    </Screen>
  );
}
