import { expect, type Page } from '@playwright/test';
import { startBackend } from '../support/backend';
import { startMetStandIn } from '../support/met-stand-in';
import { fill, openTab, press, test as base } from './app';

async function startWeather() {
  let now = Date.parse('2027-04-16T12:00:00Z');
  const met = await startMetStandIn(() => now);
  const backend = await startBackend(met, { now: () => now, webRoot: 'dist' });
  /** Moves the clocks of the page, the backend and the stand-in together. */
  const setTime = (page: Page, instant: string) =>
    page.clock.setSystemTime((now = Date.parse(instant)));
  return { met, backend, setTime };
}

/** Like the usual test, on a real backend of its own in front of a stand-in for MET Norway. */
export const test = base.extend<{ weather: Awaited<ReturnType<typeof startWeather>> }>({
  weather: async ({}, use) => {
    const weather = await startWeather();
    await use(weather);
    await Promise.all([weather.backend.close(), weather.met.close()]);
  },
  baseURL: ({ weather }, use) => use(weather.backend.url),
});

/** Ends on Today. */
export async function setLocation(page: Page, lat = '52.52', lon = '13.405') {
  await openTab(page, 'More');
  await press(page, /^Settings/);
  await fill(page, { Latitude: lat, Longitude: lon });
  await expect(page.getByRole('button', { name: 'Remove location' })).toBeVisible();
  await press(page, 'Back');
  await openTab(page, 'Today');
}

export const returnToForeground = (page: Page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
