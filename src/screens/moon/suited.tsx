import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { suitsOf, type Omen } from '@/core/almanac/suits';
import type { Day } from '@/core/days';
import { moonAdvice } from '@/core/moon';
import { pageOf } from '@/core/tasks/links';
import { taskTitle } from '@/core/tasks/title';
import { loadEncyclopedia } from '@/i18n/encyclopedia/load';
import { formatDay, joinFacts } from '@/i18n/format';
import { useLanguage } from '@/i18n/language';
import { listSuited } from '@/store/almanac';
import type { Language } from '@/core/languages';
import type { Db } from '@/store/connection';
import { Icon } from '@/ui/icon';
import { ErrorText, Inline } from '@/ui/layout';
import { Touchable } from '@/ui/primitives';
import { Text } from '@/ui/text';
import { TARGET, useTheme } from '@/ui/theme';
import { useLive } from '../shared/use-live';

async function readSuited(db: Db, day: Day, omen: Omen, language: Language) {
  const { plants } = await loadEncyclopedia(language);
  const tag = 'advice' in omen ? i18n._(moonAdvice[omen.advice].tag) : '';
  return listSuited(db, day, suitsOf(omen, plants.values(), tag));
}

function Chip({ label, path, isTask }: { label: string; path: string; isTask?: boolean }) {
  const { line, leaf } = useTheme();
  return (
    <Touchable
      onPress={() => router.push(path)}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        flexShrink: 1,
        gap: 6,
        minHeight: TARGET,
        paddingHorizontal: 14,
        borderRadius: TARGET / 2,
        borderWidth: 1,
        borderColor: line,
      }}
    >
      {isTask && <Icon name="task" color={leaf.ink} size={20} />}
      <Text>{label}</Text>
    </Touchable>
  );
}

/** The user's own tasks and plants that a day suits. */
export function Suited({ day, by }: { day: Day; by: Omen }) {
  const { data, error } = useLive(readSuited, day, by, useLanguage());
  if (error) return <ErrorText>{t`Couldn't load your records.`}</ErrorText>;
  if (!data || data.tasks.length + data.plants.length === 0) return null;
  return (
    <Inline>
      {data.tasks.map((task) => (
        <Chip
          isTask
          key={`${task.kind}/${task.refId}`}
          label={joinFacts(
            taskTitle({ ...task, count: 1 }, (it) => i18n._(it)),
            formatDay(task.showOn, 'short'),
          )}
          path={pageOf(task)}
        />
      ))}
      {data.plants.map(({ id, name }) => (
        <Chip key={id} label={name} path={`/plants/${id}`} />
      ))}
    </Inline>
  );
}
