import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import { correctTimeDone } from '@/engine/tasks/custom';
import type { Db } from '@/store/connection';
import { getRecord } from '@/store/records';
import { DateField } from '../shared/fields';
import { afterAsking, RecordForm } from '../shared/form';
import { useLive } from '../shared/use-live';
import { Loaded } from '../shared/with-record';

async function readDone(db: Db, id: string) {
  const done = await getRecord(db, 'taskDone', id);
  const task = done && (await getRecord(db, 'customTask', done.customTaskId));
  return task && { done, title: task.title };
}

export function TaskDoneFormScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded live={useLive(readDone, id)}>
      {({ done, title }) => (
        <RecordForm
          kind="taskDone"
          title={t`Done: ${title}`}
          initial={done}
          save={(engine, { date }) => correctTimeDone(engine, done, { date })}
          remove={afterAsking((engine) => correctTimeDone(engine, done, 'delete'))}
        >
          <DateField name="date" label={t`Date`} />
        </RecordForm>
      )}
    </Loaded>
  );
}
