import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import { searchNeedles, searchParts } from '@/core/text';

export const PAGE_SIZE = 40;

/** Rows after a page's last one, in the order of `columns`. Lists never page by offset. */
export function beyond(
  columns: (string | Expression<unknown>)[],
  values: unknown[],
  direction: 'asc' | 'desc' = 'asc',
): RawBuilder<SqlBool> {
  const left = sql.join(columns.map((it) => (typeof it === 'string' ? sql.ref(it) : it)));
  return sql`(${left}) ${sql.raw(direction === 'asc' ? '>' : '<')} (${sql.join(values)})`;
}

/** `instr` rather than `like`, so that `%` and `_` in a query are only text. */
export function matches(keyColumn: string, query: string): RawBuilder<SqlBool> {
  const found = searchParts(query).map((part) => sql`instr(${sql.ref(keyColumn)}, ${part}) > 0`);
  return sql`(${sql.join(found, sql` and `)})`;
}

/** 0 for a whole match, 1 for a start, 2 for any other. */
export function matchRank(keyColumn: string, query: string): RawBuilder<number> {
  const [whole, start] = searchNeedles(query);
  const key = sql.ref(keyColumn);
  return sql`(case when instr(${key}, ${whole}) then 0 when instr(${key}, ${start}) then 1 else 2 end)`;
}
