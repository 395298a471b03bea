import type { Day } from '@/core/days';
import type { Db } from '../connection';
import { withdrawalsOf } from '../medicine/withdrawals';
import { listAnimals, type AnimalFilter, type NamedRow } from '../named';

/** A page of animals, each with what is withheld of it today. */
export async function listHerd(db: Db, filter: AnimalFilter & { today: Day }, after?: NamedRow) {
  const rows = await listAnimals(db, filter, after);
  const ids = rows.map((it) => it.id);
  const withdrawals = await withdrawalsOf(db, ids, filter.today);
  return rows.map((it) => ({ ...it, withdrawals: withdrawals[it.id] }));
}
