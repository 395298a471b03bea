import { expect } from '@playwright/test';
import { expectAccessible, fill, openTab, pick, press, shown, test } from './app';

async function openImport(page) {
  await openTab(page, 'More');
  await press(page, /^Settings/);
  await press(page, /^Import/);
}

async function chooseFile(page, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Choose a file');
  await (await chooser).setFiles({ name: 'milk.csv', mimeType: 'text/csv', buffer });
}

test('a Windows file is asked about, previewed, imported once and undone', async ({ page }) => {
  const file = Buffer.from(
    'Date;Chèvre;Lait;Remarque\n03/04/2027;Zoé;2,5;\n04/04/2027;Zoé;0;\n05/04/2027;Zoé;3;\n',
    'latin1',
  );
  async function answerAll() {
    await chooseFile(page, file);
    await pick(page, 'Western European · Chèvre Zoé');
    await expect(shown(page, 'Needs your answer')).toHaveCount(2);
    await expectAccessible(page);
    await pick(page, 'L');
    await pick(page, 'Day first');
  }
  await openImport(page);
  await expect(shown(page, 'Paste rows')).toBeVisible();
  await expectAccessible(page);
  await answerAll();
  await page.getByRole('switch', { name: /^Create the animals/ }).click();
  await expect(shown(page, 'Milk · 2.5 L')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Goat' })).toBeChecked();
  await press(page, 'Import');
  await expect(shown(page, 'The quantity is 0.')).toBeVisible();
  await expect(shown(page, /3 records/)).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Done');

  await answerAll();
  await expect(shown(page, 'Nothing new to import')).toBeVisible();
  await press(page, 'Cancel');
  await press(page, /^milk\.csv/);
  await press(page, 'Undo import');
  await page.getByRole('dialog').getByRole('button', { name: 'Undo import' }).click();
  await expect(shown(page, 'The import was undone.')).toBeVisible();
  await expect(shown(page, 'Earlier imports')).toBeHidden();
});

test('pasted rows, with a column changed', async ({ page }) => {
  await openImport(page);
  await press(page, 'Paste rows');
  await fill(page, {
    'Pasted rows': 'Name\tSpecies\tSex\tCollar\nClover\tGoat\tF\t0412\n<b>Bo</b>\tGoat\tM\t0413',
  });
  await press(page, 'Preview');
  await press(page, /Collar/);
  await expectAccessible(page);
  await pick(page, 'Tag');
  await expect(shown(page, 'Goat · Female · 0412')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Import');
  await expect(shown(page, 'Every row was taken.')).toBeVisible();
  await page.goto('/animals');
  await expect(shown(page, '<b>Bo</b>')).toBeVisible();
});

test('a long import can be cancelled, and then leaves nothing', async ({ page }) => {
  await openImport(page);
  await chooseFile(page, Buffer.from(`Date,Eggs\n${'2027-04-01,5\n'.repeat(500_000)}`));
  await press(page, 'Import');
  const dialog = page.getByRole('dialog');
  await expect(dialog.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /^([6-9]|\d\d)$/);
  await dialog.getByRole('button', { name: 'Cancel' }).click();
  await expect(dialog).toBeHidden();
  await press(page, 'Cancel');
  await expect(shown(page, 'Paste rows')).toBeVisible();
  await expect(shown(page, 'Earlier imports')).toBeHidden();
});
