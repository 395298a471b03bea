import { backUp } from '@/engine/backup';
import { dumpDatabase } from './failures';

export async function backupBytes(engine, job?): Promise<Buffer> {
  engine.device.files.shared.clear();
  await backUp(engine, job);
  return [...engine.device.files.shared.values()][0];
}

/** All that a backup must bring back: tables, derived ones included, and photos. */
export async function recordsOf(engine) {
  const photos = {};
  for (const name of await engine.photos.list())
    photos[name] = [...(await engine.photos.read(name))];
  return { ...(await dumpDatabase(engine.device, ['localState'])), photos };
}
