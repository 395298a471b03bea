import type { Device } from '@/device/port';
import { compact } from '@/store/erase';
import { startOver } from '@/store/schema';
import type { Engine } from './engine';
import { databaseOf, EXISTS_MARK, OWN_FARM, photosOf, SAMPLE_FARM, type Farm } from './farm';
import { clearNotifications } from './reminders/turns';
import { listSafetyCopies } from './safety-copies';

async function eraseCopies({ device, farm }: Pick<Farm, 'device' | 'farm'>) {
  for (const { name } of await listSafetyCopies(device, farm)) await device.files.kept.remove(name);
  await device.files.clearExports();
}

async function eraseTraces({ device, farm, photos }: Omit<Farm, 'db'>) {
  for (const folder of [photos, photosOf(device, SAMPLE_FARM)])
    for (const name of await folder.list()) await folder.remove(name);
  if (farm === OWN_FARM) await clearNotifications(device.notifications);
}

/**
 * The copies go before the commit: once the app shows onboarding, nobody would think to delete
 * again. `onEmptied` is called at the last moment before it does.
 */
export async function eraseEverything(engine: Engine, onEmptied?: () => void): Promise<void> {
  await engine.write(async ({ db }) => {
    await startOver(db);
    await eraseCopies(engine);
    onEmptied?.();
  });
  await Promise.all([compact(engine.db), eraseTraces(engine)]);
}

/** The same for a closed database that cannot be read. */
export async function eraseDamaged(device: Device): Promise<void> {
  const farm = { device, farm: OWN_FARM, photos: photosOf(device, OWN_FARM) };
  await eraseCopies(farm);
  await eraseTraces(farm);
  await device.sqlite.remove(databaseOf(OWN_FARM));
  await device.files.kept.remove(EXISTS_MARK);
}
