import { thirstyOutside } from '@/store/outdoor-plants';
import type { Engine, Undo } from '../engine';
import { logWatering } from '../plants/watering';

/** Only ever called by the user's tap: a forecast is no proof that it rained. */
export const recordRain = (engine: Engine): Promise<Undo> =>
  engine.writeUndoable(async (changes) => {
    const plants = await thirstyOutside(changes.db, changes.today).execute();
    const ids = plants.map((it) => it.id);
    await logWatering(changes, ids, { byRain: true });
  });
