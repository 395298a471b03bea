import { CompiledQuery, sql, type RawBuilder } from 'kysely';
import { fieldsOf, kindOf, type Entry, type KindName } from '@/core/records/registry';
import type { Db } from './connection';

/** Any number of values as one parameter: `where('id', 'in', listOf(ids))`. */
export const listOf = <Value extends string>(values: readonly Value[]): RawBuilder<Value> =>
  sql`(select value from json_each(${JSON.stringify(values)}))`;

const selectFields = (kind: KindName) => {
  const columns = fieldsOf(kind).map(([name]) => name);
  return sql.raw(`select ${columns.join(', ')} from ${kind}`);
};

export async function getRecords<Name extends KindName>(
  db: Db,
  kind: Name,
  ids: readonly string[],
): Promise<Entry<Name>[]> {
  if (!ids.some(Boolean)) return [];
  const query = sql<Entry<Name>>`${selectFields(kind)} where id in ${listOf(ids)}`;
  return (await query.execute(db)).rows;
}

export async function getRecord<Name extends KindName>(
  db: Db,
  kind: Name,
  id: string,
): Promise<Entry<Name> | null> {
  return (await getRecords(db, kind, [id]))[0] ?? null;
}

/** A whole table, a page at a time and oldest first, for backup and export. */
export async function* allRecords<Name extends KindName>(
  db: Db,
  kind: Name,
  pageSize = 2000,
): AsyncGenerator<Entry<Name>[]> {
  for (let after = ''; ;) {
    const query = sql<Entry<Name>>`
      ${selectFields(kind)} where id > ${after} order by id limit ${pageSize}`;
    const { rows } = await query.execute(db);
    const last = rows.at(-1);
    if (!last) return;
    yield rows;
    after = last.id;
  }
}

/** Inserts or updates valid records by id, all in one statement. */
export async function putRecords<Name extends KindName>(
  db: Db,
  kind: Name,
  entries: Entry<Name>[],
): Promise<void> {
  const { keys } = kindOf(kind);
  const [first] = entries;
  if (!first) return;
  const fields = fieldsOf(kind).map(([name]) => name as keyof Entry<Name> & string);
  const columns = [...fields, ...Object.keys(keys?.(first) ?? {})];
  const rows = entries.map((entry) => [
    ...fields.map((name) => entry[name]),
    ...Object.values(keys?.(entry) ?? {}),
  ]);
  const updates = columns.filter((name) => name !== 'id').map((it) => `${it} = excluded.${it}`);
  await db.executeQuery(
    CompiledQuery.raw(
      `insert into ${kind} (${columns.join(', ')})
       select ${columns.map((_, index) => `value ->> ${index}`).join(', ')} from json_each(?)
       where true on conflict (id) do update set ${updates.join(', ')}`,
      [JSON.stringify(rows)],
    ),
  );
}

export async function deleteRecords(db: Db, kind: KindName, ids: readonly string[]): Promise<void> {
  if (ids.length === 0) return;
  await sql`delete from ${sql.table(kind)} where id in ${listOf(ids)}`.execute(db);
}
