import type { ReactElement } from 'react';
import { RadioChips } from '@/components/ui/pills';

export type Reach = 'one' | 'onward';

interface Props {
  /** How many events of the series the change could also reach. */
  later: number;
  value: Reach;
  onChange: (reach: Reach) => void;
}

export function SeriesChoice({ later, ...choice }: Props): ReactElement | null {
  if (later === 0) return null;
  const options = [
    { value: 'one', label: 'Only this one' },
    { value: 'onward', label: `This and ${later} later` },
  ] as const;
  return <RadioChips label="It repeats weekly" options={options} {...choice} />;
}
