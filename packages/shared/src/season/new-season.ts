import { z } from 'zod';
import type { Player } from '../people/player';
import type { Team } from '../people/team';
import { id, instant } from '../protocol/fields';
import { seasonNameSchema } from './season';

const moveSchema = z.object({
  teamId: id,
  /** Null archives them. */
  playersTo: id.nullable(),
  /** Null takes them off this team and puts them on no other. */
  coachesTo: id.nullable(),
  archive: z.boolean(),
});
export type TeamMove = z.infer<typeof moveSchema>;

export const seasonNamesSchema = z.object({
  name: seasonNameSchema,
  /** For the season that ends, which has no name the first time. */
  endingName: seasonNameSchema,
});

export const newSeasonSchema = seasonNamesSchema.extend({
  id,
  /** The season that the admin saw as the latest, or null for none. */
  follows: id.nullable(),
  startsAt: instant,
  moves: z.array(moveSchema).max(1000),
});
export type NewSeason = z.infer<typeof newSeasonSchema>;

export const seasonChangeSchema = z.object({ name: seasonNameSchema, startsAt: instant }).partial();
export type SeasonChange = z.infer<typeof seasonChangeSchema>;

type TeamLike = Pick<Team, 'id' | 'name' | 'coachIds' | 'archived'>;
type PlayerLike = Pick<Player, 'teamId' | 'alsoPlaysFor' | 'archived'>;

export function staying(teamId: string): TeamMove {
  return { teamId, playersTo: teamId, coachesTo: teamId, archive: false };
}

/**
 * The program once every move is made, all at the same moment: U14 can go to U15 as U15 goes to
 * U16. The preview and the server both call this.
 */
export function afterMoves<T extends TeamLike, P extends PlayerLike>(
  before: { teams: readonly T[]; players: readonly P[] },
  moves: readonly TeamMove[],
): { teams: T[]; players: P[]; problem: string | undefined } {
  const moveOf = (teamId: string): TeamMove =>
    moves.find((move) => move.teamId === teamId) ?? staying(teamId);
  const teams = before.teams.map((team) => {
    const sources = before.teams.filter(({ id }) => moveOf(id).coachesTo === team.id);
    const coachIds = [...new Set(sources.flatMap((source) => source.coachIds))];
    return { ...team, coachIds, ...(moveOf(team.id).archive && { archived: true }) };
  });
  const players = before.players.map((player) => {
    if (player.archived) return player;
    const { playersTo } = moveOf(player.teamId);
    // Playing for a second team ends once either squad has moved on.
    const alsoPlaysFor = player.alsoPlaysFor.filter(
      (id) => playersTo === player.teamId && moveOf(id).playersTo === id && !moveOf(id).archive,
    );
    return { ...player, teamId: playersTo ?? player.teamId, alsoPlaysFor, archived: !playersTo };
  });

  const crowded = teams.find(
    ({ id, archived }) => archived && players.some((it) => it.teamId === id && !it.archived),
  );
  const problem = crowded && `${crowded.name} cannot be archived with players in it.`;
  return { teams, players, problem };
}

/** A first guess for an age grade: the team whose name differs only by the next age up. */
export function nextAgeGrade<T extends TeamLike>(team: T, teams: readonly T[]): T | undefined {
  const grade = /\b(?:U|Under)[ -]?(\d\d?)/i;
  const ageOf = ({ name }: T): number => Number(grade.exec(name)?.[1]);
  const rest = ({ name }: T): string => name.replace(grade, '').toLowerCase();
  return teams.find((other) => ageOf(other) === ageOf(team) + 1 && rest(other) === rest(team));
}
