import type { Seal } from '@gainline/shared/evaluation/seal';
import type { PlayerTake } from '@gainline/shared/pathway/player-take';
import { useRowsWhere } from '@/hooks/store/use-rows';

/** What the player wrote about this evaluation, oldest first. */
export function useTakes({ id, playerId }: Seal): PlayerTake[] {
  return useRowsWhere('takes', 'playerId', playerId)
    .filter(({ evaluationId }) => evaluationId === id)
    .sort((a, b) => a.createdAt - b.createdAt);
}
