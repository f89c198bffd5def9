import type { EvaluationWindow } from '@gainline/shared/evaluation/window';
import { programOf } from '@gainline/shared/people/program';
import type { RowReader } from '@gainline/shared/protocol/rows';
import { standardOf } from '@gainline/shared/standard/standard';
import { decodeRow } from '../db/row-codec';
import { notFound } from '../http/problem';
import type { Workspace } from '../ledger/workspace';
import { appearanceIn, matchesNaming } from '../pathway/appearances';

/** An admin may be a rater, and a late score counts until the seal. Drafts go to nobody. */
function staffScoresOf(rows: RowReader, { id, status }: EvaluationWindow): object[] | string {
  if (status === 'open' || status === 'closed') return 'Withheld until the evaluation is sealed.';
  return rows
    .where('staffScores', 'windowId', id)
    .filter(({ submission, setAside }) => submission ?? setAside)
    .map(({ coachId, submission, setAside }) => ({
      coach: rows.get('users', coachId)?.name,
      submission,
      setAside,
    }));
}

function matchOf(rows: RowReader, matchId: string, playerId: string): object {
  const match = rows.get('matches', matchId);
  return {
    id: matchId,
    opponent: match?.opponent,
    start: rows.get('events', matchId)?.start,
    place: match?.sheet.find((place) => place.playerId === playerId),
    minutes: appearanceIn(rows, matchId, playerId)?.played?.minutes ?? 0,
    actions: rows.where('matchActions', 'matchId', matchId).flatMap((action) => {
      const role = Object.entries(action).find(([, value]) => value === playerId)?.[0];
      return role ? { type: action.type, role, atSec: action.atSec } : [];
    }),
  };
}

/** Everything that the program holds on one player, and nothing on any other. */
export async function playerRecord(
  workspace: Workspace,
  playerId: string,
  now: number,
): Promise<object> {
  const player = await workspace.read((rows) => rows.get('players', playerId));
  if (!player) throw notFound('This player');
  const matchIds = await matchesNaming(workspace, playerId);
  const notifications = await workspace.db
    .selectFrom('notifications')
    .selectAll()
    .where('programId', '=', workspace.programId)
    .where((is) => is('aboutPlayerId', '=', playerId).or('recipientId', '=', playerId))
    .execute();

  return workspace.read((rows) => {
    const windows = rows.where('windows', 'playerId', playerId);
    const versions = new Set(windows.map(({ standardVersion }) => standardVersion));
    return {
      exportedAt: now,
      program: programOf(rows)?.name,
      team: rows.get('teams', player.teamId)?.name,
      player,
      evaluations: windows.map((window) => ({
        window,
        seal: rows.get('seals', window.id) ?? null,
        staffScores: staffScoresOf(rows, window),
      })),
      takes: rows.where('takes', 'playerId', playerId),
      goals: rows.where('goals', 'playerId', playerId),
      requests: rows.where('requests', 'playerId', playerId),
      testResults: rows.where('testResults', 'playerId', playerId),
      matches: matchIds.map((matchId) => matchOf(rows, matchId, playerId)),
      notifications: notifications.map((record) => decodeRow('notifications', record)),
      standards: [...versions].map((version) => standardOf(rows, version)),
    };
  });
}
