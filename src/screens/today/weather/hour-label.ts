import { i18n } from '@lingui/core';
import type { Time } from '@/core/days';
import { formatTime } from '@/i18n/format';

/** "15" or "3 PM". Where a time zone is off the full hour, the minutes show too. */
export const hourLabel = (time: Time): string =>
  time.endsWith(':00')
    ? i18n.date(new Date(`2000-01-01T${time}:00Z`), { hour: 'numeric', timeZone: 'UTC' })
    : formatTime(time);
