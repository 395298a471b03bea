import type { Day } from '@/core/days';
import type { Animal } from '@/core/records/animal';
import { breedingTypes, type Breeding } from '@/core/records/breeding';
import type { Draft } from '@/core/records/registry';
import { refusedAs } from '@/core/refusal';
import { youngOf } from '@/store/animals';
import { clutchIdsOf } from '@/store/breeding';
import { hatchedOn } from '@/store/livestock/flocks';
import { getRecord, getRecords } from '@/store/records';
import { checkFamily } from '../animals/actions';
import { checkCount } from '../animals/flocks';
import type { Changes } from '../changes';
import { markTasks, unmarkTasks } from '../tasks/marks';
import { addLitter } from './birth';
import { followPregnancy } from './steps';

async function followInYoung(
  changes: Changes,
  dam: Animal,
  before: Draft<'breeding'>,
  birth: Breeding,
) {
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
  const missing = (birth.count ?? 0) - Math.max(before.count ?? 0, litter.length);
  if (missing > 0) await addLitter(changes, dam, birth, missing);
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

const reopenHatch = async (changes: Changes, animalId: string, doneOn: Day) =>
  unmarkTasks(changes, 'hatch', await clutchIdsOf(changes.db, animalId), doneOn);

/** A corrected birth corrects what it made: its young, or the flock's gain. No animal is deleted. */
export async function followBirth(changes: Changes, before: Draft<'breeding'>, birth: Breeding) {
  const dam = await getRecord(changes.db, 'animal', birth.animalId);
  if (!dam) return;
  const fields = {
    birthDate: 'date',
    motherId: 'date',
    fatherId: 'sireId',
    leftOn: 'date',
    head: 'count',
  };
  await refusedAs(fields, () =>
    dam.isFlock
      ? followInFlock(changes, before, birth)
      : followInYoung(changes, dam, before, birth),
  );
  const clutches = await reopenHatch(changes, dam.id, before.date ?? birth.date);
  await markTasks(changes, clutches, { doneOn: birth.date });
}

/** Deletes steps of one type, with the status, the flock's gain and the closed hatch that they made. */
export async function removeSteps(changes: Changes, ids: string[]): Promise<void> {
  const steps = await getRecords(changes.db, 'breeding', ids);
  await changes.remove('breeding', ids);
  for (const birth of steps.filter((it) => it.type === 'birth')) {
    await followInFlock(changes, birth, { ...birth, count: 0 });
    await reopenHatch(changes, birth.animalId, birth.date);
  }
  const wasCheck = steps[0]?.type === 'pregnant';
  await followPregnancy(
    changes,
    steps.map((it) => it.animalId),
    wasCheck ? [null, ...breedingTypes.filter((it) => it !== 'pregnant')] : [],
  );
}
