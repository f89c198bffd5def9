import { groupBy } from '@gainline/shared/collections/group-by';
import { revised } from '@gainline/shared/protocol/revise';
import {
  tableRow,
  type Row,
  type RowRef,
  type TableName,
  type TableRow,
} from '@gainline/shared/protocol/rows';
import { schemaOf, tableNames } from '@gainline/shared/protocol/tables';
import { z } from 'zod';
import { inBatches, recordsOf } from '../db/batches';
import { prepared } from '../db/prepared';
import { columnsOf, encodeRow } from '../db/row-codec';
import { untyped, type Db, type Schema } from '../db/schema';
import type { Services } from '../services';
import type { LedgerState } from './ledger-state';
import { Workspace, type Cause } from './workspace';

const upsert = prepared((db, { cells }: { cells: unknown[] }, table: TableName) => {
  const columns = ['programId', 'seq', ...columnsOf(table).map(({ name }) => name)];
  const key = ['programId', 'id'];
  const replaced = columns.filter((column) => !key.includes(column));
  return untyped(db)
    .insertInto(table)
    .values(recordsOf(cells, columns))
    .onConflict((conflict) =>
      conflict
        .columns(key)
        .doUpdateSet(({ ref }) =>
          Object.fromEntries(replaced.map((column) => [column, ref(`excluded.${column}`)])),
        ),
    );
});

/** A workspace inside a database transaction that holds its program's lock. */
export class Transaction extends Workspace {
  readonly now: number;
  readonly newId: () => string;
  /** The coaches out of whose view a row has gone. */
  readonly withdrawnFrom = new Set<string>();
  private flushed = 0;
  private readonly touched: RowRef[] = [];
  private readonly removals: Schema['removals'][] = [];

  constructor(
    db: Db,
    readonly ledger: LedgerState,
    services: Pick<Services, 'now' | 'newId'>,
  ) {
    super(db, ledger.programId);
    this.now = services.now();
    this.newId = services.newId;
  }

  override put({ table, row }: TableRow, cause?: Cause): void {
    const before = this.rows.get(table, row.id);
    const at = cause && cause.entry.op !== 'restore' ? cause.entry.stamp : this.now;
    const isMerge = cause?.entry.table === table && cause.entry.payload.id === row.id;
    const stamping = { at, newId: this.newId, isMerge };
    super.put(tableRow(table, before ? revised(table, before, row, stamping) : row), cause);
  }

  /** Makes the next pull send an unchanged row again. */
  touch({ table, row }: TableRow): void {
    this.touched.push({ table, id: row.id });
  }

  /** Takes a row, and all that hangs from it, off these coaches' devices. */
  withdraw({ table: tableName, id }: RowRef, userIds: readonly string[]): void {
    const { programId, ledger } = this;
    for (const userId of userIds) {
      ledger.removalSeq = ++ledger.counter;
      this.removals.push({ programId, userId, seq: ledger.counter, tableName, id });
      this.withdrawnFrom.add(userId);
    }
  }

  async delete(refs: readonly RowRef[]): Promise<void> {
    await this.flush();
    const byTable = groupBy(refs, ({ table }) => table);
    for (const table of [...tableNames].reverse()) {
      const ids = byTable.get(table)?.map(({ id }) => id) ?? [];
      for (const id of ids) this.rows.set(table, id, undefined);
      await inBatches(ids, (batch) =>
        untyped(this.db)
          .deleteFrom(table)
          .where('programId', '=', this.programId)
          .where('id', 'in', batch)
          .execute(),
      );
    }
  }

  /** Writes the staged rows, so that queries on `db` see them. A commit does this by itself. */
  async flush(): Promise<void> {
    const changed = this.changes
      .slice(this.flushed)
      .map(({ table, after: { id } }) => ({ table, id }));
    const staged = groupBy([...changed, ...this.touched.splice(0)], ({ table }) => table);
    this.flushed = this.changes.length;
    for (const table of tableNames) {
      const refs = staged.get(table);
      if (!refs) continue;
      const rows = new Set(refs.flatMap(({ id }) => this.rows.get(table, id) ?? []));
      await inBatches([...rows], (batch) => this.store(table, batch));
      this.ledger.tableSeqs[table] = this.ledger.counter;
    }
    await inBatches(this.removals.splice(0), (batch) =>
      this.db.insertInto('removals').values(batch).execute(),
    );
  }

  private store(table: TableName, rows: Row[]): Promise<unknown[]> {
    const schema = schemaOf(table);
    const cells: unknown[] = [];
    for (const row of rows) {
      // A row that devices would reject must fail its own write, not every pull after it.
      if (!z.validate(schema, row)) throw schema.safeParse(row).error;
      cells.push(this.programId, ++this.ledger.counter);
      encodeRow(table, row, cells);
    }
    return upsert(this.db, { cells }, table);
  }
}
