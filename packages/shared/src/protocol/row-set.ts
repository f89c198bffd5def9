import { entryOf } from '../collections/group-by';
import type { Field, Row, RowReader, TableName } from './rows';

const NONE: readonly never[] = [];

/** Rows by id, with a list that keeps its identity until one of them changes. */
class Bucket {
  readonly byId = new Map<string, Row>();
  private listed: readonly Row[] | undefined;

  set(id: string, row: Row | undefined): void {
    if (row) this.byId.set(id, row);
    else this.byId.delete(id);
    this.listed = undefined;
  }

  list(): readonly Row[] {
    return (this.listed ??= [...this.byId.values()]);
  }
}

const newBucket = (): Bucket => new Bucket();

/** The ids in a field's value, which is an id, a list of ids, or a list of items that hold some. */
function idsIn(value: unknown): unknown[] {
  if (!Array.isArray(value)) return typeof value === 'string' ? [value] : [];
  return value.flatMap((item) => (typeof item === 'string' ? item : Object.values(item)));
}

/** One table's rows, by the ids in one field. */
class Index {
  readonly buckets = new Map<unknown, Bucket>();

  constructor(private readonly field: string) {}

  replace(id: string, before: Row | undefined, after: Row | undefined): void {
    const keys = idsIn(after && Reflect.get(after, this.field));
    for (const key of idsIn(before && Reflect.get(before, this.field))) {
      if (!keys.includes(key)) this.buckets.get(key)?.set(id, undefined);
    }
    for (const key of keys) entryOf(this.buckets, key, newBucket).set(id, after);
  }
}

class IndexedTable {
  readonly rows = new Bucket();
  readonly indexes = new Map<string, Index>();
  changeCount = 0;

  indexOn(field: string): Index {
    return entryOf(this.indexes, field, () => {
      const index = new Index(field);
      for (const [id, row] of this.rows.byId) index.replace(id, undefined, row);
      return index;
    });
  }
}

const newTable = (): IndexedTable => new IndexedTable();

/** Rows in memory. A field is indexed from the first time that rows are looked up by it. */
export class RowSet implements RowReader {
  private readonly tables = new Map<TableName, IndexedTable>();

  get<Name extends TableName>(table: Name, id: string): Row<Name> | undefined {
    return this.tables.get(table)?.rows.byId.get(id) as Row<Name> | undefined;
  }

  where<Name extends TableName>(table: Name, field: Field<Name>, id: string): readonly Row<Name>[] {
    const bucket = this.tables.get(table)?.indexOn(field).buckets.get(id);
    return (bucket?.list() ?? NONE) as readonly Row<Name>[];
  }

  all<Name extends TableName>(table: Name): readonly Row<Name>[] {
    return (this.tables.get(table)?.rows.list() ?? NONE) as readonly Row<Name>[];
  }

  changeCount(table: TableName): number {
    return this.tables.get(table)?.changeCount ?? 0;
  }

  /** Stores the row, or removes it when given none. Returns the one it replaced. */
  set(name: TableName, id: string, row: Row | undefined): Row | undefined {
    const table = entryOf(this.tables, name, newTable);
    const before = table.rows.byId.get(id);
    if (before === row) return before;
    table.changeCount++;
    table.rows.set(id, row);
    for (const index of table.indexes.values()) index.replace(id, before, row);
    return before;
  }
}
