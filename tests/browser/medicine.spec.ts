import { expect } from '@playwright/test';
import { fromMenu, openRow, print } from './animals';
import { expectAccessible, fill, openTab, pick, press, save, setDay, shown, test } from './app';

async function addGoat(page, name, sex, parents = {}) {
  await press(page, 'Add animal');
  await fill(page, { Name: name });
  await pick(page, 'Goat');
  await pick(page, sex);
  await press(page, 'More details');
  for (const [role, parent] of Object.entries(parents)) {
    await press(page, `${role}: None`);
    await page.getByRole('dialog').getByRole('button', { name: parent }).click();
  }
  await save(page);
}

test('a course withholds until its last dose, and its next use is prefilled and confirmed', async ({
  page,
}) => {
  await openTab(page, 'Animals');
  await addGoat(page, '<b>Bo</b>', 'Female');
  await openRow(page, '<b>Bo');
  await fromMenu(page, 'Treat');
  await press(page, 'Enter in hours');
  await press(page, 'More details');
  await fill(page, {
    Name: 'Penicillin',
    'Number of doses': '2',
    'Milk withdrawal (hours)': '60',
    'Batch number': 'A17',
  });
  await expect(shown(page, 'Counted as 3 days')).toBeVisible();
  await expectAccessible(page);
  await save(page);
  await expect(shown(page, 'Withhold milk: the course is not finished')).toBeVisible();
  await expect(shown(page, 'Withdrawal not entered')).toBeVisible();

  await setDay(page, '2027-04-18');
  await page.goto('/');
  await press(page, 'Done: Give a dose to <b>Bo</b>');
  await expect(shown(page, '<b>Bo</b> · Withhold milk through 21 Apr')).toBeVisible();
  await expect(shown(page, 'Milk withdrawal ends for <b>Bo</b>')).toBeVisible();

  await press(page, 'Milk');
  await fill(page, { Quantity: '5' });
  await press(page, 'Save');
  await press(page, 'Yes, mark it as withheld');
  await openTab(page, 'Production');
  await expect(shown(page, /Withheld/)).toBeVisible();

  await openTab(page, 'Animals');
  await openRow(page, '<b>Bo');
  await fromMenu(page, 'Treat');
  await pick(page, 'Penicillin');
  await expect(page.getByLabel('Milk withdrawal (days)')).toHaveValue('3');
  await fill(page, { Name: 'Penicillin LA' });
  await expect(page.getByLabel('Milk withdrawal (days)')).toHaveValue('');
  await fill(page, { Name: 'penicillin' });
  await expect(shown(page, /Filled in from 16 Apr 2027 · Batch A17/)).toBeVisible();
  await press(page, 'Save');
  await expect(shown(page, /Milk: 3 days\s+Meat: not entered/)).toBeVisible();
  await press(page, 'Yes, they match');
  await expect(shown(page, 'Withhold milk: the course is not finished')).toBeVisible();

  await fromMenu(page, 'Print');
  const sheet = await print(page);
  await expect(sheet.locator('h1')).toHaveText('<b>Bo</b>');
  await expect(sheet.locator('.warning')).toHaveCSS('font-weight', '700');
});

test('a treatment entered afterwards asks about milk with no source', async ({ page }) => {
  await press(page, 'Milk');
  await fill(page, { Quantity: '5' });
  await save(page);
  await openTab(page, 'Animals');
  await addGoat(page, 'Clover', 'Female');
  await openRow(page, 'Clover');
  await fromMenu(page, 'Treat');
  await pick(page, 'Yesterday');
  await fill(page, { Name: 'Drench', 'Milk withdrawal (days)': '1' });
  await press(page, 'Save');
  await press(page, 'Yes, mark it as withheld');
  await openRow(page, 'Drench');
  await fill(page, { 'Milk withdrawal (days)': '2' });
  await save(page);
  await page.goto('/production');
  await expect(shown(page, /Withheld/)).toBeVisible();
});

test('deleting a dose asks about the milk that its course then covers', async ({ page }) => {
  await openTab(page, 'Animals');
  await addGoat(page, 'Clover', 'Female');
  await openRow(page, 'Clover');
  await fromMenu(page, 'Treat');
  await pick(page, 'Yesterday');
  await fill(page, { Name: 'Drench', 'Number of doses': '2', 'Milk withdrawal (days)': '1' });
  await save(page);
  await page.goto('/');
  await press(page, 'Done: Give a dose to Clover');
  await expect(shown(page, 'Clover · Withhold milk through 17 Apr')).toBeVisible();
  await setDay(page, '2027-04-20');
  await page.goto('/');
  await press(page, 'Milk');
  await fill(page, { Quantity: '5' });
  await save(page);
  await openTab(page, 'Animals');
  for (const row of ['Clover', 'Drench', 'Dose 2']) await openRow(page, row);
  await press(page, 'Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await press(page, 'Yes, mark it as withheld');
  await expect(page.getByRole('button', { name: 'Record a dose' })).toBeVisible();
  await page.goto('/production');
  await expect(shown(page, /Withheld/)).toBeVisible();
});

test('a course given together is corrected together, with the milk of each one’s group', async ({
  page,
}) => {
  await openTab(page, 'Animals');
  for (const name of ['Clover', 'Ivy']) await addGoat(page, name, 'Female');
  await openRow(page, 'Ivy');
  await fromMenu(page, 'Move to a group');
  await fill(page, { Group: 'Parlour' });
  await save(page);
  await setDay(page, '2027-04-25');
  await page.goto('/production/new?type=milk');
  await fill(page, { Quantity: '50' });
  await pick(page, 'Parlour');
  await save(page);

  await openTab(page, 'Animals');
  await press(page, 'Select all');
  await press(page, 'Treat');
  await fill(page, {
    Name: 'Drench',
    Date: '2027-04-18',
    'Number of doses': '2',
    'Milk withdrawal (days)': '2',
  });
  await press(page, 'Save');
  await press(page, 'No, it was kept apart');
  await expect(shown(page, 'Saved for 2 animals')).toBeVisible();
  await page.goto('/animals');
  for (const row of ['Clover', 'Drench']) await openRow(page, row);
  await press(page, 'Record a dose');
  await page.getByLabel('Date', { exact: true }).last().fill('2027-04-19');
  await press(page, 'Save');
  await press(page, 'All 2 animals');
  await openRow(page, 'Dose 2');
  await page.getByLabel('Date', { exact: true }).last().fill('2027-04-21');
  await press(page, 'Save');
  await press(page, 'All 2 animals');
  await expect(page.getByRole('button', { name: /^Dose 2 21 Apr/ })).toBeVisible();

  await fill(page, { Date: '2027-04-22' });
  await press(page, 'Save');
  await press(page, 'All 2 animals');
  await expect(shown(page, 'A dose cannot come before the first one.')).toBeVisible();
  await fill(page, { Date: '2027-04-18', 'Milk withdrawal (days)': '5' });
  await press(page, 'Save');
  await press(page, 'All 2 animals');
  await press(page, 'Yes, mark it as withheld');
  await expect(page.getByRole('button', { name: 'Save' })).toBeHidden();
  await page.goto('/withheld');
  await expect(shown(page, 'Withhold milk through 26 Apr')).toHaveCount(2);
  await page.goto('/production');
  await expect(shown(page, /Withheld/)).toBeVisible();
});

test('a sale that is redated into a meat period asks first', async ({ page }) => {
  await openTab(page, 'Animals');
  await addGoat(page, 'Clover', 'Female');
  await openRow(page, 'Clover');
  await fromMenu(page, 'Treat');
  await fill(page, { Name: 'Drench', Date: '2027-04-01', 'Meat withdrawal (days)': '10' });
  await save(page);
  await fromMenu(page, 'Sell');
  await save(page);
  await press(page, 'Edit');
  await fill(page, { Date: '2027-04-05' });
  await press(page, 'Save');
  await expect(shown(page, /^1 animal is still inside its meat/)).toBeVisible();
  await press(page, 'Cancel');
  await fill(page, { Date: '2027-04-15' });
  await save(page);
  await page.goto('/movements');
  await openRow(page, 'Clover');
  await fill(page, { Date: '2027-04-05' });
  await press(page, 'Save');
  await expect(shown(page, /^1 animal is still inside its meat/)).toBeVisible();
});

test('a birth entered late gets the sire from before it', async ({ page }) => {
  await openTab(page, 'Animals');
  await addGoat(page, 'Clover', 'Female');
  for (const name of ['Ash', 'Rex']) await addGoat(page, name, 'Male');
  await openRow(page, 'Clover');
  for (const [sire, date] of [
    ['Ash', '2026-10-01'],
    ['Rex', '2027-04-15'],
  ]) {
    await fromMenu(page, 'Breeding');
    await fill(page, { Date: date });
    await press(page, 'Sire: None');
    await page.getByRole('dialog').getByRole('button', { name: sire }).click();
    await save(page);
  }
  await fromMenu(page, 'Record birth or hatch');
  await fill(page, { Date: '2027-03-01' });
  await expect(page.getByRole('button', { name: 'Sire: Ash' })).toBeVisible();
});

test('an early dose, a sale with a blank period and a change of type each ask first', async ({
  page,
}) => {
  await openTab(page, 'Animals');
  await addGoat(page, 'Clover', 'Female');
  await openRow(page, 'Clover');
  await fromMenu(page, 'Treat');
  await fill(page, { Name: 'Drench', 'Number of doses': '2', 'Milk withdrawal (days)': '1' });
  await save(page);
  await page.goto('/');
  await press(page, 'Done: Give a dose to Clover');
  await expect(shown(page, /^This dose is not due until 17 Apr 2027/)).toBeVisible();
  await press(page, 'Yes, given today');
  await expect(shown(page, 'Clover · Withhold milk through 17 Apr')).toBeVisible();

  await openTab(page, 'Animals');
  await openRow(page, 'Clover');
  await press(page, 'Edit');
  await pick(page, 'Sold');
  await press(page, 'Save');
  await expect(shown(page, /^A recent medicine has no meat withdrawal period/)).toBeVisible();
  await press(page, 'Cancel');
  await pick(page, 'Healthy');
  await save(page);

  await openRow(page, 'Drench');
  await pick(page, 'Checkup');
  await press(page, 'Save');
  await press(page, 'Change the type');
  await expect(page.getByRole('button', { name: /^Drench Checkup/ })).not.toContainText('Doses');
  await expect(shown(page, /^Withhold milk/)).toBeHidden();
});

test('case 19: a mother and her son are drawn, and their young shows 25 %', async ({ page }) => {
  await openTab(page, 'Animals');
  await addGoat(page, 'Clover', 'Female');
  await addGoat(page, 'Rex', 'Male');
  await addGoat(page, 'Ash', 'Male', { Mother: 'Clover' });
  await openRow(page, 'Clover');
  await fromMenu(page, 'Breeding');
  await press(page, 'Sire: None');
  await expect(page.getByRole('dialog')).toContainText(/Rex0%.*Ash25%/);
  await page.getByRole('dialog').getByRole('button', { name: 'Ash' }).click();
  await expect(shown(page, 'Inbreeding of the young: 25%')).toBeVisible();
  await expect(shown(page, 'Shared ancestors: Clover')).toBeVisible();
  await save(page);

  await fromMenu(page, 'Record birth or hatch');
  await fill(page, { 'Young 1: Name': 'Hazel' });
  await expectAccessible(page);
  await save(page);
  await pick(page, 'Family');
  await openRow(page, 'Hazel');
  await pick(page, 'Family');
  await expect(shown(page, 'Inbreeding 25%')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Mother: Clover' })).toHaveCount(2);
  await expectAccessible(page);
});
