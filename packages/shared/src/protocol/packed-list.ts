// A long list travels column by column, with each id and word spelt once. That is a quarter of the
// JSON to write, gzip and parse. Packing knows nothing of tables, and unpacking gives back just
// what JSON would have, with keys in their order.
import { entryOf } from '../collections/group-by';
import { syncLimits } from './limits';

const PACKED_FROM_ITEMS = 64;

/** Words and keys are sent once and used often, so their length bounds how far a list can swell. */
const LONGEST_WORD = 64;

type Word = string | boolean | null;
type Vocabulary = Map<Word, number>;
type Fields = Record<string, unknown>;

/** Each number is given as its difference from the one before, which gzips to very little. */
type Steps = number[];

type Column =
  | unknown[]
  | { numbers: Steps }
  | { words: Steps }
  | { lengths: number[]; items: Column }
  /** Each object picks a shape, which lists its keys by their place in `keys`. */
  | { keys: string[]; fields: Column[]; shapes: number[][]; picks: number[] };

interface PackedList {
  words: Word[];
  column: Column;
}

const isWord = (value: unknown): value is Word =>
  typeof value === 'string'
    ? value.length <= LONGEST_WORD
    : value === null || typeof value === 'boolean';

const isCount = (value: unknown): value is number =>
  Number.isSafeInteger(value) && (value as number) >= 0;

const isObject = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const isKey = (key: unknown): key is string =>
  typeof key === 'string' && isWord(key) && key !== '__proto__';

const stepsOf = (numbers: number[]): Steps =>
  numbers.map((number, index) => number - (index && (numbers[index - 1] ?? 0)));

function sumsOf(steps: Steps): number[] {
  let sum = 0;
  return steps.map((step) => (sum += step));
}

/** Adds the words to the vocabulary, and gives their places in it. */
function placesOf(words: Word[], vocabulary: Vocabulary): number[] {
  let place = 0;
  return words.map((word, index) => {
    if (index > 0 && word === words[index - 1]) return place;
    place = vocabulary.get(word) ?? vocabulary.size;
    if (place === vocabulary.size) vocabulary.set(word, place);
    return place;
  });
}

function columnOf(values: unknown[], words: Vocabulary): Column {
  if (values.every(isCount)) return { numbers: stepsOf(values) };
  if (values.every(isWord)) return { words: stepsOf(placesOf(values, words)) };
  if (values.every(isObject)) return columnOfObjects(values, words);
  if (!values.every(Array.isArray)) return values;
  const items: unknown[] = [];
  for (const list of values) for (const item of list) items.push(item);
  return { lengths: values.map(({ length }) => length), items: columnOf(items, words) };
}

/** A run of keys, and the runs that go on from it. Following these finds an object's shape. */
interface Path {
  places: number[];
  /** The values of its last key, in all the objects. */
  values: unknown[];
  next: Map<string, Path>;
  pick?: number;
}

function columnOfObjects(objects: Fields[], words: Vocabulary): Column {
  const fields = new Map<string, { place: number; values: unknown[] }>();
  const extend = ({ places, next }: Path, key: string): Path => {
    const { place, values } = entryOf(fields, key, () => ({ place: fields.size, values: [] }));
    return entryOf(next, key, () => ({ places: [...places, place], values, next: new Map() }));
  };
  const root: Path = { places: [], values: [], next: new Map() };
  const shapes: number[][] = [];
  const picks = objects.map((object) => {
    let path = root;
    for (const key in object) {
      const value = object[key];
      if (value === undefined) continue;
      path = path.next.get(key) ?? extend(path, key);
      path.values.push(value);
    }
    return (path.pick ??= shapes.push(path.places) - 1);
  });
  const keys = [...fields.keys()];
  if (!keys.every(isKey)) return objects;
  const columns = [...fields.values()].map(({ values }) => columnOf(values, words));
  return { keys, fields: columns, shapes, picks };
}

/** A short list is given back as it is. */
export function packList(list: unknown[]): unknown[] | PackedList {
  if (list.length < PACKED_FROM_ITEMS) return list;
  const words = new Map<Word, number>();
  const column = columnOf(list, words);
  return { words: [...words.keys()], column };
}

const isListOf = (list: unknown, isItem: (item: unknown) => boolean): boolean =>
  Array.isArray(list) && list.every(isItem);

const isIntegers = (list: unknown): boolean => isListOf(list, Number.isSafeInteger);

const isShape = (list: unknown): boolean =>
  isIntegers(list) && (list as number[]).length <= syncLimits.keysInObject;

/** Stops at the first fault. A schema would describe every one, which can take seconds. */
function isColumn(column: unknown): column is Column {
  if (!isObject(column)) return Array.isArray(column);
  if ('numbers' in column) return isIntegers(column.numbers);
  if ('words' in column) return isIntegers(column.words);
  if ('lengths' in column) return isIntegers(column.lengths) && isColumn(column.items);
  return (
    isListOf(column.keys, isKey) &&
    isListOf(column.fields, isColumn) &&
    isListOf(column.shapes, isShape) &&
    isIntegers(column.picks)
  );
}

const isPackedList = (list: unknown): list is PackedList =>
  isObject(list) && isListOf(list.words, isWord) && isColumn(list.column);

function at<Item>(list: readonly Item[], place: number): Item {
  const item = list[place];
  if (item === undefined) throw new RangeError('A packed list refers to something that it lacks.');
  return item;
}

/** Hands out each value once, so what is unpacked never has more values than what was sent. */
class Reader {
  private place = 0;

  constructor(private readonly values: unknown[]) {}

  next(): unknown {
    return at(this.values, this.place++);
  }
}

function valuesOf(column: Column, words: Word[]): unknown[] {
  if (Array.isArray(column)) return column;
  if ('numbers' in column) return sumsOf(column.numbers);
  if ('words' in column) return sumsOf(column.words).map((place) => at(words, place));
  if ('lengths' in column) {
    const items = new Reader(valuesOf(column.items, words));
    return column.lengths.map((length) => {
      const list = [];
      while (list.length < length) list.push(items.next());
      return list;
    });
  }
  const fields = column.fields.map((field, place) => ({
    key: at(column.keys, place),
    values: new Reader(valuesOf(field, words)),
  }));
  const shapes = column.shapes.map((shape) => shape.map((place) => at(fields, place)));
  return column.picks.map((pick) => {
    const object: Fields = {};
    for (const { key, values } of at(shapes, pick)) object[key] = values.next();
    return object;
  });
}

/** Whatever is not a sound packed list is given back as it is, for a schema to judge. */
export function unpackList(list: unknown): unknown {
  if (!isPackedList(list)) return list;
  try {
    return valuesOf(list.column, list.words);
  } catch {
    return list;
  }
}
