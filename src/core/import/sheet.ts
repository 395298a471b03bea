import type { Row } from './cells';

/** One table: a text file, a sheet of a workbook, or a file within a zip. */
export interface Sheet {
  name: string;
  /** In bytes, or as many as its text would take. */
  size: number;
  /** From the top each time, a batch at a time. `done` is the part of `size` read so far. */
  read(encoding?: string): AsyncIterable<{ rows: Row[]; done: number }>;
  /** The first bytes, of a sheet that is text. */
  head?: Uint8Array;
}

export interface ImportFile {
  name: string;
  sheets: Sheet[];
  /** The files of a zip are imported together if they are the app's own export. */
  isZip: boolean;
}
