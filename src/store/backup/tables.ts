import { CompiledQuery, sql } from 'kysely';
import { runAll, type Db } from '../connection';
import { DERIVED_MARK } from '../derived/projection';
import { jsonPages } from './pages';

export interface StoredTable {
  name: string;
  columns: { name: string; type: string; pk: number }[];
}

/**
 * Every table that holds what users entered, parents first. It asks the database and not the
 * registry, so it also serves one that is about to be migrated.
 */
export async function storedTables(db: Db): Promise<StoredTable[]> {
  const { rows } = await sql<{ name: string; columns: string }>`
    select name, (
      select json_group_array(json_object('name', name, 'type', lower(type), 'pk', pk))
      from pragma_table_info(listed.name)) as columns
    from sqlite_schema listed
    where type = 'table' and name <> 'localState' and name not glob 'sqlite_*'
      and not instr(sql, ${DERIVED_MARK})
    order by rowid`.execute(db);
  return rows.map(({ name, columns }) => ({ name, columns: JSON.parse(columns) }));
}

export function tablePages(db: Db, { name, columns }: StoredTable) {
  const [key, ...more] = columns.filter((it) => it.pk > 0);
  if (key?.type !== 'text' || more.length > 0) throw new Error(`${name} needs one text key`);
  const values = columns.map((it) => ({ sql: `it.${it.name}`, real: it.type === 'real' }));
  return jsonPages(db, { table: name, key: key.name, values });
}

/** The names of the photos that records use, in a database of any version. */
export async function photoNamesIn(db: Db, tables: StoredTable[]): Promise<string[]> {
  const selects = tables
    .filter(({ columns }) => columns.some((it) => it.name === 'photo'))
    .map(({ name }) => `select photo from ${name} where photo is not null`);
  const { rows } = await sql.raw<{ photo: string }>(selects.join(' union ')).execute(db);
  return rows.map((row) => row.photo);
}

/**
 * Fills an empty table from pages of JSON rows. Its indexes are built afterwards, which takes the
 * same time a row at any size. A table that links to itself needs them while it fills.
 */
export async function loadTable(
  db: Db,
  name: string,
  columns: string[],
  pages: AsyncIterable<string>,
  onIndex: (done: number, total: number) => Promise<void>,
): Promise<void> {
  const { rows: indexes } = await sql<{ name: string; sql: string }>`
    select name, sql from sqlite_schema
    where type = 'index' and tbl_name = ${name} and sql is not null
      and not exists (select 1 from pragma_foreign_key_list(${name}) where "table" = ${name})
  `.execute(db);
  await runAll(
    db,
    indexes.map((it) => `drop index ${it.name}`),
  );
  // Parsing each row once, to SQLite's binary JSON, halves the time.
  const insert = `with page as materialized (select jsonb(value) as line from json_each(?))
    insert into ${name} (${columns.join(', ')})
    select ${columns.map((_, index) => `line ->> ${index}`).join(', ')} from page`;
  // SQLite has a thread of its own, and stores one page while the next is unpacked.
  let storing: Promise<unknown> | undefined;
  try {
    for await (const json of pages) {
      await storing;
      storing = db.executeQuery(CompiledQuery.raw(insert, [json]));
      storing.catch(() => {});
    }
  } finally {
    await storing;
  }
  for (const [done, index] of indexes.entries()) {
    await runAll(db, [index.sql]);
    await onIndex(done + 1, indexes.length);
  }
}
