import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { dailyGainKg } from '@/core/animals/growth';
import { weekDrop } from '@/core/animals/milking';
import type { Day } from '@/core/days';
import { hasLeft, type Animal } from '@/core/records/animal';
import { productionLabels } from '@/core/records/production';
import { formatDay, formatNumber, formatQuantity, joinFacts } from '@/i18n/format';
import { withheldText } from '@/i18n/medicine';
import type { Db } from '@/store/connection';
import { readFlock } from '@/store/livestock/flocks';
import { readWeekYield, recentYields } from '@/store/livestock/rounds';
import { listWeights } from '@/store/livestock/weights';
import { Banner } from '@/ui/banner';
import { LoadFailure } from '@/ui/list';
import { Stats } from '@/ui/stat';
import { useSettings, useToday } from '../shared/engine-context';
import { useLive } from '../shared/use-live';
import { formatGain } from './weights/weight-wording';

export function dropText(drop: number) {
  const share = i18n.number(drop, { style: 'percent' });
  return t`Milk this week is ${share} below her usual`;
}

export function DropBanner({ animal: { id, status } }: { animal: Animal }) {
  const today = useToday();
  const drop = weekDrop(useLive(recentYields, [id], today).data?.[id] ?? [], today);
  if (drop === null || hasLeft(status)) return null;
  return <Banner icon="trendDown" tone="harvest" title={dropText(drop)} />;
}

export const flockStats = (
  { head, layingRate }: Awaited<ReturnType<typeof readFlock>>,
  onPress?: () => void,
) => [
  { label: t`Head count`, value: formatNumber(head), onPress },
  layingRate !== null && {
    label: t`Laying rate`,
    value: i18n.number(layingRate, { style: 'percent' }),
    detail: t`Last 7 days`,
  },
];

async function readFigures(db: Db, id: string, isFlock: boolean, today: Day) {
  const [flock, [weight], week] = await Promise.all([
    isFlock && readFlock(db, id, today),
    listWeights(db, id, undefined, 1),
    readWeekYield(db, id, today),
  ]);
  return { flock, weight, week };
}

/** Each figure shows once it has a record, and opens its history. */
export function AnimalFigures({ animal: { id, isFlock } }: { animal: Animal }) {
  const { units } = useSettings();
  const { data, error, retry } = useLive(readFigures, id, isFlock, useToday());
  if (error) return <LoadFailure retry={retry} />;
  if (!data) return null;
  const { flock, weight, week } = data;
  const gain = weight?.earlier ? dailyGainKg(weight.earlier, weight) : null;
  const open = (page: string) => () => router.push(`/animals/${id}/${page}`);
  return (
    <Stats
      stats={[
        ...(flock ? flockStats(flock, open('flock')) : []),
        week && {
          label: i18n._(productionLabels[week.type]),
          value: formatQuantity(week.quantity, week.unit),
          detail: joinFacts(
            t`Last 7 days`,
            week.withheldQuantity > 0 && withheldText(week.withheldQuantity, week.unit),
          ),
          onPress: open('production'),
        },
        weight && {
          label: t`Weight`,
          value: formatQuantity(weight.weight, weight.unit),
          detail: gain === null ? formatDay(weight.date) : formatGain(gain, units),
          onPress: open('weights'),
        },
      ]}
    />
  );
}
