import { expect } from '@playwright/test';
import { fill, openTab, press, save, shown, test } from './app';

test('a double tap snoozes one task, and the rows stay in reading order', async ({ page }) => {
  for (const Title of ['First', 'Second', 'Third']) {
    await press(page, 'Add task');
    await fill(page, { Title });
    await save(page);
  }
  await page.getByRole('button', { name: 'Snooze: First' }).dblclick({ delay: 60 });
  await expect(page.getByRole('main').getByText(/^(First|Second|Third|Due|Upcoming)$/)).toHaveText([
    'Due',
    'Second',
    'Third',
    'Upcoming',
    'First',
  ]);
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
