import { decide, isMerged, seenBy } from '@gainline/shared/protocol/decide';
import type { Outcome } from '@gainline/shared/protocol/outcome';
import { RowSet } from '@gainline/shared/protocol/row-set';
import type { Row, TableName } from '@gainline/shared/protocol/rows';
import type { Entry } from '@gainline/shared/protocol/sync';

type Objection = Exclude<Outcome, { status: 'applied' }>;

/** What screens show: the server's rows with the outbox replayed on top. */
export class View {
  readonly rows = new RowSet();
  /** What each replayed write covered up, oldest first. */
  private readonly covered: { table: TableName; id: string; row: Row | undefined }[] = [];

  constructor(private readonly userId: string) {}

  /** Shows a group whole or, where a rule objects to any of it, not at all. */
  play(entries: readonly Entry[]): Objection | undefined {
    const depth = this.covered.length;
    for (const entry of entries) {
      // An entry that version 0.2.0 stored does not say what it changed.
      if (!entry.seen && isMerged(entry)) entry.seen = seenBy(entry, this.rows, this.userId);
      const outcome = decide(entry, this.rows, this.userId, entry.stamp);
      if (outcome.status !== 'applied') {
        this.uncover(depth);
        return outcome;
      }
      for (const { table, row } of outcome.changes) {
        this.covered.push({ table, id: row.id, row: this.rows.set(table, row.id, row) });
      }
    }
    return undefined;
  }

  /** Runs `work`, and takes back whatever it played. */
  tentatively<Result>(work: () => Result): Result {
    const depth = this.covered.length;
    try {
      return work();
    } finally {
      this.uncover(depth);
    }
  }

  /** Lifts the outbox off, lets `change` alter the server's rows, and replays it on them. */
  rebase(
    change: (rows: RowSet) => void,
    outbox: () => Iterable<{ entries: readonly Entry[] }>,
  ): void {
    this.uncover(0);
    change(this.rows);
    for (const { entries } of outbox()) {
      const depth = this.covered.length;
      try {
        this.play(entries);
      } catch {
        // One entry that trips a rule must not keep the app from opening. It is still sent.
        this.uncover(depth);
      }
    }
  }

  private uncover(depth: number): void {
    for (const { table, id, row } of this.covered.splice(depth).reverse()) {
      this.rows.set(table, id, row);
    }
  }
}
