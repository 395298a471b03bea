import { router } from 'expo-router';
import { milksByRound } from '@/store/production';
import { useEngine } from './engine-context';
import { useAction } from './use-action';

/** Milk is logged the way it was the last time: in the round, or as one entry. */
export function useLogMilk() {
  const { db } = useEngine();
  const run = useAction();
  return () =>
    run(async () =>
      router.push((await milksByRound(db)) ? '/milking-round' : '/production/new?type=milk'),
    );
}
