import type { Species } from '../animals/species';
import type { Sex } from '../records/animal';
import type { SampleColumn } from './sample';
import { keyOf } from './vocabulary';

export type SexLetters = Partial<Record<Species, Record<string, Sex>>>;

/**
 * English lists write E for a ewe and W for a wether, where Turkish E is male and German W female.
 * These letters come before the words of all languages.
 */
export function sexLettersOf(column?: SampleColumn): SexLetters {
  const letters = new Set(column?.filled.map(keyOf).filter((it) => it.length === 1));
  const hasAny = (some: string) => [...some].some((it) => letters.has(it));
  const isGerman = letters.has('m') && !hasAny('fed');
  const isEnglish =
    hasAny('rbsg') || (/^(sex|gender)$/.test(keyOf(column?.header ?? '')) && !isGerman);
  if (!isEnglish) return {};
  return {
    sheep: { e: 'female', r: 'male', t: 'male', w: 'male' },
    goat: { n: 'female', b: 'male', w: 'male' },
    cattle: { b: 'male', s: 'male' },
    // Beside stallions or geldings, M is a mare.
    horse: { s: 'male', g: 'male', c: 'male', m: hasAny('sg') ? 'female' : 'male' },
  };
}
