import type { Band } from '@gainline/shared/standard/pillar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { HStack, VStack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Tile } from '@/components/ui/tile';
import { space } from '@/constants/metrics';

export function BandLadder({ bands }: { bands: readonly Band[] }): ReactElement {
  return (
    <VStack gap="ms" style={styles.ladder}>
      {bands.map(({ level, label, descriptor }) => (
        <HStack key={level} gap="ms" align="flex-start">
          <Tile size="xs" tone="tint" value={level} />
          <VStack grow gap="xxs">
            <Text variant="strong">{label}</Text>
            <Text color="secondary">{descriptor}</Text>
          </VStack>
        </HStack>
      ))}
    </VStack>
  );
}

const styles = StyleSheet.create({ ladder: { paddingTop: space.xs, paddingBottom: space.ms } });
