import { expect } from '@playwright/test';
import { fill, openTab, pick, press, save, setDay, shown, test } from './app';

async function addDoe(page, name, mother?) {
  await press(page, 'Add animal');
  await fill(page, { Name: name });
  await pick(page, 'Goat');
  await pick(page, 'Female');
  if (mother) await chooseMother(page, mother);
  await save(page);
}

async function chooseMother(page, name) {
  await press(page, 'More details');
  await press(page, 'Mother: None');
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

test('acceptance 1: Fresh install', async ({ page }) => {
  for (const tab of ['Plants', 'Animals', 'Production']) {
    await openTab(page, tab);
    await expect(
      shown(page, new RegExp(`^No ${tab === 'Production' ? 'entries' : tab.toLowerCase()} yet`)),
    ).toBeVisible();
  }
});

test('acceptance 4: Pedigree', async ({ page }) => {
  await openTab(page, 'Animals');
  await addDoe(page, 'Alma');
  await addDoe(page, 'Berta', 'Alma');
  await press(page, /^Alma/);
  await press(page, 'Edit');
  await chooseMother(page, 'Berta');
  await press(page, 'Save');
  await expect(shown(page, 'This would make an animal its own ancestor.')).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Discard changes');
  await pick(page, 'Family');
  await expect(page.getByRole('button', { name: 'Mother: Unknown' })).toBeVisible();
});

test('acceptance 5: Offspring', async ({ page }) => {
  await openTab(page, 'Animals');
  await addDoe(page, 'Alma');
  await addDoe(page, 'Berta', 'Alma');
  await addDoe(page, 'Cora', 'Alma');
  await press(page, /^Alma/);
  await pick(page, 'Family');
  await expect(shown(page, 'Berta')).toBeVisible();
  await expect(shown(page, 'Cora')).toBeVisible();
  await press(page, /^Berta/);
  await pick(page, 'Family');
  await expect(page.getByRole('button', { name: 'Mother: Alma' })).toBeVisible();
});

test('acceptance 6: Moon phase', async ({ page }) => {
  await setDay(page, '2000-01-06');
  await page.goto('/moon');
  await expect(page.getByTestId('moon-day-2000-01-06')).toHaveAccessibleName(
    '6 Jan 2000 · New moon · Rest',
  );
  await expect(shown(page, 'Let the garden rest')).toBeVisible();
});

test('acceptance 7: Production chart', async ({ page }) => {
  const days = Object.entries({ 14: '10', 15: '12', 16: '8' });
  for (const [day, Quantity] of days) {
    await press(page, 'Milk');
    await fill(page, { Quantity, Date: `2027-04-${day}` });
    await save(page);
  }
  await openTab(page, 'Production');
  await pick(page, 'Charts');
  await expect(page.getByTestId('chart-total')).toHaveText('30 L');
  for (const [day, litres] of days)
    await expect(page.getByRole('img', { name: `${day} Apr · ${litres} L` })).toBeVisible();
});
