import type { Species } from '../animals/species';

/** Both ends included. */
export type Range = readonly [low: number, high: number];

export type PlantGroup =
  'vegetable' | 'herb' | 'fruit' | 'nut' | 'grain' | 'fodder' | 'greenManure';

/** What a plant is grown for, as biodynamic gardeners class it. Seeds and pods are fruit. */
export type PlantPart = 'root' | 'leaf' | 'flower' | 'fruit';

/** In metric units. A fact that does not apply is absent. content/README.md explains each. */
export interface PlantFacts {
  id: string;
  englishNames: string[];
  botanical: string;
  family: string;
  group: PlantGroup;
  life: 'annual' | 'biennial' | 'perennial';
  part: PlantPart;
  sun: 'full' | 'partial' | 'shade';
  frost: 'tender' | 'halfHardy' | 'hardy';
  waterEveryDays?: number;
  harvest?: { days: number; from: 'sowing' | 'transplanting' };
  soilPh: Range;
  spacingCm?: number;
  depthCm?: number;
  /** Counted from the last spring frost. Absent for what is only started in autumn. */
  weeks?: { startIndoors?: Range; sow?: Range; plantOut?: Range };
  /** Sown or planted in autumn, counted from the first autumn frost. */
  autumnWeeks?: Range;
  repeatEveryDays?: number;
  problems: string[];
}

export interface AnimalFacts {
  id: Species;
  englishNames: string[];
  scientific: string;
  temperatureC: Range;
  weaningDays?: Range;
  /** For poultry, the first eggs. */
  pubertyMonths: Range;
  diseases: string[];
}

export interface ProblemFacts {
  id: string;
  kind: 'disease' | 'pest' | 'disorder';
}

export interface PlantText {
  name: string;
  synonyms: string[];
  care: string;
  sowing: string;
  soil: string;
  /** Only where it can poison livestock. */
  toxic?: string;
}

export interface AnimalText {
  name: string;
  synonyms: string[];
  care: string;
  housing: string;
  feeding: string;
  breeding: string;
  vaccination: string;
}

export interface ProblemText {
  name: string;
  signs: string;
  remedy: string;
}

export interface DiseaseText {
  name: string;
  signs: string;
  /** The signs that need a vet, and how soon. */
  vet: string;
}

export type PlantEntry = PlantFacts & PlantText;
export type AnimalEntry = AnimalFacts & AnimalText;

/** What is the same in every language, by id. */
export interface Facts {
  plants: ReadonlyMap<string, PlantFacts>;
  animals: ReadonlyMap<string, AnimalFacts>;
  problems: ReadonlyMap<string, ProblemFacts>;
}

/** Facts with the text of one language, by id. Plants and animals run in the order of their names. */
export interface Encyclopedia {
  plants: ReadonlyMap<string, PlantEntry>;
  animals: ReadonlyMap<string, AnimalEntry>;
  problems: ReadonlyMap<string, ProblemFacts & ProblemText>;
  diseases: ReadonlyMap<string, DiseaseText & { id: string }>;
}
