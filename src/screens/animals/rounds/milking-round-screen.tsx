import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import { createContext, use, useEffect, useState } from 'react';
import {
  lastYield,
  milkingAt,
  restOfDay,
  usualIfFar,
  weekDrop,
  type Slot,
} from '@/core/animals/milking';
import type { Day } from '@/core/days';
import { milkingLabels, unitsByType } from '@/core/records/production';
import { displayUnits, type Unit } from '@/core/units';
import { keepMilk, type Keep } from '@/engine/animals/rounds';
import { formatQuantity, joinFacts } from '@/i18n/format';
import { withheldText } from '@/i18n/medicine';
import type { Db } from '@/store/connection';
import { listGroups } from '@/store/livestock/groups';
import {
  milkingStops,
  recentYields,
  roundUnderWay,
  type MilkerFilter,
  type Stop,
} from '@/store/livestock/rounds';
import { withdrawalsOf } from '@/store/medicine/withdrawals';
import { lastEntries } from '@/store/production';
import { Button } from '@/ui/button';
import { Chips } from '@/ui/chips';
import { Inline } from '@/ui/layout';
import { Badge } from '@/ui/row';
import { useEngine } from '../../shared/engine-context';
import { optionsOf } from '../../shared/fields';
import { useLive, usePaged } from '../../shared/use-live';
import { Loaded } from '../../shared/with-record';
import { WithdrawalBadge } from '../../shared/withdrawal';
import { dropText } from '../animal-figures';
import { Round, type StopProps } from './round';
import { RoundOptions } from './round-options';

type Choice = Slot & MilkerFilter & { unit: Unit };

type Roster = Awaited<ReturnType<typeof milkingStops>>;

const ChoiceContext = createContext<Choice>({} as Choice);

async function readMilkers(db: Db, ids: string[], day: Day) {
  const [yields, withdrawals] = await Promise.all([
    recentYields(db, ids, day),
    withdrawalsOf(db, ids, day),
  ]);
  return { yields, withdrawals };
}

function AboutMilker({ stop, near, children }: StopProps) {
  const { unit, ...slot } = use(ChoiceContext);
  const { data } = useLive(readMilkers, near, slot.date);
  const yields = data?.yields[stop.id] ?? [];
  const withdrawals = data?.withdrawals[stop.id]?.filter((it) => it.produce === 'milk') ?? [];
  const [before, rest] = [lastYield(yields, slot, unit), restOfDay(yields, slot, unit)];
  const last = before !== null && formatQuantity(before, unit);
  const total = rest > 0 && formatQuantity(rest + (stop.kept ?? 0), unit);
  // Litres and kilograms do not convert, yet the keeper must see that this milking is entered.
  const other =
    stop.kept === null && yields.find((it) => it.date === slot.date && it.milking === slot.milking);
  const entered = other && formatQuantity(other.quantity, other.unit);
  const drop = weekDrop(yields, slot.date);
  return children(
    joinFacts(
      entered && t`Entered as ${entered}`,
      last && t`Last ${last}`,
      total && t`Day's total ${total}`,
    ),
    (withdrawals.length > 0 || drop !== null) && (
      <Inline>
        <WithdrawalBadge withdrawals={withdrawals} produce="milk" />
        {drop !== null && <Badge tone="harvest" label={dropText(drop)} />}
      </Inline>
    ),
  );
}

/** A round that the app was closed in goes on within this time, also past noon or midnight. */
const RESUME_MS = 2 * 60 * 60 * 1000;

async function readStart(db: Db) {
  const [last, underWay] = await Promise.all([lastEntries(db), roundUnderWay.read(db)]);
  return { lastUnit: last.find((it) => it.type === 'milk')?.unit, underWay };
}

function MilkingRound({ lastUnit, underWay }: Awaited<ReturnType<typeof readStart>>) {
  const engine = useEngine();
  const { clock } = engine.device;
  const params = useLocalSearchParams<{ groupId?: string }>();
  const groups = usePaged(listGroups, null).data ?? [];
  const [choice, setChoice] = useState<Choice>(() => {
    const isOtherGroup = params.groupId && params.groupId !== underWay?.choice.groupId;
    if (underWay && !isOtherGroup && Math.abs(clock.now() - underWay.at) < RESUME_MS)
      return underWay.choice;
    const { day, time } = clock.local(clock.now());
    return {
      date: day,
      milking: milkingAt(time),
      unit: lastUnit ?? displayUnits[engine.settings().units].volume,
      groupId: params.groupId ?? null,
      everyFemale: false,
    };
  });
  const { date, milking, unit, groupId } = choice;
  const slot = { date, milking };

  useEffect(() => () => void roundUnderWay.write(engine.db, null).catch(console.warn), [engine]);
  const keep: Keep = async (changes, animalId, value) => {
    await keepMilk(slot, unit)(changes, animalId, value);
    await roundUnderWay.write(changes.db, { at: clock.now(), choice });
  };

  async function doubt({ id, label: name }: Stop, value: number) {
    const yields = (await recentYields(engine.db, [id], date))[id] ?? [];
    const far = usualIfFar(yields, slot, value, unit);
    if (far === null) return null;
    const [typed, usual] = [formatQuantity(value, unit), formatQuantity(far, unit)];
    return t`${name} usually gives ${usual}. Is ${typed} a typing slip?`;
  }

  function total(kept: Stop[], { withheldIds }: Roster) {
    const isWithheld = new Set(withheldIds);
    const [good = 0, withheld = 0] = [false, true].map((sort) =>
      kept.reduce((sum, it) => sum + (isWithheld.has(it.id) === sort ? (it.kept ?? 0) : 0), 0),
    );
    return joinFacts(
      good > 0 && formatQuantity(good, unit),
      withheld > 0 && withheldText(withheld, unit),
    );
  }

  function header(settled: (change: () => void) => void, { isAllListed }: Roster) {
    const change = (part: Partial<Choice>) => settled(() => setChoice({ ...choice, ...part }));
    return (
      <>
        <Chips
          segmented
          label={t`Milking`}
          value={milking}
          onChange={(chosen) => change({ milking: chosen })}
          options={optionsOf(milkingLabels)}
        />
        <RoundOptions
          {...{ date, unit }}
          units={unitsByType.milk}
          summary={groups.find((it) => it.id === groupId)?.name}
          onChange={change}
        >
          {groups.length > 0 && (
            <Chips
              label={t`Group`}
              value={groupId}
              onChange={(chosen) => change({ groupId: chosen })}
              options={[
                { value: null, label: t`All animals` },
                ...groups.map((it) => ({ value: it.id, label: it.name })),
              ]}
            />
          )}
          {!isAllListed && (
            <Button label={t`Show dry animals too`} onPress={() => change({ everyFemale: true })} />
          )}
        </RoundOptions>
      </>
    );
  }

  return (
    <ChoiceContext value={choice}>
      <Round
        key={`${groupId} ${choice.everyFemale}`}
        rules={{
          key: `milk ${date} ${milking} ${unit}`,
          title: t`Milking round`,
          empty: t`No milkers here. Add a cow, a doe or a ewe, and she joins the round.`,
          load: (db) => milkingStops(db, choice, slot, unit),
          About: AboutMilker,
          ...{ unit, keep, doubt, header, total },
        }}
      />
    </ChoiceContext>
  );
}

export const MilkingRoundScreen = () => (
  <Loaded live={useLive(readStart)}>{(start) => <MilkingRound {...start} />}</Loaded>
);
