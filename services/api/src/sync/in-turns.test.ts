import { expect, test } from 'vitest';
import { inTurns } from './in-turns';

test('calls that arrive during a turn share the next, and each gets its own result', async () => {
  const turns = [];
  const double = inTurns(async (numbers) => {
    turns.push(numbers);
    return numbers.map((number) => number * 2);
  });
  expect(await Promise.all([double(1), double(2), double(3)])).toEqual([2, 4, 6]);
  expect(turns).toEqual([[1], [2, 3]]);
});

test('a turn that fails rejects its own calls and no others', async () => {
  const echo = inTurns(async (words) => {
    if (words.includes('bad')) throw new Error('Refused');
    return words;
  });
  const results = await Promise.allSettled([echo('bad'), echo('good')]);
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});
