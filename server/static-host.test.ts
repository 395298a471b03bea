import { mkdirSync, mkdtempSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { staticHost } from './static-host';

const folder = mkdtempSync(`${tmpdir()}/farm-garden-host-`);
const BUNDLE = `/entry-${'a1'.repeat(16)}.js`;
mkdirSync(`${folder}/dist`);
for (const name of ['/index.html', '/sw.js', '/sqlite.wasm', BUNDLE, '/../private.txt'])
  writeFileSync(`${folder}/dist${name}`, `This is ${name}`);
symlinkSync(`${folder}/private.txt`, `${folder}/dist/link.txt`);
afterAll(() => rmSync(folder, { recursive: true }));

const host = staticHost(`${folder}/dist`);
const get = (path, headers = {}) => host.request(path, { headers });

test('a screen of the app is the page, under a content security policy', async () => {
  const response = await get('/plants/new?note=a.b');
  expect(await response.text()).toBe('This is /index.html');
  expect(response.headers.get('Content-Security-Policy')).toContain("default-src 'none'");
});

test.each(['/../private.txt', '/..%2fprivate.txt', '/link.txt', '/package.json', '/gone.js'])(
  '%s is not one of its files',
  async (path) => expect((await get(path)).status).toBe(404),
);

test('only a file that is named by its content is kept without asking again', async () => {
  expect((await get(BUNDLE)).headers.get('Cache-Control')).toContain('immutable');
  const { headers } = await get('/sw.js');
  expect(headers.get('Cache-Control')).toBe('no-cache');
  expect((await get('/sw.js', { 'If-None-Match': headers.get('ETag') })).status).toBe(304);
});

test.each([
  ['gzip, deflate, br', 'br', brotliDecompressSync],
  ['gzip, br;q=0', 'gzip', gunzipSync],
  ['identity', null, Buffer.from],
])('compresses for Accept-Encoding: %s', async (accepted, encoding, unpack) => {
  const response = await get('/sqlite.wasm', { 'Accept-Encoding': accepted });
  expect(response.headers.get('Content-Encoding')).toBe(encoding);
  expect(response.headers.get('Content-Type')).toBe('application/wasm');
  expect(String(unpack(await response.arrayBuffer()))).toBe('This is /sqlite.wasm');
});

test('a missing build is named', () => {
  expect(() => staticHost(folder)).toThrow('npm run build');
});
