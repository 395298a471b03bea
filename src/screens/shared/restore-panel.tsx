import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { useEffect, useState, type ReactNode } from 'react';
import type { Manifest } from '@/core/backup/format';
import { kindNames, kinds } from '@/core/records/registry';
import type { SourceFile } from '@/core/source-file';
import type { Device } from '@/device/port';
import { checkBackup, type CheckedBackup } from '@/engine/backup';
import type { Job } from '@/engine/job';
import { listSafetyCopies, type SafetyCopy } from '@/engine/safety-copies';
import { formatDay, formatNumber, formatTime, joinFacts } from '@/i18n/format';
import { Button } from '@/ui/button';
import { Tile } from '@/ui/icon';
import { Card, ErrorText, Stack } from '@/ui/layout';
import { toast } from '@/ui/overlays';
import { View } from '@/ui/primitives';
import { Row, Rows } from '@/ui/row';
import { Text } from '@/ui/text';
import { useJob } from './use-job';

type Origin = 'file' | 'safetyCopy';

function Contents({ manifest }: { manifest: Manifest }) {
  const rows = new Map(manifest.tables.map((it) => [it.name, it.rows]));
  const lines = [
    ...kindNames.map((kind) => ({ label: i18n._(kinds[kind].title), count: rows.get(kind) ?? 0 })),
    { label: t`Photos`, count: manifest.photos },
  ].filter((it) => it.count > 0);
  const made = joinFacts(formatDay(manifest.madeOn), formatTime(manifest.time));
  return (
    <Card>
      <Text variant="heading">{t`Backup of ${made}`}</Text>
      {lines.length === 0 && <Text>{t`It holds no records.`}</Text>}
      {lines.map(({ label, count }) => (
        <View
          key={label}
          accessible
          style={{ flexDirection: 'row', justifyContent: 'space-between', gap: 12 }}
        >
          <Text>{label}</Text>
          <Text variant="strong" style={{ flexShrink: 0 }}>
            {formatNumber(count)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

interface SafetyCopiesProps {
  device: Device;
  farm: string;
  onChoose: (name: string) => void;
}

function SafetyCopies({ device, farm, onChoose }: SafetyCopiesProps) {
  const [copies, setCopies] = useState<SafetyCopy[] | null>([]);
  useEffect(
    () => void listSafetyCopies(device, farm).then(setCopies, () => setCopies(null)),
    [device, farm],
  );
  if (!copies) return <ErrorText>{t`The safety copies could not be read.`}</ErrorText>;
  if (copies.length === 0) return null;
  return (
    <Stack gap={0}>
      <Rows title={t`Safety copies`}>
        {copies.map(({ name, cause, madeAt }) => {
          const { day, time } = device.clock.local(madeAt);
          return (
            <Row
              key={name}
              title={cause === 'restore' ? t`Before a restore` : t`Before an update`}
              detail={joinFacts(formatDay(day), formatTime(time))}
              leading={<Tile icon="restore" tone="neutral" />}
              onPress={() => onChoose(name)}
            />
          );
        })}
      </Rows>
      <Text variant="detail">{t`The app takes these by itself. They stay on this device, so they are no backup.`}</Text>
    </Stack>
  );
}

interface RestorePanelProps {
  device: Device;
  farm: string;
  /** What restoring does to the records that are there. */
  warning?: string;
  apply: (backup: CheckedBackup, job: Job, from: Origin) => Promise<void>;
  /** These stand before and after the choice of a backup, and give way to its contents. */
  before?: ReactNode;
  after?: ReactNode;
}

/** Choose a file or a safety copy, see what it holds, and restore it. */
export function RestorePanel({ device, farm, warning, apply, before, after }: RestorePanelProps) {
  const { run, dialog } = useJob();
  const [chosen, choose] = useState<{ backup: CheckedBackup; from: Origin }>();

  async function check(from: Origin, opening: Promise<SourceFile | null>) {
    // The system's picker must be gone before the dialog shows; its failure is shown in there.
    if ((await opening.catch(() => undefined)) === null) return;
    await run(t`Checking the backup`, async (job) => {
      const file = await opening;
      if (file) choose({ backup: await checkBackup(file, job), from });
    });
  }

  const restore = ({ backup, from }: NonNullable<typeof chosen>) =>
    run(t`Restoring`, async (job) => {
      await apply(backup, job, from);
      choose(undefined);
      toast(t`Your records were restored.`);
    });

  return (
    <>
      {chosen ? (
        <>
          <Contents manifest={chosen.backup.manifest} />
          {warning ? <Text>{warning}</Text> : null}
          <Button primary label={t`Restore this backup`} onPress={() => restore(chosen)} />
          <Button quiet tone="neutral" label={t`Not now`} onPress={() => choose(undefined)} />
        </>
      ) : (
        <>
          {before}
          <Button
            icon="restore"
            label={t`Restore from a file`}
            onPress={() => check('file', device.files.pick())}
          />
          <SafetyCopies
            device={device}
            farm={farm}
            onChoose={(name) => check('safetyCopy', device.files.kept.open(name))}
          />
          {after}
        </>
      )}
      {dialog}
    </>
  );
}
