import { t } from '@lingui/core/macro';
import { OWN_FARM } from '@/engine/farm';
import { saveSettings } from '@/engine/records';
import { Screen } from '@/ui/screen';
import { useEngine, useSettings } from '../shared/engine-context';
import { LanguageChoice } from '../shared/language-choice';
import { LocationChoice, UnitsChoice } from '../shared/preferences';
import { reportFailedSave } from '../shared/use-action';
import { ReminderSettings } from './reminder-settings';
import { YourData } from './your-data';

export function SettingsScreen() {
  const engine = useEngine();
  return (
    <Screen title={t`Settings`}>
      <LanguageChoice />
      <UnitsChoice
        value={useSettings().units}
        onChange={(units) => saveSettings(engine, { units }).catch(reportFailedSave)}
      />
      <LocationChoice />
      {engine.farm === OWN_FARM && (
        <>
          <ReminderSettings />
          <YourData />
        </>
      )}
    </Screen>
  );
}
