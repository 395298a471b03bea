import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { readdirSync } from 'node:fs';
import { findCutText } from './cut-text';
import { test as withWeather } from './forecast-app';
import { settle, tour, touredPaths } from './tour';

/** Tall, so that a list draws all its rows. */
const HEIGHT = 1800;

/** A new app, with a frost in its forecast. */
const test = withWeather.extend({
  page: async ({ context, weather }, use) => {
    weather.met.forecast((hour) => hour === 17 && { tempC: -2 });
    const page = await context.newPage();
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await use(page);
    expect(errors).toEqual([]);
  },
});
test.use({ viewport: { width: 360, height: HEIGHT } });
test.describe.configure({ timeout: 400_000 });

/** Fails once, with the faults of all screens. */
async function expectNoFaults(page: Page, find: () => Promise<string[]>) {
  const faults: string[] = [];
  await tour(page, async (name) => {
    if ((await find()).length === 0) return;
    // A list may have been between two layouts.
    await settle(page, 500);
    faults.push(...(await find()).map((fault) => `${name}: ${fault}`));
  });
  expect(faults).toEqual([]);
}

test('the tour has a stop for every route', () => {
  const routes = readdirSync('src/app', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !/(^|\/)[_+]/.test(file))
    .map((file) => `/${file}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/');
  // A fixed name wins over [id], as in the router.
  const routeOf = (path: string) =>
    routes.find((it) => it === path) ??
    routes.find((it) => new RegExp(`^${it.replace('[id]', '[^/]+')}$`).test(path));
  const toured = touredPaths.map((path) => routeOf(path.replace(/\?.*/, '')));
  expect(new Set(toured)).toEqual(new Set(routes));
});

for (const locale of ['en-GB', 'es-ES', 'fr-FR', 'de-DE', 'pt-BR', 'it-IT', 'tr-TR', 'ar-EG']) {
  test.describe(locale, () => {
    test.use({ locale });
    test('no text is cut at 360 px', async ({ page }) => {
      await expectNoFaults(page, () => page.evaluate(findCutText, true));
      await expect(page.locator('html')).toHaveAttribute('lang', locale.slice(0, 2));
    });
  });
}

test.describe('German on the smallest phone', () => {
  test.use({ locale: 'de-DE', viewport: { width: 320, height: HEIGHT } });

  test('no text is cut at 320 px', ({ page }) =>
    expectNoFaults(page, () => page.evaluate(findCutText, false)));

  test('no text is cut at 200 %', async ({ page, context }) => {
    const browser = await context.newCDPSession(page);
    await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
    await expectNoFaults(page, () => page.evaluate(findCutText, false));
    await expect(page.getByText('FAO EcoCrop')).toHaveCSS('font-size', '32px');
  });
});

test('every screen has a title, and axe finds nothing in either theme', async ({ page }) => {
  async function violations(colorScheme: 'light' | 'dark') {
    await page.emulateMedia({ colorScheme });
    await settle(page, 50);
    const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
    // The themes differ in nothing but colour.
    if (colorScheme === 'dark') axe.withRules('color-contrast');
    return (await axe.analyze()).violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${colorScheme} ${id} ${html.slice(0, 200)}`),
    );
  }
  await expectNoFaults(page, async () => {
    const heading = await page.getByRole('main').locator('h1').allTextContents();
    const title = await page.title();
    return [
      ...heading.filter((it) => !title.startsWith(it)).map(() => `titled ${title}`),
      ...(await violations('dark')),
      ...(await violations('light')),
    ];
  });
});
