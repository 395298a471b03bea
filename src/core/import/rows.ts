import { msg } from '@lingui/core/macro';
import { Refusal } from '../refusal';
import { readAnimal } from './animal-row';
import { cleanCell, isBlank, isComment, isFiller, type Row } from './cells';
import { datesFromAbove } from './dates-above';
import type { ExportedLayout } from './exported';
import { readExported } from './exported-row';
import type { Plan } from './plan';
import { readPlant, type FindSpecies } from './plant-row';
import { measuresOf, readProduction } from './production-row';
import type { Answers } from './questions';
import { cellReader, type Candidate, type Conventions, type Note } from './reading';
import { isRepeatedHeader, isTotalRow } from './row-sorts';
import { SheetRow } from './sheet-row';

/** The records that a row holds, or why it holds none. Headers and empty rows give nothing. */
export type RowReader = (row: Row) => (Candidate | Note)[];

export const cleanRow = ({ line, cells }: Row): Row => ({ line, cells: cells.map(cleanCell) });

export function orNote<Value>(row: Row, read: () => Value): Value | Note {
  try {
    return read();
  } catch (error) {
    const [problem] = error instanceof Refusal ? error.problems : [];
    if (!problem) throw error;
    return { row, outcome: 'skipped', reason: problem.message, field: problem.field };
  }
}

export function exportedReader(
  layout: ExportedLayout,
  afterLine: number,
  conventions: Conventions,
): RowReader {
  const read = cellReader(conventions);
  return (row) =>
    row.line <= afterLine || row.cells.every((cell) => cell.trim() === '')
      ? []
      : [orNote(row, () => readExported(row, layout, read))];
}

export function sheetReader(
  plan: Plan,
  { date }: Answers,
  conventions: Conventions,
  findSpecies?: FindSpecies,
): RowReader {
  const { kind, headers, roles } = plan;
  const read = cellReader(conventions);
  const { today } = conventions;
  const measures = measuresOf(plan, today);
  const width = headers.length;
  const fillDate = datesFromAbove();
  const [pounds = -1, ounces = -1] = ['lb', 'oz'].map(
    (unit) =>
      measures.find((it) => it.unit?.unit === unit && !it.date && !it.type && !it.source)?.column,
  );

  return (raw) => {
    const row = cleanRow(raw);
    const skip = (reason: Note['reason']): Note[] => [{ row, outcome: 'skipped', reason }];
    if (raw.fault) return skip(raw.fault);
    if (row.line <= plan.dataAfterLine || isFiller(row) || isRepeatedHeader(row, headers))
      return [];
    if (isComment(row)) return skip(msg`It is a comment.`);
    if (plan.headerLine > 0 && row.cells.slice(width).some(Boolean)) {
      // A separator in a number would shift every cell after it. In a last note it does no harm.
      const rest = row.cells.slice(width - 1).filter(Boolean);
      const isInNote = roles[width - 1] === 'note' && /^\D/.test(row.cells[width - 1] ?? '');
      if (!isInNote) return skip(msg`It has more cells than the header.`);
      row.cells.splice(width - 1, Infinity, rest.join(', '));
    }

    const it = new SheetRow(row, plan, read);
    const labels =
      kind === 'production' ? [it.cell('date'), it.cell('source'), it.cell('type')] : [];
    if (isTotalRow(row, labels, today)) return skip(msg`It is a row of totals.`);
    if (kind === 'animal') return [orNote(row, () => readAnimal(it))];
    if (kind === 'plant') return [orNote(row, () => readPlant(it, { date, today }, findSpecies))];
    if ([pounds, ounces].every((column) => /^\d+([.,]\d+)?$/.test(row.cells[column] ?? ''))) {
      row.cells[pounds] = [row.cells[pounds], 'lb', row.cells[ounces], 'oz'].join(' ');
      row.cells[ounces] = '';
    }
    if (!date) fillDate(it);
    const filled = measures.filter(({ column }) => !isBlank(row.cells[column] ?? ''));
    return (filled.length > 0 ? filled : measures.slice(0, 1)).map((measure) =>
      orNote(row, () => readProduction(it, measure, date)),
    );
  };
}
