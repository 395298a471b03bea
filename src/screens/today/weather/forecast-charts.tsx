import { t } from '@lingui/core/macro';
import type { ForecastHour } from '@/core/weather/forecast';
import { startOf, totalMm } from '@/core/weather/outlook';
import { formatDay, formatNumber } from '@/i18n/format';
import {
  formatRain,
  formatTemperature,
  formatWhole,
  formatWind,
  rainIn,
  temperatureIn,
  windIn,
} from '@/i18n/weather-units';
import { Card, Stack } from '@/ui/layout';
import { useTextScale } from '@/ui/text-size';
import { useEngine, useSettings } from '../../shared/engine-context';
import { hourLabel } from './hour-label';
import { HourlyChart } from './hourly-chart';

/** A label needs this many hours of room after its line. */
const LABEL_HOURS = 6;

/** The next multiple of `step`, so that both ends of a scale and its middle are round. */
const roundUp = (value: number, step: number) => Math.ceil(value / step) * step;
const fromZero = (values: number[], step: number): [number, number] => [
  0,
  roundUp(Math.max(step, ...values), step),
];

export function ForecastCharts({ hours }: { hours: ForecastHour[] }) {
  const { clock } = useEngine().device;
  const { units } = useSettings();
  const hasRoomForNoon = useTextScale() < 1.5;
  const marks = hours.slice(0, -LABEL_HOURS).flatMap((hour, index) => {
    const { day, time } = clock.local(startOf(hour));
    if (time.startsWith('00')) return { index, label: formatDay(day, 'weekday') };
    return hasRoomForNoon && time.startsWith('12') ? { index, label: hourLabel(time) } : [];
  });
  const temperatures = hours.map((it) => temperatureIn(it.tempC, units));
  const rains = hours.map((it) => rainIn(it.precipMm, units));
  const winds = hours.map((it) => windIn(it.windMs, units));
  const lowest = formatTemperature(Math.min(...hours.map((it) => it.tempC)), units);
  const highest = formatTemperature(Math.max(...hours.map((it) => it.tempC)), units);
  const rain = formatRain(totalMm(hours), units);
  const speed = formatWind(Math.max(...hours.map((it) => it.windMs)), units);
  return (
    <Card>
      <Stack gap={16}>
        <HourlyChart
          title={t`Temperature`}
          summary={t`From ${lowest} to ${highest}`}
          values={temperatures}
          span={[
            -roundUp(1 - Math.min(...temperatures), 2),
            roundUp(1 + Math.max(...temperatures), 2),
          ]}
          format={(value) => `${formatWhole(value)}°`}
          threshold={temperatureIn(0, units)}
          marks={marks}
          tone="alarm"
          height={130}
        />
        <HourlyChart
          bars
          title={t`Rain`}
          summary={t`Total: ${rain}`}
          values={rains}
          span={fromZero(rains, units === 'metric' ? 2 : 0.1)}
          format={formatNumber}
          marks={marks}
          tone="water"
          height={80}
        />
        <HourlyChart
          title={t`Wind`}
          summary={t`Up to ${speed}`}
          values={winds}
          span={fromZero(winds, 20)}
          format={formatWhole}
          marks={marks}
          tone="neutral"
          height={80}
        />
      </Stack>
    </Card>
  );
}
