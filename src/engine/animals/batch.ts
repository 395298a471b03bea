import { msg } from '@lingui/core/macro';
import type { Draft, Entry } from '@/core/records/registry';
import { refuse } from '@/core/refusal';
import { lastSelection, type BatchKind, type Who } from '@/store/herd';
import type { Changes } from '../changes';
import type { Engine } from '../engine';
import { checkBorn } from './born';

export function needAnimals(animalIds: readonly string[]): void {
  if (animalIds.length === 0) refuse('animalIds', msg`Choose at least one animal.`);
}

/**
 * A record for each animal, so that each keeps its history wherever it moves later. Several share
 * a batch id, by which Today shows them as one task.
 */
export async function saveForAnimals<Name extends BatchKind>(
  changes: Changes,
  kind: Name,
  draft: Draft<Name>,
  animalIds: readonly string[],
): Promise<Entry<Name>[]> {
  needAnimals(animalIds);
  const batchId = animalIds.length > 1 ? changes.device.newId() : null;
  const entries = await changes.saveAll(
    kind,
    animalIds.map((animalId) => ({ ...draft, id: undefined, animalId, batchId })),
  );
  await checkBorn(changes.db, entries);
  return entries;
}

/** The same change to stored records of one animal or many. */
export async function changeForAnimals<Name extends BatchKind>(
  changes: Changes,
  kind: Name,
  change: Draft<Name>,
  ids: readonly string[],
): Promise<Entry<Name>[]> {
  const entries = await changes.patch(kind, ids, change);
  if ('date' in change) await checkBorn(changes.db, entries);
  return entries;
}

/** Keeps ticked animals where the next form finds them, also after a reload. */
export async function holdSelection(engine: Engine, ids: string[]): Promise<Who> {
  if (ids.length === 1) return { animalId: ids[0] };
  const key = engine.device.newId();
  await lastSelection.write(engine.db, { key, ids });
  return { selection: key };
}
