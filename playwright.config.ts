import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/chromium';

const PORT = process.env.TEST_PORT ?? '8199';
const baseURL = `http://127.0.0.1:${PORT}`;

export default defineConfig({
  testDir: 'tests/browser',
  fullyParallel: true,
  reporter: 'list',
  // These only end a wait that is in vain: building a database takes seconds on a busy machine.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL,
    locale: 'en-GB',
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    // Storing the whole app anew for each test is slow, so only those that need it allow it.
    serviceWorkers: 'block',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: 'npm start',
    url: baseURL,
    // Without a contact the backend calls nobody, whatever the shell has set.
    env: { PORT, HOST: '127.0.0.1', WEATHER_CONTACT: '' },
    timeout: 600_000,
  },
});
