import { msg } from '@lingui/core/macro';
import { refuse } from '../refusal';

/** Text is streamed. A workbook is read whole, so it has a lower limit. Both count unpacked bytes. */
export const limits = { bytes: 300_000_000, rows: 3_000_000, workbookBytes: 50_000_000 };

export const limitsMessage = msg`A file may hold up to 300 MB and 3 million rows, and a workbook up to 50 MB once unpacked.`;

export const refuseSize = (): never =>
  refuse(
    'file',
    msg`This file is too large. The limit is 300 MB and 3 million rows, or 50 MB for a workbook once unpacked. Split it, or save it as CSV.`,
  );
