import type { Day, Time } from '@/core/days';

const two = (value: number) => String(value).padStart(2, '0');

export const wallTimeOf = (date: Date): { day: Day; time: Time } => ({
  day: `${date.getFullYear()}-${two(date.getMonth() + 1)}-${two(date.getDate())}`,
  time: `${two(date.getHours())}:${two(date.getMinutes())}`,
});

/** The arguments of a Date constructor. */
export function dateParts(day: Day, time: Time): [number, number, number, number, number] {
  const [year = 0, month = 0, date = 0, hour = 0, minute = 0] = `${day}-${time}`
    .split(/[-:]/)
    .map(Number);
  return [year, month - 1, date, hour, minute];
}
