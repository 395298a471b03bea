import type { PhotoFolder } from '@/device/photos/port';
import type { Device } from '@/device/port';
import { connect, type Db } from '@/store/connection';

/** The user's real farm, and the only one that has reminders. */
export const OWN_FARM = 'farm';

export const SAMPLE_FARM = 'sample';

/** What a farm keeps on the device. Unlike an engine, it needs no database in working order. */
export interface Farm {
  readonly device: Device;
  readonly farm: string;
  readonly db: Db;
  readonly photos: PhotoFolder;
}

export const databaseOf = (farm: string): string =>
  farm === SAMPLE_FARM ? ':memory:' : `${farm}.db`;
export const photosOf = (device: Device, farm: string) => device.photos.folder(`${farm}-photos`);

/** An empty file beside the database. Without it a lost database would pass for a new one. */
export const EXISTS_MARK = `${OWN_FARM}.exists`;

/** Opens a farm's database as it is, for as long as `work` takes. No engine may have it open. */
export async function withFarm<Result>(
  device: Device,
  farm: string,
  work: (farm: Farm) => Promise<Result>,
): Promise<Result> {
  const sqlite = await device.sqlite.open(databaseOf(farm));
  try {
    await sqlite.script('pragma foreign_keys = on');
    return await work({ device, farm, db: connect(sqlite), photos: photosOf(device, farm) });
  } finally {
    await sqlite.close();
  }
}
