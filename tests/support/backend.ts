import { serve } from '../../server/serve';
import { weatherSettings, type WeatherSettings } from '../../server/weather/settings';
import type { MetStandIn } from './met-stand-in';

/** The real server on a free loopback port, in front of a stand-in for MET Norway. */
export async function startBackend(
  met: MetStandIn,
  {
    webRoot,
    port = 0,
    ...overrides
  }: Partial<WeatherSettings> & { webRoot?: string; port?: number } = {},
) {
  const warnings: string[] = [];
  const weather = {
    ...weatherSettings({
      WEATHER_CONTACT: 'tests@example.org',
      WEATHER_UPSTREAM_RATE: '20',
    }),
    warn: (message: string) => void warnings.push(message),
    ...overrides,
    upstreamUrl: met.url,
  };
  return { ...(await serve({ host: '127.0.0.1', port, weather, webRoot })), warnings };
}
