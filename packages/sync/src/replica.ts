import { chunks } from '@gainline/shared/collections/chunks';
import { matchesUnderWay } from '@gainline/shared/match/under-way';
import { isLog } from '@gainline/shared/protocol/is-log';
import type { RowSet } from '@gainline/shared/protocol/row-set';
import type { Row, TableName, TableRow } from '@gainline/shared/protocol/rows';
import type { SyncReply, Verdict } from '@gainline/shared/protocol/sync';
import { readRow, schemaOf, tableNames, tableOf } from '@gainline/shared/protocol/tables';
import { z } from 'zod';
import { Cache } from './cache';
import { entryIds } from './entry-ids';
import type { Folder } from './folder';
import { Notices } from './notices';
import { Outbox, type Entries, type Group } from './outbox';
import type { Clock } from './ports';
import { rowsToHandBack } from './recovery';
import { orphansAfter, removedRows } from './removals';
import { clockReadingSchema, StampClock } from './stamp-clock';
import { View } from './view';

/** Few enough that loading them does not hold up a frame for long. */
const SHARDS_AT_ONCE = 24;
const RECOVERED_ROWS_IN_KEY = 50;

const contactSchema = z.object({
  clock: clockReadingSchema,
  syncedAt: z.number().nullable(),
  head: z.string().nullish(),
});

interface ReplicaOptions {
  root: Folder;
  userId: string;
  clock: Clock;
  newId(): string;
  onChange(): void;
}

/** One user's data on one device: the cache, the outbox, and the view of the two together. */
export class Replica {
  readonly view: View;
  readonly outbox: Outbox;
  readonly cache: Cache;
  readonly notices: Notices;
  readonly stamps: StampClock;
  readonly newEntryId: () => string;
  /** Groups with a final verdict. They stay in the outbox until their rows are stored. */
  readonly judged = new Map<Group, Verdict>();
  epoch: string | null = null;
  /** The server's last commit that this device has heard of. */
  head: string | null = null;
  syncedAt: number | null = null;
  /** Rows that the server sent and this version of the app cannot read. */
  skippedRows = 0;
  /** The rows that have come since a fresh pull began. The others go when it ends. */
  private refetched: Set<Row> | undefined;
  private coldShards: string[] = [];

  constructor(private readonly options: ReplicaOptions) {
    this.view = new View(options.userId);
    this.outbox = new Outbox(options.root);
    this.cache = new Cache(options.root, this.view.rows);
    this.notices = new Notices(options.root.folder('notices'));
    this.stamps = new StampClock(options.clock, (now) => matchesUnderWay(this.view.rows, now));
    this.newEntryId = entryIds(options.newId());
  }

  /** Loads what the first screen needs. */
  async loadRecent(): Promise<void> {
    const { root, clock } = this.options;
    const [{ recent, cold }, contact, epoch] = await Promise.all([
      this.cache.open(clock.now()),
      root.read('contact', contactSchema),
      root.read('epoch', z.string()),
      this.outbox.load(),
      this.notices.load(),
    ]);
    if (contact) this.stamps.reading = contact.clock;
    this.stamps.resumeAfter(this.outbox.latestStamp());
    this.syncedAt = contact?.syncedAt ?? null;
    this.head = contact?.head ?? null;
    this.epoch = epoch ?? null;
    this.coldShards = cold;
    this.show(await this.cache.read(recent));
  }

  async loadHistory(): Promise<void> {
    if (this.coldShards.length === 0) return;
    const shards = [];
    for (const names of chunks(this.coldShards, SHARDS_AT_ONCE)) {
      shards.push(...(await this.cache.read(names)));
    }
    this.show(shards);
  }

  /** Shows the outbox again, on the server's rows as `change` leaves them. */
  rebase(change: (rows: RowSet) => void = () => {}, caughtUp = false): void {
    // Work that the server took is shown until its rows have arrived.
    const isShown = (group: Group): boolean =>
      !this.judged.has(group) || (!caughtUp && this.isTaken(group));
    this.view.rebase(change, () => this.outbox.groups.filter(isShown));
    this.options.onChange();
  }

  /** Takes in one reply. Rows are stored first, then the cursor, and only then does work leave. */
  async absorb(reply: SyncReply): Promise<void> {
    const caughtUp = reply.remaining === 0;
    if (reply.fresh) this.refetched = new Set();
    const ownRows = this.ownRows(reply.verdicts);
    let orphans: TableRow[] = [];
    this.rebase((rows) => {
      for (const { table, row } of ownRows) this.keep(rows, table, row);
      for (const { table, row } of removedRows(rows, reply.removed)) this.drop(rows, table, row);
      for (const table of tableNames) {
        const schema = schemaOf(table);
        for (const row of reply.rows[table] ?? []) {
          if (z.validate(schema, row)) this.keep(rows, table, row as Row);
          else this.skippedRows++;
        }
      }
      orphans = orphansAfter(rows, reply.removed);
      for (const { table, row } of orphans) this.drop(rows, table, row);
      if (caughtUp) this.dropRowsNotRefetched(rows);
    }, caughtUp);
    if (this.holdsFutureTaps(reply)) this.stamps.catchUp();
    // An orphan may have been the user's after all, and only a fresh pull can tell.
    this.cache.cursor = orphans.length > 0 ? null : reply.cursor;
    this.head = reply.head;
    if (caughtUp) this.syncedAt = reply.time;

    if (this.epoch === null) await this.saveEpoch(reply.epoch);
    // First, so that no stored row is later than the head.
    await this.saveContact();
    await this.saveCache();
    if (caughtUp && this.judged.size > 0) await this.settle();
  }

  /** A fresh pull's cursor is stored only at its end, when the rows that left have been dropped. */
  saveCache(): Promise<void> {
    return this.cache.save(() => (this.refetched ? null : this.cache.cursor));
  }

  /** The server has lost rows. Queues all that is held here, before forgetting anything. */
  async recover(epoch: string): Promise<void> {
    this.judged.clear();
    const stamp = this.stamps.next();
    const waiting = this.outbox.groups.flatMap(({ entries }) => entries);
    let groups: Entries[] = [];
    this.rebase((rows) => {
      groups = rowsToHandBack(this.cache, rows, waiting).map(({ table, row }) => [
        { id: this.newEntryId(), table, op: 'restore', stamp, payload: row },
      ]);
    });
    for (const [first, ...rest] of chunks(groups, RECOVERED_ROWS_IN_KEY)) {
      if (first) await this.outbox.add([first, ...rest]);
    }
    this.cache.cursor = null;
    await this.saveCache();
    this.head = null;
    await this.saveContact();
    await this.saveEpoch(epoch);
    this.rebase();
  }

  /** With no tap unsent, the clock may go back to the server's time. */
  async settleClock(): Promise<void> {
    if (this.stamps.settle()) await this.saveContact().catch(() => {});
  }

  private holdsFutureTaps({ rows }: SyncReply): boolean {
    const now = this.stamps.now();
    return tableNames.filter(isLog).some((table) => {
      const { history } = tableOf(table);
      return rows[table]?.some((row) => (history?.dateOf(row, this.view.rows) ?? 0) > now);
    });
  }

  private saveContact(): Promise<void> {
    const { stamps, syncedAt, head } = this;
    return this.options.root.write('contact', { clock: stamps.reading, syncedAt, head });
  }

  private async saveEpoch(epoch: string): Promise<void> {
    await this.options.root.write('epoch', epoch);
    this.epoch = epoch;
  }

  private async settle(): Promise<void> {
    await this.notices.keep(this.judged, this.stamps.now());
    const removed = this.outbox.remove(new Set(this.judged.keys()));
    this.judged.clear();
    this.rebase();
    await removed;
  }

  private isTaken(group: Group): boolean {
    const status = this.judged.get(group)?.status;
    return status === 'applied' || status === 'duplicate';
  }

  private show(shards: { table: TableName; rows: Row[] }[]): void {
    this.rebase((shown) => {
      for (const { table, rows } of shards) {
        for (const stored of rows) {
          // The cache keeps a row as it was signed.
          const row = this.cache.outdated ? readRow(table, stored) : stored;
          if (row) shown.set(table, row.id, row);
        }
      }
    });
  }

  private keep(rows: RowSet, table: TableName, row: Row): void {
    this.cache.put(table, row);
    this.refetched?.add(row);
    rows.set(table, row.id, row);
  }

  /** The server does not send back a row that follows from the entry alone. */
  private ownRows(verdicts: Verdict[]): { table: TableName; row: Row }[] {
    const { userId } = this.options;
    const signatures = new Map(verdicts.map(({ id, signature }) => [id, signature]));
    const rows = [];
    for (const { entries } of this.judged.keys()) {
      for (const { id: entryId, table, stamp, payload } of entries) {
        const signature = signatures.get(entryId);
        const row =
          signature && tableOf(table).rowFromInsert?.(payload, { entryId, userId, stamp });
        if (row) rows.push({ table, row: Object.assign(row, { signature }) });
      }
    }
    return rows;
  }

  private drop(rows: RowSet, table: TableName, row: Row): void {
    this.cache.remove(table, row);
    rows.set(table, row.id, undefined);
  }

  private dropRowsNotRefetched(rows: RowSet): void {
    const { refetched } = this;
    if (!refetched) return;
    this.cache.forEach((table, row) => {
      if (!refetched.has(row)) this.drop(rows, table, row);
    });
    this.refetched = undefined;
  }
}
