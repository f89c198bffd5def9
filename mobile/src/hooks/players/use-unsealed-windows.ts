import { statusAt, type EvaluationWindow } from '@gainline/shared/evaluation/window';
import { useRowsWhere } from '../store/use-rows';
import { useServerNow } from '../store/use-server-now';

/** A player's evaluations that are being scored or wait for their seal, as they stand now. */
export function useUnsealedWindows(playerId: string): EvaluationWindow[] {
  const now = useServerNow(15_000);
  return useRowsWhere('windows', 'playerId', playerId)
    .map((window) => ({ ...window, status: statusAt(window, now) }))
    .filter(({ status }) => status === 'open' || status === 'closed')
    .sort((a, b) => b.opensAt - a.opensAt);
}
