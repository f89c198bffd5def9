import { stageLabels, type EarliestDates } from '@gainline/shared/welfare/stand-down';
import { welfareLabels, type WelfareDetails } from '@gainline/shared/welfare/welfare-record';
import type { ComponentProps, ReactElement } from 'react';
import { dateInFull } from '@/components/progress/dates';
import { Banner } from '@/components/ui/banner';
import { welfareTones } from './status-badge';

export const NOT_ADVICE = 'These are the program’s minimums, not medical advice.';

export function earliestInWords(earliest: EarliestDates): string {
  return (['nonContact', 'contact', 'play'] as const)
    .map((stage) => `${stageLabels[stage]}: not before ${dateInFull(earliest[stage])}`)
    .join('\n');
}

interface Props extends Pick<ComponentProps<typeof Banner>, 'action'> {
  record: WelfareDetails;
  earliest: EarliestDates;
}

/** What keeps a player out. Coach and player see the same words. */
export function StatusBanner({ record, earliest, action }: Props): ReactElement {
  const { kind, startedOn, until } = record;
  const ending = until ? `Up to and including ${dateInFull(until)}.` : 'Until a coach ends it.';
  return (
    <Banner
      tone={welfareTones[kind]}
      title={`${welfareLabels[kind]} since ${dateInFull(startedOn)}`}
      message={kind === 'stoodDown' ? `${earliestInWords(earliest)}\n${NOT_ADVICE}` : ending}
      action={action}
    />
  );
}
