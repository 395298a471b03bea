import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { inDisplayUnit } from '@/core/production-chart';
import { formatDay, formatDue, formatNumber, formatQuantity, joinFacts } from '@/i18n/format';
import type { PlantDetail } from '@/store/plants';
import { sumYield } from '@/store/totals/queries';
import { Facts } from '@/ui/facts';
import { Card } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useSettings, useToday } from '../shared/engine-context';
import { useLive } from '../shared/use-live';
import { harvestText, soilLabels } from './wording';

export function PlantFacts({ plant }: { plant: PlantDetail }) {
  const { id, waterOn, harvestOn, archivedOn, soilType, soilPhTarget } = plant;
  const today = useToday();
  const { units } = useSettings();
  const totals = useLive(sumYield, { kind: 'plant', id }).data?.map(({ amount, measure }) => {
    const { quantity, unit } = inDisplayUnit(amount, measure, units);
    return formatQuantity(quantity, unit);
  });
  const ph = soilPhTarget === null ? null : formatNumber(soilPhTarget);
  const soil = joinFacts(soilType && i18n._(soilLabels[soilType]), ph && t`pH ${ph}`);
  const notes = [plant.soilNotes, plant.notes].filter(Boolean).join('\n\n');
  return (
    <Card>
      <Facts
        facts={[
          {
            icon: 'calendar',
            tone: 'leaf',
            label: plant.plannedOn ? t`Planned` : t`Planted`,
            value: formatDay(plant.plantedOn),
          },
          waterOn !== null && {
            icon: 'water',
            tone: waterOn < today ? 'alarm' : 'water',
            label: t`Next watering`,
            value: formatDue(waterOn, today),
          },
          harvestOn !== null &&
            !archivedOn && {
              icon: 'harvest',
              tone: 'harvest',
              label: plant.plannedOn ? t`Expected harvest date` : harvestText(harvestOn, today),
              value: formatDay(harvestOn),
            },
          archivedOn !== null && {
            icon: 'archive',
            tone: 'neutral',
            label: t`Archived`,
            value: formatDay(archivedOn),
          },
          totals !== undefined &&
            totals.length > 0 && {
              icon: 'chart',
              tone: 'harvest',
              label: t`Total yield`,
              value: joinFacts(...totals),
            },
          soil !== '' && { icon: 'ph', tone: 'plum', label: t`Soil`, value: soil },
        ]}
      />
      {notes ? <Text style={{ padding: 4 }}>{notes}</Text> : null}
    </Card>
  );
}
