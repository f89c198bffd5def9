import { clockText } from '@gainline/shared/match/clock';
import { hasBegun, timeLeft, type RunPlace } from '@gainline/shared/schedule/run';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions } from 'react-native';
import { VStack } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/use-now';
import { haptic } from '@/lib/haptics';

const TICK_MS = 250;
const SHORT_SCREEN = 700;

export function Countdown({ place }: { place: RunPlace }): ReactElement {
  const { leftMs, ofMs } = timeLeft(place.run, place.drill, useNow(TICK_MS));
  const isShort = useWindowDimensions().height < SHORT_SCREEN;
  const seconds = Math.ceil(leftMs / 1000);
  const isUp = seconds <= 0;
  const isRunning = place.run.runningSince !== null;

  useEffect(() => {
    if (!isUp) return;
    haptic('impact');
    AccessibilityInfo.announceForAccessibility('Time is up');
  }, [isUp]);

  const running = isUp ? 'Time is up' : `Left of ${clockText(ofMs / 1000)}`;
  const stopped = hasBegun(place) ? 'Paused' : 'Ready';
  const ink = isRunning ? 'text' : 'muted';
  return (
    <VStack align="center">
      <Text
        role="timer"
        variant="score"
        color={isUp ? 'danger' : ink}
        style={[styles.figures, !isShort && styles.tall]}
      >
        {seconds < 0 ? `+${clockText(-seconds)}` : clockText(seconds)}
      </Text>
      <ProgressBar
        label="Time spent on this drill"
        value={ofMs - leftMs}
        max={ofMs}
        color={isUp ? 'danger' : 'brand'}
      />
      <Text variant="overline" color={isUp ? 'danger' : 'secondary'}>
        {isRunning ? running : stopped}
      </Text>
    </VStack>
  );
}

const styles = StyleSheet.create({
  figures: { fontVariant: ['tabular-nums'] },
  tall: { fontSize: 112, lineHeight: 120 },
});
