import type { MessageDescriptor } from '@lingui/core';
import type { Day } from '../days';
import { unguardFormula } from '../export/csv';
import { remembered } from '../remembered';
import { readAmount } from './amounts';
import { readDate, readMonth } from './dates';
import { unitOf } from './unit-words';
import {
  sexOf,
  speciesOf,
  statusOf,
  totalQualifiers,
  totalWords,
  typeOf,
  unknownWords,
} from './value-words';
import { keyOf, meaningfulWords } from './vocabulary';

export interface Row {
  /** Where it starts in the file, counted from 1. */
  line: number;
  cells: string[];
  /** Why it cannot be taken, where that is known before it is read. */
  fault?: MessageDescriptor;
}

const invisible = /\x1b\[[\d;]*m|[\0-\x08\x0e-\x1f\u200b\u200e\u200f\u202a-\u202e\ufeff]/g;

/** A cell as its writer meant it, without what saving and copying added. */
export function cleanCell(cell: string): string {
  const text = /^[ -~]*$/.test(cell)
    ? cell
    : cell
        .replace(invisible, '')
        .replace(/[\u00a0\u202f]/g, ' ')
        .replace(/\r\n?/g, '\n')
        .normalize('NFC');
  // `="0412"` is how exports stop a spreadsheet from dropping leading zeros.
  return unguardFormula(text.trim()).replace(/^="([^"]*)"$/, '$1');
}

/** Empty, or a way of writing that there is no value. */
export const isBlank = remembered(
  (cell) => /^[-–—?./\s]*$/.test(cell) || (cell.length < 16 && unknownWords.has(keyOf(cell))),
);

/** An empty row, a comment, or the rule or fence of a Markdown table. */
export function isFiller({ cells }: Row): boolean {
  const filled = cells.filter((cell) => !/^(:?-{3,}:?)?$/.test(cell));
  return filled.length === 0 || /^```/.test(filled[0] ?? '');
}

export const isComment = ({ cells }: Row): boolean => /^(#+ \D|\/\/)/.test(cells[0] ?? '');

/** German joins its words: `Tagessumme`. */
const isTotalWord = (word: string) => totalWords.has(word) || /(summe|durchschnitt)$/.test(word);

const isQualifier = (word: string) =>
  totalQualifiers.has(word) || /^\d+$/.test(word) || Boolean(readMonth(word) ?? typeOf(word));

/** `Total`, `Grand total:` or `Total 2024`, but not `Total loss to hail`. */
export const isTotalLabel = remembered((cell) => {
  const words = meaningfulWords(cell).filter((it) => !isQualifier(it));
  return words.length === 1 && isTotalWord(words[0] ?? '');
});

export const mentionsTotal = (cell: string): boolean => meaningfulWords(cell).some(isTotalWord);

export type Shape =
  'blank' | 'date' | 'number' | 'species' | 'sex' | 'status' | 'type' | 'unit' | 'text';

export function shapeOf(cell: string, today: Day): Shape {
  if (isBlank(cell)) return 'blank';
  if (readDate(cell, today)) return 'date';
  if (readAmount(cell)) return 'number';
  if (speciesOf(cell)) return 'species';
  if (sexOf(cell)) return 'sex';
  if (statusOf(cell)) return 'status';
  if (typeOf(cell)) return 'type';
  return unitOf(cell) ? 'unit' : 'text';
}
