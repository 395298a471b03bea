import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { inDisplayUnit, type Range } from '@/core/production-chart';
import { productionLabels, type ProductionType } from '@/core/records/production';
import { formatQuantity } from '@/i18n/format';
import { listSourceTotals } from '@/store/totals/queries';
import { Chips } from '@/ui/chips';
import { List } from '@/ui/list';
import { View } from '@/ui/primitives';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { useTextScale } from '@/ui/text-size';
import { useTheme } from '@/ui/theme';
import { useSettings, useToday } from '../shared/engine-context';
import { optionsOf } from '../shared/fields';
import { ProductionChart } from '../shared/production-chart';
import { productionLooks } from '../shared/production-look';
import { usePaged } from '../shared/use-live';

export function Charts({ header, firstType }: { header: ReactNode; firstType: ProductionType }) {
  const { units } = useSettings();
  const [type, setType] = useState(firstType);
  const [range, setRange] = useState<Range>('week');
  const sources = usePaged(listSourceTotals, { type, range, today: useToday() });
  const scale = useTextScale();
  const backgroundColor = useTheme()[productionLooks[type].tone].fill;
  return (
    <List
      source={sources}
      section={() => t`By source`}
      empty={t`Add an entry, and it shows here.`}
      row={({ name, kind, source, amount, measure }) => {
        const { quantity, unit } = inDisplayUnit(amount, measure, units);
        const largest = sources.data?.find((it) => it.measure === measure)?.amount ?? amount;
        const params = { kind, id: source, name, type, range };
        return (
          <Row
            title={name ?? t`No source`}
            onPress={kind ? () => router.push({ pathname: '/source-chart', params }) : undefined}
          >
            <View style={{ width: 88 }}>
              <View
                style={{
                  width: `${Math.max(3, (amount / largest) * 100)}%`,
                  height: 10,
                  borderRadius: 5,
                  backgroundColor,
                }}
              />
            </View>
            <Text variant="strong" align="end" style={{ minWidth: 76 * scale, paddingStart: 8 }}>
              {formatQuantity(quantity, unit)}
            </Text>
          </Row>
        );
      }}
      header={
        <>
          {header}
          <Chips
            label={t`Type`}
            value={type}
            onChange={setType}
            options={optionsOf(productionLabels)}
          />
          <ProductionChart type={type} range={range} onRange={setRange} />
        </>
      }
    />
  );
}
