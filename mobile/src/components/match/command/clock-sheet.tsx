import {
  canBreakForExtraTime,
  changesClock,
  playExtraTime,
} from '@gainline/shared/match/clock-commands';
import { recordClock } from '@gainline/shared/match/live-commands';
import { breakName } from '@gainline/shared/match/wording';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { HStack, VStack } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { useTap } from '@/hooks/match/use-tap';
import type { PanelProps } from './panel';

const option = { size: 'large', variant: 'quiet' } as const;

export function ClockSheet({ day: { match, state }, onOpen, onClose }: PanelProps): ReactElement {
  const tap = useTap();
  const { phase, period, periodCount } = state.clock;
  const running = phase === 'running';
  return (
    <Sheet large title="Clock" onClose={onClose}>
      <VStack>
        <Button
          size="large"
          icon={running ? 'pause' : 'play'}
          label={running ? 'Pause' : 'Resume'}
          onPress={() => tap(recordClock(match.id, running ? 'pause' : 'resume'), onClose)}
        />
        {changesClock(state, 'halfTime') && (
          <Button
            {...option}
            icon="hourglass-outline"
            label={breakName(period, periodCount)}
            onPress={() => tap(recordClock(match.id, 'halfTime'), onClose)}
          />
        )}
        <EndMatchButton onOpen={onOpen} />
        {canBreakForExtraTime(state) && (
          <Button
            {...option}
            icon="hourglass-outline"
            label={period > periodCount ? 'End this period' : 'Go to extra time'}
            onPress={() => tap(playExtraTime(match.id), onClose)}
          />
        )}
        {changesClock(state, 'reset') && (
          <Button
            {...option}
            icon="play-skip-back"
            label="Back to not started"
            onPress={() => onOpen('reset')}
          />
        )}
        <HStack align="stretch">
          <Button {...option} grow label="Correct the clock" onPress={() => onOpen('correct')} />
          <Button {...option} grow label="Fix a period" onPress={() => onOpen('repair')} />
        </HStack>
      </VStack>
    </Sheet>
  );
}

export function ResetClockSheet({ day: { match }, onClose }: PanelProps): ReactElement {
  const tap = useTap();
  return (
    <ConfirmSheet
      large
      title="Back to not started?"
      message="The clock returns to 0:00 and waits for the real kick-off."
      confirmLabel="Reset clock"
      onConfirm={() => tap(recordClock(match.id, 'reset'), onClose)}
      onClose={onClose}
    />
  );
}

function EndMatchButton({ onOpen }: Pick<PanelProps, 'onOpen'>): ReactElement {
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
