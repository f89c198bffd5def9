import { expect, test } from 'vitest';
import { monograms } from './staff-names';

test('column heads are initials, numbered where two coaches share them', () => {
  expect(monograms(['Jo Marsh', 'émile de la Tour', 'Jack Moss', 'Sione'])).toEqual([
    'JM1',
    'ÉT',
    'JM2',
    'S',
  ]);
});
