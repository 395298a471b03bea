import { expect, type Page } from '@playwright/test';
import { test as base } from './app';

type Spied = typeof window & { notified: (Notification & { isClosed?: boolean })[] };

/** Like the usual test, with the permission given. Chromium's own notifications are recorded. */
export const test = base.extend({
  permissions: ['notifications'],
  context: async ({ context }, use) => {
    await context.addInitScript(() => {
      const notified: Spied['notified'] = ((window as Spied).notified = []);
      window.Notification = class extends Notification {
        isClosed = false;
        constructor(title: string, options?: NotificationOptions) {
          super(title, options);
          notified.push(this);
        }
        close() {
          this.isClosed = true;
          super.close();
        }
      };
    });
    await use(context);
  },
});

/** The titles of those shown since the page loaded, and not closed by the app. */
export const notified = (page: Page) =>
  page.evaluate(() =>
    (window as Spied).notified.filter((it) => !it.isClosed).map((it) => it.title),
  );

export const tapNotification = (page: Page) =>
  page.evaluate(() => (window as Spied).notified.at(-1)?.dispatchEvent(new Event('click')));

/** The page's clock runs on, so a longer wait would let a late notification pass. */
const LATEST_MS = 5000;

/** Lets the time come with the app open, and waits for the one notification that it brings. */
export async function expectNotificationAt(page: Page, instant: string, title: string) {
  await page.clock.setSystemTime(new Date(Date.parse(instant) - 60_000));
  await page.clock.fastForward(30_000);
  expect(await notified(page)).not.toContain(title);
  await page.clock.fastForward(31_000);
  await expect
    .poll(async () => (await notified(page)).filter((it) => it === title), { timeout: LATEST_MS })
    .toEqual([title]);
}
