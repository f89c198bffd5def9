import type { Commit } from '@gainline/api/ledger/ledger';
import type { Write } from '@gainline/shared/protocol/command';
import { RowSet } from '@gainline/shared/protocol/row-set';
import type { Row, RowReader, TableName, TableRow } from '@gainline/shared/protocol/rows';
import type { Entry, SyncReply, SyncRequest, Verdict } from '@gainline/shared/protocol/sync';
import { tableNames } from '@gainline/shared/protocol/tables';
import type { Device } from './device';
import { enteredBetween, type Entered } from './entered';
import { isCoachesOwn, mayHold } from './scope-model';
import type { World } from './world';

/** One write that a coach asked for, as they entered it. */
export type Deed = Write & {
  label: string;
  device: Device;
  stamp: number;
  /** How far the stamp was ahead of the true time. */
  aheadMs: number;
  entered: Entered[];
  rollbacksBefore: number;
  /** Set once the app has confirmed the tap. */
  entryId?: string;
};

export const sealContent = ({ publishedAt, revisions, signature, ...rest }: Row<'seals'>): string =>
  JSON.stringify(Object.entries(rest).sort());

/** Watches a run from outside, and checks what must hold at every moment. */
export class Witness {
  readonly deeds: Deed[] = [];
  /** What admins and reactions changed. They act on the server's rows, so they saw what was there. */
  readonly enteredOnServer: Entered[] = [];
  /** Entries that the server had judged, and then forgot by going back in time. */
  readonly forgotten = new Set<string>();
  /** What the phones had in storage, each time that the server went back. */
  readonly heldAtRollbacks: TableRow[][] = [];
  /** The first seal of each window, whatever was restored since. */
  readonly firstSeals = new Map<string, Row<'seals'>>();
  /** Windows that were sealed when a backup was restored, which may have lacked the seal. */
  readonly unsealedByRestore = new Set<string>();
  readonly writtenTables = new Set<TableName>();
  /** When the server's rows last changed. */
  lastChangeAt = 0;
  /** The server's rows as its commits leave them. An erased row lingers, which does no harm. */
  private rows = new RowSet();
  private readonly verdicts = new Map<string, Verdict['status']>();
  private readonly committed = new Set<string>();
  private readonly closedWindowIds = new Set<string>();
  private readonly leadsAndSubmitters = new Set<string>();
  private readonly seals = new Map<string, string>();
  private counter = 0;

  constructor(private readonly world: World) {}

  startFrom(stored: RowReader): void {
    this.rows = new RowSet();
    for (const table of tableNames) {
      for (const row of stored.all(table)) this.rows.set(table, row.id, row);
    }
    for (const window of stored.all('windows')) this.seeWindow(window);
  }

  /** The coach was told that these were not saved, so they must never show up. */
  withdraw(deeds: Deed[]): void {
    for (const deed of deeds) this.deeds.splice(this.deeds.indexOf(deed), 1);
  }

  seeCommit({ changes, counter }: Commit): void {
    if (counter !== this.counter) this.lastChangeAt = this.world.clock.time;
    this.counter = counter;
    for (const id of new Set(changes.flatMap(({ cause }) => cause?.entry.id ?? []))) {
      if (this.committed.has(id)) this.world.violate('applied once', `${id} was applied again`);
      this.committed.add(id);
    }
    for (const { table, before, after, cause } of changes) {
      const isOwnRow = cause?.entry.table === table && cause.entry.op !== 'restore';
      if (isOwnRow && !isCoachesOwn(this.rows, cause.userId, table, before ?? after)) {
        this.world.violate('scope', `${cause.userId} wrote ${table} ${after.id}`);
      }
      if (cause?.entry.table !== table)
        this.enteredOnServer.push(...enteredBetween(table, before, after));
      if (table === 'windows') this.seeWindow(after);
      if (table === 'seals') this.seeSeal(after);
      this.rows.set(table, after.id, after);
      this.writtenTables.add(table);
    }
  }

  seeReply({ userId, unsent, groups }: SyncRequest, { verdicts, rows }: SyncReply): void {
    const entries = new Map(groups.flat().map((entry) => [entry.id, entry as Entry]));
    for (const verdict of verdicts) this.seeVerdict(verdict, userId, entries.get(verdict.id));
    for (const table of tableNames) {
      const leaked = rows[table]?.find((row) => !mayHold(this.rows, userId, table, row));
      if (leaked) this.world.violate('scope', `${userId} was sent ${table} ${leaked.id}`);
    }
    for (const { coachId, windowId, draft } of rows.staffScores ?? []) {
      if (coachId === userId) continue;
      const mayRead =
        this.closedWindowIds.has(windowId) &&
        !unsent.includes(windowId) &&
        this.leadsAndSubmitters.has(windowId + userId);
      if (draft || !mayRead) this.world.violate('blind', `${userId} saw a score in ${windowId}`);
    }
    for (const seal of rows.seals ?? []) this.seeSeal(seal);
  }

  seeRollback(receipts: ReadonlyMap<string, unknown>, held: TableRow[]): void {
    for (const id of [...this.verdicts.keys(), ...this.committed]) {
      if (receipts.has(id)) continue;
      this.forgotten.add(id);
      this.verdicts.delete(id);
      this.committed.delete(id);
    }
    for (const id of this.seals.keys()) this.unsealedByRestore.add(id);
    this.seals.clear();
    this.heldAtRollbacks.push(held);
  }

  private seeVerdict({ id, status, code, message }: Verdict, userId: string, entry?: Entry): void {
    if (status === 'later') return;
    const verdict = status === 'duplicate' ? 'applied' : status;
    const first = this.verdicts.get(id);
    if (first && first !== verdict)
      this.world.violate('one verdict', `${id}: ${first}, ${verdict}`);
    this.verdicts.set(id, verdict);

    // What happened on the pitch is never refused to a coach of the team.
    if (first || status !== 'refused' || entry?.table !== 'matchActions') return;
    const isOwn = isCoachesOwn(this.rows, userId, entry.table, entry.payload as Row);
    if (isOwn && code === 'invalid') this.world.violate('refusals allowed', `${id}: ${message}`);
  }

  private seeWindow({ id, status, leadCoachId, submittedBy }: Row<'windows'>): void {
    if (status !== 'open') this.closedWindowIds.add(id);
    for (const userId of [leadCoachId, ...submittedBy]) this.leadsAndSubmitters.add(id + userId);
  }

  private seeSeal(seal: Row<'seals'>): void {
    const content = this.seals.get(seal.id) ?? sealContent(seal);
    if (content !== sealContent(seal)) this.world.violate('seal stands', `${seal.id} changed`);
    this.seals.set(seal.id, content);
    if (!this.firstSeals.has(seal.id)) this.firstSeals.set(seal.id, seal);
  }
}
