import { t } from '@lingui/core/macro';
import type { Draft } from '@/core/records/registry';
import type { Engine } from '@/engine/engine';
import { mergeBeds, saveBed } from '@/engine/plants/beds';
import { findBed } from '@/store/beds';
import { confirm } from '@/ui/overlays';
import { ChoiceField, optionsOf, TextField } from '../shared/fields';
import { RecordForm } from '../shared/form';
import { WithDraft } from '../shared/with-record';
import { coverLabels } from './wording';

async function renameOrMerge(engine: Engine, draft: Draft<'bed'>) {
  const other = await findBed(engine.db, draft.name ?? '');
  if (!draft.id || !other || other.id === draft.id) return saveBed(engine, draft);
  const { name } = other;
  const question = t`There is already a location called ${name}. Merge the two, with their plants, tasks and history?`;
  if (!(await confirm(question, t`Merge`))) return false;
  return mergeBeds(engine, draft.id, other);
}

export const BedFormScreen = () => (
  <WithDraft kind="bed">
    {(stored) => (
      <RecordForm
        kind="bed"
        title={t`Location`}
        initial={{ cover: 'outdoors', ...stored }}
        save={stored.id ? renameOrMerge : saveBed}
        deletable={false}
      >
        <TextField name="name" label={t`Name`} autoFocus={!stored.id} />
        <ChoiceField name="cover" label={t`Where is it?`} options={optionsOf(coverLabels)} />
      </RecordForm>
    )}
  </WithDraft>
);
