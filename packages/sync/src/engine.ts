import type { Command, Write } from '@gainline/shared/protocol/command';
import { sameValue } from '@gainline/shared/protocol/same-value';
import type { Folder } from './folder';
import { Notes } from './notes';
import type { Notice } from './notices';
import type { WaitingWork } from './outbox';
import type { Clock, Storage, Transport } from './ports';
import { Recorder, type Recorded } from './recorder';
import { Replica } from './replica';
import { Scheduler, type RoundResult } from './scheduler';
import { Sender, type Connection } from './sender';
import { claimStore } from './store-format';
import { Traces } from './traces';
import type { LiveRows } from './track-reads';
import { userFolder } from './user-folders';

/** Lets the tap be painted before the outbox is packed. */
const SEND_AFTER_TAP_MS = 60;

export interface EngineOptions {
  server: string;
  userId: string;
  deviceId: string;
  storage: Storage;
  transport: Transport;
  clock: Clock;
  newId(): string;
}

export interface SyncStatus {
  connection: Connection;
  /** Groups of entries in the outbox: one a tap, or one a player for a bulk action. */
  pending: number;
  /** Stored taps that cannot be read. They are left in place. */
  unreadable: number;
  /** Rows from the server that this version cannot read, and has left out. */
  skippedRows: number;
  notices: readonly Notice[];
  syncedAt: number | null;
  progress: Sender['progress'];
  /** False for a moment after opening, while earlier seasons are read from storage. */
  historyLoaded: boolean;
}

/** A device's store, outbox and sender. It sends nothing until `sync` or `record` is called. */
export class Engine {
  readonly userId: string;
  readonly rows: LiveRows;
  readonly notes: Notes;
  /** Rises whenever rows, notes or status may have changed. */
  revision = 0;
  private readonly replica: Replica;
  private readonly sender: Sender;
  private readonly scheduler: Scheduler;
  private readonly recorder: Recorder;
  private readonly recentLoaded: Promise<unknown>;
  private readonly allLoaded: Promise<void>;
  private readonly listeners = new Set<() => void>();
  private connection: Connection = { state: 'unknown' };
  private historyLoaded = false;
  private hasCoverage = true;

  static async open(options: EngineOptions): Promise<Engine> {
    const { storage, server, userId } = options;
    const root = userFolder(storage, server, userId);
    await claimStore(root);
    const engine = new Engine(options, root);
    await engine.recentLoaded;
    return engine;
  }

  private constructor(options: EngineOptions, root: Folder) {
    const onChange = (): void => this.announce();
    this.userId = options.userId;
    this.replica = new Replica({ ...options, root, onChange });
    this.rows = this.replica.view.rows;
    this.notes = new Notes(root.folder('notes'), onChange);
    this.sender = new Sender(this.replica, new Traces(this.notes, this.replica.notices), options);
    this.scheduler = new Scheduler(options.clock, () => this.round());
    this.recentLoaded = Promise.all([this.replica.loadRecent(), this.notes.load()]);
    this.allLoaded = this.recentLoaded.then(
      () => this.loadHistory(),
      () => {},
    );
    this.recorder = new Recorder(this.replica, options, this.allLoaded);
  }

  get status(): SyncStatus {
    const { outbox, notices, syncedAt } = this.replica;
    return {
      connection: this.connection,
      pending: outbox.groups.length,
      unreadable: outbox.unreadable,
      skippedRows: this.replica.skippedRows,
      notices: notices.list,
      syncedAt,
      progress: this.sender.progress,
      historyLoaded: this.historyLoaded,
    };
  }

  /** The outbox, in the order of sending. */
  waiting(): WaitingWork[] {
    return this.replica.outbox.waiting();
  }

  /** The time by the server's clock, as far as this device knows it. */
  now(): number {
    return this.replica.stamps.now();
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Resolves once the tap is stored and shown, or with the reason why it is neither. */
  async record(command: Command, stamp?: number): Promise<Recorded> {
    const recorded = await this.recorder.record(command, stamp);
    if (recorded.saved && recorded.changed) {
      this.announce();
      this.scheduler.runAfter(SEND_AFTER_TAP_MS);
    }
    return recorded;
  }

  /** Pushes and pulls now, and keeps doing so on a timer. Never rejects: see `status`. */
  sync(): Promise<void> {
    return this.scheduler.runNow();
  }

  /** The server says that its counter has reached this. Pulls, unless that is no news. */
  async nudge(counter: number): Promise<void> {
    await this.scheduler.idle();
    if (counter > (this.replica.cache.cursor?.since ?? 0)) await this.sync();
  }

  /** Coverage hastens a try and its absence excuses one. It never forbids one. */
  setCoverage(hasCoverage: boolean): void {
    const returned = hasCoverage && !this.hasCoverage;
    this.hasCoverage = hasCoverage;
    if (returned) void this.sync();
  }

  /** Takes in what another browser tab has recorded in the same storage. */
  async reloadOutbox(): Promise<void> {
    const { outbox, stamps } = this.replica;
    await outbox.load();
    stamps.resumeAfter(outbox.latestStamp());
    this.replica.rebase();
  }

  async dismiss(noticeId: string): Promise<void> {
    await this.replica.notices.dismiss(noticeId);
    this.announce();
  }

  /**
   * Records what a notice holds again. Refused work keeps the time of its tap. Superseded work
   * takes the present one, or it would only lose again.
   */
  async resend({ id, status, entries, others }: Notice): Promise<Recorded> {
    const stamp = status === 'refused' ? entries[0]?.stamp : undefined;
    const recorded = await this.record(() => [entries, ...others] as Write[][], stamp);
    if (recorded.saved) await this.dismiss(id);
    return recorded;
  }

  /** Ends all sending. A reply that is still on its way is ignored. */
  async stop(): Promise<void> {
    this.sender.stop();
    await this.scheduler.stop();
  }

  /** Stops and clears the cache. The outbox stays, and is sent when this user is back. */
  async signOut(): Promise<void> {
    await this.stop();
    await this.replica.cache.clear();
  }

  private async loadHistory(): Promise<void> {
    await this.replica.loadHistory();
    this.historyLoaded = true;
    this.announce();
  }

  private async round(): Promise<RoundResult> {
    await this.allLoaded;
    const { outbox } = this.replica;
    if (outbox.unreadable > 0) await this.reloadOutbox().catch(() => {});
    const connection = await this.sender.round().catch((): Connection => ({ state: 'failing' }));
    if (!sameValue(connection, this.connection)) this.connection = connection;

    const drained = outbox.groups.length === 0;
    const done = connection.state === 'online' && drained;
    const paused = connection.state === 'signedOut';
    if (drained && !this.recorder.busy) await this.replica.settleClock();
    if (!done && !paused && this.hasCoverage) await outbox.countFailure();
    this.announce();
    return paused ? 'pause' : done ? 'done' : 'retry';
  }

  private announce(): void {
    this.revision++;
    for (const listener of this.listeners) listener();
  }
}
