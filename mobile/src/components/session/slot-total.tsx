import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/badge';
import { HStack, VStack } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';

/** The minutes planned against the minutes that the event lasts. */
export function SlotTotal({ planned, slot }: { planned: number; slot: number }): ReactElement {
  const over = planned - slot;
  return (
    <VStack role="status">
      <HStack wrap justify="space-between">
        <Text variant="title">{`${planned} of ${slot} min`}</Text>
        {over > 0 && (
          <Badge tone="warning" icon="warning-outline" label={`${over} min over the slot`} />
        )}
        {over === 0 && <Badge tone="success" icon="checkmark" label="Fills the slot" />}
        {over < 0 && <Badge label={`${-over} min free`} />}
      </HStack>
      <ProgressBar
        label="Minutes planned"
        value={planned}
        max={slot}
        color={over > 0 ? 'warning' : 'brand'}
      />
    </VStack>
  );
}
