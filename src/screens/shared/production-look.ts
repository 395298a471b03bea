import type { ProductionType } from '@/core/records/production';
import type { IconName } from '@/ui/icon-paths';
import type { Tone } from '@/ui/theme';

export const productionLooks: Record<ProductionType, { icon: IconName; tone: Tone }> = {
  milk: { icon: 'milk', tone: 'water' },
  eggs: { icon: 'eggs', tone: 'harvest' },
  wool: { icon: 'wool', tone: 'plum' },
  crop: { icon: 'harvest', tone: 'leaf' },
};
