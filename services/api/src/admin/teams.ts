import type { AlsoPlaysFor, Move, TeamChange } from '@gainline/shared/admin/program-overview';
import { isUnderWay } from '@gainline/shared/evaluation/window';
import { otherTeamIds, type Player } from '@gainline/shared/people/player';
import { defaultMatchFormat, teamSchema, type Team } from '@gainline/shared/people/team';
import { activeSquadOf } from '@gainline/shared/register/attendance';
import { noteInJournal } from '../backup/journal';
import { notFound, Problem } from '../http/problem';
import type { Transaction } from '../ledger/transaction';
import type { Workspace } from '../ledger/workspace';

export async function requireTeam(workspace: Workspace, teamId: string): Promise<Team> {
  const team = await workspace.read((rows) => rows.get('teams', teamId));
  if (!team) throw notFound('This team');
  return team;
}

/** Creates the team, or changes what the admin changed of its name and staff. */
export async function saveTeam(tx: Transaction, id: string, change: TeamChange): Promise<void> {
  const { teams, users } = await tx.read((rows) => ({
    teams: rows.all('teams'),
    users: rows.all('users'),
  }));
  const before = teams.find((team) => team.id === id);
  const { name = before?.name, archived = before?.archived, add = [], remove = [] } = change;
  if (!name) throw notFound('This team');
  if (teams.some((team) => team.id !== id && team.name.toLowerCase() === name.toLowerCase())) {
    throw new Problem(409, 'nameTaken', 'Another team has this name.');
  }
  if (!add.every((coachId) => users.some((user) => user.id === coachId && !user.removed))) {
    throw notFound('One of these coaches');
  }
  if (
    change.archived &&
    (await tx.read((rows) => activeSquadOf(rows, id))).some((it) => it.teamId === id)
  ) {
    throw new Problem(409, 'invalid', `Move or archive the players of ${name} first.`);
  }
  const staff = before?.coachIds ?? [];
  const coachIds = [...new Set([...staff, ...add])].filter((coachId) => !remove.includes(coachId));
  if (!teamSchema.shape.coachIds.safeParse(coachIds).success) {
    throw new Problem(409, 'limitReached', `${name} cannot take more coaches.`);
  }
  tx.put({
    table: 'teams',
    row: { format: defaultMatchFormat, ...before, id, name, coachIds, archived },
  });
  for (const { id: userId } of users) {
    const joined = coachIds.includes(userId);
    if (joined === staff.includes(userId)) continue;
    noteInJournal(tx, { kind: 'staffChanged', teamId: id, userId, joined });
  }
}

async function requirePlayers(tx: Transaction, ids: string[]): Promise<Player[]> {
  const players = await tx.read((rows) => ids.flatMap((id) => rows.get('players', id) ?? []));
  if (players.length < ids.length) throw notFound('One of these players');
  return players;
}

export async function movePlayers(tx: Transaction, { playerIds, teamId }: Move): Promise<void> {
  const team = await requireTeam(tx, teamId);
  for (const player of await requirePlayers(tx, playerIds)) {
    if (player.teamId === teamId) continue;
    if (team.archived) throw new Problem(409, 'invalid', `${team.name} is archived.`);
    const windows = await tx.read((rows) => rows.where('windows', 'playerId', player.id));
    if (team.coachIds.length === 0 && windows.some(isUnderWay)) {
      const message = `Give ${team.name} a coach first, to finish the evaluations that are under way.`;
      throw new Problem(409, 'noCoach', message);
    }
    const alsoPlaysFor = player.alsoPlaysFor.filter((id) => id !== teamId);
    tx.put({ table: 'players', row: { ...player, teamId, alsoPlaysFor } });
  }
}

/** Starts or ends the players' playing for a team besides their own. */
export async function setAlsoPlaysFor(tx: Transaction, change: AlsoPlaysFor): Promise<void> {
  const { playerIds, teamId, plays } = change;
  await requireTeam(tx, teamId);
  for (const player of await requirePlayers(tx, playerIds)) {
    if (player.teamId === teamId || player.alsoPlaysFor.includes(teamId) === plays) continue;
    const others = player.alsoPlaysFor.filter((id) => id !== teamId);
    const teams = otherTeamIds.safeParse(plays ? [...others, teamId] : others);
    if (!teams.success)
      throw new Problem(409, 'limitReached', `${player.name} has too many teams.`);
    tx.put({ table: 'players', row: { ...player, alsoPlaysFor: teams.data } });
  }
}
