import fc from 'fast-check';
import { addDays } from '@/core/days';
import { hasLeft } from '@/core/records/animal';
import { MAX_PENDING } from '@/core/reminders/reminder';
import { taskTraits } from '@/core/tasks/task';
import { openFarm, openTasks } from '../../../tests/support/farm';
import { addPlants, feedAll, many } from '../../../tests/support/reminders';
import { saveAnimal } from '../animals/actions';
import { saveSettings } from '../records';
import { completeTask, snoozeTask } from '../tasks/actions';
import { refreshWeather } from '../weather/refresh';
import { reconcileReminders } from '.';

const HERD = 6;
const zones = [
  'UTC',
  'Europe/Berlin',
  'America/Los_Angeles',
  'Pacific/Kiritimati',
  'Asia/Kathmandu',
  'America/Santiago',
];
const timeOf = (minutes) => new Date((minutes % 1440) * 60_000).toISOString().slice(11, 16);
const saveMany = (farm, kind, count, make) =>
  farm.write((it) => it.saveAll(kind, many(count, make)));
const pickTask = async (farm, n) => {
  const tasks = await openTasks(farm);
  return tasks[n % tasks.length];
};

/** Each takes an animal's id and two numbers. */
const actions = {
  plant: (farm, _, n, m) =>
    addPlants(farm, 1 + (m % 5), {
      waterEveryDays: 1 + (n % 9),
      harvestOn: addDays(farm.today(), m % 70),
    }),
  feed: (farm, id, n, m) =>
    feedAll(
      farm,
      many(1 + (m % 25), () => ({ id })),
      (i) => timeOf(n + i * 37),
    ),
  vet: (farm, animalId, n, m) =>
    saveMany(farm, 'vetVisit', 1 + (m % 30), (i) => ({
      animalId,
      date: addDays(farm.today(), i - 1),
      time: timeOf(n),
      reason: 'Check',
    })),
  vaccinate: (farm, animalId, n, m) =>
    saveMany(farm, 'healthEvent', 1 + (m % 20), (i) => ({
      animalId,
      type: 'vaccination',
      name: `V${i}`,
      date: farm.today(),
      nextDueOn: addDays(farm.today(), 1 + (n % 20) + i),
    })),
  custom: (farm, animalId, n, m) =>
    saveMany(farm, 'customTask', 1 + (m % 15), (i) => ({
      animalId,
      title: 'Groom',
      dueOn: addDays(farm.today(), i - 2),
      time: n % 2 ? timeOf(n) : null,
    })),
  status: (farm, id, n) => saveAnimal(farm, { id, status: ['sold', 'deceased', 'healthy'][n % 3] }),
  async tick(farm, _, n, m) {
    const task = await pickTask(farm, n);
    if (task)
      await (m % 2 && taskTraits[task.kind].canSnooze ? snoozeTask : completeTask)(farm, task);
  },
  settings(farm, _, n, m) {
    const { toggles } = farm.settings();
    const toggle = Object.keys(toggles)[m % 5];
    return saveSettings(farm, {
      reminderTime: timeOf(n),
      toggles: { ...toggles, [toggle]: n % 3 > 0 },
    });
  },
  weather(farm, _, n, m) {
    farm.device.weather.play(
      (ahead) => ahead % (5 + (n % 30)) === m % 5 && { tempC: -1, windMs: n % 25 },
    );
    return refreshWeather(farm);
  },
  wait: (farm, _, n) => farm.device.clock.advance(n * 60_000),
  jump: (farm, _, n, m) => farm.device.clock.set(addDays(farm.today(), (m % 45) - 4), timeOf(n)),
  travel: (farm, _, n, m) =>
    farm.device.clock.set(farm.today(), timeOf(n), zones[m % zones.length]),
};

const steps = fc.array(
  fc.tuple(fc.constantFrom(...Object.keys(actions)), fc.nat(HERD - 1), fc.nat(1439), fc.nat(999)),
  { minLength: 25, maxLength: 40 },
);

test('after any actions, jumps of the clock and time zones, the pending list is sound', async () => {
  let longest = 0;
  const holds = async (script) => {
    const farm = await openFarm({ today: '2027-03-20' });
    const { clock, notifications } = farm.device;
    await saveSettings(farm, { location: { lat: 50, lon: 10 } });
    await saveMany(farm, 'animal', HERD, (i) => ({
      id: `goat-${i}`,
      name: `goat-${i}`,
      species: 'goat',
    }));

    for (const [action, animal, n, m] of script) {
      await actions[action](farm, `goat-${animal}`, n, m);
      await reconcileReminders(farm);
      const pending = await notifications.pending();
      longest = Math.max(longest, pending.length);

      expect(pending.length).toBeLessThanOrEqual(MAX_PENDING);
      expect(pending.filter(({ when }) => when.at <= clock.now())).toEqual([]);
      expect(
        pending.filter((it) => !it.title || !it.body || !farm.settings().toggles[it.channel]),
      ).toEqual([]);
      const texts = pending.map(({ when, title, body }) => JSON.stringify([when, title, body]));
      expect(new Set(texts).size).toBe(pending.length);
      const animals = await farm.db.selectFrom('animal').select(['id', 'status']).execute();
      for (const { id } of animals.filter((it) => hasLeft(it.status)))
        expect(JSON.stringify(pending)).not.toContain(id);

      const before = [notifications.changes, notifications.shown.length];
      await reconcileReminders(farm);
      expect([notifications.changes, notifications.shown.length]).toEqual(before);
    }
  };
  await fc.assert(fc.asyncProperty(steps, holds), { seed: 3, numRuns: 10 });
  // The runs must press against the limit, or it was not tested.
  expect(longest).toBeGreaterThan(55);
});
