import { useEffect } from 'react';
import type { Engine } from '@/engine/engine';
import { sweepPhotos } from '@/engine/photos';
import { slideTotals } from '@/store/totals/periods';

const AFTER_FIRST_SCREEN_MS = 2000;

/** Work that no tap should have to wait for: once the first screen is up, and again each day. */
export function useUpkeep(engine: Engine): void {
  useEffect(() => {
    function keepUp() {
      void sweepPhotos(engine);
      slideTotals(engine.db, engine.today()).catch(console.warn);
    }
    const timer = setTimeout(keepUp, AFTER_FIRST_SCREEN_MS);
    const unsubscribe = engine.subscribe((event) => event === 'day' && keepUp());
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [engine]);
}
