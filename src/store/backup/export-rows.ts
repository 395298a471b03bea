import type { Column } from '@/core/export/columns';
import type { KindName } from '@/core/records/registry';
import type { Db } from '../connection';
import { jsonPages, type PageSource } from './pages';

const labels: Partial<Record<KindName, string>> = {
  animal: 'coalesce(name, tag)',
  customTask: 'title',
};

const linked = (value: string, { field, target }: { field: string; target: KindName }) =>
  `iif(it.${field} is null, null, (select ${value} from ${target} where id = it.${field}))`;

function valueOf(column: Column): PageSource['values'][number] {
  switch (column.holds) {
    case 'field':
      return { sql: `it.${column.field}`, real: column.rule.type === 'number' };
    case 'name': {
      const names = column.links.map((link) => linked(labels[link.target] ?? 'name', link));
      const others = column.orElse.map((field) => `it.${field}`);
      return { sql: `coalesce(${[...names, ...others].join(', ')}, null)` };
    }
    case 'tag':
      return { sql: linked('tag', column.link) };
    case 'inbreeding':
      return { sql: 'it.id' };
  }
}

/** Rows in the order of `columns`. Inbreeding is not stored: its place holds the animal's id. */
export const exportPages = (db: Db, kind: KindName, columns: Column[]) =>
  jsonPages(db, { table: kind, key: 'id', values: columns.map(valueOf) });

export const allParents = (db: Db) =>
  db.selectFrom('animal').select(['id', 'motherId', 'fatherId']).execute();
