import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { addDays, dayToUtc, daysBetween, type Day } from '@/core/days';
import type { Warning } from '@/core/weather/alerts';
import { formatTime, joinFacts } from '@/i18n/format';
import { formatRain, formatTemperature, formatWind } from '@/i18n/weather-units';
import type { Engine } from '../engine';

const NIGHT = { from: '18:00', to: '10:00' };

const formats = {
  frost: formatTemperature,
  groundFrost: formatTemperature,
  heat: formatTemperature,
  heavyRain: formatRain,
  wind: formatWind,
};

/**
 * Names the day or night in which the spell begins, even if its worst comes later.
 * `readOn` is the day on which the words are read, which for a reminder lies ahead.
 */
export function alertTitle(engine: Engine, alert: Warning, readOn: Day): string {
  const { clock } = engine.device;
  const start = clock.local(alert.startsAt);
  const isColdNight = ['frost', 'groundFrost'].includes(alert.kind) && start.time >= NIGHT.from;
  const endsAt = clock.instant(addDays(start.day, 1), isColdNight ? NIGHT.to : '00:00');
  const first = alert.peaks.find((it) => it.worstAt < endsAt) ?? alert;
  const worst = formats[alert.kind](alert.worst, engine.settings().units);
  return joinFacts(
    peakTitle(engine, { ...alert, ...first }, readOn),
    first.worstAt < alert.worstAt && t({ message: `later ${worst}`, context: 'weather' }),
  );
}

function peakTitle(engine: Engine, alert: Warning, readOn: Day): string {
  const worst = engine.device.clock.local(alert.worstAt);
  const days = daysBetween(readOn, worst.day);
  const isToday = days <= 0;
  const isTonight = isToday ? worst.time >= NIGHT.from : days === 1 && worst.time < NIGHT.to;
  const weekday = i18n.date(dayToUtc(worst.day), { weekday: 'long', timeZone: 'UTC' });
  const time = formatTime(worst.time);
  const figure = formats[alert.kind](alert.worst, engine.settings().units);

  switch (alert.kind) {
    case 'frost':
      if (isTonight) return t`Frost tonight, ${figure} at ${time}`;
      return isToday
        ? t`Frost today, ${figure} at ${time}`
        : t`Frost on ${weekday}, ${figure} at ${time}`;
    case 'groundFrost':
      return isToday
        ? t`Ground frost possible today, ${figure} at ${time}`
        : t`Ground frost possible on ${weekday}, ${figure} at ${time}`;
    case 'heat':
      return isToday
        ? t`Heat today, ${figure} at ${time}`
        : t`Heat on ${weekday}, ${figure} at ${time}`;
    case 'heavyRain':
      return isToday
        ? t`Heavy rain today, ${figure} over 6 hours from ${time}`
        : t`Heavy rain on ${weekday}, ${figure} over 6 hours from ${time}`;
    case 'wind':
      return isToday
        ? t`Strong wind today, ${figure} at ${time}`
        : t`Strong wind on ${weekday}, ${figure} at ${time}`;
  }
}

function coverAdvice([first, second, third, fourth]: string[]): string {
  if (!first) return t`Protect tender plants and drinking water`;
  if (!second) return t`Cover ${first}`;
  if (!third) return t`Cover ${first} and ${second}`;
  return fourth
    ? t`Cover ${first}, ${second}, ${third} and other tender plants`
    : t`Cover ${first}, ${second} and ${third}`;
}

export function alertAdvice(kind: Warning['kind'], tender: readonly { name: string }[]): string {
  if (kind === 'heat') return t`Give plants and animals water and shade`;
  if (kind === 'heavyRain') return t`Clear drains and give animals shelter`;
  if (kind === 'wind') return t`Tie down covers and tall plants`;
  return coverAdvice([...new Set(tender.map((it) => it.name))]);
}
