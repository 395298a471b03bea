import { t } from '@lingui/core/macro';
import { useEffect, useRef } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import type { Species } from '@/core/animals/species';
import { periodField, produces } from '@/core/medicine/withdrawal';
import type { HealthEvent } from '@/core/records/health-event';
import type { Draft } from '@/core/records/registry';
import { fold } from '@/core/text';
import { formatDay, joinFacts } from '@/i18n/format';
import { doseText } from '@/i18n/medicine';
import { lastUse, productsUsed } from '@/store/medicine/events';
import { Chips } from '@/ui/chips';
import { Text } from '@/ui/text';
import type { ForAnimals } from '../shared/animals-form';
import { TextField } from '../shared/fields';
import { useLive } from '../shared/use-live';

export type HealthValues = ForAnimals<Draft<'healthEvent'>> & { prefilled?: boolean };

/** What only a medicine has, and what its next use starts from. */
export const medicineFields = [
  ...(['reason', 'lotNumber', 'dose', 'doseUnit', 'route', 'doseCount', 'doseEveryDays'] as const),
  ...(['givenBy', 'vet', 'supplier', 'purchaseProof'] as const),
  ...produces.map(periodField),
];

const SUGGESTIONS = 5;

/** What the keeper typed stays. What an earlier match filled in leaves with that match. */
function usePrefill(last: HealthEvent | null) {
  const { getValues, setValue } = useFormContext<HealthValues>();
  const filled = useRef(new Map<string, unknown>());
  const from = useRef<string>(undefined);
  useEffect(() => {
    if (from.current === last?.id) return;
    from.current = last?.id;
    for (const name of medicineFields) {
      const value = getValues(name) ?? '';
      if (value !== '' && value !== filled.current.get(name)) continue;
      setValue(name, last?.[name] ?? null);
      filled.current.set(name, last?.[name]);
    }
    setValue('prefilled', last !== null);
  }, [last, getValues, setValue]);
}

/** The name. With a species it offers the products used in it, and fills in their last use. */
export function ProductField({ species }: { species: Species | null }) {
  const { setValue } = useFormContext<HealthValues>();
  const [id, type, name] = useWatch<HealthValues, ['id', 'type', 'name']>({
    name: ['id', 'type', 'name'],
  });
  const typed = fold(name ?? '');
  const last = useLive(lastUse, species, typed).data ?? null;
  usePrefill(last);
  const suggestions = (useLive(productsUsed, species).data ?? [])
    .filter((it) => (typed ? it.nameKey.includes(typed) : it.type === type) && it.nameKey !== typed)
    .slice(0, SUGGESTIONS);
  const day = last && formatDay(last.date);
  const lot = last?.lotNumber;
  return (
    <>
      <TextField name="name" label={t`Name`} autoFocus={!id && !name} />
      {suggestions.length > 0 && (
        <Chips
          label={t`Used before`}
          value={name}
          options={suggestions.map((it) => ({ value: it.name, label: it.name }))}
          onChange={(chosen) => setValue('name', chosen, { shouldDirty: true })}
        />
      )}
      {last && day ? (
        <Text variant="detail">
          {joinFacts(
            t`Filled in from ${day}`,
            last.reason,
            doseText(last),
            lot && t({ message: `Batch ${lot}`, context: 'of a medicine' }),
            last.givenBy,
            last.vet,
            last.supplier,
            last.purchaseProof,
          )}
        </Text>
      ) : null}
    </>
  );
}
