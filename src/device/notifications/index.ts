import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Expo from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { reminderSchema, type Reminder } from '@/core/reminders/reminder';
import { contentOf, readContent, registerKinds, responseOf } from './expo-content';
import type { Notifications } from './port';

const ANDROID_12 = 31;
const ANDROID_14 = 34;
const androidVersion = Platform.OS === 'android' ? Platform.Version : 0;

// Without a handler, nothing is shown while the app is in front.
Expo.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** A daily trigger follows the wall clock through a change to or from summer time. */
function triggerOf({ when, channel: channelId }: Reminder): Expo.NotificationTriggerInput {
  const { DATE, DAILY } = Expo.SchedulableTriggerInputTypes;
  if ('at' in when) return { type: DATE, date: when.at, channelId };
  const [hour = 0, minute = 0] = when.dailyAt.split(':').map(Number);
  return { type: DAILY, hour, minute, channelId };
}

async function openExactAlarms(): Promise<void> {
  const data = `package:${Constants.expoConfig?.android?.package}`;
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, { data });
}

export const notifications: Notifications = {
  needsOpenApp: false,

  async permission() {
    const { granted, canAskAgain, status } = await Expo.getPermissionsAsync();
    if (granted && status === Expo.PermissionStatus.GRANTED) return 'granted';
    // Android 13 says 'denied' even before it has asked.
    return canAskAgain && !granted ? 'askable' : 'denied';
  },

  async askPermission() {
    // Android 13 asks only once a channel exists.
    await registerKinds();
    await Expo.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  openSettings: () => Linking.openSettings(),

  exactAlarms:
    androidVersion >= ANDROID_12
      ? { isOffByDefault: androidVersion >= ANDROID_14, open: openExactAlarms }
      : undefined,

  async pending() {
    const reminders: Reminder[] = [];
    for (const { identifier, content } of await Expo.getAllScheduledNotificationsAsync()) {
      const reminder = readContent(reminderSchema, content);
      if (reminder) reminders.push(reminder);
      else await Expo.cancelScheduledNotificationAsync(identifier);
    }
    return reminders;
  },

  async schedule(reminder) {
    await registerKinds();
    await Expo.scheduleNotificationAsync({
      identifier: reminder.id,
      content: contentOf(reminder),
      trigger: triggerOf(reminder),
    });
  },

  cancel: (id) => Expo.cancelScheduledNotificationAsync(id),

  async show(notice) {
    await registerKinds();
    await Expo.scheduleNotificationAsync({
      identifier: notice.id,
      content: contentOf(notice),
      trigger: { channelId: notice.channel },
    });
  },

  async clear() {
    await Expo.cancelAllScheduledNotificationsAsync();
    await Expo.dismissAllNotificationsAsync();
    Expo.clearLastNotificationResponse();
  },

  watchResponses(listener) {
    let lastKey = '';
    function take(raw: Expo.NotificationResponse | null) {
      if (!raw) return;
      Expo.clearLastNotificationResponse();
      const { date, request } = raw.notification;
      // The tap that launched the app can come both as the last response and as an event.
      const key = `${request.identifier} ${date} ${raw.actionIdentifier}`;
      if (key === lastKey) return;
      lastKey = key;
      // Android leaves a notification standing after one of its buttons.
      Expo.dismissNotificationAsync(request.identifier).catch(console.warn);
      const response = responseOf(raw);
      if (response) listener(response);
    }
    const subscription = Expo.addNotificationResponseReceivedListener(take);
    take(Expo.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
