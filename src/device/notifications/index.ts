import { t } from '@lingui/core/macro';
import {
  AndroidImportance,
  requestPermissionsAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import type { Notifications } from './port';

export const notifications: Notifications = {
  async askPermission() {
    // Android 13 asks only once a channel exists.
    await setNotificationChannelAsync('tasks', {
      name: t`Tasks`,
      importance: AndroidImportance.DEFAULT,
    });
    await requestPermissionsAsync();
  },
};
