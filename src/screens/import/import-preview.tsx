import { i18n } from '@lingui/core';
import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { MustAsk, type Answers, type Question } from '@/core/import/questions';
import { importKinds } from '@/core/import/roles';
import type { ImportFile } from '@/core/import/sheet';
import { kinds } from '@/core/records/registry';
import { PREVIEW_ROWS, runImport, type Preview } from '@/engine/import/run';
import { surveyFile } from '@/engine/import/survey';
import { addedCount } from '@/engine/import/undo';
import { Button } from '@/ui/button';
import { Chips } from '@/ui/chips';
import { Card, ErrorText, Inline } from '@/ui/layout';
import { Rows } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { SwitchRow } from '@/ui/switch-row';
import { Text } from '@/ui/text';
import { useEngine } from '../shared/engine-context';
import { describeFailure, useJob } from '../shared/use-job';
import { Columns } from './columns';
import { ExampleRow } from './example-row';
import { QuestionCard } from './question-card';
import { NoteRow, Summary } from './summary';
import { usePreview } from './use-preview';

const NOTES_SHOWN = 10;

/** The encoding comes before all else, and once chosen it makes room for the rest. */
const isSettled = ({ topic, isOpen }: Question) => topic === 'encoding' && !isOpen;

function Outcome({ preview: { run, isWhole, examples } }: { preview: Preview }) {
  const count = PREVIEW_ROWS;
  return (
    <>
      <Summary run={run} />
      {!isWhole && (
        <Text variant="detail">
          {plural(count, {
            one: 'The preview covers the first # row. The import takes them all.',
            other: 'The preview covers the first # rows. The import takes them all.',
          })}
        </Text>
      )}
      <Rows title={t`Preview`}>
        {examples.map((it) => (
          <ExampleRow key={it.entry.id} example={it} />
        ))}
      </Rows>
    </>
  );
}

interface ImportPreviewProps {
  file: ImportFile;
  onDone: (runId: string) => void;
  onClose: () => void;
}

export function ImportPreview({ file, onDone, onClose }: ImportPreviewProps) {
  const engine = useEngine();
  const { run, dialog } = useJob();
  const [answers, setAnswers] = useState<Answers>({});
  // A question can also come up far down a file, while it is being imported.
  const [late, setLate] = useState<Question | null>(null);
  const { survey, preview, stoppedBy, error, isLoading } = usePreview(file, answers);
  const [part, otherPart] = survey?.parts ?? [];
  const plan = part?.plan;
  const answer = (change: Answers) => setAnswers((before) => ({ ...before, ...change }));

  const isLateOpen = late !== null && !(late.topic in answers);
  const asked = [
    stoppedBy ?? [],
    survey?.questions ?? [],
    late ? { ...late, isOpen: isLateOpen } : [],
  ].flat();
  const topics = [...new Set([...(survey?.questions ?? []), ...asked].map((it) => it.topic))];
  const questions = topics.flatMap((topic) => asked.find((it) => it.topic === topic) ?? []);
  const isReady = preview && !isLateOpen && (addedCount(preview.run) > 0 || !preview.isWhole);

  async function start() {
    const done = await run(t`Importing`, async (job) => {
      try {
        return await runImport(
          engine,
          await surveyFile(file, answers, engine.today(), job.part(0, 0.05)),
          job.part(0.05, 1),
        );
      } catch (thrown) {
        if (!(thrown instanceof MustAsk)) throw thrown;
        setLate(thrown.question);
        setAnswers(({ [thrown.question.topic as 'encoding']: refused, ...others }) => others);
        return undefined;
      }
    });
    if (done) onDone(done.id);
  }

  const cardOf = (question: Question) => (
    <QuestionCard key={question.topic} {...{ question, file, plan, answers }} onAnswer={answer} />
  );
  const footer = (
    <Inline>
      <Button quiet tone="neutral" label={t`Cancel`} onPress={onClose} />
      {isReady && (
        <Button primary label={t({ message: 'Import', context: 'button' })} onPress={start} />
      )}
    </Inline>
  );
  const spinner = isLoading && (
    <ActivityIndicator aria-label={t`Reading the file`} style={{ padding: 12 }} />
  );
  return (
    <Screen title={t`Import`} action={spinner} footer={footer}>
      <Text variant="heading">{file.name}</Text>
      {file.sheets.length > 1 && !otherPart && (
        <Chips
          label={t`Sheet`}
          options={file.sheets.map(({ name }, value) => ({ value, label: name }))}
          value={answers.sheet ?? (part && file.sheets.indexOf(part.sheet))}
          onChange={(sheet) =>
            setAnswers(({ encoding }) => ({ sheet, ...(encoding && { encoding }) }))
          }
        />
      )}
      {(plan || answers.kind) && (
        <Chips
          segmented
          label={t`What the file holds`}
          options={importKinds.map((value) => ({ value, label: i18n._(kinds[value].title) }))}
          value={answers.kind ?? plan?.kind}
          onChange={(kind) => answer({ kind, columns: undefined, headerLine: undefined })}
        />
      )}
      {error ? <ErrorText>{describeFailure(error)}</ErrorText> : null}
      {questions.filter((it) => !isSettled(it)).map(cardOf)}
      {plan && (answers.createSources || Boolean(preview?.newSources.length)) && (
        <Card>
          <SwitchRow
            label={t`Create the animals and plants that are not yet records`}
            value={answers.createSources ?? false}
            onChange={(createSources) => answer({ createSources })}
          />
          <Text variant="detail">{preview?.newSources.join(', ')}</Text>
        </Card>
      )}
      {preview && !isReady && !isLateOpen && (
        <Text variant="strong">{t`Nothing new to import`}</Text>
      )}
      {preview && <Outcome preview={preview} />}
      {part && plan && (
        <Columns plan={plan} head={part.isChart ? undefined : part.head} onAnswer={answer} />
      )}
      <Rows title={t`Rows to check`}>
        {(preview?.notes ?? []).slice(0, NOTES_SHOWN).map((it) => (
          <NoteRow key={it.id} note={it} />
        ))}
      </Rows>
      {questions.filter(isSettled).map(cardOf)}
      {dialog}
    </Screen>
  );
}
