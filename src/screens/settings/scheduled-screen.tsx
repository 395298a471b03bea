import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import type { Toggle } from '@/core/settings';
import type { Engine } from '@/engine/engine';
import { compareKeys } from '@/core/text';
import { formatDay, formatTime } from '@/i18n/format';
import { Tile } from '@/ui/icon';
import type { IconName } from '@/ui/icon-paths';
import { ErrorText } from '@/ui/layout';
import { List } from '@/ui/list';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import type { Tone } from '@/ui/theme';
import { useEngine } from '../shared/engine-context';
import { PermissionBanner } from '../shared/permission-banner';
import { loadReminders, usePermission, useSystemRead } from '../shared/use-reminders';
import { browserLimit } from './reminder-settings';

const looks: Record<Toggle, { icon: IconName; tone: Tone }> = {
  tasks: { icon: 'task', tone: 'leaf' },
  feeding: { icon: 'feed', tone: 'harvest' },
  vet: { icon: 'vet', tone: 'alarm' },
  vaccination: { icon: 'vaccine', tone: 'plum' },
  weather: { icon: 'frost', tone: 'water' },
};

/** Asked of the system, not of the plan, so that it shows what will really come. */
async function readPending(engine: Engine) {
  const { notifications, clock } = engine.device;
  const hasFailed = await (await loadReminders()).reconcileReminders(engine).then(
    () => false,
    () => true,
  );
  const rows = (await notifications.pending()).map(({ when, ...notice }) => ({
    ...notice,
    ...('at' in when ? clock.local(when.at) : { day: '', time: when.dailyAt }),
  }));
  rows.sort((a, b) => compareKeys(a.day + a.time, b.day + b.time));
  return { rows, hasFailed };
}

export function ScheduledScreen() {
  const { needsOpenApp } = useEngine().device.notifications;
  const permission = usePermission();
  const { data, error, retry } = useSystemRead('pending', readPending);
  return (
    <Screen list title={t`Scheduled reminders`}>
      <List
        source={{ data: data?.rows, error, retry }}
        section={({ day }) => (day ? formatDay(day, 'long') : t`Every day`)}
        emptyIcon="bell"
        empty={t`Nothing is scheduled. Tasks, feeding times and vet appointments will show here.`}
        header={
          <>
            <PermissionBanner permission={permission} />
            {needsOpenApp && <Text variant="detail">{browserLimit()}</Text>}
            {data?.rows.length ? (
              <Text variant="detail">{t`This is what will come if nothing is ticked off.`}</Text>
            ) : null}
            <ErrorText>
              {data?.hasFailed && t`Some reminders could not be scheduled. The app keeps trying.`}
            </ErrorText>
          </>
        }
        row={(it) => (
          <Row
            title={it.title}
            detail={it.body}
            leading={<Tile {...looks[it.channel]} />}
            onPress={() => router.navigate(it.url)}
          >
            <Text variant="strong">{formatTime(it.time)}</Text>
          </Row>
        )}
      />
    </Screen>
  );
}
