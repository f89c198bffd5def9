import { foldMatch, type MatchState } from '@gainline/shared/match/match-state';
import { formatOf } from '@gainline/shared/match/match';
import { useRow, useRows, useRowsUnder } from '../store/use-rows';

/** Undefined for an event that is no match. */
export function useMatchSummary(eventId: string): (MatchState & { opponent: string }) | undefined {
  const match = useRow('matches', eventId);
  const actions = useRowsUnder('matchActions', eventId);
  const rows = useRows('teams');
  if (!match) return undefined;
  const { sheet, opponent } = match;
  return { ...foldMatch({ sheet, actions, format: formatOf(rows, match) }), opponent };
}
