import { expect } from '@playwright/test';
import { fromMenu, openRow, print } from './animals';
import { fill, openTab, pick, press, save, setDay, shown, test } from './app';

const herd = [
  'Name,Tag,Species,Sex,Birth date,Mother,Group',
  'Clover,0412,Goat,F,2024-03-02,,Does',
  ...Array.from({ length: 59 }, (_, at) => `Doe ${at + 1},${1000 + at},Goat,F,2025-03-20,,Does`),
  'Rex,0001,Goat,M,2023-02-14,,',
  'Ash,0002,Goat,M,2026-03-15,Clover,',
].join('\n');

async function openOn(page, day) {
  await setDay(page, day);
  await page.goto('/');
}

async function openAnimal(page, name) {
  await page.goto('/animals');
  await fill(page, { 'Search animals': name });
  await openRow(page, name);
}

async function milkClover(page, litres, mark = '') {
  await page.goto('/animals');
  await press(page, 'Milking round');
  await fill(page, { Clover: litres });
  await page.keyboard.press('Enter');
  await expect(shown(page, new RegExp(`^1 of \\d+ · ${litres} L${mark}$`))).toBeVisible();
}

test("a goat keeper's year", async ({ page }) => {
  test.slow();

  await test.step('import the herd', async () => {
    await page.goto('/import');
    const chooser = page.waitForEvent('filechooser');
    await press(page, 'Choose a file');
    const file = { name: 'herd.csv', mimeType: 'text/csv', buffer: Buffer.from(herd) };
    await (await chooser).setFiles(file);
    await press(page, 'Import');
    await expect(shown(page, 'Every row was taken.')).toBeVisible();
  });

  await test.step('mate Clover with the buck who is not her son', async () => {
    await openAnimal(page, 'Clover');
    await fromMenu(page, 'Breeding');
    await press(page, 'Sire: None');
    await expect(page.getByRole('dialog')).toContainText(/Rex.*0%.*Ash.*25%/);
    await page.getByRole('dialog').getByRole('button', { name: 'Rex' }).click();
    await expect(shown(page, /Next heat about 7 May 2027 · Due 13 Sept? 2027/)).toBeVisible();
    await save(page);
    await openOn(page, '2027-05-07');
    await press(page, 'Done: Watch Clover for return to heat');
  });

  await test.step('vaccinate the group of 60 in five taps', async () => {
    await openOn(page, '2027-08-10');
    await openTab(page, 'Animals');
    await pick(page, 'Does');
    await expect(shown(page, '60 animals')).toBeVisible();
    await press(page, 'Select all');
    await press(page, 'Vaccinate');
    await expect(page.getByLabel('Name', { exact: true })).toBeFocused();
    await fill(page, {
      Name: 'CD-T',
      'Milk withdrawal (days)': '0',
      'Meat withdrawal (days)': '21',
    });
    await save(page);
    await expect(shown(page, 'Saved for 60 animals')).toBeVisible();
    await openOn(page, '2027-08-31');
    await expect(shown(page, '60 animals · Meat withheld')).toBeVisible();
    await expect(shown(page, 'Meat withdrawal ends for 60 animals')).toHaveCount(1);
  });

  await test.step('kid twins', async () => {
    await openOn(page, '2027-09-13');
    await press(page, 'Done: Birth due for Clover');
    await fill(page, {
      'Number of young': '2',
      'Young 1: Name': 'Hazel',
      'Young 2: Name': 'Thistle',
    });
    await save(page);
    await expect(shown(page, 'No tasks today')).toBeVisible();
    await openAnimal(page, 'Thistle');
    await pick(page, 'Family');
    for (const name of ['Mother: Clover', 'Father: Rex'])
      await expect(page.getByRole('button', { name })).toBeVisible();
  });

  await test.step('milk, treat and withhold', async () => {
    await setDay(page, '2027-09-28');
    await milkClover(page, '3');
    await setDay(page, '2027-09-29');
    await openAnimal(page, 'Clover');
    await fromMenu(page, 'Treat');
    await fill(page, {
      Name: 'Penicillin',
      'Number of doses': '2',
      'Milk withdrawal (days)': '2',
      'Meat withdrawal (days)': '18',
    });
    await save(page);
    await openOn(page, '2027-09-30');
    await press(page, 'Done: Give a dose to Clover');
    await expect(shown(page, 'Clover · Withhold milk through 2 Oct')).toBeVisible();
    await setDay(page, '2027-10-02');
    await milkClover(page, '2.5', ' withheld');
    await expect(shown(page, 'Milk withheld')).toBeVisible();
  });

  await test.step('clear', async () => {
    await openOn(page, '2027-10-03');
    await press(page, 'Done: Milk withdrawal ends for Clover');
    await expect(shown(page, 'Clover · Withhold meat through 18 Oct')).toBeVisible();
    await milkClover(page, '2.8');
    await page.goto('/production');
    await pick(page, 'Charts');
    await expect(shown(page, '2.5 L withheld')).toBeVisible();
    await expect(shown(page, '5.8 L').first()).toBeVisible();
  });

  await test.step('sell, once the meat period is over', async () => {
    await openAnimal(page, 'Clover');
    await fromMenu(page, 'Sell');
    await press(page, 'Save');
    await expect(shown(page, /Clover: Withhold meat through 18 Oct/)).toBeVisible();
    await press(page, 'Cancel');
    await setDay(page, '2027-10-19');
    await openAnimal(page, 'Clover');
    await fromMenu(page, 'Sell');
    await fill(page, { 'To which holding': 'Hill Farm' });
    await save(page);
  });

  await test.step('print', async () => {
    await fromMenu(page, 'Print');
    await expect((await print(page)).locator('body')).toContainText(
      /0412.*Sold.*Penicillin.*CD-T.*Hill Farm/s,
    );
    await page.goto('/animals');
    await fromMenu(page, 'Herd register');
    const register = (await print(page)).locator('tbody tr');
    await expect(register).toHaveCount(64);
    await expect(register.filter({ hasText: 'Hill Farm' })).toContainText(/0412.*Sold/);
    await page.goto('/animals');
    await fromMenu(page, 'Medicine book');
    await press(page, 'Print');
    await expect((await print(page)).locator('tbody tr')).toContainText([
      /60 animals.*CD-T.*Milk: 0 days.*through 31 Aug 2027/,
      /Clover \(0412\).*Penicillin.*2 of 2.*through 2 Oct 2027.*through 18 Oct 2027/,
    ]);
  });
});
