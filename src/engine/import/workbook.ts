import { msg } from '@lingui/core/macro';
import { zipSync } from 'fflate';
import readXlsx from 'read-excel-file/universal';
import { utcToDay } from '@/core/days';
import { tidy } from '@/core/import/amounts';
import { limits, refuseSize } from '@/core/import/limits';
import { refuse } from '@/core/refusal';
import type { ZipEntry } from '../zip-reader';
import type { Sheet } from '@/core/import/sheet';

const ROWS_A_BATCH = 1000;
const BYTES_A_ROW = 50;

function textOf(cell: unknown): string {
  if (cell instanceof Date) {
    if (Number.isNaN(cell.getTime())) return '#VALUE!';
    // A time of day alone is stored as one on the sheet's day zero.
    return cell.getUTCFullYear() < 1900 ? cell.toISOString().slice(11, 16) : utcToDay(cell);
  }
  if (typeof cell !== 'number') return String(cell ?? '');
  // A fourth decimal says that the point is no thousands mark.
  return Number.isInteger(cell) ? String(cell) : String(tidy(cell)).replace(/\.\d{3}$/, '$&0');
}

/** The sheets of an xlsx file that hold anything. */
export async function readWorkbook(entries: ZipEntry[]): Promise<Sheet[]> {
  const parts = entries.filter((it) => /\.(xml|rels)$/.test(it.name));
  if (parts.reduce((sum, it) => sum + it.size, 0) > limits.workbookBytes) refuseSize();
  const unpacked: Record<string, Uint8Array> = {};
  for (const part of parts) unpacked[part.name] = await part.read();
  // The reader unpacks in a Worker, which phones lack, and has no limit. Stored parts need neither.
  const stored = zipSync(unpacked, { level: 0 });
  const sheets = await readXlsx(stored.buffer as ArrayBuffer).catch(() =>
    refuse('file', msg`This file is damaged or was cut off.`),
  );
  return sheets
    .filter(({ data }) => data.length > 0)
    .map(({ sheet, data }) => ({
      name: sheet,
      size: data.length * BYTES_A_ROW,
      async *read() {
        for (let start = 0; start < data.length; start += ROWS_A_BATCH) {
          const rows = data
            .slice(start, start + ROWS_A_BATCH)
            .map((cells, index) => ({ line: start + index + 1, cells: cells.map(textOf) }));
          yield { rows, done: (start + rows.length) * BYTES_A_ROW };
        }
      },
    }));
}
