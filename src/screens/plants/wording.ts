import { msg, plural, t } from '@lingui/core/macro';
import { daysBetween, type Day } from '@/core/days';
import type { Bed } from '@/core/records/bed';
import { formatDay, formatDue } from '@/i18n/format';
import type { IconName } from '@/ui/icon-paths';
import type { Tone } from '@/ui/theme';

export const soilLabels = {
  sand: msg`Sand`,
  loam: msg`Loam`,
  clay: msg`Clay`,
  silt: msg`Silt`,
  peat: msg`Peat`,
  chalk: msg`Chalk`,
};

export const coverLabels = {
  outdoors: msg`Outdoors`,
  covered: msg({ message: 'Under cover', context: 'in a greenhouse or tunnel' }),
  indoors: msg`Indoors`,
};

export const coverLooks: Record<Bed['cover'], { icon: IconName; tone: Tone }> = {
  outdoors: { icon: 'sunny', tone: 'harvest' },
  covered: { icon: 'greenhouse', tone: 'leaf' },
  indoors: { icon: 'indoors', tone: 'plum' },
};

export function harvestText(harvestOn: Day, today: Day): string {
  const days = daysBetween(today, harvestOn);
  return days <= 0
    ? t`Ready`
    : plural(days, { one: 'Harvest in # day', other: 'Harvest in # days' });
}

export function plannedText(plannedOn: Day): string {
  const date = formatDay(plannedOn, 'short');
  return t`Planned for ${date}`;
}

export function wateringBadge(waterOn: Day, today: Day): { label: string; tone: Tone } {
  const days = daysBetween(today, waterOn);
  if (days < 0) return { label: formatDue(waterOn, today), tone: 'alarm' };
  if (days <= 1) return { label: days === 0 ? t`Water today` : t`Water tomorrow`, tone: 'water' };
  const day = formatDay(waterOn, days < 7 ? 'weekday' : 'short');
  return {
    label: t({ message: `Water ${day}`, context: 'on a weekday or date' }),
    tone: 'neutral',
  };
}

export const plantsText = (count: number) => plural(count, { one: '# plant', other: '# plants' });
