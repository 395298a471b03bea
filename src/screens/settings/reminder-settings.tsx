import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useState } from 'react';
import { isTime } from '@/core/days';
import { channels } from '@/core/reminders/reminder';
import type { Toggle } from '@/core/settings';
import { channelNames } from '@/device/notifications/channel-names';
import type { Engine } from '@/engine/engine';
import { saveSettings } from '@/engine/records';
import { readSettings } from '@/store/settings';
import { Button } from '@/ui/button';
import { Tile } from '@/ui/icon';
import { Card, Heading, Labelled, Stack } from '@/ui/layout';
import { MomentInput } from '@/ui/moment-input';
import { toast } from '@/ui/overlays';
import { View } from '@/ui/primitives';
import { Row, Rows } from '@/ui/row';
import { SwitchRow } from '@/ui/switch-row';
import { Text } from '@/ui/text';
import { useEngine, useSettings } from '../shared/engine-context';
import { PermissionBanner } from '../shared/permission-banner';
import { reportFailedSave, useAction } from '../shared/use-action';
import { allowExactAlarms, askPermission, usePermission } from '../shared/use-reminders';

export const browserLimit = () =>
  t`A browser can show reminders only while the app is open in it. The phone app also reminds you when it is closed.`;

/** Read within the write, so that two quick taps on two switches both count. */
const setToggle = (engine: Engine, toggle: Toggle, isOn: boolean) =>
  engine.write(async (changes) => {
    const { toggles } = await readSettings(changes.db);
    await changes.saveSettings({ toggles: { ...toggles, [toggle]: isOn } });
  });

async function sendTest(engine: Engine): Promise<void> {
  const { notifications } = engine.device;
  if ((await notifications.permission()) === 'askable') await askPermission(engine);
  if ((await notifications.permission()) !== 'granted') return toast(t`Notifications are off`);
  const title = t`Test notification`;
  const body = t`Your reminders will look like this.`;
  const id = `test/${engine.device.clock.now()}`;
  await notifications.show({ id, channel: 'tasks', title, body, url: '/reminders' }).then(
    () => toast(t`Sent. If nothing shows, check Do Not Disturb.`),
    () => toast(t`The system refused the notification.`),
  );
}

function ReminderTime() {
  const engine = useEngine();
  const { reminderTime } = useSettings();
  // A browser's field is empty between two keys, and must not jump back meanwhile.
  const [typed, setTyped] = useState<{ time: string | null; over: string }>();
  function change(time: string | null) {
    setTyped({ time, over: reminderTime });
    if (!time || !isTime(time)) return;
    saveSettings(engine, { reminderTime: time })
      .catch(reportFailedSave)
      .finally(() => setTyped((it) => (it?.time === time ? undefined : it)));
  }
  return (
    <Labelled label={t`Daily reminder time`}>
      <MomentInput
        required
        mode="time"
        label={t`Daily reminder time`}
        value={typed?.over === reminderTime ? typed.time : reminderTime}
        onChange={change}
      />
    </Labelled>
  );
}

export function ReminderSettings() {
  const engine = useEngine();
  const run = useAction();
  const { toggles } = useSettings();
  const { needsOpenApp, exactAlarms } = engine.device.notifications;
  return (
    <View>
      <Heading>{t`Reminders`}</Heading>
      <Stack>
        <PermissionBanner permission={usePermission()} />
        {needsOpenApp && <Text variant="detail">{browserLimit()}</Text>}
        <Card>
          <Stack gap={0}>
            {channels.map((toggle) => (
              <SwitchRow
                key={toggle}
                label={channelNames()[toggle]}
                value={toggles[toggle]}
                onChange={(isOn) => setToggle(engine, toggle, isOn).catch(reportFailedSave)}
              />
            ))}
          </Stack>
          <ReminderTime />
        </Card>
        {exactAlarms && (
          <>
            <Text variant="detail">{t`Android can deliver reminders up to an hour late.`}</Text>
            <Button
              label={t`Allow exact times`}
              onPress={() => run(() => allowExactAlarms(engine))}
            />
          </>
        )}
        <Rows>
          <Row
            leads
            title={t`Scheduled reminders`}
            leading={<Tile icon="calendar" tone="plum" />}
            onPress={() => router.push('/reminders')}
          />
          <Row
            title={t`Send a test notification`}
            leading={<Tile icon="bell" tone="plum" />}
            onPress={() => run(() => sendTest(engine))}
          />
        </Rows>
      </Stack>
    </View>
  );
}
