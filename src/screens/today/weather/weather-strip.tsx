import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { leadingAlerts } from '@/core/weather/alerts';
import { startOf } from '@/core/weather/outlook';
import { joinFacts } from '@/i18n/format';
import { formatDegrees, formatTemperature } from '@/i18n/weather-units';
import { Touchable, View } from '@/ui/primitives';
import { Text } from '@/ui/text';
import { RADIUS, useTheme } from '@/ui/theme';
import { useEngine, useSettings } from '../../shared/engine-context';
import { hourLabel } from './hour-label';
import { SkyIcon, skyText } from './sky-icon';
import { NoForecast, Provenance } from './status';
import type { Weather } from './use-weather';
import { WarningLine } from './warning-line';

const COLUMNS = 6;
const STEP_HOURS = 3;

export function WeatherStrip({ weather }: { weather: Weather }) {
  const { clock } = useEngine().device;
  const { units } = useSettings();
  const { card, line } = useTheme();
  const { forecast, ahead, alerts, groundFrost, now } = weather;
  if (!forecast || ahead.length === 0) return <NoForecast weather={weather} />;

  const columns = ahead
    .map((hour) => ({ ...hour, local: clock.local(startOf(hour)).time }))
    .filter((hour, index) => index === 0 || Number(hour.local.slice(0, 2)) % STEP_HOURS === 0)
    .slice(0, COLUMNS);
  const warnings = [...leadingAlerts(alerts), ...(groundFrost ? [groundFrost] : [])];
  return (
    <Touchable
      testID="weather-strip"
      accessibilityHint={t`Opens the 48-hour forecast`}
      onPress={() => router.push('/forecast')}
      style={[styles.card, { backgroundColor: card, borderColor: line }]}
    >
      {warnings.map((warning) => (
        <WarningLine flush key={warning.kind + warning.startsAt} warning={warning} />
      ))}
      <View style={styles.hours}>
        {columns.map((hour) => {
          const label = startOf(hour) <= now ? t`Now` : hourLabel(hour.local);
          const words = joinFacts(
            label,
            skyText(hour.symbol),
            formatTemperature(hour.tempC, units),
          );
          return (
            <View key={hour.time} role="img" aria-label={words} style={styles.hour}>
              <Text variant="detail">{label}</Text>
              <SkyIcon symbol={hour.symbol} />
              <Text variant="strong">{formatDegrees(hour.tempC, units)}</Text>
            </View>
          );
        })}
      </View>
      <View style={styles.footer}>
        <Provenance forecast={forecast} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS, overflow: 'hidden' },
  hours: { flexDirection: 'row', flexWrap: 'wrap', padding: 8, paddingBottom: 4, rowGap: 8 },
  hour: { flexGrow: 1, alignItems: 'center', paddingHorizontal: 2, gap: 2, minWidth: 44 },
  footer: { paddingHorizontal: 14, paddingBottom: 8 },
});
