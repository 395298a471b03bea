import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import type { Paper } from '@/device/printer/port';
import type { Job } from '@/engine/job';
import { deliver, type Delivery } from '@/engine/paper/deliver';
import { Button } from '@/ui/button';
import { Inline } from '@/ui/layout';
import { toast } from '@/ui/overlays';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useEngine } from '../shared/engine-context';
import { useAction } from '../shared/use-action';
import { useJob } from '../shared/use-job';

interface PaperScreenProps {
  title: string;
  description: string;
  /** Says, beside the fields, what stands in the way. */
  isReady?: () => boolean;
  compose: (job: Job) => Promise<Paper>;
  children?: ReactNode;
}

export function PaperScreen({ title, description, isReady, compose, children }: PaperScreenProps) {
  const engine = useEngine();
  const { run, dialog } = useJob();
  const once = useAction();
  const canShare = engine.device.printer.toPdf !== undefined;
  // The progress dialog closes first: iOS shows one dialog at a time.
  const start = (delivery: Delivery) =>
    once(async () => {
      const paper = isReady?.() === false ? undefined : await run(t`Preparing the pages`, compose);
      if (!paper) return;
      await deliver(engine, paper, delivery).catch((error: unknown) => {
        console.warn(error);
        toast(t`This did not work. Try again.`);
      });
    });
  return (
    <Screen
      title={title}
      footer={
        <Inline>
          {canShare && (
            <Button icon="export" label={t`Share as PDF`} onPress={() => start('pdf')} />
          )}
          <Button
            primary
            icon="print"
            label={canShare ? t`Print` : t`Print or save as PDF`}
            onPress={() => start('print')}
          />
        </Inline>
      }
    >
      <Text>{description}</Text>
      {children}
      {dialog}
    </Screen>
  );
}
