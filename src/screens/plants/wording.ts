import { msg, plural, t } from '@lingui/core/macro';
import { daysBetween, type Day } from '@/core/days';

export const soilLabels = {
  sand: msg`Sand`,
  loam: msg`Loam`,
  clay: msg`Clay`,
  silt: msg`Silt`,
  peat: msg`Peat`,
  chalk: msg`Chalk`,
};

export function harvestText(harvestOn: Day, today: Day): string {
  const days = daysBetween(today, harvestOn);
  return days <= 0
    ? t`Ready`
    : plural(days, { one: 'Harvest in # day', other: 'Harvest in # days' });
}
