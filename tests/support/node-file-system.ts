import fs from 'node:fs';
import { basename, dirname, join } from 'node:path';

/** A stand-in for the part of expo-file-system that the app uses, written from its types. */
class Entry {
  constructor(...parts) {
    this.uri = join(...parts.map((it) => it.uri ?? it));
    this.name = basename(this.uri);
  }
  get exists() {
    return fs.existsSync(this.uri);
  }
  delete() {
    fs.rmSync(this.uri, { recursive: true });
  }
}

export class Directory extends Entry {
  create(options) {
    fs.mkdirSync(this.uri, { recursive: options?.idempotent });
  }
  list() {
    return fs.readdirSync(this.uri).map((name) => new Entry(this, name));
  }
}

export class File extends Entry {
  get size() {
    return fs.statSync(this.uri).size;
  }
  create(options) {
    if (options?.intermediates) fs.mkdirSync(dirname(this.uri), { recursive: true });
    fs.writeFileSync(this.uri, '', { flag: 'wx' });
  }
  async move(folder) {
    fs.renameSync(this.uri, (this.uri = join(folder.uri, this.name)));
  }
  open(mode) {
    const descriptor = fs.openSync(this.uri, mode);
    return {
      offset: 0,
      readBytes(length) {
        const bytes = new Uint8Array(length);
        return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, this.offset));
      },
      writeBytes: (bytes) => fs.writeSync(descriptor, bytes),
      close: () => fs.closeSync(descriptor),
    };
  }
}

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };
export const Paths = {};
