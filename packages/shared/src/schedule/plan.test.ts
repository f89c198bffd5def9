import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { drillFormSchema, linesOf, stepFrom, withLineMoved } from './plan';

/** 'Aab Bc' is block A with drills a and b, then block B with drill c. */
const planOf = (text) =>
  text
    .split(' ')
    .map(([id, ...drills]) => ({ id, drills: drills.map((drill) => ({ id: drill })) }));
const textOf = (blocks) =>
  blocks.map(({ id, drills }) => id + drills.map((drill) => drill.id).join('')).join(' ');

test.each([
  ['a drill passes its neighbour', 1, 2, 'Aba Bc C'],
  ['a drill joins the block that it lands in', 1, 3, 'Ab Bac C'],
  ['a drill fills an empty block', 4, 5, 'Aab B Cc'],
  ['a drill above every heading starts the first block', 4, 0, 'Acab B C'],
  ['a block takes its drills along', 0, 3, 'Bc Aab C'],
  ['a block never splits another', 5, 2, 'Aab C Bc'],
])('%s', (_, from, to, expected) => {
  expect(textOf(withLineMoved(planOf('Aab Bc C'), from, to))).toBe(expected);
});

test('no run of moves loses or doubles a line', () => {
  const line = fc.nat(7);
  fc.assert(
    fc.property(fc.array(fc.tuple(line, line)), (moves) => {
      const plan = planOf('Aabc Bde C');
      const moved = moves.reduce((blocks, [from, to]) => withLineMoved(blocks, from, to), plan);
      expect(
        linesOf(moved)
          .map(({ id }) => id)
          .sort(),
      ).toEqual([...'ABCabcde']);
    }),
  );
});

test('a full block takes no more drills, and can still be reordered', () => {
  const plan = planOf('Aabcdefghijkl Bm');
  expect(() => withLineMoved(plan, 14, 1)).toThrow('at most 12 drills');
  expect(textOf(withLineMoved(plan, 2, 1))).toBe('Abacdefghijkl Bm');
});

test('a step moves a block past a whole block, and stops at either end', () => {
  const plan = planOf('Aab Bc');
  expect(textOf(withLineMoved(plan, 0, stepFrom(plan, 0, 1)))).toBe('Bc Aab');
  expect(textOf(withLineMoved(plan, 3, stepFrom(plan, 3, -1)))).toBe('Bc Aab');
  for (const [from, step] of [
    [0, -1],
    [1, -1],
    [3, 1],
    [4, 1],
  ]) {
    expect(stepFrom(plan, from, step)).toBeUndefined();
  }
});

test.each(['', '0', '91', '2.5', 'ten'])('"%s" is no number of minutes', (minutes) => {
  const drill = { id: randomUUID(), name: 'Jog', minutes, points: '', equipment: '' };
  expect(drillFormSchema.safeParse(drill).error.issues[0].message).toContain('from 1 to 90');
});
