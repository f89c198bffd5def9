import { statusOn } from '@gainline/shared/welfare/status';
import { welfareLabels, type WelfareKind } from '@gainline/shared/welfare/welfare-record';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/badge';
import type { Tone } from '@/constants/colors';
import { useRows } from '@/hooks/store/use-rows';

export const welfareTones: Record<WelfareKind, Tone> = {
  stoodDown: 'danger',
  suspended: 'warning',
  injured: 'warning',
};

/** Nothing for a player who is available on that day. */
export function StatusBadge({
  playerId,
  day,
}: {
  playerId: string;
  day: string;
}): ReactElement | null {
  const kind = statusOn(useRows(), playerId, day)?.kind;
  return kind ? <Badge tone={welfareTones[kind]} label={welfareLabels[kind]} /> : null;
}
