import { t } from '@lingui/core/macro';
import { addedCount, undoImport } from '@/engine/import/undo';
import { formatDay, joinFacts } from '@/i18n/format';
import { getRun, listNotes } from '@/store/import/history';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Heading, Inline } from '@/ui/layout';
import { List, LoadFailure } from '@/ui/list';
import { confirm, toast } from '@/ui/overlays';
import { Screen } from '@/ui/screen';
import { useEngine } from '../shared/engine-context';
import { useJob } from '../shared/use-job';
import { useLive, usePaged } from '../shared/use-live';
import { NoteRow, recordCount, Summary } from './summary';

export function ImportReport({ runId, onClose }: { runId: string; onClose: () => void }) {
  const engine = useEngine();
  const { run, dialog } = useJob();
  const { data: report, error, retry } = useLive(getRun, runId);
  const notes = usePaged(listNotes, runId);
  const count = report ? addedCount(report) : 0;

  async function undo() {
    const question = t`Delete the records that this import added, with any changes made to them since?`;
    if (!(await confirm(question, t`Undo import`))) return;
    const isUndone = await run(t`Undo import`, (job) =>
      undoImport(engine, runId, job).then(() => true),
    );
    if (!isUndone) return;
    toast(t`The import was undone.`);
    onClose();
  }

  const header = report && (
    <>
      <Banner
        icon={count > 0 ? 'check' : 'info'}
        tone={count > 0 ? 'leaf' : 'harvest'}
        title={count > 0 ? t`Imported` : t`Nothing new to import`}
        detail={joinFacts(report.fileName, formatDay(report.date), recordCount(count))}
      />
      <Summary run={report} />
      {notes.data?.length ? <Heading>{t`Rows to check`}</Heading> : null}
    </>
  );
  const footer = (
    <Inline>
      {count > 0 && <Button icon="undo" tone="alarm" label={t`Undo import`} onPress={undo} />}
      <Button primary label={t`Done`} onPress={onClose} />
    </Inline>
  );
  return (
    <Screen list title={t`Import`} footer={footer}>
      <List
        source={notes}
        header={error ? <LoadFailure retry={retry} /> : header}
        row={(note) => <NoteRow note={note} />}
        empty={t`Every row was taken.`}
      />
      {dialog}
    </Screen>
  );
}
