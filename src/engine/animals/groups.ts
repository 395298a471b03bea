import { msg } from '@lingui/core/macro';
import type { Draft } from '@/core/records/registry';
import { refuse, refusedAs } from '@/core/refusal';
import { groupNamed, leaveGroupNameOnProduction } from '@/store/livestock/groups';
import { getRecord } from '@/store/records';
import type { Changes } from '../changes';
import type { Engine } from '../engine';
import type { Job } from '../job';
import { needAnimals } from './batch';

/** The group of this name, which is made if there is none. No name is no group. */
export async function groupIdFor(changes: Changes, name: string | null): Promise<string | null> {
  if (!name?.trim()) return null;
  const add = () => changes.save('animalGroup', { name });
  return ((await groupNamed(changes.db, name)) ?? (await refusedAs({ name: 'groupName' }, add))).id;
}

export const moveToGroup = (
  engine: Engine,
  animalIds: string[],
  groupName: string | null,
  job?: Job,
) =>
  engine.writeUndoable(async (changes) => {
    needAnimals(animalIds);
    await changes.patch('animal', animalIds, { groupId: await groupIdFor(changes, groupName) });
  }, job);

export const saveGroup = (engine: Engine, draft: Draft<'animalGroup'>) =>
  engine.write(async (changes) => {
    const twin = await groupNamed(changes.db, draft.name ?? '');
    if (twin && twin.id !== draft.id) refuse('name', msg`Another group has this name.`);
    return changes.save('animalGroup', draft);
  });

/** Its animals stay, in no group, and its production stays under its name. */
export const deleteGroup = (engine: Engine, id: string) =>
  engine.write(async (changes) => {
    const group = await getRecord(changes.db, 'animalGroup', id);
    if (group) await leaveGroupNameOnProduction(changes.db, id, group.name);
    await changes.remove('animalGroup', [id]);
  });
