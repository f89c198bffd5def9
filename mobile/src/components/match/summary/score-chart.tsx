import { wholeMinutes } from '@gainline/shared/match/player-lines';
import { playedBy, playedMs } from '@gainline/shared/match/playing-time';
import { sides, type Side } from '@gainline/shared/match/scoring';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { Card } from '@/components/ui/card';
import { HStack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/colors';
import type { MatchProps } from '../match-route';

const HEIGHT = 140;
const INSET = 4;

/** Theirs is dashed as well as grey, so that colour is not all that tells the two apart. */
const strokes = {
  us: { stroke: colors.brand, strokeWidth: 3 },
  them: { stroke: colors.secondary, strokeWidth: 2, strokeDasharray: '5 4' },
};

/** Each side's points as a staircase through the playing time. */
export function ScoreChart({ day, now }: MatchProps & { now: number }): ReactElement {
  const { periods, timeline, score } = day.state;
  const [width, setWidth] = useState(0);
  const steps = timeline.flatMap((entry) =>
    entry.scoreAfter ? { ...entry.scoreAfter, ms: playedBy(periods, entry) } : [],
  );
  const lengthMs = Math.max(60_000, playedMs(periods, now), ...steps.map(({ ms }) => ms));
  const most = Math.max(score.us, score.them, 1);
  const x = (ms: number) => INSET + ((width - 2 * INSET) * ms) / lengthMs;
  const y = (points: number) => HEIGHT - INSET - ((HEIGHT - 2 * INSET) * points) / most;
  const pathOf = (side: Side) =>
    `M${x(0)} ${y(0)}${steps.map((step) => `H${x(step.ms)}V${y(step[side])}`).join('')}H${x(lengthMs)}`;
  const breaks = periods.slice(1).map((_, index) => x(playedMs(periods.slice(0, index + 1), now)));
  const names = { us: day.team.name, them: day.match.opponent };
  const spoken = steps.map(({ us, them, ms }) => `${us}–${them} after ${wholeMinutes(ms)} minutes`);

  return (
    <Card title="Score over time">
      <View
        accessible
        role="img"
        aria-label={`Score over time: ${spoken.join(', ')}`}
        style={styles.plot}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <Svg width={width} height={HEIGHT}>
            <Line x1={0} x2={width} y1={y(0)} y2={y(0)} stroke={colors.hairline} />
            {breaks.map((at, index) => (
              <Line key={index} x1={at} x2={at} y1={0} y2={HEIGHT} stroke={colors.outline} />
            ))}
            {[...sides].reverse().map((side) => (
              <Path
                key={side}
                d={pathOf(side)}
                fill="none"
                strokeLinejoin="round"
                {...strokes[side]}
              />
            ))}
          </Svg>
        )}
      </View>
      <HStack aria-hidden justify="space-between">
        <Text variant="small">Kick-off</Text>
        <Text variant="small">{wholeMinutes(lengthMs)} min</Text>
      </HStack>
      <HStack aria-hidden wrap justify="center" gap="md">
        {sides.map((side) => (
          <HStack key={side} gap="xs" style={styles.key}>
            <Svg width={20} height={4}>
              <Line x1={0} x2={20} y1={2} y2={2} {...strokes[side]} />
            </Svg>
            <Text variant="label" style={styles.key}>{`${names[side]} ${score[side]}`}</Text>
          </HStack>
        ))}
      </HStack>
    </Card>
  );
}

const styles = StyleSheet.create({ plot: { height: HEIGHT }, key: { flexShrink: 1 } });
