import * as v from 'valibot';
import { settingsSchema, type Settings } from '@/core/settings';
import type { Db } from './connection';

export async function readSettings(db: Db): Promise<Settings> {
  const rows = await db.selectFrom('setting').selectAll().execute();
  return v.parse(
    settingsSchema,
    Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)])),
  );
}

export async function putSettings(db: Db, settings: Partial<Settings>): Promise<void> {
  await db
    .insertInto('setting')
    .values(Object.entries(settings).map(([key, value]) => ({ key, value: JSON.stringify(value) })))
    .onConflict((it) => it.doUpdateSet((eb) => ({ value: eb.ref('excluded.value') })))
    .execute();
}
