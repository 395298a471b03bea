import { i18n, type MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { skyOf, type Sky } from '@/core/weather/sky';
import { Icon } from '@/ui/icon';
import { useTheme } from '@/ui/theme';

const partlyCloudy = msg`Partly cloudy`;
const skyLabels: Record<Sky, MessageDescriptor> = {
  sunny: msg`Sunny`,
  clearNight: msg`Clear sky`,
  partlyCloudy,
  partlyCloudyNight: partlyCloudy,
  cloudy: msg`Cloudy`,
  fog: msg`Fog`,
  rain: msg`Rain`,
  heavyRain: msg`Heavy rain`,
  sleet: msg`Sleet`,
  snow: msg`Snow`,
  thunder: msg`Thunderstorm`,
};

export function skyText(symbol: string): string | undefined {
  const sky = skyOf(symbol);
  return sky && i18n._(skyLabels[sky]);
}

export const SkyIcon = ({ symbol }: { symbol: string }) => (
  <Icon name={skyOf(symbol) ?? 'heat'} color={useTheme().muted} />
);
