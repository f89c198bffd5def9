import { COMMENT_LIMIT } from '@gainline/shared/evaluation/score-sheet';
import type { ReactElement } from 'react';
import { TextField } from '@/components/ui/text-field';
import { useSealChoices } from '@/hooks/evaluation/use-seal-choices';
import { overLimit } from './wording';

interface Props {
  windowId: string;
  label: string;
  hint?: string;
}

export function SummaryField({ windowId, ...words }: Props): ReactElement {
  const [{ summary }, change] = useSealChoices(windowId);
  return (
    <TextField
      {...words}
      multiline
      limit={COMMENT_LIMIT}
      error={overLimit(summary, COMMENT_LIMIT)}
      value={summary}
      onChange={(text) => change(() => ({ summary: text }))}
    />
  );
}
