import { matchStateOf, type MatchState } from '@gainline/shared/match/match-state';
import { useFromEngine } from '../store/use-engine';
import { useRow } from '../store/use-rows';

/** Undefined for an event that is no match. */
export function useMatchSummary(eventId: string): (MatchState & { opponent: string }) | undefined {
  const match = useRow('matches', eventId);
  const state = useFromEngine(({ rows }) => matchStateOf(rows, eventId));
  return match && state && { ...state, opponent: match.opponent };
}
