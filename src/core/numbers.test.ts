import { parseNumber } from './numbers';

test.each([
  ['1,5', ',', 1.5],
  ['1,5', '.', 1.5],
  ['١٢٫٥', '.', 12.5],
  ['1,500', '.', 1500],
  ['1,500', ',', 1.5],
  ['1.500,5', ',', 1500.5],
  ['0,500', '.', 0.5],
  ['1.2.3', '.', NaN],
  ['1.2.3', ',', NaN],
  [' ', '.', null],
])('case 12: %s with the decimal mark %s is %s', (text, mark, value) =>
  expect(parseNumber(text, mark)).toBe(value),
);
