import { readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import Database from 'better-sqlite3';
import Papa from 'papaparse';
import { onboard, press } from './app';

const KILLS = 20;

/**
 * Runs in SQLite's worker. After `count` more writes to one of its files it says so and stands
 * still, so that the kill finds that file half written.
 */
function stallAfterWrites({ count, inJournal }) {
  const { prototype } = FileSystemSyncAccessHandle;
  const { write } = prototype;
  prototype.write = function (...args) {
    const path = new Uint8Array(512);
    this.read(path, { at: 0 });
    const isJournal = new TextDecoder().decode(path).includes('-journal');
    if (isJournal === inJournal && count-- === 0) for (console.log('stalled'); ;);
    return write.apply(this, args);
  };
}

/** Runs in a page. Each file of the browser's SQLite starts with a header that holds its name. */
async function readDatabaseFile() {
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  for await (const handle of folder.values()) {
    const file = await handle.getFile();
    if (!(await file.slice(0, 512).text()).includes('farm.db\0')) continue;
    const bytes = new Uint8Array(await file.slice(4096).arrayBuffer());
    return btoa(Array.from(bytes, (it) => String.fromCharCode(it)).join(''));
  }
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
    async function saveOne(armsStall) {
      await press(page, 'Eggs');
      await page.getByLabel('Quantity').fill(String(++quantity));
      if (armsStall)
        await page.workers()[0].evaluate(stallAfterWrites, {
          count: 1 + Math.floor(round / 2),
          inJournal: round % 2 === 0,
        });
      await press(page, 'Save');
      await page.getByLabel('Quantity').waitFor({ state: 'hidden' });
      return 'saved';
    }
    // The write that stalls can also be one that the app makes by itself, between two saves.
    for (let saves = 0; ; saves++) {
      const outcome = await Promise.race([stalled, saveOne(saves === 1).catch(String)]);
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
  await page.goto('/manifest.json');
  const database = new Database(Buffer.from(await page.evaluate(readDatabaseFile), 'base64'));
  expect(database.pragma('integrity_check', { simple: true })).toBe('ok');
  await context.close();
});
