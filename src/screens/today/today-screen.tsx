import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useState } from 'react';
import { addDays } from '@/core/days';
import { taskKey, type Task } from '@/core/tasks/task';
import { compareKeys } from '@/core/text';
import { formatDay } from '@/i18n/format';
import { listFeedingTasks } from '@/store/tasks/feeding-queries';
import { listTasks } from '@/store/tasks/queries';
import { Button, IconButton } from '@/ui/button';
import { List } from '@/ui/list';
import { Screen } from '@/ui/screen';
import { useToday } from '../shared/engine-context';
import { useLive, usePaged } from '../shared/use-live';
import { BackupMention } from './backup-mention';
import { MoonCard } from './moon-card';
import { NoTasks } from './no-tasks';
import { QuickLog } from './quick-log';
import { ReminderBanner } from './reminder-banner';
import { TaskRow } from './task-row';
import { RainOffer, rainHint } from './weather/rain-offer';
import { useWeather } from './weather/use-weather';
import { WeatherStrip } from './weather/weather-strip';
import { WithheldToday } from './withheld-today';

const UPCOMING_DAYS = 14;

export function TodayScreen() {
  const today = useToday();
  const weather = useWeather();
  const [daysAhead, setDaysAhead] = useState(UPCOMING_DAYS);
  const dated = usePaged(listTasks, { today, to: addDays(today, daysAhead) });
  const feeding = useLive(listFeedingTasks, today);
  const tasks =
    dated.data &&
    feeding.data &&
    [...dated.data, ...feeding.data].sort((a, b) => compareKeys(a.showOn, b.showOn));
  const section = ({ showOn }: Task) =>
    showOn < today ? t`Overdue` : showOn === today ? t`Due` : t`Upcoming`;
  const retry = () => {
    dated.retry();
    feeding.retry();
  };
  return (
    <Screen
      root
      list
      title={t`Today`}
      overline={formatDay(today, 'long')}
      action={
        <>
          <IconButton icon="search" label={t`Search`} onPress={() => router.push('/search')} />
          <IconButton icon="add" label={t`Add task`} onPress={() => router.push('/tasks/new')} />
        </>
      }
    >
      <List
        source={{
          data: tasks?.map((task) => ({ ...task, id: taskKey(task) })),
          error: dated.error ?? feeding.error,
          retry,
          loadMore: dated.loadMore,
        }}
        section={section}
        row={(task) => <TaskRow task={task} today={today} hint={rainHint(task, weather, today)} />}
        empty={t`Nothing is coming up.`}
        footer={
          <Button
            quiet
            label={t`Look further ahead`}
            onPress={() => setDaysAhead(Math.min(daysAhead * 3, 3650))}
          />
        }
        header={
          <>
            <ReminderBanner hasTasks={Boolean(tasks?.length)} />
            <MoonCard today={today} />
            {weather && <WeatherStrip weather={weather} />}
            <WithheldToday today={today} />
            <QuickLog />
            {weather && <RainOffer weather={weather} />}
            <BackupMention today={today} />
            {tasks?.every((task) => task.showOn > today) && <NoTasks />}
          </>
        }
      />
    </Screen>
  );
}
