import { msg } from '@lingui/core/macro';
import { signedHead } from '@/core/animals/flock';
import type { Draft } from '@/core/records/registry';
import { refuse } from '@/core/refusal';
import { flockChangeText } from '@/i18n/flock';
import { formatDay } from '@/i18n/format';
import { changesOfFlock, firstDayBelowZero } from '@/store/livestock/flocks';
import { getRecord } from '@/store/records';
import type { Changes } from '../changes';
import type { Engine } from '../engine';

export async function checkCount(changes: Changes, flockId: string) {
  const day = await firstDayBelowZero(changes.db, flockId);
  const date = day && formatDay(day);
  if (date)
    refuse(
      'head',
      msg`By ${date} the flock would have lost more than it had. Check the dates of its count and gains.`,
    );
}

export const saveFlockChange = (engine: Engine, draft: Draft<'flockChange'>) =>
  engine.write(async (changes) => {
    const change = await changes.save('flockChange', draft);
    await checkCount(changes, change.animalId);
    return change;
  });

export const deleteFlockChange = (engine: Engine, id: string) =>
  engine.write(async (changes) => {
    const change = await getRecord(changes.db, 'flockChange', id);
    await changes.remove('flockChange', [id]);
    if (change) await checkCount(changes, change.animalId);
  });

/** A deleted flock's gains and losses stay in the register, as movements under its name. */
export async function leaveFlockHistory(changes: Changes, animalId: string) {
  await changes.saveAll(
    'movement',
    (await changesOfFlock(changes.db, animalId)).map((it) => ({
      animalId,
      direction: signedHead(it) > 0 ? 'arrival' : 'departure',
      date: it.date,
      notes: flockChangeText(it),
    })),
  );
}
