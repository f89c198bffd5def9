import { columns, type Order, type SeasonLine } from '@gainline/shared/season/team-season';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Box, Touchable } from '@/components/ui/primitives';
import { Text } from '@/components/ui/text';
import { columnWidth, space, target } from '@/constants/metrics';

/** A phone has no room for a name beside eight figures, so there it goes above them. */
const useIsRoomy = (): boolean => useWindowDimensions().width >= columnWidth.regular;

interface HeadingsProps {
  /** Undefined is by name. */
  order: Order | undefined;
  onOrder: (order: Order | undefined) => void;
}

/** Taps on a heading sort by it from the highest, then from the lowest, then by name again. */
export function TableHeadings({ order, onOrder }: HeadingsProps): ReactElement {
  const isRoomy = useIsRoomy();
  return (
    <Box style={[styles.across, styles.headings, isRoomy && styles.inset]}>
      {isRoomy && <Box style={styles.name} />}
      {columns.map((column) => {
        const own = order?.column === column ? order : undefined;
        const state = own && (own.lowestFirst ? ', lowest first' : ', highest first');
        return (
          <Touchable
            key={column.name}
            aria-label={`${column.heading}: sort by ${column.name.toLowerCase()}${state ?? ''}`}
            onPress={() =>
              onOrder(own?.lowestFirst ? undefined : { column, lowestFirst: Boolean(own) })
            }
            style={[styles.cell, styles.heading]}
          >
            <Icon
              name={!own ? 'swap-vertical' : own.lowestFirst ? 'arrow-up' : 'arrow-down'}
              size={14}
              color={own ? 'brand' : 'muted'}
            />
            <Text
              variant="overline"
              color={own ? 'brand' : 'secondary'}
              allowFontScaling={isRoomy}
              style={styles.headingText}
            >
              {column.heading}
            </Text>
          </Touchable>
        );
      })}
    </Box>
  );
}

interface LineProps {
  line: SeasonLine;
  order: Order | undefined;
  /** Left out for a player whose profile the coach can no longer open. */
  onPress?: () => void;
}

export function TableLine({ line, order, onPress }: LineProps): ReactElement {
  const isRoomy = useIsRoomy();
  const figures = columns.map(({ name, show }) => `${name} ${show(line)}`);
  const frame = {
    'aria-label': `${line.name}: ${figures.join(', ')}`,
    style: [styles.line, isRoomy && styles.across],
    children: (
      <>
        <Text variant="strong" style={isRoomy && styles.name}>
          {line.name}
        </Text>
        <Box style={[styles.across, isRoomy ? styles.figures : styles.toEdges]}>
          {columns.map((column) => (
            <Text
              key={column.name}
              variant="value"
              align="center"
              color={order?.column === column ? 'brand' : 'secondary'}
              allowFontScaling={isRoomy}
              style={[styles.cell, styles.figure]}
            >
              {column.show(line)}
            </Text>
          ))}
        </Box>
      </>
    ),
  };
  return onPress ? (
    <Touchable {...frame} onPress={onPress} />
  ) : (
    <Box {...frame} accessible role="img" />
  );
}

const styles = StyleSheet.create({
  across: { flexDirection: 'row', alignItems: 'center' },
  headings: { paddingHorizontal: space.xs + 1, marginVertical: -space.sm },
  // In line with the columns of the card below, which has its padding and a hairline.
  inset: { paddingHorizontal: space.md + 1 },
  toEdges: { marginHorizontal: -space.ms },
  heading: { minHeight: target.min, alignItems: 'center', justifyContent: 'center' },
  headingText: { fontSize: 15, letterSpacing: 0 },
  line: { minHeight: target.regular, paddingVertical: space.sm },
  name: { flex: 3 },
  figures: { flex: columns.length },
  cell: { flex: 1, minWidth: 0 },
  figure: { fontSize: 17 },
});
