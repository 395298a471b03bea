import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { expect, test } from '@playwright/test';
import { startBackend } from '../support/backend';
import { startMetStandIn } from '../support/met-stand-in';
import { fill, onboard, openTab, press, save, shown, skipOnboarding } from './app';
import { setLocation } from './forecast-app';

test.use({ serviceWorkers: 'allow' });

test('a server without a contact makes the app say how to turn weather on', async ({ page }) => {
  await onboard(page);
  await setLocation(page);
  await expect(shown(page, /start the server with WEATHER_CONTACT/)).toBeVisible();
});

test('over plain HTTP from another machine, the app says what to do', async ({
  playwright,
  launchOptions,
  baseURL,
}) => {
  // To the browser a name other than localhost is another machine, though it leads to this one.
  const args = ['--host-resolver-rules=MAP farm.test 127.0.0.1', '--no-proxy-server'];
  const browser = await playwright.chromium.launch({ ...launchOptions, args });
  const page = await browser.newPage();
  await page.goto(baseURL.replace('127.0.0.1', 'farm.test'));
  await expect(shown(page, /Open the app at localhost .* behind https/)).toBeVisible();
  await browser.close();
});

/** The build as a later release would be: another page, and every script under another name. */
function nextRelease(folder) {
  cpSync('dist', folder, { recursive: true });
  const names = readdirSync(folder, { recursive: true }).filter((it) => /\.(js|html)$/.test(it));
  const hashes = names.flatMap((it) => it.match(/(?<=-)[0-9a-f]{32}(?=\.js$)/) ?? []);
  const pattern = new RegExp(hashes.join('|'), 'g');
  const renew = (text) => text.replace(pattern, (hash) => [...hash].reverse().join(''));
  for (const name of names) {
    const text = renew(readFileSync(`${folder}/${name}`, 'utf8'))
      .replace('<body', '<body data-release="next"')
      .replace(/(url:"index\.html",revision:")/, '$1next');
    rmSync(`${folder}/${name}`);
    writeFileSync(`${folder}/${renew(name)}`, text);
  }
}

test('a new release leaves an open page whole, and takes over once it is closed', async ({
  context,
}) => {
  const folder = mkdtempSync(`${tmpdir()}/farm-garden-release-`);
  nextRelease(folder);
  const met = await startMetStandIn();
  let server = await startBackend(met, { webRoot: 'dist' });
  const { url } = server;
  try {
    const page = await context.newPage();
    await page.goto(url);
    await skipOnboarding(page);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await press(page, 'Add plant');
    await fill(page, { Name: 'Basil' });

    await server.close();
    server = await startBackend(met, { webRoot: folder, port: Number(new URL(url).port) });
    const hasWaitingWorker = () =>
      page.evaluate(async () =>
        Boolean((await (await navigator.serviceWorker.ready).update()).waiting),
      );
    await expect.poll(hasWaitingWorker, { timeout: 30_000 }).toBe(true);

    // What this page has not loaded yet is gone from the server.
    await save(page);
    await openTab(page, 'More');
    await press(page, /^Encyclopedia/);
    await expect(shown(page, 'Asparagus')).toBeVisible();
    await page.close();

    await expect(async () => {
      const next = await context.newPage();
      try {
        await next.goto(`${url}/plants`);
        expect(await next.getAttribute('body', 'data-release')).toBe('next');
        await expect(shown(next, 'Basil')).toBeVisible();
      } finally {
        await next.close();
      }
    }).toPass();
  } finally {
    await Promise.all([server.close(), met.close()]);
    rmSync(folder, { recursive: true });
  }
});
