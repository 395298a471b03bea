import { sql } from 'kysely';
import { fieldsOf, kindNames } from '@/core/records/registry';
import type { Db } from './connection';

export const photoKinds = kindNames.filter((kind) =>
  fieldsOf(kind).some(([, field]) => field.type === 'photo'),
);

export async function photosInUse(db: Db): Promise<string[]> {
  const selects = photoKinds.map((kind) => `select photo from ${kind} where photo is not null`);
  const { rows } = await sql.raw<{ photo: string }>(selects.join(' union ')).execute(db);
  return rows.map((row) => row.photo);
}
