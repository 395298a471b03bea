import { strFromU8 } from 'fflate';
import {
  MANIFEST_NAME,
  pageFolder,
  PHOTO_FOLDER,
  readManifest,
  refuseBackup,
  rowCheck,
  type Manifest,
} from '@/core/backup/format';
import { kindOfCsvName } from '@/core/export/columns';
import { isPhotoName } from '@/core/records/field';
import type { SourceFile } from '@/core/source-file';
import { migrations } from '@/store/migrations';
import { counter, startJob } from '../job';
import { BrokenZip, firstNameInZip, listZip, type ZipEntry } from '../zip-reader';

/** A backup that was read from end to end and found whole. */
export interface CheckedBackup {
  manifest: Manifest;
  pages: Map<string, ZipEntry[]>;
  photos: ZipEntry[];
}

/** More than the fullest page that the app can write. */
const LARGEST_ENTRY = 256 * 1024 * 1024;

export async function bytesIn(entry: ZipEntry): Promise<Uint8Array> {
  if (entry.size > LARGEST_ENTRY) refuseBackup('damaged');
  return entry.read().catch((error) => {
    throw error instanceof BrokenZip ? refuseBackup('damaged') : error;
  });
}

export const textIn = async (entry: ZipEntry): Promise<string> => strFromU8(await bytesIn(entry));

async function jsonIn(entry: ZipEntry): Promise<unknown> {
  const text = await textIn(entry);
  try {
    return JSON.parse(text);
  } catch {
    return refuseBackup('damaged');
  }
}

async function entriesOf(file: SourceFile): Promise<ZipEntry[]> {
  try {
    return await listZip(file);
  } catch (error) {
    if (!(error instanceof BrokenZip)) throw error;
    const isOurs = file.size === 0 || (await firstNameInZip(file)) === MANIFEST_NAME;
    return refuseBackup(isOurs ? 'cutOff' : 'foreign');
  }
}

export const photoNameOf = (entry: ZipEntry): string => entry.name.slice(PHOTO_FOLDER.length);

/** Reads every byte and stores nothing. A Refusal names what is wrong with the file. */
export async function checkBackup(file: SourceFile, job = startJob()): Promise<CheckedBackup> {
  const entries = (await entriesOf(file)).filter((it) => !it.name.endsWith('/'));
  const head = entries.find((it) => it.name === MANIFEST_NAME);
  if (!head) refuseBackup(entries.some((it) => kindOfCsvName(it.name)) ? 'export' : 'foreign');
  const manifest = readManifest(await jsonIn(head), migrations.length);
  const within = (folder: string) => entries.filter((it) => it.name.startsWith(folder));
  const count = counter(
    job,
    entries.reduce((sum, it) => sum + it.size, 0),
  );

  const pages = new Map<string, ZipEntry[]>();
  for (const table of manifest.tables) {
    const isRow = rowCheck(table, manifest.schemaVersion === migrations.length);
    const own = within(pageFolder(table.name));
    let found = 0;
    for (const page of own) {
      const rows = await jsonIn(page);
      if (!Array.isArray(rows) || !rows.every(isRow)) refuseBackup('damaged');
      found += rows.length;
      await count(page.size);
    }
    if (found !== table.rows) refuseBackup('damaged');
    pages.set(table.name, own);
  }

  const photos = within(PHOTO_FOLDER);
  if (photos.length !== manifest.photos) refuseBackup('damaged');
  for (const photo of photos) {
    if (!isPhotoName(photoNameOf(photo))) refuseBackup('damaged');
    await count((await bytesIn(photo)).length);
  }
  return { manifest, pages, photos };
}
