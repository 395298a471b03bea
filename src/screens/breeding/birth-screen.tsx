import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { poultry } from '@/core/animals/species';
import type { Day } from '@/core/days';
import { animalLabel, sexLabels, type Animal } from '@/core/records/animal';
import { LARGEST_LITTER, recordBirth, youngLabel, type BirthValues } from '@/engine/breeding/birth';
import type { Engine } from '@/engine/engine';
import { formatNumber } from '@/i18n/format';
import { youngOf } from '@/store/animals';
import { listExpected, serviceBefore } from '@/store/breeding';
import type { Db } from '@/store/connection';
import { getRecord } from '@/store/records';
import { Chips } from '@/ui/chips';
import { Input } from '@/ui/input';
import { Card } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useToday } from '../shared/engine-context';
import { DateField, Field, NumberField, optionsOf, TextField } from '../shared/fields';
import { RecordForm } from '../shared/form';
import { TagWarning } from '../shared/tag-warning';
import { offerUndo } from '../shared/use-action';
import { useLive } from '../shared/use-live';
import { Loaded } from '../shared/with-record';
import { SireField } from './sire-field';

/** From a task, `after` names the step that it counts from. */
async function readBirth(db: Db, today: Day, animalId = '', after = '') {
  const named = await getRecord(db, 'breeding', after);
  const dam = await getRecord(db, 'animal', named?.animalId ?? animalId);
  if (!dam) return null;
  const expected = await listExpected(db, { today, animalId: dam.id });
  const clutch = expected.find((it) => it.kind === 'hatch' && (!named || it.id === named.id));
  const step = clutch
    ? await getRecord(db, 'breeding', clutch.id)
    : await serviceBefore(db, dam.id, today);
  const initial: BirthValues = {
    animalId: dam.id,
    date: today,
    sireId: step?.sireId,
    sireName: step?.sireName,
    count: poultry.includes(dam.species) ? null : 1,
    clutch,
  };
  return { dam, initial };
}

function YoungFields({ index, placeholder }: { index: number; placeholder: string }) {
  const number = formatNumber(index + 1);
  const title = t({ message: `Young ${number}`, context: 'one newborn animal' });
  const named = (label: string) => `${title}: ${label}`;
  return (
    <Card>
      <Text variant="heading">{title}</Text>
      <Field<string> name={`young.${index}.name`} label={t`Name`}>
        {(input) => <Input {...input} label={named(input.label)} placeholder={placeholder} />}
      </Field>
      <Field<string> name={`young.${index}.tag`} label={t`Tag`}>
        {(input) => (
          <>
            <Input {...input} label={named(input.label)} />
            <TagWarning tag={input.value} />
          </>
        )}
      </Field>
      <Field<string> name={`young.${index}.sex`} label={t`Sex`}>
        {(input) => (
          <Chips
            {...input}
            label={named(input.label)}
            value={input.value ?? 'unknown'}
            options={optionsOf(sexLabels)}
          />
        )}
      </Field>
    </Card>
  );
}

const sireOf = (it?: BirthValues) => [it?.sireId ?? null, it?.sireName ?? null] as const;

/** The sire follows the date until the keeper chooses one: she may have been served again since. */
function useSireOfDate(damId: string, date: Day) {
  const { getValues, setValue } = useFormContext<BirthValues>();
  const { data: service, isLoading } = useLive(serviceBefore, damId, date);
  const followed = useRef(sireOf(getValues()).join());
  useEffect(() => {
    if (isLoading || getValues('clutch') || sireOf(getValues()).join() !== followed.current) return;
    const [id, name] = sireOf(service);
    setValue('sireId', id);
    setValue('sireName', name);
    followed.current = [id, name].join();
  }, [service, isLoading, getValues, setValue]);
}

function BirthFields({ dam }: { dam: Animal }) {
  const [count, date] = useWatch<BirthValues, ['count', 'date']>({ name: ['count', 'date'] });
  useSireOfDate(dam.id, date ?? '');
  const earlier = useLive(youngOf, 'motherId', dam.id).data ?? [];
  const length = dam.isFlock || !count || count > LARGEST_LITTER ? 0 : count;
  return (
    <>
      <Text variant="heading">{animalLabel(dam)}</Text>
      <DateField name="date" label={t`Date`} />
      <NumberField name="count" label={t`Number of young`} />
      {dam.isFlock ? (
        <Text variant="detail">{t`They are added to the flock's head count.`}</Text>
      ) : (
        <SireField species={dam.species} damIds={[dam.id]} />
      )}
      {Array.from({ length }, (_, index) => (
        <YoungFields
          key={index}
          index={index}
          placeholder={youngLabel(dam, earlier, date ?? '', index)}
        />
      ))}
      <TextField multiline name="notes" label={t`Notes`} />
    </>
  );
}

const save = async (engine: Engine, values: BirthValues) =>
  offerUndo(t`Birth recorded`, await recordBirth(engine, values));

export function BirthScreen() {
  const { animalId, after } = useLocalSearchParams<{ animalId?: string; after?: string }>();
  return (
    <Loaded live={useLive(readBirth, useToday(), animalId, after)}>
      {({ dam, initial }) => (
        <RecordForm kind="breeding" title={t`Birth or hatch`} initial={initial} save={save}>
          <BirthFields dam={dam} />
        </RecordForm>
      )}
    </Loaded>
  );
}
