import type { TableName } from '@gainline/shared/protocol/rows';
import type { Db, Schema } from '../db/schema';

/** One row a program. Every write locks it, so `counter` rises in the order of commits. */
export interface LedgerState {
  programId: string;
  epoch: string;
  restoredAt: number | null;
  counter: number;
  latestStamp: number;
  /** The counter at each table's last change, which lets a pull skip most tables. */
  tableSeqs: Partial<Record<TableName, number>>;
  /** The counter at which what each user may see last changed. An older cursor starts afresh. */
  viewResets: Record<string, number>;
}

function decode(record: Schema['ledgers']): LedgerState {
  const { tableSeqs, viewResets } = record;
  return { ...record, tableSeqs: JSON.parse(tableSeqs), viewResets: JSON.parse(viewResets) };
}

export async function createLedger(db: Db, programId: string, epoch: string): Promise<void> {
  await db
    .insertInto('ledgers')
    .values({ programId, epoch, counter: 0, latestStamp: 0, tableSeqs: '{}', viewResets: '{}' })
    .execute();
}

export async function readLedger(db: Db, programId: string): Promise<LedgerState> {
  const query = db.selectFrom('ledgers').selectAll().where('programId', '=', programId);
  return decode(await query.executeTakeFirstOrThrow());
}

/** An update that changes nothing takes the write lock on both databases. */
export async function lockLedger(tx: Db, programId: string): Promise<LedgerState> {
  const query = tx
    .updateTable('ledgers')
    .set((row) => ({ counter: row.ref('counter') }))
    .where('programId', '=', programId)
    .returningAll();
  return decode(await query.executeTakeFirstOrThrow());
}

export async function saveLedger(tx: Db, { programId, ...state }: LedgerState): Promise<void> {
  await tx
    .updateTable('ledgers')
    .set({
      ...state,
      tableSeqs: JSON.stringify(state.tableSeqs),
      viewResets: JSON.stringify(state.viewResets),
    })
    .where('programId', '=', programId)
    .execute();
}

export async function allProgramIds(db: Db): Promise<string[]> {
  const ledgers = await db.selectFrom('ledgers').select('programId').execute();
  return ledgers.map(({ programId }) => programId);
}
