import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { expect } from '@playwright/test';
import {
  expectAccessible,
  fill,
  openTab,
  pick,
  press,
  save,
  shown,
  test as onboarded,
} from './app';

const test = onboarded.extend({
  backup: [
    // Playwright reads a fixture's needs from its first parameter.
    async ({}, use, { project, workerIndex }) => {
      const path = `${project.outputDir}/herd-${workerIndex}.zip`;
      mkdirSync(project.outputDir, { recursive: true });
      execFileSync('scripts/run', ['tests/support/write-herd-backup.ts', path]);
      await use(path);
    },
    { scope: 'worker' },
  ],
  page: async ({ page, backup }, use) => {
    await page.goto('/backup');
    const chooser = page.waitForEvent('filechooser');
    await press(page, 'Restore from a file');
    await (await chooser).setFiles(backup);
    await press(page, 'Restore this backup');
    await expect(shown(page, 'Your records were restored.')).toBeVisible({ timeout: 30_000 });
    await page.goto('/');
    await use(page);
  },
});

test.slow();

const tick = (page, name) => page.getByRole('checkbox', { name }).click();
const row = (page, name) => page.getByRole('button', { name }).locator('..');

async function enter(page, ...numbers) {
  for (const number of numbers) {
    await page.keyboard.type(number);
    await page.keyboard.press('Enter');
  }
}

test('a group of 60 is vaccinated in at most 8 taps, as one task with one undo', async ({
  page,
}) => {
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => window.taps++, true);
  });
  await openTab(page, 'Animals');
  await expect(shown(page, '64 animals')).toBeVisible();
  await expectAccessible(page);
  await pick(page, 'Ewes');
  await expect(shown(page, '60 animals')).toBeVisible();
  await press(page, 'Select all');
  await expect(shown(page, '60 selected')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Vaccinate');
  await expect(page.getByLabel('Name', { exact: true })).toBeFocused();
  await page.keyboard.type('Heptavac');
  await expectAccessible(page);
  await page.getByLabel('Next due date').click();
  await fill(page, { 'Next due date': '2027-04-26' });
  await save(page);
  await expect(shown(page, 'Saved for 60 animals')).toBeVisible();
  expect(await page.evaluate(() => window.taps)).toBeLessThanOrEqual(8);

  await openTab(page, 'Today');
  await expect(shown(page, 'Vaccinate 60 animals')).toHaveCount(1);
  await press(page, 'Undo');
  await expect(shown(page, /vaccinate/i)).toHaveCount(0);
});

test('what was entered together is changed for all or for one', async ({ page }) => {
  await openTab(page, 'Animals');
  await press(page, 'Filter');
  await pick(page, 'Goat');
  await expect(shown(page, '3 animals')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Select all');
  await press(page, 'More');
  await expectAccessible(page);
  await press(page, 'Book the vet');
  await fill(page, { Reason: 'Hooves' });
  await save(page);

  async function changeReason(reason, whom) {
    await page.goto('/');
    await press(page, /^Vet for \d animals/);
    await press(page, /^Clover/);
    await press(page, /^Hooves/);
    await fill(page, { Reason: reason });
    await press(page, 'Save');
    await press(page, whom);
    await expect(page.getByRole('button', { name: 'Save' })).toBeHidden();
  }
  await changeReason('Hooves and teeth', 'All 3 animals');
  await changeReason('Scan', 'Only Clover');
  await page.goto('/');
  await expect(row(page, /^Vet for 2 animals/)).toContainText('Hooves and teeth');
  await expect(row(page, /^Vet for Clover/)).toContainText('Scan');
});

test('the round takes one key for each animal, survives a restart and doubts a slip', async ({
  page,
}) => {
  await press(page, 'Milk');
  await expect(page.getByRole('textbox', { name: 'Clover' })).toBeFocused();
  await expect(row(page, /^Fern/)).toContainText('Milk withheld');
  await expect(row(page, /^Ivy/)).toContainText('25% below her usual');
  await enter(page, '2,1');
  await page.keyboard.type('1.9');
  await expect(row(page, /^Clover/)).toContainText('2.1 L');
  await page.clock.runFor(1000);
  await expectAccessible(page);
  await page.reload();
  await expect(page.getByRole('textbox', { name: 'Fern' })).toHaveValue('1.9');
  await enter(page, '', '15');
  await expect(shown(page, 'Ivy usually gives 1.5 L. Is 15 L a typing slip?')).toBeVisible();
  // Typing on without looking up answers nothing.
  await enter(page, '1.9');
  await press(page, 'Correct it');
  await expect(page.getByRole('textbox', { name: 'Ivy' })).toBeFocused();
  await enter(page, '1.5');
  await expect(shown(page, '3 of 3 · 3.6 L · 1.9 L withheld')).toBeVisible();

  await pick(page, 'Evening');
  await expect(page.getByRole('textbox', { name: 'Clover' })).toBeFocused();
  await enter(page, '1', '1.1', '1.2');
  await expect(row(page, /^Clover/)).toContainText("Day's total 3.1 L");
  await expect(shown(page, '3 of 3 · 2.2 L · 1.1 L withheld')).toBeVisible();
  await press(page, 'Done');
  await page.goto('/animals/Fern');
  await expect(shown(page, 'Last 7 days · 5 L withheld')).toBeVisible();
  await page.goto('/animals/Fern/production');
  await expect(shown(page, '5 L withheld')).toBeVisible();
});

test('the round goes on where it was after a correction, and after a restart past midnight', async ({
  page,
}) => {
  await page.clock.setSystemTime('2027-04-16T23:50:00Z');
  await press(page, 'Milk');
  await expect(page.getByRole('textbox', { name: 'Clover' })).toBeFocused();
  await enter(page, '1', '1.1');
  await expect(row(page, /^Fern/)).toContainText('1.1 L');
  await row(page, /^Clover/).click();
  await enter(page, '1.2');
  await expect(row(page, /^Clover/)).toContainText('1.2 L');
  await expect(page.getByRole('textbox', { name: 'Ivy' })).toBeFocused();

  await page.clock.setSystemTime('2027-04-17T00:05:00Z');
  await page.goto('/');
  await press(page, 'Milk');
  await expect(page.getByRole('textbox', { name: 'Ivy' })).toBeFocused();
  await expect(page.getByRole('radio', { name: 'Evening' })).toBeChecked();
  await press(page, 'Done');
  await press(page, 'Milk');
  await expect(page.getByRole('radio', { name: 'Morning' })).toBeChecked();
});

test('a group is weighed in one round, which follows the typing and has one undo', async ({
  page,
}) => {
  await openTab(page, 'Animals');
  await pick(page, 'Ewes');
  await expect(shown(page, '60 animals')).toBeVisible();
  await press(page, 'Select all');
  await press(page, 'More');
  await press(page, 'Weigh');
  await expect(page.getByRole('textbox', { name: 'UK 1' })).toBeFocused();
  await enter(page, ...Array.from({ length: 45 }, (_, index) => String(41 + index)));
  await expect(shown(page, '45 of 60')).toBeVisible({ timeout: 30_000 });
  await expect(row(page, /^UK 45/)).toContainText('85 kg');
  await expect(row(page, /^UK 46/)).toBeInViewport();
  await expectAccessible(page);
  await enter(page, '1.2.3');
  await expect(shown(page, 'This is not a number.')).toBeVisible();
  await page.getByRole('textbox', { name: 'UK 46' }).fill('70');
  await press(page, 'Done');
  await expect(shown(page, 'Saved for 46 animals')).toBeVisible();
  await press(page, 'Undo');
  await press(page, /^UK 1 /);
  await expect(shown(page, 'Add health event')).toBeVisible();
  await expect(shown(page, '41 kg')).toHaveCount(0);
});

test('an animal shows its weights, their daily gain and a growth chart', async ({ page }) => {
  await page.goto('/animals/Clover');
  await press(page, /^Weight/);
  await press(page, 'Add weight');
  await fill(page, { Weight: '530' });
  await press(page, 'Save');
  await press(page, 'Correct it');
  await fill(page, { Weight: '53' });
  await save(page);
  await expect(row(page, /^16 Apr 2027/)).toContainText('+100 g a day');
  await expect(page.getByRole('img', { name: /^Growth from 41 kg .* to 53 kg/ })).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Back');
  await expect(row(page, /^Weight/)).toContainText('53 kg');
  await expectAccessible(page);
});

test('selling inside a meat period asks first, and the departure names the holding', async ({
  page,
}) => {
  await openTab(page, 'Animals');
  await press(page, 'Select animals');
  await tick(page, /^Fern/);
  await tick(page, /^Bruno/);
  await press(page, 'More');
  await press(page, 'Sell');
  await fill(page, { 'To which holding': 'Hill Farm' });
  await expectAccessible(page);
  await press(page, 'Save');
  await expect(shown(page, /Fern: Withhold meat through 25 Apr/)).toBeVisible();
  await press(page, 'Sell anyway');
  await expect(shown(page, '62 animals')).toBeVisible();
  await press(page, 'More actions');
  await press(page, 'Arrivals and departures');
  await expect(shown(page, 'To Hill Farm')).toHaveCount(2);
  await expectAccessible(page);
  await page.goto('/animals/Fern');
  await expect(shown(page, 'Sold · 16 Apr 2027')).toBeVisible();
  await press(page, 'More actions');
  await expectAccessible(page);

  await page.goto('/animals/Fern/edit');
  await pick(page, 'Healthy');
  await press(page, 'Save');
  await press(page, 'It was never sold');
  await expect(page.getByRole('button', { name: 'Save' })).toBeHidden();
  await page.goto('/movements');
  await expect(shown(page, 'To Hill Farm')).toHaveCount(1);
  await row(page, /Bruno/).click();
  await press(page, 'Delete');
  await press(page, 'It was never sold');
  await expect(page.getByRole('button', { name: 'Save' })).toBeHidden();
  await page.goto('/animals');
  await expect(shown(page, '64 animals')).toBeVisible();
});

test('a return that is deleted asks about the sale, and so does a sold animal’s death', async ({
  page,
}) => {
  await page.goto('/animals/Fern');
  await press(page, 'More actions');
  await press(page, 'Sell');
  await fill(page, { 'To which holding': 'Hill Farm' });
  await press(page, 'Save');
  await press(page, 'Sell anyway');
  await expect(shown(page, 'Sold · 16 Apr 2027')).toBeVisible();
  async function setStatus(status, answer) {
    await page.goto('/animals/Fern/edit');
    await pick(page, status);
    await press(page, 'Save');
    await press(page, answer);
    await expect(page).not.toHaveURL(/edit/);
    await page.goto('/movements');
  }

  await setStatus('Healthy', 'It came back today');
  await press(page, /^Fern(?!.*Hill Farm)/);
  await press(page, 'Delete');
  await expect(shown(page, /away since 16 Apr 2027/)).toBeVisible();
  await press(page, 'Mark as sold');
  await expect(page).toHaveURL('/movements');
  await page.goto('/animals/Fern');
  await expect(shown(page, 'Sold · 16 Apr 2027')).toBeVisible();

  await setStatus('Deceased', 'It was never sold');
  await expect(shown(page, /^Log here when/)).toBeVisible();
});

test('a flock is one record with a head count and a laying rate', async ({ page }) => {
  await page.goto('/animals/new?species=chicken');
  await pick(page, 'A flock');
  await fill(page, { Name: 'Layers', 'Head count': '210' });
  await expectAccessible(page);
  await save(page);
  await press(page, 'Eggs');
  await fill(page, { Quantity: '170' });
  await press(page, /^Source/);
  await press(page, /^Layers/);
  await save(page);
  await openTab(page, 'Animals');
  await press(page, /^Layers.*Flock of 210/);
  await press(page, /^Head count/);
  await press(page, 'Add gain or loss');
  await pick(page, 'Died');
  await fill(page, { 'How many': '10' });
  await save(page);
  await expect(shown(page, '200')).toBeVisible();
  await expect(shown(page, '85%')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Back');
  await expect(page.getByRole('button', { name: /^Head count/ })).toContainText('200');
  await expectAccessible(page);
});

test('a group is made, renamed and deleted', async ({ page }) => {
  await openTab(page, 'Animals');
  await press(page, 'More actions');
  await press(page, 'Groups');
  await press(page, 'Add group');
  await press(page, 'For: None');
  await tick(page, /^Clover/);
  await tick(page, /^Ivy/);
  await expectAccessible(page);
  await press(page, 'Use 2 animals');
  await page.getByRole('textbox', { name: 'Group' }).fill('Parlour');
  await expectAccessible(page);
  await save(page);
  await press(page, /^Parlour.*2 animals/);
  await fill(page, { Name: 'Milkers' });
  await save(page);
  await press(page, /^Milkers/);
  await press(page, 'Show its animals');
  await expect(page.getByRole('radio', { name: 'Milkers' })).toBeChecked();
  await expect(shown(page, '2 animals')).toBeVisible();
  await press(page, 'More actions');
  await press(page, 'Groups');
  await press(page, /^Milkers/);
  await press(page, 'Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await press(page, 'Back');
  await expect(shown(page, '64 animals')).toBeVisible();
});
