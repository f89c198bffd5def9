import { stageLabels, type EarliestDates } from '@gainline/shared/welfare/stand-down';
import { welfareLabels, type WelfareDetails } from '@gainline/shared/welfare/welfare-record';
import type { ComponentProps, ReactElement } from 'react';
import { dateInFull } from '@/components/progress/dates';
import { Banner } from '@/components/ui/banner';
import { HStack, VStack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { welfareTones } from './status-badge';

export function EarliestReturn({ earliest }: { earliest: EarliestDates }): ReactElement {
  return (
    <VStack gap="xs">
      <Text variant="overline">Earliest return</Text>
      {(['nonContact', 'contact', 'play'] as const).map((stage) => (
        <HStack key={stage} wrap justify="space-between">
          <Text>{stageLabels[stage]}</Text>
          <Text variant="value">{dateInFull(earliest[stage])}</Text>
        </HStack>
      ))}
      <Text variant="caption">These are the program’s minimums, not medical advice.</Text>
    </VStack>
  );
}

interface Props extends Pick<ComponentProps<typeof Banner>, 'action'> {
  record: WelfareDetails;
  earliest: EarliestDates;
}

/** What keeps a player out. Coach and player see the same words. */
export function StatusBanner({ record, earliest, action }: Props): ReactElement {
  const { kind, startedOn, until } = record;
  const ending = until ? `, last day ${dateInFull(until)}` : '';
  return (
    <>
      <Banner
        tone={welfareTones[kind]}
        title={welfareLabels[kind]}
        message={`Since ${dateInFull(startedOn)}${ending}`}
        action={action}
      />
      {kind === 'stoodDown' && <EarliestReturn earliest={earliest} />}
    </>
  );
}
