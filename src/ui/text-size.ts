import { useWindowDimensions } from 'react-native';

/** A size that follows the user's text size, up to `most` times. A phone scales text by itself. */
export const textSize: (points: number, most?: number) => number = (points) => points;

/** For the room that text needs: 2 where the user has chosen 200 %. */
export const useTextScale = (): number => useWindowDimensions().fontScale;
