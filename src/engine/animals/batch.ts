import { msg } from '@lingui/core/macro';
import type { Draft, Entry } from '@/core/records/registry';
import { refuse } from '@/core/refusal';
import { lastSelection, type BatchKind, type Who } from '@/store/herd';
import type { Changes } from '../changes';
import type { Engine } from '../engine';

export function needAnimals(animalIds: readonly string[]): void {
  if (animalIds.length === 0) refuse('animalIds', msg`Choose at least one animal.`);
}

/**
 * A record for each animal, so that each keeps its history wherever it moves later. Several share
 * a batch id, by which Today shows them as one task.
 */
export function saveForAnimals<Name extends BatchKind>(
  changes: Changes,
  kind: Name,
  draft: Draft<Name>,
  animalIds: readonly string[],
): Promise<Entry<Name>[]> {
  needAnimals(animalIds);
  const batchId = animalIds.length > 1 ? changes.device.newId() : null;
  return changes.saveAll(
    kind,
    animalIds.map((animalId) => ({ ...draft, id: undefined, animalId, batchId })),
  );
}

/** Keeps ticked animals where the next form finds them, also after a reload. */
export async function holdSelection(engine: Engine, ids: string[]): Promise<Who> {
  if (ids.length === 1) return { animalId: ids[0] };
  const key = engine.device.newId();
  await lastSelection.write(engine.db, { key, ids });
  return { selection: key };
}
