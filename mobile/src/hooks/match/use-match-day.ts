import { formatOf, type Match } from '@gainline/shared/match/match';
import { foldMatch, type MatchState } from '@gainline/shared/match/match-state';
import type { Player } from '@gainline/shared/people/player';
import type { Team } from '@gainline/shared/people/team';
import type { User } from '@gainline/shared/people/user';
import { useFromEngine } from '../store/use-engine';
import { useAllRows, useRow, useRowsUnder } from '../store/use-rows';

export interface MatchDay {
  match: Match;
  team: Team;
  state: MatchState;
  players: readonly Player[];
  coaches: readonly User[];
}

export function useMatchDay(matchId: string): MatchDay | undefined {
  const match = useRow('matches', matchId);
  const team = useRow('teams', useRow('events', matchId)?.teamId);
  const format = useFromEngine(({ rows }) => match && formatOf(rows, match));
  const actions = useRowsUnder('matchActions', matchId);
  const players = useRowsUnder('players', team?.id ?? '');
  const coaches = useAllRows('users');
  if (!match || !team || !format) return undefined;
  const state = foldMatch({ sheet: match.sheet, format, actions });
  return { match, team, state, players, coaches };
}
