import { expect } from '@playwright/test';
import { fill, openTab, pick, press, save, shown } from './app';
import { setLocation, test } from './forecast-app';

const gardens = [
  {
    city: 'Berlin',
    timezoneId: 'Europe/Berlin',
    place: ['52.52', '13.405'],
    frosts: ['2027-05-01', '2027-10-20'],
    tomatoYear: 'Start indoors · 6 Mar to 20 Mar · Plant out · 8 May to 29 May',
    sowing: '2028-03-12T08:00+01:00',
    plantingOut: '2028-05-11T08:00+02:00',
    rain: '2028-05-13T08:00+02:00',
    rainWeekday: 'Sat',
    harvest: '2028-07-23T08:00+02:00',
    nextSpring: '2029-04-20T08:00+02:00',
  },
  {
    // At 08:00 there, it is still the day before in UTC.
    city: 'Melbourne',
    timezoneId: 'Australia/Melbourne',
    place: ['-37.81', '144.96'],
    frosts: ['2027-09-15', '2028-05-20'],
    tomatoYear: 'Start indoors · 21 Jul to 6 Oct · Plant out · 22 Sept to 15 Dec',
    sowing: '2028-07-27T08:00+10:00',
    plantingOut: '2028-09-25T08:00+10:00',
    rain: '2028-09-27T08:00+10:00',
    rainWeekday: 'Wed',
    harvest: '2028-12-07T08:00+11:00',
    nextSpring: '2029-09-04T08:00+10:00',
  },
];

for (const garden of gardens) {
  test.describe(garden.city, () => {
    test.use({ timezoneId: garden.timezoneId });

    test('a gardener lives through a season', async ({ page, weather }) => {
      test.slow();
      const row = (name: RegExp) => page.getByRole('button', { name });
      async function openAppAt(
        instant: string,
        outlook?: Parameters<typeof weather.met.forecast>[0],
      ) {
        await weather.setTime(page, instant);
        weather.met.forecast(outlook);
        await page.goto('/');
      }

      await test.step('frost dates', async () => {
        await setLocation(page, ...garden.place);
        await openAppAt(garden.sowing);
        await openTab(page, 'Plants');
        await press(page, 'Sow now');
        await fill(page, {
          'Usual last frost in spring': garden.frosts[0],
          'Usual first frost in autumn': garden.frosts[1],
        });
        await save(page);
        await fill(page, { 'Search crops': 'tomato' });
        await pick(page, 'Whole year');
        await expect(row(new RegExp(`^Tomato · ${garden.tomatoYear}`))).toBeVisible();
      });

      await test.step('sow', async () => {
        await pick(page, 'Sow now');
        await expect(shown(page, 'Start indoors')).toBeVisible();
        await press(page, 'Plant today: Tomato');
        await press(page, 'Back');
        await expect(row(/^Water all: Indoors$/)).toBeVisible();
        await expect(row(/^Tomato/)).toHaveText(/Harvest in 133 days/);
      });

      await test.step('the frost alert names it once it stands outside', async () => {
        await openAppAt(garden.plantingOut, (hour) => hour === 20 && { tempC: -2 });
        await expect(shown(page, /^Frost tonight/)).toBeVisible();
        await expect(shown(page, 'Protect tender plants and drinking water')).toBeVisible();
        await openTab(page, 'Plants');
        await press(page, 'Sow now');
        await fill(page, { 'Search crops': 'tomato' });
        await press(page, 'Plant out your seedlings: Tomato');
        await fill(page, { Location: 'Long bed' });
        await save(page);
        await press(page, 'Back');
        await openTab(page, 'Today');
        await expect(shown(page, 'Cover Tomato')).toBeVisible();
      });

      await test.step('water', async () => {
        await openTab(page, 'Plants');
        await press(page, 'Water all: Long bed');
        await expect(shown(page, `Water ${garden.rainWeekday}`)).toBeVisible();
      });

      await test.step('rain', async () => {
        await openAppAt(garden.rain, (hour) => hour < 6 && { precipMm: 2, symbol: 'rain' });
        await expect(row(/^Water Tomato/)).toHaveText(/Rain expected/);
        await press(page, 'The rain did the watering');
        await expect(shown(page, 'No tasks today')).toBeVisible();
      });

      await test.step('photo', async () => {
        await press(page, /^Water Tomato/);
        await press(page, 'Add note or photo');
        await fill(page, { Note: 'First flowers' });
        const chooser = page.waitForEvent('filechooser');
        await press(page, 'Choose photo');
        await (await chooser).setFiles('assets/icon.png');
        await expect(shown(page, 'Remove photo')).toBeVisible();
        await save(page);
        await expect(row(/^First flowers/).locator('img')).toHaveCount(1);
      });

      await test.step('harvest', async () => {
        await openAppAt(garden.harvest);
        await press(page, 'Done: Harvest Tomato');
        await fill(page, { Quantity: '3.5' });
        await pick(page, 'Yes');
        await save(page);
        await expect(shown(page, 'Nothing is coming up.')).toBeVisible();
        await openTab(page, 'Plants');
        await pick(page, 'Archived');
        await press(page, /^Tomato/);
        await expect(page.getByRole('listitem').filter({ hasText: 'Total yield' })).toHaveText(
          /3\.5 kg/,
        );
        await expect(row(/^Harvested: 3\.5 kg/)).toBeVisible();
        await expect(row(/^First flowers/)).toBeVisible();
        await expect(row(/^Moved from Indoors/)).toBeVisible();
        await pick(page, 'Watering log');
        await expect(row(/^Watered by the rain/)).toBeVisible();
        await expect(row(/^Watered \d/)).toBeVisible();
      });

      await test.step("next year's rotation note", async () => {
        await openAppAt(garden.nextSpring);
        await openTab(page, 'Plants');
        await press(page, 'Sow now');
        await fill(page, { 'Search crops': 'potato' });
        await row(/^Potato/).click();
        const note = shown(page, 'The same family grew here in 2028: Tomato');
        await expect(note).toBeHidden();
        await pick(page, 'Long bed');
        await expect(note).toBeVisible();
        await save(page);
        await press(page, 'Back');
        await press(page, 'Long bed');
        await expect(page.getByRole('heading', { name: /^202[89]$/ })).toHaveCount(2);
        await expect(row(/^(Potato Since|Tomato .+ to) .+ Solanaceae$/)).toHaveCount(2);
      });
    });
  });
}
