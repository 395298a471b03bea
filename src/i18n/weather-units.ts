import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import type { UnitSystem } from '@/core/settings';

export const temperatureIn = (tempC: number, units: UnitSystem) =>
  units === 'metric' ? tempC : tempC * 1.8 + 32;
export const rainIn = (mm: number, units: UnitSystem) => (units === 'metric' ? mm : mm / 25.4);
export const windIn = (ms: number, units: UnitSystem) =>
  units === 'metric' ? ms * 3.6 : ms / 0.44704;

/** `|| 0` keeps a slight frost from reading as minus zero. */
export const formatWhole = (value: number) => i18n.number(Math.round(value) || 0).replace('-', '−');

/** Where the scale is plain from the context. */
export const formatDegrees = (tempC: number, units: UnitSystem) =>
  `${formatWhole(temperatureIn(tempC, units))}°`;

export const scaleOf = (units: UnitSystem) => (units === 'metric' ? t`°C` : t`°F`);

export const formatTemperature = (tempC: number, units: UnitSystem) =>
  `${formatWhole(temperatureIn(tempC, units))}\u00a0${scaleOf(units)}`;

export function formatRain(mm: number, units: UnitSystem): string {
  const amount = i18n.number(rainIn(mm, units), {
    maximumFractionDigits: units === 'metric' ? 1 : 2,
  });
  return units === 'metric' ? t`${amount} mm` : t({ message: `${amount} in`, context: 'inches' });
}

export function formatWind(ms: number, units: UnitSystem): string {
  const speed = formatWhole(windIn(ms, units));
  return units === 'metric' ? t`${speed} km/h` : t`${speed} mph`;
}
