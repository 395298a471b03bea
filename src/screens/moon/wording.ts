import { msg } from '@lingui/core/macro';
import type { IconName } from '@/ui/icon-paths';
import type { Tone } from '@/ui/theme';

export const adviceLooks = {
  plant: { icon: 'plant', tone: 'leaf' },
  harvest: { icon: 'harvest', tone: 'harvest' },
  prune: { icon: 'prune', tone: 'plum' },
  rest: { icon: 'rest', tone: 'neutral' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

export const partLabels = {
  root: msg({ message: 'Root', context: 'part of a plant' }),
  leaf: msg({ message: 'Leaf', context: 'part of a plant' }),
  flower: msg({ message: 'Flower', context: 'part of a plant' }),
  fruit: msg({ message: 'Fruit', context: 'part of a plant' }),
};

export const partAdvice = {
  root: msg`Sow, tend and lift crops grown for their roots`,
  leaf: msg`Sow and tend crops grown for their leaves`,
  flower: msg`Sow, tend and cut crops grown for their flowers`,
  fruit: msg`Sow, tend and pick crops grown for their fruit or seed`,
};

export const quarterLabels = {
  new: msg`New moon`,
  first: msg({ message: 'First quarter', context: 'moon' }),
  full: msg`Full moon`,
  last: msg({ message: 'Last quarter', context: 'moon' }),
};

export const zodiacLabels = {
  Ari: msg`Aries`,
  Tau: msg`Taurus`,
  Gem: msg`Gemini`,
  Cnc: msg({ message: 'Cancer', context: 'constellation' }),
  Leo: msg`Leo`,
  Vir: msg`Virgo`,
  Lib: msg`Libra`,
  Sco: msg`Scorpius`,
  Sgr: msg`Sagittarius`,
  Cap: msg`Capricornus`,
  Aqr: msg`Aquarius`,
  Psc: msg`Pisces`,
};
