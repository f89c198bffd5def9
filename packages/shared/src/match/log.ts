import { entryOf } from '../collections/group-by';
import { isAmendment, targetsOf, type MatchAction } from './action';

export function byStamp(a: MatchAction, b: MatchAction): number {
  return a.createdAt - b.createdAt || (a.id < b.id ? -1 : Number(a.id > b.id));
}

/** Recorded before 0.3. Such taps pair by the rule of their time, so old scores do not change. */
export function isLegacy(action: MatchAction): boolean {
  return !action.seenIds;
}

/** Added from the timeline, and not tapped as it happened. */
export function isAdded({ type, period, half }: MatchAction): boolean {
  return type !== 'clock' && (period ?? half) !== undefined;
}

/** A match's actions in order, with what later ones say of earlier ones looked up. */
export class Log {
  readonly actions: MatchAction[];
  /** Everything but the amendments, undone or not. */
  readonly taps: MatchAction[];
  private readonly byId: Map<string, MatchAction>;
  private readonly undos = new Map<string, string[]>();
  private readonly namings = new Map<string, MatchAction>();
  private readonly countings = new Map<string, MatchAction>();

  constructor(actions: readonly MatchAction[]) {
    this.byId = new Map(actions.map((action) => [action.id, action]));
    this.actions = [...this.byId.values()].sort(byStamp);
    this.taps = this.actions.filter(({ type }) => !isAmendment(type));

    const amendments = this.actions.filter(({ type }) => isAmendment(type));
    const redone = new Set(amendments.filter(({ type }) => type === 'redo').flatMap(targetsOf));
    for (const undo of amendments) {
      if (undo.type !== 'undo' || redone.has(undo.id)) continue;
      for (const id of targetsOf(undo)) entryOf(this.undos, id, () => []).push(undo.id);
    }
    for (const amendment of amendments) {
      const { type } = amendment;
      if (type === 'undo' || type === 'redo' || !this.stands(amendment)) continue;
      const latest = type === 'namePlayer' ? this.namings : this.countings;
      for (const id of targetsOf(amendment)) latest.set(id, amendment);
    }
  }

  stands({ id }: MatchAction): boolean {
    return !this.undos.has(id);
  }

  undosOf({ id }: MatchAction): readonly string[] {
    return this.undos.get(id) ?? [];
  }

  /** The latest "Count both" or "Count once" that names this tap. */
  countingOf({ id }: MatchAction): MatchAction | undefined {
    return this.countings.get(id);
  }

  /** Who scored, kicked or was carded: as last named afterwards, or else as first tapped. */
  playerOf(taps: readonly MatchAction[]): string | undefined {
    const naming = taps
      .flatMap(({ id }) => this.namings.get(id) ?? [])
      .sort(byStamp)
      .pop();
    if (naming) return naming.playerId;
    const named = taps.find((tap) => tap.type !== 'sub' && (tap.playerId ?? tap.playerOffId));
    return named?.playerId ?? named?.playerOffId;
  }

  /** Whether the phone that made the later of two taps held the earlier one by then. */
  hadSeen(a: MatchAction, b: MatchAction): boolean {
    const [earlier, later] = byStamp(a, b) < 0 ? [a, b] : [b, a];
    if (!later.seenIds || later.deviceId === earlier.deviceId) return true;
    return later.seenIds.some((id) => {
      const seen = this.byId.get(id);
      return seen?.deviceId === earlier.deviceId && seen.createdAt >= earlier.createdAt;
    });
  }
}
