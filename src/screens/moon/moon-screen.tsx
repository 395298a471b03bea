import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { getCalendars } from 'expo-localization';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { addDays, addMonths, eachDay, isDay, monthOf, weekdayOf, type Day } from '@/core/days';
import { moonAdvice, phaseLabels } from '@/core/moon';
import { formatDay, joinFacts } from '@/i18n/format';
import { IconButton, Touchable } from '@/ui/button';
import { Card, Inline } from '@/ui/layout';
import { Badge } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { useToday } from '../shared/engine-context';
import { MoonIcon, useMoon } from '../shared/moon';

const tones = { plant: 'leaf', harvest: 'harvest', prune: 'plum', rest: 'neutral' } as const;

function DayCell({ day, chosen, onPress }: { day: Day; chosen: boolean; onPress: () => void }) {
  const { phase, advice, cycle } = useMoon(day);
  const { leaf, card } = useTheme();
  const tag = i18n._(moonAdvice[advice].tag);
  return (
    <Touchable
      testID={`moon-day-${day}`}
      aria-label={joinFacts(formatDay(day), i18n._(phaseLabels[phase]), tag)}
      onPress={onPress}
      style={[styles.cell, { borderWidth: 2, borderColor: chosen ? leaf.ink : card }]}
    >
      <Text variant="detail">{Number(day.slice(8))}</Text>
      <MoonIcon cycle={cycle} size={24} />
      <Badge small label={tag} tone={tones[advice]} />
    </Touchable>
  );
}

export function MoonScreen() {
  const today = useToday();
  const { month } = useLocalSearchParams<{ month?: string }>();
  const first = `${isDay(`${month}-01`) ? month : monthOf(today)}-01`;
  const [tapped, setTapped] = useState(today);
  const chosen = monthOf(tapped) === monthOf(first) ? tapped : first;
  const { phase, advice } = useMoon(chosen);
  // The device counts weekdays from 1 for Sunday.
  const start = addDays(
    first,
    -((weekdayOf(first) + 8 - (getCalendars()[0].firstWeekday ?? 2)) % 7),
  );
  const turn = (months: number) => router.setParams({ month: monthOf(addMonths(first, months)) });
  return (
    <Screen title={t`Moon calendar`}>
      <Card>
        <Inline>
          <IconButton icon="previous" label={t`Previous month`} onPress={() => turn(-1)} />
          <Text variant="heading" style={{ flex: 1, textAlign: 'center' }}>
            {formatDay(first, 'monthYear')}
          </Text>
          <IconButton icon="next" label={t`Next month`} onPress={() => turn(1)} />
        </Inline>
        <View style={{ flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -8 }}>
          {eachDay(start, addDays(start, 6)).map((day) => (
            <View key={`head${day}`} style={styles.cell}>
              <Text variant="detail">{formatDay(day, 'weekday')}</Text>
            </View>
          ))}
          {eachDay(start, addDays(addMonths(first, 1), -1)).map((day) =>
            day < first ? (
              <View key={day} style={styles.cell} />
            ) : (
              <DayCell key={day} day={day} chosen={day === chosen} onPress={() => setTapped(day)} />
            ),
          )}
        </View>
      </Card>
      <Card>
        <Text variant="detail">{formatDay(chosen, 'long')}</Text>
        <Text variant="heading">{i18n._(phaseLabels[phase])}</Text>
        <Text>{i18n._(moonAdvice[advice].text)}</Text>
        <Text variant="detail">{t`Traditional practice`}</Text>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cell: { width: '14.28%', alignItems: 'center', gap: 3, paddingVertical: 4, borderRadius: 12 },
});
