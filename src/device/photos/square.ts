const SIDE_PX = 1024;
export const JPEG_QUALITY = 0.8;

/** The middle of an upright image, and the side that it is scaled to. */
export function squareOf({ width, height }: { width: number; height: number }) {
  const side = Math.min(width, height);
  const [x, y] = [Math.floor((width - side) / 2), Math.floor((height - side) / 2)];
  return { x, y, side, scaledSide: Math.min(side, SIDE_PX) };
}
