import { groupBy } from '@gainline/shared/collections/group-by';
import { nextDeadline } from '@gainline/shared/evaluation/round';
import { statusAt, type EvaluationWindow } from '@gainline/shared/evaluation/window';
import type { ReactElement } from 'react';
import { Text } from '@/components/ui/text';
import { useWindowClock } from '@/hooks/evaluation/use-window-rows';
import { useRows } from '@/hooks/store/use-rows';
import { closingTime, playerNames } from './wording';

const MOST_NAMES = 5;

/** When a round's scoring ends: the earliest deadline, and then each exception. */
export function RoundDeadlines({
  windows,
}: {
  windows: readonly EvaluationWindow[];
}): ReactElement {
  const rows = useRows();
  const now = useWindowClock();
  const next = nextDeadline(windows, now);
  const open = windows.filter((window) => statusAt(window, now) === 'open');
  const deadlines = [...groupBy(open, ({ closesAt }) => closesAt)].sort(([a], [b]) => a - b);
  const lines = deadlines.map(([closesAt, some]) => {
    const isGeneral = closesAt === next && some.length > windows.length / 2;
    const who = some.length > MOST_NAMES ? `${some.length} players` : playerNames(rows, some);
    return `Closes ${closingTime(closesAt, now)}${isGeneral ? '' : ` for ${who}`}.`;
  });
  if (open.length < windows.length) {
    lines.push(open.length > 0 ? `Closed for ${windows.length - open.length}.` : 'Closed.');
  }
  return (
    <Text variant="caption" align="center">
      {lines.join(' ')}
    </Text>
  );
}
