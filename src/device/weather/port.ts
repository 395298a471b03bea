import type { Place } from '@/core/settings';
import type { WeatherAnswer } from '@/core/weather/cache';

export interface WeatherSource {
  /** Never rejects: a failure is an answer too. */
  fetch(place: Place): Promise<WeatherAnswer>;
}
