import { fieldLabels, type ListColumn, type ListField } from '@gainline/shared/imports/list';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Card } from '@/components/ui/card';
import { ChoiceField } from '@/components/ui/choice-field';
import { HStack, VStack } from '@/components/ui/layout';
import { columnWidth } from '@/constants/metrics';

/** Above this, the columns that are left out are folded away. */
const FEW = 8;

const cells = { twoAcross: { width: '48%' }, fourAcross: { width: '24%' } } as const;

interface Props {
  columns: ListColumn[];
  fields: readonly ListField[];
  /** Shows every column, since one of them has to be chosen. */
  unsettled: boolean;
  onChange: (index: number, readAs: ListColumn['readAs']) => void;
}

export function ColumnsCard({ columns, fields, unsettled, onChange }: Props): ReactElement {
  const [unfolded, setUnfolded] = useState(false);
  const isWide = useWindowDimensions().width >= columnWidth.regular;
  const folds = columns.length > FEW && !unsettled;
  const options = [
    ...fields.map((value) => ({ value, label: fieldLabels[value] })),
    { value: 'ignored' as const, label: 'Left out' },
  ];
  const toggle = {
    label: 'All columns',
    expanded: unfolded,
    onPress: () => setUnfolded(!unfolded),
  };
  return (
    <Card title="What each column holds" action={folds ? toggle : undefined}>
      <HStack wrap align="flex-end">
        {columns.map(({ heading, sample, readAs }, index) =>
          (heading || sample) && !(folds && !unfolded && readAs === 'ignored') ? (
            <VStack key={index} style={isWide ? cells.fourAcross : cells.twoAcross}>
              <ChoiceField
                label={heading || `Column ${index + 1}`}
                hint={sample.length > 17 ? `${sample.slice(0, 15)}…` : sample || 'Empty'}
                options={options}
                value={readAs}
                onChange={(chosen) => onChange(index, chosen)}
              />
            </VStack>
          ) : null,
        )}
      </HStack>
    </Card>
  );
}
