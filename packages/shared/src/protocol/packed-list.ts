// A long list travels column by column, with each id and word spelt once. That is a quarter of the
// JSON to write, gzip and parse. Packing knows nothing of tables, and unpacking gives back just
// what JSON would have, with keys in their order.
import { z } from 'zod';
import { entryOf } from '../collections/group-by';

const PACKED_FROM_ITEMS = 64;

/** Words and keys are sent once and used often. Short ones cannot make a small body a huge one. */
const LONGEST_WORD = 64;

type Word = string | boolean | null;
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
  numbers.map((number, index) => number - (numbers[index - 1] ?? 0));

function sumsOf(steps: Steps): number[] {
  let sum = 0;
  return steps.map((step) => (sum += step));
}

/** Numbers things in the order in which they are first seen. */
function placeOf<Thing>(places: Map<Thing, number>, thing: Thing): number {
  let place = places.get(thing);
  if (place === undefined) places.set(thing, (place = places.size));
  return place;
}

function columnOf(values: unknown[], words: Map<Word, number>): Column {
  if (values.every(isCount)) return { numbers: stepsOf(values) };
  if (values.every(isWord)) return { words: stepsOf(values.map((word) => placeOf(words, word))) };
  if (values.every(isObject)) return columnOfObjects(values, words);
  if (!values.every(Array.isArray)) return values;
  const items: unknown[] = [];
  for (const list of values) for (const item of list) items.push(item);
  return { lengths: values.map(({ length }) => length), items: columnOf(items, words) };
}

function columnOfObjects(objects: Fields[], words: Map<Word, number>): Column {
  const fields = new Map<string, { place: number; values: unknown[] }>();
  const newField = () => ({ place: fields.size, values: [] });
  const shapes: number[][] = [];
  const shapeNames = new Map<string, number>();
  const picks = objects.map((object) => {
    const shape: number[] = [];
    for (const key in object) {
      if (object[key] === undefined) continue;
      const field = entryOf(fields, key, newField);
      field.values.push(object[key]);
      shape.push(field.place);
    }
    const pick = placeOf(shapeNames, shape.join());
    shapes[pick] ??= shape;
    return pick;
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

const listOf = <Item>(isItem: (item: unknown) => boolean): z.ZodType<Item[]> =>
  z.custom<Item[]>((list) => Array.isArray(list) && list.every(isItem));
const integers = listOf<number>(Number.isSafeInteger);

const columnSchema: z.ZodType<Column> = z.lazy(() =>
  z.union([
    z.custom<unknown[]>(Array.isArray),
    z.strictObject({ numbers: integers }),
    z.strictObject({ words: integers }),
    z.strictObject({ lengths: integers, items: columnSchema }),
    z.strictObject({
      keys: listOf<string>(isKey),
      fields: z.array(columnSchema),
      shapes: z.array(integers),
      picks: integers,
    }),
  ]),
);

const packedListSchema = z.object({ words: listOf<Word>(isWord), column: columnSchema });
type PackedList = z.infer<typeof packedListSchema>;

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
  if (!isObject(list)) return list;
  try {
    const { column, words } = packedListSchema.parse(list);
    return valuesOf(column, words);
  } catch {
    return list;
  }
}
