import { sql } from 'kysely';
import type { Day } from '@/core/days';
import { fieldsOf, kindNames, type KindName } from '@/core/records/registry';
import type { Db } from '../connection';
import { addedIds, type ImportRun } from './history';
import { labelSql } from './lookup';

export interface Dependent {
  kind: KindName;
  /** Its own name, or else that of the imported record that it links to. */
  label: string;
  date: Day | null;
}

/** Records that an import did not add, and that link to one that it did. */
export async function findDependents(db: Db, run: ImportRun, most: number): Promise<Dependent[]> {
  const found: Dependent[] = [];
  for (const kind of kindNames) {
    const fields = fieldsOf(kind);
    const date = fields.some(([name]) => name === 'date') ? 'it.date' : 'null';
    for (const [field, rule] of fields) {
      const target = rule.target as KindName | undefined;
      if (!target || !run.added[target] || found.length >= most) continue;
      const isNamed = ['animal', 'plant', 'customTask'].includes(kind);
      const label = isNamed
        ? labelSql(kind)
        : `(select ${labelSql(target)} from ${target} where id = it.${field})`;
      const { rows } = await sql<Omit<Dependent, 'kind'>>`
        select ${sql.raw(label)} as label, ${sql.raw(date)} as date from ${sql.table(kind)} it
        where it.${sql.ref(field)} in ${addedIds(run.id, target)}
          and it.id not in ${addedIds(run.id, kind)}
        limit ${most - found.length}`.execute(db);
      found.push(...rows.map((row) => ({ kind, ...row })));
    }
  }
  return found;
}
