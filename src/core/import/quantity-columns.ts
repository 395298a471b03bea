import type { Day } from '../days';
import type { ProductionType } from '../records/production';
import { convert, unitFacts } from '../units';
import { readAmount } from './amounts';
import { mentionsTotal } from './cells';
import { readDate, readDateNumber } from './dates';
import { amountWords, otherFigureWords, runningWords, weightWords } from './header-words';
import type { SampleColumn } from './sample';
import { unitInHeader, unitOf } from './unit-words';
import { milkingOf, speciesOf, typeOf } from './value-words';
import { meaningfulWords, wordsOf } from './vocabulary';

const firstIn = <Value>(text: string, read: (word: string) => Value | undefined) =>
  wordsOf(text).flatMap((word) => (word === 'la' ? [] : (read(word) ?? [])));

/** `Egg harvest` is about eggs, so a crop is the last resort. */
export function typeIn(text: string): ProductionType | undefined {
  const types = firstIn(text, typeOf);
  return types.find((it) => it !== 'crop') ?? types[0] ?? (/\blã/i.test(text) ? 'wool' : undefined);
}

/** Whether each column of quantities has a type of its own, as in `Eggs, Milk`. */
export function namesSeveralTypes(headers: string[]): boolean {
  const types = headers.map(typeIn);
  return types.every(Boolean) && new Set(types).size > 1;
}

export const milkingIn = (header: string) => firstIn(header, milkingOf)[0];

export const dateInHeader = (header: string, today: Day) =>
  readDate(header.replace(/\s*\(.*\)$/, ''), today) ?? readDateNumber(header, today);

const valuesOf = (column: SampleColumn) =>
  column.cells.map((cell) => readAmount(cell)?.value['.'] ?? 0);

const near = (a: number, b: number, share = 1e-6) => Math.abs(a - b) <= share * Math.abs(b) + 1e-9;

/** Each row adds the other column's value, whether the newest row is last or first. */
function isRunningTotal(sums: number[], parts: number[]): boolean {
  const steps = sums.slice(1).map((sum, index) => sum - (sums[index] ?? 0));
  const fits = (sign: number, offset: number) =>
    steps.filter((step, index) => near(sign * step, parts[index + offset] ?? 0)).length;
  const isConstant = parts.every((part) => part === parts[0]);
  return steps.length > 1 && !isConstant && Math.max(fits(1, 1), fits(-1, 0)) >= steps.length * 0.8;
}

const wordsBeforeRate = (header: string) =>
  meaningfulWords(header.replace(/(\/|\bper |\bpar |\bpor |\bpro ).*/i, ''));

/** The words that tell a column from others of its sort: `Duck`, `Tomatoes`, `given away`. */
const labelOf = (header: string) =>
  wordsBeforeRate(header).filter(
    (word) =>
      !(typeOf(word) || unitOf(word) || milkingOf(word) || mentionsTotal(word)) &&
      !(amountWords.has(word) || weightWords.has(word)),
  );

/** Negative for a column that is surely something else. */
export function quantityScore(header: string): number {
  const words = wordsBeforeRate(header);
  const has = (set: Set<string>) => words.some((word) => set.has(word));
  const [type, unit] = [typeIn(header), unitInHeader(header)];
  const isWeight = has(weightWords) || (unit && unitFacts[unit.unit].measure === 'mass');
  if (has(otherFigureWords) || has(runningWords) || (type === 'eggs' && isWeight)) return -1;
  if (/to.?date|[$€£]/i.test(header)) return -1;
  const isMeasured = unit && (unit.unit !== 'count' || unit.factor > 1);
  const merit =
    (type ? 6 : 0) +
    (has(amountWords) || has(weightWords) || unit || milkingIn(header) ? 4 : 0) +
    (isMeasured ? 2 : 0);
  if (merit === 0) return mentionsTotal(header) ? 1 : 0;
  return Math.max(2, merit - labelOf(header).length - (mentionsTotal(header) ? 0.5 : 0));
}

/** The same weights, given in two units. */
function restates(a: SampleColumn, b: SampleColumn): boolean {
  const [from, to] = [unitInHeader(a.header), unitInHeader(b.header)];
  if (!from || !to) return false;
  const others = valuesOf(b);
  const isAlike = (value: number, index: number) =>
    near(convert(value * from.factor, from.unit, to.unit) / to.factor, others[index] ?? 0, 0.1);
  return valuesOf(a).filter(isAlike).length >= others.length * 0.8;
}

const allDiffer = (values: unknown[]) =>
  values.length > 1 && values.every(Boolean) && new Set(values).size === values.length;

/** `Chicken eggs, Duck eggs`: one type, in a column for each species. */
export function speciesColumns(free: SampleColumn[]): SampleColumn[] {
  const speciesIn = (it: SampleColumn) => firstIn(it.header, speciesOf)[0];
  const named = free.filter((it) => it.shape === 'number' && typeIn(it.header) && speciesIn(it));
  const isOneType = new Set(named.map((it) => typeIn(it.header))).size === 1;
  return isOneType && allDiffer(named.map(speciesIn)) ? named : [];
}

type Scored = SampleColumn & { score: number };

const isTotal = (column: SampleColumn) => mentionsTotal(column.header);

function isSumOf(sum: SampleColumn, parts: SampleColumn[]): boolean {
  const columns = parts.map(valuesOf);
  const added = (row: number) => columns.reduce((total, it) => total + (it[row] ?? 0), 0);
  const fitting = valuesOf(sum).filter((value, row) => near(value, added(row)));
  return fitting.length >= sum.cells.length * 0.8;
}

/** Whole dozens, before a column of the eggs that were left over. */
const addsDozens = (rest: SampleColumn, other: SampleColumn) =>
  other.index < rest.index &&
  unitInHeader(other.header)?.factor === 12 &&
  labelOf(other.header).length === 0 &&
  valuesOf(rest).every((count) => count < 12) &&
  !restates(rest, other);

/**
 * `Kale (kg), Sweet corn (ears)`: no header says which of them counts. Beside a plain `Eggs`, only
 * another species or house adds to it; `Dirty eggs` are among them.
 */
function competes(best: Scored, other: Scored): boolean {
  if (other.score < 2 || isTotal(other) || typeIn(best.header) !== typeIn(other.header))
    return false;
  const [label, otherLabel] = [labelOf(best.header), labelOf(other.header)];
  return label.length === 0
    ? otherLabel.some((word) => speciesOf(word) || /^\d$/.test(word)) &&
        typeIn(best.header) === 'eggs'
    : otherLabel.length > 0 && label.join() !== otherLabel.join();
}

/** Of columns that name one type at most, the likeliest first. */
function columnsOfOneType(candidates: Scored[]): Scored[] {
  const milkings = candidates.filter((it) => milkingIn(it.header));
  if (allDiffer(milkings.map((it) => milkingIn(it.header)))) return milkings;

  const [best, ...others] = candidates;
  if (!best) return [];
  const totalOf = (parts: Scored[]) =>
    others.filter((it) => isTotal(it) && isSumOf(it, parts)).slice(0, 1);
  const parts = others.filter((it) => competes(best, it));
  if (parts.length > 0 && !isTotal(best) && !isSumOf(best, parts)) return totalOf([best, ...parts]);
  const rivals = others.filter((it) => it.score === best.score);
  if (rivals.every((it) => restates(best, it)))
    return [best, ...others.filter((it) => addsDozens(best, it))];
  // Pounds in one column and ounces in the next, or each row in the unit that suited it.
  const tied = [best, ...rivals];
  return allDiffer(tied.map((it) => unitInHeader(it.header)?.unit)) ? tied : totalOf(tied);
}

/** The columns that hold what was produced. None, if the file leaves it open. */
export function quantityColumns(free: SampleColumn[], today: Day): SampleColumn[] {
  const dated = free.filter((it) => dateInHeader(it.header, today));
  if (dated.length > 0) return dated;

  const numeric = free.filter(
    (it) => it.shape === 'number' || (quantityScore(it.header) > 0 && it.filled.some(readAmount)),
  );
  const values = numeric.map(valuesOf);
  const candidates = numeric
    .filter((_, index) => !values.some((it) => isRunningTotal(values[index] ?? [], it)))
    .map((column) => ({ ...column, score: quantityScore(column.header) }))
    .filter((it) => it.score >= 0)
    .sort((a, b) => b.score - a.score);

  const types = [...new Set(candidates.flatMap((it) => typeIn(it.header) ?? []))];
  // `AM, PM, Eggs`: the first two may be milk, or eggs that the third does not add up.
  const unnamed = candidates.filter((it) => milkingIn(it.header) && !typeIn(it.header));
  const isApart = (it: Scored) =>
    typeIn(it.header) && !milkingIn(it.header) && !isTotal(it) && !isSumOf(it, unnamed);
  if (unnamed.length > 0 && !types.includes('milk') && candidates.some(isApart)) return [];

  if (types.length < 2) return columnsOfOneType(candidates);
  const byType = types.map((type) =>
    columnsOfOneType(candidates.filter((it) => typeIn(it.header) === type)),
  );
  return byType.every((it) => it.length > 0) ? byType.flat() : [];
}
