import type { MatchState } from '@gainline/shared/match/match-state';
import { periodTitle } from '@gainline/shared/match/wording';
import type { ReactElement } from 'react';
import { RadioChips } from '@/components/ui/pills';

interface Props {
  state: MatchState;
  value: number;
  onChange: (period: number) => void;
}

/** A choice among the periods that have been played, where there is more than one. */
export function PeriodChips({ state, ...field }: Props): ReactElement | null {
  const options = state.periods.map((_, index) => ({
    value: index + 1,
    label: periodTitle(index + 1, state.format.periods),
  }));
  return options.length > 1 ? <RadioChips label="Period" options={options} {...field} /> : null;
}
