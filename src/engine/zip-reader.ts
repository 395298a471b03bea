import { Inflate, inflateSync, strFromU8, ZipPassThrough } from 'fflate';
import type { SourceFile } from '@/core/source-file';

/** fflate reads a zip only whole or front to back, and checks no sums. This reads by its index. */
export interface ZipEntry {
  name: string;
  /** Unpacked, as the zip declares it. `read` never gives more. */
  size: number;
  /** Throws `BrokenZip` unless the bytes match their checksum. */
  read(): Promise<Uint8Array>;
  /** The same piece by piece. The checksum is tested after the last piece. */
  chunks(): AsyncGenerator<Uint8Array>;
}

export class BrokenZip extends Error {}

const END = { mark: 0x06054b50, size: 22, longestComment: 0xffff };
const LISTED = { mark: 0x02014b50, size: 46 };
const LOCAL = { mark: 0x04034b50, size: 30 };
const LARGEST_INDEX = 32_000_000;
const DEFLATED = 8;
/** Deflate packs a thousand to one at best, so a piece unpacks to 16 MB at most. */
const PACKED_PIECE = 16_384;

function fieldsOf(bytes: Uint8Array) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  return {
    short: (at: number) => view.getUint16(at, true),
    long: (at: number) => view.getUint32(at, true),
  };
}

function checksumOf(bytes: Uint8Array): number {
  const sum = new ZipPassThrough('');
  sum.ondata = () => {};
  sum.push(bytes, true);
  return sum.crc >>> 0;
}

function inflate(packed: Uint8Array, size: number): Uint8Array {
  try {
    return inflateSync(packed, { out: new Uint8Array(size) });
  } catch {
    throw new BrokenZip();
  }
}

function entryAt(file: SourceFile, listing: Uint8Array): ZipEntry {
  const { short, long } = fieldsOf(listing);
  const [method, checksum, packedSize, size, at] = [
    short(10),
    long(16),
    long(20),
    long(24),
    long(42),
  ];
  async function dataStart() {
    if (at + LOCAL.size + packedSize > file.size) throw new BrokenZip();
    const local = fieldsOf(await file.read(at, at + LOCAL.size));
    return at + LOCAL.size + local.short(26) + local.short(28);
  }
  return {
    name: strFromU8(listing.subarray(LISTED.size, LISTED.size + short(28))),
    size,
    async *chunks() {
      const start = await dataStart();
      const end = start + packedSize;
      const ready: Uint8Array[] = [];
      const sum = new ZipPassThrough('');
      sum.ondata = (_, chunk) => ready.push(chunk);
      const unpacker = method === DEFLATED ? new Inflate((it, last) => sum.push(it, last)) : sum;
      for (let from = start; from < end; from += PACKED_PIECE) {
        const piece = await file.read(from, Math.min(from + PACKED_PIECE, end));
        try {
          unpacker.push(piece, from + PACKED_PIECE >= end);
        } catch {
          throw new BrokenZip();
        }
        if (sum.size > size) throw new BrokenZip();
        yield* ready.splice(0);
      }
      if (sum.size !== size || (size > 0 && sum.crc >>> 0 !== checksum)) throw new BrokenZip();
    },
    async read() {
      const start = await dataStart();
      const packed = await file.read(start, start + packedSize);
      const bytes = method === DEFLATED ? inflate(packed, size) : packed;
      if (bytes.length !== size || checksumOf(bytes) !== checksum) throw new BrokenZip();
      return bytes;
    },
  };
}

/** The entries of a zip. Throws `BrokenZip` if it has no whole index, as when it is cut off. */
export async function listZip(file: SourceFile): Promise<ZipEntry[]> {
  const tail = await file.read(Math.max(0, file.size - END.size - END.longestComment), file.size);
  const end = fieldsOf(tail);
  let endAt = tail.length - END.size;
  while (endAt >= 0 && end.long(endAt) !== END.mark) endAt--;
  if (endAt < 0) throw new BrokenZip();
  const [size, start] = [end.long(endAt + 12), end.long(endAt + 16)];
  if (size > LARGEST_INDEX || start + size > file.size) throw new BrokenZip();

  const index = await file.read(start, start + size);
  const { short, long } = fieldsOf(index);
  const entries: ZipEntry[] = [];
  for (let at = 0; at < size;) {
    if (at + LISTED.size > size || long(at) !== LISTED.mark) throw new BrokenZip();
    entries.push(entryAt(file, index.subarray(at)));
    at += LISTED.size + short(at + 28) + short(at + 30) + short(at + 32);
  }
  return entries;
}

/** The name of the first entry, which is still there when a zip is cut off. */
export async function firstNameInZip(file: SourceFile): Promise<string | null> {
  const head = await file.read(0, 512);
  const { short, long } = fieldsOf(head);
  if (head.length < LOCAL.size || long(0) !== LOCAL.mark) return null;
  return strFromU8(head.subarray(LOCAL.size, LOCAL.size + short(26)));
}
