import { formatBodyTemperature, formatLength, formatMonthRange, formatWeeks } from './wording';

test.each([
  [[-8, -6], 'last', '6–8 weeks before the last frost'],
  [[-2, 0], 'first', '0–2 weeks before the first frost'],
  [[1, 1], 'last', '1 week after the last frost'],
  [[-1, 12], 'last', 'From 1 week before the last frost to 12 weeks after it'],
])('weeks %j from the %s frost', (weeks, frost, text) => {
  expect(formatWeeks(weeks, frost)).toBe(text);
});

test('figures follow the user’s units', () => {
  expect([0.5, 60, 450].map((cm) => formatLength(cm, 'metric'))).toEqual([
    '0.5 cm',
    '60 cm',
    '4.5 m',
  ]);
  expect([0.5, 60, 450].map((cm) => formatLength(cm, 'imperial'))).toEqual([
    '0.2 in',
    '24 in',
    '15 ft',
  ]);
  expect(formatBodyTemperature([38.6, 40], 'metric')).toBe('38.6–40.0\u00a0°C');
  expect(formatBodyTemperature([38.6, 40], 'imperial')).toBe('101.5–104.0\u00a0°F');
  expect(formatMonthRange([1.5, 2])).toBe('1.5–2 months');
});
