import { progressOf } from '@gainline/shared/evaluation/my-score';
import type { EvaluationWindow } from '@gainline/shared/evaluation/window';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { useSubmitAll } from '@/hooks/evaluation/use-submit-all';
import { useEngine } from '@/hooks/store/use-engine';
import { useRows } from '@/hooks/store/use-rows';

interface Props {
  windows: readonly EvaluationWindow[];
  onSubmitted?: () => void;
}

export function SubmitAllButton({ windows, onSubmitted }: Props): ReactElement {
  const { userId } = useEngine();
  const rows = useRows();
  const submitAll = useSubmitAll();
  const progress = windows.map((window) => progressOf(rows, window, userId));
  const ready = progress.filter((each) => each.ready).length;
  const idle = progress.every(({ stage }) => stage === 'submitted')
    ? 'All submitted'
    : 'None ready to submit';

  return (
    <Button
      grow
      label={ready > 0 ? `Submit ${ready} complete` : idle}
      disabled={ready === 0}
      onPress={async () => (await submitAll(windows)) && onSubmitted?.()}
    />
  );
}
