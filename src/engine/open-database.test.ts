import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import { fileOfBytes } from '@/core/source-file';
import { migrations } from '@/store/migrations';
import { NewerDatabaseError } from '@/store/open';
import { backupBytes, recordsOf } from '../../tests/support/backups';
import { dumpDatabase, failAtEachStatement } from '../../tests/support/failures';
import { openFarm } from '../../tests/support/farm';
import { checkBackup, recover, restore } from './backup';
import { openEngine } from './engine';
import { eraseDamaged, eraseEverything } from './erase';
import { exportReadable } from './export';
import { DamagedDatabaseError } from './open-database';
import { saveRecord, saveSettings } from './records';
import { listSafetyCopies } from './safety-copies';

const bedNames = async (engine) =>
  (await engine.db.selectFrom('bed').select('name').execute()).map((it) => it.name);

async function closedFarm(options?) {
  const engine = await openFarm(options);
  await saveSettings(engine, { onboarded: true });
  await saveRecord(engine, 'bed', { id: 'north', name: 'North' });
  await saveRecord(engine, 'animal', { id: 'goat', name: 'Mandrake', species: 'goat' });
  const backup = await checkBackup(fileOfBytes('backup.zip', await backupBytes(engine)));
  await engine.close();
  return { device: engine.device, backup };
}

describe('with a release that migrates', () => {
  const released = migrations.length;
  const release = () =>
    migrations.push(`alter table bed add column area real; update bed set name = name || ' bed'`);
  afterEach(() => (migrations.length = released));

  test('a migration that fails at any statement leaves the database wholly before or after', async () => {
    const [{ device }, twin] = [await closedFarm(), await closedFarm()];
    release();
    const open = () =>
      openEngine(device).catch(async (error) => {
        const { version } = await dumpDatabase(device);
        if (version[0].user_version === released) throw error;
      });
    expect(await failAtEachStatement(device, open)).toBeGreaterThan(20);
    await openEngine(twin.device);
    expect(await dumpDatabase(device)).toEqual(await dumpDatabase(twin.device));
    expect(await bedNames(await openEngine(device))).toEqual(['North bed']);
  }, 180_000);

  test('a safety copy is taken first, and an older backup is migrated as it is restored', async () => {
    const { device } = await closedFarm();
    release();
    const engine = await openEngine(device);
    const migrated = await recordsOf(engine);
    await saveRecord(engine, 'bed', { name: 'Later' });
    const copies = await listSafetyCopies(device, 'farm');
    expect(copies).toMatchObject([{ cause: 'update' }]);
    const copy = await checkBackup(await device.files.kept.open(copies[0].name));
    expect(copy.manifest.schemaVersion).toBe(released);
    await restore(engine, copy, undefined, 'safetyCopy');
    expect(await recordsOf(engine)).toEqual(migrated);
  });
});

describe('on disk', () => {
  let folder, path;
  beforeEach(() => {
    folder = mkdtempSync(join(tmpdir(), 'farm-'));
    path = join(folder, 'farm.db');
  });
  afterEach(() => rmSync(folder, { recursive: true }));
  const change = (spoil) => writeFileSync(path, spoil(readFileSync(path)));

  test('a newer release’s database keeps every byte', async () => {
    const { device } = await closedFarm({ folder });
    const USER_VERSION_AT = 63;
    change((bytes) => bytes.fill(99, USER_VERSION_AT, USER_VERSION_AT + 1));
    const before = readFileSync(path);
    await expect(openEngine(device)).rejects.toBeInstanceOf(NewerDatabaseError);
    expect(readFileSync(path).equals(before)).toBe(true);
  });

  test.each([
    ['overwritten', (bytes) => bytes.fill(7)],
    ['cut off', (bytes) => bytes.subarray(0, 9000)],
    ['emptied', () => Buffer.alloc(0)],
  ])('a database that was %s is left alone until a backup replaces it', async (_name, spoil) => {
    const { device, backup } = await closedFarm({ folder });
    change(spoil);
    const before = readFileSync(path);
    await expect(openEngine(device)).rejects.toBeInstanceOf(DamagedDatabaseError);
    await expect(exportReadable(device)).rejects.toThrow();
    expect(readFileSync(path).equals(before)).toBe(true);

    device.sqlite.beforeStatement = (sql) => {
      if (sql === 'commit') throw new Error('injected failure');
    };
    await expect(recover(device, backup)).rejects.toThrow('injected');
    device.sqlite.beforeStatement = undefined;
    await expect(openEngine(device)).rejects.toBeInstanceOf(DamagedDatabaseError);

    await recover(device, backup);
    expect(await bedNames(await openEngine(device))).toEqual(['North']);
  });

  test('a database that is gone is no new farm, until the user deletes the rest', async () => {
    const { device } = await closedFarm({ folder });
    rmSync(path);
    await expect(openEngine(device)).rejects.toBeInstanceOf(DamagedDatabaseError);
    await eraseDamaged(device);
    expect((await openEngine(device)).settings().onboarded).toBe(false);
  });

  test('damage that is met later is announced, and the other kinds can be exported', async () => {
    const { device } = await closedFarm({ folder });
    change((bytes) => {
      const start = bytes.indexOf('North') & ~4095;
      return bytes.fill(7, start, start + 4096);
    });
    const engine = await openEngine(device);
    const events = [];
    engine.subscribe((event) => events.push(event));
    await expect(bedNames(engine)).rejects.toBeDefined();
    expect(events).toEqual(['damage']);
    await engine.close();
    await exportReadable(device);
    const files = unzipSync(device.files.shared.get('farm-garden-rescued.zip'));
    expect(strFromU8(files['animal.csv'])).toContain('Mandrake');
  });

  test('an erase that was cut short is finished at the next start', async () => {
    const { device } = await closedFarm({ folder });
    const engine = await openEngine(device);
    const notes = 'Mandrake '.repeat(1000);
    await engine.write((it) =>
      it.saveAll('journalEntry', Array(200).fill({ date: '2027-04-01', notes })),
    );
    device.sqlite.beforeStatement = (sql) => {
      if (sql === 'vacuum') throw new Error('killed');
    };
    await expect(eraseEverything(engine)).rejects.toThrow('killed');
    device.sqlite.beforeStatement = undefined;
    await engine.close();
    await openEngine(device);
    expect(readFileSync(path, 'latin1')).not.toMatch(/mandrake/i);
  });
});
