import { entryOf } from '@gainline/shared/collections/group-by';
import { RowSet } from '@gainline/shared/protocol/row-set';
import type { Row, RowReader, RowRef, TableName, TableRow } from '@gainline/shared/protocol/rows';
import type { Entry } from '@gainline/shared/protocol/sync';
import { inBatches } from '../db/batches';
import { prepared } from '../db/prepared';
import { decodeRows, isJson } from '../db/row-codec';
import { untyped, type AnyRecord, type Db } from '../db/schema';

/** The coach's entry that led to a change. Changes that the server makes itself have none. */
export interface Cause {
  userId: string;
  entry: Entry;
}

export type Change = {
  [Name in TableName]: { table: Name; before?: Row<Name>; after: Row<Name>; cause?: Cause };
}[TableName];

const selectBy = prepared(
  (db, match: { programId: string; values: string[] }, table: TableName, column: string) =>
    untyped(db)
      .selectFrom(table)
      .selectAll()
      .where('programId', '=', match.programId)
      .where(column, 'in', match.values),
);

/** Lists are JSON text, in which one uuid cannot match part of another. */
const selectHolding: typeof selectBy = (db, { programId, values }, table, column) =>
  untyped(db)
    .selectFrom(table)
    .selectAll()
    .where('programId', '=', programId)
    .where((is) => is.or(values.map((id) => is(column, 'like', `%${id}%`))))
    .execute();

/** Each run follows references one step further. Code that needs more asks for rows one by one. */
const MOST_RUNS = 32;

function charactersIn(record: AnyRecord): number {
  let sum = 0;
  for (const column in record) {
    const value = record[column];
    if (typeof value === 'string') sum += value.length;
  }
  return sum;
}

/** Values of one column that have been, or must be, looked up. */
class Lookups {
  readonly byTable = new Map<TableName, Map<string, Set<string>>>();

  of(table: TableName, column: string): Set<string> {
    const columns = entryOf(this.byTable, table, () => new Map<string, Set<string>>());
    return entryOf(columns, column, () => new Set<string>());
  }
}

/** One program's rows, loaded on demand, with changes staged on top. */
export class Workspace {
  readonly changes: Change[] = [];
  /** The size of all that has been loaded. */
  charactersRead = 0;
  protected readonly rows = new RowSet();
  private readonly loaded = new Lookups();
  private wanted = new Lookups();

  private readonly reader: RowReader = {
    get: (table, id) => {
      const row = this.rows.get(table, id);
      if (!row) this.need(table, 'id', id);
      return row;
    },
    where: (table, field, id) => {
      this.need(table, field, id);
      return this.rows.where(table, field, id);
    },
    all: (table) => (this.need(table, 'programId', this.programId), this.rows.all(table)),
  };

  constructor(
    readonly db: Db,
    readonly programId: string,
    private readonly decode: (table: TableName, records: AnyRecord[]) => Row[] = decodeRows,
  ) {}

  /**
   * Runs pure, synchronous code, such as a shared rule, against the database. If the code asks
   * for rows that are not loaded yet, its result is thrown away and it runs again with them.
   */
  async read<Result>(pure: (rows: RowReader) => Result): Promise<Result> {
    for (let run = 1; ; run++) {
      try {
        const result = pure(this.reader);
        if (this.wanted.byTable.size === 0) return result;
      } catch (error) {
        if (this.wanted.byTable.size === 0) throw error;
      }
      if (run === MOST_RUNS) throw new Error(`Rows were still missing after ${run} runs.`);
      await this.loadWanted();
    }
  }

  /** Loads many rows in a few queries, ahead of code that would ask for them one by one. */
  async preload(refs: Iterable<RowRef>): Promise<void> {
    for (const { table, id } of refs) this.need(table, 'id', id);
    await this.loadWanted();
  }

  /** Stages a row. Read it first where it may exist, so that its change shows what it was. */
  put({ table, row }: TableRow, cause?: Cause): void {
    const before = this.rows.set(table, row.id, row);
    this.loaded.of(table, 'id').add(row.id);
    this.changes.push({ table, before, after: row, cause } as Change);
  }

  /** Takes back every change after the first `count`. */
  keepChanges(count: number): void {
    for (const { table, before, after } of this.changes.splice(count).reverse()) {
      this.rows.set(table, after.id, before);
    }
  }

  private need(table: TableName, column: string, value: string): void {
    // No stored id holds a NUL, and PostgreSQL would fault if asked for one.
    if (this.loaded.of(table, column).has(value) || value.includes('\0')) return;
    this.wanted.of(table, column).add(value);
  }

  private async loadWanted(): Promise<void> {
    const { byTable } = this.wanted;
    this.wanted = new Lookups();
    for (const [table, columns] of byTable) {
      for (const [column, values] of columns) await this.load(table, column, [...values]);
    }
  }

  private async load(table: TableName, column: string, values: string[]): Promise<void> {
    const { db, programId } = this;
    const select = isJson(table, column) ? selectHolding : selectBy;
    const records = await inBatches(values, (batch) =>
      select(db, { programId, values: batch }, table, column),
    );
    for (const record of records) this.charactersRead += charactersIn(record);
    const knownIds = this.loaded.of(table, 'id');
    for (const row of this.decode(table, records)) {
      if (!knownIds.has(row.id)) this.rows.set(table, row.id, row);
      knownIds.add(row.id);
    }
    const knownValues = this.loaded.of(table, column);
    for (const value of values) knownValues.add(value);
  }
}
