import type { AdminTeam, Move } from '@gainline/shared/admin/program-overview';
import { statusAt, type EvaluationWindow } from '@gainline/shared/evaluation/window';
import { defaultMatchFormat, type Team } from '@gainline/shared/people/team';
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
  const format = teams.find((team) => team.id === id)?.format ?? defaultMatchFormat;
  tx.put({ table: 'teams', row: { id, name, coachIds: [...new Set(coachIds)], format } });
  await withdrawNewsOfLostPlayers(tx);
}

/** Submitted scores stand. The new team's coaches take the place of those who are left behind. */
function handedOver(window: EvaluationWindow, team: Team, now: number): EvaluationWindow {
  const { raterIds, submittedBy } = window;
  const follows = (coachId: string): boolean => team.coachIds.includes(coachId);
  const leadCoachId = [window.leadCoachId, ...raterIds, ...team.coachIds].find(follows);
  if (!leadCoachId) {
    throw new Problem(
      409,
      'noCoach',
      `Give ${team.name} a coach first, to finish the evaluations that are under way.`,
    );
  }
  const keepsRaters = statusAt(window, now) !== 'open' || raterIds.every(follows);
  return {
    ...window,
    leadCoachId,
    raterIds: keepsRaters ? raterIds : [...new Set([...submittedBy, ...team.coachIds])],
    updatedAt: Math.max(now, window.updatedAt),
  };
}

export async function movePlayers(tx: Transaction, { playerIds, teamId }: Move): Promise<void> {
  const team = await requireTeam(tx, teamId);
  const moves = await tx.read((rows) =>
    playerIds.map((id) => ({
      player: rows.get('players', id),
      windows: rows.under('windows', id),
    })),
  );
  for (const { player, windows } of moves) {
    if (!player) throw notFound('One of these players');
    if (player.teamId === teamId) continue;
    tx.put({ table: 'players', row: { ...player, teamId } });
    for (const window of windows.filter(({ status }) => status === 'open' || status === 'closed')) {
      tx.put({ table: 'windows', row: handedOver(window, team, tx.now) });
    }
  }
  await withdrawNewsOfLostPlayers(tx);
}
