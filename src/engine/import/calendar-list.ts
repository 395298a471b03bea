// Turns a wall chart into a list with a row for each quantity, which is then read like any other.
import { i18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Day } from '@/core/days';
import {
  dateColumnsOf,
  dayIn,
  namesMeasure,
  periodIn,
  type DateColumns,
  type DateParts,
  type Grid,
} from '@/core/import/calendar-grid';
import { readAmount } from '@/core/import/amounts';
import { isBlank, isFiller, isTotalLabel, type Row } from '@/core/import/cells';
import type { Question } from '@/core/import/questions';
import { roleLabels, type Role } from '@/core/import/roles';
import { cleanRow } from '@/core/import/rows';
import type { Sheet } from '@/core/import/sheet';

const twoDigits = (part?: number) => part && String(part).padStart(2, '0');

/** Reads from the top, since titles and earlier rows say which month a row belongs to. */
class Unfolder {
  /** Whether a date rests on a year or month that the sheet does not state. */
  needsStart = false;
  private period: DateParts;
  private title: DateParts = {};
  private block?: DateColumns & { labels: number[] };
  private lastLabels?: string;
  private readonly seen = new Set<string>();

  constructor(
    private readonly grid: Grid,
    sheetName: string,
    private readonly start?: Day,
  ) {
    this.period = periodIn(sheetName.replace(/\.\w+$|_/g, ' ').trim());
  }

  unfold(row: Row): Row[] {
    const filled = row.cells.filter(Boolean);
    const dated = row.line >= this.grid.header.line && dateColumnsOf(row);
    if (dated) return this.startBlock(row, dated);
    if (this.block && isFiller(row)) return [];
    const entries = this.entriesOf(row);
    const hasFigures = entries.some(({ cells }) => readAmount(cells[1] ?? ''));
    const named = hasFigures ? {} : periodIn(filled.join(' '));
    const isTitle = Boolean(named.year ?? named.month);
    if (hasFigures || isTitle) this.title = this.block ? named : this.over(this.title, named);
    if (!this.block) return [row];
    // A month alone may be an animal with no yields, so it counts only above a header.
    if (named.year && named.month && filled.length === 1) this.period = named;
    if (isTitle) return [];
    const total = row.cells.slice(0, this.block.first).find(isTotalLabel);
    return total ? [{ line: row.line, cells: [total] }] : entries;
  }

  /** A January that follows a December is that of the next year. */
  private over(earlier: DateParts, later: DateParts, isInTurn = true): DateParts {
    const turns = isInTurn && !later.year && earlier.month === 12 && later.month === 1;
    this.needsStart ||= turns;
    return {
      year: later.year ?? (earlier.year && earlier.year + Number(turns)),
      month: later.month ?? earlier.month,
    };
  }

  private startBlock({ line, cells }: Row, dated: DateColumns): Row[] {
    const { header, labels, lead } = this.grid;
    const isFirst = !this.block;
    const corner = cells.slice(0, dated.first);
    this.period = this.over(this.period, this.over(this.title, periodIn(corner.join(' '))));
    if (isFirst && this.start) this.period = periodIn(this.start.slice(0, 7));
    this.title = {};
    this.lastLabels = undefined;
    // What stands behind the days moves with the length of the month.
    const placeOf = (it: number) => (it < dated.first ? it : cells.indexOf(header.cells[it] ?? ''));
    this.block = { ...dated, labels: labels.map(placeOf) };
    if (!isFirst) return [];

    const names = labels.map((it) => cells[it] ?? '');
    if (lead) names[0] = i18n._(roleLabels[lead]);
    const quantity = corner.find(namesMeasure) ?? i18n._(roleLabels.quantity);
    return [{ line, cells: [i18n._(roleLabels.date), quantity, ...names] }];
  }

  private entriesOf({ line, cells }: Row): Row[] {
    if (!this.block) return [];
    const { first, parts } = this.block;
    const cellAt = (column = -1) => cells[column] ?? '';
    const quantities = parts.map((_, index) => cellAt(first + index));
    const labels = this.block.labels.map(cellAt);
    const { year, month, day } = this.grid.rowParts;
    const own = periodIn(`${cellAt(year)} ${cellAt(month)}`.trim());
    own.month ??= dayIn(cellAt(month));
    this.period = this.over(this.period, own, labels.join() === this.lastLabels);
    this.lastLabels = labels.join();
    if (quantities.every(isBlank)) return [];

    let period = this.period;
    const dates = parts.map((part, index) => {
      period = this.over(period, part, index > 0);
      return [period.year, twoDigits(period.month), twoDigits(part.day ?? dayIn(cellAt(day)))];
    });
    this.needsStart ||= !period.year || !period.month;
    // The same row again is of another month or year, which the sheet does not name.
    const key = [dates[0], labels].join();
    const isRepeat = this.seen.has(key);
    this.seen.add(key);
    return quantities.flatMap((quantity, index) => {
      const date = (dates[index] ?? []).slice(isRepeat ? 2 : 0).join('-');
      return isBlank(quantity) ? [] : { line, cells: [date, quantity, ...labels] };
    });
  }
}

/** `start` is a day in the chart's first month, and wins over its title. */
export function listOfGrid(sheet: Sheet, head: Row[], grid: Grid, start?: Day) {
  const run = (rows: Row[], unfolder: Unfolder) => rows.flatMap((row) => unfolder.unfold(row));
  async function* read(encoding?: string) {
    const unfolder = new Unfolder(grid, sheet.name, start);
    for await (const { rows, done } of sheet.read(encoding))
      yield { rows: run(rows.map(cleanRow), unfolder), done };
  }
  const unaided = new Unfolder(grid, sheet.name);
  run(head, unaided);
  const question: Question = {
    topic: 'date',
    message: msg`In which month does this sheet begin? Choose any day of it.`,
    isOpen: unaided.needsStart && !start,
  };
  const roles: Role[] = ['date', 'quantity', ...(grid.lead ? [grid.lead] : [])];
  return {
    roles,
    sheet: { ...sheet, read },
    head: run(head, new Unfolder(grid, sheet.name, start)),
    question,
  };
}
