import {
  changeInWords,
  standingsOf,
  subAttributeStandings,
  type BandsByKey,
  type Standing,
} from '@gainline/shared/progress/standing';
import type { Pillar } from '@gainline/shared/standard/pillar';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { HStack, VStack } from '@/components/ui/layout';
import { Rows } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { Tile } from '@/components/ui/tile';
import { Box, Touchable } from '@/components/ui/primitives';
import { colors } from '@/constants/colors';
import { radius, space } from '@/constants/metrics';

interface Props {
  pillars: readonly Pillar[];
  bands: BandsByKey;
  earlierBands?: BandsByKey;
  subAttributeMeans?: BandsByKey;
}

/** Each pillar's band and descriptor, for a card. A tap adds its sub-attributes and next step. */
export function BandsInWords({
  pillars,
  bands,
  earlierBands,
  subAttributeMeans = {},
}: Props): ReactElement {
  return (
    <Rows>
      {standingsOf(pillars, bands, earlierBands).map((standing) => (
        <PillarInWords key={standing.pillar.key} standing={standing} means={subAttributeMeans} />
      ))}
    </Rows>
  );
}

function PillarInWords({ standing, means }: { standing: Standing; means: BandsByKey }) {
  const { pillar, band, change, next } = standing;
  const [open, setOpen] = useState(false);
  return (
    <Box>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.pillar}>
        <HStack gap="ms">
          <Tile size="sm" tone="brand" value={band.level} />
          <VStack grow gap="xxs">
            <Text variant="strong">{pillar.name}</Text>
            <Text variant="small">{band.label}</Text>
          </VStack>
          {change ? (
            <Badge label={changeInWords(change)} tone={change > 0 ? 'success' : 'warning'} />
          ) : null}
          <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />
        </HStack>
        <Text color="secondary">{band.descriptor}</Text>
      </Touchable>
      {open && (
        <VStack gap="ms" style={styles.details}>
          {subAttributeStandings(pillar, means).map((detail) => (
            <HStack key={detail.key} gap="ms" align="flex-start">
              <Tile size="xs" value={detail.band.level} />
              <VStack grow gap="xxs">
                <Text variant="label">{`${detail.name} · ${detail.band.label}`}</Text>
                <Text variant="caption">{detail.band.descriptor}</Text>
              </VStack>
            </HStack>
          ))}
          <VStack gap="xxs" style={styles.next}>
            <Text variant="label" color="brandDeep">
              {next ? `Next step · ${next.label}` : 'The top band'}
            </Text>
            <Text variant="caption" color="text">
              {next?.descriptor ?? 'Keep it there, and help others to reach it.'}
            </Text>
          </VStack>
        </VStack>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  pillar: { gap: space.sm, paddingVertical: space.ms },
  details: { paddingBottom: space.ms },
  next: { padding: space.ms, borderRadius: radius.sm, backgroundColor: colors.brandTint },
});
