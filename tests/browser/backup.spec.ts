import { readFileSync } from 'node:fs';
import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { unzipSync } from 'fflate';
import { fill, openTab, press, save, setDay, shown, skipOnboarding, test } from './app';

async function chooseFile(page, button, buffer, name = 'backup.zip', mimeType = 'application/zip') {
  const chooser = page.waitForEvent('filechooser');
  await press(page, button);
  await (await chooser).setFiles({ name, mimeType, buffer });
}

async function download(page, button) {
  const started = page.waitForEvent('download');
  await press(page, button);
  return readFileSync(await (await started).path());
}

async function addPlant(page, name, jpeg?) {
  await page.goto('/plants/new');
  await fill(page, { Name: name });
  if (jpeg) {
    await press(page, 'More details');
    await chooseFile(page, 'Choose photo', jpeg, 'a.jpg', 'image/jpeg');
    await expect(shown(page, 'Remove photo')).toBeVisible();
  }
  await save(page);
}

async function backUp(page) {
  await page.goto('/backup');
  return download(page, 'Back up now');
}

async function expectPlants(page, names) {
  await page.goto('/plants');
  await expect(shown(page, /^(Basil|Dill)$/)).toHaveText(names);
}

const expectAccessible = async (page) =>
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);

/** A JPEG whose Exif block gives a latitude of 59° 54′ N. */
async function jpegWithPlace(page) {
  const jpeg = await page.screenshot({ type: 'jpeg' });
  const tiff = [
    '4d4d002a00000008',
    '0001 8825 0004 00000001 0000001a 00000000',
    '0002 0001 0002 00000002 4e000000 0002 0005 00000003 00000038 00000000',
    '0000003b00000001 0000003600000001 0000000000000001',
  ];
  const exif = Buffer.from(`457869660000${tiff.join('').replaceAll(' ', '')}`, 'hex');
  const head = Buffer.from([0xff, 0xd8, 0xff, 0xe1, 0, exif.length + 2]);
  return Buffer.concat([head, exif, jpeg.subarray(2)]);
}

test('a backup brings records and photos to an empty app, and photos hold no place', async ({
  page,
}) => {
  const jpeg = await jpegWithPlace(page);
  await addPlant(page, 'Basil', jpeg);
  const backup = await backUp(page);
  await expect(shown(page, 'Last backup: 16 Apr 2027')).toBeVisible();
  await expectAccessible(page);
  const photos = Object.entries(unzipSync(backup)).filter(([name]) => name.endsWith('.jpg'));
  expect(
    [jpeg, ...photos.map(([, it]) => Buffer.from(it))].map((it) => it.includes('Exif')),
  ).toEqual([true, false]);

  await page.goto('/erase');
  await fill(page, { 'Type DELETE': 'no' });
  await press(page, 'Delete everything');
  await expect(shown(page, /^Nothing was deleted/)).toBeVisible();
  await expectAccessible(page);
  await fill(page, { 'Type DELETE': 'Delete' });
  await press(page, 'Delete everything');
  await press(page, 'Restore a backup');
  await chooseFile(page, 'Restore from a file', backup);
  await expect(shown(page, 'Backup of 16 Apr 2027 · 12:00')).toBeVisible();
  await press(page, 'Restore this backup');
  await openTab(page, 'Plants');
  await expect(shown(page, 'Basil')).toBeVisible();
  await expect(page.locator('img[src^="blob:"]').first()).toHaveJSProperty('naturalWidth', 390);
});

test('a cut-off file is refused, and a restore can be taken back', async ({ page }) => {
  await addPlant(page, 'Basil');
  const backup = await backUp(page);
  await addPlant(page, 'Dill');
  await page.goto('/backup');
  await chooseFile(page, 'Restore from a file', backup.subarray(0, 500));
  await expect(shown(page, /^This backup is cut off/)).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Close');
  await chooseFile(page, 'Restore from a file', backup);
  await press(page, 'Restore this backup');
  await expect(shown(page, 'Before a restore')).toBeVisible();
  await expectPlants(page, ['Basil']);

  await page.goto('/backup');
  await press(page, /^Before a restore/);
  await press(page, 'Restore this backup');
  await expect(shown(page, 'Your records were restored.')).toBeVisible();
  await expectPlants(page, ['Basil', 'Dill']);
});

test('Today mentions a month of changes without a backup, until there is one', async ({ page }) => {
  const mention = shown(page, 'Your latest records are in no backup.');
  await addPlant(page, 'Basil');
  await setDay(page, '2027-05-15');
  await page.goto('/');
  await expect(shown(page, 'No tasks today')).toBeVisible();
  await expect(mention).toBeHidden();
  await setDay(page, '2027-05-16');
  await page.reload();
  await expect(mention).toBeVisible();
  await press(page, 'Back up');
  await download(page, 'Back up now');
  await press(page, 'Back');
  await expect(shown(page, 'No tasks today')).toBeVisible();
  await expect(mention).toBeHidden();
});

test('deleting all data leaves no text in the browser’s database files', async ({ page }) => {
  async function isStored() {
    await page.goto('/manifest.json');
    return page.evaluate(async () => {
      const root = await navigator.storage.getDirectory();
      let text = '';
      for await (const handle of (await root.getDirectoryHandle('expo-sqlite')).values()) {
        text += await (await handle.getFile()).text();
      }
      return /basil/i.test(text);
    });
  }
  await addPlant(page, 'Basil');
  expect(await isStored()).toBe(true);
  await page.goto('/erase');
  await fill(page, { 'Type DELETE': 'DELETE' });
  await press(page, 'Delete everything');
  await skipOnboarding(page);
  await expect(shown(page, 'No tasks today')).toBeVisible();
  expect(await isStored()).toBe(false);
});

test('Settings exports every kind and the calendar', async ({ page }) => {
  await press(page, 'Add task');
  await fill(page, { Title: 'Mend the fence' });
  await save(page);
  await page.goto('/settings');
  const files = unzipSync(await download(page, 'Export all (CSV)'));
  expect(Buffer.from(files['custom_task.csv']).toString()).toContain(',Mend the fence,2027-04-16,');
  expect(String(await download(page, 'Export tasks to a calendar'))).toContain(
    'SUMMARY:Mend the fence',
  );
});

test('a damaged database leads to recovery, and a backup mends it', async ({ page }) => {
  await addPlant(page, 'Basil');
  const backup = await backUp(page);
  await page.goto('/manifest.json');
  const overwriteDatabase = async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    for await (const handle of folder.values()) {
      if ((await handle.getFile()).size <= 4096) continue;
      const stream = await handle.createWritable({ keepExistingData: true });
      await stream.write({ type: 'write', position: 4096, data: 'garbage'.repeat(100) });
      await stream.close();
    }
  };
  await expect(() => page.evaluate(overwriteDatabase)).toPass();
  await page.goto('/');
  await expect(shown(page, 'Your records are damaged')).toBeVisible();
  await expectAccessible(page);
  await chooseFile(page, 'Restore from a file', backup);
  await press(page, 'Restore this backup');
  await expect(shown(page, 'No tasks today')).toBeVisible();
  await expectPlants(page, ['Basil']);
});

test('a full disk is named, the form keeps its text, and the save works once there is room', async ({
  page,
  baseURL,
}) => {
  await addPlant(page, 'Basil');
  const browser = await page.context().newCDPSession(page);
  await browser.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: 1 });
  await page.goto('/plants/new');
  await fill(page, { Name: 'Dill' });
  await press(page, 'Save');
  await expect(shown(page, /out of storage space/)).toBeVisible();
  await browser.send('Storage.overrideQuotaForOrigin', { origin: baseURL });
  await save(page);
  await expectPlants(page, ['Basil', 'Dill']);
});
