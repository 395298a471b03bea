import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { dailyGainKg, type Weight } from '@/core/animals/growth';
import { daysBetween } from '@/core/days';
import { animalLabel, type Animal } from '@/core/records/animal';
import { convert, displayUnits, unitLabels } from '@/core/units';
import { formatDay, formatNumber, formatQuantity } from '@/i18n/format';
import { listWeights, readGrowth } from '@/store/livestock/weights';
import { Card, Inline } from '@/ui/layout';
import { LineChart } from '@/ui/line-chart';
import { List } from '@/ui/list';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useSettings } from '../../shared/engine-context';
import { useLive, usePaged } from '../../shared/use-live';
import { WithAnimal } from '../with-animal';
import { formatGain } from './weight-wording';

function Growth({ id }: { id: string }) {
  const { units } = useSettings();
  const weights = useLive(readGrowth, id).data ?? [];
  const [first, last] = [weights[0], weights.at(-1)];
  const gainKg = first && last ? dailyGainKg(first, last) : null;
  if (!first || !last || gainKg === null) return null;
  const unit = displayUnits[units].mass;
  const amount = (it: Weight) => convert(it.weight, it.unit, unit);
  const [from, to] = [formatDay(first.date), formatDay(last.date)];
  const [start, end] = [formatQuantity(amount(first), unit), formatQuantity(amount(last), unit)];
  const gain = formatGain(gainKg, units);
  return (
    <Card>
      <Inline>
        <Text variant="title">{end}</Text>
        <Text variant="detail" tone={gainKg < 0 ? 'harvest' : 'leaf'}>
          {t`${gain} since ${from}`}
        </Text>
      </Inline>
      <LineChart
        points={weights.map((it) => ({ x: daysBetween(first.date, it.date), y: amount(it) }))}
        description={t`Growth from ${start} on ${from} to ${end} on ${to}`}
        formatY={(y) => `${formatNumber(y)} ${i18n._(unitLabels[unit])}`}
        xLabels={[from, to]}
      />
    </Card>
  );
}

function Weights({ animal }: { animal: Animal }) {
  const { units } = useSettings();
  const { id } = animal;
  return (
    <Screen
      list
      overline={animalLabel(animal)}
      title={t`Weights`}
      add={{ label: t`Add weight`, onPress: () => router.push(`/weighings/new?animalId=${id}`) }}
    >
      <List
        source={usePaged(listWeights, id)}
        header={<Growth id={id} />}
        emptyIcon="weight"
        empty={t`With two weights you see the growth and the daily gain.`}
        row={(it) => {
          const gain = it.earlier && dailyGainKg(it.earlier, it);
          return (
            <Row
              title={formatDay(it.date)}
              detail={gain === null ? undefined : formatGain(gain, units)}
              onPress={() => router.push(`/weighings/${it.id}`)}
            >
              <Text variant="strong">{formatQuantity(it.weight, it.unit)}</Text>
            </Row>
          );
        }}
      />
    </Screen>
  );
}

export const WeightsScreen = () => <WithAnimal Page={Weights} />;
