import { msg } from '@lingui/core/macro';
import { animalLabel, type Animal } from '@/core/records/animal';
import type { Breeding } from '@/core/records/breeding';
import { required } from '@/core/records/field';
import type { Draft } from '@/core/records/registry';
import { Refusal, refuse } from '@/core/refusal';
import { youngOf } from '@/store/animals';
import { listExpected } from '@/store/breeding';
import { getRecord } from '@/store/records';
import { checkFamily } from '../animals/actions';
import { checkBorn } from '../animals/born';
import type { Changes } from '../changes';
import type { Engine } from '../engine';
import { markTasks } from '../tasks/marks';
import { settleSteps } from './steps';

export const LARGEST_LITTER = 30;

export type Young = Pick<Draft<'animal'>, 'name' | 'tag' | 'sex'>;

export type BirthValues = Draft<'breeding'> & {
  /** The first `count` of them are created. A flock's hatch adds to its head count instead. */
  young?: Young[];
  /** The clutch that hatched. Without it, the one that is due first. */
  clutch?: { id: string; dueOn: string };
};

/** For young that have neither name nor tag yet, numbered on from the dam's `earlier` of that year. */
export function youngLabel(
  dam: Animal,
  earlier: Pick<Animal, 'birthDate'>[],
  date: string,
  index: number,
) {
  const year = date.slice(0, 4);
  const number = earlier.filter((it) => it.birthDate?.startsWith(year)).length + index + 1;
  return `${animalLabel(dam).slice(0, 30)} ${year}-${number}`;
}

async function addYoung(changes: Changes, draft: Draft<'animal'>, index: number) {
  const formFields: Record<string, string> = { motherId: 'date', fatherId: 'sireId' };
  try {
    await checkFamily(changes.db, await changes.save('animal', draft), null);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    throw new Refusal(
      error.problems.map((it) => ({
        ...it,
        field: formFields[it.field] ?? `young.${index}.${it.field}`,
      })),
    );
  }
}

/** Creates `count` young of a birth. */
export async function addLitter(
  changes: Changes,
  dam: Animal,
  { date, sireId }: Breeding,
  count: number,
  young: Young[] = [],
) {
  const limit = LARGEST_LITTER;
  if (count > limit) refuse('count', msg`Enter at most ${limit}, or keep the young as a flock.`);
  if (dam.sex !== 'female') await changes.patch('animal', [dam.id], { sex: 'female' });
  const sire = await getRecord(changes.db, 'animal', sireId ?? '');
  const inherited = {
    species: dam.species,
    breed: sire?.breed && sire.breed !== dam.breed ? null : dam.breed,
    birthDate: date,
    motherId: dam.id,
    fatherId: sireId,
  };
  const earlier = await youngOf(changes.db, 'motherId', dam.id);
  for (let index = 0; index < count; index++) {
    const { name, tag, sex } = young[index] ?? {};
    const label = name?.trim() || (tag?.trim() ? null : youngLabel(dam, earlier, date, index));
    await addYoung(changes, { ...inherited, name: label, tag, sex }, index);
  }
}

export const recordBirth = (engine: Engine, { young, clutch, ...draft }: BirthValues) =>
  engine.writeUndoable(async (changes) => {
    const step = await changes.save('breeding', { ...draft, type: 'birth' });
    const { date, count, animalId } = step;
    const dam = await getRecord(changes.db, 'animal', animalId);
    if (count === null || !dam) refuse('count', required);
    await checkBorn(changes.db, [step]);
    await settleSteps(changes, [step]);
    const expected = await listExpected(changes.db, { today: changes.today, animalId });
    const hatched = clutch ?? expected.find((it) => it.kind === 'hatch');
    if (hatched)
      await markTasks(changes, [{ kind: 'hatch', refId: hatched.id, dueOn: hatched.dueOn }], {
        doneOn: date,
      });
    if (count === 0) return;
    return dam.isFlock
      ? changes.save('flockChange', { animalId, date, reason: 'hatched', head: count })
      : addLitter(changes, dam, step, count, young);
  });
