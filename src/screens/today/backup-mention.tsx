import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { addMonths, type Day } from '@/core/days';
import { OWN_FARM } from '@/engine/farm';
import { changedSinceOn, lacksBackupSince } from '@/store/backup/state';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { useEngine } from '../shared/engine-context';
import { useAction } from '../shared/use-action';
import { useLive } from '../shared/use-live';

export function BackupMention({ today }: { today: Day }) {
  const engine = useEngine();
  const run = useAction();
  const { data: isDue } = useLive(lacksBackupSince, addMonths(today, -1));
  if (!isDue || engine.farm !== OWN_FARM) return null;
  async function putOff() {
    await changedSinceOn.write(engine.db, today);
    engine.announce('localState');
  }
  return (
    <Banner icon="backup" tone="neutral" title={t`Your latest records are in no backup.`}>
      <Button label={t`Back up`} onPress={() => router.push('/backup')} />
      <Button quiet tone="neutral" label={t`Not now`} onPress={() => run(putOff)} />
    </Banner>
  );
}
