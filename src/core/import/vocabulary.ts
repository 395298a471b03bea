import { remembered } from '../remembered';
import { fold } from '../text';

const stopWords = new Set(
  'of the de des du d l la le del della di da do dos der von el al in en em'.split(' '),
);

/** Folded words, with camelCase split and Arabic's article dropped. */
export const wordsOf = (text: string): string[] =>
  fold(text.replace(/([a-z])([A-Z][a-z]|ID\b)/g, '$1 $2'))
    .split(/[^a-z0-9%\u0100-\u052f\u0621-\u064a\u3040-\ud7af]+/)
    .filter(Boolean)
    .map((word) => word.replace(/^ال(?=..)/, ''));

/** A lone stop word is kept: `L` is a unit, and `D` a sex. */
export function meaningfulWords(text: string): string[] {
  const words = wordsOf(text);
  const kept = words.filter((word) => !stopWords.has(word));
  return kept.length > 0 ? kept : words;
}

/** The same for `Date of birth`, `date_birth` and `DATEBIRTH`. */
export const keyOf = (text: string): string => meaningfulWords(text).join('');

/** From phrases with commas between. */
export const phraseSet = (phrases: string): Set<string> =>
  new Set(phrases.split(',').map(keyOf).filter(Boolean));

/** Looks a whole cell up among each value's phrases. The first value that lists a phrase has it. */
export function lexicon<Value extends string>(
  phrases: Partial<Record<Value, string>>,
): (text: string) => Value | undefined {
  const values = new Map<string, Value>();
  for (const [value, list] of Object.entries(phrases) as [Value, string][]) {
    for (const key of phraseSet(`${value},${list}`)) if (!values.has(key)) values.set(key, value);
  }
  return remembered((text) => values.get(keyOf(text)));
}
