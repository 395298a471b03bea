import type { Notifications } from './port';

export const notifications: Notifications = {
  // Safari on iOS has no Notification until the app is on the home screen.
  askPermission: async () => void (await globalThis.Notification?.requestPermission()),
};
