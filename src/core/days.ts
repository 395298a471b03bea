/** A local calendar day, `YYYY-MM-DD`. Never an instant, so no time zone or clock change moves it. */
export type Day = string;
/** A wall-clock time, `HH:mm`. */
export type Time = string;
/** `YYYY-MM`. */
export type Month = string;

export const DAY_MS = 86_400_000;

/** The day's midnight in UTC, which serves only as a calendar without clock changes. */
export const dayToUtc = (day: Day): Date => new Date(`${day}T00:00:00Z`);

export const utcToDay = (date: Date): Day => date.toISOString().slice(0, 10);

export function isDay(text: string): boolean {
  if (!/^\d{4}-\d{2}-\d{2}$/.test(text)) return false;
  const date = dayToUtc(text);
  return date.getUTCDate() === Number(text.slice(8));
}

export const isTime = (text: string): boolean => /^([01]\d|2[0-3]):[0-5]\d$/.test(text);

export const addDays = (day: Day, days: number): Day =>
  utcToDay(new Date(dayToUtc(day).getTime() + days * DAY_MS));

/** A day that the target month lacks becomes its last: 31 January + 1 is 28 or 29 February. */
export function addMonths(day: Day, months: number): Day {
  const date = dayToUtc(day);
  const dayOfMonth = date.getUTCDate();
  date.setUTCMonth(date.getUTCMonth() + months + 1, 0);
  date.setUTCDate(Math.min(dayOfMonth, date.getUTCDate()));
  return utcToDay(date);
}

export const daysBetween = (from: Day, to: Day): number =>
  (dayToUtc(to).getTime() - dayToUtc(from).getTime()) / DAY_MS;

/** 0 is Sunday. */
export const weekdayOf = (day: Day): number => dayToUtc(day).getUTCDay();

export const monthOf = (day: Day): Month => day.slice(0, 7);

export const laterDay = (a: Day, b: Day): Day => (a > b ? a : b);

/** Both ends included. */
export const eachDay = (from: Day, to: Day): Day[] =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
