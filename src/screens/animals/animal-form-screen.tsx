import { t } from '@lingui/core/macro';
import { useWatch } from 'react-hook-form';
import { speciesLabels } from '@/core/animals/species';
import { hasLeft, sexLabels, statusLabels } from '@/core/records/animal';
import type { Draft } from '@/core/records/registry';
import { saveAnimal } from '@/engine/animals/actions';
import { otherWithTag } from '@/store/animals';
import { Input } from '@/ui/input';
import { MomentInput } from '@/ui/moment-input';
import { Text } from '@/ui/text';
import { ChoiceField, DateField, Field, optionsOf, TextField } from '../shared/fields';
import { MoreFields, RecordForm } from '../shared/form';
import { PhotoField } from '../shared/photo';
import { RecordField } from '../shared/record-picker';
import { useLive } from '../shared/use-live';
import { WithDraft } from '../shared/with-record';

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
              onChange={(year) => input.onChange(year?.replaceAll('-', '') ?? null)}
            />
          )}
        </>
      );
    }}
  </Field>
);

function AnimalFields() {
  const { id, tag, species, status } = useWatch<Draft<'animal'>>();
  const twin = useLive(otherWithTag, tag ?? '', id ?? '').data;
  return (
    <>
      <TextField name="name" label={t`Name`} autoFocus={!id} />
      <TextField name="tag" label={t`Tag`} />
      {twin && <Text tone="harvest">{t`Another animal has this tag.`}</Text>}
      <ChoiceField name="species" label={t`Species`} options={optionsOf(speciesLabels)} />
      <ChoiceField name="sex" label={t`Sex`} options={optionsOf(sexLabels)} />
      <ChoiceField name="status" label={t`Status`} options={optionsOf(statusLabels)} />
      {status && hasLeft(status) && <DateField name="leftOn" label={t`Date`} />}
      <MoreFields>
        <TextField name="breed" label={t`Breed`} />
        <BirthField />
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
        <TextField multiline name="notes" label={t`Notes`} />
        <PhotoField />
      </MoreFields>
    </>
  );
}

export const AnimalFormScreen = () => (
  <WithDraft kind="animal">
    {(stored) => (
      <RecordForm
        kind="animal"
        title={stored.id ? t`Edit animal` : t`New animal`}
        initial={{ sex: 'unknown', status: 'healthy', ...stored }}
        save={saveAnimal}
        deletable={false}
      >
        <AnimalFields />
      </RecordForm>
    )}
  </WithDraft>
);
