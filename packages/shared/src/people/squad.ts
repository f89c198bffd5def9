import type { RowReader } from '../protocol/rows';
import type { Player } from './player';
import type { Team } from './team';

/** The home team first. */
export function teamIdsOf({ teamId, alsoPlaysFor }: Player): string[] {
  return [...new Set([teamId, ...alsoPlaysFor])];
}

/** A team's own players and those who also play for it, archived ones included. */
export function squadOf(rows: RowReader, teamId: string): Player[] {
  const guests = rows.where('players', 'alsoPlaysFor', teamId);
  return [...new Set([...rows.where('players', 'teamId', teamId), ...guests])];
}

export function coachesOf(rows: RowReader, player: Player): string[] {
  return [...new Set(teamIdsOf(player).flatMap((id) => rows.get('teams', id)?.coachIds ?? []))];
}

export function teamsCoachedBy(rows: RowReader, coachId: string): readonly Team[] {
  return rows.where('teams', 'coachIds', coachId);
}

/** Also of a player who has left. Undefined once they have been erased. */
export function playerName(rows: RowReader, id: string | undefined): string | undefined {
  if (!id) return undefined;
  return (rows.get('players', id) ?? rows.where('formerPlayers', 'playerId', id)[0])?.name;
}

export function displayName(rows: RowReader, id: string): string {
  return playerName(rows, id) ?? 'A player';
}
