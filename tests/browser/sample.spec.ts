import { expect } from '@playwright/test';
import { fill, openTab, press, save, shown, test } from './app';

test('the sample farm is opened and left, and never mixes with real records', async ({ page }) => {
  await press(page, 'See a sample farm');
  await expect(shown(page, 'Water Tomato')).toBeVisible();
  await openTab(page, 'Plants');
  await press(page, 'Add plant');
  await fill(page, { Name: 'Only a trial' });
  await save(page);
  await press(page, /^Basil/);
  await press(page, 'Leave');
  await expect(shown(page, 'No tasks today')).toBeVisible();
  await press(page, 'Search');
  await page.getByRole('textbox', { name: 'Search' }).fill('trial');
  await expect(shown(page, 'Nothing matches.')).toBeVisible();
  await press(page, 'Back');

  await press(page, 'See a sample farm');
  await openTab(page, 'Plants');
  await expect(shown(page, 'Basil')).toBeVisible();
  await expect(shown(page, 'Only a trial')).toBeHidden();
  await page.goto('/');
  await expect(shown(page, 'See a sample farm')).toBeVisible();
});

test('one search reaches plants, animals, tags, notes and the encyclopedia', async ({ page }) => {
  await press(page, 'See a sample farm');
  await expect(shown(page, 'Water Tomato')).toBeVisible();
  await press(page, 'Search');
  const search = page.getByRole('textbox', { name: 'Search' });
  const found = {
    tomato: ['Greenhouse', 'Solanum lycopersicum'],
    CLÓVER: ['Clover'],
    '0412': ['Maple'],
  };
  for (const [query, texts] of Object.entries(found)) {
    await search.fill(query);
    for (const text of texts) await expect(shown(page, text).first()).toBeVisible();
  }
  await search.fill('a');
  await page.getByRole('button', { name: 'Show all' }).last().click();
  await expect(shown(page, 'Plants')).toBeHidden();
  await search.fill('truss');
  await press(page, /The first truss/);
  await expect(page.getByRole('textbox', { name: /^Note/ })).toHaveValue(
    'The first truss is turning red.',
  );
});
