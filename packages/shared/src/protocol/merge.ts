/** A row's values by the name of their part. Two edits collide only where they share a part. */
export type Parts = Record<string, unknown>;

/** How some of a row's fields are cut into parts, and put together again. */
export interface Merge<Stored> {
  fields: readonly string[];
  split(row: Stored): Parts;
  /** `parts` holds all the row's parts. Null stands for an item that was taken out. */
  join(row: Stored, parts: Parts): Stored;
}

export const WHOLE = 'whole';

export function pick(source: object, fields: readonly string[]): Parts {
  return Object.fromEntries(fields.map((field) => [field, Reflect.get(source, field)]));
}

/** The fields stand or fall together. A write that names one must carry them all. */
export function whole<Stored extends object>(...fields: (keyof Stored & string)[]): Merge<Stored> {
  return {
    fields,
    split: (row) => ({ [WHOLE]: pick(row, fields) }),
    join: (row, parts) => ({ ...row, ...(parts[WHOLE] as object) }),
  };
}

export function byField<Stored extends object>(
  ...fields: (keyof Stored & string)[]
): Merge<Stored> {
  return {
    fields,
    split: (row) => pick(row, fields),
    join: (row, parts) => ({ ...row, ...pick(parts, fields) }),
  };
}

/** The entries of a record, as parts named `prefix.key`. */
export function partsUnder(prefix: string, entries: [key: string, value: unknown][]): Parts {
  return Object.fromEntries(entries.map(([key, value]) => [`${prefix}.${key}`, value]));
}

export function entriesUnder<Value>(prefix: string, parts: Parts): [key: string, value: Value][] {
  return Object.entries(parts)
    .filter(([name, value]) => name.startsWith(`${prefix}.`) && value !== null)
    .map(([name, value]) => [name.slice(prefix.length + 1), value as Value]);
}

/** Enough to tell a list's ids apart. A revision outlives its item, and should not name anyone. */
const ID_DIGITS = 12;

/** Each item of a list is a part, by its id. `mend` restores what two sound lists can break when joined. */
export function byItem<Stored extends object, Item = string>(
  field: keyof Stored & string,
  keyOf: (item: Item) => string = String,
  mend: (items: Item[]) => Item[] = (items) => items,
): Merge<Stored> {
  return {
    fields: [field],
    split: (row) =>
      partsUnder(
        field,
        (row[field] as Item[]).map((item) => [keyOf(item).slice(-ID_DIGITS), item]),
      ),
    join: (row, parts) => ({
      ...row,
      [field]: mend(entriesUnder<Item>(field, parts).map(([, item]) => item)),
    }),
  };
}
