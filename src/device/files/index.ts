import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { SourceFile } from '@/core/source-file';
import type { Chunks, Files } from './port';

const cached = (name: string) => new Directory(Paths.cache, name);
const keptFolder = () => new Directory(Paths.document, 'kept');
const EXPORTS = 'exports';
/** Where Expo's modules leave their copies of what the user picked. */
const PICKED = 'DocumentPicker';
const PICKED_PHOTOS = ['ImagePicker', 'ImageManipulator'];

function discard(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

const sourceOf = (name: string, file: File): SourceFile => ({
  name,
  size: file.size,
  async read(start, end) {
    const handle = file.open(FileMode.ReadOnly);
    try {
      handle.offset = start;
      return handle.readBytes(end - start);
    } finally {
      handle.close();
    }
  },
});

/** Writes a file in the cache, in place of the one before, and leaves nothing if that fails. */
async function stage(name: string, chunks: Chunks): Promise<File> {
  discard(cached(EXPORTS));
  const file = new File(cached(EXPORTS), name);
  file.create({ intermediates: true });
  const handle = file.open(FileMode.WriteOnly);
  try {
    for await (const chunk of chunks) handle.writeBytes(chunk);
  } catch (error) {
    discard(file);
    throw error;
  } finally {
    handle.close();
  }
  return file;
}

async function saveToFolder(name: string, chunks: Chunks): Promise<boolean> {
  const folder = await Directory.pickDirectoryAsync().catch((error: { code?: string }) => {
    if (error.code !== 'ERR_PICKER_CANCELLED') throw error;
  });
  if (!folder) return false;
  const file = await stage(name, chunks);
  await file.copy(folder, { overwrite: true });
  discard(file);
  return true;
}

export const files: Files = {
  async pick() {
    // The picker copies the file, as one from a cloud drive cannot be read at any offset.
    discard(cached(PICKED));
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    return asset ? sourceOf(asset.name, new File(asset.uri)) : null;
  },
  share: async (name, chunks) => shareAsync((await stage(name, chunks)).uri),
  // The share dialog of iOS has "Save to Files"; Android's lists only other apps.
  saveToFolder: Platform.OS === 'android' ? saveToFolder : undefined,
  clearExports: async () => [EXPORTS, PICKED, ...PICKED_PHOTOS].map(cached).forEach(discard),
  kept: {
    async write(name, chunks) {
      const file = await stage(name, chunks);
      keptFolder().create({ idempotent: true });
      await file.move(keptFolder(), { overwrite: true });
    },
    async open(name) {
      const file = new File(keptFolder(), name);
      return file.exists ? sourceOf(name, file) : null;
    },
    list: async () => (keptFolder().exists ? keptFolder().list() : []).map((it) => it.name),
    remove: async (name) => discard(new File(keptFolder(), name)),
  },
};
