import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { limitsMessage } from '@/core/import/limits';
import type { ImportFile } from '@/core/import/sheet';
import { fileOfBytes, type SourceFile } from '@/core/source-file';
import { openImportFile } from '@/engine/import/sheets';
import { addedCount } from '@/engine/import/undo';
import { formatDay, joinFacts } from '@/i18n/format';
import { listRuns } from '@/store/import/history';
import { Button } from '@/ui/button';
import { Tile } from '@/ui/icon';
import { Input } from '@/ui/input';
import { Card, Stack } from '@/ui/layout';
import { LoadFailure } from '@/ui/list';
import { Row, Rows } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useEngine } from '../shared/engine-context';
import { useAction } from '../shared/use-action';
import { useJob } from '../shared/use-job';
import { useLive } from '../shared/use-live';
import { recordCount } from './summary';

interface ChooseFileProps {
  onFile: (file: ImportFile) => void;
  onRun: (runId: string) => void;
}

export function ChooseFile({ onFile, onRun }: ChooseFileProps) {
  const engine = useEngine();
  const act = useAction();
  const { run, dialog } = useJob();
  const runs = useLive(listRuns);
  const [pasted, setPasted] = useState<string | null>(null);

  async function open(source: SourceFile | null) {
    const file =
      source &&
      (await run(t`Reading the file`, (job) => openImportFile(source, engine.today(), job)));
    if (file) onFile(file);
  }
  const pick = () => act(async () => open(await engine.device.files.pick()));
  const readPasted = () =>
    open(fileOfBytes(t`Pasted rows`, new TextEncoder().encode(pasted ?? '')));

  return (
    <Screen title={t`Import`}>
      <Text>{t`Bring in animals, plants or production from a spreadsheet (CSV, TSV or xlsx), or anything that this app exported. You see a preview before anything is saved.`}</Text>
      <Stack gap={8}>
        <Button primary={pasted === null} icon="import" label={t`Choose a file`} onPress={pick} />
        {pasted === null && (
          <Button icon="paste" label={t`Paste rows`} onPress={() => setPasted('')} />
        )}
      </Stack>
      {pasted !== null && (
        <Card>
          <Text variant="strong">{t`Pasted rows`}</Text>
          <Input
            autoFocus
            multiline
            numberOfLines={6}
            label={t`Pasted rows`}
            value={pasted}
            onChange={(text) => setPasted(text ?? '')}
          />
          <Button primary label={t`Preview`} onPress={readPasted} />
        </Card>
      )}
      <Text variant="detail">{i18n._(limitsMessage)}</Text>
      {runs.error && <LoadFailure retry={runs.retry} />}
      {runs.data?.length ? (
        <Rows title={t`Earlier imports`}>
          {runs.data.map((it) => (
            <Row
              key={it.id}
              title={it.fileName}
              detail={joinFacts(formatDay(it.date), recordCount(addedCount(it)))}
              leading={<Tile icon="import" tone="leaf" />}
              onPress={() => onRun(it.id)}
            />
          ))}
        </Rows>
      ) : null}
      {dialog}
    </Screen>
  );
}
