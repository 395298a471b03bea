import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { getMimeType } from 'hono/utils/mime';

/** The preferred one first. Brotli's two highest levels take seconds for a few percent. */
const packers = {
  br: (bytes: Buffer) =>
    promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
  gzip: (bytes: Buffer) => promisify(gzip)(bytes, { level: 9 }),
};

export type Encoding = keyof typeof packers;

function readWebFile(file: string) {
  const bytes = readFileSync(file);
  const type = getMimeType(file) ?? 'application/octet-stream';
  const packed: Partial<Record<Encoding, ReturnType<typeof packers.br>>> = {};
  return {
    bytes,
    type,
    etag: `W/"${createHash('sha256').update(bytes).digest('base64url')}"`,
    encodings: /^image\/(?!svg)/.test(type) ? [] : (Object.keys(packers) as Encoding[]),
    /** Each file is compressed once. */
    packed: (encoding: Encoding) => (packed[encoding] ??= packers[encoding](bytes)),
  };
}

/** The build's files by their address. Held in memory, so no request becomes a path on the disk. */
export function readWebBuild(root: string) {
  if (!existsSync(path.join(root, 'index.html')))
    throw new Error(`There is no web build in ${root}. Make one with "npm run build".`);
  return new Map(
    readdirSync(root, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => path.join(entry.parentPath, entry.name))
      .map((file) => [
        `/${path.relative(root, file).replaceAll(path.sep, '/')}`,
        readWebFile(file),
      ]),
  );
}
