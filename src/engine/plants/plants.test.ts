import fc from 'fast-check';
import { addDays } from '@/core/days';
import { isSouthern } from '@/core/garden/season';
import { listBeds, listBedYears } from '@/store/beds';
import { listJournal } from '@/store/journal';
import { listPlants, readPlant } from '@/store/plants';
import { openFarm, openTasks } from '../../../tests/support/farm';
import { saveProduction } from '../production';
import { saveRecord, saveSettings } from '../records';
import { completeTask } from '../tasks/actions';
import { saveCustomTask } from '../tasks/custom';
import { addPlant, savePlant, waterBed, waterNow } from './actions';
import { saveBed } from './beds';
import { saveSeason } from './season';

const plant = (engine, name, more = {}) =>
  savePlant(engine, { name, plantedOn: '2027-04-01', ...more });
const tasks = async (engine) => (await openTasks(engine)).map((it) => `${it.kind} ${it.showOn}`);

async function allPages(read, db, params) {
  const rows = [];
  for (let page; (page = await read(db, params, rows.at(-1))).length > 0;) rows.push(...page);
  return rows;
}

describe('winter watering', () => {
  const berlin = { location: { lat: 52.5, lon: 13.4 }, season: null };
  const melbourne = { location: { lat: -37.8, lon: 145 }, season: null };
  const southernFrosts = {
    location: null,
    season: { hasFrost: true, starts: '09-01', ends: '06-01' },
  };
  const farNorth = { location: null, season: { hasFrost: true, starts: '06-05', ends: '09-05' } };
  const nowhere = { location: null, season: null };

  test.each([
    ['2026-10-29', 2, 14, berlin, '2026-10-31'],
    ['2026-10-30', 2, 14, berlin, '2026-11-13'],
    ['2026-10-30', 2, 0, berlin, '2027-03-01'],
    ['2027-02-20', 2, 14, berlin, '2027-03-01'],
    ['2027-01-10', 2, null, berlin, '2027-01-12'],
    ['2027-01-10', 2, 0, melbourne, '2027-01-12'],
    ['2026-06-10', 2, 0, melbourne, '2026-09-01'],
    ['2026-06-10', 2, 10, southernFrosts, '2026-06-20'],
    ['2026-06-20', 2, 0, farNorth, '2026-06-22'],
  ])('from %s, every %s days and %s in winter', async (plantedOn, usual, winter, place, due) => {
    const engine = await openFarm();
    await plant(engine, 'Fig', { plantedOn, waterEveryDays: usual, winterWaterEveryDays: winter });
    await saveSettings(engine, place);
    expect(await tasks(engine)).toEqual([`water ${due}`]);
  });

  test('is due on the first day on which the interval of that day has passed', async () => {
    const engine = await openFarm();
    const interval = (min) => fc.option(fc.integer({ min, max: 60 }), { freq: 4 });
    const places = fc.constantFrom(berlin, melbourne, southernFrosts, farNorth, nowhere);
    await fc.assert(
      fc.asyncProperty(
        fc.nat(730),
        interval(1),
        interval(0),
        places,
        async (offset, usual, winter, place) => {
          const plantedOn = addDays('2023-06-01', offset);
          await plant(engine, 'Fig', {
            id: 'fig',
            plantedOn,
            waterEveryDays: usual,
            winterWaterEveryDays: winter,
          });
          await saveSettings(engine, place);
          const winterMonths = isSouthern(place) ? [5, 6, 7, 8] : [11, 12, 1, 2];
          const days = Array.from({ length: 400 }, (_, count) => addDays(plantedOn, count));
          const due = days.find((day, count) => {
            const every = winterMonths.includes(Number(day.slice(5, 7)))
              ? (winter ?? usual)
              : usual;
            return every && count >= every;
          });
          expect((await readPlant(engine.db, 'fig')).waterOn).toBe(due ?? null);
        },
      ),
      { seed: 7, numRuns: 200 },
    );
  });
});

describe('a planned sowing', () => {
  const radish = { plantedOn: '2027-04-20', harvestOn: '2027-05-18' };

  test('has one task, and ticking it moves the planting and the harvest to that day', async () => {
    const engine = await openFarm();
    await plant(engine, 'Radish', { ...radish, waterEveryDays: 2 });
    expect(await tasks(engine)).toEqual(['plant 2027-04-20']);
    await completeTask(engine, (await openTasks(engine))[0]);
    expect(await tasks(engine)).toEqual(['water 2027-04-18', 'harvest 2027-05-14']);
  });

  test('is closed by a watering, and what is planted today has none', async () => {
    const engine = await openFarm({
      today: '2027-04-16',
      time: '07:00',
      timeZone: 'Australia/Melbourne',
    });
    await plant(engine, 'Pea', { plantedOn: '2027-04-16' });
    await waterNow(engine, (await plant(engine, 'Radish', radish)).id);
    expect(await tasks(engine)).toEqual(['harvest 2027-05-18']);
  });

  test('repeats as plants of their own, and one Undo takes back all, the new bed too', async () => {
    const engine = await openFarm();
    const values = { name: 'Radish', ...radish, location: 'North bed', sowAgainOn: ['2027-04-30'] };
    const undo = await addPlant(engine, values);
    expect(await tasks(engine)).toEqual(['plant 2027-04-20', 'plant 2027-04-30']);
    const harvests = (await listPlants(engine.db, {})).map((it) => it.harvestOn);
    expect(harvests.sort()).toEqual(['2027-05-18', '2027-05-28']);
    await undo();
    expect(await tasks(engine)).toEqual([]);
    expect(await listBeds(engine.db, {})).toEqual([]);
  });
});

describe('beds', () => {
  test('"Water all" waters what stands in the bed, once, and can be undone', async () => {
    const engine = await openFarm();
    const inBed = { location: 'North bed', waterEveryDays: 2 };
    const { bedId } = await plant(engine, 'Pea', inBed);
    await plant(engine, 'Planned', { ...inBed, plantedOn: '2027-05-01' });
    await plant(engine, 'Gone', { ...inBed, archivedOn: '2027-04-10' });
    await plant(engine, 'Elsewhere', { waterEveryDays: 2 });
    const watered = () =>
      engine.db
        .selectFrom('watering')
        .innerJoin('plant', 'plant.id', 'plantId')
        .select('name')
        .execute();
    await waterBed(engine, bedId);
    const undo = await waterBed(engine, bedId);
    expect(await watered()).toEqual([{ name: 'Pea' }]);
    await undo();
    await waterBed(engine, null);
    expect(await watered()).toEqual([{ name: 'Elsewhere' }]);
  });

  test('a new name reaches its plants, and cannot be that of another bed', async () => {
    const engine = await openFarm();
    const pea = await plant(engine, 'Pea', { location: 'North bed' });
    await plant(engine, 'Dill', { location: 'Kräuter', cover: 'covered' });
    await expect(saveBed(engine, { id: pea.bedId, name: 'KRAUTER ' })).rejects.toThrow(
      'Another location',
    );
    await saveBed(engine, { id: pea.bedId, name: 'North Bed' });
    expect((await readPlant(engine.db, pea.id)).location).toBe('North Bed');
    expect(await listBeds(engine.db, {})).toMatchObject([
      { cover: 'covered' },
      { cover: 'outdoors' },
    ]);
  });

  test('a plant shows under each year in which it stood there', async () => {
    const engine = await openFarm();
    const location = 'Wall';
    const { bedId } = await plant(engine, 'Fig', { location, plantedOn: '2025-03-01' });
    await plant(engine, 'Bean', { location, plantedOn: '2026-05-01', archivedOn: '2026-09-01' });
    await plant(engine, 'Leek', { location, plantedOn: '2028-05-01' });
    const rows = await allPages(listBedYears, engine.db, { bedId, today: engine.today() });
    expect(rows.map((it) => `${it.year} ${it.name}`)).toEqual([
      '2028 Leek',
      '2027 Fig',
      '2026 Bean',
      '2026 Fig',
      '2025 Fig',
    ]);
  });

  test('the list pages through beds in natural order, and ends with what has none', async () => {
    const engine = await openFarm();
    const expected = [];
    for (const location of ['Bed 2', 'Bed 10', null])
      for (let number = 1; number <= 45; number++) expected.push([location, `Leek ${number}`]);
    for (const [location, name] of [...expected].reverse()) await plant(engine, name, { location });
    const rows = await allPages(listPlants, engine.db, {});
    expect(rows.map((it) => [it.location, it.name])).toEqual(expected);
    expect(await allPages(listPlants, engine.db, { query: 'bed 10' })).toHaveLength(45);
  });

  test('search puts Potato before Sweet potato, whatever their beds', async () => {
    const engine = await openFarm();
    await plant(engine, 'Sweet potato', { location: 'A' });
    await plant(engine, 'Potato', { location: 'B' });
    const found = await listPlants(engine.db, { query: 'potato' });
    expect(found.map((it) => it.name)).toEqual(['Potato', 'Sweet potato']);
  });
});

describe('the journal', () => {
  test('holds what was done with a plant, and with its bed while it stood there', async () => {
    const engine = await openFarm();
    const { id, bedId } = await plant(engine, 'Pea', { location: 'North bed' });
    const weed = await saveCustomTask(engine, { title: 'Weed', dueOn: '2027-05-01', bedId });
    for (const date of ['2027-03-01', '2027-04-05'])
      await saveRecord(engine, 'taskDone', { customTaskId: weed.id, date });
    await saveRecord(engine, 'journalEntry', {
      plantId: id,
      date: '2027-04-10',
      notes: 'In flower',
    });
    const harvest = { type: 'crop', plantId: id, date: '2027-04-12', quantity: 2, unit: 'kg' };
    await saveRecord(engine, 'production', harvest);
    await waterNow(engine, id);
    expect(await listJournal(engine.db, { owner: 'plant', id })).toMatchObject([
      { kind: 'watering', date: '2027-04-16' },
      { kind: 'production', quantity: 2, unit: 'kg' },
      { kind: 'journalEntry', text: 'In flower' },
      { kind: 'bedTaskDone', text: 'Weed', type: 'North bed', date: '2027-04-05' },
      { kind: 'planted', date: '2027-04-01' },
    ]);
  });

  test('pages through many records of one day without losing or doubling any', async () => {
    const engine = await openFarm();
    const { id } = await saveRecord(engine, 'animal', {
      name: 'Clover',
      species: 'goat',
      birthDate: '2024',
    });
    const some = (more) =>
      Array.from({ length: 70 }, (_, n) => ({
        animalId: id,
        date: `2027-04-0${1 + (n % 2)}`,
        ...more,
      }));
    await engine.write(async (changes) => {
      await changes.saveAll('journalEntry', some({ notes: 'Well' }));
      await changes.saveAll('weighing', some({ weight: 50, unit: 'kg' }));
    });
    const rows = await allPages(listJournal, engine.db, { owner: 'animal', id });
    expect([rows.length, new Set(rows.map((it) => it.id)).size]).toEqual([141, 141]);
    expect(rows.map((it) => it.date)).toEqual(
      rows
        .map((it) => it.date)
        .sort()
        .reverse(),
    );
    expect(rows.at(-1)).toMatchObject({ kind: 'born', date: '2024' });
  });
});

test('frost dates keep only their day and month, and must both be given', async () => {
  const engine = await openFarm();
  const dates = { hasFrost: true, startsOn: '2028-02-29', endsOn: '2001-11-20' };
  await expect(saveSeason(engine, { ...dates, endsOn: null })).rejects.toThrow('endsOn');
  await saveSeason(engine, dates);
  expect(engine.settings().season).toEqual({ hasFrost: true, starts: '02-28', ends: '11-20' });
});

test('a watering from before the planting does not make a plant overdue', async () => {
  const engine = await openFarm();
  await plant(engine, 'Fig', {
    plantedOn: '2027-04-16',
    waterEveryDays: 2,
    lastWateredOn: '2027-03-05',
  });
  expect(await tasks(engine)).toEqual(['water 2027-04-18']);
});

describe('a last harvest', () => {
  async function harvest(date, finished) {
    const engine = await openFarm();
    const { id } = await plant(engine, 'Fig', { plantedOn: '2024-05-15', harvestOn: '2025-08-20' });
    await saveProduction(engine, {
      type: 'crop',
      plantId: id,
      quantity: 1,
      unit: 'kg',
      date,
      finished,
    });
    return [(await readPlant(engine.db, id)).archivedOn, await tasks(engine)];
  }

  test('archives the plant on its own date', async () => {
    expect(await harvest('2025-09-01', true)).toEqual(['2025-09-01', []]);
  });

  test.each(['2026-08-01', '2026-10-30', '2027-03-30'])(
    'of the year, on %s, brings a task next year',
    async (date) => {
      expect(await harvest(date, 'thisYear')).toEqual([null, ['harvest 2027-08-20']]);
    },
  );
});
