import { canNamePlayer } from '@gainline/shared/match/action';
import { isAdded } from '@gainline/shared/match/log';
import type { MatchState } from '@gainline/shared/match/match-state';
import { isCard } from '@gainline/shared/match/scoring';
import type { TimelineEntry } from '@gainline/shared/match/timeline';
import { useState } from 'react';
import { useSession } from '@/lib/session';

export interface Naming {
  entry: TimelineEntry;
  skip: () => void;
}

/** The score or miss that this phone has just recorded for us, until it is named or skipped. */
export function useNaming({ actions, timeline, lineup }: MatchState): Naming | undefined {
  const deviceId = useSession(({ device }) => device?.id);
  const own = actions.filter((action) => action.deviceId === deviceId).pop();
  const [skippedId, setSkippedId] = useState(own?.id);
  if (!own || own.id === skippedId || lineup.length === 0) return undefined;
  if (!canNamePlayer(own) || isCard(own.type) || isAdded(own)) return undefined;
  const entry = timeline.find(({ standing }) => standing.includes(own));
  return entry && !entry.playerId ? { entry, skip: () => setSkippedId(own.id) } : undefined;
}
