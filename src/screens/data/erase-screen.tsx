import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { eraseEverything } from '@/engine/erase';
import type { Job } from '@/engine/job';
import { Card } from '@/ui/layout';
import { toast } from '@/ui/overlays';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useEngine } from '../shared/engine-context';
import { EraseForm } from '../shared/erase-form';
import { useLastBackup } from '../shared/last-backup';
import { saveFailed } from '../shared/use-action';
import { useJob } from '../shared/use-job';
import { BackupButtons } from './backup-buttons';

export function EraseScreen() {
  const engine = useEngine();
  const { run, dialog } = useJob();
  async function eraseAndLeave(job: Job) {
    await job.progress(1, 3);
    let hasLeft = false;
    try {
      // Onboarding ends where the router stands.
      await eraseEverything(engine, () => {
        hasLeft = true;
        router.dismissTo('/');
      });
    } catch (error) {
      if (!hasLeft) throw error;
      toast(saveFailed(error));
    }
  }
  const erase = () => run(t`Delete all data`, eraseAndLeave, { cancellable: false });
  return (
    <Screen title={t`Delete all data`}>
      <Text>{t`Every record, photo, setting, safety copy and reminder on this device will be gone for good. Files that you saved elsewhere stay where they are.`}</Text>
      <Card>
        <Text variant="heading">{t`Make a backup first?`}</Text>
        <Text variant="detail">{useLastBackup()}</Text>
        <BackupButtons />
      </Card>
      <EraseForm onErase={erase} />
      {dialog}
    </Screen>
  );
}
