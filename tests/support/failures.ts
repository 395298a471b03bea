import type { FakeDevice } from '@/device/fake';

/** Every table, index and trigger of a farm's database, and every row. */
export async function dumpDatabase(device: FakeDevice, skip: string[] = []) {
  const sqlite = await device.sqlite.open('farm.db');
  const rowsOf = async (query: string) => (await sqlite.run(query, [])).rows;
  const schema = await rowsOf('select type, name, sql from sqlite_schema order by name');
  const tables: Record<string, string[]> = {};
  for (const { type, name } of schema) {
    if (type !== 'table' || skip.includes(name)) continue;
    tables[name] = (await rowsOf(`select * from ${name}`)).map((it) => JSON.stringify(it)).sort();
  }
  return { schema, tables, version: await rowsOf('pragma user_version') };
}

/**
 * Runs `action` with its first statement failing, then its second, and so on until it gets through.
 * Each failed run must leave the database as it was, and the last must change it. The device's
 * database must be in memory. Resolves to the number of failed runs.
 */
export async function failAtEachStatement(device: FakeDevice, action: () => Promise<unknown>) {
  const dump = async () => JSON.stringify(await dumpDatabase(device));
  const before = await dump();
  for (let failing = 0; ; failing++) {
    let count = 0;
    device.sqlite.beforeStatement = () => {
      if (count++ === failing) throw new Error('injected failure');
    };
    const error = await action().then(
      () => null,
      (thrown) => thrown,
    );
    device.sqlite.beforeStatement = undefined;
    if (!error) {
      expect(await dump()).not.toBe(before);
      return failing;
    }
    if (count <= failing) throw error;
    if ((await dump()) !== before) throw new Error(`Failing statement ${failing} left a change`);
  }
}
