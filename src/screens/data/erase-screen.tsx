import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { eraseEverything } from '@/engine/erase';
import { Card } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useEngine } from '../shared/engine-context';
import { EraseForm } from '../shared/erase-form';
import { useLastBackup } from '../shared/last-backup';
import { useAction } from '../shared/use-action';
import { BackupButtons } from './backup-buttons';

export function EraseScreen() {
  const engine = useEngine();
  const run = useAction();
  const erase = () =>
    run(() => {
      // Onboarding ends where the router stands.
      router.dismissTo('/');
      return eraseEverything(engine);
    });
  return (
    <Screen title={t`Delete all data`}>
      <Text>{t`Every record, photo, setting, safety copy and reminder on this device will be gone for good. Files that you saved elsewhere stay where they are.`}</Text>
      <Card>
        <Text variant="heading">{t`Make a backup first?`}</Text>
        <Text variant="detail">{useLastBackup()}</Text>
        <BackupButtons />
      </Card>
      <EraseForm onErase={erase} />
    </Screen>
  );
}
