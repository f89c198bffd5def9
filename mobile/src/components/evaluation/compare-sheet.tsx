import type { Mark } from '@gainline/shared/evaluation/sheet-edits';
import type { Band } from '@gainline/shared/standard/pillar';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BandLadder } from '@/components/standard/band-ladder';
import { CheckRow } from '@/components/ui/check-row';
import { Rows } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { Tile } from '@/components/ui/tile';

interface Props {
  rubric: { name: string; bands: readonly Band[] };
  value?: Mark;
  /** Without it the bands are only read. */
  onPick?: (level: number) => void;
  onClose: () => void;
}

/** All five descriptors together. */
export function CompareSheet({ rubric, value, onPick, onClose }: Props): ReactElement {
  return (
    <Sheet title={`${rubric.name}: the five bands`} onClose={onClose}>
      {onPick ? (
        <View role="radiogroup" aria-label={rubric.name}>
          <Rows>
            {rubric.bands.map(({ level, label, descriptor }) => (
              <CheckRow
                key={level}
                radio
                leading={<Tile size="xs" tone={level === value ? 'brand' : 'tint'} value={level} />}
                title={label}
                caption={descriptor}
                value={level === value}
                onChange={() => {
                  onPick(level);
                  onClose();
                }}
              />
            ))}
          </Rows>
        </View>
      ) : (
        <BandLadder bands={rubric.bands} />
      )}
    </Sheet>
  );
}
