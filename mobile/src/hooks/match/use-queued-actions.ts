import { useEffect, useRef } from 'react';
import { emitToServer } from '@/lib/socket';
import { useEngine, useFromEngine } from '../store/use-engine';
import { useSyncStatus, useWaitingWork } from '../store/use-sync-status';

interface Queue {
  count: number;
  /** The fixture itself or its team sheet has not reached the server. */
  matchUnsent: boolean;
  offline: boolean;
}

/** This match's unsent work. As each action syncs, the match's room is told of it. */
export function useQueuedActions(matchId: string): Queue {
  const { rows } = useEngine();
  const offline = useSyncStatus(
    ({ connection }) => !['online', 'unknown'].includes(connection.state),
  );
  // As text, so that it is equal from one reading to the next.
  const queued = useFromEngine((engine) =>
    engine
      .waiting()
      .flatMap((work) => work.entries)
      .filter(({ table, payload }) => table === 'matchActions' && payload.matchId === matchId)
      .map(({ payload }) => payload.id)
      .join(),
  );
  const matchUnsent = useWaitingWork().some(({ entries }) =>
    entries.some(({ payload }) => payload.id === matchId),
  );

  const before = useRef(queued);
  useEffect(() => {
    const liveSlug = rows.get('matches', matchId)?.liveSlug;
    for (const actionId of before.current.split(',')) {
      const synced = !queued.includes(actionId) && rows.get('matchActions', actionId);
      if (synced) emitToServer('matchAction', { liveSlug, actionId });
    }
    before.current = queued;
  }, [queued, rows, matchId]);

  return { count: queued ? queued.split(',').length : 0, matchUnsent, offline };
}
