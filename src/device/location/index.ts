import type { Locate } from './port';

export const locate: Locate = async () => {
  try {
    const Location = await import('expo-location');
    if (!(await Location.requestForegroundPermissionsAsync()).granted) return null;
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low });
    return { lat: Number(coords.latitude.toFixed(4)), lon: Number(coords.longitude.toFixed(4)) };
  } catch {
    return null;
  }
};
