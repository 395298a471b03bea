import { useEffect } from 'react';
import { keepWeatherFresh } from '@/engine/weather/refresh';
import { useEngine, useSettings } from '../shared/engine-context';

/** Has no picture: it fetches the forecast whenever one is due. */
export function FreshWeather() {
  const engine = useEngine();
  const { onboarded } = useSettings();
  useEffect(() => (onboarded ? keepWeatherFresh(engine) : undefined), [engine, onboarded]);
  return null;
}
