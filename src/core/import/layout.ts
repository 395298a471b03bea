import type { Day } from '../days';
import { isComment, isFiller, shapeOf, type Row, type Shape } from './cells';
import { readDateNumber } from './dates';
import { isKnownHeader } from './header-match';
import type { ImportKind } from './roles';
import { unitOf } from './unit-words';

export interface Layout {
  /** One for each column. All are empty where the file has no header. */
  headers: string[];
  /** 0 for none. */
  headerLine: number;
  /** Records start after this line. */
  dataAfterLine: number;
  /** The text above the header. */
  titles: string[];
}

const ROWS_TO_SEARCH = 40;

const filledCount = (row: Row) => row.cells.filter(Boolean).length;

/** `(kg)` or `dd/mm/yyyy`, in a row of their own below the names. */
const isUnitsRow = (row: Row | undefined, kind: ImportKind): row is Row =>
  row !== undefined &&
  !row.cells.some((cell) => /\d/.test(cell)) &&
  (kind === 'production'
    ? row.cells.some((cell) => unitOf(cell))
    : row.cells.every(
        (cell) => /^([([].*[)\]]|[dmy]+([-/.][dmy]+){2}|-?)$/i.test(cell) || unitOf(cell),
      ));

function findHeader(rows: Row[], kind: ImportKind, today: Day): { header?: Row; first?: Row } {
  const shapes = rows.map((row) => row.cells.map((cell) => shapeOf(cell, today)));
  const isValue = (shape: Shape) => shape !== 'text' && shape !== 'blank';
  const repeatsShape = (index: number, other: number) =>
    shapes[index]?.some((shape, column) => isValue(shape) && shapes[other]?.[column] === shape);

  const scores = rows.map((row, index) => {
    const own = shapes[index] ?? [];
    const known = row.cells.filter((cell) => isKnownHeader(cell, kind)).length;
    const dates = row.cells.filter(
      (cell, column) => own[column] === 'date' || readDateNumber(cell, today),
    );
    const numbers = row.cells.filter((cell, at) => own[at] === 'number' && !dates.includes(cell));
    if (numbers.length > 0 && known < 3) return 0;
    if (dates.length === 0) {
      return known < 3 && repeatsShape(index, index + 1 < rows.length ? index + 1 : index - 1)
        ? 0
        : known;
    }
    // A column for each date: quantities stand below the dates.
    const below = shapes
      .slice(index + 1)
      .flatMap((it) => it[row.cells.indexOf(dates[0] ?? '')] ?? []);
    const isWide = kind === 'production' && !below.includes('date') && below.includes('number');
    return isWide && numbers.length === 0 ? known + dates.length : 0;
  });

  const widths = rows.map(filledCount).sort((a, b) => a - b);
  const usualWidth = widths[Math.floor(widths.length / 2)] ?? 0;
  const fits = (row: Row) => filledCount(row) >= Math.min(2, usualWidth);
  const ranked = scores.map((score, index) => {
    const row = rows[index] as Row;
    return fits(row) ? score - (isComment(row) ? 0.5 : 0) : 0;
  });
  const best = Math.max(0, ...ranked);
  if (best > 0) return { header: rows[ranked.indexOf(best)] };

  const firstData = rows.findIndex((row, index) => fits(row) && shapes[index]?.some(isValue));
  const above = rows[firstData - 1];
  if (above && filledCount(above) >= Math.max(2, usualWidth)) return { header: above };
  return { first: rows.find(fits) };
}

/** Finds the header among the first rows, unless its line is given. */
export function findLayout(head: Row[], kind: ImportKind, today: Day, givenLine?: number): Layout {
  const rows = head.filter((row) => !isFiller(row)).slice(0, ROWS_TO_SEARCH);
  const { header, first } =
    givenLine === undefined
      ? findHeader(rows, kind, today)
      : { header: rows.find((row) => row.line === givenLine), first: rows[0] };
  if (!header) {
    const dataAfterLine = (first?.line ?? 1) - 1;
    const width = head.reduce((most, row) => Math.max(most, row.cells.length), 0);
    const titles = rows.filter((row) => row.line <= dataAfterLine).flatMap((row) => row.cells);
    return { headers: Array<string>(width).fill(''), headerLine: 0, dataAfterLine, titles };
  }

  const place = rows.indexOf(header);
  const [above, below] = [rows[place - 1], rows[place + 1]];
  const units = isUnitsRow(below, kind) ? below : undefined;
  const upper = above?.line === header.line - 1 && filledCount(above) > 1 ? above : undefined;
  return {
    headers: header.cells.map((cell, column) => {
      const name = cell || (upper?.cells[column] ?? '');
      const unit = units?.cells[column] ?? '';
      return unitOf(unit) ? `${name} (${unit.replace(/[()[\]]/g, '')})` : name;
    }),
    headerLine: header.line,
    dataAfterLine: (units ?? header).line,
    titles: rows.slice(0, place).flatMap((row) => row.cells.filter(Boolean)),
  };
}
