import { i18n } from '@lingui/core';
import { fakeDevice } from '@/device/fake';
import { openFarm, openTasks } from '../../../tests/support/farm';
import { addGoats, addPlants, feedAll } from '../../../tests/support/reminders';
import { holdEngine } from '../hold';
import { saveSettings } from '../records';
import { refreshWeather } from '../weather/refresh';
import { keepRemindersCurrent } from '.';

// It reads the device's locale through a native module.
const activateLanguage = jest.fn();
jest.doMock('@/i18n/activate', () => ({ activateLanguage }));
const { refreshInBackground, respondInBackground } = jest.requireActual('./background');

const location = { lat: 59.91, lon: 10.75 };

describe('while the app runs', () => {
  let farm, clock, notifications, stop;
  const settle = () => jest.runAllTimersAsync();
  const first = () => notifications.scheduled.get('digest/2027-04-18');

  beforeEach(async () => {
    jest.useFakeTimers();
    farm = await openFarm();
    ({ clock, notifications } = farm.device);
    await addPlants(farm, 1);
    stop = keepRemindersCurrent(farm);
    await settle();
  });
  afterEach(() => {
    stop();
    jest.useRealTimers();
  });

  test('a write returns before its reminders are set, and they follow', async () => {
    await addPlants(farm, 2);
    expect(first().title).toBe('Water Basil');
    await settle();
    expect(first().title).toBe('3 tasks due');
  });

  test('leaving the app straight after a write sets its reminders without a timer', async () => {
    await addPlants(farm, 2);
    clock.leaveForeground();
    await jest.advanceTimersByTimeAsync(0);
    expect(first().title).toBe('3 tasks due');
  });

  test('a launch sets every alarm again, and a return to the front only those missing', async () => {
    const all = notifications.changes;
    stop();
    stop = keepRemindersCurrent(farm);
    await settle();
    expect(notifications.changes).toBe(2 * all);
    notifications.scheduled.delete('digest/2027-04-18');
    clock.returnToForeground();
    await settle();
    expect([first().title, notifications.changes]).toEqual(['Water Basil', 2 * all + 1]);
  });

  test('midnight extends the plan, and a new time zone moves it', async () => {
    clock.set('2027-04-17', '12:00', 'America/New_York');
    await settle();
    expect(first().when.at).toBe(Date.parse('2027-04-18T11:00Z'));
    clock.set('2027-04-19', '00:00');
    await settle();
    expect(notifications.scheduled.has('digest/2027-05-18')).toBe(true);
  });

  test('a new language rewords what is pending', async () => {
    const words = jest.spyOn(i18n, '_').mockReturnValue('Riega');
    farm.announce('language');
    await settle();
    words.mockRestore();
    expect(first().title).toBe('Riega');
  });

  test('a change of permission is noticed within the minute', async () => {
    for (const [answer, size] of [
      ['denied', 0],
      ['granted', 31],
    ]) {
      notifications.answer = answer;
      clock.advance(60_000);
      await settle();
      expect(notifications.scheduled.size).toBe(size);
    }
  });

  test('a failed run is tried again', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(notifications, 'pending').mockRejectedValueOnce(new Error('busy'));
    await addPlants(farm, 2);
    await settle();
    expect(first().title).toBe('Water Basil');
    clock.advance(60_000);
    await settle();
    expect(first().title).toBe('3 tasks due');
    warn.mockRestore();
  });

  test('a new forecast notifies', async () => {
    await saveSettings(farm, { location });
    await settle();
    farm.device.weather.play((ahead) => ahead === 20 && { tempC: -2 });
    await refreshWeather(farm);
    await settle();
    expect(notifications.shown).toMatchObject([{ channel: 'weather' }]);
  });
});

describe('in the background', () => {
  test("a closed app fetches the forecast, warns and plans, in the user's language", async () => {
    const farm = await openFarm();
    const { device } = farm;
    await saveSettings(farm, { location, language: 'es' });
    await feedAll(farm, await addGoats(farm, 1), () => '09:00');
    await farm.close();
    device.weather.play((ahead) => ahead === 20 && { tempC: -2 });
    await refreshInBackground(device);
    expect(activateLanguage).toHaveBeenLastCalledWith('es');
    expect(device.notifications.shown).toMatchObject([{ channel: 'weather' }]);
    expect([...device.notifications.scheduled.keys()]).toEqual(['feeding/09:00']);
  });

  test("a button's work shares the engine of an open app, and leaves it open", async () => {
    const device = fakeDevice();
    const open = jest.spyOn(device.sqlite, 'open');
    const [farm] = await Promise.all([holdEngine(device), refreshInBackground(device)]);
    await addPlants(farm, 1);
    await refreshInBackground(device);
    device.clock.set('2027-04-18');
    const events = [];
    farm.subscribe((event) => events.push(event));
    await respondInBackground(device, { action: 'done', notice: device.notifications.shown[0] });
    expect(events).toContain('write');
    expect(await openTasks(farm)).toMatchObject([{ showOn: '2027-04-20' }]);
    expect(device.notifications.scheduled.has('digest/2027-04-19')).toBe(false);
    expect(open).toHaveBeenCalledTimes(1);
    await farm.close();
    expect(await openTasks(await holdEngine(device))).toHaveLength(1);
  });
});
