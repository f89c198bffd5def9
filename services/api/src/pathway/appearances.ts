import { matchStateOf } from '@gainline/shared/match/match-state';
import { playerLines } from '@gainline/shared/match/player-lines';
import type { PathwayMatch } from '@gainline/shared/pathway/pathway';
import type { RowReader } from '@gainline/shared/protocol/rows';
import type { Workspace } from '../ledger/workspace';

/** The matches, of any team, that have the player on the team sheet. */
export async function matchesNaming(
  { db, programId }: Workspace,
  playerId: string,
): Promise<string[]> {
  const matches = await db
    .selectFrom('matches')
    .select('id')
    .where('programId', '=', programId)
    .where('sheet', 'like', `%${playerId}%`)
    .execute();
  return matches.map(({ id }) => id);
}

/** A match's result and one player's part in it, once it has kicked off. */
export function appearanceIn(
  rows: RowReader,
  matchId: string,
  playerId: string,
): PathwayMatch | undefined {
  const [match, event] = [rows.get('matches', matchId), rows.get('events', matchId)];
  const state = matchStateOf(rows, matchId);
  if (!match || !event || !state || state.status === 'scheduled') return undefined;
  // Read at the last tap, so that minutes do not run on in a match that nobody ended.
  const own = playerLines(state, state.lastActionAt).find((each) => each.playerId === playerId);
  return {
    id: matchId,
    opponent: match.opponent,
    start: event.start,
    finished: state.status === 'finished',
    score: state.score,
    played: own?.shirt ? { shirt: own.shirt, starts: own.starts, minutes: own.minutes } : null,
  };
}
