import { i18n } from '@lingui/core';
import { useState } from 'react';
import { StyleSheet, View as MeasuredView } from 'react-native';
import { addDays, addMonths, dayToUtc, eachDay, weekdayOf, type Day } from '@/core/days';
import { moonAdvice, phaseLabels } from '@/core/moon';
import { formatDay, joinFacts } from '@/i18n/format';
import { regionHabits } from '@/i18n/region';
import { Icon } from '@/ui/icon';
import type { IconName } from '@/ui/icon-paths';
import { Inline } from '@/ui/layout';
import { Touchable, View } from '@/ui/primitives';
import { Badge } from '@/ui/row';
import { Text } from '@/ui/text';
import { useTheme, type Tone } from '@/ui/theme';
import { useToday } from '../shared/engine-context';
import { MoonIcon, useMoon } from '../shared/moon';

export interface Tag {
  label: string;
  icon: IconName;
  tone: Tone;
}

function TagIcon({ icon, tone }: Tag) {
  const { ink, tint } = useTheme()[tone];
  return (
    <View style={[styles.tagIcon, { backgroundColor: tint }]}>
      <Icon name={icon} color={ink} size={15} />
    </View>
  );
}

interface DayCellProps {
  day: Day;
  tag: Tag;
  isChosen: boolean;
  inWords: boolean;
  onPress: () => void;
}

function DayCell({ day, tag, isChosen, inWords, onPress }: DayCellProps) {
  const { phase, advice, cycle } = useMoon(day);
  const { leaf, ink } = useTheme();
  const isToday = day === useToday();
  const words = new Set([i18n._(phaseLabels[phase]), i18n._(moonAdvice[advice].tag), tag.label]);
  return (
    <Touchable
      testID={`moon-day-${day}`}
      aria-label={joinFacts(formatDay(day), ...words)}
      aria-pressed={isChosen}
      accessibilityState={{ selected: isChosen }}
      onPress={onPress}
      style={styles.cell}
    >
      {isChosen && <View style={[styles.ring, { borderColor: leaf.ink }]} />}
      <Text variant="detail" style={isToday ? [styles.today, { color: leaf.ink }] : { color: ink }}>
        {i18n.number(Number(day.slice(8)))}
      </Text>
      <MoonIcon cycle={cycle} size={24} />
      {inWords ? <Badge small label={tag.label} tone={tag.tone} /> : <TagIcon {...tag} />}
    </Touchable>
  );
}

interface MonthGridProps {
  first: Day;
  chosen: Day;
  onChoose: (day: Day) => void;
  /** Every tag that `tagOn` can give. */
  tags: Tag[];
  tagOn: (day: Day) => Tag;
}

/** Where a tag's word is wider than a day, as in German or with large text, icons and a key stand in. */
export function MonthGrid({ first, chosen, onChoose, tags, tagOn }: MonthGridProps) {
  const [gridWidth, setGridWidth] = useState(Infinity);
  const [tagWidth, setTagWidth] = useState(0);
  const inWords = tagWidth <= gridWidth / 7;
  const start = addDays(first, -((weekdayOf(first) + 7 - regionHabits().firstWeekday) % 7));
  return (
    <>
      <MeasuredView
        style={styles.grid}
        onLayout={({ nativeEvent }) => setGridWidth(nativeEvent.layout.width)}
      >
        <MeasuredView
          aria-hidden
          style={styles.gauge}
          onLayout={({ nativeEvent }) => setTagWidth(nativeEvent.layout.width)}
        >
          {tags.map(({ label, tone }) => (
            <Badge small key={label} label={label} tone={tone} />
          ))}
        </MeasuredView>
        {eachDay(start, addDays(start, 6)).map((day) => (
          <View aria-hidden key={`weekday ${day}`} style={styles.cell}>
            <Text variant="detail">
              {i18n.date(dayToUtc(day), { weekday: 'narrow', timeZone: 'UTC' })}
            </Text>
          </View>
        ))}
        {eachDay(start, addDays(addMonths(first, 1), -1)).map((day) =>
          day < first ? (
            <View key={day} style={styles.cell} />
          ) : (
            <DayCell
              key={day}
              day={day}
              tag={tagOn(day)}
              inWords={inWords}
              isChosen={day === chosen}
              onPress={() => onChoose(day)}
            />
          ),
        )}
      </MeasuredView>
      {!inWords && (
        <Inline>
          {tags.map((tag) => (
            <View key={tag.label} style={styles.key}>
              <TagIcon {...tag} />
              <Text variant="detail">{tag.label}</Text>
            </View>
          ))}
        </Inline>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -8 },
  gauge: { position: 'absolute', opacity: 0, pointerEvents: 'none' },
  cell: { width: '14.28%', alignItems: 'center', gap: 3, paddingVertical: 5 },
  ring: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: -1,
    end: -1,
    borderWidth: 2,
    borderRadius: 12,
  },
  today: { fontWeight: '800', textDecorationLine: 'underline' },
  tagIcon: { borderRadius: 10, paddingHorizontal: 8, paddingVertical: 2 },
  key: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingEnd: 4 },
});
