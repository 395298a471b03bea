import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { Tile } from '@/ui/icon';
import { Row, Rows } from '@/ui/row';
import { useEngine } from '../shared/engine-context';
import { useLastBackup } from '../shared/last-backup';
import { useJob } from '../shared/use-job';

export function YourData() {
  const engine = useEngine();
  const { run, dialog } = useJob();
  const start = (what: 'exportAll' | 'exportCalendar') =>
    run(t`Exporting`, async (job) => (await import('@/engine/export'))[what](engine, job));
  return (
    <>
      <Rows title={t`Your data`}>
        <Row
          title={t`Backup and restore`}
          detail={useLastBackup()}
          leading={<Tile icon="backup" tone="leaf" />}
          leads
          onPress={() => router.push('/backup')}
        />
        <Row
          title={t`Import`}
          leading={<Tile icon="folder" tone="water" />}
          leads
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
        <Row
          title={t`Delete all data`}
          leading={<Tile icon="delete" tone="alarm" />}
          leads
          onPress={() => router.push('/erase')}
        />
      </Rows>
      {dialog}
    </>
  );
}
