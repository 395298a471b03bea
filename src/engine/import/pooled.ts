import { remembered } from '@/core/remembered';
import type { Production } from '@/core/records/production';
import type { Db } from '@/store/connection';
import { pooledPeriods } from '@/store/medicine/withdrawals';

/** Whether an unmarked entry for a group or for no source may hold withheld milk or eggs. */
export type MayHoldWithheld = (entry: Production) => boolean;

/** The periods are read beforehand, since a long import runs without the derived tables. */
export async function withheldCheck(db: Db): Promise<MayHoldWithheld> {
  const periods = await pooledPeriods(db);
  const onDay = remembered((day) =>
    periods.filter((it) => it.startsOn <= day && day <= it.throughOn),
  );
  return ({ type, date, animalId, sourceName, groupId, withheld }) =>
    !(withheld || animalId || sourceName) &&
    onDay(date).some((it) => it.produce === type && (!groupId || it.groupId === groupId));
}
