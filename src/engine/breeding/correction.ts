import type { Breeding } from '@/core/records/breeding';
import type { Draft } from '@/core/records/registry';
import { refusedAs } from '@/core/refusal';
import { youngOf } from '@/store/animals';
import { hatchedOn } from '@/store/livestock/flocks';
import { getRecord } from '@/store/records';
import { checkFamily } from '../animals/actions';
import { checkCount } from '../animals/flocks';
import type { Changes } from '../changes';

async function followInYoung(changes: Changes, before: Draft<'breeding'>, birth: Breeding) {
  const litter = (await youngOf(changes.db, 'motherId', birth.animalId))
    .filter((it) => it.birthDate === before.date)
    .map(({ id, fatherId }) => ({
      id,
      birthDate: birth.date,
      // A father that was set on the animal itself stays.
      fatherId: fatherId === before.sireId ? birth.sireId : fatherId,
    }));
  for (const young of await changes.saveAll('animal', litter))
    await checkFamily(changes.db, young, young);
}

async function followInFlock(changes: Changes, before: Draft<'breeding'>, birth: Breeding) {
  const { animalId, date, count } = birth;
  const id = await hatchedOn(changes.db, animalId, before.date ?? '', before.count ?? 0);
  if (!id && before.count) return;
  if (count)
    await changes.save('flockChange', { id, animalId, date, reason: 'hatched', head: count });
  else if (id) await changes.remove('flockChange', [id]);
  await checkCount(changes, animalId);
}

/** A corrected birth corrects what it made: the young's birth date and father, or the flock's gain. */
export async function followBirth(changes: Changes, before: Draft<'breeding'>, birth: Breeding) {
  const dam = await getRecord(changes.db, 'animal', birth.animalId);
  const fields = {
    birthDate: 'date',
    motherId: 'date',
    fatherId: 'sireId',
    leftOn: 'date',
    head: 'count',
  };
  await refusedAs(fields, () =>
    (dam?.isFlock ? followInFlock : followInYoung)(changes, before, birth),
  );
}
