import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { directionLabels } from '@/core/records/movement';
import { moveAnimals, type MovementValues } from '@/engine/animals/movements';
import type { Engine } from '@/engine/engine';
import { AnimalsField } from '../../shared/animals-field';
import { saveForMany, WithAnimals } from '../../shared/animals-form';
import { useToday } from '../../shared/engine-context';
import { ChoiceField, DateField, optionsOf, SwitchField, TextField } from '../../shared/fields';
import { RecordForm } from '../../shared/form';
import type { JobRunner } from '../../shared/use-job';
import { askBeforeSelling } from '../ask-before-selling';
import { deleteAsking, editAsking } from './ask-if-sold';

async function saveNew(engine: Engine, values: MovementValues, runJob: JobRunner['run']) {
  const { animalIds, direction, sold, date } = values;
  if (
    direction === 'departure' &&
    sold &&
    date &&
    !(await askBeforeSelling(engine, animalIds, date))
  )
    return false;
  return saveForMany(animalIds.length, runJob, (job) => moveAnimals(engine, values, job));
}

function MovementFields({ isNew, isSale }: { isNew: boolean; isSale: boolean }) {
  const arriving = useWatch<MovementValues>().direction === 'arrival';
  return (
    <>
      {isNew && <AnimalsField withGone={arriving} />}
      {!isSale && (
        <ChoiceField name="direction" label={t`Type`} options={optionsOf(directionLabels)} />
      )}
      <TextField name="holding" label={arriving ? t`From which holding` : t`To which holding`} />
      <DateField name="date" label={t`Date`} />
      {isNew && !isSale && !arriving && <SwitchField name="sold" label={t`Mark as sold`} />}
      <TextField multiline name="notes" label={t`Notes`} />
    </>
  );
}

export function MovementFormScreen() {
  const isSale = useLocalSearchParams().sold === 'yes';
  const date = useToday();
  return (
    <WithAnimals kind="movement">
      {({ ids }, stored) => (
        <RecordForm<'movement', MovementValues>
          kind="movement"
          title={isSale ? t`Sell` : t`Arrival or departure`}
          initial={{
            animalIds: ids,
            direction: isSale ? 'departure' : 'arrival',
            sold: isSale,
            date,
            ...stored,
          }}
          save={stored.id ? editAsking : saveNew}
          remove={deleteAsking}
        >
          <MovementFields isNew={!stored.id} isSale={isSale} />
        </RecordForm>
      )}
    </WithAnimals>
  );
}
