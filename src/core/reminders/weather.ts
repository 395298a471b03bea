import * as v from 'valibot';
import { addDays, DAY_MS, type Time } from '../days';
import { alertKinds, type WeatherAlert } from '../weather/alerts';
import { room } from './plan';
import type { Zone } from './reminder';

const EVENING = '18:00';
/** Forecasts move the start of one and the same spell by a few hours. */
const SAME_SPELL_MS = DAY_MS / 4;

/** Weather notifications that were shown, or with `isAhead` that are scheduled for `at`. */
export const weatherLogSchema = v.array(
  v.object({
    kind: v.picklist(alertKinds),
    at: v.number(),
    startsAt: v.number(),
    isAhead: v.boolean(),
  }),
);
export type WeatherLog = v.InferOutput<typeof weatherLogSchema>;

interface WeatherInput<Alert> {
  now: number;
  zone: Zone;
  reminderTime: Time;
  /** Soonest first. */
  alerts: readonly Alert[];
  log: WeatherLog;
}

export interface WeatherPlan<Alert> {
  atOnce: Alert[];
  ahead: { alert: Alert; at: number }[];
  /** As it stands once both are carried out. */
  log: WeatherLog;
}

function eveningBefore(at: number, zone: Zone): number {
  const { day, time } = zone.local(at);
  return zone.instant(time > EVENING ? day : addDays(day, -1), EVENING);
}

/** At most one notification of a kind is delivered on a local day, at once or scheduled. */
export function planWeather<Alert extends WeatherAlert>(
  input: WeatherInput<Alert>,
): WeatherPlan<Alert> {
  const { now, zone, alerts } = input;
  const today = zone.local(now).day;
  const told = input.log
    .filter((it) => (!it.isAhead || it.at <= now) && Math.abs(now - it.at) < 2 * DAY_MS)
    .map((it) => ({ ...it, isAhead: false }));
  const log: WeatherLog = [...told];
  const isTaken = ({ kind }: Alert, at: number) =>
    log.some((it) => it.kind === kind && zone.local(it.at).day === zone.local(at).day);
  const take = ({ kind, startsAt }: Alert, at: number) =>
    log.push({ kind, at, startsAt, isAhead: at > now });

  /** A spell that is known already wakes nobody just because the date changed. */
  const isOldNewsAtNight = (alert: Alert) =>
    zone.local(now).time < input.reminderTime &&
    told.some(
      (it) =>
        it.kind === alert.kind && alert.startsAt <= Math.max(now, it.startsAt + SAME_SPELL_MS),
    );
  /** A reminder that is set for this evening keeps the day's one place. */
  const waitsForEvening = (alert: Alert) => {
    const at = eveningBefore(alert.startsAt, zone);
    return (
      at > now &&
      zone.local(at).day === today &&
      input.log.some((it) => it.kind === alert.kind && it.isAhead && it.at === at)
    );
  };

  const isNews = ({ kind, startsAt }: Alert) =>
    startsAt > now &&
    !told.some((it) => it.kind === kind && Math.abs(it.startsAt - startsAt) <= SAME_SPELL_MS);
  /** A spell that is known or under way leaves the day's one place to that of the coming night. */
  function foremost(kind: Alert['kind']): Alert[] {
    const spells = alerts.filter((it) => it.kind === kind);
    const isNear = (it: Alert) => zone.local(eveningBefore(it.startsAt, zone)).day <= today;
    const near = spells.filter(isNear);
    const spell = near.find(isNews) ?? near.at(-1) ?? spells[0];
    return spell ? [spell] : [];
  }

  const atOnce = alertKinds
    .flatMap(foremost)
    .filter((it) => !isTaken(it, now) && !isOldNewsAtNight(it) && !waitsForEvening(it));
  atOnce.forEach((alert) => take(alert, now));

  const ahead: WeatherPlan<Alert>['ahead'] = [];
  for (const alert of alerts.filter((it) => it.kind === 'frost')) {
    const at = eveningBefore(alert.startsAt, zone);
    if (at <= now || isTaken(alert, at) || ahead.length === room.weather) continue;
    ahead.push({ alert, at });
    take(alert, at);
  }
  return { atOnce, ahead, log };
}
