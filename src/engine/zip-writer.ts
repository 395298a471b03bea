import { msg } from '@lingui/core/macro';
import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import { refuse } from '@/core/refusal';

export interface ZipItem {
  name: string;
  content: AsyncIterable<string | Uint8Array> | Iterable<string | Uint8Array>;
  /** For bytes that are compressed already. */
  stored?: boolean;
}

/** Past these a zip needs the 64-bit form, which fflate does not write. */
const MOST_BYTES = 4_000_000_000;
const MOST_ITEMS = 65_000;

export const bytesOf = (it: string | Uint8Array): Uint8Array =>
  typeof it === 'string' ? new TextEncoder().encode(it) : it;

export async function* zipOf(items: AsyncIterable<ZipItem>): AsyncGenerator<Uint8Array> {
  const ready: Uint8Array[] = [];
  let [byteCount, itemCount] = [0, 0];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    byteCount += chunk.length;
    if (chunk.length > 0) ready.push(chunk);
  });
  for await (const { name, content, stored } of items) {
    const file = stored ? new ZipPassThrough(name) : new ZipDeflate(name, { level: 1, mem: 4 });
    // The zip keeps a copy of each item's own properties, and a compressor's buffers are large.
    const listed = { filename: name, compression: file.compression, size: 0, crc: 0 };
    const entry: Parameters<Zip['add']>[0] = listed;
    zip.add(entry);
    file.ondata = (error, chunk, isLast) => {
      Object.assign(listed, { size: file.size, crc: file.crc });
      entry.ondata?.(error, chunk, isLast);
    };
    for await (const chunk of content) {
      file.push(bytesOf(chunk));
      yield* ready.splice(0);
    }
    file.push(new Uint8Array(), true);
    if (++itemCount > MOST_ITEMS || byteCount > MOST_BYTES) {
      refuse('file', msg`This is too much for one file: the limit is 4 GB or 60,000 photos.`);
    }
  }
  zip.end();
  yield* ready;
}
