import { t } from '@lingui/core/macro';
import { backUp } from '@/engine/backup';
import { Button } from '@/ui/button';
import { toast } from '@/ui/overlays';
import { useEngine } from '../shared/engine-context';
import { useJob } from '../shared/use-job';

export function BackupButtons({ primary }: { primary?: boolean }) {
  const engine = useEngine();
  const { run, dialog } = useJob();
  const canSave = engine.device.files.saveToFolder !== undefined;
  const start = (way: 'share' | 'saveToFolder') =>
    run(t`Backing up`, async (job) => {
      // Only here is it known that the file arrived.
      if ((await backUp(engine, job, way)) && way === 'saveToFolder')
        toast(t`The backup was saved.`);
    });
  return (
    <>
      <Button
        primary={primary}
        icon="backup"
        label={t`Back up now`}
        onPress={() => start(canSave ? 'saveToFolder' : 'share')}
      />
      {canSave && <Button icon="share" label={t`Share a backup`} onPress={() => start('share')} />}
      {dialog}
    </>
  );
}
