import { notationOf } from '@gainline/shared/fitness/notation';
import type { TestSeries } from '@gainline/shared/fitness/test-series';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { dateInFull } from '@/components/progress/dates';
import { HStack, VStack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/colors';

const HEIGHT = 96;
const INSET = 8;

/** Results by date, with the better ones always higher up. It takes two to draw one. */
export function ResultsChart({ series }: { series: TestSeries }): ReactElement | null {
  const results = [...series.results].reverse();
  const [first, last] = [results[0], results.at(-1)];
  if (!first || !last || first === last) return null;

  const { write, show } = notationOf(series);
  const values = results.map(({ value }) => value);
  const [least, most] = [Math.min(...values), Math.max(...values)];
  const [top, bottom] = series.better === 'lower' ? [least, most] : [most, least];
  const span = Date.parse(last.date) - Date.parse(first.date);
  const points = results.map(({ id, value, date }, index) => {
    const across = span
      ? (Date.parse(date) - Date.parse(first.date)) / span
      : index / (results.length - 1);
    const down = top === bottom ? 0.5 : (value - top) / (bottom - top);
    return { id, x: `${3 + 94 * across}%`, y: INSET + (HEIGHT - 2 * INSET) * down };
  });

  return (
    <HStack
      align="flex-start"
      accessible
      role="img"
      aria-label={`${series.name} over time: ${values.map(show).join(', ')}`}
    >
      <VStack align="flex-end" justify="space-between" style={styles.scale}>
        <Text variant="small">{write(top)}</Text>
        <Text variant="small">{write(bottom)}</Text>
      </VStack>
      <VStack grow gap="xs">
        <Svg width="100%" height={HEIGHT}>
          {[INSET, HEIGHT - INSET].map((y) => (
            <Line
              key={y}
              x1={0}
              x2="100%"
              y1={y}
              y2={y}
              stroke={colors.outline}
              strokeDasharray="2 3"
            />
          ))}
          {points.map(({ id, x, y }, index) => {
            const to = points[index + 1];
            return (
              to && (
                <Line
                  key={id}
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
          {points.map(({ id, x, y }) => (
            <Circle key={id} cx={x} cy={y} r={4} fill={colors.brand} />
          ))}
        </Svg>
        <HStack justify="space-between">
          <Text variant="small">{dateInFull(first.date)}</Text>
          <Text variant="small">{dateInFull(last.date)}</Text>
        </HStack>
      </VStack>
    </HStack>
  );
}

const styles = StyleSheet.create({ scale: { height: HEIGHT } });
