import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import type { Day } from '@/core/days';
import { formOf, pageOf } from '@/core/tasks/links';
import { canTick, taskTraits, type Task, type TaskKind } from '@/core/tasks/task';
import { taskTitle } from '@/core/tasks/title';
import { closesWithOneTick, completeTask, snoozeTask } from '@/engine/tasks/actions';
import { formatDay, formatDue, formatTime, joinFacts } from '@/i18n/format';
import { IconButton } from '@/ui/button';
import { Tile } from '@/ui/icon';
import type { IconName } from '@/ui/icon-paths';
import { choose } from '@/ui/overlays';
import { Row } from '@/ui/row';
import type { Tone } from '@/ui/theme';
import { useEngine } from '../shared/engine-context';
import { onceOnly } from '../shared/second-tap';
import { useAction } from '../shared/use-action';

const looks: Record<TaskKind, [IconName, Tone]> = {
  plant: ['seed', 'leaf'],
  water: ['water', 'water'],
  harvest: ['harvest', 'leaf'],
  feed: ['feed', 'harvest'],
  vaccinateSoon: ['vaccine', 'plum'],
  vaccinate: ['vaccine', 'plum'],
  followUp: ['vet', 'plum'],
  vet: ['vet', 'alarm'],
  dose: ['medicine', 'plum'],
  milkClears: ['milk', 'leaf'],
  eggsClears: ['eggs', 'leaf'],
  meatClears: ['meat', 'leaf'],
  heat: ['breeding', 'plum'],
  birth: ['birth', 'plum'],
  hatch: ['eggs', 'harvest'],
  custom: ['task', 'neutral'],
};

async function isGivenEarly({ dueOn }: Task) {
  const date = formatDay(dueOn);
  const question = t`This dose is not due until ${date}. Was it given today?`;
  return (await choose(question, [t`Yes, given today`])) === 0;
}

export function TaskRow({ task, today, hint }: { task: Task; today: Day; hint?: string | false }) {
  const engine = useEngine();
  const [runTick, runSnooze] = [useAction(), useAction()];
  const title = taskTitle(task, (message) => i18n._(message));
  const [icon, tone] = looks[task.kind];
  const detail = joinFacts(
    task.showOn !== today && formatDue(task.showOn, today),
    task.time && formatTime(task.time),
    task.kind === 'custom' ? task.subject : task.detail,
    task.place,
    hint,
  );
  async function tick() {
    if (!closesWithOneTick(task.kind)) return router.push(formOf(task));
    // The withdrawal period counts from the day of the tick, so a slip would end it early.
    if (task.kind === 'dose' && task.dueOn > today && !(await isGivenEarly(task))) return;
    runTick(() => completeTask(engine, task), t`Done: ${title}`);
  }
  return (
    <Row
      title={title}
      detail={detail}
      detailTone={task.showOn < today ? 'alarm' : undefined}
      leading={<Tile icon={icon} tone={tone} />}
      onPress={() => router.push(pageOf(task))}
    >
      {taskTraits[task.kind].canSnooze && (
        <IconButton
          icon="snooze"
          label={t`Snooze: ${title}`}
          onPress={onceOnly(() => runSnooze(() => snoozeTask(engine, task), t`Snoozed for a day`))}
        />
      )}
      {canTick(task, today) && (
        <IconButton ringed icon="check" label={t`Done: ${title}`} onPress={onceOnly(tick)} />
      )}
    </Row>
  );
}
