import { i18n } from '@lingui/core';
import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';
import { addDays, type Day } from '@/core/days';
import {
  barStarts,
  changeOn,
  chartsOf,
  periodOf,
  yearBefore,
  type Chart,
  type Range,
} from '@/core/production-chart';
import { productionLabels, type ProductionType } from '@/core/records/production';
import type { UnitSystem } from '@/core/settings';
import { formatDay, formatDays, formatQuantity, formatSigned, joinFacts } from '@/i18n/format';
import { isRtl } from '@/i18n/language';
import { withheldText } from '@/i18n/medicine';
import type { Db } from '@/store/connection';
import { sumBars, typesGiven, type Source } from '@/store/totals/queries';
import { BarChart } from '@/ui/bar-chart';
import { Button } from '@/ui/button';
import { Chips } from '@/ui/chips';
import { Card, Inline, Stack } from '@/ui/layout';
import { LoadFailure } from '@/ui/list';
import { Badge } from '@/ui/row';
import { Text } from '@/ui/text';
import { useSettings, useToday } from './engine-context';
import { optionsOf } from './fields';
import { productionLooks } from './production-look';
import { useLive } from './use-live';

const months = (months: number) => plural(months, { one: '# month', other: '# months' });

const rangeOptions = (): { value: Range; label: string }[] => [
  { value: 'week', label: formatDays(7) },
  { value: 'month', label: formatDays(30) },
  { value: 'year', label: months(12) },
];

interface Choice {
  type: ProductionType;
  range: Range;
  source?: Source;
}

async function readCharts(db: Db, { type, range, source }: Choice, today: Day, units: UnitSystem) {
  const upTo = async (day: Day) =>
    chartsOf(await sumBars(db, type, range, day, source), barStarts(range, day), units);
  const [charts, lastYear, previous] = await Promise.all([
    upTo(today),
    upTo(yearBefore(today)),
    range === 'year' ? [] : upTo(addDays(periodOf(range, today)[0], -1)),
  ]);
  return { type, range, today, charts, lastYear, previous };
}

function changeText(share: number, against: Range) {
  const change = formatSigned(share, { style: 'percent' });
  if (against === 'year') return t`${change} on the year before`;
  return against === 'week' ? t`${change} on the week before` : t`${change} on the 30 days before`;
}

interface TotalsProps {
  read: Awaited<ReturnType<typeof readCharts>>;
  chart: Chart;
  byYear: boolean;
}

function Totals({ read: { type, range, today, lastYear, previous }, chart, byYear }: TotalsProps) {
  const { measure, unit, total, values } = chart;
  const against = byYear || range === 'year' ? 'year' : range;
  const before = (against === 'year' ? lastYear : previous).find((it) => it.measure === measure);
  const change = before ? changeOn(chart, before, range) : null;
  const dayStyle = range === 'year' ? 'date' : 'short';
  const [from, to] = [formatDay(periodOf(range, today)[0], dayStyle), formatDay(today, dayStyle)];
  // Arabic has no short names for weekdays.
  const labelStyle = (
    { week: isRtl() ? 'initial' : 'weekday', month: 'short', year: 'month' } as const
  )[range];
  const bars = barStarts(range, today).map((start, index) => {
    const value = values[index] ?? 0;
    const earlier = byYear ? before?.values[index] : undefined;
    const quantity = formatQuantity(earlier ?? 0, unit);
    return {
      value,
      earlier,
      label: formatDay(start, labelStyle),
      valueText: i18n.number(value, {
        maximumFractionDigits: value < 10 ? 2 : value < 100 ? 1 : 0,
      }),
      description: joinFacts(
        formatDay(start, range === 'year' ? 'monthYear' : 'short'),
        formatQuantity(value, unit),
        earlier !== undefined && t`The year before: ${quantity}`,
      ),
    };
  });
  return (
    <Stack gap={4}>
      <Text variant="detail">{t`Total, ${from} to ${to}`}</Text>
      <Inline>
        <Text variant="title" testID="chart-total">
          {formatQuantity(total, unit)}
        </Text>
        {change !== null && (
          <Text variant="detail" tone={change < 0 ? 'harvest' : 'leaf'}>
            {joinFacts(changeText(change, against), range !== 'year' && t`not counting today`)}
          </Text>
        )}
        {chart.withheld > 0 && <Badge tone="alarm" label={withheldText(chart.withheld, unit)} />}
      </Inline>
      <BarChart bars={bars} tone={productionLooks[type].tone} />
    </Stack>
  );
}

export function ProductionChart({
  onRange,
  ...choice
}: Choice & { onRange: (range: Range) => void }) {
  const [byYear, setByYear] = useState(false);
  const { data: read, error, retry } = useLive(readCharts, choice, useToday(), useSettings().units);
  if (error) return <LoadFailure retry={retry} />;
  return (
    <Card>
      {read?.charts.map((chart) => (
        <Totals key={chart.measure} {...{ read, chart, byYear }} />
      ))}
      {read?.charts.length === 0 && <Text>{t`No entries in this period.`}</Text>}
      <Chips
        segmented
        label={t`Range`}
        value={choice.range}
        onChange={onRange}
        options={rangeOptions()}
      />
      {read?.lastYear.length && read.charts.length ? (
        <Button
          tone="neutral"
          label={byYear ? t`Hide the year before` : t`Compare with the year before`}
          onPress={() => setByYear(!byYear)}
        />
      ) : null}
    </Card>
  );
}

/** One source's own production. Nothing, if it never gave any. */
export function SourceChart({
  source,
  ...start
}: {
  source: Source;
  type?: ProductionType;
  range?: Range;
}) {
  const [range, setRange] = useState(start.range ?? 'month');
  const [chosen, choose] = useState(start.type);
  const types = useLive(typesGiven, source).data ?? [];
  const type = chosen ?? types[0];
  if (!type) return null;
  return (
    <Stack>
      {types.length > 1 && (
        <Chips
          label={t`Type`}
          value={type}
          onChange={choose}
          options={optionsOf(productionLabels, types)}
        />
      )}
      <ProductionChart {...{ source, type, range }} onRange={setRange} />
    </Stack>
  );
}
