import type { ListRow } from '@gainline/shared/imports/list';
import type { ReactElement, ReactNode } from 'react';
import { CheckRow } from '@/components/ui/check-row';
import { IconButton } from '@/components/ui/icon-button';
import { HStack, VStack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/metrics';

/** What was made of a row that could be read. */
export interface RowSummary {
  title: string;
  caption: string;
  /** What importing it will do, where that is not simply to add it. */
  outcome?: ReactNode;
}

interface Props {
  row: ListRow;
  summary: RowSummary | null;
  onTick: (ticked: boolean) => void;
  onCorrect: () => void;
}

const underRow = { marginTop: -space.sm, paddingBottom: space.ms };

export function PreviewRow({ row, summary, onTick, onCorrect }: Props): ReactElement {
  const problems = row.ticked ? row.problems : [];
  const outcome = row.ticked && summary?.outcome;
  return (
    <VStack gap="xxs">
      <HStack>
        <VStack grow>
          <CheckRow
            title={summary?.title ?? `Row ${row.row}`}
            caption={summary?.caption ?? Object.values(row.values).join(' · ')}
            value={row.ticked}
            onChange={onTick}
          />
        </VStack>
        <IconButton icon="create-outline" label={`Correct row ${row.row}`} onPress={onCorrect} />
      </HStack>
      {(outcome || problems.length + row.notes.length > 0) && (
        <VStack gap="xs" style={underRow}>
          {outcome}
          {[...problems, ...row.notes].map((remark, index) => (
            <Text
              key={index}
              variant="caption"
              color={index < problems.length ? 'danger' : 'warning'}
            >
              {remark}
            </Text>
          ))}
        </VStack>
      )}
    </VStack>
  );
}
