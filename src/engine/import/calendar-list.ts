// Turns a wall chart into a list with a row for each quantity, which is then read like any other.
import { i18n, type MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Day } from '@/core/days';
import { readAmount } from '@/core/import/amounts';
import {
  dateColumnsOf,
  dayIn,
  namesMeasure,
  periodIn,
  type DateColumns,
  type DateParts,
  type Grid,
} from '@/core/import/calendar-grid';
import { ChartMonths } from '@/core/import/calendar-months';
import { isBlank, isTotalLabel, type Row } from '@/core/import/cells';
import { otherFigureWords } from '@/core/import/header-words';
import { typeIn } from '@/core/import/quantity-columns';
import type { Question } from '@/core/import/questions';
import { roleLabels, type Role } from '@/core/import/roles';
import { cleanRow } from '@/core/import/rows';
import type { Sheet } from '@/core/import/sheet';
import { meaningfulWords } from '@/core/import/vocabulary';

class Unfolder {
  readonly months = new ChartMonths();
  private readonly titles: string[] = [];
  private block?: DateColumns & { labels: number[] };
  /** What the last row without figures named. It may be a title, or an animal with no yields. */
  private named: DateParts = {};
  /** From here to the next header or title, the month is not known. */
  private isLost = false;
  private lastLead = '';
  private readonly seen = new Set<string>();

  constructor(
    private readonly grid: Grid,
    private readonly sheetName: string,
    private readonly start?: DateParts,
  ) {}

  unfold(row: Row): Row[] {
    const dated = row.line >= this.grid.header.line && dateColumnsOf(row);
    if (dated) return this.startBlock(row, dated);
    const filled = row.cells.filter(Boolean);
    if (!this.block) {
      this.titles.push(...filled);
      return [row];
    }
    const { first, parts } = this.block;
    const total = row.cells.slice(0, first).find(isTotalLabel);
    if (total) return [{ line: row.line, cells: [total] }];

    const { year = -1, month = -1 } = this.grid.rowParts;
    const own = periodIn([row.cells[year], row.cells[month]].join(' ').trim());
    this.months.moveTo({ year: own.year, month: own.month ?? dayIn(row.cells[month]) });
    if (row.cells.slice(first, first + parts.length).some(readAmount))
      return this.entriesOf(row, this.block);
    this.readTitle(filled);
    return [];
  }

  private readTitle(cells: string[]) {
    const named = periodIn(cells.join(' '));
    if (named.year && named.month && cells.length === 1) this.moveTo(named);
    else if (named.year ?? named.month) this.named = named;
  }

  private moveTo(period: DateParts) {
    this.months.moveTo(period);
    [this.named, this.isLost] = [{}, false];
  }

  private startBlock({ line, cells }: Row, dated: DateColumns): Row[] {
    const { header, labels, lead } = this.grid;
    const isFirst = !this.block;
    const corner = cells.slice(0, dated.first);
    // What stands behind the days moves with the length of the month.
    const placeOf = (it: number) => (it < dated.first ? it : cells.indexOf(header.cells[it] ?? ''));
    this.block = { ...dated, labels: labels.map(placeOf) };
    if (!isFirst) {
      [this.named, periodIn(corner.join(' '))].forEach((it) => this.moveTo(it));
      return [];
    }
    this.months.begin([...this.titles, ...corner], this.sheetName, this.start);
    const names = labels.map((it) => cells[it] ?? '');
    if (lead) names[0] = i18n._(roleLabels[lead]);
    const quantity = corner.find(namesMeasure) ?? i18n._(roleLabels.quantity);
    return [{ line, cells: [i18n._(roleLabels.date), quantity, ...names] }];
  }

  private entriesOf({ line, cells }: Row, block: DateColumns & { labels: number[] }): Row[] {
    const { lead, rowParts } = this.grid;
    const refused = (fault: MessageDescriptor) => [{ line, cells, fault }];
    const labels = block.labels.map((column) => cells[column] ?? '');
    const names = labels.filter((_, index) => (this.grid.labels[index] ?? 0) < block.first);
    if (names.length > 0) {
      if (!names.some(Boolean)) return refused(msg`It does not say what its figures are of.`);
      // A name that is merged over several rows is saved only in the first.
      this.lastLead = labels[0] = names[0] ||= this.lastLead;
      if (lead === 'type') labels[0] = typeIn(this.lastLead) ?? '';
      const isOther = meaningfulWords(this.lastLead).some((it) => otherFigureWords.has(it));
      if (lead && (isOther || !labels[0]))
        return refused(msg`It holds other figures than what was produced.`);
    }
    const dates = block.parts.map((part) => {
      this.months.moveTo(part);
      const day = part.day ?? dayIn(cells[rowParts.day ?? -1]) ?? 0;
      return `${this.months.current()}-${String(day).padStart(2, '0')}`;
    });
    const key = [dates[0], names].join();
    const nextMonth = ((this.months.month ?? 0) % 12) + 1;
    this.isLost ||=
      this.seen.has(key) || (rowParts.month === undefined && this.named.month === nextMonth);
    this.seen.add(key);
    this.named = {};
    if (this.isLost)
      return refused(msg`Its month is not clear. Write the month and year above it.`);
    return dates.flatMap((date, index) => {
      const quantity = cells[block.first + index] ?? '';
      return isBlank(quantity) ? [] : { line, cells: [date, quantity, ...labels] };
    });
  }
}

/** `startOn` is a day in the chart's first month, and wins over its title. */
export function listOfGrid(sheet: Sheet, head: Row[], grid: Grid, startOn?: Day) {
  // Months across name the first one themselves, and need only its year.
  const start = startOn ? periodIn(startOn.slice(0, 'day' in grid.rowParts ? 4 : 7)) : undefined;
  const run = (rows: Row[], unfolder: Unfolder) => rows.flatMap((row) => unfolder.unfold(row));
  async function* read(encoding?: string) {
    const unfolder = new Unfolder(grid, sheet.name, start);
    for await (const { rows, done } of sheet.read(encoding))
      yield { rows: run(rows.map(cleanRow), unfolder), done };
  }
  const first = new Unfolder(grid, sheet.name, start);
  const listed = run(head, first).filter((row) => !row.fault);
  const question: Question = {
    topic: 'date',
    message: msg`In which month does this sheet begin? Choose any day of it.`,
    isOpen: first.months.isInDoubt && !start,
  };
  const roles: Role[] = ['date', 'quantity', ...(grid.lead ? [grid.lead] : [])];
  return { roles, sheet: { ...sheet, read }, head: listed, question };
}
