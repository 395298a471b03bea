import { expect } from '@playwright/test';
import { expectAccessible, fill, openTab, press, save, shown } from './app';
import { returnToForeground, setLocation, test } from './forecast-app';

test.use({ serviceWorkers: 'allow' });

const strip = (page) => page.getByTestId('weather-strip');

async function addPlant(page, speciesId, values = {}) {
  await page.goto(`/plants/new?speciesId=${speciesId}`);
  await fill(page, values);
  await save(page);
  await page.goto('/');
}

async function refreshAt(page, weather, instant, outlook?) {
  // The app may notice the new time by itself, before it is brought to the front.
  const answered = page.waitForResponse(/\/weather\?/);
  const clockSet = weather.setTime(page, instant);
  if (outlook) weather.met.forecast(outlook);
  await clockSet;
  await returnToForeground(page);
  await answered;
}

test('acceptance 8: Offline weather', async ({ page, context, weather }) => {
  await expect(strip(page)).toBeHidden();
  await setLocation(page);
  await expect(strip(page)).toContainText('Updated just now · Based on data from MET Norway');
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  await context.setOffline(true);
  await weather.setTime(page, '2027-04-16T14:00:30Z');
  await page.reload();
  await expect(strip(page)).toContainText('Updated 2 h ago');
  await expect(strip(page)).toContainText('12°');
  await press(page, 'Add plant');
  await fill(page, { Name: 'Basil' });
  await save(page);
  await page.goto('/plants');
  await expect(shown(page, 'Basil')).toBeVisible();
  expect(weather.met.requests).toHaveLength(1);
});

test('acceptance 9: Frost alert', async ({ page, weather }) => {
  const titles = [];
  await page.exposeFunction('onNotification', (title, body) => titles.push([title, body]));
  await page.addInitScript(() => {
    window.Notification = class {
      static permission = 'granted';
      constructor(title, { body }) {
        window.onNotification(title, body);
      }
    };
  });
  await addPlant(page, 'tomato');
  weather.met.forecast((hour) => hour === 20 && { tempC: -2 });
  await setLocation(page);
  const alert = shown(page, 'Frost tonight, −2 °C at 08:00');
  await expect(alert).toHaveCount(1);
  await expect(strip(page)).toContainText('Cover Tomato');
  await expect.poll(() => titles).toEqual([['Frost tonight, −2\u00a0°C at 08:00', 'Cover Tomato']]);

  // The heat's notification shows that the second forecast has been dealt with.
  await refreshAt(
    page,
    weather,
    '2027-04-16T13:01:00Z',
    (hour) => ({ 19: { tempC: -2 }, 26: { tempC: 36 } })[hour],
  );
  await expect.poll(() => titles.map(([it]) => it.split(' ')[0])).toEqual(['Frost', 'Heat']);
  await expect(alert).toHaveCount(1);
  await expectAccessible(page);

  await strip(page).click();
  await expect(
    page.getByRole('img', { name: /^Temperature: From −2\s°C to 36\s°C/ }),
  ).toBeVisible();
  await expect(shown(page, 'Tender plants outside')).toBeVisible();
  await expectAccessible(page);

  await press(page, 'Back');
  await refreshAt(page, weather, '2027-04-16T14:02:00Z', () => false);
  await expect(alert).toBeHidden();
});

test('without a forecast, the app tells being offline from a failing service', async ({
  page,
  context,
  weather,
}) => {
  weather.met.play(500);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);
  await setLocation(page);
  await expect(shown(page, 'Weather unavailable offline')).toBeVisible();
  await context.setOffline(false);
  await expect(shown(page, 'Weather unavailable')).toBeVisible();
  weather.met.play(200);
  await weather.setTime(page, '2027-04-16T12:02:00Z');
  await press(page, 'Try again');
  await expect(strip(page)).toBeVisible();
});

test("each of MET Norway's answers shows the right forecast and its true age", async ({
  page,
  weather,
}) => {
  const { met } = weather;
  await setLocation(page);
  await expect(strip(page)).toBeVisible();
  const steps = [
    // The forecast is unchanged, so this one is a 304.
    [200, 'just now'],
    [203, 'just now'],
    ['empty', '1 h ago'],
    [500, '2 h ago'],
    [403, '3 h ago'],
    [429, '4 h ago'],
    [404, '5 h ago'],
    [422, '6 h ago'],
    [200, 'just now'],
  ];
  for (const [index, [play, age]] of steps.entries()) {
    met.play(play);
    await refreshAt(page, weather, `2027-04-16T${13 + index}:0${index + 1}:00Z`);
    await expect(strip(page)).toContainText(`Updated ${age}`);
    expect(met.requests).toHaveLength(index + 2);
  }
});

test('rain is hinted on a watering, and recorded only by a tap', async ({ page, weather }) => {
  await addPlant(page, 'basil', { 'Watering interval in days': '1' });
  weather.met.forecast((hour) => hour === 3 && { precipMm: 6, symbol: 'heavyrain' });
  await setLocation(page);
  await expect(shown(page, 'Tomorrow · Rain expected')).toBeVisible();
  await refreshAt(page, weather, '2027-04-17T08:00:00Z', () => false);
  await expect(shown(page, /Rain expected/)).toBeHidden();
  await press(page, 'The rain did the watering');
  await expect(shown(page, 'No tasks today')).toBeVisible();
  await openTab(page, 'Plants');
  await expect(shown(page, 'Water tomorrow')).toBeVisible();
});
