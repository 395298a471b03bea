import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { fold } from '@/core/text';
import { eraseEverything } from '@/engine/erase';
import { exportAll } from '@/engine/export';
import { saveSettings } from '@/engine/records';
import { Button } from '@/ui/button';
import { Input } from '@/ui/input';
import { Card, Heading } from '@/ui/layout';
import { goBack, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useEngine, useSettings } from '../shared/engine-context';
import { LanguageChoice } from '../shared/language-choice';
import { LocationChoice, UnitsChoice } from '../shared/preferences';
import { useAction } from '../shared/use-action';
import { ReminderSettings } from './reminder-settings';

export function SettingsScreen() {
  const engine = useEngine();
  const run = useAction();
  const [erasing, setErasing] = useState(false);
  const [typed, setTyped] = useState<string | null>(null);
  const erase = () =>
    run(() => {
      goBack();
      return eraseEverything(engine);
    });
  return (
    <Screen title={t`Settings`}>
      <LanguageChoice />
      <UnitsChoice
        value={useSettings().units}
        onChange={(units) => run(() => saveSettings(engine, { units }))}
      />
      <LocationChoice />
      <ReminderSettings />
      <Heading>{t`Your data`}</Heading>
      <Button
        icon="export"
        label={t`Export all (CSV)`}
        onPress={() => run(() => exportAll(engine))}
      />
      <Button tone="alarm" label={t`Delete all data`} onPress={() => setErasing(!erasing)} />
      {erasing && (
        <Card>
          <Text>{t`Every record, photo and setting will be gone for good. Export them first if you may want them. To go on, type DELETE.`}</Text>
          <Input autoFocus label={t`Type DELETE`} value={typed} onChange={setTyped} />
          {fold(typed ?? '') === 'delete' && (
            <Button primary tone="alarm" label={t`Delete everything`} onPress={erase} />
          )}
        </Card>
      )}
    </Screen>
  );
}
