import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import { convert, displayUnits, unitLabels } from '@/core/units';
import { NumberInput } from '@/ui/input';
import { useSettings, useToday } from '../shared/engine-context';
import { DateField, Field, TimeField } from '../shared/fields';
import { RecordForm } from '../shared/form';
import { WithDraft } from '../shared/with-record';

export function WateringFormScreen() {
  const { volume } = displayUnits[useSettings().units];
  const { plantId } = useLocalSearchParams<{ plantId?: string }>();
  const date = useToday();
  const unit = i18n._(unitLabels[volume]);
  // Ten digits hide the error of converting there and back.
  const shown = (litres?: number | null) =>
    litres && Number(convert(litres, 'L', volume).toPrecision(10));
  return (
    <WithDraft kind="watering">
      {(stored) => (
        <RecordForm kind="watering" title={t`Watering`} initial={{ plantId, date, ...stored }}>
          <Field<number> name="amountL" label={t`Amount (${unit})`}>
            {({ label, value, onChange }) => (
              <NumberInput
                label={label}
                value={shown(value)}
                onChange={(typed) => onChange(typed && convert(typed, volume, 'L'))}
              />
            )}
          </Field>
          <DateField name="date" label={t`Date`} />
          <TimeField name="time" label={t`Time`} />
        </RecordForm>
      )}
    </WithDraft>
  );
}
