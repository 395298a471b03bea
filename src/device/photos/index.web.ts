import { createStore, del, get, keys, set } from 'idb-keyval';
import type { Photos } from './port';

export const photos: Photos = {
  pick: async (source) => (await import('./picker')).pick(source),
  folder(folderName) {
    const store = createStore(folderName, 'files');
    const read = async (name: string) => (await get<Uint8Array<ArrayBuffer>>(name, store)) ?? null;
    const shown = new Map<string, string>();
    return {
      async uri(name) {
        const bytes = shown.has(name) ? null : await read(name);
        if (bytes) shown.set(name, URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' })));
        return shown.get(name) ?? null;
      },
      read,
      write: (name, bytes) => set(name, bytes, store),
      list: () => keys<string>(store),
      remove(name) {
        URL.revokeObjectURL(shown.get(name) ?? '');
        shown.delete(name);
        return del(name, store);
      },
    };
  },
};
