import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { MANIFEST_NAME } from '@/core/backup/format';
import { csvNameOf } from '@/core/export/columns';
import { isDiskFull } from '@/core/failures';
import { kindNames } from '@/core/records/registry';
import { fileOfBytes } from '@/core/source-file';
import { lacksBackupSince, readLastBackup } from '@/store/backup/state';
import { runAll } from '@/store/connection';
import { backupBytes, recordsOf } from '../../../tests/support/backups';
import { dumpDatabase, failAtEachStatement } from '../../../tests/support/failures';
import { openFarm } from '../../../tests/support/farm';
import { farmOfEveryKind } from '../../../tests/support/every-kind';
import { applyWrites, randomWrites } from '../../../tests/support/random-farm';
import { eraseEverything } from '../erase';
import { exportAll } from '../export';
import { Cancelled, startJob } from '../job';
import { addPhoto, releasePhoto } from '../photos';
import { savePlant } from '../plants/actions';
import { saveRecord, saveSettings } from '../records';
import { listSafetyCopies } from '../safety-copies';
import { backUp, checkBackup, restore } from '.';

const restoreBytes = async (engine, bytes, job?) =>
  restore(engine, await checkBackup(fileOfBytes('backup.zip', bytes)), job);

async function farmWith(name, jpeg = [1, 2, 3]) {
  const engine = await openFarm();
  const photo = await addPhoto(engine, new Uint8Array(jpeg));
  await savePlant(engine, { name, plantedOn: '2027-04-01', waterEveryDays: 2, photo });
  releasePhoto(photo);
  return engine;
}

const addEggs = (engine, count, note = null) =>
  engine.write((changes) =>
    changes.saveAll(
      'production',
      Array(count).fill({ type: 'eggs', date: '2027-04-01', quantity: 1, unit: 'count', note }),
    ),
  );

/** A backup with one of its JSON files changed, and its checksums right. */
function edited(bytes, name, change) {
  const files = unzipSync(bytes);
  const value = JSON.parse(strFromU8(files[name]));
  return zipSync({ ...files, [name]: strToU8(JSON.stringify(change(value) ?? value)) });
}

test('restore returns what was backed up, for any farm, text and number', async () => {
  const note = fc.string({ unit: 'binary', maxLength: 30 });
  const quantity = fc.double({ min: 1e-9, max: 100_000, noNaN: true });
  const entries = fc.array(fc.record({ note, quantity }), { minLength: 50, maxLength: 50 });
  await fc.assert(
    fc.asyncProperty(randomWrites, entries, async (writes, odd) => {
      const engine = await farmOfEveryKind();
      await applyWrites(engine, writes);
      const milk = { type: 'milk', unit: 'L', date: '2027-04-01' };
      await engine.write((changes) =>
        changes.saveAll(
          'production',
          odd.map((it) => ({ ...milk, ...it })),
        ),
      );
      await saveSettings(engine, { units: 'imperial', location: { lat: 0, lon: -10.75 } });
      const other = await farmWith('Replaced');
      await restoreBytes(other, await backupBytes(engine));
      expect(await recordsOf(other)).toEqual(await recordsOf(engine));
      expect(other.settings()).toEqual(engine.settings());
    }),
    { seed: 5, numRuns: 6 },
  );
});

test('no kind is missing from backup, export or erase', async () => {
  const engine = await farmOfEveryKind();
  const filledKinds = async (farm) => {
    const { tables } = await dumpDatabase(farm.device);
    return kindNames.filter((kind) => tables[kind].length > 0);
  };
  const other = await openFarm();
  await restoreBytes(other, await backupBytes(engine));
  expect(await filledKinds(other)).toEqual(kindNames);

  await exportAll(engine);
  const files = unzipSync([...engine.device.files.shared.values()].at(-1));
  for (const kind of kindNames) expect(strFromU8(files[csvNameOf(kind)])).toContain(`\n${kind}-0,`);

  await restoreBytes(engine, await backupBytes(other));
  await eraseEverything(engine);
  expect(await dumpDatabase(engine.device)).toEqual(await dumpDatabase((await openFarm()).device));
  expect(await engine.photos.list()).toEqual([]);
  expect(await listSafetyCopies(engine.device, 'farm')).toEqual([]);
  expect(engine.device.files.shared.size).toBe(0);
});

test('an erase that fails keeps the safety copies with the records', async () => {
  const engine = await farmOfEveryKind();
  await restoreBytes(engine, await backupBytes(engine));
  engine.device.sqlite.beforeStatement = (sql) => {
    if (/^drop table/i.test(sql)) throw new Error('injected failure');
  };
  await expect(eraseEverything(engine)).rejects.toThrow('injected failure');
  expect(await listSafetyCopies(engine.device, 'farm')).toHaveLength(1);
});

test('a table of several pages, the last of them full, comes back whole', async () => {
  const engine = await openFarm();
  await addEggs(engine, 4000);
  const other = await openFarm();
  await restoreBytes(other, await backupBytes(engine));
  expect((await recordsOf(other)).tables.production).toHaveLength(4000);
});

describe('case 18: a bad file is refused by its cause, and the records stay', () => {
  const PLANTS = 'records/plant/000001.json';
  const flipped = (bytes, at) => bytes.map((byte, index) => (index === at ? ~byte : byte));
  const without = (bytes, start) =>
    zipSync(
      Object.fromEntries(
        Object.entries(unzipSync(bytes)).filter(([name]) => !name.startsWith(start)),
      ),
    );
  const column = (bytes, name) =>
    JSON.parse(strFromU8(unzipSync(bytes)[MANIFEST_NAME]))
      .tables.find((it) => it.name === 'plant')
      .columns.indexOf(name);
  const withPlant = (name, value) => (bytes) =>
    edited(bytes, PLANTS, (rows) => void (rows[0][column(bytes, name)] = value));
  const withManifest = (change) => (bytes) => edited(bytes, MANIFEST_NAME, (it) => void change(it));

  test.each([
    ['half a file', (bytes) => bytes.subarray(0, bytes.length / 2), 'cut off'],
    ['all but a byte', (bytes) => bytes.subarray(0, -1), 'cut off'],
    ['an empty file', () => new Uint8Array(), 'cut off'],
    ['another app’s zip', () => zipSync({ 'data.json': strToU8('{}') }), 'not a Farm & Garden'],
    ['text', () => strToU8('name,tag\n'), 'not a Farm & Garden'],
    ['our export', () => zipSync({ 'plant.csv': strToU8('id') }), 'an export'],
    ['newer records', withManifest((it) => it.schemaVersion++), 'newer version'],
    [
      'a newer format',
      withManifest((it) => Object.assign(it, { formatVersion: 2, tables: 0 })),
      'newer version',
    ],
    ['a changed bit in a photo', (bytes) => flipped(bytes, bytes.indexOf('JPEG')), 'damaged'],
    ['a changed bit in a page', (bytes) => flipped(bytes, bytes.indexOf(PLANTS) + 40), 'damaged'],
    ['a missing page', (bytes) => without(bytes, PLANTS), 'damaged'],
    ['a missing photo', (bytes) => without(bytes, 'photos/'), 'damaged'],
    ['a missing table', withManifest((it) => it.tables.pop()), 'damaged'],
    ['SQL for a column', withManifest((it) => (it.tables[0].columns[0] = 'a); --')), 'damaged'],
    ['a date that is none', withPlant('plantedOn', '2027-02-30'), 'damaged'],
    ['a path for a photo', withPlant('photo', '../a.jpg'), 'damaged'],
    ['a link to nothing', withPlant('bedId', 'gone'), 'damaged'],
  ])('%s', async (_name, spoil, cause) => {
    const bytes = await backupBytes(await farmWith('Basil', [...strToU8('JPEG')]));
    const engine = await farmWith('Dill');
    const before = await recordsOf(engine);
    await expect(restoreBytes(engine, spoil(bytes))).rejects.toThrow(cause);
    expect(await recordsOf(engine)).toEqual(before);
    expect(await listSafetyCopies(engine.device, 'farm')).toEqual([]);
  });
});

test('a save that fails at any statement changes nothing', async () => {
  const engine = await openFarm();
  const plant = { name: 'Basil', plantedOn: '2027-04-01', location: 'Balcony', waterEveryDays: 2 };
  expect(await failAtEachStatement(engine.device, () => savePlant(engine, plant))).toBeGreaterThan(
    4,
  );
});

test('a restore that fails at any statement changes nothing', async () => {
  const source = await farmWith('Basil');
  const backup = await checkBackup(fileOfBytes('backup.zip', await backupBytes(source)));
  const engine = await farmWith('Dill');
  const [photo] = await engine.photos.list();
  const warnings = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const failures = await failAtEachStatement(engine.device, async () => {
    expect(await engine.photos.list()).toContain(photo);
    await restore(engine, backup);
  });
  warnings.mockRestore();
  expect(failures).toBeGreaterThan(50);
  expect((await recordsOf(engine)).tables).toEqual((await recordsOf(source)).tables);
}, 180_000);

test('a restore that is cancelled at any step changes nothing', async () => {
  const bytes = await backupBytes(await farmWith('Basil'));
  const engine = await farmWith('Dill');
  const before = await recordsOf(engine);
  let cancelled = 0;
  for (; ; cancelled++) {
    const control = new AbortController();
    const fractions = [];
    const job = startJob(control.signal, (it) => fractions.push(it) > cancelled && control.abort());
    const error = await restoreBytes(engine, bytes, job).catch((it) => it);
    expect(fractions).toEqual([...fractions].sort((a, b) => a - b - 1e-9 * Math.sign(a - b)));
    if (!error) break;
    expect(error).toBeInstanceOf(Cancelled);
    expect(await recordsOf(engine)).toEqual(before);
  }
  expect(cancelled).toBeGreaterThan(3);
});

test('a cancelled backup gives no file, does not count, and lets saves go on', async () => {
  const engine = await farmWith('Basil');
  await expect(backUp(engine, startJob(AbortSignal.abort()))).rejects.toBeInstanceOf(Cancelled);
  expect(engine.device.files.shared.size).toBe(0);
  expect(await readLastBackup(engine.db)).toBeNull();
  expect(await addEggs(engine, 1)).toHaveLength(1);
});

test('a save during a backup waits, so the file shows one moment', async () => {
  const engine = await farmWith('Basil');
  let saving;
  const bytes = await backupBytes(
    engine,
    startJob(undefined, () => (saving ??= addEggs(engine, 1))),
  );
  await saving;
  const { manifest } = await checkBackup(fileOfBytes('backup.zip', bytes));
  expect(manifest.tables.find((it) => it.name === 'production').rows).toBe(0);
});

test('a full disk is told apart, in a save and in a restore, and loses nothing', async () => {
  const large = await openFarm();
  await addEggs(large, 500, 'x'.repeat(2000));
  const engine = await farmWith('Dill');
  const before = await recordsOf(engine);
  await runAll(engine.db, ['pragma max_page_count = 1']);
  expect(isDiskFull(await addEggs(engine, 500, 'x'.repeat(2000)).catch((it) => it))).toBe(true);
  expect(isDiskFull(await restoreBytes(engine, await backupBytes(large)).catch((it) => it))).toBe(
    true,
  );
  expect(await recordsOf(engine)).toEqual(before);
});

test('nothing is restored unless the safety copy was stored', async () => {
  const bytes = await backupBytes(await farmWith('Basil'));
  const engine = await farmWith('Dill');
  const before = await recordsOf(engine);
  engine.device.files.kept.write = () => Promise.reject(new Error('ENOSPC'));
  await expect(restoreBytes(engine, bytes)).rejects.toThrow('ENOSPC');
  expect(await recordsOf(engine)).toEqual(before);
});

test('a safety copy brings back the records and photos, and outlasts those that a file holds', async () => {
  const bytes = await backupBytes(await farmWith('Basil', [7]));
  const engine = await farmWith('Dill');
  const before = await recordsOf(engine);
  for (let count = 0; count < 5; count++) await restoreBytes(engine, bytes);
  expect(Object.values((await recordsOf(engine)).photos)).toEqual([[7]]);

  const oldest = (await listSafetyCopies(engine.device, 'farm')).at(-1);
  const copy = await checkBackup(await engine.device.files.kept.open(oldest.name));
  await restore(engine, copy, undefined, 'safetyCopy');
  expect(await recordsOf(engine)).toEqual(before);
  expect((await listSafetyCopies(engine.device, 'farm')).map((it) => it.number)).toEqual([6, 5, 1]);
  expect(await lacksBackupSince(engine.db, engine.today())).toBe(true);
});

test('settings alone are worth a safety copy', async () => {
  const engine = await openFarm();
  await saveSettings(engine, { onboarded: true, units: 'imperial' });
  await restoreBytes(engine, await backupBytes(await farmWith('Basil')));
  const [{ name }] = await listSafetyCopies(engine.device, 'farm');
  await restore(engine, await checkBackup(await engine.device.files.kept.open(name)));
  expect(engine.settings().units).toBe('imperial');
});

test('changes without a backup are counted from the first, and only on a farm with records', async () => {
  const engine = await openFarm();
  await saveSettings(engine, { onboarded: true });
  expect(await lacksBackupSince(engine.db, '2027-04-16')).toBe(false);
  await saveRecord(engine, 'bed', { name: 'North' });
  expect(await lacksBackupSince(engine.db, '2027-04-16')).toBe(true);

  await backUp(engine);
  expect(await readLastBackup(engine.db)).toBe('2027-04-16');
  expect(await lacksBackupSince(engine.db, '2030-01-01')).toBe(false);
  for (const day of ['2027-06-01', '2027-06-20']) {
    engine.device.clock.set(day);
    await addEggs(engine, 1);
  }
  expect(await lacksBackupSince(engine.db, '2027-05-31')).toBe(false);
  expect(await lacksBackupSince(engine.db, '2027-06-01')).toBe(true);
});
