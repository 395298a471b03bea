import { liveWeather } from './live';
import type { WeatherSource } from './port';

/** The server of the page. The browser's own cache would keep the place after an erase. */
export const weather: WeatherSource = liveWeather('', { cache: 'no-store' });
