import type { Day } from '@/core/days';
import { animalLabel, beforeBirth } from '@/core/records/animal';
import { refuse } from '@/core/refusal';
import { firstUnborn } from '@/store/animals';
import type { Db } from '@/store/connection';

/** Refuses records that are dated before their animal's birth. */
export async function checkBorn(db: Db, records: { animalId?: string | null; date?: Day }[]) {
  const pairs = records.flatMap(({ animalId, date }): [string, Day][] =>
    animalId && date ? [[animalId, date]] : [],
  );
  const unborn = pairs.length > 0 && (await firstUnborn(db, pairs));
  if (unborn) refuse('date', beforeBirth(animalLabel(unborn)));
}
