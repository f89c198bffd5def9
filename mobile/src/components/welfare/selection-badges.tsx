import { answerOf } from '@gainline/shared/register/attendance';
import { matchDate } from '@gainline/shared/welfare/selection';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/badge';
import { HStack } from '@/components/ui/layout';
import { useRows } from '@/hooks/store/use-rows';
import { StatusBadge } from './status-badge';

/** A player's status on the day of a match, and their In or Out. */
export function SelectionBadges({
  matchId,
  playerId,
}: {
  matchId: string;
  playerId: string;
}): ReactElement {
  const rows = useRows();
  const available = answerOf(rows.get('registers', matchId), playerId);
  return (
    <HStack wrap gap="xs">
      <StatusBadge playerId={playerId} day={matchDate(rows, matchId)} />
      {available !== undefined && (
        <Badge
          tone={available ? 'success' : 'neutral'}
          label={available ? 'Said in' : 'Said out'}
        />
      )}
    </HStack>
  );
}
