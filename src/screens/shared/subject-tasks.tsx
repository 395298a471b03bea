import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { hasLeft, type Animal } from '@/core/records/animal';
import type { CustomTask } from '@/core/records/custom-task';
import { formatDue, joinFacts } from '@/i18n/format';
import { listCustomTasks, type TaskSubject } from '@/store/tasks/custom-queries';
import { Tile } from '@/ui/icon';
import { LoadFailure } from '@/ui/list';
import { Row, Rows } from '@/ui/row';
import { useToday } from './engine-context';
import { useLive } from './use-live';

export function repeatText({
  repeatEvery: count,
  repeatUnit,
}: Pick<CustomTask, 'repeatEvery' | 'repeatUnit'>) {
  if (count === null) return null;
  return {
    day: plural(count, { one: 'Every day', other: 'Every # days' }),
    week: plural(count, { one: 'Every week', other: 'Every # weeks' }),
    month: plural(count, { one: 'Every month', other: 'Every # months' }),
    year: plural(count, { one: 'Every year', other: 'Every # years' }),
  }[repeatUnit];
}

export const addTask = ({ link, id }: TaskSubject) => ({
  label: t`Add task`,
  icon: 'task' as const,
  onPress: () => router.push(`/tasks/new?${link}=${id}`),
});

/** The open tasks and routines of a plant, a bed or an animal. Nothing, if it has none. */
export function SubjectTasks(subject: TaskSubject) {
  const today = useToday();
  const { data, error, retry } = useLive(listCustomTasks, { done: false, subject });
  if (error) return <LoadFailure retry={retry} />;
  return data?.length ? (
    <Rows>
      {data.map((task) => (
        <Row
          key={task.id}
          title={task.title}
          detail={joinFacts(formatDue(task.dueOn, today), repeatText(task))}
          detailTone={task.dueOn < today ? 'alarm' : undefined}
          leading={<Tile icon={task.repeatEvery ? 'repeat' : 'task'} tone="neutral" />}
          onPress={() => router.push(`/tasks/${task.id}`)}
        />
      ))}
    </Rows>
  ) : null;
}

/** Its routines rest once an animal has left. */
export const AnimalTasks = ({ animal }: { animal: Animal }) =>
  hasLeft(animal.status) ? null : <SubjectTasks link="animalId" id={animal.id} />;
