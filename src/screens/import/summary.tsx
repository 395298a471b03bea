import { i18n } from '@lingui/core';
import { plural, t } from '@lingui/core/macro';
import { kindNames, kinds } from '@/core/records/registry';
import { formatNumber, joinFacts } from '@/i18n/format';
import type { ImportNote, ImportRun } from '@/store/import/history';
import { Row } from '@/ui/row';
import { Stats } from '@/ui/stat';

export const recordCount = (count: number) =>
  plural(count, { one: '# record', other: '# records' });

/** What was added, by kind, and how many rows were not. */
export function Summary({ run: { added, noted } }: { run: ImportRun }) {
  const counts: [label: string, count: number][] = [
    ...kindNames.map((kind): [string, number] => [i18n._(kinds[kind].title), added[kind] ?? 0]),
    [t`Already recorded`, noted.known],
    [t`Quantity of 0`, noted.zero],
    [t`Other rows not taken`, noted.skipped],
    [t`Taken with a remark`, noted.remark],
  ];
  return (
    <Stats
      stats={counts.map(([label, count]) => count > 0 && { label, value: formatNumber(count) })}
    />
  );
}

export function NoteRow({ note: { file, line, reason, text } }: { note: ImportNote }) {
  return <Row title={reason} detail={joinFacts(file, t`Line ${line}`, text)} />;
}
