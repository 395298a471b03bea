import { photosInUse } from '@/store/photos';
import type { Engine } from './engine';

/** Photos that are stored but not yet in a saved record: an open form's. */
const held = new Set<string>();

export const releasePhoto = (name: string): void => void held.delete(name);

/** Stores a new photo, and holds it until `releasePhoto`. */
export async function addPhoto(engine: Engine, jpeg: Uint8Array): Promise<string> {
  const name = `${engine.device.newId()}.jpg`;
  held.add(name);
  await engine.photos.write(name, jpeg);
  return name;
}

/** Removes files that no record names. It never fails: the next sweep takes what this one left. */
export async function sweepPhotos(engine: Engine): Promise<void> {
  try {
    const candidates = (await engine.photos.list()).filter((name) => !held.has(name));
    const inUse = new Set(await photosInUse(engine.db));
    for (const name of candidates) {
      if (!inUse.has(name) && !held.has(name)) await engine.photos.remove(name);
    }
  } catch (error) {
    console.warn(error);
  }
}
