import { msg } from '@lingui/core/macro';
import { addDays, DAY_MS, type Day, type Time } from './days';

const SYNODIC_DAYS = 29.530588853;
const JULIAN_DATE_OF_1970 = 2440587.5;

export const phaseLabels = {
  new: msg`New moon`,
  waxing: msg`Waxing moon`,
  full: msg`Full moon`,
  waning: msg`Waning moon`,
};

export const moonAdvice = {
  plant: {
    tag: msg({ message: 'Plant', context: 'verb' }),
    text: msg`Plant leafy and fruiting crops`,
  },
  harvest: { tag: msg`Harvest`, text: msg`Harvest what is ripe` },
  prune: { tag: msg`Prune`, text: msg`Prune, and plant root crops` },
  rest: { tag: msg`Rest`, text: msg`Let the garden rest` },
};

export interface Moon {
  phase: keyof typeof phaseLabels;
  advice: keyof typeof moonAdvice;
  /** 0 at new moon, 0.5 at full. */ cycle: number;
}

/** By the mean moon, for the instant of a day's local noon. */
export function moonAt(noonAt: number): Moon {
  const days = noonAt / DAY_MS + JULIAN_DATE_OF_1970 - 2451550.1;
  const age = ((days % SYNODIC_DAYS) + SYNODIC_DAYS) % SYNODIC_DAYS;
  const phase =
    age < 1.85 || age >= 27.68 ? 'new' : age < 13.91 ? 'waxing' : age < 15.61 ? 'full' : 'waning';
  const byPhase = { new: 'rest', waxing: 'plant', full: 'harvest', waning: 'prune' } as const;
  return {
    phase,
    advice: Math.abs(age - 14.765) < 1.5 ? 'harvest' : byPhase[phase],
    cycle: age / SYNODIC_DAYS,
  };
}

/** The part of a clock that knows the time zone. */
export interface Zone {
  local(at: number): { day: Day; time: Time };
  instant(day: Day, time: Time): number;
}

/** A local day as instants; `to` is the start of the next. */
export const spanOf = (day: Day, zone: Zone) => ({
  from: zone.instant(day, '00:00'),
  to: zone.instant(addDays(day, 1), '00:00'),
});

/** How far `nearestFullMoon` may lie from the almanac's time, which is rounded to the minute. */
export const FULL_MOON_ERROR_MS = 150_000;

/**
 * The true full moon nearest an instant, by the larger terms of Meeus, Astronomical Algorithms,
 * chapter 49. Today's card needs only this, and so starts without the almanac's library.
 */
export function nearestFullMoon(at: number): number {
  const k = Math.floor((at / DAY_MS + JULIAN_DATE_OF_1970 - 2451550.1) / SYNODIC_DAYS) + 0.5;
  const centuries = k / 1236.85;
  const sin = (degrees: number) => Math.sin((degrees * Math.PI) / 180);
  const sun = 2.5534 + 29.1053567 * k;
  const moon = 201.5643 + 385.81693528 * k + 0.0107582 * centuries ** 2;
  const node = 2 * (160.7108 + 390.67050284 * k);
  const terms = [
    [-0.40614, moon],
    [0.17302, sun],
    [0.01614, 2 * moon],
    [0.01043, node],
    [0.00734, moon - sun],
    [-0.00515, moon + sun],
    [0.00209, 2 * sun],
    [-0.00111, moon - node],
    [-0.00057, moon + node],
    [0.00056, 2 * moon + sun],
    [-0.00042, 3 * moon],
    [0.00042, sun + node],
    [0.00038, sun - node],
    [-0.00024, 2 * moon - sun],
    [-0.00017, 124.7746 - 1.56375588 * k],
    [0.000325, 299.77 + 0.107408 * k],
  ] as const;
  const mean = 2451550.09766 + 29.530588861 * k + 0.00015437 * centuries ** 2;
  const julianDate = terms.reduce((sum, [days, angle]) => sum + days * sin(angle), mean);
  const aheadOfUtcMs = 64_000 + 70_000 * centuries;
  return (julianDate - JULIAN_DATE_OF_1970) * DAY_MS - aheadOfUtcMs;
}

/** The mean moon leads, but the day of the true full moon is always named full. */
export function moonOn(day: Day, zone: Zone): Moon {
  const noonAt = zone.instant(day, '12:00');
  const fullAt = nearestFullMoon(noonAt);
  const { from, to } = spanOf(day, zone);
  const isFull = fullAt >= from - FULL_MOON_ERROR_MS && fullAt < to + FULL_MOON_ERROR_MS;
  return { ...moonAt(noonAt), ...(isFull && { phase: 'full' }) };
}

/** The lit part of a unit disc as an SVG path, mirrored south of the equator. */
export function litShape(
  cycle: number,
  latitude: number,
): { side: 'left' | 'right'; path: string } {
  const onRight = cycle < 0.5 !== latitude < 0;
  const bulge = Math.cos(2 * Math.PI * cycle);
  const path = `M0 -1A1 1 0 0 ${Number(onRight)} 0 1A${Math.abs(bulge).toFixed(3)} 1 0 0 ${Number(onRight !== bulge > 0)} 0 -1`;
  return { side: onRight ? 'right' : 'left', path };
}
