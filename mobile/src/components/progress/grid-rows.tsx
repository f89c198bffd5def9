import { pillarAverage } from '@gainline/shared/progress/record';
import {
  changeOn,
  squadChange,
  squadMean,
  type GridLine,
} from '@gainline/shared/progress/squad-grid';
import { changeInWords, signedChange } from '@gainline/shared/progress/standing';
import type { Pillar } from '@gainline/shared/standard/pillar';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Box, Touchable } from '@/components/ui/primitives';
import { Text } from '@/components/ui/text';
import { Tile } from '@/components/ui/tile';
import { columnWidth, space, target } from '@/constants/metrics';

/** The low bands are the ones that a coach is looking for. */
const tones = ['danger', 'warning', 'quiet', 'tint', 'tint'] as const;

function Change({ change }: { change: number | undefined }): ReactElement | null {
  if (!change) return null;
  return (
    <Text
      variant="small"
      align="center"
      color={change > 0 ? 'brand' : 'danger'}
      allowFontScaling={false}
    >
      {signedChange(change)}
    </Text>
  );
}

interface HeadingsProps {
  lines: readonly GridLine[];
  pillars: readonly Pillar[];
  sortBy: string;
}

/** On a phone a column is narrower than its pillar's name, so the names slant. */
export function GridHeadings({ lines, pillars, sortBy }: HeadingsProps): ReactElement {
  const roomy = useWindowDimensions().width >= columnWidth.regular;
  return (
    <Box style={[styles.line, styles.headings]}>
      <Box style={[styles.name, styles.key]}>
        <Text variant="small">Squad mean, and its change</Text>
      </Box>
      {pillars.map(({ key, name }) => {
        const mean = squadMean(lines, key)?.toFixed(1) ?? '–';
        const change = Number(squadChange(lines, key)?.toFixed(1) ?? 0);
        const moved = change ? `, ${changeInWords(change).toLowerCase()}` : '';
        return (
          <Box
            key={key}
            style={styles.cell}
            accessible
            role="img"
            aria-label={`${name}: squad mean ${mean}${moved}`}
          >
            <Box style={!roomy && styles.slantRoom}>
              <Text
                variant="small"
                allowFontScaling={roomy}
                align={roomy ? 'center' : 'left'}
                numberOfLines={1}
                color={key === sortBy ? 'brand' : 'text'}
                style={!roomy && styles.slanted}
              >
                {name}
              </Text>
            </Box>
            <Text variant="value" align="center" allowFontScaling={roomy}>
              {mean}
            </Text>
            <Change change={change} />
          </Box>
        );
      })}
    </Box>
  );
}

export function GridRow({
  line,
  pillars,
}: {
  line: GridLine;
  pillars: readonly Pillar[];
}): ReactElement {
  const { player, latest } = line;
  const spoken = pillars.map(({ key, name }) => {
    const change = changeOn(line, key);
    return `${name} ${latest?.finalBands[key]}${change ? ` ${changeInWords(change).toLowerCase()}` : ''}`;
  });
  return (
    <Touchable
      aria-label={`${player.name}: ${latest ? spoken.join(', ') : 'not evaluated yet'}`}
      onPress={() => router.push(`/players/${player.id}`)}
      style={[styles.line, styles.player]}
    >
      <Box style={styles.name}>
        <Text variant="label" numberOfLines={2}>
          {player.name}
        </Text>
        {latest && <Text variant="small">{`Avg ${pillarAverage(latest).toFixed(1)}`}</Text>}
      </Box>
      {pillars.map(({ key }) => {
        const level = latest?.finalBands[key];
        return (
          <Box key={key} style={styles.cell}>
            <Tile
              size="xs"
              value={level ?? '–'}
              tone={level ? tones[level - 1] : 'quiet'}
              style={styles.tile}
            />
            <Change change={changeOn(line, key)} />
          </Box>
        );
      })}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xxs },
  // In line with the columns of the card below, which has its padding and a hairline.
  headings: { paddingHorizontal: space.md + 1, marginBottom: -space.xs },
  key: { alignSelf: 'flex-end' },
  slantRoom: { height: 76 },
  slanted: {
    position: 'absolute',
    left: '50%',
    bottom: -space.xs,
    width: 86,
    maxWidth: 86,
    transformOrigin: 'left center',
    transform: [{ rotate: '-60deg' }],
  },
  player: { minHeight: target.regular, paddingVertical: space.sm },
  name: { flex: 3.4, maxWidth: 160 },
  cell: { flex: 1, minWidth: 0, marginHorizontal: 1 },
  tile: { minWidth: 0 },
});
