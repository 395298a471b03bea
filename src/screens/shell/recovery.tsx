import { t } from '@lingui/core/macro';
import { useState } from 'react';
import type { Device } from '@/device/port';
import { recover, restore } from '@/engine/backup';
import { eraseDamaged } from '@/engine/erase';
import { OWN_FARM } from '@/engine/farm';
import { Button } from '@/ui/button';
import { Heading } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useEngine } from '../shared/engine-context';
import { EraseForm } from '../shared/erase-form';
import { RestorePanel } from '../shared/restore-panel';
import { useJob } from '../shared/use-job';

/** Stands in place of the app while its database is damaged, and so has no engine. */
export function Recovery({ device, onReopen }: { device: Device; onReopen: () => void }) {
  const { run, dialog } = useJob();
  const [isErasing, setErasing] = useState(false);
  const rescue = () =>
    run(t`Exporting`, async (job) => (await import('@/engine/export')).exportReadable(device, job));
  const erase = () =>
    run(t`Delete all data`, () => eraseDamaged(device).then(onReopen), { cancellable: false });
  return (
    <Screen root title={t`Your records are damaged`}>
      <RestorePanel
        device={device}
        farm={OWN_FARM}
        warning={t`Restoring replaces the damaged records for good. If they are newer than this backup, first export what can be read.`}
        apply={(backup, job, from) => recover(device, backup, job, from).then(onReopen)}
        before={
          <>
            <Text>{t`The file that holds your records cannot be read in full. It was left as it is. Save what can still be read, then restore a backup.`}</Text>
            <Button icon="export" label={t`Export what can be read`} onPress={rescue} />
          </>
        }
        after={
          <>
            <Button tone="neutral" label={t`Try again`} onPress={onReopen} />
            <Heading>{t`No backup?`}</Heading>
            <Text>{t`You can delete everything, start again and import what you exported.`}</Text>
            {isErasing ? (
              <EraseForm onErase={erase} />
            ) : (
              <Button tone="alarm" label={t`Delete all data`} onPress={() => setErasing(true)} />
            )}
          </>
        }
      />
      {dialog}
    </Screen>
  );
}

/** On a new phone, in place of onboarding. */
export function FirstRestore({ onBack }: { onBack: () => void }) {
  const engine = useEngine();
  return (
    <Screen
      root
      title={t`Restore a backup`}
      footer={<Button tone="neutral" label={t`Back`} onPress={onBack} />}
    >
      <RestorePanel
        device={engine.device}
        farm={engine.farm}
        apply={(backup, job, from) => restore(engine, backup, job, from)}
        before={<Text>{t`You will see what the file holds before anything changes.`}</Text>}
      />
    </Screen>
  );
}
