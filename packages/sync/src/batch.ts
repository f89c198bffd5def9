import { laneOf } from '@gainline/shared/protocol/lane';
import { syncLimits } from '@gainline/shared/protocol/limits';
import type { Group } from './outbox';

/** A character can take three bytes, and a request must stay under the server's limit. */
const MOST_CHARACTERS = syncLimits.bodyBytes / 3.2;

/** Enough for a whole match, so a long spell of timeouts does not split one. */
const FEWEST_CHARACTERS = 64_000;
const FEWEST_ROWS = 200;

/** Decides how much goes into one request: half as much after a timeout, twice after a reply. */
export class Batcher {
  pageSize = syncLimits.rowsInPage;
  private characters = MOST_CHARACTERS;

  /** The next groups in order. Deferred ones are passed over, and so are later ones in their lanes. */
  take(unsent: readonly Group[], deferred: ReadonlySet<Group>): Group[] {
    const batch: Group[] = [];
    const heldLanes = new Set<string>();
    let [characters, entries] = [0, 0];
    for (const group of unsent) {
      const isHeld =
        heldLanes.size > 0 && group.entries.some((entry) => heldLanes.has(laneOf(entry)));
      if (isHeld || deferred.has(group)) {
        for (const entry of group.entries) heldLanes.add(laneOf(entry));
        continue;
      }
      characters += group.characters;
      entries += group.entries.length;
      if (batch.length > 0 && (characters > this.characters || entries > syncLimits.entries)) break;
      batch.push(group);
    }
    return batch;
  }

  /** Returns whether the next request will be smaller. */
  shrink(batch: readonly Group[]): boolean {
    const sent = batch.reduce((sum, group) => sum + group.characters, 0);
    this.characters = Math.max(FEWEST_CHARACTERS, sent / 2);
    this.pageSize = Math.max(FEWEST_ROWS, this.pageSize >> 1);
    return batch.length > 1 && this.characters < sent;
  }

  grow(): void {
    this.characters = Math.min(MOST_CHARACTERS, this.characters * 2);
    this.pageSize = Math.min(syncLimits.rowsInPage, this.pageSize * 2);
  }
}
