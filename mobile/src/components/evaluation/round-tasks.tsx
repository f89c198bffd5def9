import { counted } from '@gainline/shared/agenda/when';
import { idsOf } from '@gainline/shared/evaluation/round';
import { isSealed, statusAt, type EvaluationWindow } from '@gainline/shared/evaluation/window';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/card';
import { Row, Rows } from '@/components/ui/row';
import { useSummaries } from '@/hooks/evaluation/use-seal-choices';
import { useWindowClock } from '@/hooks/evaluation/use-window-rows';
import { useEngine } from '@/hooks/store/use-engine';

/** The ways to what is done for a whole round at once, before the seal and after it. */
export function RoundTasks({
  windows,
}: {
  windows: readonly EvaluationWindow[];
}): ReactElement | null {
  const { userId } = useEngine();
  const now = useWindowClock();
  const toSeal = windows.filter(
    (window) => statusAt(window, now) === 'closed' && window.leadCoachId === userId,
  );
  const written = useSummaries(idsOf(toSeal)).filter((summary) => summary.trim()).length;
  const sealed = windows.filter(isSealed).length;
  const roundId = windows[0]?.roundId;
  if (toSeal.length + sealed === 0) return null;

  return (
    <Card>
      <Rows>
        {toSeal.length > 0 && (
          <Row
            icon="create-outline"
            title="Write summaries"
            caption={`${written} of ${toSeal.length} written`}
            onPress={() => router.push(`/round/${roundId}/summaries`)}
          />
        )}
        {sealed > 0 && (
          <Row
            icon="flag-outline"
            title="Make goals"
            caption="From each player's next step"
            onPress={() => router.push(`/round/${roundId}/goals`)}
          />
        )}
        {sealed > 0 && (
          <Row
            icon="print-outline"
            title="Print all reports"
            caption={`${counted(sealed, 'page')} in one document`}
            onPress={() => router.push(`/round/${roundId}/reports`)}
          />
        )}
      </Rows>
    </Card>
  );
}
