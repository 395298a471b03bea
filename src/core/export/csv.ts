import Papa from 'papaparse';
import type { SqlValue } from '../sql-connection';
import type { Column } from './columns';

export interface CsvStyle {
  separator: ',' | ';';
  decimalMark: '.' | ',';
  byteOrderMark: boolean;
  /** Whether the columns of ids, timestamps and photo names are written. */
  generated: boolean;
}

/** What a spreadsheet opens by double click where numbers are written with this mark. */
export const spreadsheetStyle = (decimalMark: '.' | ','): CsvStyle => ({
  separator: decimalMark === ',' ? ';' : ',',
  decimalMark,
  byteOrderMark: true,
  generated: true,
});

/** For programs: the same records always give the same text. */
export const plainStyle: CsvStyle = {
  separator: ',',
  decimalMark: '.',
  byteOrderMark: false,
  generated: false,
};

// Apostrophes of the user's own get one more, or they could not be told from ours.
const formulaStart = /^'*[=+\-@\t\r＝＋－＠]/;

/** A leading apostrophe makes a spreadsheet take the cell as text. */
export const guardFormula = (text: string): string => (formulaStart.test(text) ? `'${text}` : text);

export const unguardFormula = (cell: string): string =>
  cell.startsWith("'") && formulaStart.test(cell) ? cell.slice(1) : cell;

function cellOf(column: Column | undefined, value: SqlValue, { decimalMark }: CsvStyle): string {
  if (value === null) return '';
  if (typeof value === 'string') return guardFormula(value);
  if (column?.holds === 'field' && column.rule.type === 'flag') return value ? 'true' : 'false';
  const written = column?.holds === 'inbreeding' ? value.toFixed(6) : String(value);
  return written.replace('.', decimalMark);
}

const lines = (rows: string[][], { separator }: CsvStyle) =>
  // A spreadsheet that splits at another separator must not find a formula behind it.
  `${Papa.unparse(rows, { delimiter: separator, quotes: (cell: string) => /[;\t]|,\D/.test(cell) })}\r\n`;

export const csvHeader = (columns: Column[], style: CsvStyle): string =>
  (style.byteOrderMark ? '\ufeff' : '') + lines([columns.map((it) => it.header)], style);

export const csvRows = (columns: Column[], rows: SqlValue[][], style: CsvStyle): string =>
  lines(
    rows.map((row) => row.map((value, index) => cellOf(columns[index], value, style))),
    style,
  );
