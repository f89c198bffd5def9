import { groupBy } from '@gainline/shared/collections/group-by';
import type { Row, TableName } from '@gainline/shared/protocol/rows';
import { tableNames, tableOf } from '@gainline/shared/protocol/tables';
import { inBatches } from '../db/batches';
import { columnsOf, encodeRow } from '../db/row-codec';
import { untyped, type Db } from '../db/schema';
import type { LedgerState } from './ledger-state';
import { Workspace } from './workspace';

/** A workspace inside a database transaction that holds its program's lock. */
export class Transaction extends Workspace {
  /** Users whose devices must pull everything again, because rows joined or left their view. */
  readonly resetUserIds = new Set<string>();
  private flushed = 0;

  constructor(
    db: Db,
    readonly ledger: LedgerState,
    readonly now: number,
  ) {
    super(db, ledger.programId);
  }

  resetViews(userIds: Iterable<string>): void {
    for (const userId of userIds) {
      this.resetUserIds.add(userId);
      this.ledger.viewResets[userId] = ++this.ledger.counter;
    }
  }

  /** Writes the staged rows, so that queries on `db` see them. A commit does this by itself. */
  async flush(): Promise<void> {
    const staged = groupBy(this.changes.slice(this.flushed), (change) => change.table);
    this.flushed = this.changes.length;
    for (const table of tableNames) {
      const latest = new Map(staged.get(table)?.map(({ after }) => [after.id, after]));
      if (latest.size > 0) await this.upsert(table, [...latest.values()]);
    }
  }

  private async upsert(table: TableName, rows: Row[]): Promise<void> {
    // A row that devices would reject must fail its own write, not every pull after it.
    for (const row of rows) tableOf(table).row.parse(row);
    const records = rows.map((row) => encodeRow(table, row, this.programId, ++this.ledger.counter));
    this.ledger.tableSeqs[table] = this.ledger.counter;
    const columns = ['seq', ...columnsOf(table).flatMap(({ name }) => (name === 'id' ? [] : name))];
    await inBatches(records, (batch) =>
      untyped(this.db)
        .insertInto(table)
        .values(batch)
        .onConflict((conflict) =>
          conflict
            .columns(['programId', 'id'])
            .doUpdateSet(({ ref }) =>
              Object.fromEntries(columns.map((column) => [column, ref(`excluded.${column}`)])),
            ),
        )
        .execute(),
    );
  }
}
