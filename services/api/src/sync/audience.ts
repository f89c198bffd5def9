import type { RowReader } from '@gainline/shared/protocol/rows';
import type { Reaction } from '../ledger/ledger';
import type { Transaction } from '../ledger/transaction';
import type { Change } from '../ledger/workspace';
import { teamOf } from './access';

function readersOf(change: Change, rows: RowReader): readonly string[] {
  if (change.table === 'notifications') return [change.after.recipientId];
  if (change.table === 'staffScores') {
    return [
      change.after.coachId,
      ...(rows.get('windows', change.after.windowId)?.revealedTo ?? []),
    ];
  }
  const team = teamOf(rows, change.table, change.after);
  return team?.coachIds ?? rows.all('users').map(({ id }) => id);
}

export function audienceOf(tx: Transaction): Promise<string[]> {
  return tx.read((rows) => {
    const readerLists = new Set(tx.changes.map((change) => readersOf(change, rows)));
    return [...new Set([...tx.viewResets.keys(), ...[...readerLists].flat()])];
  });
}

/** A coach who joins or leaves a team, or whose player does, gains or loses unchanged rows. */
export const resetChangedViews: Reaction = async (tx, changes) => {
  for (const change of changes) {
    if (change.table === 'teams' && change.before) {
      tx.resetViews(inOnlyOne(change.before.coachIds, change.after.coachIds));
    }
    if (
      change.table === 'players' &&
      change.before &&
      change.before.teamId !== change.after.teamId
    ) {
      const teamIds = [change.before.teamId, change.after.teamId];
      const [left, joined] = await tx.read((rows) => teamIds.map((id) => rows.get('teams', id)));
      tx.resetViews(inOnlyOne(left?.coachIds ?? [], joined?.coachIds ?? []));
    }
  }
};

function inOnlyOne(first: string[], second: string[]): string[] {
  return [...first, ...second].filter((id) => first.includes(id) !== second.includes(id));
}
