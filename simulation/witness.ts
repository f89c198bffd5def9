import type { Commit } from '@gainline/api/ledger/ledger';
import type { Seal } from '@gainline/shared/evaluation/seal';
import type { Write } from '@gainline/shared/protocol/command';
import type { Row } from '@gainline/shared/protocol/rows';
import type { SyncReply, SyncRequest, Verdict } from '@gainline/shared/protocol/sync';
import type { Device } from './device';
import type { World } from './world';

/** One write that a coach asked for, as they entered it. */
export type Deed = Write & {
  label: string;
  device: Device;
  stamp: number;
  /** The stamp was in the future, so the server may have moved it back. */
  early: boolean;
  /** Set once the app has confirmed the tap. */
  entryId?: string;
  groupId?: string;
};

export const sealContent = ({
  publishedAt,
  revisions,
  signature,
  ...content
}: Row<'seals'>): string => JSON.stringify(Object.entries(content).sort());

/** Watches a run from outside, and checks what must hold at every moment. */
export class Witness {
  readonly deeds: Deed[] = [];
  /** Entries that the server had judged, and then forgot by going back to a backup. */
  readonly forgotten = new Set<string>();
  /** The first seal of each window, whatever was restored since. */
  readonly firstSeals = new Map<string, Seal>();
  /** Windows that were sealed when a backup was restored, which may have lacked the seal. */
  readonly unsealedByRestore = new Set<string>();
  /** When the server's rows last changed. */
  lastChangeAt = 0;
  private readonly verdicts = new Map<string, Verdict['status']>();
  private readonly committed = new Set<string>();
  private readonly closedWindowIds = new Set<string>();
  private readonly seals = new Map<string, string>();

  constructor(private readonly world: World) {}

  /** The coach was told that these were not saved, so they must never show up. */
  withdraw(deeds: Deed[]): void {
    for (const deed of deeds) this.deeds.splice(this.deeds.indexOf(deed), 1);
  }

  seeCommit({ changes }: Commit): void {
    if (changes.length > 0) this.lastChangeAt = this.world.clock.time;
    for (const id of new Set(changes.flatMap(({ cause }) => cause?.entry.id ?? []))) {
      if (this.committed.has(id)) this.world.violate('applied once', `${id} was applied again`);
      this.committed.add(id);
    }
    for (const { table, after } of changes) {
      if (table === 'windows' && after.status !== 'open') this.closedWindowIds.add(after.id);
      if (table === 'seals') this.seeSeal(after);
    }
  }

  seeReply({ userId, unsent }: SyncRequest, { verdicts, rows }: SyncReply): void {
    for (const { id, status } of verdicts) {
      const verdict = status === 'duplicate' ? 'applied' : status;
      const first = this.verdicts.get(id) ?? verdict;
      if (verdict === 'later') continue;
      if (first !== verdict) this.world.violate('one verdict', `${id}: ${first}, then ${verdict}`);
      this.verdicts.set(id, first);
    }
    for (const { coachId, windowId, draft } of rows.staffScores ?? []) {
      if (coachId === userId) continue;
      const mayRead =
        this.closedWindowIds.has(windowId) &&
        !unsent.includes(windowId) &&
        this.hasLedOrSubmitted(userId, windowId);
      if (draft || !mayRead) this.world.violate('blind', `${userId} saw a score in ${windowId}`);
    }
    for (const seal of rows.seals ?? []) this.seeSeal(seal);
  }

  seeRestore(kept: ReadonlyMap<string, unknown>): void {
    for (const id of [...this.verdicts.keys(), ...this.committed]) {
      if (kept.has(id)) continue;
      this.forgotten.add(id);
      this.verdicts.delete(id);
      this.committed.delete(id);
    }
    for (const id of this.seals.keys()) this.unsealedByRestore.add(id);
    this.seals.clear();
  }

  private seeSeal(seal: Seal): void {
    const content = this.seals.get(seal.id) ?? sealContent(seal);
    if (content !== sealContent(seal)) this.world.violate('seal stands', `${seal.id} changed`);
    this.seals.set(seal.id, content);
    if (!this.firstSeals.has(seal.id)) this.firstSeals.set(seal.id, seal);
  }

  private hasLedOrSubmitted(userId: string, windowId: string): boolean {
    return this.deeds.some(({ table, op, payload, device }) => {
      if (device.userId !== userId) return false;
      if (table === 'staffScores') return payload.windowId === windowId && payload.submitted;
      if (table !== 'windows' || payload.id !== windowId) return false;
      return op === 'insert' || payload.change === 'takeOver';
    });
  }
}
