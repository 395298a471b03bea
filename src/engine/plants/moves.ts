import { msg } from '@lingui/core/macro';
import type { Day } from '@/core/days';
import type { Plant } from '@/core/records/plant';
import type { Draft } from '@/core/records/registry';
import { refuse } from '@/core/refusal';
import { getRecord } from '@/store/records';
import { moveDaysOf } from '@/store/stays';
import type { Changes } from '../changes';
import type { Engine } from '../engine';
import { bedNamed, type Place } from './beds';

const outOfOrder = msg`Planting, moves and archiving must be dated in that order.`;

/** A plan may be given up before its day. */
export async function checkStays({ db }: Changes, plant: Plant): Promise<void> {
  const moves = [...(await moveDaysOf(db, plant.id)).values()];
  const cameOn = moves.at(-1) ?? (plant.planned ? '' : plant.plantedOn);
  if (moves.some((day) => day < plant.plantedOn)) refuse('plantedOn', outOfOrder);
  if (plant.archivedOn && plant.archivedOn < cameOn) refuse('archivedOn', outOfOrder);
}

/** A move keeps its place among the plant's others, and a new one comes last. */
export async function putMove(changes: Changes, plant: Plant, draft: Draft<'plantMove'>) {
  const moves = await moveDaysOf(changes.db, plant.id);
  const { id, date } = await changes.save('plantMove', { ...draft, plantId: plant.id });
  const days = [plant.plantedOn, ...moves.set(id, date).values(), plant.archivedOn ?? date];
  const at = [...moves.keys()].indexOf(id) + 1;
  const [before, after] = [days[at - 1], days[at + 1]] as [Day, Day];
  if (date < before || date > after) refuse('date', outOfOrder);
}

/** With a place it is a new move, and without one a correction of its date. */
export const saveMove = (
  engine: Engine,
  { location, cover, ...draft }: Draft<'plantMove'> & Place,
) =>
  engine.write(async (changes) => {
    const plant = await getRecord(changes.db, 'plant', draft.plantId ?? '');
    if (!plant) return;
    if (location === undefined) return putMove(changes, plant, draft);
    const bedId = await bedNamed(changes, { location, cover });
    if (bedId === plant.bedId) refuse('location', msg`Choose another location.`);
    await putMove(changes, plant, { ...draft, fromBedId: plant.bedId });
    await changes.patch('plant', [plant.id], { bedId, planned: false });
  });

/** The plant then stayed where it was, until its next move or to this day. */
export const deleteMove = (engine: Engine, id: string) =>
  engine.write(async (changes) => {
    const move = await getRecord(changes.db, 'plantMove', id);
    if (!move) return;
    const { plantId, fromBedId } = move;
    const ids = [...(await moveDaysOf(changes.db, plantId)).keys()];
    const nextId = ids[ids.indexOf(id) + 1];
    await changes.remove('plantMove', [id]);
    if (nextId) await changes.patch('plantMove', [nextId], { fromBedId });
    else await changes.patch('plant', [plantId], { bedId: fromBedId });
  });
