import { expect } from '@playwright/test';
import { fill, openTab, pick, press, shown, test } from './app';

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('the week starts on Sunday, and the clock stays at 12 hours in German', async ({ page }) => {
    await page.goto('/settings');
    await pick(page, 'Deutsch');
    await expect(shown(page, 'Einstellungen')).toBeVisible();
    await page.goto('/moon?month=2027-04');
    const leftOf = async (day) =>
      (await page.getByTestId(`moon-day-${day}`).boundingBox())?.x ?? NaN;
    expect(await leftOf('2027-04-04')).toBeLessThan(await leftOf('2027-04-05'));
    await expect(page.getByRole('button', { name: /Vollmond.*\d:\d\d.PM/ })).toBeVisible();
  });
});

test('a coordinate takes either decimal mark, and half of a wrong one is not kept', async ({
  page,
}) => {
  await openTab(page, 'More');
  await press(page, 'Settings');
  await fill(page, { Longitude: '10.75' });
  await page.getByLabel('Latitude').pressSequentially('95', { delay: 100 });
  await expect(shown(page, 'Enter a latitude from -90 to 90.')).toBeVisible();
  await expect(shown(page, 'Remove location')).toBeHidden();
  await fill(page, { Latitude: '59,910' });
  await expect(shown(page, '59.91 · 10.75')).toBeVisible();
});
