/* eslint-disable lingui/no-unlocalized-strings -- lists of the encyclopedia's ids */
import { msg } from '@lingui/core/macro';
import type { PlantFacts, PlantPart } from '@/core/encyclopedia/entries';
import type { Picture } from '@/ui/icon';
import type { IconName } from '@/ui/icon-paths';
import type { Tone } from '@/ui/theme';
import { cropPictures } from './crop-pictures';

interface PlantLook {
  icon: Picture;
  tone: Tone;
}

export const partLooks: Record<PlantPart, { icon: IconName; tone: Tone }> = {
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

const drawn = (picture: keyof typeof cropPictures, tone: Tone) => ({
  icon: { path: cropPictures[picture] },
  tone,
});

/** Crops that their family or group would picture wrongly. */
const looksByIds: [ids: string, look: PlantLook][] = [
  ['tomato tomatillo persimmon', drawn('tomato', 'alarm')],
  ['aubergine', drawn('aubergine', 'plum')],
  ['sweet-pepper chilli', drawn('chilli', 'alarm')],
  ['okra', drawn('chilli', 'leaf')],
  ['pumpkin butternut-squash', drawn('squash', 'harvest')],
  ['melon watermelon', drawn('melon', 'alarm')],
  ['maize sweet-corn', drawn('corn', 'harvest')],
  ['potato sweet-potato cassava yam taro jerusalem-artichoke ginger', drawn('tuber', 'harvest')],
  ['beetroot radish turnip swede celeriac fodder-beet kohlrabi', drawn('beet', 'plum')],
  ['onion shallot garlic florence-fennel', drawn('bulb', 'harvest')],
  [
    'cabbage cauliflower broccoli brussels-sprout chinese-cabbage lettuce endive radicchio artichoke',
    drawn('cabbage', 'leaf'),
  ],
  ['leek spring-onion chives asparagus', { icon: 'grass', tone: 'leaf' }],
  ['apple pomegranate peach apricot', partLooks.fruit],
  ['pear quince avocado', drawn('pear', 'leaf')],
  ['sweet-cherry sour-cherry redcurrant', drawn('cherries', 'alarm')],
  ['plum blueberry blackcurrant gooseberry', drawn('cherries', 'plum')],
  ['grape blackberry mulberry', drawn('grapes', 'plum')],
  ['strawberry raspberry', drawn('strawberry', 'alarm')],
  ['pineapple prickly-pear', drawn('pineapple', 'harvest')],
  ['date-palm banana papaya', drawn('palm', 'leaf')],
  ['kiwi passion-fruit', partLooks.leaf],
  ['peanut', { icon: 'nut', tone: 'harvest' }],
  ['sunflower chamomile', drawn('daisy', 'harvest')],
];
const looks = new Map(looksByIds.flatMap(([ids, look]) => ids.split(' ').map((id) => [id, look])));

/** The tile of a species, or a seedling for a plant that has none. */
export function plantLook(
  facts: Pick<PlantFacts, 'id' | 'group' | 'part' | 'family'> | undefined,
): PlantLook {
  if (!facts) return { icon: 'plant', tone: 'leaf' };
  const { id, group, part, family } = facts;
  const own = looks.get(id);
  if (own) return own;
  if (group === 'fodder' || group === 'greenManure')
    return family === 'Fabaceae' ? drawn('clover', 'leaf') : { icon: 'grass', tone: 'leaf' };
  if (part !== 'fruit') return partLooks[part];
  if (group === 'fruit')
    return family === 'Rutaceae' ? drawn('citrus', 'harvest') : drawn('tree', 'leaf');
  if (family === 'Cucurbitaceae') return drawn('cucumber', 'leaf');
  if (family === 'Fabaceae') return drawn('pod', 'leaf');
  return group === 'grain' ? { icon: 'grain', tone: 'harvest' } : drawn('seed', 'harvest');
}
