import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { fill, openTab, pick, press, save, setDay, shown, test } from './app';

const violations = async (page) => (await new AxeBuilder({ page }).analyze()).violations;

test('the encyclopedia is searched by address, filtered and read', async ({ page }) => {
  await page.goto('/encyclopedia?q=potato');
  await expect(page.getByRole('button', { name: /potato/i }).first()).toContainText(
    'Solanum tuberosum',
  );
  await fill(page, { Search: 'g' });
  await pick(page, 'Animals');
  await expect(shown(page, 'Grape')).toBeHidden();
  await press(page, /^Goat/);
  await expect(shown(page, '38.6–40.0\u00a0°C')).toBeVisible();
  await press(page, /^Mastitis/);
  await expect(shown(page, 'When to call the vet')).toBeVisible();
  expect(await violations(page)).toEqual([]);
  await press(page, 'Create from this');
  await fill(page, { Name: 'Clover' });
  await save(page);
  await page.goto('/animals');
  await expect(page.getByRole('button', { name: /Clover/ })).toContainText('Goat');
});

test('a plant is created from its entry, and links back to it', async ({ page }) => {
  await page.goto('/encyclopedia/plant/tomato');
  await expect(shown(page, '60 cm')).toBeVisible();
  await press(page, 'Create from this');
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Tomato');
  await expect(page.getByLabel('Watering interval in days')).toHaveValue('2');
  await save(page);
  await page.goto('/plants');
  await press(page, /^Tomato/);
  await press(page, /Read in the encyclopedia/);
  await expect(shown(page, 'Can poison livestock')).toBeVisible();
});

test('Today loads neither encyclopedia nor almanac, and a page loads one language', async ({
  page,
}) => {
  const scripts = [];
  page.on('request', (it) => it.url().endsWith('.js') && scripts.push(it.url()));
  const loadedCode = async () =>
    (await Promise.all(scripts.map(async (url) => (await page.request.get(url)).text()))).join();
  await page.reload();
  await expect(shown(page, 'Waxing moon')).toBeVisible();
  expect(scripts.length).toBeGreaterThan(0);
  const holds = (code) =>
    ['Solanum lycopersicum', 'Tie tall varieties', 'Entutora', 'Triangulum Australe'].map((it) =>
      code.includes(it),
    );
  expect(holds(await loadedCode())).toEqual([false, false, false, false]);
  await page.goto('/encyclopedia/plant/tomato');
  await expect(shown(page, /^Fruit day/)).toBeVisible();
  expect(holds(await loadedCode())).toEqual([true, true, false, true]);
});

test('a true full moon that the formula misses is full on Today and in the calendar', async ({
  page,
}) => {
  await setDay(page, '2030-09-11');
  await page.goto('/');
  await press(page, /^Full moon/);
  await expect(page.getByTestId('moon-day-2030-09-11')).toHaveAccessibleName(/Full moon · Harvest/);
  await expect(shown(page, '100%')).toBeVisible();
});

test('the almanac gives phase times, the biodynamic day and the plants that it suits', async ({
  page,
}) => {
  await page.goto('/plants/new');
  await fill(page, { Name: 'Carrot' });
  await save(page);
  await openTab(page, 'More');
  await press(page, 'Moon calendar');
  await expect(page.getByRole('button', { name: /^Full moon.*20 April · 22:2[78]/ })).toBeVisible();
  await pick(page, 'Biodynamic');
  await page
    .getByRole('button', { name: /Plant · Root$/ })
    .last()
    .click();
  await expect(shown(page, 'Root day')).toBeVisible();
  expect(await violations(page)).toEqual([]);
  await press(page, 'Carrot');
  await expect(shown(page, 'Watered now')).toBeVisible();
});

test('in Arabic the entries are Arabic and the calendar runs from the right', async ({ page }) => {
  await page.goto('/settings');
  await pick(page, 'العربية');
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  await page.goto('/encyclopedia?q=cucumber');
  await expect(shown(page, 'خيار')).toBeVisible();
  await page.goto('/moon?month=2027-04');
  const startOf = async (day) => (await page.getByTestId(`moon-day-${day}`).boundingBox()).x;
  expect(await startOf('2027-04-14')).toBeLessThan(await startOf('2027-04-13'));
});
