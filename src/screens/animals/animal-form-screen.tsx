import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import { useController, useWatch } from 'react-hook-form';
import { species as allSpecies, speciesLabels } from '@/core/animals/species';
import { hasLeft, sexLabels, statusLabels, type Animal } from '@/core/records/animal';
import { fold } from '@/core/text';
import { saveAnimal, type AnimalValues } from '@/engine/animals/actions';
import type { Engine } from '@/engine/engine';
import { lastSpecies } from '@/store/animals';
import type { Db } from '@/store/connection';
import { saleDepartures } from '@/store/livestock/movements';
import { getRecord } from '@/store/records';
import { Chips } from '@/ui/chips';
import { Input } from '@/ui/input';
import { MomentInput } from '@/ui/moment-input';
import { choose } from '@/ui/overlays';
import { ChoiceField, DateField, Field, NumberField, optionsOf, TextField } from '../shared/fields';
import { MoreFields, RecordForm } from '../shared/form';
import { PhotoField } from '../shared/photo';
import { RecordField } from '../shared/record-picker';
import { TagWarning } from '../shared/tag-warning';
import { useLive } from '../shared/use-live';
import { Loaded, WithDraft } from '../shared/with-record';
import { askBeforeSelling } from './ask-before-selling';
import { GroupField } from './groups/group-field';

const BirthField = () => (
  <Field<string> name="birthDate" label={t`Birth date`}>
    {(input) => {
      const isDate = input.value?.includes('-');
      return (
        <>
          <MomentInput {...input} mode="date" value={isDate ? input.value : null} />
          {!isDate && (
            <Input
              {...input}
              label={t`Or only the year`}
              placeholder={t`Or only the year`}
              inputMode="numeric"
              onChange={(year) => input.onChange(year && fold(year).replaceAll('-', ''))}
            />
          )}
        </>
      );
    }}
  </Field>
);

function AnimalFields({ isNew }: { isNew: boolean }) {
  const { id, tag, species, status, isFlock } = useWatch<AnimalValues>();
  return (
    <>
      {isNew && <FlockSwitch />}
      <TextField name="name" label={t`Name`} autoFocus={isNew} />
      {isNew && isFlock && <NumberField name="head" label={t`Head count`} />}
      {!(isNew && isFlock) && <TextField name="tag" label={t`Tag`} />}
      <TagWarning tag={tag} id={id} />
      <ChoiceField name="species" label={t`Species`} options={optionsOf(speciesLabels)} />
      {!isFlock && <ChoiceField name="sex" label={t`Sex`} options={optionsOf(sexLabels)} />}
      <ChoiceField name="status" label={t`Status`} options={optionsOf(statusLabels)} />
      {status && hasLeft(status) && <DateField name="leftOn" label={t`Date`} />}
      <MoreFields>
        <TextField name="breed" label={t`Breed`} />
        <BirthField />
        {!isFlock && (
          <>
            <RecordField
              name="motherId"
              label={t`Mother`}
              filter={{ kind: 'animal', species, sex: 'female' }}
            />
            <RecordField
              name="fatherId"
              label={t`Father`}
              filter={{ kind: 'animal', species, sex: 'male' }}
            />
          </>
        )}
        <GroupField />
        {isNew && (
          <>
            <DateField name="arrivedOn" label={t`Arrived on`} />
            <TextField name="holding" label={t`From which holding`} />
          </>
        )}
        <TextField multiline name="notes" label={t`Notes`} />
        <PhotoField />
      </MoreFields>
    </>
  );
}

function FlockSwitch() {
  const { field } = useController<AnimalValues, 'isFlock'>({ name: 'isFlock' });
  return (
    <Chips
      segmented
      label={t`Type`}
      value={field.value}
      onChange={field.onChange}
      options={[
        { value: false, label: t`One animal` },
        { value: true, label: t`A flock` },
      ]}
    />
  );
}

function AnimalForm({ stored }: { stored: Partial<Animal> }) {
  const params = useLocalSearchParams<{ species?: string; groupId?: string }>();
  const species = allSpecies.find((it) => it === params.species);
  const start = {
    sex: 'unknown',
    status: 'healthy',
    isFlock: false,
    head: null,
  } as const;
  async function save(engine: Engine, values: AnimalValues) {
    const { id } = stored;
    const isSale =
      id &&
      values.status === 'sold' &&
      (stored.status !== 'sold' || values.leftOn !== stored.leftOn);
    if (isSale && !(await askBeforeSelling(engine, [id], values.leftOn ?? engine.today())))
      return false;
    const isUnsold = id && stored.status === 'sold' && values.status !== 'sold';
    if (!isUnsold || (await saleDepartures(engine.db, [id])).length === 0)
      return saveAnimal(engine, values);
    const hasDied = values.status === 'deceased';
    const answer = await choose(t`Its sale is in the register as a departure. What happened?`, [
      hasDied ? t`It died after it was sold` : t`It came back today`,
      t`It was never sold`,
    ]);
    const unsold = answer ? 'mistake' : hasDied ? undefined : 'cameBack';
    return answer !== null && saveAnimal(engine, { ...values, unsold });
  }
  return (
    <Loaded live={useLive(readDefaults, stored.groupId ?? params.groupId ?? '')}>
      {(defaults) => (
        <RecordForm<'animal', AnimalValues>
          kind="animal"
          title={stored.id ? t`Edit animal` : t`New animal`}
          initial={{ ...start, ...defaults, ...(species && { species }), ...stored }}
          save={save}
          deletable={false}
        >
          <AnimalFields isNew={!stored.id} />
        </RecordForm>
      )}
    </Loaded>
  );
}

const readDefaults = async (db: Db, groupId: string) => ({
  groupName: (await getRecord(db, 'animalGroup', groupId))?.name ?? '',
  species: await lastSpecies(db),
});

export const AnimalFormScreen = () => (
  <WithDraft kind="animal">{(stored) => <AnimalForm stored={stored} />}</WithDraft>
);
