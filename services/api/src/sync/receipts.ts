import type { Verdict } from '@gainline/shared/protocol/sync';
import { inBatches } from '../db/batches';
import type { Db, Schema } from '../db/schema';

type Receipt = Schema['receipts'];

/** What each entry was told the first time, so that a resend is told the same and does nothing. */
export class Receipts {
  private readonly issued: Receipt[] = [];

  private constructor(
    private readonly userId: string,
    private readonly byEntry: Map<string, Receipt>,
  ) {}

  static async lookUp(db: Db, userId: string, entryIds: string[]): Promise<Receipts> {
    const found = await inBatches(entryIds, (batch) =>
      db
        .selectFrom('receipts')
        .selectAll()
        .where('userId', '=', userId)
        .where('entryId', 'in', batch)
        .execute(),
    );
    return new Receipts(userId, new Map(found.map((receipt) => [receipt.entryId, receipt])));
  }

  earlierVerdict(id: string): Verdict | undefined {
    const receipt = this.byEntry.get(id);
    if (!receipt) return undefined;
    const { status, code, message } = receipt;
    if (status === 'applied') return { id, status: 'duplicate' };
    return { id, status, code: code ?? undefined, message: message ?? undefined };
  }

  issue({ id, status, code, message }: Verdict): void {
    if (status === 'later' || this.byEntry.has(id)) return;
    const receipt: Receipt = {
      userId: this.userId,
      entryId: id,
      status: status === 'duplicate' ? 'applied' : status,
      code: code ?? null,
      message: message ?? null,
    };
    this.byEntry.set(id, receipt);
    this.issued.push(receipt);
  }

  async save(db: Db): Promise<void> {
    await inBatches(this.issued, (batch) => db.insertInto('receipts').values(batch).execute());
  }
}
