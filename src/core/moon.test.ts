import { litShape, moonAt } from './moon';

test('case 20: the moon before the formula’s epoch', () => {
  expect(moonAt(Date.parse('1999-12-22T12:00Z'))).toMatchObject({
    phase: 'full',
    advice: 'harvest',
  });
});

test('case 21: a waxing crescent is lit on the left in the south', () => {
  expect(litShape(0.1, -33.9)).toEqual({
    side: 'left',
    path: 'M0 -1A1 1 0 0 0 0 1A0.809 1 0 0 1 0 -1',
  });
  expect(litShape(0.1, 52).side).toBe('right');
});
