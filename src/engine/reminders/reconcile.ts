import type { Reminder } from '@/core/reminders/reminder';
import type { WeatherLog } from '@/core/reminders/weather';
import { weatherLog } from '@/store/reminders';
import { OWN_FARM, type Engine } from '../engine';
import { inTurn } from './turns';
import { wantedReminders, type Wanted } from './wanted';

/** Without the exact-alarm permission, Android can be an hour late. */
const LATE_MS = 2 * 3_600_000;

const isSame = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

/** The system still owes these. Cancelling them as past would drop them, so they are shown now. */
async function lateOnes(engine: Engine, pending: Reminder[], now: number, log: WeatherLog) {
  const owed = new Map(
    pending.flatMap(({ id, when }) =>
      'at' in when && when.at <= now && when.at > now - LATE_MS ? [[id, when.at] as const] : [],
    ),
  );
  if (owed.size === 0) return [];
  const { reminders } = await wantedReminders(engine, Math.min(...owed.values()) - 1, log);
  return reminders.filter(({ id, when }) => 'at' in when && when.at === owed.get(id));
}

async function reconcileNow(engine: Engine, setAgain: boolean): Promise<void> {
  const { notifications, clock } = engine.device;
  const now = clock.now();
  const log = (await weatherLog.read(engine.db)) ?? [];
  const isAllowed = (await notifications.permission()) === 'granted';
  const wanted: Wanted = isAllowed
    ? await wantedReminders(engine, now, log)
    : { reminders: [], atOnce: [], log: log.filter((it) => !it.isAhead || it.at <= now) };
  const pending = await notifications.pending();
  const late = isAllowed ? await lateOnes(engine, pending, now, log) : [];

  // Cancelling comes first, so that the list is never longer than the plan's limit.
  for (const { id } of pending)
    if (!wanted.reminders.some((it) => it.id === id)) await notifications.cancel(id);

  // One that the system refuses must not cost the others.
  const failures: unknown[] = [];
  const attempt = (step: Promise<void>) => step.catch((error) => failures.push(error));
  for (const notice of late) await attempt(notifications.show(notice));
  for (const notice of wanted.atOnce) await attempt(notifications.show(notice));
  if (failures.length === 0 && !isSame(log, wanted.log))
    await weatherLog.write(engine.db, wanted.log);

  for (const reminder of wanted.reminders) {
    const before = pending.find((it) => it.id === reminder.id);
    if (setAgain || !isSame(before, reminder)) await attempt(notifications.schedule(reminder));
  }
  if (failures.length > 0) throw failures[0];
}

/**
 * Makes the system's pending list equal the plan. Calls queue, and a second one changes nothing.
 * `setAgain` also sets those that are listed already: Android goes on listing the alarms that a
 * forced stop has cancelled, and makes an alarm exact only when it is set.
 */
export function reconcileReminders(engine: Engine, { setAgain = false } = {}): Promise<void> {
  if (engine.farm !== OWN_FARM) return Promise.resolve();
  return inTurn(engine.device.notifications, () => reconcileNow(engine, setAgain));
}
