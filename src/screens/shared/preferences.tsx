import { t } from '@lingui/core/macro';
import { useState } from 'react';
import type { UnitSystem } from '@/core/settings';
import { saveSettings } from '@/engine/records';
import { formatNumber, joinFacts } from '@/i18n/format';
import { Button } from '@/ui/button';
import { Chips } from '@/ui/chips';
import { NumberInput } from '@/ui/input';
import { Card, Columns, ErrorText, Heading, Inline, Labelled, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useEngine, useSettings } from './engine-context';
import { saveFailed, useAction } from './use-action';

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

const isWithin = (value: number | null, limit: number): value is number =>
  value !== null && Math.abs(value) <= limit;

export function LocationChoice() {
  const engine = useEngine();
  const run = useAction();
  const { location } = useSettings();
  const [lat, setLat] = useState<number | null>(null);
  const [lon, setLon] = useState<number | null>(null);
  const [error, setError] = useState('');

  async function locate() {
    const found = await engine.device.locate();
    setError(found ? '' : t`Your location is not available. You can type it instead.`);
    if (found) await saveSettings(engine, { location: found });
  }
  /** Kept as soon as both are valid, so that going on never drops them. */
  function keepTyped(lat: number | null, lon: number | null) {
    setLat(lat);
    setLon(lon);
    if (!isWithin(lat, 90)) return setError(t`Enter a latitude from -90 to 90.`);
    if (!isWithin(lon, 180)) return setError(t`Enter a longitude from -180 to 180.`);
    setError('');
    saveSettings(engine, { location: { lat, lon } }).catch(() => setError(saveFailed()));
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
              onPress={() => run(() => saveSettings(engine, { location: null }))}
            />
          </Inline>
        )}
        <Button icon="place" label={t`Use my location`} onPress={() => run(locate)} />
        <Columns>
          <Labelled label={t`Latitude`}>
            <NumberInput
              inputMode="text"
              label={t`Latitude`}
              value={lat}
              onChange={(it) => keepTyped(it, lon)}
            />
          </Labelled>
          <Labelled label={t`Longitude`}>
            <NumberInput
              inputMode="text"
              label={t`Longitude`}
              value={lon}
              onChange={(it) => keepTyped(lat, it)}
            />
          </Labelled>
        </Columns>
        <ErrorText>{error}</ErrorText>
      </Card>
    </Stack>
  );
}
