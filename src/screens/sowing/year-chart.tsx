import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { addDays, addMonths, daysBetween, type Day } from '@/core/days';
import type { PlantEntry } from '@/core/encyclopedia/entries';
import { isSouthern, type Season } from '@/core/garden/season';
import { windowsOf, type Span, type Stage } from '@/core/garden/sowing';
import { formatDay, joinFacts } from '@/i18n/format';
import { Icon } from '@/ui/icon';
import { Inline } from '@/ui/layout';
import { List } from '@/ui/list';
import { Touchable, View } from '@/ui/primitives';
import { Text } from '@/ui/text';
import { RADIUS, useTheme } from '@/ui/theme';
import { useSettings, useToday } from '../shared/engine-context';
import { entryPath } from '../shared/entry-link';
import { groupLabels } from '../shared/plant-look';
import { stages } from './stages';
import type { ViewProps } from './view-props';

const ICON = 16;
const order = Object.keys(stages) as Stage[];

/** The twelve months around today, with summer in their middle. */
function yearAround(today: Day, southern: boolean): Span {
  const start = `${today.slice(0, 4)}-${southern ? '07' : '01'}-01`;
  const from = start <= today ? start : addMonths(start, -12);
  return { from, to: addDays(addMonths(from, 12), -1) };
}

function placeIn(year: Span, { from, to }: Span) {
  const share = (day: Day) =>
    Math.min(1, Math.max(0, daysBetween(year.from, day) / (daysBetween(year.from, year.to) + 1)));
  const [start, end] = [share(from), share(addDays(to, 1))];
  return { start: `${start * 100}%`, width: `${(end - start) * 100}%` } as const;
}

const monthsOf = (year: Span) =>
  Array.from({ length: 12 }, (_, index) => addMonths(year.from, index));

function CropYear({ crop, season, year }: { crop: PlantEntry; season: Season; year: Span }) {
  const theme = useTheme();
  const today = useToday();
  const lanes = useMemo(() => {
    const windows = windowsOf(crop, season, year);
    return order
      .map((stage) => ({
        ...stages[stage],
        stage,
        spans: windows.filter((it) => it.stage === stage),
      }))
      .filter((lane) => lane.spans.length > 0);
  }, [crop, season, year]);
  const spoken = lanes.flatMap(({ label, spans }) => [
    i18n._(label),
    ...spans.map((span) => {
      const [from, to] = [formatDay(span.from, 'short'), formatDay(span.to, 'short')];
      return daysBetween(span.from, span.to) > 365 ? t`All year` : t`${from} to ${to}`;
    }),
  ]);
  return (
    <Touchable
      aria-label={lanes.length > 0 ? joinFacts(crop.name, ...spoken) : undefined}
      onPress={() => router.push(entryPath('plant', crop.id))}
      style={[styles.card, { backgroundColor: theme.card, borderColor: theme.line }]}
    >
      <Text variant="strong">{crop.name}</Text>
      {lanes.length === 0 ? (
        <Text variant="detail">{t`Your season is too short or too cold for it outdoors.`}</Text>
      ) : (
        <View aria-hidden>
          <View style={styles.grid}>
            {monthsOf(year).map((month, index) => (
              <View
                key={month}
                style={[styles.month, index % 2 === 0 && { backgroundColor: theme.paper }]}
              >
                <Text variant="tiny" tone="neutral" maxFontSizeMultiplier={1.2}>
                  {formatDay(month, 'monthInitial')}
                </Text>
              </View>
            ))}
            <View
              style={[
                styles.today,
                {
                  start: placeIn(year, { from: today, to: today }).start,
                  backgroundColor: theme.alarm.ink,
                },
              ]}
            />
          </View>
          <View style={{ height: ICON + 2 }} />
          {lanes.map(({ stage, icon, tone, spans }) => (
            <View key={stage} style={styles.lane}>
              <Icon name={icon} color={theme[tone].ink} size={ICON} />
              <View style={{ flex: 1, height: 10 }}>
                {spans.map((span) => (
                  <View
                    key={span.from}
                    style={[styles.bar, placeIn(year, span), { backgroundColor: theme[tone].ink }]}
                  />
                ))}
              </View>
            </View>
          ))}
        </View>
      )}
    </Touchable>
  );
}

export function YearChart({ season, crops, isSearch, header }: ViewProps) {
  const theme = useTheme();
  const today = useToday();
  const southern = isSouthern(useSettings());
  const year = useMemo(() => yearAround(today, southern), [today, southern]);
  return (
    <List
      source={crops}
      section={isSearch ? undefined : (it) => i18n._(groupLabels[it.group])}
      row={(crop) => <CropYear {...{ crop, season, year }} />}
      empty={t`Nothing matches.`}
      header={
        <>
          {header}
          <Inline>
            {Object.values(stages).map(({ label, icon, tone }) => (
              <View key={icon} style={[styles.lane, { maxWidth: '100%', paddingEnd: 4 }]}>
                <Icon name={icon} color={theme[tone].ink} size={ICON} />
                <Text variant="detail">{i18n._(label)}</Text>
              </View>
            ))}
          </Inline>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS, padding: 12, gap: 4, marginBottom: 6 },
  grid: { position: 'absolute', top: 0, bottom: 0, start: ICON + 6, end: 0, flexDirection: 'row' },
  month: { flex: 1, alignItems: 'center' },
  today: { position: 'absolute', top: ICON, bottom: 0, width: 2 },
  lane: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: ICON + 2 },
  bar: { position: 'absolute', top: 0, bottom: 0, minWidth: 6, borderRadius: 5 },
});
