// Recognises a sheet that is laid out as a wall chart: days across or down, with no whole dates.
import type { Day } from '../days';
import { fold } from '../text';
import { isFiller, mentionsTotal, type Row } from './cells';
import { readDate, readMonth } from './dates';
import { headerScore, namesQuantity } from './header-match';
import { typeIn } from './quantity-columns';
import type { Role } from './roles';
import { mostly } from './sample';
import { milkingOf } from './value-words';

export interface DateParts {
  year?: number;
  month?: number;
  day?: number;
}

/** The year and month that a text names: `Eggs, March 2026`, `Mar-26`, or a sheet's `2026-03-01`. */
export function periodIn(text: string): DateParts {
  // Excel's `sep=;` line is not September.
  const plain = fold(text).replace(/^sep=/, '');
  const [, before, after] = /\b\d{4}-(\d\d)(?:-01)?$|(?:^| )(\d\d?)[./]\d{4}\b/.exec(plain) ?? [];
  const month = Number(before ?? after) || readMonth(plain.replace(/\d+/g, ' '));
  const short = month && /^\D+-(\d\d)$/.exec(plain)?.[1];
  const year = short ? 2000 + Number(short) : Number(/\b(19|20)\d\d\b/.exec(plain)?.[0]);
  return { year: year || undefined, month: month ?? undefined };
}

export const dayIn = (cell = ''): number | undefined =>
  Number(/^(\d\d?)(\.0?|st|nd|rd|th)?$/.exec(fold(cell))?.[1]) || undefined;

/** How far the cells count from 1, if that is the length of a month. */
function daysCounted(cells: (string | undefined)[]): number {
  const count = [...cells, ''].findIndex((cell, index) => dayIn(cell) !== index + 1);
  return count >= 28 && count <= 31 ? count : 0;
}

/** The run of headers that each give a part of the date. */
export interface DateColumns {
  first: number;
  parts: DateParts[];
}

export function dateColumnsOf({ cells }: Row): DateColumns | null {
  const one = cells.findIndex((cell) => dayIn(cell) === 1);
  const length = one < 0 ? 0 : daysCounted(cells.slice(one));
  if (length) return { first: one, parts: Array.from({ length }, (_, at) => ({ day: at + 1 })) };

  const periods = cells.map(periodIn);
  const follows = (at: number) => periods[at]?.month === ((periods[at - 1]?.month ?? NaN) % 12) + 1;
  const first = periods.findIndex((_, at) => at > 0 && follows(at + 1));
  if (first < 0) return null;
  const end = [...periods, {}].findIndex((_, at) => at > first && !follows(at));
  return { first, parts: periods.slice(first, end) };
}

export interface Grid {
  header: Row;
  /** The columns that give each row its part of the date. */
  rowParts: Partial<Record<keyof DateParts, number>>;
  /** The other columns that say something about a row. Its totals are not among them. */
  labels: number[];
  /** What the first of them holds, where its header does not say. */
  lead?: 'type' | 'milking' | 'source';
}

/** `Milk (L)` in the corner above a column of names. */
export const namesMeasure = (header: string): boolean =>
  namesQuantity(header) && headerScore(header, 'source') === 0;

/** `Cow` or `Type`. `Date` and `Month` in a corner speak of the chart's days. */
const namesLabel = (header: string) =>
  (['source', 'tag', 'id', 'type', 'variety', 'location', 'milking', 'unit'] as const).some(
    (role) => headerScore(header, role) > 0,
  );

const ROWS_TO_SEARCH = 15;

export function findGrid(head: Row[], today: Day): Grid | null {
  const rows = head.filter((row) => !isFiller(row));
  const header = rows.slice(0, ROWS_TO_SEARCH).find(dateColumnsOf);
  const dated = header && dateColumnsOf(header);
  if (!dated) return null;

  const below = rows.slice(rows.indexOf(header) + 1);
  const cellsOf = (column: number) => below.map((row) => row.cells[column] ?? '');
  const names = header.cells;
  const left = [...names.keys()].slice(0, dated.first);
  const right = [...names.keys()].slice(dated.first + dated.parts.length);
  const isHeaded = (column: number, role: Role) => headerScore(names[column] ?? '', role) > 0;
  // Beside whole dates, `1, 2, 3` and `May, June` are animals.
  const holdsDates = (column: number) =>
    !isHeaded(column, 'month') && mostly(cellsOf(column), (cell) => readDate(cell, today));
  const isDated = (name = '') => !mentionsTotal(name) && (dayIn(name) ?? periodIn(name).month);
  if (left.some(holdsDates) || right.some((it) => isDated(names[it]))) return null;

  const titles = rows.slice(0, rows.indexOf(header)).flatMap((row) => row.cells);
  const isOfOneMonth =
    titles.flatMap((it) => it.split(/[\s–-]/)).filter((it) => periodIn(it).month).length === 1;
  const holdsMonths = (column: number) =>
    isHeaded(column, 'month') ||
    (!isOfOneMonth &&
      !namesLabel(names[column] ?? '') &&
      mostly(cellsOf(column).filter(Boolean), (cell) => periodIn(cell).month));
  const holdsDays = (column: number) =>
    (isHeaded(column, 'day') || !namesLabel(names[column] ?? '')) &&
    // A row of units may stand above the first day.
    [0, 1].some((skipped) => daysCounted(cellsOf(column).slice(skipped)));
  const hasDaysAcross = dated.parts[0]?.day === 1;
  const rowParts = hasDaysAcross
    ? { year: left.find((it) => isHeaded(it, 'year')), month: left.find(holdsMonths) }
    : { day: left.find(holdsDays) };
  if (!hasDaysAcross && rowParts.day === undefined) return null;

  const labels = [
    ...left.filter((it) => !Object.values(rowParts).includes(it) && cellsOf(it).some(Boolean)),
    ...right.filter((it) => names[it]),
  ].filter((it) => !mentionsTotal(names[it] ?? ''));
  // So are `April, May` beside `Daisy`, or under the title of one month.
  if (
    !hasDaysAcross &&
    ((isOfOneMonth && dated.parts.length < 4) || labels.some((it) => !isHeaded(it, 'note')))
  )
    return null;
  const [first = dated.first] = labels;
  if (first >= dated.first || namesLabel(names[first] ?? '')) return { header, rowParts, labels };
  const filled = cellsOf(first).filter(Boolean);
  const lead = filled.some(typeIn) ? 'type' : mostly(filled, milkingOf) ? 'milking' : 'source';
  return { header, rowParts, labels, lead };
}
