import { inbreedingOfYoung, sharedAncestors } from '@/core/animals/inbreeding';
import type { Species } from '@/core/animals/species';
import type { Db } from '@/store/connection';
import { listSires, readLines } from '@/store/pedigree';
import { startJob } from '../job';

/** Lets taps and drawing through while a deep pedigree is computed. */
function pauses() {
  const job = startJob();
  return () => job.progress(0, 1);
}

/** Null unless both parents are known: the coefficient would be 0 for want of records. */
export async function inbreedingOf(db: Db, motherId: string | null, fatherId: string | null) {
  if (!motherId || !fatherId) return null;
  const lines = await readLines(db, [motherId, fatherId]);
  return (await inbreedingOfYoung(lines, [motherId], pauses())).get(fatherId)?.coefficient ?? null;
}

/** The species' males, the one least related to the dams first. */
export async function rankSires(db: Db, species: Species, damIds: string[]) {
  const sires = await listSires(db, species);
  const lines = await readLines(db, [...damIds, ...sires.map((it) => it.id)]);
  const pairings = await inbreedingOfYoung(lines, damIds, pauses());
  return sires
    .map((it, place) => ({ ...it, place, coefficient: 0, damId: null, ...pairings.get(it.id) }))
    .sort((a, b) => a.coefficient - b.coefficient || a.place - b.place);
}

export type RankedSire = Awaited<ReturnType<typeof rankSires>>[number];

export async function describePair(db: Db, damId: string, sireId: string) {
  const lines = await readLines(db, [damId, sireId]);
  const labels = new Map(lines.map((it) => [it.id, it.label]));
  return {
    dam: labels.get(damId) ?? '',
    shared: sharedAncestors(lines, damId, sireId).map((id) => labels.get(id) ?? ''),
  };
}
