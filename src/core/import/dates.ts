import { addDays, isDay, utcToDay, type Day } from '../days';
import { fold } from '../text';
import { monthNames } from './value-words';
import { keyOf, wordsOf } from './vocabulary';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** A date as it reads in each order. They differ only for the likes of 03/04/2026 and 25/06/2026. */
export type DateReadings = Record<DateOrder, Day | null>;

/** Every name, and each start of three letters or more that only one month has. */
const months = new Map<string, number | null>();
monthNames.forEach((names, index) => {
  for (const name of names.split(',').map(keyOf)) {
    const shortest = /^[a-z]/.test(name) ? 3 : name.length;
    for (let length = shortest; length <= name.length; length++) {
      const start = name.slice(0, length);
      months.set(start, months.has(start) && months.get(start) !== index + 1 ? null : index + 1);
    }
  }
});

/** The last month word counts, since `mar` is also a Tuesday. */
function monthIn(words: string[]): number | null {
  const found = words.flatMap(
    (word, index) => months.get(word + words[index + 1]) ?? months.get(word) ?? [],
  );
  return found.at(-1) ?? null;
}

const YEARS_AHEAD = 10;

function dayOf(year: string, month: string | number, day: string, today: Day): Day | null {
  const latest = Number(today.slice(0, 4)) + YEARS_AHEAD;
  const fullYear = year.length === 2 ? latest - ((latest - Number(year)) % 100) : year;
  const text = `${fullYear}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isDay(text) ? text : null;
}

const either = (day: Day | null): DateReadings | null =>
  day ? { dayFirst: day, monthFirst: day } : null;

/** Null for what is no date. A time of day is dropped, and no time zone moves the day. */
export function readDate(cell: string, today: Day): DateReadings | null {
  if (cell.length > 60) return null;
  const text = fold(cell).replace(/(t|[ ,]+)\d{1,2}[:h]\d{2}.*$/, '');
  const numbers = text.match(/\d+/g) ?? [];
  const [a = '', b = '', c = ''] = numbers;
  if (
    numbers.length === 3 &&
    /^(\D+ )?\d+(\s*[-/.年月]\s*| )\d+(\s*[-/.年月]\s*| )\d+\D{0,12}$/.test(text)
  ) {
    if (a.length === 4) return either(dayOf(a, b, c, today));
    const [dayFirst, monthFirst] = [dayOf(c, b, a, today), dayOf(c, a, b, today)];
    return dayFirst || monthFirst ? { dayFirst, monthFirst } : null;
  }
  const words = wordsOf(text.replace(/\d+/g, ' '));
  const month = numbers.length === 2 && words.length <= 5 ? monthIn(words) : null;
  if (!month) return null;
  return either(a.length === 4 ? dayOf(a, month, b, today) : dayOf(b, month, a, today));
}

/** Numbers that are dates only where a date is expected: 20240131, a sheet's serial, Unix time. */
export function readDateNumber(cell: string, today: Day): DateReadings | null {
  const [, year, month = '', day = ''] = /^((?:19|20)\d\d)(\d\d)(\d\d)$/.exec(cell) ?? [];
  if (year) return either(dayOf(year, month, day, today));
  if (/^[2-6]\d{4}([.,]\d+)?$/.test(cell)) return either(addDays('1899-12-30', parseInt(cell, 10)));
  return /^1\d{9}$/.test(cell) ? either(utcToDay(new Date(Number(cell) * 1000))) : null;
}

/** Of `2019`, `2019.0`, `03/2019` or `March 2019`: a birth date may be a year alone. */
export function readYear(cell: string): string | null {
  const text = fold(cell).replace(/^([12])[ .,'](\d{3})$/, '$1$2');
  const match =
    /^((?:19|20)\d\d)(?:[.,]0+|[-/]\d\d?)?$/.exec(text) ??
    /^(?:\d\d?[-/.]|\D+)((?:19|20)\d\d)$/.exec(text);
  return match?.[1] ?? null;
}

/** A month's number, from its number or its name. */
export const readMonth = (cell: string): number | null =>
  /^\d\d?$/.test(cell) ? Number(cell) : monthIn(wordsOf(cell));
