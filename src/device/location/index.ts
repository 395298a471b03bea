import type { LocationObject } from 'expo-location';
import type { Locate } from './port';

/** Indoors, Android can wait for a position without end. */
const PATIENCE_MS = 20_000;

export const locate: Locate = async () => {
  try {
    const Location = await import('expo-location');
    if (!(await Location.requestForegroundPermissionsAsync()).granted) return null;
    const { coords } = await new Promise<LocationObject>((found, fail) => {
      const timer = setTimeout(fail, PATIENCE_MS);
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low })
        .then(found, fail)
        .finally(() => clearTimeout(timer));
    });
    return { lat: Number(coords.latitude.toFixed(4)), lon: Number(coords.longitude.toFixed(4)) };
  } catch {
    return null;
  }
};
