import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { PickedPhoto } from './port';
import { JPEG_QUALITY, squareOf } from './square';

function discard(uri: string) {
  if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
}

/** Takes the image at the picker's temporary address, and removes it from there. */
export async function shrink(uri: string): Promise<PickedPhoto> {
  // The picker's own width and height can be 0, or those before the image is turned upright.
  const upright = await ImageManipulator.manipulate(uri).renderAsync().catch(console.warn);
  if (!upright) {
    discard(uri);
    return 'unreadable';
  }
  const { x, y, side, scaledSide } = squareOf(upright);
  const square = await ImageManipulator.manipulate(uri)
    .crop({ originX: x, originY: y, width: side, height: side })
    .resize({ width: scaledSide })
    .renderAsync();
  const saved = await square.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  const jpeg = await new File(saved.uri).bytes();
  [uri, saved.uri].forEach(discard);
  return { jpeg };
}
