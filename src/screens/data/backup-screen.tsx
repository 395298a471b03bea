import { t } from '@lingui/core/macro';
import { restore } from '@/engine/backup';
import { Card, Heading } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useEngine } from '../shared/engine-context';
import { useLastBackup } from '../shared/last-backup';
import { RestorePanel } from '../shared/restore-panel';
import { BackupButtons } from './backup-buttons';

export function BackupScreen() {
  const engine = useEngine();
  const lastBackup = useLastBackup();
  return (
    <Screen title={t`Backup and restore`}>
      <RestorePanel
        device={engine.device}
        farm={engine.farm}
        warning={t`Restoring replaces every record, photo and setting on this device. A safety copy of your records is taken first, so you can go back.`}
        apply={(backup, job, from) => restore(engine, backup, job, from)}
        before={
          <>
            <Card>
              <Text variant="heading">{lastBackup}</Text>
              <Text>{t`A backup is one file with every record, photo and setting. Keep it somewhere other than this device. Anyone who has the file can read it.`}</Text>
              <BackupButtons primary />
            </Card>
            <Heading>{t`Restore a backup`}</Heading>
            <Text>{t`You will see what the file holds before anything changes.`}</Text>
          </>
        }
      />
    </Screen>
  );
}
