import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { milkingLabels, productionLabels } from '@/core/records/production';
import { formatDay, formatQuantity, joinFacts } from '@/i18n/format';
import { listProduction } from '@/store/production';
import { IconButton } from '@/ui/button';
import { Chips } from '@/ui/chips';
import { Tile } from '@/ui/icon';
import { List } from '@/ui/list';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useEngine } from '../shared/engine-context';
import { productionLooks } from '../shared/production-look';
import { useJob } from '../shared/use-job';
import { usePaged, type Paged } from '../shared/use-live';
import { Charts } from './charts';

type Entry = Awaited<ReturnType<typeof listProduction>>[number];

const Entries = ({ header, entries }: { header: ReactNode; entries: Paged<Entry> }) => (
  <List
    source={entries}
    header={header}
    section={(it) => formatDay(it.date)}
    emptyIcon="harvest"
    empty={t`No entries yet. Log milk, eggs, wool or crops below.`}
    row={(it) => (
      <Row
        title={i18n._(productionLabels[it.type])}
        detail={joinFacts(
          it.withheld && t`Withheld`,
          it.source,
          it.milking && i18n._(milkingLabels[it.milking]),
          it.note,
        )}
        detailTone={it.withheld ? 'alarm' : undefined}
        leading={<Tile {...productionLooks[it.type]} />}
        onPress={() => router.push(`/production/${it.id}`)}
      >
        <Text variant="strong">{formatQuantity(it.quantity, it.unit)}</Text>
      </Row>
    )}
  />
);

export function ProductionScreen() {
  const engine = useEngine();
  const { run, dialog } = useJob();
  const exportCsv = () =>
    run(t`Exporting`, async (job) =>
      (await import('@/engine/export')).exportProduction(engine, job),
    );
  const [charting, setCharting] = useState(false);
  const entries = usePaged(listProduction, null);
  const header = (
    <Chips
      segmented
      label={t`Show`}
      value={charting}
      onChange={setCharting}
      options={[
        { value: false, label: t`Entries` },
        { value: true, label: t`Charts` },
      ]}
    />
  );
  return (
    <Screen
      root
      list
      title={t`Production`}
      action={<IconButton icon="export" label={t`Export CSV`} onPress={exportCsv} />}
      add={{ label: t`Add entry`, onPress: () => router.push('/production/new') }}
    >
      {charting ? (
        <Charts header={header} firstType={entries.data?.[0]?.type ?? 'milk'} />
      ) : (
        <Entries header={header} entries={entries} />
      )}
      {dialog}
    </Screen>
  );
}
