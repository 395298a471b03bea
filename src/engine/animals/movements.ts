import { hasLeft, type Animal } from '@/core/records/animal';
import type { Draft } from '@/core/records/registry';
import { getRecord, getRecords } from '@/store/records';
import type { Engine } from '../engine';
import type { Job } from '../job';
import { needAnimals } from './batch';
import { checkBorn } from './born';

export type MovementValues = Draft<'movement'> & {
  animalIds: string[];
  /** A departure for good, rather than to a show or to grazing. */
  sold?: boolean;
};

/** A sale also marks the animals as sold, and a later arrival brings a sold one back. */
export const moveAnimals = (
  engine: Engine,
  { animalIds, sold, ...draft }: MovementValues,
  job?: Job,
) =>
  engine.writeUndoable(async (changes) => {
    needAnimals(animalIds);
    const animals = await getRecords(changes.db, 'animal', animalIds);
    const movements = await changes.saveAll(
      'movement',
      animals.map((it) => ({ ...draft, id: undefined, animalId: it.id })),
    );
    await checkBorn(changes.db, movements);
    if (!movements[0]) return;
    const { date, direction } = movements[0];
    const idsOf = (test: (it: Animal) => boolean) => animals.filter(test).map((it) => it.id);
    if (direction === 'arrival') {
      const back = idsOf((it) => it.status === 'sold' && it.leftOn !== null && it.leftOn < date);
      await changes.patch('animal', back, { status: 'healthy', leftOn: null });
    } else if (sold) {
      const leaving = idsOf((it) => !hasLeft(it.status));
      await changes.patch('animal', leaving, { status: 'sold', leftOn: date });
    }
  }, job);

/** The date of a sale follows that of its departure. */
export const editMovement = (engine: Engine, draft: Draft<'movement'>) =>
  engine.write(async (changes) => {
    const before = await getRecord(changes.db, 'movement', draft.id ?? '');
    const { animalId, date, direction } = await changes.save('movement', draft);
    const animal = await getRecord(changes.db, 'animal', animalId ?? '');
    if (!animal) return;
    await checkBorn(changes.db, [{ animalId, date }]);
    if (direction === 'departure' && animal.status === 'sold' && animal.leftOn === before?.date)
      await changes.patch('animal', [animal.id], { leftOn: date });
  });
