import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { version } from '../package.json';
import { startMetStandIn } from '../tests/support/met-stand-in';

let met;
beforeAll(async () => (met = await startMetStandIn()));
afterAll(() => met.close());

const start = (args, env = {}) =>
  spawn(process.execPath, ['scripts/run', 'server/main.ts', '--weather-only', ...args], {
    env: { WEATHER_UPSTREAM_URL: met.url, ...env },
  });

async function run(...args) {
  const child = start(args);
  const [out, error, [code]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { out, error, code };
}

test('--help and --version', async () => {
  expect((await run('--help')).out).toMatch(/--port.*--host.*WEATHER_CONTACT/s);
  expect(await run('--version')).toEqual({ out: `${version}\n`, error: '', code: 0 });
});

test('says what is wrong with a port or an option', async () => {
  const { port } = new URL(met.url);
  expect(await run('--port', port)).toEqual({
    out: '',
    error: `farm-garden: Port ${port} on 127.0.0.1 is already in use. Stop what uses it, or choose another with --port.\n`,
    code: 1,
  });
  expect((await run('--port', 'eighty')).error).toContain('not "eighty"');
  expect(await run('--colour')).toMatchObject({ code: 2, error: expect.stringMatching(/--help/) });
});

test('takes its settings from the environment', async () => {
  const child = start([], { PORT: '0', WEATHER_CONTACT: 'tests@example.org' });
  try {
    const [url] = String(await once(child.stdout, 'data')).match(/http:\/\/127\.0\.0\.1:\d+/);
    expect((await fetch(`${url}/weather?lat=0&lon=0`)).status).toBe(200);
    expect(met.requests).toHaveLength(1);
  } finally {
    child.kill();
  }
});
