import { entryFor, Refusal, type Command, type Write } from '@gainline/shared/protocol/command';
import { syncLimits } from '@gainline/shared/protocol/limits';
import type { Entry } from '@gainline/shared/protocol/sync';
import type { Entries, Group } from './outbox';
import type { Replica } from './replica';

/** `changed` is false where there was nothing to do, as with a double tap. */
export type Recorded = { saved: true; changed: boolean } | { saved: false; message: string };

const NOT_SAVED = 'Not saved. This device could not store it: free some space and try again.';
const NOT_HERE = 'This is not on this device yet. Sync and try again.';

/** Turns a command into one stored tap. Commands run in turn, each seeing all before it. */
export class Recorder {
  private last: Promise<unknown> = Promise.resolve();
  private inHand = 0;

  constructor(
    private readonly replica: Replica,
    private readonly author: { userId: string; deviceId: string; newId(): string },
    private readonly historyLoaded: Promise<unknown>,
  ) {}

  get busy(): boolean {
    return this.inHand > 0;
  }

  /** The stamp is taken now, because the command may wait for earlier taps. */
  record(command: Command, stamp = this.replica.stamps.next()): Promise<Recorded> {
    const run = (): Promise<Recorded> => this.run(command, stamp).finally(() => this.inHand--);
    this.inHand++;
    const recorded = this.last.then(run, run);
    this.last = recorded;
    return recorded;
  }

  private async run(command: Command, stamp: number): Promise<Recorded> {
    let prepared = this.tryToPrepare(command, stamp);
    // A tap acts on the rows that its screen showed. Only one that came to nothing waits for more.
    if (prepared instanceof Refusal || prepared.length === 0) {
      await this.historyLoaded;
      prepared = this.tryToPrepare(command, stamp);
    }
    if (prepared instanceof Refusal) return { saved: false, message: prepared.message };
    const [first, ...rest] = prepared;
    if (!first) return { saved: true, changed: false };

    const stored = await this.store([first, ...rest]);
    if (!stored) return { saved: false, message: NOT_SAVED };
    for (const { entries } of stored) this.replica.view.play(entries);
    return { saved: true, changed: true };
  }

  private tryToPrepare(command: Command, stamp: number): Entries[] | Refusal {
    try {
      return this.prepare(command, stamp);
    } catch (error) {
      if (error instanceof Refusal) return error;
      throw error;
    }
  }

  private prepare(command: Command, stamp: number): Entries[] {
    const { view, newEntryId } = this.replica;
    const { userId, deviceId, newId } = this.author;
    const context = { userId, deviceId, newId, stamp, rows: view.rows };
    const groups = command(context).filter((writes) => writes.length > 0);
    if (groups.some((writes) => writes.length > syncLimits.entriesInGroup)) {
      throw new Refusal('This is too much to save at once.');
    }

    const tryOut = (write: Write & Pick<Entry, 'seen'>): Entry => {
      const entry = entryFor(write, newEntryId(), context);
      if (write.seen) entry.seen = write.seen;
      const objection = view.play([entry]);
      if (objection) throw new Refusal(objection.status === 'later' ? NOT_HERE : objection.message);
      return entry;
    };
    return view.tentatively(() => groups.map((writes) => writes.map(tryOut) as Entries));
  }

  /** Where storage is full, the cache makes room: old seasons first, then the rest. */
  private async store(groups: [Entries, ...Entries[]]): Promise<Group[] | undefined> {
    const { outbox, cache, stamps } = this.replica;
    for (const evicted of [undefined, 'cold', 'all'] as const) {
      try {
        if (evicted) await cache.evict(evicted, stamps.now());
        return await outbox.add(groups);
      } catch {
        continue;
      }
    }
    await this.replica.saveCache().catch(() => {});
    return undefined;
  }
}
