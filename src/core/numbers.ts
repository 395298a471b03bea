import { fold } from './text';

/** Null for blank text, NaN for what is no number. `1,5` is 1.5 everywhere; `1,500` follows the locale. */
export function parseNumber(text: string, decimalMark: '.' | ','): number | null {
  const plain = fold(text).replace(/[ '٬]/g, '');
  if (plain === '') return null;
  const grouped =
    decimalMark === '.' ? /^-?[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/ : /^-?[1-9]\d{0,2}(\.\d{3})+(,\d+)?$/;
  const ungrouped = grouped.test(plain)
    ? plain.replaceAll(decimalMark === '.' ? ',' : '.', '')
    : plain;
  const pointed = ungrouped.replace(/[,٫]/, '.');
  return /^-?(\d+\.?\d*|\.\d+)$/.test(pointed) ? Number(pointed) : NaN;
}
