import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Day } from '../days';
import type { KindName } from '../records/registry';
import { refuse } from '../refusal';
import { remembered } from '../remembered';
import { readAmount, type DecimalMark } from './amounts';
import { isBlank, type Row } from './cells';
import { readDate, readDateNumber, readYear, type DateOrder } from './dates';
import { dateOrderQuestion, decimalMarkQuestion, MustAsk } from './questions';

/** Another record, as a row names it. */
export interface Mention {
  field: string;
  target: KindName;
  id?: string | null;
  name?: string | null;
  tag?: string | null;
  /** Tells apart plants of one name. */
  location?: string | null;
}

export interface ParentMention {
  /** Null where the file does not say which parent this is. */
  field: 'motherId' | 'fatherId' | null;
  /** Its id, tag or name, the most exact first. */
  texts: string[];
}

/** A record that a row holds, before the farm is asked about it. */
export interface Candidate {
  row: Row;
  draft: Record<string, unknown>;
  mentions?: Mention[];
  parents?: ParentMention[];
  /** What other rows of the file call this animal. */
  ref?: string | null;
  /** A flock's head count. */
  head?: number;
  /** What was left out of it. */
  remarks?: MessageDescriptor[];
}

/** `remark` is about a row that was taken; the others say why one was not. */
export type Outcome = 'remark' | 'known' | 'zero' | 'skipped';

export interface Note {
  row: Row;
  outcome: Outcome;
  reason: MessageDescriptor;
  /** The field at fault. */
  field?: string;
}

export interface Conventions {
  today: Day;
  dateOrder?: DateOrder;
  decimalMark?: DecimalMark;
}

/** Reads cells by a file's conventions. A blank is null, and what cannot be read is refused. */
export function cellReader({ today, dateOrder, decimalMark }: Conventions) {
  const dates = remembered((cell) => readDate(cell, today) ?? readDateNumber(cell, today));
  const amounts = remembered(readAmount);

  function day(cell: string, line: number): Day | null {
    if (isBlank(cell) || /^0+([-/.]0+)*$/.test(cell)) return null;
    const date = dates(cell);
    if (!dateOrder && date?.dayFirst && date.monthFirst && date.dayFirst !== date.monthFirst) {
      throw new MustAsk(dateOrderQuestion({ line, cell }));
    }
    const read = dateOrder ? date?.[dateOrder] : (date?.dayFirst ?? date?.monthFirst);
    return read ?? refuse('', msg`“${cell}” is not a date.`);
  }

  function amount(cell: string, line: number) {
    if (isBlank(cell)) return null;
    const { value, unit } = amounts(cell) ?? refuse('', msg`“${cell}” is not a number.`);
    if (!decimalMark && value['.'] !== value[',']) {
      throw new MustAsk(decimalMarkQuestion({ line, cell }));
    }
    return { value: value[decimalMark ?? '.'], unit };
  }

  const dayOrYear = (cell: string, line: number) =>
    (dates(cell) ? null : readYear(cell)) ?? day(cell, line);

  return { day, dayOrYear, amount, isDate: (cell: string) => dates(cell) !== null };
}

export type CellReader = ReturnType<typeof cellReader>;

export const leftOut = (cell: string): MessageDescriptor =>
  msg`“${cell}” was not understood, and was put in the notes.`;
