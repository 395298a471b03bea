import * as ImagePicker from 'expo-image-picker';
import type { PickedPhoto } from './port';
import { shrink } from './shrink';

const photoOf = async ({ assets }: ImagePicker.ImagePickerResult): Promise<PickedPhoto> =>
  assets?.[0] ? shrink(assets[0].uri) : 'cancelled';

const options: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  allowsEditing: true,
  aspect: [1, 1],
};

export async function pick(source: 'camera' | 'library'): Promise<PickedPhoto> {
  // The system's photo picker needs no permission.
  if (source === 'library') {
    const chosen = await ImagePicker.launchImageLibraryAsync(options).catch(console.warn);
    return chosen ? photoOf(chosen) : 'unreadable';
  }
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) return 'denied';
  const taken = await ImagePicker.launchCameraAsync(options).catch((error: { code?: string }) => {
    // Up to Android 9, opening the camera asks for storage too.
    if (error.code !== 'ERR_USER_REJECTED_PERMISSIONS') throw error;
  });
  return taken ? photoOf(taken) : 'denied';
}

export async function takePending(): Promise<PickedPhoto> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? photoOf(result) : 'cancelled';
}
