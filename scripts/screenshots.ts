// Photographs a running app for the README: scripts/run scripts/screenshots.ts URL FOLDER [dark]
import { chromium } from '@playwright/test';
import { fill, onboard, openTab, pick, press, save, setDay } from '../tests/browser/app';
import { findChromium } from './chromium';

async function main([baseURL, folder, theme]: string[]) {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({
    baseURL,
    locale: 'en-GB',
    viewport: { width: 390, height: 844 },
    colorScheme: theme === 'dark' ? 'dark' : 'light',
  });
  const shoot = async (name: string) => {
    await page.waitForTimeout(400);
    await page.screenshot({ path: `${folder}/${name}.png` });
  };
  await setDay(page, '2027-04-16');
  await onboard(page);
  for (const [day, Quantity] of ['24', '26', '25', '29', '31', '28', '30'].entries()) {
    await press(page, 'Milk');
    await fill(page, { Quantity, Date: `2027-04-${10 + day}` });
    await save(page);
  }
  await openTab(page, 'Plants');
  for (const [index, Name] of ['Tomatoes', 'Basil', 'Peppers', 'Radish'].entries()) {
    await press(page, 'Add plant');
    await fill(page, {
      Name,
      Location: 'Greenhouse',
      'Watering interval in days': String(index + 2),
      'Planted date': '2027-04-13',
      'Expected harvest date': `2027-06-1${index}`,
    });
    await save(page);
  }
  await shoot('plants');
  await openTab(page, 'Production');
  await pick(page, 'Charts');
  await shoot('production');
  await openTab(page, 'Today');
  await shoot('today');
  await press(page, /Waxing moon/);
  await shoot('moon');
  await browser.close();
}

void main(process.argv.slice(2));
