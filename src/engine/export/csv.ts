import { inbreedingById } from '@/core/animals/inbreeding';
import { columnsOf, isGenerated } from '@/core/export/columns';
import { csvHeader, csvRows, type CsvStyle } from '@/core/export/csv';
import type { KindName } from '@/core/records/registry';
import type { SqlValue } from '@/core/sql-connection';
import { allParents, exportPages } from '@/store/backup/export-rows';
import type { Db } from '@/store/connection';

/** One kind's CSV file, a page of records at a time and oldest first. */
export async function* csvOf(
  db: Db,
  kind: KindName,
  style: CsvStyle,
  onRows?: (count: number) => Promise<void>,
): AsyncGenerator<string> {
  const columns = columnsOf(kind).filter((it) => style.generated || !isGenerated(it));
  yield csvHeader(columns, style);
  const place = columns.findIndex((it) => it.holds === 'inbreeding');
  const inbreeding = place < 0 ? null : inbreedingById(await allParents(db));
  for await (const page of exportPages(db, kind, columns)) {
    const rows: SqlValue[][] = JSON.parse(page.json);
    if (inbreeding) for (const row of rows) row[place] = inbreeding.get(String(row[place])) ?? 0;
    yield csvRows(columns, rows, style);
    await onRows?.(page.count);
  }
}
