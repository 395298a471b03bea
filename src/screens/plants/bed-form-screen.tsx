import { t } from '@lingui/core/macro';
import { saveBed } from '@/engine/plants/beds';
import { ChoiceField, optionsOf, TextField } from '../shared/fields';
import { RecordForm } from '../shared/form';
import { WithDraft } from '../shared/with-record';
import { coverLabels } from './wording';

export const BedFormScreen = () => (
  <WithDraft kind="bed">
    {(stored) => (
      <RecordForm
        kind="bed"
        title={t`Location`}
        initial={{ cover: 'outdoors', ...stored }}
        save={saveBed}
        deletable={false}
      >
        <TextField name="name" label={t`Name`} autoFocus={!stored.id} />
        <ChoiceField name="cover" label={t`Where is it?`} options={optionsOf(coverLabels)} />
      </RecordForm>
    )}
  </WithDraft>
);
