import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { isGardenOnly, lastEntries } from '@/store/production';
import { Button } from '@/ui/button';
import { Inline } from '@/ui/layout';
import { useEngine } from '../shared/engine-context';
import { useAction } from '../shared/use-action';
import { useLive } from '../shared/use-live';

const openForm = (type: string) => router.push(`/production/new?type=${type}`);

/** One tap to each everyday entry. Someone who only gardens is spared eggs and milk. */
export function QuickLog() {
  const { db } = useEngine();
  const run = useAction();
  /** Milk is logged the way it was the last time: in the round, or as one entry. */
  async function logMilk() {
    const last = (await lastEntries(db)).find((it) => it.type === 'milk');
    return last?.milking ? router.push('/milking-round') : openForm('milk');
  }
  return (
    <Inline>
      {useLive(isGardenOnly).data !== true && (
        <>
          <Button icon="eggs" tone="harvest" label={t`Eggs`} onPress={() => openForm('eggs')} />
          <Button icon="milk" tone="water" label={t`Milk`} onPress={() => run(logMilk)} />
        </>
      )}
      <Button icon="harvest" label={t`Harvest`} onPress={() => openForm('crop')} />
    </Inline>
  );
}
