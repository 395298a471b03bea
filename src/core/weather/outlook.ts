import { addDays, type Day } from '../days';
import type { Task } from '../tasks/task';
import type { ForecastHour } from './forecast';

export const HOUR_MS = 3_600_000;
export const OUTLOOK_HOURS = 48;
const RAIN_HINT_MM = 5;

export const startOf = (hour: ForecastHour): number => Date.parse(hour.time);

/** From the hour that is under way, up to and with the one that starts `count` hours from now. */
export const hoursAhead = (hours: readonly ForecastHour[], now: number, count = OUTLOOK_HOURS) =>
  hours.filter((it) => startOf(it) + HOUR_MS > now && startOf(it) <= now + count * HOUR_MS);

/** Rounded, so that tenths that add up to a threshold reach it. */
export const totalMm = (hours: readonly ForecastHour[]): number =>
  Math.round(hours.reduce((sum, it) => sum + it.precipMm, 0) * 100) / 100;

/** The last 24 hours that are over. */
export const hoursBehind = (hours: readonly ForecastHour[], now: number) =>
  hoursAhead(hours, now - 24 * HOUR_MS, 23);

/** Snow waters nothing. */
const rainMm = (hours: readonly ForecastHour[]) =>
  totalMm(hours.filter((it) => !it.symbol.includes('snow')));

export const rainAheadMm = (hours: readonly ForecastHour[], now: number): number =>
  rainMm(hoursAhead(hours, now, 23));

export const isRainExpected = (hours: readonly ForecastHour[], now: number): boolean =>
  rainAheadMm(hours, now) >= RAIN_HINT_MM;

/** Whether enough rain was forecast around now that it may have done the watering. */
export const isRainAround = (hours: readonly ForecastHour[], now: number): boolean =>
  rainMm(hoursBehind(hours, now)) + rainAheadMm(hours, now) >= RAIN_HINT_MM;

/** A watering that is due by tomorrow, of a plant that the rain reaches. */
export const canRainDo = ({ kind, showOn, cover }: Task, today: Day): boolean =>
  kind === 'water' && showOn <= addDays(today, 1) && (cover ?? 'outdoors') === 'outdoors';
