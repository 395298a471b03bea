import { msg } from '@lingui/core/macro';
import { DAY_MS } from './days';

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

/** For the instant of a day's local noon. */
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
