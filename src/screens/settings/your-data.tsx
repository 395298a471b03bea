import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { Tile } from '@/ui/icon';
import { Heading, Stack } from '@/ui/layout';
import { Row, RowPlace } from '@/ui/row';
import { useEngine } from '../shared/engine-context';
import { useLastBackup } from '../shared/last-backup';
import { useJob } from '../shared/use-job';

export function YourData() {
  const engine = useEngine();
  const { run, dialog } = useJob();
  const start = (what: 'exportAll' | 'exportCalendar') =>
    run(t`Exporting`, async (job) => (await import('@/engine/export'))[what](engine, job));
  return (
    <Stack gap={0}>
      <Heading>{t`Your data`}</Heading>
      <RowPlace value={{ first: true, last: false }}>
        <Row
          title={t`Backup and restore`}
          detail={useLastBackup()}
          leading={<Tile icon="backup" tone="leaf" />}
          onPress={() => router.push('/backup')}
        />
      </RowPlace>
      <RowPlace value={{ first: false, last: false }}>
        <Row
          title={t`Import`}
          leading={<Tile icon="folder" tone="water" />}
          onPress={() => router.push('/import')}
        />
        <Row
          title={t`Export all (CSV)`}
          leading={<Tile icon="export" tone="water" />}
          onPress={() => start('exportAll')}
        />
        <Row
          title={t`Export tasks to a calendar`}
          leading={<Tile icon="calendar" tone="water" />}
          onPress={() => start('exportCalendar')}
        />
      </RowPlace>
      <RowPlace value={{ first: false, last: true }}>
        <Row
          title={t`Delete all data`}
          leading={<Tile icon="delete" tone="alarm" />}
          onPress={() => router.push('/erase')}
        />
      </RowPlace>
      {dialog}
    </Stack>
  );
}
