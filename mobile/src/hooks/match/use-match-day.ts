import type { Match } from '@gainline/shared/match/match';
import { matchStateOf, type MatchState } from '@gainline/shared/match/match-state';
import type { Player } from '@gainline/shared/people/player';
import type { Team } from '@gainline/shared/people/team';
import type { User } from '@gainline/shared/people/user';
import { useFromEngine } from '../store/use-engine';
import { useAllRows, useRow, useRowsWhere } from '../store/use-rows';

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
  const state = useFromEngine(({ rows }) => matchStateOf(rows, matchId));
  const players = useRowsWhere('players', 'teamId', team?.id ?? '');
  const coaches = useAllRows('users');
  return match && team && state && { match, team, state, players, coaches };
}
