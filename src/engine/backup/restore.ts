import { refuseBackup } from '@/core/backup/format';
import type { PhotoFolder } from '@/device/photos/port';
import type { Device } from '@/device/port';
import {
  hasRecords,
  lacksBackupSince,
  noteBackup,
  noteChange,
  readLastBackup,
} from '@/store/backup/state';
import { loadTable, storedTables } from '@/store/backup/tables';
import type { Db } from '@/store/connection';
import { photosInUse } from '@/store/photos';
import { weatherLog } from '@/store/reminders';
import { startOver } from '@/store/schema';
import { readSettings } from '@/store/settings';
import { weatherCache } from '@/store/weather';
import type { Engine } from '../engine';
import { databaseOf, OWN_FARM, photosOf, withFarm } from '../farm';
import { counter, startJob, type Job } from '../job';
import { sweepPhotos } from '../photos';
import { bytesIn, photoNameOf, textIn, type CheckedBackup } from './check';
import { withSafetyCopy } from './safety';
import { rowCount } from './write';

const shapeOf = (tables: { name: string; columns: string[] }[]) =>
  JSON.stringify(tables.map(({ name, columns }) => [name, [...columns].sort()]).sort());

/** The share of a table's time that goes into its rows; the rest is its indexes'. */
const ROWS_SHARE = 0.7;

/** Within a transaction. An older backup goes through the same migrations as an older database. */
async function replaceRecords(db: Db, { manifest, pages }: CheckedBackup, job: Job) {
  await startOver(db, manifest.schemaVersion, async () => {
    const tables = (await storedTables(db)).map(({ name, columns }) => ({
      name,
      columns: columns.map((it) => it.name),
    }));
    // From here on the file's names are the database's own, and so are safe in SQL.
    if (shapeOf(tables) !== shapeOf(manifest.tables)) refuseBackup('damaged');
    const total = Math.max(rowCount(manifest), 1);
    let done = 0;
    for (const { name, columns, rows } of manifest.tables) {
      const own = pages.get(name) ?? [];
      if (rows === 0) continue;
      const part = job.part(done / total, (done += rows) / total);
      const count = counter(part.part(0, ROWS_SHARE), own.length);
      const texts = async function* () {
        for (const page of own) {
          yield await textIn(page);
          await count(1);
        }
      };
      await loadTable(db, name, columns, texts(), part.part(ROWS_SHARE, 1).progress);
    }
  });
  await readSettings(db).catch((error: Error) => {
    throw ['ValiError', 'SyntaxError'].includes(error.name) ? refuseBackup('damaged') : error;
  });
  await job.progress(1, 1);
}

/** Only adds files, so the farm stays whole whether or not its records are then replaced. */
async function addPhotos(
  folder: PhotoFolder,
  { photos }: CheckedBackup,
  job: Job,
  skip: string[] = [],
) {
  const skipped = new Set(skip);
  const count = counter(job, photos.length);
  for (const photo of photos) {
    const name = photoNameOf(photo);
    if (!skipped.has(name)) await folder.write(name, await bytesIn(photo));
    await count(1);
  }
}

/** A link to a record that the file lacks, or an id that it holds twice. */
function blameTheFile(error: unknown): never {
  throw /constraint failed/.test(String(error)) ? refuseBackup('damaged') : error;
}

/**
 * Replaces every record, setting and photo, or nothing. A safety copy never left the device, so
 * going back to one does not count as having a backup.
 */
export async function restore(
  engine: Engine,
  backup: CheckedBackup,
  job = startJob(),
  from: 'file' | 'safetyCopy' = 'file',
): Promise<void> {
  async function replace(job: Job) {
    const present = new Set(await engine.photos.list());
    const whole = (await photosInUse(engine.db)).filter((name) => present.has(name));
    await addPhotos(engine.photos, backup, job.part(0, 0.1), whole);
    await engine.write(async ({ db, today }) => {
      const lastOn = await readLastBackup(db);
      const [weather, told] = [await weatherCache.read(db), await weatherLog.read(db)];
      await replaceRecords(db, backup, job.part(0.1, 1));
      if (weather) await weatherCache.write(db, weather);
      if (told) await weatherLog.write(db, told);
      await noteBackup(db, from === 'file' ? backup.manifest.madeOn : lastOn);
      if (from === 'safetyCopy') await noteChange(db, today);
    });
  }
  try {
    const isSpare = !(await lacksBackupSince(engine.db));
    const work = () => replace(job.part(0.25, 1));
    await (engine.settings().onboarded || (await hasRecords(engine.db))
      ? withSafetyCopy(engine, { cause: 'restore', isSpare }, work, job.part(0, 0.25))
      : replace(job));
  } catch (error) {
    blameTheFile(error);
  } finally {
    await sweepPhotos(engine);
  }
}

/**
 * Puts a backup in place of a closed database that cannot be read. If this fails the new database
 * has no tables, which leads to the recovery screen again and never to an empty farm.
 */
export async function recover(
  device: Device,
  backup: CheckedBackup,
  job = startJob(),
  from: 'file' | 'safetyCopy' = 'file',
): Promise<void> {
  await addPhotos(photosOf(device, OWN_FARM), backup, job.part(0, 0.1));
  await device.sqlite.remove(databaseOf(OWN_FARM));
  await withFarm(device, OWN_FARM, (farm) =>
    farm.db.transaction().execute(async (db) => {
      await replaceRecords(db, backup, job.part(0.1, 1));
      if (from === 'file') await noteBackup(db, backup.manifest.madeOn);
    }),
  ).catch(blameTheFile);
}
