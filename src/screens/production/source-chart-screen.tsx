import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { ranges } from '@/core/production-chart';
import { productionTypes } from '@/core/records/production';
import type { Source } from '@/store/totals/queries';
import { Chips } from '@/ui/chips';
import { Screen } from '@/ui/screen';
import { SourceChart } from '../shared/production-chart';

export function SourceChartScreen() {
  const params = useLocalSearchParams<Record<'kind' | 'id' | 'name' | 'type' | 'range', string>>();
  const [kind, setKind] = useState(params.kind as Source['kind']);
  return (
    <Screen title={params.name ?? t`Production`}>
      {params.kind === 'plant' && (
        <Chips
          segmented
          label={t`Show`}
          value={kind}
          onChange={setKind}
          options={[
            { value: 'plant', label: t`This planting` },
            { value: 'crop', label: t`All of this crop` },
          ]}
        />
      )}
      <SourceChart
        source={{ kind, id: params.id ?? '' }}
        type={productionTypes.find((it) => it === params.type)}
        range={ranges.find((it) => it === params.range)}
      />
    </Screen>
  );
}
