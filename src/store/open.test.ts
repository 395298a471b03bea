import { sql } from 'kysely';
import { fieldsOf, kindNames, kinds } from '@/core/records/registry';
import { fakeSqlite } from '@/device/sqlite/fake';
import { DERIVED_MARK } from './derived/projection';
import { NewerDatabaseError, openStore } from './open';

const rowsOf = async (db, query) => (await sql.raw(query).execute(db)).rows;

test('the registry and the database name the same tables', async () => {
  const db = await openStore(await fakeSqlite().open('farm.db'));
  const tables = await rowsOf(
    db,
    `select name from sqlite_schema where type = 'table' and not instr(sql, '${DERIVED_MARK}')`,
  );
  expect(tables.map((it) => it.name).sort()).toEqual(
    [...kindNames, 'setting', 'localState'].sort(),
  );
});

test.each(kindNames)('%s has the columns and links that it declares', async (kind) => {
  const db = await openStore(await fakeSqlite().open('farm.db'));
  const fields = fieldsOf(kind);
  const keys = Object.keys(
    kinds[kind].keys?.(Object.fromEntries(fields.map(([it]) => [it, 'a']))) ?? {},
  );
  const columns = await rowsOf(db, `pragma table_info(${kind})`);
  expect(
    columns
      .filter((it) => !keys.includes(it.name))
      .map((it) => [it.name, !it.notnull])
      .sort(),
  ).toEqual(fields.map(([name, field]) => [name, field.optional === true]).sort());
  expect(columns.map((it) => it.name)).toEqual(expect.arrayContaining(keys));
  const links = await rowsOf(db, `pragma foreign_key_list(${kind})`);
  expect(links.map((it) => [it.from, it.table]).sort()).toEqual(
    fields.flatMap(([name, field]) => (field.target ? [[name, field.target]] : [])).sort(),
  );
});

test('a database from a newer release is refused and left as it is', async () => {
  const connection = await fakeSqlite().open('farm.db');
  await connection.script('pragma user_version = 999');
  await expect(openStore(connection)).rejects.toThrow(NewerDatabaseError);
  expect((await connection.run('select name from sqlite_schema', [])).rows).toEqual([]);
});
