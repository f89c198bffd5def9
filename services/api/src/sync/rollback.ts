import type { SyncRequest } from '@gainline/shared/protocol/sync';
import { prepared } from '../db/prepared';
import type { Db } from '../db/schema';
import type { LedgerState } from '../ledger/ledger-state';
import { isSigned, sign } from './signatures';

export function headOf(ledger: LedgerState): string | null {
  const { commitId, epoch } = ledger;
  return commitId && `${commitId}.${sign(ledger, epoch + commitId)}`;
}

const selectCommit = prepared((db, { programId, id }: { programId: string; id: string }) =>
  db.selectFrom('commits').select('id').where('programId', '=', programId).where('id', '=', id),
);

/**
 * Whether the server has lost rows that the device may hold. It is `unnoticed` where the device
 * can prove it and no restore was run, as when the server starts on a disk snapshot.
 */
export async function rollbackSeenBy(
  db: Db,
  ledger: LedgerState,
  { epoch, head, cursor }: SyncRequest,
): Promise<'none' | 'known' | 'unnoticed'> {
  if (epoch !== null && epoch !== ledger.epoch) return 'known';
  const [id, signature] = head?.replaceAll('\0', '').split('.') ?? [];
  if (id && id !== ledger.commitId) {
    const [commit] = await selectCommit(db, { programId: ledger.programId, id });
    if (!commit) return isSigned(ledger, ledger.epoch + id, signature) ? 'unnoticed' : 'known';
  }
  return (cursor?.page?.upTo ?? cursor?.since ?? 0) > ledger.counter ? 'known' : 'none';
}
