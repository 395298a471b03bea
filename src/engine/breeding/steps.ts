import { msg } from '@lingui/core/macro';
import type { Breeding, BreedingType } from '@/core/records/breeding';
import { refuse } from '@/core/refusal';
import { latestSteps } from '@/store/breeding';
import { getRecord, getRecords } from '@/store/records';
import type { Changes } from '../changes';

/** Follows the saving of one step for one or more dams: checks the pairing, and keeps their status. */
export async function settleSteps(changes: Changes, steps: Breeding[]): Promise<void> {
  const damIds = steps.map((it) => it.animalId);
  const dams = await getRecords(changes.db, 'animal', damIds);
  if (dams.some((it) => it.sex === 'male')) refuse('animalIds', msg`A male cannot be a dam.`);
  const sire = await getRecord(changes.db, 'animal', steps[0]?.sireId ?? '');
  if (sire && (sire.sex !== 'male' || dams.some((it) => it.species !== sire.species)))
    refuse('sireId', msg`A parent must be of the same species and the right sex.`);

  await followPregnancy(changes, damIds, ['notPregnant', 'birth']);
}

/**
 * Sets the dams' status by their latest steps; those of `endings` end a pregnancy. So a backdated
 * step changes nothing. "Sick" or "injured" says more than "pregnant", and stays.
 */
export async function followPregnancy(
  changes: Changes,
  damIds: string[],
  endings: (BreedingType | null)[],
) {
  const latest = await latestSteps(changes.db, damIds);
  const idsWith = (status: string, types: unknown[]) =>
    latest.filter((it) => it.status === status && types.includes(it.type)).map((it) => it.id);
  await changes.patch('animal', idsWith('healthy', ['pregnant']), { status: 'pregnant' });
  await changes.patch('animal', idsWith('pregnant', endings), { status: 'healthy' });
}
