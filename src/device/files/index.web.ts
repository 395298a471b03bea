import { getDocumentAsync } from 'expo-document-picker';
import { createStore, del, get, keys, set, type UseStore } from 'idb-keyval';
import type { SourceFile } from '@/core/source-file';
import type { Chunks, Files } from './port';

const sourceOf = (name: string, blob: Blob): SourceFile => ({
  name,
  size: blob.size,
  read: async (start, end) => new Uint8Array(await blob.slice(start, end).arrayBuffer()),
});

/** A blob's bytes leave the page's memory: the browser holds them, on disk when they are many. */
async function blobOf(chunks: Chunks): Promise<Blob> {
  const parts: Blob[] = [];
  for await (const chunk of chunks) parts.push(new Blob([chunk as Uint8Array<ArrayBuffer>]));
  return new Blob(parts);
}

let lastUrl = '';
const clearExports = async () => URL.revokeObjectURL(lastUrl);

let opened: UseStore | undefined;
const store = () => (opened ??= createStore('kept-files', 'files'));

export const files: Files = {
  async pick() {
    const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
    if (!asset?.file) return null;
    URL.revokeObjectURL(asset.uri);
    return sourceOf(asset.name, asset.file);
  },
  async share(name, chunks) {
    const blob = await blobOf(chunks);
    await clearExports();
    lastUrl = URL.createObjectURL(blob);
    Object.assign(document.createElement('a'), { href: lastUrl, download: name }).click();
  },
  clearExports,
  kept: {
    write: async (name, chunks) => set(name, await blobOf(chunks), store()),
    async open(name) {
      const blob = await get<Blob>(name, store());
      return blob ? sourceOf(name, blob) : null;
    },
    list: () => keys<string>(store()),
    remove: (name) => del(name, store()),
  },
};
