import { t } from '@lingui/core/macro';
import { createContext, use, useState } from 'react';
import { dailyGainKg } from '@/core/animals/growth';
import { weightUnits, type Weighing } from '@/core/records/weighing';
import { keepWeight } from '@/engine/animals/rounds';
import { formatDay, formatQuantity, joinFacts } from '@/i18n/format';
import type { Db } from '@/store/connection';
import { weighingStops } from '@/store/livestock/rounds';
import { weightBefore } from '@/store/livestock/weights';
import { useAnimals } from '../../shared/animals-form';
import { useEngine, useSettings } from '../../shared/engine-context';
import { useLive } from '../../shared/use-live';
import { Loaded } from '../../shared/with-record';
import { doubtWeight, formatGain, readWeightUnit } from '../weights/weight-wording';
import { Round, type StopProps } from './round';
import { RoundOptions } from './round-options';

type Choice = Pick<Weighing, 'date' | 'unit'>;

const ChoiceContext = createContext<Choice>({} as Choice);

const readLastWeights = (db: Db, ids: string[], date: string) =>
  Promise.all(ids.map((id) => weightBefore(db, id, date)));

function AboutWeight({ stop, near, children }: StopProps) {
  const choice = use(ChoiceContext);
  const { units } = useSettings();
  const { data } = useLive(readLastWeights, near, choice.date);
  const before = data?.find((it) => it?.animalId === stop.id);
  if (!before) return children();
  const last = formatQuantity(before.weight, before.unit);
  const gain = stop.kept === null ? null : dailyGainKg(before, { ...choice, weight: stop.kept });
  return children(
    joinFacts(t`Last ${last}`, gain === null ? formatDay(before.date) : formatGain(gain, units)),
  );
}

function WeighingRound({ ids, firstUnit }: { ids: string[]; firstUnit: Choice['unit'] }) {
  const engine = useEngine();
  const [choice, setChoice] = useState<Choice>({ date: engine.today(), unit: firstUnit });
  const { date, unit } = choice;
  return (
    <ChoiceContext value={choice}>
      <Round
        rules={{
          key: `weight ${date} ${unit}`,
          title: t`Weigh`,
          empty: t`Choose at least one animal.`,
          unit,
          load: async (db) => ({ stops: await weighingStops(db, ids, date, unit) }),
          keep: keepWeight(date, unit),
          doubt: ({ id, label }, weight) =>
            doubtWeight(engine.db, id, label, { ...choice, weight }),
          About: AboutWeight,
          header: (settled) => (
            <RoundOptions
              {...choice}
              units={weightUnits}
              onChange={(part) => settled(() => setChoice({ ...choice, ...part }))}
            />
          ),
        }}
      />
    </ChoiceContext>
  );
}

const WithUnit = ({ ids }: { ids: string[] }) => (
  <Loaded live={useLive(readWeightUnit, useSettings().units)}>
    {(unit) => <WeighingRound ids={ids} firstUnit={unit} />}
  </Loaded>
);

export const WeighingRoundScreen = () => (
  <Loaded live={useAnimals()}>{({ ids }) => <WithUnit ids={ids} />}</Loaded>
);
