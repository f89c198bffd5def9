import { groupBy } from '@gainline/shared/collections/group-by';
import type { Row, TableName } from '@gainline/shared/protocol/rows';
import { tableNames, tableOf } from '@gainline/shared/protocol/tables';
import { z } from 'zod';
import { inBatches, recordsOf } from '../db/batches';
import { prepared } from '../db/prepared';
import { columnsOf, encodeRow } from '../db/row-codec';
import { untyped, type Db } from '../db/schema';
import type { LedgerState } from './ledger-state';
import { Workspace } from './workspace';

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
  /** Users whose devices must pull everything again, because rows joined or left their view. */
  readonly viewResets = new Map<string, number>();
  private flushed = 0;

  constructor(
    db: Db,
    readonly ledger: LedgerState,
    readonly now: number,
  ) {
    super(db, ledger.programId);
  }

  resetViews(userIds: Iterable<string>): void {
    for (const userId of userIds) this.viewResets.set(userId, ++this.ledger.counter);
  }

  /** Writes the staged rows, so that queries on `db` see them. A commit does this by itself. */
  async flush(): Promise<void> {
    const staged = groupBy(this.changes.slice(this.flushed), (change) => change.table);
    this.flushed = this.changes.length;
    for (const table of tableNames) {
      const changes = staged.get(table);
      if (!changes) continue;
      const latest = new Map<string, Row>();
      for (const { after } of changes) latest.set(after.id, after);
      await inBatches([...latest.values()], (rows) => this.store(table, rows));
      this.ledger.tableSeqs[table] = this.ledger.counter;
    }
  }

  private store(table: TableName, rows: Row[]): Promise<unknown[]> {
    const schema = tableOf(table).row;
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
