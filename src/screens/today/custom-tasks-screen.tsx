import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useState } from 'react';
import { formatDay, joinFacts } from '@/i18n/format';
import { listCustomTasks } from '@/store/tasks/custom-queries';
import { Chips } from '@/ui/chips';
import { Tile } from '@/ui/icon';
import { List } from '@/ui/list';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { repeatText } from '../shared/subject-tasks';
import { usePaged } from '../shared/use-live';

export function CustomTasksScreen() {
  const [done, setDone] = useState(false);
  return (
    <Screen
      list
      title={t`My tasks`}
      add={{ label: t`Add task`, onPress: () => router.push('/tasks/new') }}
    >
      <List
        source={usePaged(listCustomTasks, { done })}
        emptyIcon="task"
        empty={t`Add a task for anything else that needs doing.`}
        header={
          <Chips
            segmented
            label={t`Show`}
            value={done}
            onChange={setDone}
            options={[
              { value: false, label: t`To do` },
              { value: true, label: t`Done` },
            ]}
          />
        }
        row={(it) => (
          <Row
            title={it.title}
            detail={joinFacts(formatDay(it.dueOn), repeatText(it), it.subject)}
            leading={<Tile icon={it.repeatEvery ? 'repeat' : 'task'} tone="neutral" />}
            onPress={() => router.push(`/tasks/${it.id}`)}
          />
        )}
      />
    </Screen>
  );
}
