import { entrySchema, type Entry } from '@gainline/shared/protocol/sync';
import { z } from 'zod';
import type { Folder } from './folder';

const FAILED_AFTER = 10;

/** All that one user action wrote. It is stored under one key, and never changed. */
const tapSchema = z.object({
  groups: z.array(z.tuple([entrySchema], entrySchema)),
  /** The device's count of failed tries at the tap. What it has risen by since is this tap's. */
  failuresBefore: z.int(),
});

export type Entries = [Entry, ...Entry[]];

/** Entries that stand or fall together, and are not yet known to be on the server. */
export interface Group {
  /** The id of its first entry. */
  id: string;
  entries: Entries;
  /** The length of its JSON, known ahead so that a backlog can be sent at once. */
  characters: number;
  tapName: string;
  failuresBefore: number;
}

export interface WaitingWork {
  id: string;
  entries: Entries;
  attempts: number;
  /** Failed work is shown to the coach, and is still retried. */
  status: 'pending' | 'failed';
}

/** Names sort in the order of sending: what a restored server lost goes before new work. */
function nameOf({ id, op, stamp }: Entry): string {
  return `${op === 'restore' ? 0 : 1}-${String(stamp).padStart(15, '0')}-${id}`;
}

function groupsOf(tapName: string, { groups, failuresBefore }: z.infer<typeof tapSchema>): Group[] {
  return groups.map((entries) => {
    const characters = JSON.stringify(entries).length;
    return { id: entries[0].id, entries, characters, tapName, failuresBefore };
  });
}

export class Outbox {
  /** In the order of sending. */
  groups: readonly Group[] = [];
  /** Keys that cannot be read. They are reported and left alone. */
  unreadable = 0;
  private failures = 0;
  private readonly taps: Folder;
  /** Taps that are sent, or were never confirmed, but whose keys may still be in storage. */
  private readonly finished = new Set<string>();
  private readonly seen = new Set<string>();

  constructor(private readonly root: Folder) {
    this.taps = root.folder('outbox');
  }

  /** Takes in every stored tap that is not yet known, such as one made in another browser tab. */
  async load(): Promise<void> {
    this.failures = Math.max(this.failures, (await this.root.read('failures', z.int())) ?? 0);
    const names = (await this.taps.names()).filter((name) => !this.seen.has(name));
    const taps = (await this.taps.readMany(names)).map((value) => tapSchema.safeParse(value).data);
    this.unreadable = taps.filter((tap) => !tap).length;
    const found = names.flatMap((name, index) => {
      const tap = taps[index];
      if (!tap || this.seen.has(name)) return [];
      this.seen.add(name);
      return groupsOf(name, tap);
    });
    this.insert(found);
  }

  /** One storage write. If it rejects, the tap never happened. */
  async add(groups: [Entries, ...Entries[]]): Promise<Group[]> {
    let name = nameOf(groups[0][0]);
    // The removal of an earlier, failed try must not take this one with it.
    while (this.seen.has(name)) name += '+';
    const tap = { groups, failuresBefore: this.failures };
    // Keeps `load` from taking the tap in before it is confirmed, or after it has failed.
    this.seen.add(name);
    try {
      await this.taps.write(name, tap);
    } catch (error) {
      // iOS can still persist a failed write, along with a later one.
      this.finished.add(name);
      await this.removeFinished();
      throw error;
    }
    const added = groupsOf(name, tap);
    this.insert(added);
    return added;
  }

  /** A tap's key goes once the last of its groups has. Until then a restart resends them all. */
  async remove(groups: ReadonlySet<Group>): Promise<void> {
    this.groups = this.groups.filter((group) => !groups.has(group));
    const unfinished = new Set(this.groups.map(({ tapName }) => tapName));
    for (const { tapName } of groups) if (!unfinished.has(tapName)) this.finished.add(tapName);
    await this.removeFinished();
  }

  async countFailure(): Promise<void> {
    if (this.groups.length === 0) return;
    await this.root.write('failures', ++this.failures).catch(() => {});
  }

  waiting(): WaitingWork[] {
    return this.groups.map(({ id, entries, failuresBefore }) => {
      const attempts = Math.max(0, this.failures - failuresBefore);
      return { id, entries, attempts, status: attempts >= FAILED_AFTER ? 'failed' : 'pending' };
    });
  }

  latestStamp(): number {
    return this.groups.reduce((latest, { entries }) => Math.max(latest, entries[0].stamp), 0);
  }

  private insert(added: Group[]): void {
    if (!added[0]) return;
    const inOrder = added[0].tapName > (this.groups.at(-1)?.tapName ?? '');
    const groups = this.groups.concat(added);
    this.groups = inOrder
      ? groups
      : groups.sort((a, b) => Number(a.tapName > b.tapName) - Number(a.tapName < b.tapName));
  }

  private async removeFinished(): Promise<void> {
    const names = [...this.finished];
    try {
      await this.taps.remove(names);
      for (const name of names) this.finished.delete(name);
    } catch {
      // They are tried again with the next removal.
    }
  }
}
