import type { Mark } from '@gainline/shared/evaluation/sheet-edits';
import type { Band } from '@gainline/shared/standard/pillar';
import type { ReactElement } from 'react';
import { HStack, VStack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Tile } from '@/components/ui/tile';

interface Props {
  /** Names the five tiles for screen readers. */
  label: string;
  bands: readonly Band[];
  value: Mark | null | undefined;
  /** Without it the tiles are disabled. */
  onPick?: (level: number) => void;
}

export function BandPicker({ label, bands, value, onPick }: Props): ReactElement {
  return (
    <HStack role="radiogroup" aria-label={label}>
      {bands.map((band) => (
        <Tile
          key={band.level}
          grow
          value={band.level}
          spokenLabel={`${band.level}, ${band.label}`}
          selected={band.level === value}
          tone={band.level === value && !onPick ? 'dark' : undefined}
          disabled={!onPick}
          onPress={() => onPick?.(band.level)}
          style={shrinkable}
        />
      ))}
    </HStack>
  );
}

const shrinkable = { minWidth: 0 };

/** What the picked band means. */
export function BandWords({ bands, value }: Pick<Props, 'bands' | 'value'>): ReactElement | null {
  const band = bands.find(({ level }) => level === value);
  if (!band) return null;
  return (
    <VStack gap="xxs">
      <Text variant="strong">{band.label}</Text>
      <Text color="secondary">{band.descriptor}</Text>
    </VStack>
  );
}
