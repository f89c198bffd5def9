import { counted } from '@gainline/shared/agenda/when';
import { groupBy } from '@gainline/shared/collections/group-by';
import type { EvaluationWindow } from '@gainline/shared/evaluation/window';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/banner';
import { useRows } from '@/hooks/store/use-rows';
import { playerNames } from './wording';

interface Props {
  windows: readonly EvaluationWindow[];
  why: (window: EvaluationWindow) => string;
}

/** Names the players whom an action on a round passes over. */
export function LeftOut({ windows, why }: Props): ReactElement | null {
  const rows = useRows();
  if (windows.length === 0) return null;
  const lines = [...groupBy(windows, why)].map(
    ([reason, some]) => `${reason}: ${playerNames(rows, some)}.`,
  );
  return (
    <Banner title={`Leaves out ${counted(windows.length, 'player')}`} message={lines.join('\n')} />
  );
}

export function except(
  windows: readonly EvaluationWindow[],
  others: readonly EvaluationWindow[],
): EvaluationWindow[] {
  return windows.filter(({ id }) => !others.some((other) => other.id === id));
}
