import * as v from 'valibot';
import type { Db } from './connection';

/**
 * A value that belongs to this device and is no record, such as the weather cache. It is never
 * backed up, and one that no longer fits its schema reads as absent.
 */
export function localState<Value>(key: string, schema: v.GenericSchema<unknown, Value>) {
  return {
    async read(db: Db): Promise<Value | null> {
      const row = await db
        .selectFrom('localState')
        .select('value')
        .where('key', '=', key)
        .executeTakeFirst();
      const result = v.safeParse(schema, row && JSON.parse(row.value));
      return result.success ? result.output : null;
    },
    async write(db: Db, value: Value | null): Promise<void> {
      await db
        .replaceInto('localState')
        .values({ key, value: JSON.stringify(value) })
        .execute();
    },
  };
}
