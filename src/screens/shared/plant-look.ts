import { msg } from '@lingui/core/macro';
import type { PlantFacts, PlantPart } from '@/core/encyclopedia/entries';
import type { IconName } from '@/ui/icon-paths';
import type { Tone } from '@/ui/theme';

interface Look {
  icon: IconName;
  tone: Tone;
}

export const partLooks: Record<PlantPart, Look> = {
  root: { icon: 'root', tone: 'harvest' },
  leaf: { icon: 'leaf', tone: 'leaf' },
  flower: { icon: 'flower', tone: 'plum' },
  fruit: { icon: 'fruit', tone: 'alarm' },
};

export const groupLabels = {
  vegetable: msg`Vegetables`,
  herb: msg`Herbs`,
  fruit: msg({ message: 'Fruit', context: 'group of crops' }),
  nut: msg`Nuts`,
  grain: msg`Grains`,
  fodder: msg`Fodder crops`,
  greenManure: msg`Green manures`,
};

export const partDayLabels = {
  root: msg`Root day`,
  leaf: msg`Leaf day`,
  flower: msg`Flower day`,
  fruit: msg`Fruit day`,
};

/** The tile of a species, or a seedling for a plant that has none. */
export function plantLook(facts: Pick<PlantFacts, 'group' | 'part' | 'family'> | undefined): Look {
  if (!facts) return { icon: 'plant', tone: 'leaf' };
  const { group, part, family } = facts;
  if (group === 'nut' || group === 'grain') return { icon: group, tone: 'harvest' };
  if (group === 'fodder' || group === 'greenManure') return { icon: 'grass', tone: 'leaf' };
  const isPodOrSpice = part === 'fruit' && (family === 'Fabaceae' || group === 'herb');
  return isPodOrSpice ? { icon: 'plant', tone: 'leaf' } : partLooks[part];
}
