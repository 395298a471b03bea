import { useEffect } from 'react';
import type { Engine } from '@/engine/engine';
import { slideTotals } from '@/store/totals/periods';
import { afterFirstScreen } from './after-first-screen';

const START_AFTER_MS = 1500;

/** Work that no tap should have to wait for: once the first screen is up, and again each day. */
export function useUpkeep(engine: Engine): void {
  useEffect(() => {
    const keepUp = () => void slideTotals(engine.db, engine.today()).catch(console.warn);
    const cancel = afterFirstScreen(START_AFTER_MS, keepUp);
    const unsubscribe = engine.subscribe((event) => event === 'day' && keepUp());
    return () => {
      cancel();
      unsubscribe();
    };
  }, [engine]);
}
