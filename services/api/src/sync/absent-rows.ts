import { entryOf } from '@gainline/shared/collections/group-by';
import { refuse, type Outcome, type RefusalCode } from '@gainline/shared/protocol/outcome';
import type { RowRef, TableName } from '@gainline/shared/protocol/rows';
import { tableNames } from '@gainline/shared/protocol/tables';
import { inBatches } from '../db/batches';
import type { Db } from '../db/schema';
import type { Transaction } from '../ledger/transaction';

const erasedIds = new WeakMap<Transaction, Map<TableName, Promise<Set<string>>>>();

/** Records that a row will never arrive. An erasure outranks any earlier reason. */
export async function markAbsent(tx: Transaction, row: RowRef, code: RefusalCode): Promise<void> {
  if (code === 'erased') erasedIds.delete(tx);
  await tx.db
    .insertInto('absentRows')
    .values({ programId: tx.programId, tableName: row.table, id: row.id, code })
    .onConflict((conflict) => {
      const onKey = conflict.columns(['programId', 'tableName', 'id']);
      return code === 'erased' ? onKey.doUpdateSet({ code }) : onKey.doNothing();
    })
    .execute();
}

const absentFrom = ({ db, programId }: Transaction, table: TableName) =>
  db
    .selectFrom('absentRows')
    .select(['id', 'code'])
    .where('programId', '=', programId)
    .where('tableName', '=', table);

export async function whyAbsent(tx: Transaction, row: RowRef): Promise<RefusalCode | undefined> {
  return (await absentFrom(tx, row.table).where('id', '=', row.id).executeTakeFirst())?.code;
}

/** Read once a transaction, since every new row is checked against it. */
export function erasedFrom(tx: Transaction, table: TableName): Promise<Set<string>> {
  const byTable = erasedIds.get(tx) ?? new Map<TableName, Promise<Set<string>>>();
  erasedIds.set(tx, byTable);
  return entryOf(byTable, table, async () => {
    const rows = await absentFrom(tx, table).where('code', '=', 'erased').execute();
    return new Set(rows.map(({ id }) => id));
  });
}

export const erased = refuse('erased', 'This player has been erased.');
export const orphaned = refuse('orphaned', 'It builds on an earlier change that was refused.');

export async function refuseIfAbsent(tx: Transaction, row: RowRef): Promise<Outcome | undefined> {
  const code = await whyAbsent(tx, row);
  return code && (code === 'erased' ? erased : orphaned);
}

export function erasedAmong(db: Db, programId: string, ids: string[]): Promise<string[]> {
  return inBatches(ids, async (batch) => {
    const rows = await db
      .selectFrom('absentRows')
      .select('id')
      .where('programId', '=', programId)
      .where('tableName', 'in', tableNames)
      .where('id', 'in', batch)
      .where('code', '=', 'erased')
      .execute();
    return rows.map(({ id }) => id);
  });
}
