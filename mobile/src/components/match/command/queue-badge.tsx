import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/badge';
import { useQueuedActions } from '@/hooks/match/use-queued-actions';

/** Always one line high, so that the scoring buttons never move under a thumb. */
export function QueueBadge({ matchId }: { matchId: string }): ReactElement {
  const { count, matchUnsent, offline } = useQueuedActions(matchId);
  if (count > 0 || matchUnsent) {
    return (
      <Badge
        testID="queue-badge"
        tone={offline ? 'warning' : 'neutral'}
        icon={offline ? 'cloud-offline-outline' : 'cloud-upload-outline'}
        label={`${count || 'Match details'} queued · saved on this phone`}
      />
    );
  }
  return offline ? (
    <Badge testID="queue-badge" icon="cloud-offline-outline" label="No signal · nothing queued" />
  ) : (
    <Badge testID="queue-badge" tone="success" icon="cloud-done-outline" label="All synced" />
  );
}
