import {
  FORMAT,
  FORMAT_VERSION,
  MANIFEST_NAME,
  pageName,
  PHOTO_FOLDER,
  type Manifest,
} from '@/core/backup/format';
import { countRows, snapshot } from '@/store/backup/pages';
import { noteBackup } from '@/store/backup/state';
import { photoNamesIn, storedTables, tablePages } from '@/store/backup/tables';
import { storedVersion } from '@/store/schema';
import type { Engine } from '../engine';
import type { Farm } from '../farm';
import { counter, startJob, type Job } from '../job';
import { zipOf, type ZipItem } from '../zip-writer';

/** A photo takes about as long as this many rows, which keeps the progress bar even. */
const ROWS_A_PHOTO = 500;

export const rowCount = ({ tables }: Manifest): number =>
  tables.reduce((sum, it) => sum + it.rows, 0);

async function* itemsOf({ db, device, photos }: Farm, job: Job): AsyncGenerator<ZipItem> {
  const tables = await storedTables(db);
  const present = new Set(await photos.list());
  const photoNames = (await photoNamesIn(db, tables)).filter((name) => present.has(name));
  const { day, time } = device.clock.local(device.clock.now());
  const manifest: Manifest = {
    format: FORMAT,
    formatVersion: FORMAT_VERSION,
    schemaVersion: await storedVersion(db),
    madeOn: day,
    time,
    photos: photoNames.length,
    tables: [],
  };
  for (const { name, columns } of tables) {
    const rows = await countRows(db, name);
    manifest.tables.push({ name, columns: columns.map((it) => it.name), rows });
  }
  yield { name: MANIFEST_NAME, content: [JSON.stringify(manifest, null, 1)] };

  const count = counter(job, rowCount(manifest) + photoNames.length * ROWS_A_PHOTO);
  for (const table of tables) {
    let number = 0;
    for await (const page of tablePages(db, table)) {
      yield { name: pageName(table.name, ++number), content: [page.json] };
      await count(page.count);
    }
  }
  for (const name of photoNames) {
    const jpeg = await photos.read(name);
    if (!jpeg) throw new Error(`The photo ${name} could not be read`);
    yield { name: PHOTO_FOLDER + name, content: [jpeg], stored: true };
    await count(ROWS_A_PHOTO);
  }
}

export const backupOf = (farm: Farm, job: Job): AsyncGenerator<Uint8Array> =>
  snapshot(farm.db, (db) => zipOf(itemsOf({ ...farm, db }, job)));

/** False if the user chose no folder. */
export async function backUp(
  engine: Engine,
  job = startJob(),
  way: 'share' | 'saveToFolder' = 'share',
): Promise<boolean> {
  const { clock, files } = engine.device;
  const { day, time } = clock.local(clock.now());
  const name = `farm-garden-backup-${day}-${time.replace(':', '')}.zip`;
  const send = files[way] ?? files.share;
  if ((await send(name, backupOf(engine, job))) === false) return false;
  await noteBackup(engine.db, day);
  engine.announce('localState');
  return true;
}
