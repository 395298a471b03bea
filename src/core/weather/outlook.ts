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

/** The rain of the next 24 hours. Snow waters nothing. */
export const rainAheadMm = (hours: readonly ForecastHour[], now: number): number =>
  totalMm(hoursAhead(hours, now, 23).filter((it) => !it.symbol.includes('snow')));

export const isRainExpected = (hours: readonly ForecastHour[], now: number): boolean =>
  rainAheadMm(hours, now) >= RAIN_HINT_MM;
