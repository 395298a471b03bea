import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import {
  productionLabels,
  productionTypes,
  unitsByType,
  type ProductionType,
} from '@/core/records/production';
import { displayUnits, unitLabels, type Unit } from '@/core/units';
import { deleteProduction, type ProductionValues } from '@/engine/production';
import type { Db } from '@/store/connection';
import { listGroups } from '@/store/livestock/groups';
import { lastEntries, usualLayer } from '@/store/production';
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
} from '../shared/fields';
import { afterAsking, RecordForm } from '../shared/form';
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

async function readDefaults(db: Db) {
  const last = await lastEntries(db);
  return { last, layerId: await usualLayer(db, last.find((it) => it.type === 'eggs')?.animalId) };
}

type Defaults = (type: ProductionType) => { unit: Unit; animalId: string | undefined };

function EntryFields({ defaultsFor }: { defaultsFor: Defaults }) {
  const { setValue } = useFormContext<ProductionValues>();
  const { id, type, unit, date, animalId, plantId, sourceName } = useWatch<ProductionValues>();
  const dropKeptName = () => setValue('sourceName', null, { shouldDirty: Boolean(sourceName) });
  const source = { label: t`Source`, keptName: sourceName, onChoose: dropKeptName };
  // An earlier day's entry may be of an animal that has left since.
  const gone = date === useToday() ? false : undefined;

  const left = useRef<Partial<Record<ProductionType, Pick<ProductionValues, 'unit' | 'animalId'>>>>(
    {},
  );
  /** A type comes back as it was left. Otherwise a stored unit, and any source, stay if they fit. */
  function followType(from: ProductionType, to: ProductionType) {
    left.current[from] = { unit, animalId };
    const usual = defaultsFor(to);
    const next = left.current[to] ?? {
      unit: id && unit && unitsByType[to].includes(unit) ? unit : usual.unit,
      animalId: [from, to].includes('eggs') ? (id ? null : usual.animalId) : animalId,
    };
    setValue('unit', next.unit);
    setValue('animalId', next.animalId ?? null);
  }
  return (
    <>
      <Field<ProductionType> name="type" label={t`Type`}>
        {(input) => (
          <Chips
            {...input}
            options={optionsOf(productionLabels)}
            onChange={(chosen) => {
              if (type && chosen !== type) followType(type, chosen);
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
        <RecordField key="plant" name="plantId" {...source} filter={{ kind: 'plant' }} />
      ) : (
        <RecordField
          key="animal"
          name="animalId"
          {...source}
          filter={{ kind: 'animal', gone, isPoultry: type === 'eggs' }}
        />
      )}
      {type !== 'crop' && !animalId && <GroupSource />}
      {!id && type === 'crop' && plantId ? (
        <ChoiceField<boolean | string>
          name="finished"
          label={t`Is this crop finished? Yes archives the plant.`}
          options={[
            { value: true, label: t`Yes` },
            { value: false, label: t`No` },
            { value: 'thisYear', label: t`Until next year` },
          ]}
        />
      ) : null}
      {id && !animalId && (type === 'milk' || type === 'eggs') ? (
        <SwitchField name="withheld" label={t`Withheld`} />
      ) : null}
      <TextField multiline name="note" label={t`Note`} />
    </>
  );
}

export function ProductionFormScreen() {
  const params = useLocalSearchParams<{ type?: string; plantId?: string; task?: string }>();
  const { volume, mass } = displayUnits[useSettings().units];
  const usual = { milk: volume, eggs: 'count', wool: mass, crop: mass } as const;
  const prefill = {
    date: useToday(),
    plantId: params.plantId,
    finished: params.plantId ? false : undefined,
    closesTask: Boolean(params.task),
  };
  return (
    <Loaded live={useLive(readDefaults)}>
      {({ last, layerId }) => {
        const type = productionTypes.find((it) => it === params.type) ?? last[0]?.type ?? 'milk';
        const defaultsFor: Defaults = (chosen) => ({
          unit: last.find((it) => it.type === chosen)?.unit ?? usual[chosen],
          animalId: chosen === 'eggs' ? layerId : undefined,
        });
        return (
          <WithDraft kind="production">
            {(stored) => (
              <RecordForm
                kind="production"
                title={t`Production entry`}
                initial={{ ...prefill, type, ...defaultsFor(type), ...stored }}
                save={saveAskingIfWithheld}
                remove={afterAsking(deleteProduction)}
              >
                <EntryFields defaultsFor={defaultsFor} />
              </RecordForm>
            )}
          </WithDraft>
        );
      }}
    </Loaded>
  );
}
