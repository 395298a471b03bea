import { msg } from '@lingui/core/macro';
import Papa from 'papaparse';
import type { Day } from '../days';
import { refuse } from '../refusal';
import { remembered } from '../remembered';
import { cleanCell, shapeOf, type Row } from './cells';
import { readDate } from './dates';
import { isKnownHeader } from './header-match';
import { importKinds } from './roles';

const separators = ['\t', ';', ',', '|'];
const LINES_TO_JUDGE = 40;
const LONGEST_ROW = 1_000_000;

const isHeader = remembered(
  (cell) => !/[\t;,|]/.test(cell) && importKinds.some((kind) => isKnownHeader(cell, kind)),
);

/** The separator that leaves the most cells that mean something, so that `11,8;23,4` splits rightly. */
function findSeparator(head: string, today: Day): string {
  const declared = /^"?sep=(.)"?\s*$/im.exec(head.slice(0, 12))?.[1];
  if (declared) return declared;
  const lines = head.split(/[\r\n]+/, LINES_TO_JUDGE).map((line) => line.slice(0, 5000));
  const worth = (cell: string) =>
    !['text', 'blank'].includes(shapeOf(cell, today)) || isHeader(cell);
  const scores = separators.map((delimiter) => {
    const rows = lines
      .map((line) => Papa.parse<string[]>(line, { delimiter }).data[0] ?? [])
      .filter((cells) => cells.length > 1);
    return rows.length + rows.flat().map(cleanCell).filter(worth).length;
  });
  const best = Math.max(...scores);
  const isJotted = (line: string) =>
    /^\S+ +\S/.test(line) && readDate(line.split(' ')[0] ?? '', today);
  if (best === 0 && lines.some(isJotted)) return ' ';
  return separators[scores.indexOf(best)] ?? ',';
}

const countOf = (text: string, part: string) =>
  text.includes(part) ? text.split(part).length - 1 : 0;

/** Splits text into rows as it arrives. The first piece must hold the top of the table. */
export function rowSplitter(head: string, today: Day): (text: string, isLast: boolean) => Row[] {
  const delimiter = findSeparator(head, today);
  // A CR before an LF stays at the end of the last cell, so one file may mix both line ends.
  const newline = countOf(head, '\r') > 2 * countOf(head, '\n') ? '\r' : '\n';
  const quoted = new RegExp(`(^|[${delimiter}\\r\\n]) *("[^"]*(?:""[^"]*)*(?:"|$))`, 'g');
  let rest = '';
  let line = 1;

  return (piece, isLast) => {
    let text = rest + piece + (isLast ? newline : '');
    // Papa takes a quote after a space for part of the text.
    if (text.includes(' "')) text = text.replace(quoted, '$1$2');
    const parser = new Papa.Parser({ delimiter, newline });
    const { data, errors, meta }: Papa.ParseResult<string[]> = parser.parse(text, 0, true);
    rest = text.slice(meta.cursor);
    const rows = data.map((cells) => {
      const row = { line, cells: delimiter === ' ' ? cells.filter(Boolean) : cells };
      line += cells.reduce((sum, cell) => sum + countOf(cell, newline), 1);
      return row;
    });
    const broken = rows[errors[0]?.row ?? -1];
    if (broken || rest.length > (isLast ? 0 : LONGEST_ROW)) refuseQuote(broken?.line ?? line);
    return rows;
  };
}

/** Reading on would swallow the rows that follow. */
const refuseQuote = (line: number) =>
  refuse('file', msg`Line ${line} has a quotation mark that is not closed at the end of its cell.`);
