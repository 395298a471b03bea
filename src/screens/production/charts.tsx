import { msg, t } from '@lingui/core/macro';
import { useState, type ReactNode } from 'react';
import { barStarts, chartsOf, type Range } from '@/core/production-chart';
import { productionLabels, type ProductionType } from '@/core/records/production';
import { formatDay, formatNumber, formatQuantity, joinFacts } from '@/i18n/format';
import { sumProduction } from '@/store/production';
import { BarChart } from '@/ui/bar-chart';
import { Chips } from '@/ui/chips';
import { Card } from '@/ui/layout';
import { List } from '@/ui/list';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { useSettings, useToday } from '../shared/engine-context';
import { optionsOf } from '../shared/fields';
import { useLive } from '../shared/use-live';

const rangeLabels = { week: msg`7 days`, month: msg`30 days`, year: msg`12 months` };
const labelStyles = { week: 'weekday', month: 'short', year: 'month' } as const;

export function Charts({ header }: { header: ReactNode }) {
  const today = useToday();
  const { units } = useSettings();
  const [type, setType] = useState<ProductionType>('milk');
  const [range, setRange] = useState<Range>('week');
  const starts = barStarts(range, today);
  const sums = useLive(sumProduction, type, starts[0] ?? today, today);
  const [from, to] = [formatDay(starts[0] ?? today), formatDay(today)];
  const charts = sums.data && chartsOf(sums.data, starts, units);
  const sources = charts?.flatMap(({ unit, sources }) =>
    sources.map((it) => ({ ...it, unit, id: unit + it.id })),
  );
  return (
    <List
      source={{ ...sums, data: sources }}
      section={() => t`By source`}
      empty={t`No entries in this period. Add one below.`}
      row={(it) => (
        <Row title={it.name ?? t`No source`}>
          <Text variant="strong">{formatQuantity(it.value, it.unit)}</Text>
        </Row>
      )}
      header={
        <>
          {header}
          <Chips
            label={t`Type`}
            value={type}
            onChange={setType}
            options={optionsOf(productionLabels)}
          />
          {charts?.map(({ unit, total, bars }) => (
            <Card key={unit}>
              <Text variant="detail">{t`Total, ${from} to ${to}`}</Text>
              <Text variant="title" testID="chart-total">
                {formatQuantity(total, unit)}
              </Text>
              <BarChart
                bars={bars.map(({ start, value }) => ({
                  value,
                  label: formatDay(start, labelStyles[range]),
                  valueText: formatNumber(Math.round(value * 10) / 10),
                  description: joinFacts(
                    formatDay(start, range === 'year' ? 'monthYear' : 'short'),
                    formatQuantity(value, unit),
                  ),
                }))}
              />
            </Card>
          ))}
          <Chips
            segmented
            label={t`Range`}
            value={range}
            onChange={setRange}
            options={optionsOf(rangeLabels)}
          />
        </>
      }
    />
  );
}
