import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { packList, unpackList } from './packed-list';

const overTheWire = (list: unknown[]): unknown =>
  unpackList(JSON.parse(JSON.stringify(packList(list))));

const count = fc.oneof(fc.nat(5), fc.maxSafeNat());
const word = fc.oneof(fc.uuid(), fc.constantFrom('try', '', null, true));
const key = fc.constantFrom('a', 'b', '7', 'constructor', '__proto__', 'k'.repeat(65));
const alike = fc.record(
  {
    count,
    word,
    number: fc.oneof(count, fc.double()),
    text: fc.string({ unit: 'binary', maxLength: 80, size: 'max' }),
    absent: fc.option(word, { nil: undefined }),
    nested: fc.record({ count, words: fc.array(fc.array(word)) }, { requiredKeys: [] }),
    nullable: fc.option(fc.record({ count })),
    free: fc.dictionary(key, count),
  },
  { requiredKeys: [] },
);

test.each([
  ['rows that are alike', alike],
  ['groups of them', fc.array(alike, { maxLength: 2 })],
  ['any JSON', fc.jsonValue({ maxDepth: 2 })],
])('a list of %s arrives as JSON would have brought it, keys in order', (_, item) => {
  const lists = fc.array<unknown>(item, { minLength: 60, maxLength: 80 });
  fc.assert(
    fc.property(lists, (list) => {
      expect(JSON.stringify(overTheWire(list))).toBe(JSON.stringify(list));
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('a short list stays plain, and a long one spells each id once', () => {
  const matchId = '53eb2d81-5ad7-4eeb-9340-491ab9671c7e';
  const taps = Array.from({ length: 100 }, (_, atSec) => ({ matchId, atSec }));

  expect(packList(taps.slice(0, 50))).toEqual(taps.slice(0, 50));
  expect(JSON.stringify(packList(taps)).split(matchId)).toHaveLength(2);
});

const objects = { keys: ['a'], fields: [[1]], shapes: [[0]], picks: [0] };

test.each([
  ['names a word that it lacks', [], { words: [0] }],
  ['repeats a long text', ['x'.repeat(65)], { words: [0, 0] }],
  ['repeats an object', [{}], { words: [0, 0] }],
  ['promises more items than it has', [], { lengths: [1e9], items: [1] }],
  ['uses a field twice', [], { ...objects, picks: [0, 0] }],
  ['picks a shape by name', [], { ...objects, picks: ['length'] }],
  ['repeats a long key', [], { ...objects, keys: ['k'.repeat(65)] }],
  ['sets a prototype', [], { ...objects, keys: ['__proto__'] }],
])('a packed list that %s is not unpacked', (_, words, column) => {
  expect(unpackList({ words: [], column: objects })).toEqual([{ a: 1 }]);
  expect(unpackList({ words, column })).toEqual({ words, column });
});

test('a packed list is read no further than its first fault', () => {
  const readLaterField = vi.fn();
  const fields = Object.defineProperty([0, 0], 1, { get: readLaterField });

  unpackList({ words: [], column: { ...objects, fields } });

  expect(readLaterField).not.toHaveBeenCalled();
});
