import { sql } from 'kysely';
import type { Entry } from '@/core/records/registry';
import type { Db } from './connection';
import { beyond, PAGE_SIZE } from './page';

const logs = {
  vetVisit: { owner: 'animalId', order: ['date', 'id'] },
  flockChange: { owner: 'animalId', order: ['date', 'id'] },
  feeding: { owner: 'animalId', order: ['id'] },
};

/** A read of one animal's records of a kind, latest first. */
const logOf =
  <Name extends keyof typeof logs>(kind: Name) =>
  async (db: Db, ownerId: string, after?: Entry<Name>): Promise<Entry<Name>[]> => {
    const { owner, order } = logs[kind];
    const rest =
      after &&
      beyond(
        order,
        order.map((it) => after[it as keyof Entry<Name>]),
        'desc',
      );
    const query = sql<Entry<Name>>`
      select * from ${sql.table(kind)} where ${sql.ref(owner)} = ${ownerId} and ${rest ?? true}
      order by ${sql.raw(order.join(' desc, '))} desc limit ${PAGE_SIZE}`;
    return (await query.execute(db)).rows;
  };

export const listVetVisits = logOf('vetVisit');
export const listFeedings = logOf('feeding');
export const listFlockChanges = logOf('flockChange');
