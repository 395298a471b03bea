import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import * as Expo from 'expo-notifications';
import { Platform } from 'react-native';
import * as v from 'valibot';
import { channels, noticeSchema, type Notice } from '@/core/reminders/reminder';
import { taskTraits } from '@/core/tasks/task';
import { channelNames } from './channel-names';
import type { NoticeResponse } from './port';

const categoryId = (needsForm: boolean, canSnooze: boolean) =>
  (needsForm ? 'form' : 'tick') + (canSnooze ? 'OrSnooze' : '');

async function registerCategories(): Promise<void> {
  // Only Android can run a button's work without opening the app.
  const isIos = Platform.OS === 'ios';
  const snooze = {
    identifier: 'snooze',
    buttonTitle: t`Snooze`,
    options: { opensAppToForeground: isIos },
  };
  for (const needsForm of [false, true]) {
    const options = { opensAppToForeground: isIos || needsForm };
    const done = { identifier: 'done', buttonTitle: t`Done`, options };
    await Expo.setNotificationCategoryAsync(categoryId(needsForm, false), [done]);
    await Expo.setNotificationCategoryAsync(categoryId(needsForm, true), [done, snooze]);
  }
}

async function registerChannels(): Promise<void> {
  const { DEFAULT, HIGH } = Expo.AndroidImportance;
  for (const channel of channels)
    await Expo.setNotificationChannelAsync(channel, {
      name: channelNames()[channel],
      importance: channel === 'tasks' || channel === 'vaccination' ? DEFAULT : HIGH,
    });
}

let registeredIn: string | undefined;

/** Channels and buttons carry words, so they are registered again in each new language. */
export async function registerKinds(): Promise<void> {
  const { locale } = i18n;
  if (registeredIn === locale) return;
  if (Platform.OS === 'android') await registerChannels();
  await registerCategories();
  registeredIn = locale;
}

/** The whole notice rides along as one string, which both systems hand back unchanged. */
export function contentOf(notice: Notice): Expo.NotificationContentInput {
  const { title, body, task } = notice;
  return {
    title,
    body,
    sound: true,
    data: { notice: JSON.stringify(notice) },
    ...(task && {
      categoryIdentifier: categoryId(task.form !== null, taskTraits[task.kind].canSnooze),
    }),
  };
}

/** Null for what another release of the app left behind. */
export function readContent<Schema extends v.GenericSchema>(
  schema: Schema,
  content: Expo.NotificationContent & { dataString?: string },
): v.InferInput<Schema> | null {
  // Android's background task gets the data as it was stored, not yet parsed.
  const { notice } = content.data ?? JSON.parse(content.dataString ?? '{}');
  const value: unknown = typeof notice === 'string' ? JSON.parse(notice) : null;
  return v.is(schema, value) ? value : null;
}

export function responseOf(response: Expo.NotificationResponse): NoticeResponse | null {
  const notice = readContent(noticeSchema, response.notification.request.content);
  const { actionIdentifier: id } = response;
  return notice && { action: id === 'done' || id === 'snooze' ? id : 'open', notice };
}
