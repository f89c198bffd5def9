import { expect, test } from 'vitest';
import { equipmentFor } from './equipment';

test.each([
  [
    ['6 balls, cones', null, '4 Balls and bibs', 'Cones'],
    ['6 balls', 'Cones', 'Bibs'],
  ],
  [
    ['1 ball', 'balls x8', 'cones', '20 x cones'],
    ['8 balls', '20 cones'],
  ],
  [
    ['10 m rope; 4x4 grid,', '2 10 m ropes'],
    ['2 10 m ropes', '4x4 grid'],
  ],
])('%j needs %j', (lists, expected) => {
  expect(equipmentFor([{ drills: lists.map((equipment) => ({ equipment })) }])).toEqual(expected);
});
