// Photographs the sample farm for the README: `npm run screenshots`, after a build.
import { chromium } from '@playwright/test';
import { fill, openTab, pick, press, setDay, skipOnboarding } from '../tests/browser/app';
import { startBackend } from '../tests/support/backend';
import { startMetStandIn } from '../tests/support/met-stand-in';
import { findChromium } from './chromium';

const TODAY = '2027-04-16';
const now = () => Date.parse(`${TODAY}T12:00:00Z`);

async function main() {
  const met = await startMetStandIn(now);
  met.forecast((hour) => ({ tempC: Math.round(6 + 8 * Math.cos(((hour - 3) / 12) * Math.PI)) }));
  const backend = await startBackend(met, { now, webRoot: 'dist' });
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({
    baseURL: backend.url,
    locale: 'en-GB',
    timezoneId: 'UTC',
    viewport: { width: 390, height: 844 },
  });
  async function shoot(name: string) {
    await page.waitForTimeout(800);
    await page.screenshot({ path: `docs/screens/${name}.png` });
  }

  await setDay(page, TODAY);
  await page.goto('/');
  await fill(page, { Latitude: '52.2', Longitude: '-1.5' });
  await skipOnboarding(page);
  await page.getByTestId('weather-strip').waitFor();
  await page.getByTestId('open-sample').click();
  await page.getByRole('banner').waitFor();
  await shoot('today');
  await press(page, /Waxing moon/);
  await shoot('moon');
  await press(page, 'Back');
  await openTab(page, 'Plants');
  await shoot('plants');
  await openTab(page, 'Production');
  await pick(page, 'Charts');
  await pick(page, 'Milk');
  await shoot('production');
  await openTab(page, 'Animals');
  await press(page, /^Clover/);
  await pick(page, 'Family');
  await shoot('animal');
  await Promise.all([browser.close(), backend.close(), met.close()]);
}

void main();
