// Brings in astronomy-engine: load this module with `import()`, never from a static import.
import { addDays, type Day, type Time } from '../days';
import type { PlantPart } from '../encyclopedia/entries';
import { moonOn, spanOf, type Zone } from '../moon';
import type { Place } from '../settings';
import {
  constellationAt,
  horizonIn,
  illuminationAt,
  ingressIn,
  isAscendingAt,
  quartersIn,
} from './sky';
import { constellations } from './tradition';

/** Four months, in which each part has its day several times. */
const SEARCH_DAYS = 120;

/** The sky by local days. What changes through a day is given for its noon. */
export function almanacFor(zone: Zone, place: Place | null) {
  const noonOf = (day: Day) => zone.instant(day, '12:00');
  const timeOf = (at: number): Time => zone.local(at).time;
  const known = new Map<Day, PlantPart>();

  function partOn(day: Day): PlantPart {
    const part = known.get(day) ?? constellations[constellationAt(noonOf(day))];
    known.set(day, part);
    return part;
  }

  /** The exact phases from one day through another. */
  const quartersBetween = (first: Day, last: Day) =>
    quartersIn({ from: spanOf(first, zone).from, to: spanOf(last, zone).to }).map(
      ({ quarter, at }) => ({ quarter, ...zone.local(at) }),
    );

  function signOn(day: Day) {
    const ingress = ingressIn(spanOf(day, zone));
    return {
      part: partOn(day),
      constellation: constellationAt(noonOf(day)),
      ingress: ingress && { from: ingress.from, into: ingress.into, time: timeOf(ingress.at) },
    };
  }

  function skyOn(day: Day) {
    const horizon = place && horizonIn(spanOf(day, zone), place);
    return {
      illumination: illuminationAt(noonOf(day)),
      isAscending: isAscendingAt(noonOf(day), place?.lat ?? 0),
      horizon: horizon && {
        ...horizon,
        rises: horizon.rises.map(timeOf),
        sets: horizon.sets.map(timeOf),
      },
    };
  }

  /**
   * The next days, `from` included, on which both traditions favour sowing a part: the moon stands
   * in one of its constellations, and wanes for roots or waxes for the rest.
   */
  function favourableDays(part: PlantPart, from: Day, count: number): Day[] {
    const advice = part === 'root' ? 'prune' : 'plant';
    const days: Day[] = [];
    for (let offset = 0; offset < SEARCH_DAYS && days.length < count; offset++) {
      const day = addDays(from, offset);
      if (moonOn(day, zone).advice === advice && partOn(day) === part) days.push(day);
    }
    return days;
  }

  return { partOn, quartersBetween, signOn, skyOn, favourableDays };
}

export type Almanac = ReturnType<typeof almanacFor>;
export type Sky = ReturnType<Almanac['skyOn']>;
export type Sign = ReturnType<Almanac['signOn']>;
