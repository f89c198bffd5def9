import { entryOf } from '@gainline/shared/collections/group-by';
import type { Verdict } from '@gainline/shared/protocol/sync';
import { inBatches, recordsOf } from '../db/batches';
import { prepared } from '../db/prepared';
import { untyped, type Db, type Schema } from '../db/schema';

type Receipt = Schema['receipts'];

const COLUMNS = ['userId', 'entryId', 'status', 'code', 'message'] as const;

const select = prepared((db, ids: { userIds: string[]; entryIds: string[] }) =>
  db
    .selectFrom('receipts')
    .selectAll()
    .where('userId', 'in', ids.userIds)
    .where('entryId', 'in', ids.entryIds),
);

const insert = prepared((db, { cells }: { cells: unknown[] }) =>
  untyped(db).insertInto('receipts').values(recordsOf(cells, COLUMNS)),
);

/** What each entry was told the first time, so that a resend is told the same and does nothing. */
export class Receipts {
  private readonly byUser = new Map<string, Map<string, Receipt>>();
  private readonly issued: Receipt[] = [];

  static async lookUp(db: Db, userIds: string[], entryIds: string[]): Promise<Receipts> {
    const found = await inBatches(entryIds, (batch) => select(db, { userIds, entryIds: batch }));
    const receipts = new Receipts();
    for (const receipt of found) receipts.of(receipt.userId).set(receipt.entryId, receipt);
    return receipts;
  }

  earlierVerdict(userId: string, id: string): Verdict | undefined {
    const receipt = this.of(userId).get(id);
    if (!receipt) return undefined;
    const { status, code, message } = receipt;
    if (status === 'applied') return { id, status: 'duplicate' };
    return { id, status, code: code ?? undefined, message: message ?? undefined };
  }

  issue(userId: string, { id, status, code, message }: Verdict): void {
    if (status === 'later' || this.of(userId).has(id)) return;
    const receipt: Receipt = {
      userId,
      entryId: id,
      status: status === 'duplicate' ? 'applied' : status,
      code: code ?? null,
      message: message ?? null,
    };
    this.of(userId).set(id, receipt);
    this.issued.push(receipt);
  }

  async save(db: Db): Promise<void> {
    await inBatches(this.issued, (receipts) => {
      const cells: unknown[] = [];
      for (const receipt of receipts) for (const column of COLUMNS) cells.push(receipt[column]);
      return insert(db, { cells });
    });
  }

  private of(userId: string): Map<string, Receipt> {
    return entryOf(this.byUser, userId, () => new Map<string, Receipt>());
  }
}
