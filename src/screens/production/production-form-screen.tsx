import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import { useFormContext, useWatch } from 'react-hook-form';
import {
  productionLabels,
  productionTypes,
  unitsByType,
  type ProductionType,
} from '@/core/records/production';
import { displayUnits, unitLabels, type Unit } from '@/core/units';
import type { ProductionValues } from '@/engine/production';
import { listGroups } from '@/store/livestock/groups';
import { lastUnits } from '@/store/production';
import { Chips } from '@/ui/chips';
import { useSettings, useToday } from '../shared/engine-context';
import {
  ChoiceField,
  DateField,
  Field,
  NumberField,
  optionsOf,
  SwitchField,
  TextField,
  YesNoField,
} from '../shared/fields';
import { RecordForm } from '../shared/form';
import { RecordField } from '../shared/record-picker';
import { useLive, usePaged } from '../shared/use-live';
import { Loaded, WithDraft } from '../shared/with-record';
import { saveAskingIfWithheld } from './ask-withheld';

function GroupSource() {
  const groups = usePaged(listGroups, null).data ?? [];
  if (groups.length === 0) return null;
  return (
    <Field<string> name="groupId" label={t`Or a group`}>
      {(input) => (
        <Chips
          {...input}
          value={input.value ?? null}
          options={[
            { value: null, label: t`None` },
            ...groups.map((it) => ({ value: it.id, label: it.name })),
          ]}
        />
      )}
    </Field>
  );
}

function EntryFields({ unitFor }: { unitFor: (type: ProductionType) => Unit }) {
  const { setValue } = useFormContext<ProductionValues>();
  const { id, type, animalId, plantId } = useWatch<ProductionValues>();
  return (
    <>
      <Field<ProductionType> name="type" label={t`Type`}>
        {(input) => (
          <Chips
            {...input}
            options={optionsOf(productionLabels)}
            onChange={(chosen) => {
              if (chosen !== type) setValue('unit', unitFor(chosen));
              input.onChange(chosen);
            }}
          />
        )}
      </Field>
      <NumberField name="quantity" label={t`Quantity`} autoFocus={!id} />
      {type && type !== 'eggs' && (
        <ChoiceField
          name="unit"
          label={t`Unit`}
          options={optionsOf(unitLabels, unitsByType[type])}
        />
      )}
      <DateField name="date" label={t`Date`} />
      {type === 'crop' ? (
        <RecordField key="plant" name="plantId" label={t`Source`} filter={{ kind: 'plant' }} />
      ) : (
        <RecordField
          key="animal"
          name="animalId"
          label={t`Source`}
          filter={{ kind: 'animal', gone: false }}
        />
      )}
      {type !== 'crop' && !animalId && <GroupSource />}
      {!id && type === 'crop' && plantId ? (
        <YesNoField name="finished" label={t`Is this crop finished? Yes archives the plant.`} />
      ) : null}
      {id && !animalId && (type === 'milk' || type === 'eggs') ? (
        <SwitchField name="withheld" label={t`Withheld`} />
      ) : null}
      <TextField multiline name="note" label={t`Note`} />
    </>
  );
}

export function ProductionFormScreen() {
  const params = useLocalSearchParams<{ type?: string; plantId?: string }>();
  const type = productionTypes.find((it) => it === params.type) ?? 'milk';
  const { volume, mass } = displayUnits[useSettings().units];
  const usual = { milk: volume, eggs: 'count', wool: mass, crop: mass } as const;
  const prefill = {
    type,
    date: useToday(),
    plantId: params.plantId,
    finished: params.plantId ? false : undefined,
  };
  return (
    <Loaded live={useLive(lastUnits)}>
      {(last) => {
        const unitFor = (it: ProductionType) => last[it] ?? usual[it];
        return (
          <WithDraft kind="production">
            {(stored) => (
              <RecordForm
                kind="production"
                title={t`Production entry`}
                initial={{ ...prefill, unit: unitFor(type), ...stored }}
                save={saveAskingIfWithheld}
              >
                <EntryFields unitFor={unitFor} />
              </RecordForm>
            )}
          </WithDraft>
        );
      }}
    </Loaded>
  );
}
