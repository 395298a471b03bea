import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { dayToUtc, daysBetween, type Day } from '@/core/days';
import type { Warning } from '@/core/weather/alerts';
import { formatTime } from '@/i18n/format';
import { formatRain, formatTemperature, formatWind } from '@/i18n/weather-units';
import type { Engine } from '../engine';

/** `readOn` is the day on which the words are read, which for a reminder lies ahead. */
export function alertTitle(engine: Engine, alert: Warning, readOn: Day): string {
  const { units } = engine.settings();
  const worst = engine.device.clock.local(alert.worstAt);
  const days = daysBetween(readOn, worst.day);
  const isToday = days <= 0;
  const isTonight = isToday ? worst.time >= '18:00' : days === 1 && worst.time < '10:00';
  const weekday = i18n.date(dayToUtc(worst.day), { weekday: 'long', timeZone: 'UTC' });
  const time = formatTime(worst.time);
  const temperature = formatTemperature(alert.worst, units);

  switch (alert.kind) {
    case 'frost':
      if (isTonight) return t`Frost tonight, ${temperature} at ${time}`;
      return isToday
        ? t`Frost today, ${temperature} at ${time}`
        : t`Frost on ${weekday}, ${temperature} at ${time}`;
    case 'groundFrost':
      return isToday
        ? t`Ground frost possible today, ${temperature} at ${time}`
        : t`Ground frost possible on ${weekday}, ${temperature} at ${time}`;
    case 'heat':
      return isToday
        ? t`Heat today, ${temperature} at ${time}`
        : t`Heat on ${weekday}, ${temperature} at ${time}`;
    case 'heavyRain': {
      const rain = formatRain(alert.worst, units);
      return isToday
        ? t`Heavy rain today, ${rain} in 6 hours from ${time}`
        : t`Heavy rain on ${weekday}, ${rain} in 6 hours from ${time}`;
    }
    case 'wind': {
      const speed = formatWind(alert.worst, units);
      return isToday
        ? t`Strong wind today, ${speed} at ${time}`
        : t`Strong wind on ${weekday}, ${speed} at ${time}`;
    }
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
