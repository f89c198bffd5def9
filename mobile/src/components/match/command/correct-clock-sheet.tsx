import { clockText, displaySeconds, readClock } from '@gainline/shared/match/clock';
import { correctClock } from '@gainline/shared/match/clock-commands';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useForm } from '@/components/ui/use-form';
import { useMatchNow } from '@/hooks/match/use-match-now';
import { useTap } from '@/hooks/match/use-tap';
import { ClockTimeFields, secondsTyped, typedTimeSchema } from '../clock-time-fields';
import type { PanelProps } from './panel';

export function CorrectClockSheet({ day: { match, state }, onClose }: PanelProps): ReactElement {
  const tap = useTap();
  const now = useMatchNow(state.clock);
  const [opened] = useState(clockText(displaySeconds(readClock(state.clock, now))));
  const [minutes = '', seconds = ''] = opened.split(':');
  const form = useForm(typedTimeSchema, { minutes, seconds });
  const save = form.submit((time) => tap(correctClock(match.id, secondsTyped(time)), onClose));
  return (
    <Sheet
      large
      title="Correct the clock"
      dirty={form.dirty}
      onClose={onClose}
      footer={<Button grow size="large" label="Set the clock" onPress={save} />}
    >
      <ClockTimeFields field={form.field} />
      <Text variant="caption">
        Enter the referee’s time. Minutes played and sin bins follow it.
      </Text>
    </Sheet>
  );
}
