import type { Device } from '@/device/port';
import { openEngine, OWN_FARM, type Engine } from './engine';

interface Holding {
  holders: number;
  opening: Promise<Engine>;
  closing?: Promise<void>;
}

const holdings = new WeakMap<Device, Map<string, Holding>>();

/**
 * Like `openEngine`, but all who hold a farm at once share one engine, and the last to close it
 * closes the database. On a phone the screens and the background task run side by side, and two
 * engines would mix their transactions on one connection.
 */
export async function holdEngine(device: Device, farm = OWN_FARM): Promise<Engine> {
  const farms = holdings.get(device) ?? new Map<string, Holding>();
  holdings.set(device, farms);
  const earlier = farms.get(farm);
  const open = () => openEngine(device, farm);
  const holding: Holding = earlier?.holders
    ? earlier
    : { holders: 0, opening: Promise.resolve(earlier?.closing).then(open, open) };
  farms.set(farm, holding);
  holding.holders++;

  const engine = await holding.opening.catch((error) => {
    holding.holders--;
    throw error;
  });
  let isHeld = true;
  return {
    ...engine,
    async close() {
      if (!isHeld) return;
      isHeld = false;
      if (--holding.holders === 0) await (holding.closing = engine.close());
    },
  };
}
