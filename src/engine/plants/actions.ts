import type { Draft } from '@/core/records/registry';
import { Refusal } from '@/core/refusal';
import { listWaterings } from '@/store/logs';
import { findBed } from '@/store/plants';
import { leaveNameOnProduction } from '@/store/production';
import type { Engine, Undo } from '../engine';
import { sweepPhotos } from '../photos';
import { logWatering } from './watering';

export type PlantValues = Draft<'plant'> & {
  location?: string | null;
  lastWateredOn?: string | null;
};

/** Another record's refusal belongs beside the field of this form that it came from. */
const beside =
  (field: string) =>
  (error: unknown): never => {
    throw error instanceof Refusal
      ? new Refusal(error.problems.map((it) => ({ ...it, field })))
      : error;
  };

export const savePlant = (engine: Engine, { location, lastWateredOn, ...draft }: PlantValues) =>
  engine.write(async (changes) => {
    const bed = location?.trim()
      ? ((await findBed(changes.db, location)) ??
        (await changes.save('bed', { name: location }).catch(beside('location'))))
      : null;
    const plant = await changes.save('plant', { ...draft, bedId: bed?.id ?? null });
    if (lastWateredOn)
      await logWatering(changes, [plant.id], { date: lastWateredOn, time: null }).catch(
        beside('lastWateredOn'),
      );
    return plant;
  });

/** A second tap within the minute is the same watering. */
export const waterNow = (engine: Engine, plantId: string): Promise<Undo> =>
  engine.write(async (changes) => {
    const [last] = await listWaterings(changes.db, plantId);
    const isRepeat = last?.date === changes.today && last.time === changes.time;
    const ids = (isRepeat ? [last] : await logWatering(changes, [plantId])).map((it) => it.id);
    return () => engine.write((later) => later.remove('watering', ids));
  });

export async function deletePlant(engine: Engine, { id, name }: { id: string; name: string }) {
  await engine.write(async (changes) => {
    await leaveNameOnProduction(changes.db, 'plantId', id, name);
    await changes.remove('plant', [id]);
  });
  await sweepPhotos(engine);
}
