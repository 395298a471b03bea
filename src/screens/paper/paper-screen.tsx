import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import type { Paper } from '@/device/printer/port';
import type { Job } from '@/engine/job';
import { deliver, type Delivery } from '@/engine/paper/deliver';
import { Button } from '@/ui/button';
import { Inline } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useEngine } from '../shared/engine-context';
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
  const canShare = engine.device.printer.toPdf !== undefined;
  function start(delivery: Delivery) {
    if (isReady?.() === false) return;
    void run(t`Preparing the pages`, async (job) => deliver(engine, await compose(job), delivery));
  }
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
