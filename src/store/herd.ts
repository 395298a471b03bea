import { sql } from 'kysely';
import * as v from 'valibot';
import type { Species } from '@/core/animals/species';
import type { Db } from './connection';
import { localState } from './local-state';
import { labelOf } from './named';
import { listOf } from './records';

/** How a route names the animals that a form is for. One of these is given. */
export type Who = {
  animalId?: string;
  groupId?: string;
  /** The key under which ticked animals were stored: thousands of ids fit no address. */
  selection?: string;
  /** The `refId` of a task, which stands for every animal on that row of Today. */
  after?: string;
};

export const lastSelection = localState(
  'selection',
  v.object({ key: v.string(), ids: v.array(v.string()) }),
);

export interface Animals {
  /** In the order of their names. */
  ids: string[];
  species: Species[];
  /** The name, if there is just one animal. */
  label: string | null;
}

async function idsOf(db: Db, { animalId, groupId, selection, after }: Who): Promise<string[]> {
  if (selection) {
    const stored = await lastSelection.read(db);
    return stored?.key === selection ? stored.ids : [];
  }
  if (after) {
    const { rows } = await sql<{ id: string }>`
      select member.animalId as id from task join task member using (showOn, time, kind, batchKey)
      where task.refId = ${after}
      union select animalId from healthEvent where id = ${after}`.execute(db);
    if (rows.length > 0) return rows.map((it) => it.id);
  }
  if (!groupId) return animalId ? [animalId] : [];
  const members = await db
    .selectFrom('animal')
    .select('id')
    .where('groupId', '=', groupId)
    .where('status', 'not in', ['sold', 'deceased'])
    .execute();
  return members.map((it) => it.id);
}

export async function describeAnimals(db: Db, ids: readonly string[]): Promise<Animals> {
  const rows = await db
    .selectFrom('animal')
    .select(['id', 'species'])
    .where('id', 'in', listOf(ids))
    .orderBy('sortKey')
    .orderBy('id')
    .execute();
  return {
    ids: rows.map((it) => it.id),
    species: [...new Set(rows.map((it) => it.species))],
    label: rows.length === 1 ? await labelOf(db, 'animal', rows[0]?.id ?? '') : null,
  };
}

export const readAnimals = async (db: Db, who: Who) => describeAnimals(db, await idsOf(db, who));

/** Kinds of which one form saves a record for each of several animals. */
export type BatchKind = 'healthEvent' | 'feeding' | 'vetVisit' | 'breeding';

/** One animal's record in a batch. */
export interface Member {
  id: string;
  animalId: string;
}

/** The records that were entered together. Those of deleted animals are history, and left out. */
export async function batchMembers(db: Db, kind: BatchKind, batchId: string): Promise<Member[]> {
  const { rows } = await sql<Member>`
    select id, animalId from ${sql.table(kind)}
    where batchId = ${batchId} and animalId is not null`.execute(db);
  return rows;
}
