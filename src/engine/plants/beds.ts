import { msg } from '@lingui/core/macro';
import type { Bed } from '@/core/records/bed';
import type { Draft } from '@/core/records/registry';
import { refuse, refusedAs } from '@/core/refusal';
import { findBed, recordsOfBed } from '@/store/beds';
import type { Changes } from '../changes';
import type { Engine } from '../engine';

export interface Place {
  location?: string | null;
  /** For a location that is new. */
  cover?: Bed['cover'] | null;
}

/** The id of the bed of that name, which is added if need be. Null for no name. */
export async function bedNamed(changes: Changes, { location, cover }: Place) {
  if (!location?.trim()) return null;
  const add = () => changes.save('bed', { name: location, cover });
  return ((await findBed(changes.db, location)) ?? (await refusedAs({ name: 'location' }, add))).id;
}

/** Plants find their bed by its name, so no two may share one. */
export const saveBed = (engine: Engine, draft: Draft<'bed'>) =>
  engine.write(async (changes) => {
    const namesake = draft.name ? await findBed(changes.db, draft.name) : undefined;
    if (namesake && namesake.id !== draft.id) refuse('name', msg`Another location has this name.`);
    return changes.save('bed', draft);
  });

/** The bed takes the other's name and cover, and its plants, history and tasks. */
export const mergeBeds = (engine: Engine, id: string, other: Bed) =>
  engine.write(async (changes) => {
    const { plants, moves, tasks } = await recordsOfBed(changes.db, other.id);
    await changes.patch('plant', plants, { bedId: id });
    await changes.patch('plantMove', moves, { fromBedId: id });
    await changes.patch('customTask', tasks, { bedId: id });
    await changes.remove('bed', [other.id]);
    await changes.save('bed', { ...other, id });
  });
