import { mayScore, owesScore } from '@gainline/shared/evaluation/may-score';
import { scoreOf } from '@gainline/shared/evaluation/my-score';
import { statusAt } from '@gainline/shared/evaluation/window';
import { useState, type ReactElement } from 'react';
import { usePillars, useWindowClock } from '@/hooks/evaluation/use-window-rows';
import { useEngine, useFromEngine } from '@/hooks/store/use-engine';
import { useMayArrive } from '@/hooks/store/use-may-arrive';
import { useRow } from '@/hooks/store/use-rows';
import { NotHere } from './not-here';
import { CancelledScreen, WatchingScreen } from './onlooker-screens';
import { ReviewScreen } from './review-screen';
import { ScoringScreen } from './scoring-screen';
import { SealedScreen } from './sealed-screen';

/** Scores, reviews or shows the seal, whichever fits the window now. */
export function EvaluationScreen({ windowId }: { windowId: string }): ReactElement {
  const { userId } = useEngine();
  const now = useWindowClock();
  const window = useRow('windows', windowId);
  const seal = useRow('seals', windowId);
  const player = useRow('players', window?.playerId);
  const pillars = usePillars(window?.standardVersion);
  const hasMyScore = useFromEngine(({ rows }) => scoreOf(rows, windowId, userId) !== undefined);
  const [isCorrecting, setCorrecting] = useState(false);
  const isScoring = useFromEngine(
    ({ rows }) =>
      window !== undefined &&
      (isCorrecting || statusAt(window, now) === 'open'
        ? mayScore(rows, window, userId)
        : owesScore(rows, window, userId, now)),
  );
  const mayArrive = useMayArrive();
  const missing = (
    <NotHere
      title="Evaluation"
      message="This evaluation has not synced yet, or belongs to a team that you do not coach."
    />
  );
  if (!window || !player || !pillars) return missing;

  const subject = { window, player, pillars };
  if (seal) return <SealedScreen {...subject} seal={seal} />;
  if (isScoring) {
    // A comment typed on a blank sheet would replace the saved one.
    if (mayArrive && !hasMyScore) return missing;
    return <ScoringScreen {...subject} onSubmitted={() => setCorrecting(false)} />;
  }
  switch (statusAt(window, now)) {
    case 'open':
      return <WatchingScreen {...subject} />;
    case 'closed':
      return <ReviewScreen {...subject} onScore={() => setCorrecting(true)} />;
    case 'cancelled':
      return <CancelledScreen {...subject} />;
    default:
      return missing;
  }
}
