import { expect, type Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { fill, openTab, pick, press, save, shown, skipOnboarding } from './app';
import { expectNotificationAt, test } from './notifications';

test.use({ serviceWorkers: 'allow' });

/** The catalog's own wording, so that a better translation breaks no test. */
function translated(language: string, english: string): string {
  const catalog = readFileSync(`src/i18n/locales/${language}.po`, 'utf8');
  const [, words = ''] =
    /^"(.+)"/.exec(catalog.split(`\nmsgid "${english}"\nmsgstr `)[1] ?? '') ?? [];
  expect(words).not.toMatch(new RegExp(`^(${english})?$`));
  return words;
}

async function chooseLanguage(page: Page, name: string) {
  await page.getByRole('tab').last().click();
  await page.getByRole('main').getByRole('button').last().click();
  await pick(page, name);
}

const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

test('acceptance 10: Language', async ({ page }) => {
  const es = (english: string) => translated('es', english);
  await press(page, 'Add plant');
  await fill(page, { Name: 'Basil', 'Watering interval in days': '2' });
  await save(page);
  await openTab(page, 'More');
  await press(page, 'Encyclopedia');
  await page.getByRole('textbox').fill('Daucus');
  await press(page, /^Carrot/);
  const english = await page
    .getByRole('main')
    .getByText(/\w.{60,}/)
    .allTextContents();
  expect(english.length).toBeGreaterThan(2);
  await press(page, 'Back');
  await press(page, 'Back');

  await chooseLanguage(page, 'Español');
  await expect(heading(page, es('Settings'))).toBeVisible();
  const reminder = es('Water {name}').replace('{name}', 'Basil');
  await press(page, es('Scheduled reminders'));
  await expect(page.getByRole('main')).toContainText(reminder);
  await expect(page.getByRole('main')).toContainText('domingo, 18 de abril');
  await press(page, es('Back'));
  await press(page, es('Back'));

  await expect(page.getByRole('tab')).toHaveText(
    ['Today', 'Plants', 'Animals', 'Production', 'More'].map(es),
  );
  await press(page, es('Encyclopedia'));
  await page.getByRole('textbox').fill('Daucus');
  await press(page, /^Zanahoria/);
  await expect(heading(page, 'Zanahoria')).toBeVisible();
  await expect(heading(page, es('Care'))).toBeVisible();
  for (const paragraph of english) await expect(shown(page, paragraph)).toBeHidden();

  await expectNotificationAt(page, '2027-04-18T07:00Z', reminder);
});

test('any language can be chosen offline, with its encyclopedia', async ({ page, context }) => {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);
  await page.reload();
  await chooseLanguage(page, 'Türkçe');
  await expect(heading(page, translated('tr', 'Settings'))).toBeVisible();
  await page.goto('/encyclopedia?q=Daucus');
  await expect(shown(page, 'Havuç')).toBeVisible();
});

test.describe('case 22: direction follows the app', () => {
  async function expectDirection(page: Page, dir: 'ltr' | 'rtl') {
    await expect(page.locator('html')).toHaveAttribute('dir', dir);
    const back = page.getByRole('main').getByRole('button').first();
    const isAtRight = async (it: typeof back) => ((await it.boundingBox())?.x ?? NaN) > 195;
    await expect.poll(() => isAtRight(back)).toBe(dir === 'rtl');
    await expect(back.locator('path[transform]')).toHaveCount(dir === 'rtl' ? 1 : 0);
    await back.click();
    await expect.poll(() => isAtRight(page.getByRole('tab').first())).toBe(dir === 'rtl');
  }

  test('Arabic on an English device', async ({ page }) => {
    await chooseLanguage(page, 'العربية');
    await expect(heading(page, translated('ar', 'Settings'))).toBeVisible();
    await expectDirection(page, 'rtl');
  });

  test('English on an Arabic device, also after a restart', async ({ browser }) => {
    const page = await browser.newPage({ locale: 'ar-EG' });
    await page.goto('/');
    await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
    await skipOnboarding(page);
    await chooseLanguage(page, 'English');
    await expect(heading(page, 'Settings')).toBeVisible();
    await page.reload();
    await expect(heading(page, 'Settings')).toBeVisible();
    await expectDirection(page, 'ltr');
    await page.close();
  });
});
