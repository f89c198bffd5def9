import { changesClock } from '@gainline/shared/match/clock';
import { recordClock } from '@gainline/shared/match/live-commands';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { VStack } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { useTap } from '@/hooks/match/use-tap';
import type { PanelProps } from './panel';

export function ClockSheet({ day: { match, state }, onOpen, onClose }: PanelProps): ReactElement {
  const tap = useTap();
  const running = state.clock.phase === 'running';
  return (
    <Sheet large title="Clock" onClose={onClose}>
      <VStack>
        <Button
          size="large"
          icon={running ? 'pause' : 'play'}
          label={running ? 'Pause' : 'Resume'}
          onPress={() => tap(recordClock(match.id, running ? 'pause' : 'resume'), onClose)}
        />
        {changesClock(state.clock, 'halfTime') && (
          <Button
            size="large"
            variant="quiet"
            icon="hourglass-outline"
            label="Half time"
            onPress={() => tap(recordClock(match.id, 'halfTime'), onClose)}
          />
        )}
        <EndMatchButton onOpen={onOpen} />
        {/* Last, where a double tap on Clock lands, because it changes nothing by itself. */}
        <Button
          size="large"
          variant="quiet"
          icon="create-outline"
          label="Correct the clock"
          onPress={() => onOpen('correct')}
        />
      </VStack>
    </Sheet>
  );
}

export function EndMatchButton({ onOpen }: Pick<PanelProps, 'onOpen'>): ReactElement {
  return (
    <Button
      size="large"
      variant="quiet"
      icon="flag-outline"
      label="End match"
      onPress={() => onOpen('end')}
    />
  );
}

export function EndMatchSheet({ day: { match, team, state }, onClose }: PanelProps): ReactElement {
  const tap = useTap();
  const score = `${team.name} ${state.score.us}, ${match.opponent} ${state.score.them}`;
  return (
    <ConfirmSheet
      large
      danger
      title="End the match?"
      message={`${score}. The clock stops, and families see full time. You can still put things right in the timeline.`}
      confirmLabel="End match"
      cancelLabel="Play on"
      onConfirm={() => tap(recordClock(match.id, 'end'), onClose)}
      onClose={onClose}
    />
  );
}
