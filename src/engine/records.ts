import type { Draft, KindName } from '@/core/records/registry';
import type { Settings } from '@/core/settings';
import { photoKinds } from '@/store/photos';
import type { Engine } from './engine';
import { sweepPhotos } from './photos';

/** For kinds whose rules need no other record. The others have actions of their own. */
export const saveRecord = <Name extends KindName>(engine: Engine, kind: Name, draft: Draft<Name>) =>
  engine.write((changes) => changes.save(kind, draft));

export async function deleteRecord(engine: Engine, kind: KindName, id: string): Promise<void> {
  await engine.write((changes) => changes.remove(kind, [id]));
  if (photoKinds.includes(kind)) await sweepPhotos(engine);
}

export const saveSettings = (engine: Engine, change: Partial<Settings>) =>
  engine.write((changes) => changes.saveSettings(change));
