import { isDatabaseDamage } from '@/core/failures';
import type { Settings } from '@/core/settings';
import type { SqlConnection } from '@/core/sql-connection';
import type { Device } from '@/device/port';
import type { Db } from '@/store/connection';
import { finishErasing } from '@/store/erase';
import { openStore } from '@/store/open';
import { readSettings } from '@/store/settings';
import { databaseOf, EXISTS_MARK, OWN_FARM, photosOf } from './farm';

export class DamagedDatabaseError extends Error {}

/** A check of the whole file would take seconds at each start, so damage is noticed when it is met. */
const watchForDamage = (sqlite: SqlConnection, onDamage: () => void): SqlConnection => ({
  ...sqlite,
  run: (sql, parameters) =>
    sqlite.run(sql, parameters).catch((error) => {
      if (isDatabaseDamage(error)) onDamage();
      throw error;
    }),
});

/** A table that must be there is not, or the settings are no settings. */
const isNonsense = (error: unknown) => /no such table|^ValiError|^SyntaxError/.test(String(error));

/** A farm's database, brought up to this release. If that fails, it is closed and as it was. */
export async function openDatabase(
  device: Device,
  farm: string,
  onDamage: () => void,
): Promise<{ db: Db; settings: Settings }> {
  const { kept } = device.files;
  const sqlite = watchForDamage(await device.sqlite.open(databaseOf(farm)), onDamage);
  try {
    const db = await openStore(sqlite, async (db, version, migrate) => {
      if (farm !== OWN_FARM) return migrate();
      if (version > 0) {
        const { updateSafely } = await import('./backup/before-update');
        return updateSafely({ device, farm, db, photos: photosOf(device, farm) }, migrate);
      }
      if (await kept.open(EXISTS_MARK)) throw new DamagedDatabaseError('The database is empty');
      await migrate();
      void kept.write(EXISTS_MARK, []).catch(console.warn);
    });
    const settings = await readSettings(db);
    if (!settings.onboarded) await finishErasing(db);
    return { db, settings };
  } catch (error) {
    await sqlite.close().catch(console.warn);
    const isDamaged = isDatabaseDamage(error) || isNonsense(error);
    throw isDamaged ? new DamagedDatabaseError(String(error)) : error;
  }
}
