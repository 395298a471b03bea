import { addDays } from '@/core/days';
import { taskKinds, taskTraits } from '@/core/tasks/task';
import { planReminders } from '@/core/reminders/plan';
import { openFarm, openTasks } from '../../../tests/support/farm';
import { addGoats, addPlants, feedAll, pendingLines } from '../../../tests/support/reminders';
import { saveAnimal } from '../animals/actions';
import { openEngine } from '../engine';
import { eraseEverything } from '../erase';
import { saveRecord, saveSettings } from '../records';
import { snoozeTask } from '../tasks/actions';
import { reconcileReminders, respond } from '.';

const scheduled = (farm, id) => farm.device.notifications.scheduled.get(id);
const bookVet = (farm, animalId, date, time = '10:30') =>
  saveRecord(farm, 'vetVisit', { animalId, date, time, reason: 'Hooves' });
const vaccinate = (farm, animalId, nextDueOn) =>
  saveRecord(farm, 'healthEvent', {
    animalId,
    type: 'vaccination',
    name: 'CD-T',
    date: farm.today(),
    nextDueOn,
  });
const clockTime = (minutes) => new Date(minutes * 60_000).toISOString().slice(11, 16);

test('case 3: watered at 23:00, it is on Today from midnight and reminds at 07:00', async () => {
  const farm = await openFarm({ today: '2027-03-20', time: '23:00' });
  const [basil] = await addPlants(farm, 1, { plantedOn: '2027-03-01', waterEveryDays: 1 });
  await saveRecord(farm, 'watering', { plantId: basil.id, date: '2027-03-20', time: '23:00' });
  farm.device.clock.set('2027-03-21', '00:00');
  expect(await openTasks(farm)).toMatchObject([{ showOn: farm.today() }]);
  expect((await pendingLines(farm))[0]).toBe('2027-03-21 07:00 Water Basil');
});

test('case 4: the reminder keeps its local time across a clock change', async () => {
  const farm = await openFarm({ today: '2027-03-27', timeZone: 'Europe/Berlin' });
  await addPlants(farm, 1);
  expect((await pendingLines(farm))[0]).toBe('2027-03-29 07:00 Water Basil');
  expect(scheduled(farm, 'digest/2027-03-29').when.at).toBe(Date.parse('2027-03-29T05:00Z'));
});

test('case 5: a task due after the reminder time sets nothing in the past, and keeps reminding', async () => {
  const farm = await openFarm({ time: '14:30' });
  await addPlants(farm, 1, { plantedOn: '2027-04-14' });
  expect(await openTasks(farm)).toMatchObject([{ showOn: '2027-04-16' }]);
  expect((await pendingLines(farm)).slice(0, 2)).toEqual([
    '2027-04-17 07:00 Water Basil',
    '2027-04-18 07:00 Water Basil',
  ]);
  expect(scheduled(farm, 'digest/2027-04-18').body).toBe('2 days overdue');
  expect(farm.device.notifications.shown).toEqual([]);
});

test('case 8: ten plants due and the app opened three times give one notification', async () => {
  let farm = await openFarm();
  const { device } = farm;
  await addPlants(farm, 10);
  for (const time of ['06:00', '06:30', '08:00']) {
    await farm.close();
    device.clock.set('2027-04-18', time);
    farm = await openEngine(device);
    await reconcileReminders(farm, { setAgain: true });
  }
  device.clock.set('2027-04-18', '23:59');
  expect(device.notifications.shown).toMatchObject([
    { title: '10 tasks due', body: expect.stringMatching(/^(Water Plant \d+ · ){4}and 6 more$/) },
  ]);
});

test('case 9: 40 animals fed twice daily leave room for both vet reminders', async () => {
  const farm = await openFarm();
  const goats = await addGoats(farm, 40);
  await feedAll(farm, goats, () => '07:00 17:00');
  await bookVet(farm, goats[0].id, '2027-04-23');
  expect(await pendingLines(farm, 'feeding')).toEqual([
    'daily 07:00 Feed 40 animals',
    'daily 17:00 Feed 40 animals',
  ]);
  expect(scheduled(farm, 'feeding/07:00').body).toMatch(
    /Goat 1 · Goat 2 · Goat 3 · Goat 4 · and 36 more$/,
  );
  expect(await pendingLines(farm, 'vet')).toEqual([
    '2027-04-22 10:30 Vet for Goat 1',
    '2027-04-23 08:30 Vet for Goat 1',
  ]);
});

test('case 10: feeding stays at 09:00 across the end of summer time, and is set again in a new zone', async () => {
  const farm = await openFarm({ today: '2027-10-30', timeZone: 'Europe/London' });
  const { clock, notifications } = farm.device;
  await feedAll(farm, await addGoats(farm, 1), () => '09:00');
  expect(await pendingLines(farm)).toEqual(['daily 09:00 Feed Clover']);
  clock.set('2027-11-01');
  expect(await pendingLines(farm)).toEqual(['daily 09:00 Feed Clover']);
  const before = notifications.changes;
  clock.set('2027-11-01', '12:00', 'Asia/Tokyo');
  expect(await pendingLines(farm)).toEqual(['daily 09:00 Feed Clover']);
  expect(notifications.changes).toBe(before + 1);
});

test('case 11: nothing comes back for a snoozed task once its animal is sold or its plant archived', async () => {
  const farm = await openFarm();
  const [[basil], [clover]] = [await addPlants(farm, 1), await addGoats(farm, 1)];
  await vaccinate(farm, clover.id, '2027-04-26');
  for (const task of await openTasks(farm)) await snoozeTask(farm, task);
  expect(await pendingLines(farm, 'vaccination')).toEqual([
    '2027-04-24 07:00 Get ready to vaccinate Clover',
    '2027-04-27 07:00 Vaccinate Clover',
  ]);
  await saveAnimal(farm, { id: clover.id, status: 'sold' });
  await saveRecord(farm, 'plant', { id: basil.id, archivedOn: farm.today() });
  expect(await pendingLines(farm)).toEqual([]);
  farm.device.clock.set('2027-04-24', '06:00');
  expect(await pendingLines(farm)).toEqual([]);
  await saveAnimal(farm, { id: clover.id, status: 'healthy' });
  expect(await pendingLines(farm, 'vaccination')).toHaveLength(2);
});

test('a digest names what is due before what is overdue, and a timed task reminds at its time', async () => {
  const farm = await openFarm();
  await addPlants(farm, 1, { plantedOn: '2027-04-01' });
  await saveRecord(farm, 'customTask', { title: 'Mow', dueOn: '2027-04-17' });
  await saveRecord(farm, 'customTask', { title: 'Market', dueOn: '2027-04-17', time: '15:00' });
  expect((await pendingLines(farm)).slice(0, 3)).toEqual([
    '2027-04-17 07:00 1 task due · 1 task overdue',
    '2027-04-17 15:00 Market',
    '2027-04-18 07:00 3 tasks overdue',
  ]);
  expect(scheduled(farm, 'digest/2027-04-17')).toMatchObject({
    body: 'Mow · Water Basil',
    url: '/',
  });
  expect(scheduled(farm, 'digest/2027-04-17').task).toBeUndefined();
});

test.each(taskKinds.filter((kind) => kind !== 'feed'))(
  '%s reminds, unless its switch is off',
  async (kind) => {
    const farm = await openFarm();
    const { clock } = farm.device;
    const settings = farm.settings();
    const tasks = [{ kind, showOn: '2027-04-20', time: '', count: 1, lapses: false }];
    const input = { now: clock.now(), zone: clock, settings, tasks, feedingTimes: [] };
    const { toggle } = taskTraits[kind];
    expect(planReminders(input).slots[0]).toMatchObject({
      day: '2027-04-20',
      channel: toggle,
      kinds: [kind],
    });
    const toggles = { ...settings.toggles, [toggle]: false };
    expect(planReminders({ ...input, settings: { ...settings, toggles } }).slots).toEqual([]);
  },
);

test('a crowded farm keeps room for each sort, merges feeding times and says where the plan ends', async () => {
  const farm = await openFarm();
  const goats = await addGoats(farm, 80);
  await addPlants(farm, 50, { plantedOn: '2027-03-01' });
  await feedAll(farm, goats, (index) => clockTime(300 + index * 10));
  for (const [index, { id }] of goats.entries()) {
    await bookVet(farm, id, addDays('2027-04-18', index));
    await vaccinate(farm, id, addDays('2027-09-01', index * 7));
  }
  expect(await pendingLines(farm)).toHaveLength(56);
  expect(await pendingLines(farm, 'vaccination')).toHaveLength(8);
  expect(await pendingLines(farm, 'feeding')).toHaveLength(16);
  const all = await farm.device.notifications.pending();
  const fed = all.filter((it) => it.channel === 'feeding');
  expect(fed.reduce((sum, it) => sum + Number(it.title.match(/\d+/)[0]), 0)).toBe(80);
  expect(fed[0].body).toMatch(/^All feedings from 0?5:00.* to 0?5:40/);
  // The vet has 12 places and the 5 spare ones. The request stands in for its 18th reminder.
  expect(await pendingLines(farm, 'vet')).toContain(
    '2027-04-26 08:30 Open the app to keep your reminders coming',
  );
  const last = all.filter((it) => 'at' in it.when).sort((a, b) => b.when.at - a.when.at)[0];
  expect(last.body).toMatch(/Open the app/);
});

test('the last notification for work left undone asks to open the app', async () => {
  const farm = await openFarm();
  await addPlants(farm, 1);
  expect((await pendingLines(farm)).slice(-2)).toEqual([
    '2027-05-17 07:00 Water Basil',
    '2027-05-18 07:00 Open the app to keep your reminders coming',
  ]);
});

test('the statements of a run do not grow with the farm, nor do the rows that they return', async () => {
  const countStatements = async (size) => {
    const farm = await openFarm();
    await addPlants(farm, size, { plantedOn: '2027-03-01' });
    await feedAll(farm, await addGoats(farm, size), () => '07:00');
    const counts = { statements: 0, rows: 0 };
    const db = farm.db.withPlugin({
      transformQuery: ({ node }) => node,
      async transformResult({ result }) {
        counts.statements++;
        counts.rows += result.rows.length;
        return result;
      },
    });
    await reconcileReminders({ ...farm, db });
    return counts;
  };
  expect(await countStatements(1000)).toEqual(await countStatements(10));
});

test('a reminder that Android still owes is shown, unless its task was done meanwhile', async () => {
  const farm = await openFarm();
  const { clock, notifications } = farm.device;
  notifications.isLate = true;
  const [basil] = await addPlants(farm, 1);
  await reconcileReminders(farm);
  clock.set('2027-04-18', '07:20');
  await reconcileReminders(farm);
  await reconcileReminders(farm);
  expect(notifications.shown).toMatchObject([{ title: 'Water Basil' }]);
  clock.set('2027-04-19', '07:20');
  await saveRecord(farm, 'watering', { plantId: basil.id, date: farm.today() });
  expect((await pendingLines(farm))[0]).toBe('2027-04-21 07:00 Water Basil');
  expect(notifications.shown).toHaveLength(1);
});

test('one refused reminder costs no other, and is reported', async () => {
  const farm = await openFarm();
  const { notifications } = farm.device;
  await addPlants(farm, 1);
  const { schedule } = notifications;
  notifications.schedule = (it) =>
    it.id === 'digest/2027-04-18' ? Promise.reject(new Error('no')) : schedule(it);
  await expect(reconcileReminders(farm)).rejects.toThrow('no');
  expect(notifications.scheduled.size).toBe(30);
});

test('the reminder time, the permission and erasing all bear on what is pending', async () => {
  const farm = await openFarm();
  const { clock, notifications } = farm.device;
  await addPlants(farm, 1);
  await saveSettings(farm, { reminderTime: '18:15' });
  notifications.answer = 'denied';
  expect(await pendingLines(farm)).toEqual([]);
  notifications.answer = 'granted';
  expect((await pendingLines(farm))[0]).toBe('2027-04-18 18:15 Water Basil');
  clock.set('2027-04-19');
  expect(notifications.shown).toHaveLength(1);
  await eraseEverything(farm);
  expect([notifications.scheduled.size, notifications.shown]).toEqual([0, []]);
});

test('a plan that is under way does not outlive an erase', async () => {
  const farm = await openFarm();
  const { notifications } = farm.device;
  await addPlants(farm, 1);
  const { schedule } = notifications;
  let erasing;
  notifications.schedule = async (reminder) => {
    erasing ??= eraseEverything(farm);
    await new Promise(setImmediate);
    return schedule(reminder);
  };
  await reconcileReminders(farm);
  await erasing;
  expect(notifications.scheduled.size).toBe(0);
});

test('another farm neither sets reminders nor clears those of the real one', async () => {
  const farm = await openFarm();
  await feedAll(farm, await addGoats(farm, 1), () => '09:00');
  await reconcileReminders(farm);
  const sample = await openEngine(farm.device, 'sample');
  await addPlants(sample, 1);
  expect(await pendingLines(sample)).toEqual(['daily 09:00 Feed Clover']);
  await eraseEverything(sample);
  expect(farm.device.notifications.scheduled.size).toBe(1);
});

describe('buttons', () => {
  test.each([
    ['done', '2027-04-20'],
    ['snooze', '2027-04-19'],
  ])('%s acts once, however often it is reported', async (action, showOn) => {
    const farm = await openFarm();
    const [basil] = await addPlants(farm, 1);
    await reconcileReminders(farm);
    farm.device.clock.set('2027-04-18', '07:05');
    const [notice] = farm.device.notifications.shown;
    expect(await respond(farm, { action: 'open', notice })).toBe(`/plants/${basil.id}`);
    const undo = await respond(farm, { action, notice });
    expect(await respond(farm, { action, notice })).toBeNull();
    expect(await openTasks(farm)).toMatchObject([{ showOn }]);
    await undo();
    expect(await openTasks(farm)).toMatchObject([{ showOn: '2027-04-18' }]);
  });

  test('Done on a vaccination opens its form', async () => {
    const farm = await openFarm();
    const event = await vaccinate(farm, (await addGoats(farm, 1))[0].id, '2027-04-18');
    await reconcileReminders(farm);
    farm.device.clock.set('2027-04-18');
    const [notice] = farm.device.notifications.shown;
    expect(await respond(farm, { action: 'done', notice })).toBe(`/health/new?after=${event.id}`);
  });

  test("Done on last evening's feeding does not tick off this evening's", async () => {
    const farm = await openFarm({ time: '06:00' });
    await feedAll(farm, await addGoats(farm, 1), () => '05:30 17:00');
    await reconcileReminders(farm);
    for (const notice of await farm.device.notifications.pending())
      await respond(farm, { action: 'done', notice });
    const marks = farm.db.selectFrom('taskMark').select(['refId', 'dueOn']).orderBy('refId');
    expect(await marks.execute()).toEqual([
      { refId: '05:30', dueOn: '2027-04-16' },
      { refId: '17:00', dueOn: '2027-04-15' },
    ]);
  });
});

test('an overdue birth keeps reminding for as long as Today shows it', async () => {
  const farm = await openFarm();
  const [doe] = await addGoats(farm, 1);
  await saveRecord(farm, 'breeding', { animalId: doe.id, type: 'mating', date: '2026-11-15' });
  expect((await pendingLines(farm))[0]).toBe(`2027-04-17 07:00 Birth due for ${doe.name}`);
  expect(scheduled(farm, 'digest/2027-04-17').body).toBe('3 days overdue');
  farm.device.clock.set('2027-06-11', '12:00');
  expect(await pendingLines(farm)).toEqual([`2027-06-12 07:00 Birth due for ${doe.name}`]);
});

test('a dose that is still open reminds again in the evening', async () => {
  const farm = await openFarm({ time: '08:00' });
  const [doe] = await addGoats(farm, 1);
  const course = { type: 'treatment', name: 'Drench', doseCount: 2, doseEveryDays: 0.5 };
  await saveRecord(farm, 'healthEvent', { ...course, animalId: doe.id, date: farm.today() });
  expect((await pendingLines(farm))[0]).toBe(`2027-04-16 19:00 Give a dose to ${doe.name}`);
});
