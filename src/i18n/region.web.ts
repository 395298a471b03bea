import type * as native from './region';

type Week = { firstDay: number };
type LocaleWithWeek = Intl.Locale & Partial<{ getWeekInfo: () => Week }>;

// In a browser, expo-localization knows neither.
export const regionHabits: typeof native.regionHabits = () => {
  const locale: LocaleWithWeek = new Intl.Locale(navigator.language);
  const { hour12 } = new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions();
  // eslint-disable-next-line no-restricted-properties -- This file never runs on Hermes.
  return { firstWeekday: (locale.getWeekInfo?.().firstDay ?? 1) % 7, uses24hourClock: !hour12 };
};
