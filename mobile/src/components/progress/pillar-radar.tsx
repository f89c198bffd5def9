import { radarFrame, radarLabelBox, radarShape } from '@gainline/shared/progress/radar-geometry';
import { spokenStandings, standingsOf, type BandsByKey } from '@gainline/shared/progress/standing';
import type { Pillar } from '@gainline/shared/standard/pillar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { HStack } from '@/components/ui/layout';
import { Box } from '@/components/ui/primitives';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/colors';
import { space } from '@/constants/metrics';
import { ChangeMark } from './change-mark';

interface Props {
  pillars: readonly Pillar[];
  bands: BandsByKey;
  earlierBands?: BandsByKey;
  /** What the key calls each shape, such as its date. */
  label?: string;
  earlierLabel?: string;
}

const latestLine = { stroke: colors.brand, strokeWidth: 2.5, strokeLinejoin: 'round' } as const;
const earlierLine = { stroke: colors.secondary, strokeWidth: 2, strokeDasharray: '4 3' } as const;

/** An evaluation's six bands, with the evaluation before it dashed. */
export function PillarRadar({
  pillars,
  bands,
  earlierBands,
  label,
  earlierLabel,
}: Props): ReactElement {
  const standings = standingsOf(pillars, bands, earlierBands);
  return (
    <Box style={styles.bleed}>
      <Box accessible role="img" aria-label={spokenStandings(standings)} style={styles.chart}>
        <Svg width="100%" height="100%" viewBox={radarFrame.viewBox}>
          <Path d={radarFrame.grid} fill="none" stroke={colors.hairline} />
          <Path d={radarFrame.edge} fill="none" stroke={colors.outline} />
          <Path
            d={radarShape(pillars, bands)}
            fill={colors.brandBright}
            fillOpacity={0.28}
            {...latestLine}
          />
          {earlierBands && (
            <Path d={radarShape(pillars, earlierBands)} fill="none" {...earlierLine} />
          )}
        </Svg>
        {standings.map(({ pillar, band, change }) => (
          <Box key={pillar.key} style={[styles.label, radarLabelBox(pillar)]}>
            <Text variant="small" align="center" numberOfLines={3} maxFontSizeMultiplier={1.15}>
              {pillar.name}
            </Text>
            <HStack gap="xxs" align="baseline">
              <Text variant="value">{band.level}</Text>
              <ChangeMark change={change} />
            </HStack>
          </Box>
        ))}
      </Box>
      <HStack gap="md" justify="center" wrap>
        {label ? <KeyEntry label={label} line={latestLine} /> : null}
        {earlierBands && earlierLabel ? <KeyEntry label={earlierLabel} line={earlierLine} /> : null}
      </HStack>
    </Box>
  );
}

function KeyEntry(props: { label: string; line: typeof latestLine | typeof earlierLine }) {
  return (
    <HStack gap="xs">
      <Svg width={18} height={4}>
        <Path d="M0 2H18" {...props.line} />
      </Svg>
      <Text variant="caption">{props.label}</Text>
    </HStack>
  );
}

const styles = StyleSheet.create({
  // The labels at the sides borrow from the card's padding.
  bleed: { marginHorizontal: -space.sm, gap: space.xs },
  chart: { alignSelf: 'center', width: '100%', maxWidth: 420, aspectRatio: radarFrame.aspectRatio },
  label: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
