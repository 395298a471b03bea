import { parseNumber } from '../numbers';
import { fold } from '../text';
import { convert, unitFacts } from '../units';
import { unitOf, type FileUnit } from './unit-words';

export type DecimalMark = '.' | ',';

export interface Amount {
  /** By decimal mark. They differ only for the likes of 1,234. */
  value: Record<DecimalMark, number>;
  /** The decimal mark that the spelling itself proves. */
  mark: DecimalMark | null;
  unit: FileUnit | null;
}

const otherMark = (mark: string): DecimalMark => (mark === '.' ? ',' : '.');

function provenMark(digits: string): DecimalMark | null {
  const marks = digits.match(/[.,]/g) ?? [];
  const last = marks.at(-1) as DecimalMark | undefined;
  if (!last || /^-?[1-9]\d{0,2}[.,]\d{3}$/.test(digits)) return null;
  return marks.length > 1 && marks[0] === last ? otherMark(last) : last;
}

const NUMBER = String.raw`-?(?:\d{1,3}(?:[ '٬]\d{3})+(?:[.,٫]\d+)?|[\d.,٫]*\d\.?)(?:e[-+]?\d+)?`;
const FRACTION = String.raw`(?:(\d+) )?([1-7])[/⁄]([2348])(?!\d)`;
const leadingAmount = new RegExp(`^\\+?(?:${FRACTION}|(${NUMBER})) ?([^\\d]*)(.*)$`);

function readDigits(text: string): Pick<Amount, 'value' | 'mark'> {
  const [digits = '', exponent] = text.split('e');
  const mark = exponent ? (digits.includes(',') ? ',' : '.') : provenMark(digits);
  const read = (it: DecimalMark) => {
    const number = parseNumber(digits, mark ?? it) ?? NaN;
    return exponent ? tidy(number * 10 ** Number(exponent)) : number;
  };
  return { value: { '.': read('.'), ',': read(',') }, mark };
}

/** `12,5`, `1 234.5`, `1.2E+3`, `1½`, `3 kg`, `2 lb 4 oz`. Null for anything else. */
export function readAmount(cell: string): Amount | null {
  if (cell.length > 40) return null;
  const match = leadingAmount.exec(fold(cell.replace(/[¼-¾⅛-⅞]/, ' $&')));
  if (!match) return null;
  const [, whole, above, below, digits, unitText = '', rest] = match;
  const fraction = Number(whole ?? 0) + Number(above) / Number(below);
  const number = digits
    ? readDigits(digits)
    : { value: { '.': fraction, ',': fraction }, mark: null };
  const unit = unitText ? unitOf(unitText) : null;
  if (unit === undefined || !Number.isFinite(number.value['.'])) return null;
  if (!rest) return { ...number, unit };

  const more = readAmount(rest);
  if (!unit || !more?.unit || unit.unit === more.unit.unit) return null;
  if (unitFacts[unit.unit].measure !== unitFacts[more.unit.unit].measure) return null;
  const small = more.unit;
  const sum = (mark: DecimalMark) =>
    convert(number.value[mark] * unit.factor, unit.unit, small.unit) +
    more.value[mark] * small.factor;
  return {
    value: { '.': tidy(sum('.')), ',': tidy(sum(',')) },
    mark: number.mark ?? more.mark,
    unit: { unit: small.unit, factor: 1 },
  };
}

/** Drops the noise that binary arithmetic leaves in the last digits. */
export const tidy = (value: number): number => Number(value.toPrecision(14));
