import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { refuse } from '../refusal';
import { isBlank, type Row } from './cells';
import type { Plan } from './plan';
import { leftOut, type CellReader } from './reading';
import type { Role } from './roles';

/** A row of someone's own sheet, asked by role. */
export class SheetRow {
  readonly remarks: MessageDescriptor[] = [];
  private readonly extras: string[] = [];

  constructor(
    readonly row: Row,
    readonly plan: Plan,
    readonly read: CellReader,
  ) {}

  cell(role: Role): string {
    return this.row.cells[this.plan.roles.indexOf(role)] ?? '';
  }

  header(role: Role): string {
    return this.plan.headers[this.plan.roles.indexOf(role)] ?? '';
  }

  /** Nan and Nil are names, so only signs and R's `NA` count as no text. */
  text(role: Role): string | null {
    const cell = this.cell(role);
    return /^([-–—?]*|NA|#?N\/A|n\/a|NULL|NaN)$/.test(cell) ? null : cell;
  }

  code(role: Role): string | null {
    return codeIn(this.cell(role));
  }

  day(role: Role) {
    return this.read.day(this.cell(role), this.row.line);
  }

  /** For a date that a record can do without, where people also write `June`. */
  dayIfAny(role: Role) {
    return this.read.isDate(this.cell(role)) ? this.day(role) : null;
  }

  /** A value that is not understood costs no record: it is kept in the notes, and reported. */
  word<Value>(role: Role, lookUp: (cell: string) => Value | null | undefined): Value | null {
    const cell = this.cell(role);
    const value = cell === '' ? null : lookUp(cell);
    if (value !== null && value !== undefined) return value;
    const extra = [this.header(role), cell].filter(Boolean).join(': ');
    if (!isBlank(cell) && !this.extras.includes(extra)) {
      this.remarks.push(leftOut(cell));
      this.extras.push(extra);
    }
    return null;
  }

  notes(...more: (string | null)[]): string | null {
    const own = this.row.cells.filter((_, index) => this.plan.roles[index] === 'note');
    const parts = [...more, ...own, ...this.extras].filter((it) => it && it !== 'NA');
    return parts.join('\n') || null;
  }
}

/** A tag or an id, without what a spreadsheet does to one that it takes for a number. */
export function codeIn(cell: string): string | null {
  if (isBlank(cell)) return null;
  const code = cell.normalize('NFKC').replace(/^(\d+)[.,]0$/, '$1');
  if (/^[1-9]\d{0,2}(,\d{3})+$|^[1-9]\d{0,2}(\.\d{3}){2,}$/.test(code))
    return code.replace(/[.,]/g, '');
  const [, first, rest = '', exponent] = /^(\d)(?:[.,](\d+))?E\+(\d\d)$/i.exec(code) ?? [];
  const lost = Number(exponent) - rest.length;
  // 2.76E+14 would make one animal of a whole herd.
  if (/^#[A-Z/0]+[!?]$/.test(code) || (lost > 0 && Number(exponent) > 10)) {
    refuse('', msg`A spreadsheet has turned a tag into “${cell}”. Format that column as text.`);
  }
  return first && lost >= 0 ? first + rest + '0'.repeat(lost) : code;
}
