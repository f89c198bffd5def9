import { isUnderWay, statusAt, type EvaluationWindow } from '@gainline/shared/evaluation/window';
import { coachesOf, teamIdsOf } from '@gainline/shared/people/squad';
import type { Reaction } from '../ledger/ledger';

/** Submitted scores stand. The player's coaches take the place of those who are left behind. */
function handedOver(window: EvaluationWindow, staff: string[], now: number): EvaluationWindow {
  const { raterIds, submittedBy } = window;
  const follows = (coachId: string): boolean => staff.includes(coachId);
  const leadCoachId = [window.leadCoachId, ...raterIds, ...staff].find(follows);
  if (!leadCoachId) return window;
  const keepsRaters = statusAt(window, now) !== 'open' || raterIds.every(follows);
  return {
    ...window,
    leadCoachId,
    raterIds: keepsRaters ? raterIds : [...new Set([...submittedBy, ...staff])],
    updatedAt: Math.max(now, window.updatedAt),
  };
}

/** Evaluations that are under way go with a player who leaves a team. */
export const handOverEvaluations: Reaction = async (tx, changes) => {
  const leaverIds = changes.flatMap(({ table, before, after }) =>
    table === 'players' && before && teamIdsOf(before).some((id) => !teamIdsOf(after).includes(id))
      ? after.id
      : [],
  );
  const windows = await tx.read((rows) =>
    [...new Set(leaverIds)].flatMap((id) => {
      const player = rows.get('players', id);
      const staff = player ? coachesOf(rows, player) : [];
      const underWay = rows.where('windows', 'playerId', id).filter(isUnderWay);
      return underWay.map((window) => handedOver(window, staff, tx.now));
    }),
  );
  for (const row of windows) tx.put({ table: 'windows', row });
};
