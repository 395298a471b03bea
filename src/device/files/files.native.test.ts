import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { files } from '.';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('../../../tests/support/node-file-system'));

const chunks = [new Uint8Array([1, 2]), new Uint8Array([3, 4])];
const cachedFiles = () =>
  readdirSync(Paths.cache.uri, { recursive: true }).filter((it) => it.includes('.'));

let root;
beforeEach(() => {
  root = mkdtempSync(join(tmpdir(), 'files-'));
  for (const name of ['cache', 'document']) {
    Paths[name] = new Directory(root, name);
    Paths[name].create();
  }
});
afterEach(() => rmSync(root, { recursive: true }));

test('a shared file is whole when the dialog opens, and leaves the cache on request', async () => {
  await files.share('a.zip', chunks);
  expect([...readFileSync(shareAsync.mock.lastCall[0])]).toEqual([1, 2, 3, 4]);
  await files.clearExports();
  expect(cachedFiles()).toEqual([]);
});

test('a kept file is there whole or not at all', async () => {
  await files.kept.write('a.zip', chunks);
  async function* failing() {
    yield chunks[0];
    throw new Error('ENOSPC');
  }
  await expect(files.kept.write('b.zip', failing())).rejects.toThrow('ENOSPC');
  expect(await files.kept.list()).toEqual(['a.zip']);
  expect(cachedFiles()).toEqual([]);
  expect([...(await (await files.kept.open('a.zip')).read(1, 3))]).toEqual([2, 3]);
});

test('a picked file is read in pieces, and cancelling gives none', async () => {
  const uri = join(root, 'copy');
  writeFileSync(uri, 'abcd');
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ name: 'eggs.csv', uri }] });
  const file = await files.pick();
  expect(file).toMatchObject({ name: 'eggs.csv', size: 4 });
  expect(Buffer.from(await file.read(2, 99)).toString()).toBe('cd');
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await files.pick()).toBeNull();
});
