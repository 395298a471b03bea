import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { get } from 'node:https';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { startBackend } from '../tests/support/backend';
import { startMetStandIn } from '../tests/support/met-stand-in';

const running = [];
afterAll(() => Promise.all(running.map((it) => it.close())));

const whereInstalled = spawnSync('nginx', ['-v']).error ? test.skip : test;

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** The shipped configuration, with only its addresses and folders replaced. */
async function startNginx(folder, copies) {
  const port = await freePort();
  const certificate = `req -x509 -newkey rsa:2048 -nodes -keyout privkey.pem -out fullchain.pem -subj /CN=test -addext subjectAltName=IP:127.0.0.1`;
  execFileSync('openssl', certificate.split(' '), { cwd: folder, stdio: 'ignore' });
  const site = readFileSync(`${__dirname}/nginx.conf`, 'utf8')
    .replace('listen 443', `listen 127.0.0.1:${port}`)
    .replace(/127.0.0.1:808([12]);/g, (_, n) => `${new URL(copies[n - 1].url).host};`)
    .replaceAll(/\/var\/(cache|log)\/nginx|\/etc\/ssl\/farm-garden/g, folder);
  const scratch = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi']
    .map((name) => `${name}_temp_path ${folder}/${name};`)
    .join('');
  const whole = `daemon off; pid ${folder}/pid; events {} http { ${scratch}\n${site} }`;
  writeFileSync(`${folder}/nginx.conf`, whole);
  const child = spawn('nginx', ['-c', `${folder}/nginx.conf`, '-e', `${folder}/error.log`]);
  const [exited, complaint] = [once(child, 'exit'), text(child.stderr)];

  const ca = readFileSync(`${folder}/fullchain.pem`);
  async function ask(path) {
    const [response] = await once(get({ host: '127.0.0.1', port, path, ca }), 'response');
    const { statusCode: status, headers } = response;
    return { status, cache: headers['x-cache'], body: await text(response) };
  }
  while (!(await ask('/health').catch(() => sleep(50))))
    if (child.exitCode !== null) throw new Error(await complaint);
  return { ask, close: () => (child.kill(), exited) };
}

whereInstalled(
  'two copies behind nginx share a cache, cover for each other and log no place',
  async () => {
    const folder = mkdtempSync(`${tmpdir()}/farm-garden-nginx-`);
    chmodSync(folder, 0o755);
    const mets = [await startMetStandIn(), await startMetStandIn()];
    const copies = await Promise.all(mets.map((met) => startBackend(met)));
    running.push(...mets, ...copies);
    const asked = () => mets.flatMap((met) => met.requests.map((it) => String(it.query)));
    const { ask, close } = await startNginx(folder, copies);
    const statusesAt = async (lon) => {
      const places = Array.from({ length: 24 }, (_, lat) => `/weather?lat=${lat}.4321&lon=${lon}`);
      return new Set((await Promise.all(places.map(ask))).map((it) => it.status));
    };
    try {
      await Promise.all(Array.from({ length: 50 }, () => ask('/weather?lat=59.9139&lon=-10.7562')));
      const neighbour = await ask('/weather?lat=59.9101&lon=-10.7599');
      expect(neighbour).toMatchObject({ status: 200, cache: 'HIT' });
      expect(asked()).toEqual(['lat=59.91&lon=-10.76']);
      expect((await ask('/weather?lat=91&lon=0')).status).toBe(400);

      // nginx reads the first `lat` in any case, and the backend only the one in lower case.
      await ask('/weather?LAT=5&lat=6&lon=0');
      expect(asked()).toContain('lat=5&lon=0');

      expect(await statusesAt(1)).toEqual(new Set([200]));
      expect(mets.map((met) => met.requests.length > 2)).toEqual([true, true]);
      await running.pop().close();
      expect(await statusesAt(2)).toEqual(new Set([200]));

      const logs = ['farm-garden.log', 'error.log'].map((it) => readFileSync(`${folder}/${it}`));
      expect(logs.join()).toContain('GET /weather 200 HIT');
      expect(logs.join()).not.toMatch(/lat=|59\.91|\.43/);
    } finally {
      await close();
      rmSync(folder, { recursive: true });
    }
  },
);
