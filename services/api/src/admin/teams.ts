import type { AdminTeam, Move } from '@gainline/shared/admin/program-overview';
import { isUnderWay, statusAt, type EvaluationWindow } from '@gainline/shared/evaluation/window';
import type { Player } from '@gainline/shared/people/player';
import { defaultMatchFormat, type Team } from '@gainline/shared/people/team';
import { noteInJournal } from '../backup/journal';
import { notFound, Problem } from '../http/problem';
import type { Transaction } from '../ledger/transaction';
import type { Workspace } from '../ledger/workspace';
import { withdrawNewsOfLostPlayers } from '../notifications/withdraw';

export async function requireTeam(workspace: Workspace, teamId: string): Promise<Team> {
  const team = await workspace.read((rows) => rows.get('teams', teamId));
  if (!team) throw notFound('This team');
  return team;
}

/** Creates the team, or sets its name and coaches. */
export async function saveTeam(tx: Transaction, { id, name, coachIds }: AdminTeam): Promise<void> {
  const { teams, users } = await tx.read((rows) => ({
    teams: rows.all('teams'),
    users: rows.all('users'),
  }));
  if (teams.some((team) => team.id !== id && team.name.toLowerCase() === name.toLowerCase())) {
    throw new Problem(409, 'nameTaken', 'Another team has this name.');
  }
  if (!coachIds.every((coachId) => users.some((user) => user.id === coachId && !user.removed))) {
    throw notFound('One of these coaches');
  }
  const before = teams.find((team) => team.id === id);
  const format = before?.format ?? defaultMatchFormat;
  tx.put({ table: 'teams', row: { id, name, coachIds: [...new Set(coachIds)], format } });
  for (const { id: userId } of users) {
    const joined = coachIds.includes(userId);
    if (joined === (before?.coachIds.includes(userId) ?? false)) continue;
    noteInJournal(tx, { kind: 'staffChanged', teamId: id, userId, joined });
  }
  await withdrawNewsOfLostPlayers(tx);
}

/** Submitted scores stand. The new team's coaches take the place of those who are left behind. */
function handedOver(window: EvaluationWindow, team: Team, now: number): EvaluationWindow {
  const { raterIds, submittedBy } = window;
  const follows = (coachId: string): boolean => team.coachIds.includes(coachId);
  const leadCoachId = [window.leadCoachId, ...raterIds, ...team.coachIds].find(follows);
  if (!leadCoachId) return window;
  const keepsRaters = statusAt(window, now) !== 'open' || raterIds.every(follows);
  return {
    ...window,
    leadCoachId,
    raterIds: keepsRaters ? raterIds : [...new Set([...submittedBy, ...team.coachIds])],
    updatedAt: Math.max(now, window.updatedAt),
  };
}

/** Returns how many evaluations that are under way went with the player. */
export async function relocate(tx: Transaction, player: Player, team: Team): Promise<number> {
  if (player.teamId === team.id) return 0;
  const windows = await tx.read((rows) => rows.where('windows', 'playerId', player.id));
  const underWay = windows.filter(isUnderWay);
  tx.put({ table: 'players', row: { ...player, teamId: team.id } });
  for (const window of underWay)
    tx.put({ table: 'windows', row: handedOver(window, team, tx.now) });
  return underWay.length;
}

export async function movePlayers(tx: Transaction, { playerIds, teamId }: Move): Promise<void> {
  const team = await requireTeam(tx, teamId);
  for (const player of await tx.read((rows) => playerIds.map((id) => rows.get('players', id)))) {
    if (!player) throw notFound('One of these players');
    const underWay = await relocate(tx, player, team);
    if (underWay > 0 && team.coachIds.length === 0) {
      const message = `Give ${team.name} a coach first, to finish the evaluations that are under way.`;
      throw new Problem(409, 'noCoach', message);
    }
    noteInJournal(tx, { kind: 'playerMoved', playerId: player.id, teamId });
  }
  await withdrawNewsOfLostPlayers(tx);
}
