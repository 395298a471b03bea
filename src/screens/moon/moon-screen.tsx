import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import type { Almanac } from '@/core/almanac/almanac';
import { addDays, addMonths, isDay, monthOf, type Day } from '@/core/days';
import type { PlantPart } from '@/core/encyclopedia/entries';
import { moonAdvice, moonOn, type Moon } from '@/core/moon';
import { formatDay, formatTime, joinFacts } from '@/i18n/format';
import { BelowFold } from '@/ui/below-fold';
import { IconButton } from '@/ui/button';
import { Chips } from '@/ui/chips';
import { Card } from '@/ui/layout';
import { LoadFailure } from '@/ui/list';
import { View } from '@/ui/primitives';
import { Row, Rows } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useEngine, useToday } from '../shared/engine-context';
import { MoonIcon } from '../shared/moon';
import { partLooks } from '../shared/plant-look';
import { useAlmanac } from '../shared/use-almanac';
import { AdviceCard, PartCard, SkyCard } from './day-cards';
import { MonthGrid, type Tag } from './month-grid';
import { adviceLooks, partLabels, quarterLabels } from './wording';

const cycles = { new: 0, first: 0.25, full: 0.5, last: 0.75 };

const adviceTag = (advice: Moon['advice']): Tag => ({
  ...adviceLooks[advice],
  label: i18n._(moonAdvice[advice].tag),
});
const partTag = (part: PlantPart): Tag => ({ ...partLooks[part], label: i18n._(partLabels[part]) });

function Quarters({
  almanac,
  first,
  onChoose,
}: {
  almanac: Almanac;
  first: Day;
  onChoose: (day: Day) => void;
}) {
  const quarters = useMemo(
    () => almanac.quartersBetween(first, addDays(addMonths(first, 1), -1)),
    [almanac, first],
  );
  return (
    <Rows title={t`Phases this month`}>
      {quarters.map(({ quarter, day, time }) => (
        <Row
          key={day}
          title={i18n._(quarterLabels[quarter])}
          detail={joinFacts(formatDay(day, 'long'), formatTime(time))}
          leading={<MoonIcon cycle={cycles[quarter]} size={32} />}
          onPress={() => onChoose(day)}
        />
      ))}
    </Rows>
  );
}

export function MoonScreen() {
  const today = useToday();
  const { clock } = useEngine().device;
  const { data: almanac, error, retry } = useAlmanac();
  const { month } = useLocalSearchParams<{ month?: string }>();
  // Date reads the years below 100 as the twentieth century, and days end with the year 9999.
  const isKnown = isDay(`${month}-01`) && /^[12]/.test(`${month}`);
  const first = `${isKnown ? month : monthOf(today)}-01`;
  const [tapped, setTapped] = useState<Day | null>(null);
  const chosen = [tapped, today].find((day) => day?.startsWith(monthOf(first))) ?? first;
  const [view, setView] = useState<'phase' | 'part'>('phase');
  const turn = (months: number) => router.setParams({ month: monthOf(addMonths(first, months)) });
  const showToday = () => {
    setTapped(null);
    router.setParams({ month: monthOf(today) });
  };
  const tagging =
    view === 'part' && almanac
      ? {
          tags: (Object.keys(partLooks) as PlantPart[]).map(partTag),
          tagOn: (day: Day) => partTag(almanac.partOn(day)),
        }
      : {
          tags: (Object.keys(adviceLooks) as Moon['advice'][]).map(adviceTag),
          tagOn: (day: Day) => adviceTag(moonOn(day, clock).advice),
        };
  return (
    <Screen
      title={t`Moon calendar`}
      action={
        chosen !== today && (
          <IconButton icon="calendar" label={t`Go to today`} onPress={showToday} />
        )
      }
    >
      <Card>
        <View style={{ flexDirection: 'row', alignItems: 'center', margin: -6 }}>
          <IconButton icon="previous" label={t`Previous month`} onPress={() => turn(-1)} />
          <Text
            role="heading"
            aria-level={2}
            aria-live="polite"
            variant="heading"
            style={{ flex: 1, textAlign: 'center' }}
          >
            {formatDay(first, 'monthYear')}
          </Text>
          <IconButton icon="next" label={t`Next month`} onPress={() => turn(1)} />
        </View>
        <MonthGrid first={first} chosen={chosen} onChoose={setTapped} {...tagging} />
        <Chips
          segmented
          label={t`Tag days by`}
          value={view}
          onChange={setView}
          options={[
            { value: 'phase', label: t({ message: 'Phase', context: 'moon' }) },
            { value: 'part', label: t`Biodynamic` },
          ]}
        />
      </Card>
      {view === 'part' && almanac && <PartCard day={chosen} almanac={almanac} isDated />}
      <AdviceCard day={chosen} />
      {view === 'phase' && almanac && <PartCard day={chosen} almanac={almanac} isDated={false} />}
      {error && <LoadFailure retry={retry} />}
      {almanac && (
        <BelowFold>
          <SkyCard day={chosen} almanac={almanac} />
          <Quarters almanac={almanac} first={first} onChoose={setTapped} />
        </BelowFold>
      )}
      <Text variant="detail">{t`Gardening by the moon is a tradition, not proven science. Weather and soil come first.`}</Text>
      <Text variant="detail">{t`Root, leaf, flower and fruit days follow the constellation that the moon stands in at local noon, by the unequal borders of the International Astronomical Union. Ophiuchus counts as Scorpius.`}</Text>
    </Screen>
  );
}
