import {
  isFinished,
  isUnderWay,
  statusAt,
  type EvaluationWindow,
} from '@gainline/shared/evaluation/window';
import type { Player } from '@gainline/shared/people/player';
import { coachesOf, squadOf, teamIdsOf } from '@gainline/shared/people/squad';
import type { RowReader } from '@gainline/shared/protocol/rows';
import { sameValue } from '@gainline/shared/protocol/same-value';
import type { Reaction } from '../ledger/ledger';
import type { Change } from '../ledger/workspace';

/** The players whose coaches this change may have altered. */
function playerIdsIn(rows: RowReader, { table, before, after, cause }: Change): string[] {
  if (table === 'teams' && before && !sameValue(before.coachIds, after.coachIds)) {
    return squadOf(rows, after.id).map(({ id }) => id);
  }
  if (table === 'players' && before && !sameValue(teamIdsOf(before), teamIdsOf(after))) {
    return [after.id];
  }
  return table === 'windows' && cause?.entry.op === 'restore' ? [after.playerId] : [];
}

/**
 * Submitted scores stand, and a coach who comes back can finish what they began. The home team's
 * coaches step in where the player has moved, or where nobody is left to score.
 */
function ratersFor(
  rows: RowReader,
  window: EvaluationWindow,
  player: Player,
  hasMoved: boolean,
  now: number,
): string[] {
  const { raterIds, submittedBy } = window;
  if (!isUnderWay(window)) return raterIds;
  const staff = coachesOf(rows, player);
  const begun = rows.where('staffScores', 'windowId', window.id).map(({ coachId }) => coachId);
  const asked = [...new Set([...raterIds, ...begun.filter((id) => staff.includes(id))])];
  const staying = asked.filter((id) => staff.includes(id));
  if (statusAt(window, now) !== 'open' || staying.length === asked.length) return asked;

  const home = rows.get('teams', player.teamId)?.coachIds ?? [];
  const stepIn = hasMoved || staying.length === 0 ? home : [];
  const kept = asked.filter((id) => staying.includes(id) || submittedBy.includes(id));
  return [...new Set([...kept, ...stepIn])];
}

function handedOver(
  rows: RowReader,
  player: Player,
  hasMoved: boolean,
  now: number,
): EvaluationWindow[] {
  const staff = coachesOf(rows, player);
  const unfinished = rows.where('windows', 'playerId', player.id).filter((it) => !isFinished(it));
  return unfinished.flatMap((window) => {
    const candidates = [window.leadCoachId, ...window.submittedBy, ...window.raterIds, ...staff];
    const leadCoachId = candidates.find((id) => staff.includes(id));
    // With no coach at all it waits, and is handed over when the team gets one.
    if (!leadCoachId) return [];
    const next = {
      ...window,
      leadCoachId,
      raterIds: ratersFor(rows, window, player, hasMoved, now),
    };
    // Phones read recently updated rows first, and an old seal is not one of those.
    const updatedAt = Math.max(isUnderWay(window) ? now : 0, window.updatedAt);
    return sameValue(next, window) ? [] : { ...next, updatedAt };
  });
}

/** No evaluation waits for a coach who has lost its player, whichever of the two has gone. */
export const handOverEvaluations: Reaction = async (tx, changes) => {
  const movedIds = changes.flatMap(({ table, before, after }) =>
    table === 'players' && before && before.teamId !== after.teamId ? after.id : [],
  );
  const windows = await tx.read((rows) =>
    [...new Set(changes.flatMap((change) => playerIdsIn(rows, change)))]
      .flatMap((id) => rows.get('players', id) ?? [])
      .flatMap((player) => handedOver(rows, player, movedIds.includes(player.id), tx.now)),
  );
  for (const row of windows) tx.put({ table: 'windows', row });
};
