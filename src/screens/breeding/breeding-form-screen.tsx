import { t } from '@lingui/core/macro';
import { useWatch } from 'react-hook-form';
import { breedingFigures, poultry, type Species } from '@/core/animals/species';
import { addDays, isDay } from '@/core/days';
import {
  breedingLabels,
  isService,
  type Breeding,
  type BreedingType,
} from '@/core/records/breeding';
import type { Draft } from '@/core/records/registry';
import { followBirth, removeSteps } from '@/engine/breeding/correction';
import { settleSteps } from '@/engine/breeding/steps';
import type { Changes } from '@/engine/changes';
import { formatDay, joinFacts } from '@/i18n/format';
import { damsAmong } from '@/store/breeding';
import type { Db } from '@/store/connection';
import { describeAnimals } from '@/store/herd';
import { NumberInput } from '@/ui/input';
import { Text } from '@/ui/text';
import { AnimalsForm, WithAnimals, type ForAnimals } from '../shared/animals-form';
import { useToday } from '../shared/engine-context';
import { ChoiceField, DateField, Field, NumberField, optionsOf, TextField } from '../shared/fields';
import { MoreFields } from '../shared/form';
import { useLive } from '../shared/use-live';
import { Loaded } from '../shared/with-record';
import { SireField } from './sire-field';

type Values = ForAnimals<Draft<'breeding'>>;

const readDams = async (db: Db, ids: string[]) => describeAnimals(db, await damsAmong(db, ids));

const typesFor = (species: Species | undefined): BreedingType[] => {
  const ofMammals = ['mating', 'insemination', 'pregnant', 'notPregnant'] as const;
  if (species === 'other') return [...ofMammals, 'eggsSet'];
  return species && poultry.includes(species) ? ['eggsSet'] : [...ofMammals];
};

/** What the chosen type does not show is not stored. */
async function prepare(values: Values) {
  const { type } = values;
  const hasSire = type !== 'pregnant' && type !== 'notPregnant';
  return {
    ...values,
    sireId: hasSire ? values.sireId : null,
    sireName: hasSire && !values.sireId ? values.sireName : null,
    count: type === 'eggsSet' || type === 'birth' ? values.count : null,
    termDays: type === 'notPregnant' ? null : values.termDays,
    cycleDays: isService(type) ? values.cycleDays : null,
  };
}

/** Left blank, the species' figure counts. */
const FigureField = ({ usual, ...named }: { name: string; label: string; usual?: number }) => (
  <Field<number> {...named}>
    {(input) => <NumberInput {...input} placeholder={usual?.toString()} />}
  </Field>
);

function StepFields() {
  const { type, date, termDays, cycleDays, animalIds = [] } = useWatch<Values>();
  const dams = useLive(readDams, animalIds).data;
  const species = dams?.species.length === 1 ? dams.species[0] : undefined;
  const isCheck = type === 'pregnant' || type === 'notPregnant';
  const usual = species && !isCheck ? breedingFigures[species] : undefined;
  const dayAfter = (days: number | null | undefined) =>
    date && isDay(date) && days && days > 0 && days < 1000 ? formatDay(addDays(date, days)) : null;
  const due = type !== 'notPregnant' && type !== 'birth' && dayAfter(termDays ?? usual?.termDays);
  const heat = isService(type) && dayAfter(cycleDays ?? usual?.cycleDays);
  const types = [...new Set([...typesFor(species), ...(type ? [type] : [])])];
  const figures = (
    <>
      {type !== 'birth' && !isCheck && (
        <FigureField name="termDays" label={t`Days until due`} usual={usual?.termDays} />
      )}
      {isService(type) && (
        <FigureField
          name="cycleDays"
          label={t`Days until the next heat`}
          usual={usual?.cycleDays}
        />
      )}
      <TextField multiline name="notes" label={t`Notes`} />
    </>
  );
  return (
    <>
      {type !== 'birth' && (
        <ChoiceField name="type" label={t`Type`} options={optionsOf(breedingLabels, types)} />
      )}
      <DateField name="date" label={t`Date`} />
      {type === 'eggsSet' && <NumberField name="count" label={t`Number of eggs`} />}
      {type === 'birth' && <NumberField name="count" label={t`Number of young`} />}
      {!isCheck && species && dams && <SireField species={species} damIds={dams.ids} />}
      {type === 'pregnant' && (
        <NumberField name="termDays" label={t`Days until due, if not counted from a mating`} />
      )}
      {due || heat ? (
        <Text variant="strong" tone="plum">
          {joinFacts(
            heat && t`Next heat about ${heat}`,
            due && t({ message: `Due ${due}`, context: 'expected day of a birth or hatch' }),
          )}
        </Text>
      ) : null}
      {usual || isCheck ? <MoreFields>{figures}</MoreFields> : figures}
    </>
  );
}

function StepForm({ ids, stored }: { ids: string[]; stored: Draft<'breeding'> }) {
  const date = useToday();
  async function afterSave(changes: Changes, steps: Breeding[]) {
    await settleSteps(changes, steps);
    if (stored.type === 'birth' && steps[0]) await followBirth(changes, stored, steps[0]);
  }
  return (
    <Loaded live={useLive(readDams, ids)}>
      {(dams) => (
        <AnimalsForm
          kind="breeding"
          animals={dams}
          title={t`Breeding`}
          initial={{ type: typesFor(dams.species[0])[0], date, ...stored }}
          prepare={prepare}
          afterSave={afterSave}
          deleteQuestion={
            stored.type === 'birth'
              ? t`Delete this birth or hatch? Young with a record of their own stay. A flock loses the gain.`
              : undefined
          }
          removeAll={removeSteps}
        >
          <StepFields />
        </AnimalsForm>
      )}
    </Loaded>
  );
}

export const BreedingFormScreen = () => (
  <WithAnimals kind="breeding">
    {(animals, stored) => <StepForm ids={animals.ids} stored={stored} />}
  </WithAnimals>
);
