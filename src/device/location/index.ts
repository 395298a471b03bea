import * as Location from 'expo-location';
import type { Locate } from './port';

export const locate: Locate = async () => {
  try {
    if (!(await Location.requestForegroundPermissionsAsync()).granted) return null;
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low });
    return { lat: Number(coords.latitude.toFixed(4)), lon: Number(coords.longitude.toFixed(4)) };
  } catch {
    return null;
  }
};
