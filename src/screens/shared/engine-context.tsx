import { QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  use,
  useEffect,
  useMemo,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import type { Day } from '@/core/days';
import type { Settings } from '@/core/settings';
import type { Engine } from '@/engine/engine';
import { createClient } from './query-client';

const EngineContext = createContext<Engine | null>(null);

export function EngineProvider({ engine, children }: { engine: Engine; children: ReactNode }) {
  const [, client] = useMemo(() => [engine, createClient()] as const, [engine]);
  // Triggers and cascades reach tables that no action names, so a write outdates every read.
  // Only those of the screen in front run again at once.
  useEffect(
    () =>
      engine.subscribe((event) => {
        if (event === 'write' || event === 'localState' || event === 'language') {
          void client.cancelQueries();
          void client.invalidateQueries({ refetchType: 'none' });
          // By then a form that was saved has closed, and reads nothing more.
          setTimeout(() =>
            client.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false }),
          );
        }
      }),
    [engine, client],
  );
  return (
    <EngineContext value={engine}>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </EngineContext>
  );
}

export function useEngine(): Engine {
  const engine = use(EngineContext);
  if (!engine) throw new Error('No engine above this screen');
  return engine;
}

export function useSettings(): Settings {
  const engine = useEngine();
  return useSyncExternalStore(engine.subscribe, engine.settings);
}

/** Changes at midnight. */
export function useToday(): Day {
  const engine = useEngine();
  return useSyncExternalStore(engine.subscribe, engine.today);
}
