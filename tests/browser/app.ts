import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';

export const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();
export const pick = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true }).click();
export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });
export const setDay = (page: Page, day: string) => page.clock.setSystemTime(`${day}T12:00:00Z`);

/** From here on, every tap bears the same time, however slow the machine is. */
export const tapInNoTime = (page: Page) =>
  page.evaluate(() => void Object.defineProperty(Event.prototype, 'timeStamp', { get: () => 1 }));

export const expectAccessible = async (page: Page) =>
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);

export async function fill(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values))
    await page.getByLabel(label, { exact: true }).fill(value);
}

export async function save(page: Page) {
  await press(page, 'Save');
  await expect(page.getByRole('button', { name: 'Save' })).toBeHidden();
}

export async function skipOnboarding(page: Page) {
  for (let step = 0; step < 2; step++) await page.getByTestId('onboarding-next').click();
}

export async function onboard(page: Page) {
  await page.goto('/');
  await skipOnboarding(page);
  await expect(shown(page, 'No tasks today')).toBeVisible();
}

/** An onboarded app on 2027-04-16. An uncaught error, or a blocked resource, fails the test. */
export const test = base.extend({
  timezoneId: 'UTC',
  page: async ({ page }, use) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    page.on('console', (line) => {
      if (/Content Security Policy/i.test(line.text())) errors.push(new Error(line.text()));
    });
    await setDay(page, '2027-04-16');
    await onboard(page);
    await use(page);
    expect(errors).toEqual([]);
  },
});
