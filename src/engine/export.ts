import { strToU8, Zip, ZipDeflate } from 'fflate';
import Papa from 'papaparse';
import { fieldsOf, kindNames, type KindName } from '@/core/records/registry';
import { decimalMark, writeNumber } from '@/i18n/format';
import { labelOf } from '@/store/named';
import { allRecords, getRecord } from '@/store/records';
import type { Engine } from './engine';

const snakeCase = (name: string) => name.replace(/[A-Z]/g, (it) => `_${it.toLowerCase()}`);

/** As the user's spreadsheet reads it: a byte-order mark, the locale's marks, and no formulas. */
async function* csvOf({ db }: Engine, kind: KindName): AsyncGenerator<Uint8Array> {
  const options = { delimiter: decimalMark() === ',' ? ';' : ',', escapeFormulae: /^[=+\-@\t\r]/ };
  const lines = (rows: unknown[][]) => `${Papa.unparse(rows, options)}\r\n`;
  const fields = fieldsOf(kind);
  const links = fields.filter(([, { target }]) =>
    ['plant', 'animal', 'bed'].includes(target ?? ''),
  );
  const header = [
    ...fields.map(([name]) => name),
    ...links.map(([name]) => name.replace(/Id$/, '')),
  ];
  yield strToU8(`\ufeff${lines([header.map(snakeCase)])}`);

  const names = new Map<string, string | null | undefined>();
  async function nameOf(target: string | undefined, id: unknown) {
    if (typeof id !== 'string') return null;
    if (!names.has(id)) {
      names.set(
        id,
        target === 'plant' || target === 'animal'
          ? await labelOf(db, target, id)
          : (await getRecord(db, 'bed', id))?.name,
      );
    }
    return names.get(id);
  }

  for await (const page of allRecords(db, kind)) {
    const rows: unknown[][] = [];
    for (const entry of page as Record<string, unknown>[]) {
      const row = fields.map(([name]) =>
        typeof entry[name] === 'number' ? writeNumber(entry[name]) : entry[name],
      );
      for (const [name, { target }] of links) row.push(await nameOf(target, entry[name]));
      rows.push(row);
    }
    yield strToU8(lines(rows));
  }
}

async function* zipOfAll(engine: Engine): AsyncGenerator<Uint8Array> {
  const ready: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    ready.push(chunk);
  });
  for (const kind of kindNames) {
    const file = new ZipDeflate(`${snakeCase(kind)}.csv`);
    zip.add(file);
    for await (const chunk of csvOf(engine, kind)) {
      file.push(chunk);
      yield* ready.splice(0);
    }
    file.push(new Uint8Array(), true);
  }
  zip.end();
  yield* ready;
}

export const exportProduction = (engine: Engine) =>
  engine.device.files.share(`production-${engine.today()}.csv`, csvOf(engine, 'production'));

export const exportAll = (engine: Engine) =>
  engine.device.files.share(`farm-garden-${engine.today()}.zip`, zipOfAll(engine));
