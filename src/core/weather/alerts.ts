import type { ForecastHour } from './forecast';
import { HOUR_MS, hoursAhead, startOf, totalMm } from './outlook';

export const alertKinds = ['frost', 'heat', 'heavyRain', 'wind'] as const;
export type AlertKind = (typeof alertKinds)[number];

interface Peak {
  worstAt: number;
  /** In °C, in m/s, or in mm over the 6 hours from `worstAt`. */
  worst: number;
}

/** An unbroken run of hours past a threshold. */
export interface Spell<Kind> extends Peak {
  kind: Kind;
  startsAt: number;
  /** Each hour that is worse than all before it, the latest first. */
  peaks: Peak[];
}

export type WeatherAlert = Spell<AlertKind>;
export type GroundFrost = Spell<'groundFrost'>;
export type Warning = WeatherAlert | GroundFrost;

interface Threshold {
  measure: (hour: ForecastHour, all: readonly ForecastHour[]) => number;
  limit: number;
  /** -1 where lower is worse. */
  sign: 1 | -1;
}

/** A window counts only from a wet hour, so that an alert never starts before its rain. */
function sixHoursFrom(first: ForecastHour, all: readonly ForecastHour[]): number {
  const from = startOf(first);
  const isWithin = (it: ForecastHour) => startOf(it) >= from && startOf(it) < from + 6 * HOUR_MS;
  return first.precipMm > 0 ? totalMm(all.filter(isWithin)) : 0;
}

const thresholds: Record<AlertKind | 'groundFrost', Threshold> = {
  frost: { measure: (it) => it.tempC, limit: 0, sign: -1 },
  // Air is forecast at 2 m, and on a still night the ground is some degrees colder.
  groundFrost: { measure: (it) => it.tempC, limit: 3, sign: -1 },
  heat: { measure: (it) => it.tempC, limit: 35, sign: 1 },
  heavyRain: { measure: sixHoursFrom, limit: 20, sign: 1 },
  wind: { measure: (it) => it.windMs, limit: 15, sign: 1 },
};

/** Every spell of one kind within the next 48 hours, in order. */
export function findSpells<Kind extends keyof typeof thresholds>(
  kind: Kind,
  hours: readonly ForecastHour[],
  now: number,
): Spell<Kind>[] {
  const { measure, limit, sign } = thresholds[kind];
  const spells: Spell<Kind>[] = [];
  let open: Spell<Kind> | undefined;
  for (const hour of hoursAhead(hours, now)) {
    const [at, value] = [startOf(hour), measure(hour, hours)];
    const peak = { worstAt: at, worst: value };
    if (value * sign < limit * sign) open = undefined;
    else if (!open) spells.push((open = { kind, startsAt: at, ...peak, peaks: [peak] }));
    else if (value * sign > open.worst * sign)
      Object.assign(open, peak, { peaks: [peak, ...open.peaks] });
  }
  return spells;
}

/** Half-hardy plants stand a light frost, which is commonly taken to end at -2 °C. */
export const harmedBy = ({ kind, worst }: Warning): readonly string[] => {
  if (kind === 'frost' && worst < -2) return ['tender', 'halfHardy'];
  return kind === 'frost' || kind === 'groundFrost' ? ['tender'] : [];
};

/** All spells of the four kinds, soonest first. Two frosty nights are two alerts. */
export const findAlerts = (hours: readonly ForecastHour[], now: number): WeatherAlert[] =>
  alertKinds
    .flatMap((kind) => findSpells(kind, hours, now))
    .sort((a, b) => a.startsAt - b.startsAt);

/** Of each kind the next spell, and any later one that is worse. */
export function leadingAlerts<Alert extends WeatherAlert>(alerts: readonly Alert[]): Alert[] {
  const outdoes = (a: Alert, b: Alert) => (a.worst - b.worst) * thresholds[a.kind].sign > 0;
  return alerts.filter((alert, index) =>
    alerts.slice(0, index).every((it) => it.kind !== alert.kind || outdoes(alert, it)),
  );
}

/** The next cold spell, unless it is one that a frost alert already covers. */
export function findGroundFrost(hours: readonly ForecastHour[], now: number): GroundFrost | null {
  const [next] = findSpells('groundFrost', hours, now);
  return next && next.worst > thresholds.frost.limit ? next : null;
}
