import { expect, test } from 'vitest';
import { batched } from './batched';

test('calls that wait together share a turn, and each gets its own result', async () => {
  const turns = [];
  let late;
  const double = batched(async (numbers) => {
    turns.push(numbers);
    late ??= Promise.all([double(3), double(4)]);
    return numbers.map((number) => number * 2);
  });
  expect(await Promise.all([double(1), double(2)])).toEqual([2, 4]);
  expect(await late).toEqual([6, 8]);
  expect(turns).toEqual([
    [1, 2],
    [3, 4],
  ]);
});

test('a turn that fails rejects its own calls and no others', async () => {
  const echo = batched(async (words) => {
    if (words.includes('bad')) throw new Error('Refused');
    return words;
  });
  await expect(echo('bad')).rejects.toThrow('Refused');
  expect(await echo('good')).toBe('good');
});
