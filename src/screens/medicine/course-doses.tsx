import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useFormContext, useWatch } from 'react-hook-form';
import { formatDay } from '@/i18n/format';
import { courseText } from '@/i18n/medicine';
import { dosesOf } from '@/store/medicine/events';
import { Button } from '@/ui/button';
import { Inline, Stack } from '@/ui/layout';
import { LoadFailure } from '@/ui/list';
import { Row, Rows } from '@/ui/row';
import { Text } from '@/ui/text';
import { useLive } from '../shared/use-live';
import type { HealthValues } from './product-field';

/** The doses after the first, each of which can be redated or deleted. */
export function CourseDoses({ eventId }: { eventId: string }) {
  const { setValue } = useFormContext<HealthValues>();
  const doseCount = useWatch<HealthValues, 'doseCount'>({ name: 'doseCount' }) || 1;
  const { data: doses, error, retry } = useLive(dosesOf, eventId);
  if (error) return <LoadFailure retry={retry} />;
  const given = (doses?.length ?? 0) + 1;
  const heading = doses && courseText({ doseCount, given });
  if (!heading) return null;
  return (
    <Stack gap={6}>
      <Text variant="strong">{heading}</Text>
      <Rows>
        {doses.map(({ id, date }, index) => {
          const number = index + 2;
          return (
            <Row
              key={id}
              title={t`Dose ${number}`}
              detail={formatDay(date)}
              onPress={() => router.push(`/doses/${id}`)}
            />
          );
        })}
      </Rows>
      {given < doseCount && (
        <Inline>
          <Button
            icon="add"
            label={t`Record a dose`}
            onPress={() => router.push(`/doses/new?eventId=${eventId}`)}
          />
          <Button
            tone="neutral"
            label={t`End the course early`}
            onPress={() => setValue('doseCount', given, { shouldDirty: true })}
          />
        </Inline>
      )}
    </Stack>
  );
}
