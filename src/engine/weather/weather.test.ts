import { canRainDo, HOUR_MS, isRainAround } from '@/core/weather/outlook';
import { readWeather } from '@/store/weather';
import { openFarm, openTasks } from '../../../tests/support/farm';
import { openEngine } from '../engine';
import { eraseEverything } from '../erase';
import { saveSettings } from '../records';
import { readAlerts, readOutlook } from './alerts';
import { recordRain } from './rain';
import { keepWeatherFresh, refreshWeather } from './refresh';

let farm, clock, weather;
beforeEach(async () => {
  farm = await openFarm();
  ({ clock, weather } = farm.device);
  await saveSettings(farm, { location: { lat: 0, lon: 0 } });
});

async function requestsAfter(ms) {
  clock.advance(ms);
  await refreshWeather(farm);
  return weather.requests.length;
}
function changeAnswers(change) {
  const { fetch } = weather;
  weather.fetch = async (place) => change(await fetch(place));
}

describe('fetching', () => {
  test('happens once an hour, however often it is asked for', async () => {
    await Promise.all([refreshWeather(farm), refreshWeather(farm)]);
    expect([await requestsAfter(HOUR_MS - 1), await requestsAfter(1)]).toEqual([1, 2]);
  });

  test('waits for an Expires that is later', async () => {
    changeAnswers((answer) => ({ ...answer, expiresAt: clock.now() + 2 * HOUR_MS }));
    await refreshWeather(farm);
    expect([await requestsAfter(HOUR_MS), await requestsAfter(HOUR_MS)]).toEqual([1, 2]);
  });

  test('is not held up by a clock that was put back', async () => {
    await refreshWeather(farm);
    expect(await requestsAfter(-100 * HOUR_MS)).toBe(2);
  });

  test('backs off for an hour after a refusal, across a restart and a move', async () => {
    weather.play('refused');
    await refreshWeather(farm);
    await farm.close();
    farm = await openEngine(farm.device);
    await saveSettings(farm, { location: { lat: 1, lon: 1 } });
    expect([await requestsAfter(HOUR_MS - 1), await requestsAfter(1)]).toEqual([1, 2]);
  });

  test('keeps the cache through a failure, and tries again on foreground and reconnection', async () => {
    await refreshWeather(farm);
    const { forecast } = await readWeather(farm.db);
    weather.play('unavailable');
    clock.advance(HOUR_MS);
    const stop = keepWeatherFresh(farm);
    async function after(event) {
      event();
      await new Promise((resolve) => setTimeout(resolve));
      return [weather.requests.length, (await readWeather(farm.db)).failure.problem];
    }
    expect(await after(() => {})).toEqual([2, 'unavailable']);
    expect(await after(() => clock.advance(60_000))).toEqual([2, 'unavailable']);
    expect(await after(clock.returnToForeground)).toEqual([3, 'unavailable']);
    expect(await after(() => farm.device.network.setOnline(false))).toEqual([4, 'offline']);
    expect((await readWeather(farm.db)).forecast).toEqual(forecast);
    stop();
  });

  test("counts the age of the backend's stale hours from when they were current", async () => {
    const updatedAt = clock.now() - 3 * HOUR_MS;
    const staleSince = new Date(updatedAt).toISOString();
    changeAnswers((answer) => ({ ...answer, forecast: { ...answer.forecast, staleSince } }));
    await refreshWeather(farm);
    expect((await readWeather(farm.db)).forecast).toMatchObject({ updatedAt });
  });

  test('drops the forecast at a new place, and asks nothing without one', async () => {
    await refreshWeather(farm);
    await saveSettings(farm, { location: { lat: 1, lon: 1 } });
    expect((await readWeather(farm.db)).forecast).toBeNull();
    expect(await requestsAfter(0)).toBe(2);
    await saveSettings(farm, { location: null });
    expect(await requestsAfter(HOUR_MS)).toBe(2);
  });

  test('stores no answer that arrives after everything was erased', async () => {
    changeAnswers((answer) => eraseEverything(farm).then(() => answer));
    await refreshWeather(farm);
    const rows = await farm.db.selectFrom('localState').selectAll().execute();
    expect(rows.filter((it) => it.key === 'weather')).toEqual([]);
  });
});

describe('with plants', () => {
  beforeEach(() =>
    farm.write(async (changes) => {
      await changes.save('bed', { id: 'glass', name: 'Greenhouse', cover: 'covered' });
      await changes.save('bed', { id: 'north', name: 'North' });
      const plants = [
        { name: 'Tomatoes', speciesId: 'tomato', bedId: 'north' },
        { name: 'Basil', speciesId: 'basil' },
        { name: 'Celeriac', speciesId: 'celeriac', waterEveryDays: 30 },
        { name: 'Apple', speciesId: 'apple' },
        { name: 'Under glass', speciesId: 'tomato', bedId: 'glass' },
        { name: 'Archived', speciesId: 'tomato', archivedOn: '2027-04-12' },
        { name: 'Not sown yet', speciesId: 'tomato', planned: true },
      ];
      const usual = { plantedOn: '2027-04-10', waterEveryDays: 1 };
      await changes.saveAll(
        'plant',
        plants.map((it) => ({ id: it.name.replaceAll(' ', '-'), ...usual, ...it })),
      );
    }),
  );
  const forecastOf = (tempC) => {
    weather.play((hour) => hour === 17 && { tempC });
    return refreshWeather(farm);
  };

  test.each([
    [-2, 'metric', 'Frost tonight, −2 °C at 5:00 AM', 'Cover Basil and Tomatoes'],
    [-5, 'imperial', 'Frost tonight, 23 °F at 5:00 AM', 'Cover Basil, Celeriac and Tomatoes'],
  ])('a frost of %d names what it harms outside', async (tempC, units, title, body) => {
    await saveSettings(farm, { units });
    await forecastOf(tempC);
    const words = (await readAlerts(farm))[0].describe(farm.today());
    expect([words.title.replace(/\s/g, ' '), words.body]).toEqual([title, body]);
  });

  test('a plant without a species is known by its name', async () => {
    await farm.write((changes) =>
      changes.patch('plant', ['Tomatoes', 'Apple'], { speciesId: null }),
    );
    await forecastOf(-2);
    expect((await readAlerts(farm))[0].describe(farm.today()).body).toBe(
      'Cover Basil and Tomatoes',
    );
  });

  test('ground frost is a hint and no alert, and only while a tender plant stands outside', async () => {
    await forecastOf(2);
    const outlook = () => readOutlook(farm.db, clock.now(), farm.today());
    const tender = [{ name: 'Basil' }, { name: 'Tomatoes', place: 'North' }];
    expect(await outlook()).toMatchObject({ alerts: [], groundFrost: { tender } });
    await farm.write((changes) =>
      changes.patch('plant', ['Basil', 'Tomatoes'], { bedId: 'glass' }),
    );
    expect((await outlook()).groundFrost).toBeNull();
  });

  test('a watering under cover, or one that is far off, gets no rain hint', async () => {
    const waterings = (await openTasks(farm)).filter((it) => it.kind === 'water');
    const unhinted = waterings.filter((it) => !canRainDo(it, farm.today()));
    expect(unhinted.map((it) => it.subject)).toEqual(['Under glass', 'Celeriac']);
  });

  test('rain waters the thirsty plants outside, once, and only when asked', async () => {
    const watered = async () =>
      (await farm.db.selectFrom('watering').selectAll().where('byRain', '=', true).execute())
        .map((it) => it.plantId)
        .sort();
    weather.play((hour) => hour === 1 && { precipMm: 8 });
    await refreshWeather(farm);
    weather.play(() => false);
    await requestsAfter(4 * HOUR_MS);
    expect(isRainAround((await readWeather(farm.db)).forecast.hours, clock.now())).toBe(true);
    expect(await watered()).toEqual([]);
    const undo = await recordRain(farm);
    await recordRain(farm);
    expect(await watered()).toEqual(['Apple', 'Basil', 'Tomatoes']);
    await undo();
    expect(await watered()).toEqual([]);
  });
});
