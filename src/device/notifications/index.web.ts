import { addDays, DAY_MS } from '@/core/days';
import type { Notice, Reminder } from '@/core/reminders/reminder';
import { clock } from '../clock';
import type { NoticeResponse, Notifications } from './port';

/** Timers stand still while a computer sleeps, so a long wait is taken in short steps. */
const STEP_MS = 15_000;

const waiting = new Map<string, { reminder: Reminder; dueAt: number }>();
const shown = new Set<Notification>();
const listeners = new Set<(response: NoticeResponse) => void>();
let timer: ReturnType<typeof setTimeout> | undefined;

const open = (notice: Notice) => listeners.forEach((it) => it({ action: 'open', notice }));
const worker = () => navigator.serviceWorker?.getRegistration();

function nextAt({ when }: Reminder): number {
  if ('at' in when) return when.at;
  const { day } = clock.local(clock.now());
  const at = clock.instant(day, when.dailyAt);
  return at > clock.now() ? at : clock.instant(addDays(day, 1), when.dailyAt);
}

async function show(notice: Notice): Promise<void> {
  // A notification with the tag of a standing one replaces it in silence, and feeding repeats.
  const tag = `${notice.id} ${clock.local(clock.now()).day}`;
  const options = { body: notice.body, tag, data: notice };
  try {
    const notification = new Notification(notice.title, options);
    shown.add(notification);
    notification.onclose = () => shown.delete(notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      open(notice);
    };
  } catch (error) {
    // Browsers on phones let only a service worker show one.
    const registration = await worker();
    if (!registration) throw error;
    await registration.showNotification(notice.title, options);
  }
}

function deliverDue(): void {
  for (const [id, { reminder, dueAt }] of waiting) {
    if (dueAt > clock.now()) continue;
    if ('at' in reminder.when) waiting.delete(id);
    else waiting.set(id, { reminder, dueAt: nextAt(reminder) });
    // After days of sleep, the newest digest holds all that the older ones would say.
    if (!('at' in reminder.when) || clock.now() - dueAt < DAY_MS)
      show(reminder).catch(console.warn);
  }
  waitForNext();
}

function waitForNext(): void {
  clearTimeout(timer);
  const waits = [...waiting.values()].map((it) => it.dueAt - clock.now());
  if (waits.length > 0) timer = setTimeout(deliverDue, Math.min(STEP_MS, ...waits));
}

/** A browser cannot schedule, so the page itself keeps the list and the time. */
export const notifications: Notifications = {
  needsOpenApp: true,
  async permission() {
    // Safari on iOS has no Notification until the app is on the home screen.
    const permission = globalThis.Notification?.permission ?? 'unsupported';
    return permission === 'default' ? 'askable' : permission;
  },
  askPermission: async () => void (await globalThis.Notification?.requestPermission()),
  pending: async () => [...waiting.values()].map((it) => it.reminder),
  async schedule(reminder) {
    waiting.set(reminder.id, { reminder, dueAt: nextAt(reminder) });
    waitForNext();
  },
  cancel: async (id) => void waiting.delete(id),
  show,
  async clear() {
    waiting.clear();
    const byWorker = (await (await worker())?.getNotifications?.()) ?? [];
    for (const notification of [...shown, ...byWorker]) notification.close();
    shown.clear();
  },
  watchResponses(listener) {
    const fromWorker = ({ data }: MessageEvent<{ tapped?: Notice }>) =>
      data?.tapped && listener({ action: 'open', notice: data.tapped });
    listeners.add(listener);
    navigator.serviceWorker?.addEventListener('message', fromWorker);
    return () => {
      listeners.delete(listener);
      navigator.serviceWorker?.removeEventListener('message', fromWorker);
    };
  },
};
