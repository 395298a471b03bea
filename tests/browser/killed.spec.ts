import { readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import Papa from 'papaparse';
import { onboard, press } from './app';

const KILLS = 20;
/** Writes into the doomed save: from the journal's first page to well into the database's own. */
const writesBeforeKill = (round) => 1 + round * 4;

/**
 * Runs in SQLite's worker. After `count` more writes to its files it says so and stands still, so
 * that the kill falls within a transaction and not between two.
 */
function stallAfterWrites(count) {
  const { prototype } = FileSystemSyncAccessHandle;
  const { write } = prototype;
  prototype.write = function (...args) {
    if (count-- === 0) for (console.log('stalled'); ;);
    return write.apply(this, args);
  };
}

test('killing the browser in mid-write loses no confirmed save', async ({
  playwright,
  launchOptions,
  baseURL,
}, info) => {
  test.setTimeout(300_000);
  async function launch() {
    const context = await playwright.chromium.launchPersistentContext(info.outputPath('profile'), {
      ...launchOptions,
      baseURL,
      serviceWorkers: 'block',
    });
    return { context, page: context.pages()[0] };
  }
  async function kill(context) {
    const session = await context.browser().newBrowserCDPSession();
    const { processInfo } = await session.send('SystemInfo.getProcessInfo');
    const closed = context.waitForEvent('close');
    // Playwright starts the browser as the leader of a process group of its own.
    process.kill(-processInfo.find((it) => it.type === 'browser').id, 'SIGKILL');
    await closed;
  }

  const confirmed = [];
  let quantity = 0;
  for (let round = 0; round < KILLS; round++) {
    const { context, page } = await launch();
    await (round === 0 ? onboard(page) : page.goto('/'));
    const stalled = page
      .waitForEvent('console', (it) => it.text() === 'stalled')
      .then(() => 'stalled');
    for (let saves = 0; ; saves++) {
      await press(page, 'Eggs');
      await page.getByLabel('Quantity').fill(String(++quantity));
      if (saves === 1) await page.workers()[0].evaluate(stallAfterWrites, writesBeforeKill(round));
      await press(page, 'Save');
      const saved = page
        .getByLabel('Quantity')
        .waitFor({ state: 'hidden' })
        .then(() => 'saved', String);
      const outcome = await Promise.race([stalled, saved]);
      if (outcome === 'stalled') break;
      expect(outcome).toBe('saved');
      confirmed.push(String(quantity));
    }
    await kill(context);
  }

  const { context, page } = await launch();
  await page.goto('/production');
  const download = page.waitForEvent('download');
  await press(page, 'Export CSV');
  const text = readFileSync(await (await download).path(), 'utf8');
  const stored = Papa.parse(text, { header: true, skipEmptyLines: true }).data.map(
    (it) => it.quantity,
  );
  expect(stored).toEqual(expect.arrayContaining(confirmed));
  expect(confirmed.length).toBeGreaterThanOrEqual(KILLS);
  expect(new Set(stored).size).toBe(stored.length);
  await context.close();
});
