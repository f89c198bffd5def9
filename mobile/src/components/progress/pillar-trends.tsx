import type { DatedSeal } from '@gainline/shared/progress/record';
import { BAND_COUNT, type Pillar } from '@gainline/shared/standard/pillar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { Card } from '@/components/ui/card';
import { HStack, VStack } from '@/components/ui/layout';
import { Rows } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/colors';
import { space } from '@/constants/metrics';
import { dateInFull } from './dates';

const HEIGHT = 48;
const INSET = 6;
const heightOf = (level: number): number =>
  HEIGHT - INSET - ((HEIGHT - 2 * INSET) * (level - 1)) / (BAND_COUNT - 1);

interface Props {
  pillars: readonly Pillar[];
  /** Newest first. */
  seals: readonly DatedSeal[];
}

/** A line for each pillar through every seal. It takes two seals to draw one. */
export function PillarTrends({ pillars, seals }: Props): ReactElement | null {
  const inOrder = [...seals].reverse();
  const [first, last] = [inOrder[0], seals[0]];
  if (!first || !last || first === last) return null;
  return (
    <Card title="Each pillar over time">
      <Text variant="caption">
        {`${seals.length} evaluations, ${dateInFull(first.closedAt)} to ${dateInFull(last.closedAt)}`}
      </Text>
      <Rows>
        {pillars.map(({ key, name }) => (
          <Trend
            key={key}
            name={name}
            levels={inOrder.flatMap((seal) => seal.finalBands[key] ?? [])}
          />
        ))}
      </Rows>
    </Card>
  );
}

function Trend({ name, levels }: { name: string; levels: number[] }): ReactElement {
  const points = levels.map((level, index) => ({
    x: `${4 + (92 * index) / Math.max(1, levels.length - 1)}%`,
    y: heightOf(level),
  }));
  return (
    <HStack accessible role="img" aria-label={`${name}: ${levels.join(', ')}`} style={styles.trend}>
      <Text variant="label" style={styles.name}>
        {name}
      </Text>
      <Text variant="value" color="muted" style={styles.end}>
        {levels[0]}
      </Text>
      <VStack grow>
        <Svg width="100%" height={HEIGHT}>
          {[1, 3, BAND_COUNT].map(heightOf).map((y) => (
            <Line
              key={y}
              x1={0}
              x2="100%"
              y1={y}
              y2={y}
              stroke={colors.hairline}
              strokeDasharray="2 3"
            />
          ))}
          {points.map(({ x, y }, index) => {
            const to = points[index + 1];
            return (
              to && (
                <Line
                  key={x}
                  x1={x}
                  y1={y}
                  x2={to.x}
                  y2={to.y}
                  stroke={colors.brand}
                  strokeWidth={2}
                />
              )
            );
          })}
          {points.map(({ x, y }) => (
            <Circle key={x} cx={x} cy={y} r={3.5} fill={colors.brand} />
          ))}
        </Svg>
      </VStack>
      <Text variant="numeral" style={styles.end}>
        {levels.at(-1)}
      </Text>
    </HStack>
  );
}

const styles = StyleSheet.create({
  trend: { paddingVertical: space.xs },
  name: { width: '30%' },
  end: { minWidth: space.md, textAlign: 'center' },
});
