import { t } from '@lingui/core/macro';
import { validate } from '@/core/records/kind';
import type { Draft } from '@/core/records/registry';
import { weighing, weightUnits } from '@/core/records/weighing';
import { unitLabels } from '@/core/units';
import { saveWeighing } from '@/engine/animals/weights';
import type { Engine } from '@/engine/engine';
import type { Animals } from '@/store/herd';
import { choose } from '@/ui/overlays';
import { Text } from '@/ui/text';
import { WithAnimals } from '../../shared/animals-form';
import { useSettings, useToday } from '../../shared/engine-context';
import { ChoiceField, DateField, NumberField, optionsOf } from '../../shared/fields';
import { RecordForm } from '../../shared/form';
import { useLive } from '../../shared/use-live';
import { Loaded } from '../../shared/with-record';
import { doubtWeight, readWeightUnit } from './weight-wording';

function WeighingForm({ animals, stored }: { animals: Animals; stored: Draft<'weighing'> }) {
  const date = useToday();
  async function save(engine: Engine, draft: Draft<'weighing'>) {
    const entry = validate(weighing, draft, engine.today());
    const question = await doubtWeight(engine.db, entry.animalId, animals.label ?? '', entry);
    if (question && (await choose(question, [t`Correct it`, t`Keep it`])) !== 1) return false;
    return engine.write((changes) => saveWeighing(changes, entry));
  }
  return (
    <Loaded live={useLive(readWeightUnit, useSettings().units)}>
      {(unit) => (
        <RecordForm
          kind="weighing"
          title={t`Weight`}
          initial={{ animalId: animals.ids[0], date, unit, ...stored }}
          save={save}
        >
          <Text variant="heading">{animals.label}</Text>
          <NumberField name="weight" label={t`Weight`} autoFocus={!stored.id} />
          <ChoiceField name="unit" label={t`Unit`} options={optionsOf(unitLabels, weightUnits)} />
          <DateField name="date" label={t`Date`} />
        </RecordForm>
      )}
    </Loaded>
  );
}

export const WeighingFormScreen = () => (
  <WithAnimals kind="weighing">
    {(animals, stored) => <WeighingForm animals={animals} stored={stored} />}
  </WithAnimals>
);
