import { refuse, type Outcome, type RefusalCode } from '@gainline/shared/protocol/outcome';
import type { RowRef } from '@gainline/shared/protocol/rows';
import type { Transaction } from '../ledger/transaction';

/** Records that a row will never arrive. An erasure outranks any earlier reason. */
export async function markAbsent(tx: Transaction, row: RowRef, code: RefusalCode): Promise<void> {
  await tx.db
    .insertInto('absentRows')
    .values({ programId: tx.programId, tableName: row.table, id: row.id, code })
    .onConflict((conflict) => {
      const onKey = conflict.columns(['programId', 'tableName', 'id']);
      return code === 'erased' ? onKey.doUpdateSet({ code }) : onKey.doNothing();
    })
    .execute();
}

async function whyAbsent(tx: Transaction, row: RowRef): Promise<RefusalCode | undefined> {
  const absent = await tx.db
    .selectFrom('absentRows')
    .select('code')
    .where('programId', '=', tx.programId)
    .where('tableName', '=', row.table)
    .where('id', '=', row.id)
    .executeTakeFirst();
  return absent?.code;
}

const erased = refuse('erased', 'This player has been erased.');

export async function refuseIfErased(tx: Transaction, row: RowRef): Promise<Outcome | undefined> {
  return (await whyAbsent(tx, row)) === 'erased' ? erased : undefined;
}

export async function refuseIfAbsent(tx: Transaction, row: RowRef): Promise<Outcome | undefined> {
  const code = await whyAbsent(tx, row);
  if (code === 'erased') return erased;
  return code && refuse('orphaned', 'It builds on an earlier change that was refused.');
}
