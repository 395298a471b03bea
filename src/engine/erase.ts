import { compact, eraseTables } from '@/store/erase';
import { OWN_FARM, type Engine } from './engine';

export async function eraseEverything(engine: Engine): Promise<void> {
  await engine.write((changes) => eraseTables(changes.db));
  if (engine.farm === OWN_FARM) await engine.device.notifications.clear();
  for (const name of await engine.photos.list()) await engine.photos.remove(name);
  await engine.device.files.clearExports();
  await compact(engine.db);
}
