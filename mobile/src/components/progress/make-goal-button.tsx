import { setGoalsRemoved } from '@gainline/shared/progress/development-commands';
import { isGoal, makeGoals, nextStepsOf } from '@gainline/shared/progress/next-step';
import type { Progress } from '@gainline/shared/progress/record';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { showToast } from '@/components/ui/toast';
import { useRecord } from '@/hooks/store/use-record';
import { useRows } from '@/hooks/store/use-rows';

/** Turns the first of a seal's next steps into a goal. */
export function MakeGoalButton({ progress }: { progress: Progress }): ReactElement | null {
  const rows = useRows();
  const record = useRecord();
  const [step] = nextStepsOf(progress);
  if (!step) return null;
  if (isGoal(rows, step)) return <Badge tone="success" icon="flag" label="This is a goal" />;

  const make = async () => {
    if (!(await record(makeGoals([step])))) return;
    showToast('Goal added', 'success', () => record(setGoalsRemoved([step.goalId], true)));
  };
  return (
    <Button
      size="small"
      variant="quiet"
      icon="flag-outline"
      label="Make this a goal"
      onPress={make}
    />
  );
}
