import { msg } from '@lingui/core/macro';
import type { Day } from '@/core/days';
import { animalLabel, bornAfter, hasLeft, nameAndTag, type Animal } from '@/core/records/animal';
import type { Draft } from '@/core/records/registry';
import { refuse, refusedAs } from '@/core/refusal';
import { descendsFrom, leaveNameOnRecords, youngOf } from '@/store/animals';
import type { Db } from '@/store/connection';
import { saleDepartures } from '@/store/livestock/movements';
import { leaveNameOnProduction } from '@/store/production';
import { getRecord } from '@/store/records';
import type { Changes } from '../changes';
import type { Engine } from '../engine';
import { sweepPhotos } from '../photos';
import { checkBorn } from './born';
import { leaveFlockHistory } from './flocks';
import { groupIdFor } from './groups';
import { checkArrived } from './movements';

const parentSexes = [
  ['motherId', 'female'],
  ['fatherId', 'male'],
] as const;

export async function checkFamily(db: Db, animal: Animal, before: Animal | null) {
  for (const [link, sex] of parentSexes) {
    const parent = await getRecord(db, 'animal', animal[link] ?? '');
    if (parent && (await descendsFrom(db, parent.id, animal.id)))
      refuse(link, msg`This would make an animal its own ancestor.`);
    if (parent && (parent.sex !== sex || parent.species !== animal.species))
      refuse(link, msg`A parent must be of the same species and the right sex.`);
    if (parent && bornAfter(parent.birthDate, animal.birthDate))
      refuse(link, msg`A parent cannot be born after its young.`);

    const young = await youngOf(db, link, animal.id);
    const names = young.slice(0, 5).map(animalLabel).join(', ');
    const changed = (['sex', 'species'] as const).find((it) => before?.[it] !== animal[it]);
    if (names && changed)
      refuse(changed, msg`This cannot change, as the animal is a parent of ${names}.`);
    if (young.some((it) => bornAfter(animal.birthDate, it.birthDate)))
      refuse('birthDate', msg`A parent cannot be born after its young.`);
  }
}

export type AnimalValues = Draft<'animal'> & {
  groupName?: string | null;
  /** A new flock's starting count. */
  head?: number | null;
  /** A new animal's arrival from another holding. */
  arrivedOn?: Day | null;
  holding?: string | null;
  /** Why a sold animal is no longer sold, where its sale has a departure. */
  unsold?: 'cameBack' | 'mistake';
};

async function saveArrival(changes: Changes, animal: Animal, { arrivedOn, holding }: AnimalValues) {
  if (!arrivedOn && !holding?.trim()) return;
  const arrival = { animalId: animal.id, direction: 'arrival', date: arrivedOn, holding } as const;
  await refusedAs({ date: 'arrivedOn' }, async () =>
    checkBorn(changes.db, [await changes.save('movement', arrival)]),
  );
}

/** Keeps the departure of a sale in step with the animal. */
async function followSale(
  changes: Changes,
  departureId: string,
  animal: Animal,
  { unsold }: AnimalValues,
) {
  const { id, status, leftOn } = animal;
  if (status === 'sold' && leftOn) {
    await refusedAs({ date: 'leftOn' }, () => checkArrived(changes, [id], leftOn));
    await changes.patch('movement', [departureId], { date: leftOn });
  }
  if (unsold === 'mistake') await changes.remove('movement', [departureId]);
  if (unsold === 'cameBack')
    await changes.save('movement', { animalId: id, direction: 'arrival', date: changes.today });
}

export const saveAnimal = (engine: Engine, draft: AnimalValues) =>
  engine.write(async (changes) => {
    const before = await getRecord(changes.db, 'animal', draft.id ?? '');
    const [sale] = before?.status === 'sold' ? await saleDepartures(changes.db, [before.id]) : [];
    const leaving = draft.status
      ? { leftOn: hasLeft(draft.status) ? (draft.leftOn ?? changes.today) : null }
      : {};
    const { groupName, head, arrivedOn } = draft;
    const group = groupName === undefined ? {} : { groupId: await groupIdFor(changes, groupName) };
    const animal = await changes.save('animal', { ...draft, ...leaving, ...group });
    if (animal.sex === 'male' && animal.status === 'pregnant')
      refuse('status', msg`A male cannot be pregnant.`);
    await checkFamily(changes.db, animal, before);
    if (sale) await followSale(changes, sale.id, animal, draft);
    if (before) return animal;
    await saveArrival(changes, animal, draft);
    if (animal.isFlock && head !== undefined) {
      const date = arrivedOn ?? changes.today;
      await changes.save('flockChange', { animalId: animal.id, reason: 'counted', date, head });
    }
    return animal;
  });

export async function deleteAnimal(engine: Engine, animal: Animal) {
  await engine.write(async (changes) => {
    if (animal.isFlock) await leaveFlockHistory(changes, animal.id);
    await leaveNameOnRecords(changes.db, animal);
    await leaveNameOnProduction(
      changes.db,
      'animalId',
      animal.id,
      nameAndTag(animal.name, animal.tag),
    );
    await changes.remove('animal', [animal.id]);
  });
  await sweepPhotos(engine);
}
