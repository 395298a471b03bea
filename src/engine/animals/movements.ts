import { msg } from '@lingui/core/macro';
import type { Day } from '@/core/days';
import { animalLabel, hasLeft, type Animal } from '@/core/records/animal';
import type { Draft } from '@/core/records/registry';
import { refuse } from '@/core/refusal';
import type { Db } from '@/store/connection';
import { firstArrivedAfter, saleDepartures } from '@/store/livestock/movements';
import { getRecord, getRecords } from '@/store/records';
import type { Changes } from '../changes';
import type { Engine } from '../engine';
import type { Job } from '../job';
import { needAnimals } from './batch';
import { checkBorn } from './born';

export type MovementValues = Draft<'movement'> & {
  animalIds: string[];
  /** A departure for good, rather than to a show or to grazing. */
  sold?: boolean;
};

const ON_THE_FARM = { status: 'healthy', leftOn: null } as const;

/** A sale cannot come before the animal's last arrival. */
export async function checkArrived({ db }: Changes, animalIds: string[], date: Day) {
  const late = await firstArrivedAfter(db, animalIds, date);
  const name = late && animalLabel(late);
  if (name) refuse('date', msg`${name} arrived after this date.`);
}

/** A sale that was only a status becomes a departure, so that the register keeps it. */
async function bringBack(changes: Changes, animals: Animal[]) {
  const ids = animals.map((it) => it.id);
  const logged = new Set((await saleDepartures(changes.db, ids)).map((it) => it.animalId));
  await changes.saveAll(
    'movement',
    animals
      .filter((it) => !logged.has(it.id))
      .map((it) => ({ animalId: it.id, direction: 'departure', date: it.leftOn })),
  );
  await changes.patch('animal', ids, ON_THE_FARM);
}

/** A sale also marks the animals as sold, and an arrival since brings a sold one back. */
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
    changes.job = job?.part(0.5, 1);
    if (direction === 'arrival') {
      const isBack = (it: Animal) =>
        it.status === 'sold' && it.leftOn !== null && it.leftOn <= date;
      await bringBack(changes, animals.filter(isBack));
    } else if (sold) {
      const leaving = animals.filter((it) => !hasLeft(it.status)).map((it) => it.id);
      await checkArrived(changes, leaving, date);
      await changes.patch('animal', leaving, { status: 'sold', leftOn: date });
    }
  }, job?.part(0, 0.5));

/** The animal that this movement is the sale of, if it is one. */
export async function animalSoldBy(db: Db, movementId: string) {
  const animalId = (await getRecord(db, 'movement', movementId))?.animalId;
  const sales = animalId ? await saleDepartures(db, [animalId]) : [];
  return sales.find((it) => it.id === movementId)?.animalId;
}

/** Whether the keeper says that an animal is sold, once one of its movements is corrected. */
export interface Standing {
  animalId: string;
  soldOn: Day | null;
}

const setStanding = (changes: Changes, { animalId, soldOn }: Standing) =>
  changes.patch('animal', [animalId], soldOn ? { status: 'sold', leftOn: soldOn } : ON_THE_FARM);

/** A sale follows its departure. */
export const editMovement = (engine: Engine, draft: Draft<'movement'>, standing?: Standing) =>
  engine.write(async (changes) => {
    const soldId = await animalSoldBy(changes.db, draft.id ?? '');
    const movement = await changes.save('movement', draft);
    await checkBorn(changes.db, [movement]);
    if (standing) await setStanding(changes, standing);
    if (!soldId) return;
    const isSale = movement.direction === 'departure';
    if (isSale) await checkArrived(changes, [soldId], movement.date);
    await setStanding(changes, { animalId: soldId, soldOn: isSale ? movement.date : null });
  });

export const deleteMovement = (engine: Engine, id: string, standing?: Standing) =>
  engine.write(async (changes) => {
    await changes.remove('movement', [id]);
    if (standing) await setStanding(changes, standing);
  });
