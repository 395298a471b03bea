import { fileOfBytes } from '@/core/source-file';
import { leadingAlerts } from '@/core/weather/alerts';
import { backupBytes } from '../../../tests/support/backups';
import { openFarm } from '../../../tests/support/farm';
import { pendingLines } from '../../../tests/support/reminders';
import { checkBackup, restore } from '../backup';
import { openEngine } from '../engine';
import { saveSettings } from '../records';
import { readAlerts } from '../weather/alerts';
import { refreshWeather } from '../weather/refresh';
import { reconcileReminders } from '.';

const HOUR_MS = 3_600_000;

async function farmInOslo(options?) {
  const farm = await openFarm(options);
  await saveSettings(farm, { location: { lat: 59.91, lon: 10.75 } });
  return farm;
}

/** `hours` is keyed by local day and time. */
async function forecast(farm, hours) {
  const { clock, weather } = farm.device;
  weather.play((ahead) => {
    const { day, time } = clock.local(clock.now() + ahead * HOUR_MS);
    return hours[`${day} ${time}`];
  });
  await refreshWeather(farm);
  await reconcileReminders(farm);
}

const shownIds = (farm) => farm.device.notifications.shown.map((it) => it.id);
const frost = { tempC: -2 };

test('each kind notifies once a local day, also across a restart', async () => {
  const farm = await farmInOslo({ timeZone: 'Pacific/Auckland', time: '09:00' });
  const { device } = farm;
  const hours = { '2027-04-17 05:00': frost, '2027-04-17 20:00': { windMs: 20 } };
  await forecast(farm, hours);
  await farm.close();
  // Another day in UTC, but not on the farm.
  device.clock.set('2027-04-16', '19:00');
  const again = await openEngine(device);
  await forecast(again, hours);
  expect(shownIds(again)).toEqual(['frost/2027-04-16', 'wind/2027-04-16']);
  device.clock.set('2027-04-17', '01:00');
  await forecast(again, hours);
  expect(shownIds(again)).toHaveLength(2);
  device.clock.set('2027-04-17', '08:00');
  await forecast(again, hours);
  expect(shownIds(again).slice(2)).toEqual(['wind/2027-04-17']);
});

describe('a frost in two nights', () => {
  const hours = { '2027-04-18 05:00': frost };

  test('is told now and again on the evening before, which is then the one of that day', async () => {
    const farm = await farmInOslo();
    await forecast(farm, hours);
    expect(await pendingLines(farm)).toEqual([
      expect.stringMatching(/^2027-04-17 18:00 Frost tonight/),
    ]);
    for (const time of ['09:00', '20:00']) {
      farm.device.clock.set('2027-04-17', time);
      await forecast(farm, hours);
    }
    expect(farm.device.notifications.shown).toMatchObject([
      { id: 'frost/2027-04-16', title: expect.stringMatching(/^Frost on Sunday/) },
      { id: 'frost/2027-04-17', when: { at: Date.parse('2027-04-17T18:00Z') } },
    ]);
  });

  test('loses its reminder when the forecast changes, and may come back', async () => {
    const farm = await farmInOslo();
    await forecast(farm, hours);
    farm.device.clock.set('2027-04-17', '09:00');
    await forecast(farm, {});
    expect(await pendingLines(farm)).toEqual([]);
    farm.device.clock.set('2027-04-17', '20:00');
    await forecast(farm, hours);
    expect(shownIds(farm)).toEqual(['frost/2027-04-16', 'frost/2027-04-17']);
  });

  test('is not held for the evening when it moves to before then', async () => {
    const farm = await farmInOslo();
    await forecast(farm, hours);
    farm.device.clock.set('2027-04-17', '09:00');
    await forecast(farm, { ...hours, '2027-04-17 16:00': frost });
    expect(shownIds(farm)).toEqual(['frost/2027-04-16', 'frost/2027-04-17']);
    expect(await pendingLines(farm)).toEqual([]);
  });

  test('is silent while switched off or not allowed, and is told afterwards', async () => {
    const farm = await farmInOslo();
    const { toggles } = farm.settings();
    await saveSettings(farm, { toggles: { ...toggles, weather: false } });
    await forecast(farm, hours);
    farm.device.notifications.answer = 'denied';
    await saveSettings(farm, { toggles });
    expect([await pendingLines(farm), shownIds(farm)]).toEqual([[], []]);
    farm.device.notifications.answer = 'granted';
    expect([(await pendingLines(farm)).length, shownIds(farm).length]).toEqual([1, 1]);
  });
});

test('the fading frost of the morning leaves the evening’s reminder standing', async () => {
  const farm = await farmInOslo();
  const hours = { '2027-04-17 23:00': { tempC: -8 } };
  for (const hour of [5, 6, 7]) hours[`2027-04-17 0${hour}:00`] = { tempC: -1 };
  await forecast(farm, hours);
  farm.device.clock.set('2027-04-17', '07:00');
  await forecast(farm, hours);
  expect(shownIds(farm)).toEqual(['frost/2027-04-16']);
  expect(await pendingLines(farm)).toEqual([
    expect.stringMatching(/^2027-04-17 18:00 Frost tonight, .8/),
  ]);
  expect(leadingAlerts(await readAlerts(farm)).map((it) => it.worst)).toEqual([-1, -8]);
});

test('a long spell is named for its beginning, with its worst after that', async () => {
  const farm = await farmInOslo();
  // From 20:00 on Friday, with the worst at 05:00 on Sunday.
  farm.device.weather.play((ahead) =>
    ahead === 41 ? { tempC: -9, windMs: 25 } : ahead >= 8 ? { tempC: -3, windMs: 20 } : undefined,
  );
  await refreshWeather(farm);
  await reconcileReminders(farm);
  expect(farm.device.notifications.shown.map((it) => it.title)).toEqual([
    expect.stringMatching(/^Frost tonight, .3.°C at .* later .9.°C$/),
    expect.stringMatching(/^Strong wind today, 72.km\/h at .* later 90.km\/h$/),
  ]);
});

test('a restore repeats neither the day’s alert nor the hour’s request', async () => {
  const farm = await farmInOslo();
  await forecast(farm, { '2027-04-17 05:00': frost });
  await restore(farm, await checkBackup(fileOfBytes('backup.zip', await backupBytes(farm))));
  await forecast(farm, {});
  expect(await readAlerts(farm)).toHaveLength(1);
  expect(shownIds(farm)).toEqual(['frost/2027-04-16']);
});
