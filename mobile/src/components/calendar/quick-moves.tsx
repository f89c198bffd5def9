import type { CalendarEvent } from '@gainline/shared/schedule/event';
import { eventDaySchema } from '@gainline/shared/schedule/event-form';
import { dayAfter, dayOf } from '@gainline/shared/schedule/local-time';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { Button } from '@/components/ui/button';
import { DateField } from '@/components/ui/date-field';
import { HStack, VStack } from '@/components/ui/layout';
import { useForm } from '@/components/ui/use-form';

const pickedSchema = z.object({ day: eventDaySchema });

interface Props {
  event: CalendarEvent;
  onMove: (day: string) => unknown;
}

export function QuickMoves({ event, onMove }: Props): ReactElement {
  const [picking, setPicking] = useState(false);
  const from = dayOf(event.start);
  const form = useForm(pickedSchema, { day: from });

  const moveTo = async (day: string) => {
    await onMove(day);
    setPicking(false);
  };
  const togglePicker = () => {
    form.reset();
    setPicking(!picking);
  };
  const option = { grow: true, variant: 'quiet', size: 'small' } as const;

  return (
    <VStack gap="ms">
      <HStack wrap>
        <Button {...option} label="+1 day" onPress={() => moveTo(dayAfter(from, 1))} />
        <Button {...option} label="+1 week" onPress={() => moveTo(dayAfter(from, 7))} />
        <Button {...option} label="Pick a date" onPress={togglePicker} />
      </HStack>
      {picking && (
        <>
          <DateField label="New date" hint="The time stays the same." {...form.field('day')} />
          <Button
            variant="outline"
            label="Move to this date"
            onPress={form.submit(({ day }) => moveTo(day))}
          />
        </>
      )}
    </VStack>
  );
}
