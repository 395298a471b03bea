import { msg } from '@lingui/core/macro';
import type { SheetRow } from './sheet-row';

/**
 * A date that is merged over a day's rows is saved only in the first of them. The others get it
 * back, as long as each is of a source that the day has not had yet.
 */
export function datesFromAbove(): (it: SheetRow) => void {
  let above = { line: 0, cell: '', sources: new Set<string>() };
  return (it) => {
    const { line, cells } = it.row;
    const source = it.cell('source') + it.cell('tag');
    const cell = it.cell('date');
    const isOfThatDay = line === above.line + 1 && source !== '' && !above.sources.has(source);
    if (cell || !isOfThatDay) above = { line, cell, sources: new Set() };
    else if (above.cell) {
      cells[it.plan.roles.indexOf('date')] = above.cell;
      it.remarks.push(msg`It has no date, so it got that of the row above.`);
    }
    above.line = line;
    above.sources.add(source);
  };
}
