import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { parseNumber } from '@/core/numbers';
import type { Settings, UnitSystem } from '@/core/settings';
import { saveSettings } from '@/engine/records';
import { formatNumber, joinFacts, writeNumber } from '@/i18n/format';
import { Button } from '@/ui/button';
import { Chips } from '@/ui/chips';
import { Input } from '@/ui/input';
import { Card, Columns, ErrorText, Heading, Inline, Labelled, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useEngine, useSettings } from './engine-context';
import { reportFailedSave, saveFailed, useAction } from './use-action';

export const UnitsChoice = (props: {
  value: UnitSystem;
  onChange: (units: UnitSystem) => void;
}) => (
  <Stack gap={0}>
    <Heading>{t`Units`}</Heading>
    <Chips
      segmented
      {...props}
      label={t`Units`}
      options={[
        { value: 'metric', label: t`Metric` },
        { value: 'imperial', label: t`Imperial` },
      ]}
    />
  </Stack>
);

/** A coordinate has no thousands, so either mark is the decimal one. */
function readDegrees(text: string, limit: number): number | null {
  const degrees = parseNumber(text.replace(',', '.'), '.');
  return degrees !== null && Math.abs(degrees) <= limit ? degrees : null;
}

interface Typed {
  lat: string;
  lon: string;
  /** The location from before the typing. */
  before: Settings['location'];
}

export function LocationChoice() {
  const engine = useEngine();
  const run = useAction();
  const { location } = useSettings();
  const [typed, setTyped] = useState<Typed | null>(null);
  const [error, setError] = useState('');

  const written = (degrees?: number) => (degrees === undefined ? '' : writeNumber(degrees));
  const shown = typed ?? {
    lat: written(location?.lat),
    lon: written(location?.lon),
    before: location,
  };

  async function locate() {
    const found = await engine.device.locate();
    setError(found ? '' : t`Your location is not available. You can type it instead.`);
    if (found) await replace(found);
  }
  /** Kept as soon as both are valid, so that going on never drops them. Half of a number is not. */
  function type(change: Partial<Typed>) {
    const now = { ...shown, ...change };
    setTyped(now);
    const [lat, lon] = [readDegrees(now.lat, 90), readDegrees(now.lon, 180)];
    if (lat === null) setError(t`Enter a latitude from -90 to 90.`);
    else setError(lon === null ? t`Enter a longitude from -180 to 180.` : '');
    const kept = lat !== null && lon !== null ? { lat, lon } : now.before;
    saveSettings(engine, { location: kept }).catch(() => setError(saveFailed()));
  }
  async function replace(found: Settings['location']) {
    await saveSettings(engine, { location: found });
    setTyped(null);
  }

  return (
    <Stack gap={0}>
      <Heading>{t`Location`}</Heading>
      <Card>
        <Text variant="detail">{t`Optional, for the weather and the moon. It is sent with each request for a forecast, which is the app's only network traffic.`}</Text>
        {location && (
          <Inline>
            <Text variant="strong">
              {joinFacts(formatNumber(location.lat), formatNumber(location.lon))}
            </Text>
            <Button
              quiet
              tone="alarm"
              label={t`Remove location`}
              onPress={() => replace(null).catch(reportFailedSave)}
            />
          </Inline>
        )}
        <Button icon="place" label={t`Use my location`} onPress={() => run(locate)} />
        <Columns>
          <Labelled label={t`Latitude`}>
            <Input
              label={t`Latitude`}
              value={shown.lat}
              onChange={(text) => type({ lat: text ?? '' })}
            />
          </Labelled>
          <Labelled label={t`Longitude`}>
            <Input
              label={t`Longitude`}
              value={shown.lon}
              onChange={(text) => type({ lon: text ?? '' })}
            />
          </Labelled>
        </Columns>
        <ErrorText>{error}</ErrorText>
      </Card>
    </Stack>
  );
}
