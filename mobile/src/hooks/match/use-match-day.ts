import type { Match } from '@gainline/shared/match/match';
import { matchStateOf, type MatchState } from '@gainline/shared/match/match-state';
import type { Team } from '@gainline/shared/people/team';
import type { RowReader } from '@gainline/shared/protocol/rows';
import type { CalendarEvent } from '@gainline/shared/schedule/event';
import { useRows } from '../store/use-rows';

export interface MatchDay {
  match: Match;
  event: CalendarEvent;
  team: Team;
  state: MatchState;
  /** For names, the squad and the day's other games. */
  rows: RowReader;
}

export function matchDayOf(rows: RowReader, matchId: string): MatchDay | undefined {
  const [match, event] = [rows.get('matches', matchId), rows.get('events', matchId)];
  const team = event && rows.get('teams', event.teamId);
  const state = matchStateOf(rows, matchId);
  return match && event && team && state && { match, event, team, state, rows };
}

export function useMatchDay(matchId: string): MatchDay | undefined {
  return matchDayOf(useRows(), matchId);
}
