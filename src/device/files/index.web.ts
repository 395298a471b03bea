import type { Files } from './port';

let lastUrl = '';
const clearExports = async () => URL.revokeObjectURL(lastUrl);

export const files: Files = {
  async share(name, chunks) {
    const parts: Blob[] = [];
    for await (const chunk of chunks) parts.push(new Blob([chunk as Uint8Array<ArrayBuffer>]));
    await clearExports();
    lastUrl = URL.createObjectURL(new Blob(parts));
    Object.assign(document.createElement('a'), { href: lastUrl, download: name }).click();
  },
  clearExports,
};
