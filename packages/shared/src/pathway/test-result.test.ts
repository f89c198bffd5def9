import { expect, test } from 'vitest';
import { typedNumber } from './test-result';

test.each([
  ['5.4', 5.4],
  [' 5,4 ', 5.4],
  ['.5', 0.5],
  ['0,125', 0.125],
  ['-3', -3],
  ['1200', 1200],
])('"%s" is read as %d', (typed, value) => {
  expect(typedNumber.parse(typed)).toBe(value);
});

test.each(['', 'quick', '4:55', '1e3', '1,200', '1.2.3'])('"%s" is refused', (typed) => {
  expect(typedNumber.safeParse(typed).success).toBe(false);
});
