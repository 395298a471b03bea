import type { Day } from '@/core/days';
import type { Bed } from '@/core/records/bed';
import type { Plant } from '@/core/records/plant';
import type { Draft } from '@/core/records/registry';
import { Refusal } from '@/core/refusal';
import { findBed } from '@/store/beds';
import { plantsStandingIn, wateringsAt } from '@/store/plants';
import { leaveNameOnProduction } from '@/store/production';
import { getRecord } from '@/store/records';
import type { Changes } from '../changes';
import type { Engine, Undo } from '../engine';
import { sweepPhotos } from '../photos';
import { movedTo } from './planned';
import { logWatering } from './watering';

export type PlantValues = Draft<'plant'> & {
  location?: string | null;
  /** For a location that is new. */
  cover?: Bed['cover'] | null;
  lastWateredOn?: Day | null;
  /** Repeat sowings: each is a plant of its own. */
  sowAgainOn?: Day[] | null;
};

/** Another record's refusal belongs beside the field of this form that it came from. */
const beside =
  (field: string) =>
  (error: unknown): never => {
    throw error instanceof Refusal
      ? new Refusal(error.problems.map((it) => ({ ...it, field })))
      : error;
  };

async function putPlant(changes: Changes, values: PlantValues): Promise<Plant> {
  const { location, cover, lastWateredOn, sowAgainOn, ...draft } = values;
  const bed = location?.trim()
    ? ((await findBed(changes.db, location)) ??
      (await changes.save('bed', { name: location, cover }).catch(beside('location'))))
    : null;
  const before = await getRecord(changes.db, 'plant', draft.id ?? '');
  const isMoved = draft.plantedOn && draft.plantedOn !== before?.plantedOn;
  const plant = await changes.save('plant', {
    ...draft,
    ...(isMoved && { planned: (draft.plantedOn ?? '') > changes.today }),
    bedId: bed?.id ?? null,
  });
  if (lastWateredOn)
    await logWatering(changes, [plant.id], { date: lastWateredOn, time: null }).catch(
      beside('lastWateredOn'),
    );
  if (!before && sowAgainOn?.length)
    await changes.saveAll(
      'plant',
      sowAgainOn.map((day) => ({
        ...plant,
        ...movedTo(plant, day),
        id: null,
        photo: null,
        planned: day > changes.today,
      })),
    );
  return plant;
}

export const savePlant = (engine: Engine, values: PlantValues) =>
  engine.write((changes) => putPlant(changes, values));

/** For a plant that one tap adds. */
export const addPlant = (engine: Engine, values: PlantValues): Promise<Undo> =>
  engine.writeUndoable((changes) => putPlant(changes, values));

/** A second tap within the minute is the same watering. */
const waterOnce = (
  engine: Engine,
  plantsOf: (changes: Changes) => Promise<string[]>,
): Promise<Undo> =>
  engine.write(async (changes) => {
    const plantIds = await plantsOf(changes);
    const repeats = await wateringsAt(changes.db, plantIds, changes.today, changes.time);
    const watered = new Set(repeats.map((it) => it.plantId));
    const added = await logWatering(
      changes,
      plantIds.filter((id) => !watered.has(id)),
    );
    const ids = (added.length > 0 ? added : repeats).map((it) => it.id);
    return () => engine.write((later) => later.remove('watering', ids));
  });

export const waterNow = (engine: Engine, plantId: string) =>
  waterOnce(engine, async () => [plantId]);

/** Null is the plants without a location. */
export const waterBed = (engine: Engine, bedId: string | null) =>
  waterOnce(engine, ({ db, today }) => plantsStandingIn(db, bedId, today));

export async function deletePlant(engine: Engine, { id, name }: { id: string; name: string }) {
  await engine.write(async (changes) => {
    await leaveNameOnProduction(changes.db, 'plantId', id, name);
    await changes.remove('plant', [id]);
  });
  await sweepPhotos(engine);
}
