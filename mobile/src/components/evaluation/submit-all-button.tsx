import { counted } from '@gainline/shared/agenda/when';
import { progressOf } from '@gainline/shared/evaluation/my-score';
import { submitComplete } from '@gainline/shared/evaluation/score-commands';
import type { EvaluationWindow } from '@gainline/shared/evaluation/window';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { showToast } from '@/components/ui/toast';
import { useFoldComments } from '@/hooks/evaluation/use-typed-comments';
import { useEvaluationRows } from '@/hooks/evaluation/use-window-rows';
import { useEngine } from '@/hooks/store/use-engine';
import { useRecord } from '@/hooks/store/use-record';
import { haptic } from '@/lib/haptics';

interface Props {
  windows: readonly EvaluationWindow[];
  onSubmitted?: () => void;
}

export function SubmitAllButton({ windows, onSubmitted }: Props): ReactElement {
  const { userId } = useEngine();
  const rows = useEvaluationRows();
  const record = useRecord();
  const fold = useFoldComments();
  const progress = windows.map((window) => progressOf(rows, window, userId));
  const ready = progress.filter((each) => each.ready).length;
  const idle = progress.every(({ stage }) => stage === 'submitted')
    ? 'All submitted'
    : 'None ready to submit';

  const submit = async () => {
    const ids = windows.map(({ id }) => id);
    if (!(await fold(ids)) || !(await record(submitComplete(ids)))) return;
    haptic('success');
    showToast(`Submitted for ${counted(ready, 'player')}`, 'success');
    onSubmitted?.();
  };
  return (
    <Button
      grow
      label={ready > 0 ? `Submit ${ready} complete` : idle}
      disabled={ready === 0}
      onPress={submit}
    />
  );
}
