import { i18n } from '@lingui/core';
import * as BackgroundTask from 'expo-background-task';
import * as Expo from 'expo-notifications';
import Categories from 'expo-notifications/build/NotificationCategoriesModule';
import Channels from 'expo-notifications/build/NotificationChannelManager';
import Permissions from 'expo-notifications/build/NotificationPermissionsModule';
import Presenter from 'expo-notifications/build/NotificationPresenterModule';
import Scheduler from 'expo-notifications/build/NotificationScheduler';
import Emitter from 'expo-notifications/build/NotificationsEmitterModule';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { runInBackground } from '../background';
import { notifications } from '.';

// Jest's preset has no stand-ins for these native halves.
jest.mock('expo-notifications/build/NotificationChannelManager', () => ({}));
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task/build/BackgroundTask.types'),
  registerTaskAsync: jest.fn(),
}));

const isAndroid = Platform.OS === 'android';
const system = new Map();

/** Android hands data back as a string, and iOS as an object. */
const asStored = ({ data, ...content }) =>
  isAndroid ? { ...content, dataString: JSON.stringify(data) } : { ...content, data };

// Only the native halves are replaced: the library's own JavaScript checks and converts each call.
beforeEach(() => {
  system.clear();
  Object.assign(Scheduler, {
    scheduleNotificationAsync: async (identifier, content, trigger) =>
      void system.set(identifier, { identifier, content: asStored(content), trigger }),
    getAllScheduledNotificationsAsync: async () => [...system.values()],
    cancelScheduledNotificationAsync: async (id) => void system.delete(id),
    cancelAllScheduledNotificationsAsync: async () => system.clear(),
  });
  Categories.setNotificationCategoryAsync = jest.fn();
  Channels.setNotificationChannelAsync = jest.fn();
  Presenter.dismissNotificationAsync = jest.fn();
  Presenter.dismissAllNotificationsAsync = jest.fn();
  Emitter.clearLastNotificationResponse = jest.fn();
});

const water = {
  id: 'digest/2027-04-18',
  channel: 'tasks',
  when: { at: Date.parse('2027-04-18T07:00Z') },
  title: 'Water Basil',
  body: 'Today',
  url: '/plants/p',
  task: { kind: 'water', batchKey: 'p', showOn: '2027-04-18', form: null },
};
const feeding = {
  ...water,
  id: 'feeding/09:05',
  channel: 'feeding',
  when: { dailyAt: '09:05', noonUtcMs: 0 },
  task: { kind: 'feed', batchKey: '09:05', showOn: null, form: null },
};
const harvest = {
  ...water,
  id: 'h',
  task: { ...water.task, kind: 'harvest', form: '/production/new' },
};

async function responseTo(reminder, actionIdentifier) {
  await notifications.schedule(reminder);
  return { actionIdentifier, notification: { date: 1, request: system.get(reminder.id) } };
}

test("triggers pass the library's rules, and what is pending reads back the same", async () => {
  await notifications.schedule(water);
  await notifications.schedule(feeding);
  expect([...system.values()].map((it) => it.trigger)).toEqual([
    { type: 'date', timestamp: water.when.at, channelId: 'tasks' },
    { type: 'daily', hour: 9, minute: 5, channelId: 'feeding' },
  ]);
  expect(JSON.stringify(await notifications.pending())).toBe(JSON.stringify([water, feeding]));
  const impossible = { ...feeding, when: { dailyAt: '24:00', noonUtcMs: 0 } };
  await expect(notifications.schedule(impossible)).rejects.toThrow('between 0 and 23');
  await notifications.cancel(water.id);
  expect([...system.keys()]).toEqual([feeding.id]);
});

test('a notice for now has no time, and on Android its channel', async () => {
  await notifications.show({ ...water, channel: 'weather' });
  expect(system.get(water.id).trigger).toEqual(
    isAndroid ? { type: 'channel', channelId: 'weather' } : null,
  );
});

test('a pending notification that is not a reminder is cancelled, and clearing leaves none', async () => {
  await Expo.scheduleNotificationAsync({
    identifier: 'old',
    content: { data: {} },
    trigger: { type: 'date', date: 1 },
  });
  expect([await notifications.pending(), system.size]).toEqual([[], 0]);
  await notifications.schedule(water);
  await notifications.clear();
  expect(system.size).toBe(0);
  expect(Presenter.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('each language registers the channels and the buttons that reminders name', async () => {
  i18n.loadAndActivate({ locale: 'de', messages: {} });
  for (const reminder of [water, feeding, harvest]) await notifications.schedule(reminder);
  const categories = new Map(Categories.setNotificationCategoryAsync.mock.calls);
  const opensApp = ({ id }) =>
    Object.fromEntries(
      categories
        .get(system.get(id).content.categoryIdentifier)
        .map((it) => [it.identifier, it.options.opensAppToForeground]),
    );
  expect(opensApp(water)).toEqual({ done: !isAndroid, snooze: !isAndroid });
  expect(opensApp(feeding)).toEqual({ done: !isAndroid });
  expect(opensApp(harvest)).toEqual({ done: true, snooze: !isAndroid });
  expect(Channels.setNotificationChannelAsync.mock.calls.map(([id]) => id)).toEqual(
    isAndroid ? ['tasks', 'feeding', 'vet', 'vaccination', 'weather'] : [],
  );
});

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'askable'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  // Android 13, before it has asked.
  [{ status: 'denied', granted: false, canAskAgain: true }, 'askable'],
  // Android 13, with the permission held but notifications switched off.
  [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('%j reads as %s', async (answer, permission) => {
  Permissions.getPermissionsAsync = async () => answer;
  expect(await notifications.permission()).toBe(permission);
});

test('the tap that launched the app is followed once, and later buttons too', async () => {
  const tap = await responseTo(water, Expo.DEFAULT_ACTION_IDENTIFIER);
  Emitter.getLastNotificationResponse = () => tap;
  const listen = jest.spyOn(
    jest.requireActual('expo-modules-core').LegacyEventEmitter.prototype,
    'addListener',
  );
  const responses = [];
  notifications.watchResponses((it) => responses.push(it));
  const [, emit] = listen.mock.calls.at(-1);
  emit(tap);
  emit(await responseTo(water, 'snooze'));
  expect(responses).toEqual([
    { action: 'open', notice: water },
    { action: 'snooze', notice: water },
  ]);
  expect(Emitter.clearLastNotificationResponse).toHaveBeenCalled();
});

test('the background tasks refresh hourly, report failure and carry out a button', async () => {
  const work = { refresh: jest.fn(), respond: jest.fn() };
  await runInBackground(work);
  const tasks = Object.fromEntries(defineTask.mock.calls);
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith('refresh', { minimumInterval: 60 });
  expect(await tasks.refresh()).toBe(BackgroundTask.BackgroundTaskResult.Success);
  jest.spyOn(console, 'warn').mockImplementation();
  work.refresh.mockRejectedValue(new Error('locked'));
  expect(await tasks.refresh()).toBe(BackgroundTask.BackgroundTaskResult.Failed);

  await tasks['notification-buttons']({ data: await responseTo(water, 'done') });
  expect(work.respond).toHaveBeenCalledWith({ action: 'done', notice: water });
  expect(Presenter.dismissNotificationAsync).toHaveBeenCalledWith(water.id);
});
