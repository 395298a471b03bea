import type { PickedPhoto } from './port';
import { JPEG_QUALITY, squareOf } from './square';

/** expo-image-manipulator calls `toBlob` three times, and Chromium can put each off for seconds. */
export async function shrink(uri: string): Promise<PickedPhoto> {
  const file = await (await fetch(uri)).blob();
  URL.revokeObjectURL(uri);
  const upright = await createImageBitmap(file).catch(console.warn);
  if (!upright) return 'unreadable';
  const { x, y, side, scaledSide } = squareOf(upright);
  const canvas = document.createElement('canvas');
  canvas.width = canvas.height = scaledSide;
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  // JPEG has no transparency, and would turn it black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, scaledSide, scaledSide);
  context.imageSmoothingQuality = 'high';
  context.drawImage(upright, x, y, side, side, 0, 0, scaledSide, scaledSide);
  upright.close();
  const [, base64 = ''] = canvas.toDataURL('image/jpeg', JPEG_QUALITY).split(',');
  return { jpeg: Uint8Array.from(atob(base64), (it) => it.charCodeAt(0)) };
}
