import { i18n } from '@lingui/core';
import { plural, t } from '@lingui/core/macro';
import { dayToUtc, daysBetween, type Day, type Time } from '@/core/days';
import { parseNumber } from '@/core/numbers';
import { bunches, unitLabels, type Unit } from '@/core/units';

const dayStyles = {
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  short: { day: 'numeric', month: 'short' },
  weekday: { weekday: 'short' },
  initial: { weekday: 'narrow' },
  month: { month: 'short' },
  monthInitial: { month: 'narrow' },
  monthYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export const formatDay = (day: Day, style: keyof typeof dayStyles = 'date'): string =>
  i18n.date(dayToUtc(day), { ...dayStyles[style], timeZone: 'UTC' });

export const formatYear = (year: number): string => i18n.number(year, { useGrouping: false });

export const formatTime = (time: Time): string =>
  i18n.date(new Date(`2000-01-01T${time}:00Z`), { timeStyle: 'short', timeZone: 'UTC' });

export function formatDue(day: Day, today: Day): string {
  const days = daysBetween(day, today);
  if (days > 0) return plural(days, { one: '# day overdue', other: '# days overdue' });
  if (days === 0) return t`Today`;
  return days === -1 ? t`Tomorrow` : formatDay(day, 'short');
}

export const formatDays = (days: number) => plural(days, { one: '# day', other: '# days' });

export const formatNumber = (value: number): string =>
  i18n.number(value, { maximumFractionDigits: 3 });

/** With its sign, unless it rounds to zero. Hermes on iOS ignores `signDisplay`. */
export function formatSigned(value: number, options?: Intl.NumberFormatOptions): string {
  const size = i18n.number(Math.abs(value), options);
  if (size === i18n.number(0, options)) return size;
  // The minus shows where this language puts a sign.
  const negative = i18n.number(-Math.abs(value), options);
  return value < 0 ? negative : negative.replace(/[-−]/, '+');
}

export function formatQuantity(quantity: number, unit: Unit): string {
  if (unit === 'bunch') return i18n._(bunches(quantity));
  return unit === 'count'
    ? formatNumber(quantity)
    : `${formatNumber(quantity)} ${i18n._(unitLabels[unit])}`;
}

export const decimalMark = () => (i18n.number(1.5).includes(',') ? ',' : '.');
export const readNumber = (text: string) => parseNumber(text, decimalMark());
export const writeNumber = (value: number) => String(value).replace('.', decimalMark());

/** Separate facts on one line. Beside Arabic digits, a dot would be read as their zero. */
export const joinFacts = (...facts: (string | null | undefined | false)[]): string =>
  facts.filter(Boolean).join(i18n.locale === 'ar' ? '، ' : ' · ');
