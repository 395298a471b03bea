import type { Day } from '../days';
import { isBlank, shapeOf, type Row, type Shape } from './cells';

/** A column as the first rows show it. */
export interface SampleColumn {
  index: number;
  header: string;
  /** One for each row, blank ones included. */
  cells: string[];
  filled: string[];
  /** The shape that most filled cells have. */
  shape: Shape;
}

const CELLS_TO_JUDGE = 60;

export const mostly = (cells: string[], test: (cell: string) => unknown): boolean =>
  cells.filter(test).length * 2 >= Math.max(cells.length, 1);

export function sampleColumns(headers: string[], rows: Row[], today: Day): SampleColumn[] {
  return headers.map((header, index) => {
    const cells = rows.map((row) => row.cells[index] ?? '');
    const filled = cells.filter((cell) => !isBlank(cell));
    const shapes = filled.slice(0, CELLS_TO_JUDGE).map((cell) => shapeOf(cell, today));
    const usual = [...new Set(shapes)].find(
      (shape) => shape !== 'text' && mostly(shapes, (it) => it === shape),
    );
    return { index, header, cells, filled, shape: usual ?? (filled.length > 0 ? 'text' : 'blank') };
  });
}
