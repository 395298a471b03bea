import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { useMemo } from 'react';
import type { Almanac, Sign, Sky } from '@/core/almanac/almanac';
import { constellations } from '@/core/almanac/tradition';
import type { Day, Time } from '@/core/days';
import { moonAdvice, phaseLabels } from '@/core/moon';
import { formatDay, formatTime, joinFacts } from '@/i18n/format';
import { Facts, type Fact } from '@/ui/facts';
import { Tile } from '@/ui/icon';
import { Card } from '@/ui/layout';
import { View } from '@/ui/primitives';
import { Text } from '@/ui/text';
import { useMoon } from '../shared/moon';
import { partDayLabels, partLooks } from '../shared/plant-look';
import { Suited } from './suited';
import { partAdvice, quarterLabels, zodiacLabels } from './wording';

interface DayProps {
  day: Day;
  almanac: Almanac;
}

export function AdviceCard({ day }: { day: Day }) {
  const { phase, advice } = useMoon(day);
  return (
    <Card>
      <View aria-live="polite" style={{ gap: 2 }}>
        <Text variant="detail">{formatDay(day, 'long')}</Text>
        <Text role="heading" aria-level={2} variant="heading">
          {i18n._(phaseLabels[phase])}
        </Text>
        <Text>{i18n._(moonAdvice[advice].text)}</Text>
      </View>
      <Suited day={day} by={{ advice }} />
      <Text variant="detail">{t`Traditional practice`}</Text>
    </Card>
  );
}

function describeConstellation({ constellation, ingress }: Sign): string {
  const name = i18n._(zodiacLabels[ingress?.from ?? constellation]);
  if (!ingress) return t`Moon in ${name}`;
  const [time, next] = [formatTime(ingress.time), i18n._(zodiacLabels[ingress.into])];
  const kind = i18n._(partDayLabels[constellations[ingress.from]]);
  const nextKind = i18n._(partDayLabels[constellations[ingress.into]]);
  return t`Moon in ${name} (${kind}) until ${time}, then in ${next} (${nextKind})`;
}

export function PartCard({ day, almanac, isDated }: DayProps & { isDated: boolean }) {
  const sign = useMemo(() => almanac.signOn(day), [almanac, day]);
  return (
    <Card>
      <View style={{ flexDirection: 'row', alignItems: 'center', gap: 12 }}>
        <Tile {...partLooks[sign.part]} />
        <View style={{ flex: 1 }}>
          {isDated && <Text variant="detail">{formatDay(day, 'long')}</Text>}
          <Text role="heading" aria-level={2} variant="heading">
            {i18n._(partDayLabels[sign.part])}
          </Text>
          <Text variant="detail">{describeConstellation(sign)}</Text>
        </View>
      </View>
      <Text>{i18n._(partAdvice[sign.part])}</Text>
      <Suited day={day} by={{ part: sign.part }} />
    </Card>
  );
}

function horizonFacts(horizon: Sky['horizon']): Fact[] {
  if (!horizon) return [];
  const { rises, sets, allDay } = horizon;
  if (allDay) {
    const value =
      allDay === 'up' ? t`The moon stays up all day` : t`The moon stays below the horizon`;
    return [{ wide: true, icon: 'moon', tone: 'water', label: t`No moonrise or moonset`, value }];
  }
  const times = (list: Time[]) => joinFacts(...list.map(formatTime)) || t`Not on this day`;
  return [
    { icon: 'rise', tone: 'water', label: t`Moonrise`, value: times(rises) },
    { icon: 'set', tone: 'water', label: t`Moonset`, value: times(sets) },
  ];
}

export function SkyCard({ day, almanac }: DayProps) {
  const { illumination, isAscending, horizon } = useMemo(() => almanac.skyOn(day), [almanac, day]);
  const [exact] = useMemo(() => almanac.quartersBetween(day, day), [almanac, day]);
  return (
    <Card>
      <Facts
        facts={[
          {
            icon: 'moon',
            tone: 'harvest',
            label: t`Lit at noon`,
            value: i18n.number(illumination, { style: 'percent' }),
          },
          exact && {
            icon: 'snooze',
            tone: 'harvest',
            label: i18n._(quarterLabels[exact.quarter]),
            value: formatTime(exact.time),
          },
          {
            wide: true,
            tone: 'leaf',
            ...(isAscending
              ? {
                  icon: 'trendUp',
                  label: t`Ascending moon`,
                  value: t`Good for sowing, grafting and picking fruit`,
                }
              : {
                  icon: 'trendDown',
                  label: t`Descending moon`,
                  value: t`Good for planting out, pruning and feeding the soil`,
                }),
          },
          ...horizonFacts(horizon),
        ]}
      />
      {!horizon && (
        <Text variant="detail">{t`Set a location in Settings to see moonrise and moonset.`}</Text>
      )}
    </Card>
  );
}
