import type { Day } from '@/core/days';
import type { Plant } from '@/core/records/plant';
import type { Draft } from '@/core/records/registry';
import { refusedAs } from '@/core/refusal';
import { plantsStandingIn, wateringsAt } from '@/store/plants';
import { leaveNameOnProduction } from '@/store/production';
import { getRecord } from '@/store/records';
import type { Changes } from '../changes';
import type { Engine, Undo } from '../engine';
import { sweepPhotos } from '../photos';
import { bedNamed, type Place } from './beds';
import { checkStays, putMove } from './moves';
import { movedTo } from './planned';
import { logWatering } from './watering';

export type PlantValues = Draft<'plant'> &
  Place & {
    /** The plant went to its new location today, and the old one keeps it in its history. */
    hasMoved?: boolean;
    lastWateredOn?: Day | null;
    /** Repeat sowings: each is a plant of its own. */
    sowAgainOn?: Day[] | null;
  };

async function putPlant(changes: Changes, values: PlantValues): Promise<Plant> {
  const { location, cover, hasMoved, lastWateredOn, sowAgainOn, ...draft } = values;
  const before = await getRecord(changes.db, 'plant', draft.id ?? '');
  const isRedated = draft.plantedOn && draft.plantedOn !== before?.plantedOn;
  const plant = await changes.save('plant', {
    ...draft,
    ...(isRedated && { planned: (draft.plantedOn ?? '') > changes.today }),
    bedId: await bedNamed(changes, { location, cover }),
  });
  if (hasMoved)
    await refusedAs({ date: 'plantedOn' }, () =>
      putMove(changes, plant, { date: changes.today, fromBedId: before?.bedId }),
    );
  if (before && (isRedated || plant.archivedOn !== before.archivedOn))
    await checkStays(changes, plant);
  if (lastWateredOn)
    await refusedAs({ date: 'lastWateredOn' }, () =>
      logWatering(changes, [plant.id], { date: lastWateredOn, time: null }),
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
