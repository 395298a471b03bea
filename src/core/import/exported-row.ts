import { unguardFormula } from '../export/csv';
import type { Field } from '../records/field';
import type { KindName } from '../records/registry';
import type { Row } from './cells';
import type { ExportedLayout } from './exported';
import type { Candidate, CellReader, Mention } from './reading';
import { flagOf } from './value-words';

/** Text comes back exactly. The rest is read loosely, since a spreadsheet may have saved it again. */
function valueOf(cell: string, rule: Field, read: CellReader, line: number): unknown {
  if (cell === '') return null;
  switch (rule.type) {
    case 'day':
      return read.day(cell, line);
    case 'dayOrYear':
      return read.dayOrYear(cell, line);
    case 'number': {
      const exact = Number(cell.replace(',', '.'));
      return Number.isFinite(exact) ? exact : read.amount(cell, line)?.value;
    }
    case 'time':
      return cell.replace(/^(\d):/, '0$1:').replace(/^(\d\d:\d\d):00$/, '$1');
    // An export holds no pictures, only their names.
    case 'photo':
      return null;
    case 'flag':
      return flagOf(cell) ? flagOf(cell) === 'true' : cell;
    case 'choice':
      return rule.options?.find((it) => it.toLowerCase() === cell.toLowerCase()) ?? cell;
    default:
      return cell;
  }
}

export function readExported(
  row: Row,
  { kind, columns }: ExportedLayout,
  read: CellReader,
): Candidate {
  const draft: Record<string, unknown> = {};
  const links = new Map<string, Mention>();
  const link = (field: string, target: KindName) =>
    links.get(field) ?? (links.set(field, { field, target }).get(field) as Mention);
  let source: string | null = null;

  for (const [index, column] of columns.entries()) {
    const cell = unguardFormula((row.cells[index] ?? '').trim());
    if (!column || cell === '') continue;
    if (column.holds === 'field' && column.rule.target) {
      link(column.field, column.rule.target as KindName).id = cell;
    } else if (column.holds === 'field') {
      draft[column.field] = valueOf(cell, column.rule, read, row.line);
    } else if (column.holds === 'tag') {
      link(column.link.field, column.link.target).tag = cell;
    } else if (column.holds === 'name') {
      const [first, second] = column.links;
      if (second) source = cell;
      else if (first) link(first.field, first.target).name = cell;
    }
  }

  // In an exported row, a name with no id beside it is what a deleted record left behind.
  if (!draft.id && source && links.size === 0) {
    (draft.type === 'crop' ? link('plantId', 'plant') : link('animalId', 'animal')).name = source;
  }
  const hasKeptName = ['animalName', 'animalTag', 'sireName', 'sourceName'].some((it) => draft[it]);
  const mentions = [...links.values()].filter((it) => it.id || !(draft.id && hasKeptName));
  const isParent = (it: Mention) => kind === 'animal' && it.target === 'animal';
  return {
    row,
    draft,
    mentions: mentions.filter((it) => !isParent(it)),
    parents: mentions.filter(isParent).map(({ field, id, tag, name }) => ({
      field: field as 'motherId' | 'fatherId',
      texts: [id, tag, name].filter((it) => typeof it === 'string'),
    })),
  };
}
