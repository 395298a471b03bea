import { t } from '@lingui/core/macro';
import {
  isFetchDue,
  isStale,
  type CachedForecast,
  type WeatherProblem,
} from '@/core/weather/cache';
import { refreshWeather } from '@/engine/weather/refresh';
import { joinFacts } from '@/i18n/format';
import { Button } from '@/ui/button';
import { Card } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useEngine } from '../../shared/engine-context';
import { useAction } from '../../shared/use-action';
import { useNow, type Weather } from './use-weather';

const MINUTE_MS = 60_000;

function ageText(ageMs: number): string {
  const minutes = Math.round(ageMs / MINUTE_MS);
  const hours = Math.floor(minutes / 60);
  if (hours > 0) return t`Updated ${hours} h ago`;
  return minutes > 0 ? t`Updated ${minutes} min ago` : t`Updated just now`;
}

/** How old the forecast is, and whose. */
export function Provenance({ forecast }: { forecast: CachedForecast }) {
  const now = useNow(MINUTE_MS);
  const updatedAt = Math.floor(forecast.updatedAt / MINUTE_MS) * MINUTE_MS;
  const isSuspect = forecast.isSample || isStale(forecast, now);
  return (
    <Text variant="small" tone={isSuspect ? 'alarm' : undefined}>
      {forecast.isSample
        ? t`Sample forecast, not real weather`
        : joinFacts(ageText(now - updatedAt), t`Based on data from MET Norway`)}
    </Text>
  );
}

function remedy(problem: WeatherProblem): string | undefined {
  if (problem === 'off')
    return t`To turn it on, start the server with WEATHER_CONTACT set to your email address.`;
  if (problem === 'unset')
    return t`To turn it on, build the app with EXPO_PUBLIC_BACKEND_URL set to your server.`;
  if (problem === 'no-forecast') return t`There is no forecast for this location.`;
  if (problem === 'refused') return t`The app will ask again within an hour.`;
}

/** Stands in for a forecast that never came, or whose hours have all passed. */
export function NoForecast({ weather }: { weather: Weather }) {
  const engine = useEngine();
  const run = useAction();
  const isDue = isFetchDue(weather, useNow(MINUTE_MS));
  const problem = weather.failure?.problem ?? (isDue ? null : 'unavailable');
  if (!problem)
    return (
      <Card>
        <Text variant="detail">{t`Getting the forecast…`}</Text>
      </Card>
    );
  const advice = remedy(problem);
  return (
    <Card>
      <Text variant="strong">
        {problem === 'offline' ? t`Weather unavailable offline` : t`Weather unavailable`}
      </Text>
      {advice ? <Text variant="detail">{advice}</Text> : null}
      {problem === 'unavailable' && isDue && (
        <Button
          tone="neutral"
          label={t`Try again`}
          onPress={() => run(() => refreshWeather(engine))}
        />
      )}
    </Card>
  );
}
