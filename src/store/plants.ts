import { fold } from '@/core/text';
import type { Db } from './connection';

export const findBed = (db: Db, name: string) =>
  db.selectFrom('bed').select('id').where('nameKey', '=', fold(name)).executeTakeFirst();

export async function readPlant(db: Db, id: string) {
  const plant = await db
    .selectFrom('plant')
    .leftJoin('bed', 'bed.id', 'plant.bedId')
    .leftJoin('task', (on) => on.onRef('task.refId', '=', 'plant.id').on('task.kind', '=', 'water'))
    .selectAll('plant')
    .select(['bed.name as location', 'task.dueOn as waterOn'])
    .where('plant.id', '=', id)
    .executeTakeFirst();
  return plant ?? null;
}
