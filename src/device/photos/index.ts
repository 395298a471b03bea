import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { pick, takePending } from './picker';
import type { Photos } from './port';

export const photos: Photos = {
  pick,
  takePending: Platform.OS === 'android' ? takePending : undefined,
  folder(folderName) {
    const directory = () => new Directory(Paths.document, folderName);
    const existing = (name: string) => {
      const file = new File(directory(), name);
      return file.exists ? file : null;
    };
    return {
      uri: async (name) => existing(name)?.uri ?? null,
      read: async (name) => existing(name)?.bytes() ?? null,
      async write(name, bytes) {
        directory().create({ idempotent: true });
        new File(directory(), name).write(bytes);
      },
      list: async () => (directory().exists ? directory().list() : []).map((it) => it.name),
      remove: async (name) => existing(name)?.delete(),
    };
  },
};
