import { StyleSheet } from 'react-native';
import type { ForecastHour } from '@/core/weather/forecast';
import { startOf } from '@/core/weather/outlook';
import { formatDay, formatTime, joinFacts } from '@/i18n/format';
import { formatRain, formatTemperature, formatWind } from '@/i18n/weather-units';
import { Card, Heading } from '@/ui/layout';
import { View } from '@/ui/primitives';
import { Text } from '@/ui/text';
import { useTextScale } from '@/ui/text-size';
import { useEngine, useSettings } from '../../shared/engine-context';
import { SkyIcon, skyText } from './sky-icon';

/** The charts in figures, a card for each day. */
export function HourTable({ hours }: { hours: ForecastHour[] }) {
  const { clock } = useEngine().device;
  const { units } = useSettings();
  // Equal cells keep the columns straight, and wrap when the text is large.
  const cell = { flexGrow: 1, flexBasis: 54 * useTextScale() };
  const rows = hours.map((hour) => {
    const { day, time } = clock.local(startOf(hour));
    return {
      hour,
      day,
      time: formatTime(time),
      temperature: formatTemperature(hour.tempC, units),
      rain: hour.precipMm > 0 && formatRain(hour.precipMm, units),
      wind: formatWind(hour.windMs, units),
    };
  });
  return [...new Set(rows.map((it) => it.day))].map((day) => (
    <View key={day}>
      <Heading>{formatDay(day, 'long')}</Heading>
      <Card>
        {rows
          .filter((it) => it.day === day)
          .map(({ hour, time, temperature, rain, wind }) => (
            <View
              key={hour.time}
              accessible
              role="img"
              aria-label={joinFacts(time, skyText(hour.symbol), temperature, rain, wind)}
              style={styles.row}
            >
              <Text variant="detail" style={cell}>
                {time}
              </Text>
              <SkyIcon symbol={hour.symbol} />
              <Text variant="strong" align="end" style={cell}>
                {temperature}
              </Text>
              <Text variant="detail" tone="water" align="end" style={cell}>
                {rain}
              </Text>
              <Text variant="detail" align="end" style={cell}>
                {wind}
              </Text>
            </View>
          ))}
      </Card>
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 4 },
});
