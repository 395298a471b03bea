import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useRef, useState, type ComponentProps, type ReactNode } from 'react';
import { isDiskFull } from '@/core/failures';
import { Refusal } from '@/core/refusal';
import { Cancelled, startJob, type Job } from '@/engine/job';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { ErrorText } from '@/ui/layout';
import { Progress } from '@/ui/progress';
import { Text } from '@/ui/text';
import { diskFull } from './use-action';

export function describeFailure(error: unknown): string {
  if (error instanceof Refusal) return error.problems.map((it) => i18n._(it.message)).join(' ');
  console.warn(error);
  return isDiskFull(error) ? diskFull() : t`This did not work. Try again.`;
}

interface Shown {
  title: string;
  cancellable: boolean;
  failure?: string;
}

export interface JobRunner {
  /** One job at a time. The result is undefined if it was cancelled, or failed and said so. */
  run<Result>(
    title: string,
    work: (job: Job) => Promise<Result>,
    /** With `throws`, a failure is left to the caller, such as a form that marks its fields. */
    options?: { cancellable?: boolean; throws?: boolean },
  ): Promise<Result | undefined>;
  /** Render this: it holds the progress bar, Cancel, and the reason for a failure. */
  dialog: ReactNode;
}

/** A phone that goes to sleep would stop the job. */
function Working(props: ComponentProps<typeof Progress>) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return <Progress {...props} />;
}

export function useJob(): JobRunner {
  const [shown, show] = useState<Shown | null>(null);
  const [percent, setPercent] = useState(0);
  const running = useRef<AbortController | null>(null);
  const cancel = () => running.current?.abort();
  useEffect(() => cancel, []);

  const run: JobRunner['run'] = async (title, work, { cancellable = true, throws } = {}) => {
    if (running.current) return undefined;
    running.current = new AbortController();
    setPercent(0);
    show({ title, cancellable });
    try {
      const job = startJob(running.current.signal, (it) => setPercent(Math.floor(it * 100)));
      const result = await work(job);
      show(null);
      return result;
    } catch (error) {
      const hasFailed = !(error instanceof Cancelled);
      show(hasFailed && !throws ? { title, cancellable, failure: describeFailure(error) } : null);
      if (hasFailed && throws) throw error;
      return undefined;
    } finally {
      running.current = null;
    }
  };

  const close = () => (running.current ? shown?.cancellable && cancel() : show(null));
  const dialog = shown && (
    <Dialog label={shown.title} onClose={close}>
      <Text variant="heading">{shown.title}</Text>
      {shown.failure ? (
        <ErrorText>{shown.failure}</ErrorText>
      ) : (
        <Working percent={percent} label={shown.title} />
      )}
      {(shown.failure || shown.cancellable) && (
        <Button quiet tone="neutral" label={shown.failure ? t`Close` : t`Cancel`} onPress={close} />
      )}
    </Dialog>
  );
  return { run, dialog };
}
