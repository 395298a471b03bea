import {
  CompiledQuery,
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Driver,
} from 'kysely';
import { fieldsOf, kindNames } from '@/core/records/registry';
import type { SqlConnection, SqlValue } from '@/core/sql-connection';
import type { Tables } from './tables';

export type Db = Kysely<Tables>;

const flags = new Set(
  kindNames.flatMap(fieldsOf).flatMap(([name, field]) => (field.type === 'flag' ? [name] : [])),
);

/** SQLite has no booleans: a column that bears a flag's name comes back as one. */
function restoreFlags(rows: Record<string, unknown>[]) {
  for (const name of Object.keys(rows[0] ?? {}).filter((column) => flags.has(column))) {
    for (const row of rows) if (row[name] !== null) row[name] = row[name] === 1;
  }
}

/** In place of a query's parameters, it marks SQL of several statements. */
const SCRIPT = Symbol();

/** One connection behind a mutex. Inside a transaction use its own handle, or it waits on itself. */
function createDriver(sqlite: SqlConnection): Driver {
  const connection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery) {
      if (parameters[0] === SCRIPT) return sqlite.script(sql).then(() => ({ rows: [] }));
      const values = parameters.map((it) => (typeof it === 'boolean' ? Number(it) : it));
      const { rows, changes } = await sqlite.run(sql, values as SqlValue[]);
      restoreFlags(rows);
      return { rows: rows as Row[], numAffectedRows: BigInt(changes) };
    },
    streamQuery() {
      throw new Error('Page by key instead of streaming');
    },
  };
  const command = async (sql: string) =>
    void (await connection.executeQuery(CompiledQuery.raw(sql)));
  let queue = Promise.resolve();
  let release = () => {};

  return {
    init: async () => {},
    acquireConnection: () =>
      new Promise((grant) => {
        queue = queue.then(
          () =>
            new Promise((done) => {
              release = done;
              grant(connection);
            }),
        );
      }),
    releaseConnection: async () => release(),
    beginTransaction: () => command('begin immediate'),
    commitTransaction: () => command('commit'),
    // After a full disk SQLite has rolled back by itself, and the first error must be the one seen.
    rollbackTransaction: () => command('rollback').catch(() => {}),
    destroy: () => queue.then(() => sqlite.close()),
  };
}

export const connect = (sqlite: SqlConnection): Db =>
  new Kysely<Tables>({
    dialect: {
      createAdapter: () => new SqliteAdapter(),
      createDriver: () => createDriver(sqlite),
      createIntrospector: (db) => new SqliteIntrospector(db),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
  });

export async function runAll(db: Db, statements: string[]): Promise<void> {
  for (const statement of statements) await db.executeQuery(CompiledQuery.raw(statement));
}

export async function runScript(db: Db, sql: string): Promise<void> {
  await db.executeQuery(CompiledQuery.raw(sql, [SCRIPT]));
}
