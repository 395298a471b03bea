import { expect, type Locator, type Page } from '@playwright/test';
import { shown, test } from './app';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

/** Tabs to a control. Every control on the way must be in sight and show its focus. */
async function tabTo(page: Page, target: Locator) {
  await target.waitFor();
  for (let tabs = 0; tabs < 80; tabs++) {
    if (await target.evaluate((it) => it === document.activeElement)) return;
    await page.keyboard.press('Tab');
    const fault = await page.evaluate(() => {
      const focused = document.activeElement;
      // A date field hands its focus to the browser's own calendar button.
      if (!focused?.matches(':focus') || focused === document.body) return null;
      const isSeen = getComputedStyle(focused).outlineStyle === 'solid';
      return isSeen && !focused.closest('[aria-hidden=true]') ? null : focused.outerHTML;
    });
    expect(fault).toBeNull();
  }
  throw new Error(`Tab never reached ${target}`);
}

async function use(page: Page, target: Locator, key = 'Enter') {
  await tabTo(page, target);
  await page.keyboard.press(key);
}

test('an animal is added and deleted by keyboard alone', async ({ page }) => {
  await use(page, page.getByRole('tab', { name: 'Animals' }), 'Space');
  await use(page, button(page, 'Add animal'));
  await expect(page).toHaveTitle('New animal · Farm & Garden');
  await expect(page.getByLabel('Name')).toBeFocused();
  await page.keyboard.type('Clover');
  await use(page, page.getByRole('radio', { name: 'Goat' }), 'Space');
  await expect(page.getByRole('radio', { name: 'Goat' })).toBeChecked();

  await use(page, button(page, 'More details'));
  const picker = button(page, 'Mother: None');
  await use(page, picker);
  await expect(page.getByRole('dialog').locator(':focus')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(picker).toBeFocused();

  await use(page, page.getByLabel('Breed'));
  await use(page, button(page, /^Clover/));
  await expect(page).toHaveTitle('Clover · Farm & Garden');
  for (const answer of ['Cancel', 'Delete animal']) {
    await use(page, button(page, 'More actions'));
    await use(page, button(page, 'Delete'));
    const question = page.getByRole('dialog', { name: /^Deleting/ });
    await expect(question.locator(':focus')).toBeVisible();
    await use(page, question.getByRole('button', { name: answer }));
    if (answer === 'Cancel') await expect(button(page, 'More actions')).toBeFocused();
  }
  await expect(shown(page, /^No animals yet/)).toBeVisible();
  await expect(page).toHaveTitle('Animals · Farm & Garden');
});

test('a switch answers Space', async ({ page }) => {
  await use(page, page.getByRole('tab', { name: 'More' }));
  await use(page, button(page, 'Settings'));
  const weather = page.getByRole('switch', { name: 'Weather' });
  await use(page, weather, 'Space');
  await expect(weather).not.toBeChecked();
});
