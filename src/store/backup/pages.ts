import { CompiledQuery, sql } from 'kysely';
import type { Db } from '../connection';

export interface JsonPage {
  /** An array of rows, each an array of values. */
  json: string;
  count: number;
}

export interface PageSource {
  table: string;
  /** Its primary key, which is text. */
  key: string;
  /** SQL over the row `it`. `real` marks a column of that type. */
  values: { sql: string; real?: boolean }[];
}

const ROWS_A_PAGE = 2000;

/** SQLite's JSON keeps 15 digits of a number, and `quote` as many as it takes. */
const asJson = ({ sql, real }: PageSource['values'][number]) =>
  real ? `iif(${sql} is null, 'null', quote(${sql}))` : `json_quote(${sql})`;

/** A whole table by key. SQLite joins each page into one text, which is far quicker to hand over. */
export async function* jsonPages(db: Db, source: PageSource): AsyncGenerator<JsonPage> {
  const query = `
    select '[' || group_concat(line, ',' || char(10)) || ']' as json,
      count(*) as count, max(position) as last
    from (
      select it.${source.key} as position,
        '[' || concat_ws(',', ${source.values.map(asJson).join(', ')}) || ']' as line
      from ${source.table} it where it.${source.key} > ? order by 1 limit ${ROWS_A_PAGE})`;
  const read = async (after: string) =>
    (await db.executeQuery<JsonPage & { last: string }>(CompiledQuery.raw(query, [after]))).rows[0];
  for (let page = await read(''); page?.count;) {
    // SQLite has a thread of its own, and reads the next page while this one is compressed.
    const next = page.count === ROWS_A_PAGE ? read(page.last) : undefined;
    const settled = next?.catch(() => {});
    try {
      yield page;
    } finally {
      await settled;
    }
    page = await next;
  }
}

export async function countRows(db: Db, table: string): Promise<number> {
  const query = sql<{ count: number }>`select count(*) as count from ${sql.table(table)}`;
  return (await query.execute(db)).rows[0]?.count ?? 0;
}

/** Writes wait until the last item is read, so that a file shows the records of one moment. */
export async function* snapshot<Item>(
  db: Db,
  read: (db: Db) => AsyncIterable<Item>,
): AsyncGenerator<Item> {
  let release = () => {};
  const held = await new Promise<Db>((grant, fail) => {
    const hold = (connection: Db) =>
      new Promise<void>((done) => {
        release = done;
        grant(connection);
      });
    db.connection().execute(hold).catch(fail);
  });
  try {
    yield* read(held);
  } finally {
    release();
  }
}
