import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { fill, onboard, openTab, pick, press, save, shown, skipOnboarding, test } from './app';

async function choosePhoto(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Choose photo');
  await (await chooser).setFiles(file);
}

test('eggs take two taps, bad input is named, and the export holds them', async ({ page }) => {
  await press(page, 'Eggs');
  await expect(page.getByLabel('Quantity')).toBeFocused();
  await page.keyboard.type('1.2.3');
  await press(page, 'Save');
  await expect(shown(page, 'This is not a number.')).toBeVisible();
  await fill(page, { Quantity: '6' });
  await save(page);
  await openTab(page, 'Production');
  const download = page.waitForEvent('download');
  await press(page, 'Export CSV');
  expect(readFileSync(await (await download).path(), 'utf8')).toContain(
    ',2027-04-16,eggs,6,count,',
  );
});

test('another type and back leaves an entry’s unit as it was', async ({ page }) => {
  await press(page, 'Milk');
  await fill(page, { Quantity: '40' });
  for (const choice of ['lb', 'Eggs', 'Milk']) await pick(page, choice);
  await save(page);
  await openTab(page, 'Production');
  await expect(shown(page, '40 lb')).toBeVisible();
});

test('a task is snoozed, ticked and brought back, and all data can be deleted', async ({
  page,
}) => {
  await press(page, 'Add task');
  await fill(page, { Title: '<b>Bo</b>' });
  await save(page);
  await press(page, 'Snooze: <b>Bo</b>');
  await expect(shown(page, 'Tomorrow')).toBeVisible();
  await press(page, 'Done: <b>Bo</b>');
  await expect(shown(page, 'Nothing is coming up.')).toBeVisible();
  await press(page, 'Undo');
  await expect(shown(page, '<b>Bo</b>')).toBeVisible();
  await openTab(page, 'More');
  await press(page, 'Settings');
  await pick(page, 'Imperial');
  await press(page, 'Delete all data');
  await fill(page, { 'Type DELETE': 'delete' });
  await press(page, 'Delete everything');
  await skipOnboarding(page);
  await expect(shown(page, 'Nothing is coming up.')).toBeVisible();
});

test('a plant and its photo survive a browser restart, with the network off', async ({
  playwright,
  launchOptions,
  baseURL,
}, info) => {
  const launch = (offline) =>
    playwright.chromium.launchPersistentContext(info.outputPath('profile'), {
      ...launchOptions,
      baseURL,
      offline,
      serviceWorkers: 'allow',
    });
  const first = await launch(false);
  let page = await first.newPage();
  await onboard(page);
  await press(page, 'Add plant');
  await fill(page, { Name: 'Kräuter' });
  await press(page, 'More details');
  for (const file of [
    'README.md',
    { name: 'a.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('x') },
  ]) {
    await choosePhoto(page, file);
    await expect(shown(page, /^This file cannot be read as a picture/)).toBeVisible();
    await expect(shown(page, 'Preparing the photo…')).toBeHidden();
  }
  // Saved at once, while the photo is still being prepared.
  await choosePhoto(page, 'assets/icon.png');
  await save(page);
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => true));
  await first.close();

  const second = await launch(true);
  page = await second.newPage();
  await page.goto('/plants');
  await expect(shown(page, 'Kräuter')).toBeVisible();
  await expect(page.locator('img[src^="blob:"]')).toHaveJSProperty('naturalWidth', 1024);
  await second.close();
});

test('feeding and vet tasks show on Today until the animal is sold', async ({ page }) => {
  await press(page, 'Add animal');
  await fill(page, { Tag: '0412' });
  await pick(page, 'Sheep');
  await save(page);
  await openTab(page, 'Animals');
  await press(page, /^0412/);
  await pick(page, 'Feeding');
  await press(page, 'Add feeding schedule');
  await fill(page, { Feed: 'Hay', Amount: '1,5' });
  await save(page);
  await pick(page, 'Vet');
  await press(page, 'Add appointment');
  await fill(page, { Reason: 'Hooves' });
  await save(page);
  await page.goto('/');
  await press(page, /^Feed 0412/);
  await expect(shown(page, 'Hay · 1.5 kg')).toBeVisible();
  await press(page, 'Back');
  await press(page, /^Vet for 0412/);
  await press(page, 'More actions');
  await press(page, 'Delete');
  await press(page, 'Mark as sold instead');
  await expect(shown(page, 'Sold · 16 Apr 2027')).toBeVisible();
  await press(page, 'Back');
  await expect(shown(page, 'No tasks today')).toBeVisible();
});

test('a refused location can be typed instead', async ({ page }) => {
  await page.context().grantPermissions([]);
  await page.goto('/settings');
  await press(page, 'Use my location');
  await expect(shown(page, /You can type it instead/)).toBeVisible();
  await fill(page, { Latitude: '-33.9', Longitude: '0' });
  await expect(shown(page, '-33.9 · 0')).toBeVisible();
});

test('the browser’s Back asks before it drops typed text, and saving asks nothing', async ({
  page,
}) => {
  const questions = [];
  page.on('dialog', (dialog) => {
    questions.push(dialog.message());
    return dialog.dismiss();
  });
  await press(page, 'Add plant');
  await fill(page, { Name: 'Basil' });
  await page.evaluate(() => history.back());
  await expect.poll(() => questions).toEqual(['Leave without saving?']);
  await expect(page.getByLabel('Name')).toHaveValue('Basil');
  await save(page);
  await expect(page).toHaveURL('/');
  expect(questions).toHaveLength(1);
});

test('Today rolls over at midnight while it is open', async ({ page }) => {
  await press(page, 'Add plant');
  await fill(page, { Name: 'Basil', 'Watering interval in days': '1' });
  await save(page);
  await expect(shown(page, 'Upcoming')).toBeVisible();
  await page.clock.fastForward('12:01:00');
  await expect(shown(page, 'Due')).toBeVisible();
});
