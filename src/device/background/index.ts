import * as BackgroundTask from 'expo-background-task';
import * as Expo from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { responseOf } from '../notifications/expo-content';
import type { NoticeResponse } from '../notifications/port';

const REFRESH = 'refresh';
const BUTTONS = 'notification-buttons';
/** A forecast is fetched once an hour at most. The system may wait much longer. */
const INTERVAL_MINUTES = 60;

interface BackgroundWork {
  refresh(): Promise<void>;
  respond(response: NoticeResponse): Promise<void>;
}

/** For phones only, while the bundle loads: the system starts these with no screen mounted. */
export async function runInBackground(work: BackgroundWork): Promise<void> {
  defineTask(REFRESH, async () => {
    try {
      await work.refresh();
      return BackgroundTask.BackgroundTaskResult.Success;
    } catch (error) {
      console.warn(error);
      return BackgroundTask.BackgroundTaskResult.Failed;
    }
  });

  defineTask<Expo.NotificationTaskPayload>(BUTTONS, async ({ data }) => {
    const response = data && 'actionIdentifier' in data && responseOf(data);
    if (!response) return;
    await work.respond(response);
    // After the work, so that a notification whose button failed stays in sight.
    await Expo.dismissNotificationAsync(response.notice.id);
  });

  if (Platform.OS === 'android') await Expo.registerTaskAsync(BUTTONS);
  await BackgroundTask.registerTaskAsync(REFRESH, { minimumInterval: INTERVAL_MINUTES });
}
