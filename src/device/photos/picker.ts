import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { PickedPhoto } from './port';

const SIDE_PX = 1024;

/** Reads an image at a temporary address; `discard` then removes it. */
interface Temporary {
  read(uri: string): Promise<Uint8Array>;
  discard(uri: string): void;
}

async function shrink(
  result: ImagePicker.ImagePickerResult,
  temporary: Temporary,
): Promise<PickedPhoto> {
  const uri = result.assets?.[0]?.uri;
  if (!uri) return 'cancelled';
  // The picker's own width and height can be 0, or those before the image is turned upright.
  const upright = await ImageManipulator.manipulate(uri).renderAsync().catch(console.warn);
  if (!upright) {
    temporary.discard(uri);
    return 'unreadable';
  }
  const side = Math.min(upright.width, upright.height);
  const square = await ImageManipulator.manipulate(uri)
    .crop({
      originX: Math.floor((upright.width - side) / 2),
      originY: Math.floor((upright.height - side) / 2),
      width: side,
      height: side,
    })
    .resize({ width: Math.min(side, SIDE_PX) })
    .renderAsync();
  const saved = await square.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
  const jpeg = await temporary.read(saved.uri);
  [uri, saved.uri].forEach(temporary.discard);
  return { jpeg };
}

const options: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  allowsEditing: true,
  aspect: [1, 1],
};

export async function pick(
  source: 'camera' | 'library',
  temporary: Temporary,
): Promise<PickedPhoto> {
  // The system's photo picker needs no permission.
  if (source === 'library') {
    const chosen = await ImagePicker.launchImageLibraryAsync(options).catch(console.warn);
    return chosen ? shrink(chosen, temporary) : 'unreadable';
  }
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) return 'denied';
  const taken = await ImagePicker.launchCameraAsync(options).catch((error: { code?: string }) => {
    // Up to Android 9, opening the camera asks for storage too.
    if (error.code !== 'ERR_USER_REJECTED_PERMISSIONS') throw error;
  });
  return taken ? shrink(taken, temporary) : 'denied';
}

export async function takePending(temporary: Temporary): Promise<PickedPhoto> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? shrink(result, temporary) : 'cancelled';
}
