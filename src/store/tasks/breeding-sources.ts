import { breedingFigures, type BreedingFigures } from '@/core/animals/species';
import { watch } from '../derived/projection';
import { isPresent, LAPSES_WITHIN_DAYS, plusDays, watchPresence, type TaskSource } from './source';

const HEAT_SHOWN_DAYS = 7;
const BIRTH_SHOWN_DAYS = LAPSES_WITHIN_DAYS;

const figure = (name: keyof BreedingFigures) => {
  const cases = Object.entries(breedingFigures).flatMap(([species, figures]) =>
    figures[name] ? `when '${species}' then ${figures[name]}` : [],
  );
  return `coalesce(step.${name}, case animal.species ${cases.join(' ')} end)`;
};

const isService = (step: string) => `${step}.type in ('mating', 'insemination')`;

/** A pregnancy check sets the date only if it says how many days are left. */
const latestStep = (condition: string) => `animal cross join breeding step
  where step.id = (
    select id from breeding latest where latest.animalId = animal.id and ${condition}
    order by date desc, id desc limit 1)
  and ${isPresent('animal')}`;

const common = {
  ownerId: 'animal.id',
  refId: 'step.id',
  animalId: 'animal.id',
  batchId: 'step.batchId',
  watches: [
    { ...watchPresence, columns: ['id', 'status', 'species'] },
    watch('breeding', 'animalId', ['type', 'date', 'termDays', 'cycleDays', 'batchId']),
  ],
};

const heatOn = plusDays('step.date', figure('cycleDays'));
const termOn = plusDays('step.date', figure('termDays'));

export const breedingSources: TaskSource[] = [
  {
    ...common,
    kind: 'heat',
    from: `${latestStep(`latest.type <> 'eggsSet'`)} and ${isService('step')}`,
    dueOn: heatOn,
    endsOn: plusDays(heatOn, HEAT_SHOWN_DAYS),
  },
  {
    ...common,
    kind: 'birth',
    from: `${latestStep(
      `latest.type <> 'eggsSet' and (latest.type <> 'pregnant' or latest.termDays is not null)`,
    )} and (${isService('step')} or step.type = 'pregnant')`,
    dueOn: termOn,
    endsOn: plusDays(termOn, BIRTH_SHOWN_DAYS),
  },
  {
    // Clutches overlap, so each has a task of its own, which recording its hatch marks as done.
    ...common,
    kind: 'hatch',
    from: `animal join breeding step on step.animalId = animal.id
      where step.type = 'eggsSet' and ${isPresent('animal')}`,
    dueOn: termOn,
    endsOn: plusDays(termOn, BIRTH_SHOWN_DAYS),
  },
];
