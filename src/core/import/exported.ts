import { columnsOf, isGenerated, type Column } from '../export/columns';
import { kindNames, type KindName } from '../records/registry';
import type { Row } from './cells';

export interface ExportedLayout {
  kind: KindName;
  /** By the file's columns; undefined for one that the user added. */
  columns: (Column | undefined)[];
}

/**
 * Recognises a file of the app's own export by its header, also after columns were moved or added.
 * It has ids, and every other column that a record of its kind cannot do without.
 */
export function findExported({ cells }: Row): ExportedLayout | null {
  const headers = cells.map((cell) => cell.toLowerCase());
  const matches = kindNames.flatMap((kind) => {
    const own = columnsOf(kind);
    const isNeeded = (it: Column) => it.holds === 'field' && (isGenerated(it) || !it.rule.optional);
    if (!own.filter(isNeeded).every((it) => headers.includes(it.header))) return [];
    const columns = headers.map((header) => own.find((it) => it.header === header));
    const found = columns.filter(Boolean).length;
    // `id,name` is all that a group has, and is also how many a list of animals starts.
    return own.length <= 2 && found < headers.length ? [] : { kind, columns, found };
  });
  return matches.sort((a, b) => b.found - a.found)[0] ?? null;
}
