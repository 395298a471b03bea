import type { Day } from '../days';
import { remembered } from '../remembered';
import { readAmount, type DecimalMark } from './amounts';
import type { Row } from './cells';
import { readDate, type DateOrder } from './dates';

export interface Doubt {
  line: number;
  cell: string;
}

const only = <Value>(values: Set<Value>) => (values.size === 1 ? [...values][0] : undefined);

/** Learns from a file's own cells how it writes dates and numbers. One 25/06 settles every 03/04. */
export class Spelling {
  dateDoubt?: Doubt;
  numberDoubt?: Doubt;
  private readonly orders = new Set<DateOrder>();
  private readonly marks = new Set<DecimalMark>();
  private readonly readDate;
  private readonly readAmount = remembered(readAmount);

  constructor(today: Day) {
    this.readDate = remembered((cell) => readDate(cell, today));
  }

  /** Dates in columns that are left out count as evidence too, but raise no doubt. */
  observe({ line, cells }: Row, isDate: (column: number) => boolean, isNumber: typeof isDate) {
    cells.forEach((cell, column) => {
      if (isNumber(column)) {
        const amount = this.readAmount(cell);
        if (amount?.mark) this.marks.add(amount.mark);
        else if (amount && amount.value['.'] !== amount.value[','])
          this.numberDoubt ??= { line, cell };
        return;
      }
      const date = cell.length >= 6 ? this.readDate(cell) : null;
      if (!date || date.dayFirst === date.monthFirst) return;
      if (!date.monthFirst) this.orders.add('dayFirst');
      else if (!date.dayFirst) this.orders.add('monthFirst');
      else if (isDate(column)) this.dateDoubt ??= { line, cell };
    });
  }

  get dateOrder(): DateOrder | undefined {
    // No country writes 03.04.2026 with the month first.
    const isDotted = this.orders.size === 0 && /\d\. ?\d+\./.test(this.dateDoubt?.cell ?? '');
    return isDotted ? 'dayFirst' : only(this.orders);
  }

  get decimalMark(): DecimalMark | undefined {
    return only(this.marks);
  }
}
