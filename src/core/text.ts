const marks = /[\u0300-\u036f]|[\u064b-\u065f]|\u0670|\u0640/g;
const lookalikes: Record<string, string> = {
  ı: 'i',
  ß: 'ss',
  œ: 'oe',
  æ: 'ae',
  ø: 'o',
  '’': "'",
  ٱ: 'ا',
  ى: 'ي',
  ة: 'ه',
};
const lookalike = new RegExp(`[${Object.keys(lookalikes).join('')}]`, 'g');

/** Text as search compares it: without case, accents, Arabic vowel marks or alef forms. */
export const fold = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(marks, '')
    .toLowerCase()
    .replace(lookalike, (letter) => lookalikes[letter] ?? letter)
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\s+/g, ' ')
    .trim();

/** DE 09 123 45680 and DE0912345680 are one ear tag. */
export const tagKey = (tag: string): string => fold(tag).replaceAll(' ', '');

/** Sorts naturally as plain text, because each number is led by its length: Cow 2, Cow 10. */
export const sortKey = (text: string): string =>
  fold(text).replace(
    /0*(\d+)/g,
    (_, digits: string) => String(digits.length).padStart(2, '0') + digits,
  );

/** Each folded text stands between line breaks, so a match can be told to be whole or a start. */
export function searchKey(...texts: (string | null | undefined)[]): string | null {
  const parts = [...new Set(texts.flatMap((text) => (text ? [fold(text)] : [])))];
  return parts.length > 0 ? `\n${parts.join('\n')}\n` : null;
}

/** What to look for in a search key, best match first: a whole text, a start, any part. */
export function searchNeedles(query: string): [whole: string, start: string, part: string] {
  const folded = fold(query);
  return [`\n${folded}\n`, `\n${folded}`, folded];
}

const MOST_PARTS = 8;

/** What a match holds, in any order. A number stays with its neighbours: `cow 2` is no `cow 12`. */
export const searchParts = (query: string): string[] =>
  fold(query)
    .replace(/(\D) (?=\D)/g, '$1\n')
    .split('\n', MOST_PARTS);

/** For days, times and sort keys. On a phone, each `localeCompare` is a call into the system. */
export const compareKeys = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);
