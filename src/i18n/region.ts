import { getCalendars } from 'expo-localization';

/** How the device's region keeps time. Weekdays count from 0 for Sunday. */
export function regionHabits(): { firstWeekday: number; uses24hourClock: boolean | null } {
  const { firstWeekday, uses24hourClock } = getCalendars()[0];
  return { firstWeekday: (firstWeekday ?? 2) - 1, uses24hourClock };
}
