import { expect } from '@playwright/test';
import { fill, openTab, press, save, shown, tapInNoTime, test } from './app';

test('a double tap counts once, and a quick tap elsewhere counts too', async ({ page }) => {
  for (const Title of ['First', 'Second', 'Third']) {
    await press(page, 'Add task');
    await fill(page, { Title });
    await save(page);
  }
  const lines = page.getByRole('main').getByText(/^(First|Second|Third|Due|Upcoming)$/);
  await tapInNoTime(page);
  await press(page, 'Snooze: First');
  await expect(lines).toHaveText(['Due', 'Second', 'Third', 'Upcoming', 'First']);
  // Now where the first stood.
  await press(page, 'Snooze: Second');
  await press(page, 'Done: Third');
  await expect(lines).toHaveText(['Due', 'Second', 'Upcoming', 'First']);
  await press(page, 'Done: Second');
  await expect(lines).toHaveText(['Upcoming', 'First']);
});

test('a long list draws only what is near, and scrolls to its end', async ({ page }) => {
  await page.getByTestId('open-sample').click();
  await page.getByRole('banner').waitFor();
  await openTab(page, 'Production');
  const rows = page.getByRole('main').locator('[data-row]');
  await rows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(shown(page, '16 Feb 2027')).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });
  expect(await rows.count()).toBeLessThan(40);
});

test('an unknown address says so, and leads back', async ({ page }) => {
  await page.goto('/nowhere');
  await expect(shown(page, 'There is no such page.')).toBeVisible();
  await press(page, 'Back');
  await expect(shown(page, 'No tasks today')).toBeVisible();
});

test('a change to 1,000 animals shows its progress', async ({ page }) => {
  await page.goto('/import');
  await press(page, 'Paste rows');
  const rows = Array.from({ length: 1000 }, (_, index) => `Ewe ${index},Sheep,F`);
  await fill(page, { 'Pasted rows': ['Name,Species,Sex', ...rows].join('\n') });
  await press(page, 'Preview');
  await press(page, 'Import');
  await expect(shown(page, 'Every row was taken.')).toBeVisible({ timeout: 30_000 });
  await page.goto('/animals');
  await press(page, 'Select all');
  await press(page, 'Vaccinate');
  await press(page, 'Save');
  await expect(shown(page, 'Check the marked fields.')).toBeVisible();
  await fill(page, { Name: 'Heptavac' });
  await page.evaluate(() =>
    new MutationObserver(() => {
      window.barLabel ??= document.querySelector('[role=progressbar]')?.ariaLabel;
    }).observe(document.body, { subtree: true, childList: true }),
  );
  await press(page, 'Save');
  await expect(shown(page, 'Saved for 1,000 animals')).toBeVisible({ timeout: 30_000 });
  expect(await page.evaluate(() => window.barLabel)).toBe('Saving');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
