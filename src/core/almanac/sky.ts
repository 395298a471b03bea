import {
  Body,
  Constellation,
  EclipticGeoMoon,
  Equator,
  EquatorFromVector,
  GeoMoon,
  Horizon,
  Illumination,
  MakeTime,
  NextMoonQuarter,
  Observer,
  RotateVector,
  Rotation_ECT_EQJ,
  Rotation_EQJ_EQD,
  SearchMoonQuarter,
  SearchRiseSet,
  Spherical,
  VectorFromSphere,
} from 'astronomy-engine';
import { DAY_MS } from '../days';
import type { Place } from '../settings';
import { constellations, quarters, type Quarter, type Zodiac } from './tradition';

const MINUTE_MS = 60_000;
const toMinute = (date: Date) => Math.round(date.getTime() / MINUTE_MS) * MINUTE_MS;

/** Instants; `to` is not included. */
interface Span {
  from: number;
  to: number;
}

export function quartersIn({ from, to }: Span): { quarter: Quarter; at: number }[] {
  const found = [];
  let next = SearchMoonQuarter(new Date(from - MINUTE_MS));
  for (; toMinute(next.time.date) < to; next = NextMoonQuarter(next))
    found.push({ quarter: quarters[next.quarter] ?? 'new', at: toMinute(next.time.date) });
  return found.filter(({ at }) => at >= from);
}

/** The lit share of the disc, from 0 to 1. */
export const illuminationAt = (at: number): number =>
  Illumination(Body.Moon, new Date(at)).phase_fraction;

/** By the IAU's borders where they cross the ecliptic, so the moon never leaves the zodiac. */
export function constellationAt(at: number): Zodiac {
  const time = MakeTime(new Date(at));
  const onEcliptic = VectorFromSphere(new Spherical(0, EclipticGeoMoon(time).lon, 1), time);
  const { ra, dec } = EquatorFromVector(RotateVector(Rotation_ECT_EQJ(time), onEcliptic));
  const { symbol } = Constellation(ra, dec);
  // The ecliptic also crosses Ophiuchus, which gardeners count as Scorpius.
  return symbol in constellations ? (symbol as Zodiac) : 'Sco';
}

/** When the moon enters the next constellation. None is narrow enough to be crossed in a day. */
export function ingressIn({ from, to }: Span): { at: number; from: Zodiac; into: Zodiac } | null {
  let [early, late] = [from, to - MINUTE_MS];
  const [first, last] = [constellationAt(early), constellationAt(late)];
  if (first === last) return null;
  while (late - early > MINUTE_MS) {
    const middle = toMinute(new Date((early + late) / 2));
    if (constellationAt(middle) === first) early = middle;
    else late = middle;
  }
  return { at: late, from: first, into: last };
}

function declinationAt(at: number): number {
  const time = MakeTime(new Date(at));
  return EquatorFromVector(RotateVector(Rotation_EQJ_EQD(time), GeoMoon(time))).dec;
}

/** Whether its arc stands higher each day, which south of the equator means that it moves south. */
export const isAscendingAt = (at: number, latitude: number): boolean =>
  declinationAt(at + MINUTE_MS) > declinationAt(at) !== latitude < 0;

/** A day can have no rise or no set, and near the poles two of one or neither. */
export function horizonIn({ from, to }: Span, { lat, lon }: Place) {
  const observer = new Observer(lat, lon, 0);
  function crossings(direction: 1 | -1, start = from): number[] {
    if (start >= to) return [];
    const found = SearchRiseSet(
      Body.Moon,
      observer,
      direction,
      new Date(start),
      (to - start) / DAY_MS,
    );
    const at = found?.date.getTime();
    return at === undefined ? [] : [at, ...crossings(direction, at + MINUTE_MS)];
  }
  const [rises, sets] = [crossings(1), crossings(-1)];
  const middle = new Date((from + to) / 2);
  const { ra, dec } = Equator(Body.Moon, middle, observer, true, true);
  // Rise and set are those of the upper limb, about this far above the centre with refraction.
  const isUp = Horizon(middle, observer, ra, dec).altitude > -0.83;
  const allDay: 'up' | 'down' | null = rises.length + sets.length > 0 ? null : isUp ? 'up' : 'down';
  return { rises, sets, allDay };
}
