import { useEffect, useState } from 'react';
import { MustAsk, type Answers, type Question } from '@/core/import/questions';
import type { ImportFile } from '@/core/import/sheet';
import type { Engine } from '@/engine/engine';
import { previewImport, type Preview } from '@/engine/import/run';
import { surveyFile, type Survey } from '@/engine/import/survey';
import { startJob, type Job } from '@/engine/job';
import { useEngine } from '../shared/engine-context';

interface Look {
  /** Those that it was made for. */
  answers?: Answers;
  survey?: Survey;
  preview?: Preview;
  /** A question that stopped the reading. */
  stoppedBy?: Question;
  error?: unknown;
}

async function lookAt(engine: Engine, file: ImportFile, answers: Answers, job: Job): Promise<Look> {
  const look: Look = { answers };
  try {
    look.survey = await surveyFile(file, answers, engine.today(), job);
    look.preview = await previewImport(engine, look.survey, job);
  } catch (error) {
    if (error instanceof MustAsk) look.stoppedBy = error.question;
    else look.error = error;
  }
  return look;
}

/** What the file would give with these answers. The last look stays while the next is made. */
export function usePreview(file: ImportFile, answers: Answers) {
  const engine = useEngine();
  const [look, setLook] = useState<Look>({});
  useEffect(() => {
    const control = new AbortController();
    void lookAt(engine, file, answers, startJob(control.signal)).then(
      (next) => control.signal.aborted || setLook(next),
    );
    return () => control.abort();
  }, [engine, file, answers]);
  return { ...look, isLoading: look.answers !== answers };
}
