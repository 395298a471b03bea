import type { Notifications } from '@/device/notifications/port';

const lastTurn = new WeakMap<Notifications, Promise<unknown>>();

/** One change to the pending list at a time, or a plan under way could outlive an erase. */
export function inTurn(notifications: Notifications, work: () => Promise<void>): Promise<void> {
  const turn = Promise.resolve(lastTurn.get(notifications)).then(work, work);
  lastTurn.set(notifications, turn);
  return turn;
}

export const clearNotifications = (notifications: Notifications) =>
  inTurn(notifications, () => notifications.clear());
