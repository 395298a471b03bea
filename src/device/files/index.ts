import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from './port';

const folder = () => new Directory(Paths.cache, 'exports');

export const files: Files = {
  async share(name, chunks) {
    const file = new File(folder(), name);
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open();
    try {
      for await (const chunk of chunks) handle.writeBytes(chunk);
    } finally {
      handle.close();
    }
    await shareAsync(file.uri);
  },
  async clearExports() {
    if (folder().exists) folder().delete();
  },
};
