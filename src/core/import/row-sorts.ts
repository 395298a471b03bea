import type { Day } from '../days';
import { isTotalLabel, mentionsTotal, shapeOf, type Row } from './cells';

/** Printed reports repeat their header on each page. */
export const isRepeatedHeader = ({ cells }: Row, headers: string[]): boolean =>
  cells.some(Boolean) &&
  cells.every((cell, index) => !cell || headers[index]?.toLowerCase() === cell.toLowerCase());

/**
 * A row of sums: one whose `labels` (its date, name or source) say so, or that says so anywhere and
 * has nothing of a record. A goat may be called Media, but she has a sex, a birth date or no figures.
 */
export function isTotalRow({ cells }: Row, labels: string[], today: Day): boolean {
  if (labels.some(isTotalLabel)) return true;
  const first = cells.find(Boolean) ?? '';
  const startsAsDate = /^\d{1,4}[-/.]\d/.test(first);
  if (startsAsDate || !(cells.some(isTotalLabel) || mentionsTotal(first))) return false;
  if (!/\d|tota/i.test(cells.join(''))) return false;
  const shapes = cells.map((cell) => shapeOf(cell, today));
  return (
    shapes.filter((it) => it === 'text').length <= 2 &&
    !shapes.some((it) => it === 'date' || it === 'sex' || it === 'species')
  );
}
