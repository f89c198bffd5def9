import type { Match } from '@gainline/shared/match/match';
import { useSession } from '@/lib/session';
import { useWaitingWork } from '../store/use-sync-status';

/** `unsent` is true until the server knows this link. */
export function useLiveLink({ liveSlug }: Match): { url: string; unsent: boolean } {
  const server = useSession(({ device }) => device?.server);
  const unsent = useWaitingWork().some(({ entries }) =>
    entries.some(({ payload }) => payload.liveSlug === liveSlug),
  );
  return { url: `${server}/live/${liveSlug}`, unsent };
}
