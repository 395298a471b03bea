import { t } from '@lingui/core/macro';
import { flockReasonLabels } from '@/core/animals/flock';
import { flockGains, flockLosses } from '@/core/records/flock-change';
import type { Draft } from '@/core/records/registry';
import { deleteFlockChange, saveFlockChange } from '@/engine/animals/flocks';
import type { Engine } from '@/engine/engine';
import { WithAnimals } from '../../shared/animals-form';
import { useToday } from '../../shared/engine-context';
import { ChoiceField, DateField, NumberField, optionsOf, TextField } from '../../shared/fields';
import { afterAsking, RecordForm } from '../../shared/form';
import { askBeforeSelling } from '../ask-before-selling';

async function save(engine: Engine, draft: Draft<'flockChange'>) {
  const { animalId, date, reason } = draft;
  const forMeat = animalId && date && (reason === 'sold' || reason === 'slaughtered');
  if (forMeat && !(await askBeforeSelling(engine, [animalId], date, t`Save anyway`))) return false;
  return saveFlockChange(engine, draft);
}

export function FlockChangeFormScreen() {
  const date = useToday();
  return (
    <WithAnimals kind="flockChange">
      {({ ids }, stored) => (
        <RecordForm
          kind="flockChange"
          title={t`Gain or loss`}
          initial={{ animalId: ids[0], date, ...stored }}
          save={save}
          remove={afterAsking(deleteFlockChange)}
        >
          <ChoiceField
            name="reason"
            label={t`What happened`}
            options={optionsOf(flockReasonLabels, [...flockLosses, ...[...flockGains].reverse()])}
          />
          <NumberField name="head" label={t`How many`} />
          <DateField name="date" label={t`Date`} />
          <TextField multiline name="notes" label={t`Notes`} />
        </RecordForm>
      )}
    </WithAnimals>
  );
}
