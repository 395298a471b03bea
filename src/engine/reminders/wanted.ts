import { addDays, DAY_MS } from '@/core/days';
import { planReminders, remindedKinds, type TaskSlot } from '@/core/reminders/plan';
import type { Notice, Reminder } from '@/core/reminders/reminder';
import { planWeather, type WeatherLog } from '@/core/reminders/weather';
import { awaitedKinds, type Task } from '@/core/tasks/task';
import { joinFacts } from '@/i18n/format';
import { countTasks, fedIn, listFeedingTimes } from '@/store/reminders';
import { listTasks } from '@/store/tasks/queries';
import type { Engine } from '../engine';
import { readAlerts, type WordedAlert } from '../weather/alerts';
import { feedingWords, pleaseOpen, runsOutWords, taskWords } from './wording';

const NAMES = 4;
/** Seen from here, every task that lapses by itself has gone. */
const END_OF_DAYS = '9999-12-31';

export interface Wanted {
  reminders: Reminder[];
  atOnce: Notice[];
  log: WeatherLog;
}

/** One short statement after another, so that a tap's own never waits long for the database. */
async function slotReminders(engine: Engine, slots: TaskSlot[]): Promise<Reminder[]> {
  const everyKind = remindedKinds(engine.settings().toggles);
  const reminders: Reminder[] = [];
  let oldest: Task[] = [];
  for (const slot of slots) {
    const { id, at, channel, day, time, kinds, count, overdue } = slot;
    const dueThen = { today: day, from: day, to: day, kinds, time };
    const due = count ? await listTasks(engine.db, dueThen, undefined, NAMES) : [];
    // Later digests only add to what is overdue, so the oldest few stay the same.
    if (oldest.length < Math.min(overdue, NAMES)) {
      const earlier = { today: END_OF_DAYS, to: addDays(day, -1), kinds: everyKind };
      oldest = await listTasks(engine.db, earlier, undefined, NAMES);
    }
    const late = overdue ? [...oldest] : [];
    if (late.length < Math.min(overdue, NAMES)) {
      const awaited = { today: day, to: addDays(day, -1), kinds: awaitedKinds };
      late.push(...(await listTasks(engine.db, awaited, undefined, NAMES)));
    }
    const first = [...due, ...late].slice(0, NAMES);
    reminders.push({ id, channel, when: { at }, ...taskWords(slot, first) });
  }
  return reminders;
}

async function taskReminders(engine: Engine, now: number): Promise<Reminder[]> {
  const { db, device } = engine;
  const today = device.clock.local(now).day;
  const { feeding, slots, runsOut } = planReminders({
    now,
    zone: device.clock,
    settings: engine.settings(),
    tasks: await countTasks(db, today),
    feedingTimes: await listFeedingTimes(db),
  });

  const reminders = await slotReminders(engine, slots);
  if (runsOut) {
    const { at, channel } = runsOut;
    const last = reminders.at(-1);
    if (last && slots.some((it) => it.at > at)) last.body = joinFacts(last.body, pleaseOpen());
    reminders.push({ id: 'runs-out', channel, when: { at }, ...runsOutWords() });
  }
  const noonUtcMs = device.clock.instant(today, '12:00') % DAY_MS;
  for (const round of feeding)
    reminders.push({
      id: `feeding/${round.from}`,
      channel: 'feeding',
      when: { dailyAt: round.from, noonUtcMs },
      ...feedingWords(round, await fedIn(db, round, NAMES)),
    });
  return reminders;
}

/** All that should be pending at `now`, and the weather alerts to show at once. */
export async function wantedReminders(
  engine: Engine,
  now: number,
  log: WeatherLog,
): Promise<Wanted> {
  const { toggles, reminderTime } = engine.settings();
  const zone = engine.device.clock;
  const alerts = toggles.weather ? await readAlerts(engine) : [];
  const weather = planWeather({ now, zone, reminderTime, alerts, log });
  const noticeOf = (alert: WordedAlert, at: number): Notice => {
    const { day } = zone.local(at);
    return {
      id: `${alert.kind}/${day}`,
      channel: 'weather',
      url: '/forecast',
      ...alert.describe(day),
    };
  };
  return {
    reminders: [
      ...(await taskReminders(engine, now)),
      ...weather.ahead.map(({ alert, at }) => ({ ...noticeOf(alert, at), when: { at } })),
    ],
    atOnce: weather.atOnce.map((alert) => noticeOf(alert, now)),
    log: weather.log,
  };
}
