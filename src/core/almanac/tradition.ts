import type { PlantPart } from '../encyclopedia/entries';

export const quarters = ['new', 'first', 'full', 'last'] as const;
export type Quarter = (typeof quarters)[number];

/** By IAU abbreviation: fire signs are fruit, earth root, air flower and water leaf. */
export const constellations = {
  Ari: 'fruit',
  Tau: 'root',
  Gem: 'flower',
  Cnc: 'leaf',
  Leo: 'fruit',
  Vir: 'root',
  Lib: 'flower',
  Sco: 'leaf',
  Sgr: 'fruit',
  Cap: 'root',
  Aqr: 'flower',
  Psc: 'leaf',
} satisfies Record<string, PlantPart>;
export type Zodiac = keyof typeof constellations;
