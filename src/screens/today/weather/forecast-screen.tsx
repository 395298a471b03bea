import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { Linking } from 'react-native';
import { MOST_NAMED } from '@/store/outdoor-plants';
import { BelowFold } from '@/ui/below-fold';
import { Button } from '@/ui/button';
import { Stack } from '@/ui/layout';
import { View } from '@/ui/primitives';
import { Row, Rows } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useSettings } from '../../shared/engine-context';
import { ForecastCharts } from './forecast-charts';
import { HourTable } from './hour-table';
import { NoForecast, Provenance } from './status';
import { useWeather, type Weather } from './use-weather';
import { WarningLine } from './warning-line';

const LICENCE_URL = 'https://creativecommons.org/licenses/by/4.0/';

function PlantsAtRisk({ plants }: { plants: Weather['alerts'][number]['tender'] }) {
  if (plants.length === 0) return null;
  return (
    <View>
      <Rows title={t`Tender plants outside`}>
        {plants.map(({ id, name, place }) => (
          <Row
            key={id}
            title={name}
            detail={place ?? undefined}
            onPress={() => router.push(`/plants/${id}`)}
          />
        ))}
      </Rows>
      {plants.length === MOST_NAMED && <Text variant="detail">{t`There may be more.`}</Text>}
    </View>
  );
}

function Forecast({ weather }: { weather: Weather }) {
  const { forecast, ahead, alerts, groundFrost } = weather;
  if (!forecast || ahead.length === 0) return <NoForecast weather={weather} />;
  const warnings = [...alerts, ...(groundFrost ? [groundFrost] : [])];
  // The hardest frost harms every plant that a lighter one does.
  const [atRisk = []] = warnings.map((it) => it.tender).sort((a, b) => b.length - a.length);
  return (
    <Stack>
      {warnings.map((warning) => (
        <WarningLine key={`${warning.kind} ${warning.startsAt}`} warning={warning} />
      ))}
      <ForecastCharts hours={ahead} />
      <Provenance forecast={forecast} />
      <PlantsAtRisk plants={atRisk} />
      <BelowFold>
        <HourTable hours={ahead} />
      </BelowFold>
      {!forecast.isSample && (
        <Button
          tone="neutral"
          label={t`Data licence: CC BY 4.0`}
          onPress={() => void Linking.openURL(LICENCE_URL).catch(console.warn)}
        />
      )}
    </Stack>
  );
}

export function ForecastScreen() {
  const weather = useWeather();
  const { location } = useSettings();
  return (
    <Screen title={t`Next 48 hours`}>
      {weather && <Forecast weather={weather} />}
      {!location && (
        <>
          <Text>{t`Set a location to see the weather.`}</Text>
          <Button label={t`Settings`} onPress={() => router.push('/settings')} />
        </>
      )}
    </Screen>
  );
}
