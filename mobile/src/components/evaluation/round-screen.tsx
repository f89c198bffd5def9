import { scoreOf } from '@gainline/shared/evaluation/my-score';
import { windowsOfRound } from '@gainline/shared/evaluation/round';
import { statusAt } from '@gainline/shared/evaluation/window';
import { useState, type ReactElement } from 'react';
import { usePillars, useWindowClock } from '@/hooks/evaluation/use-window-rows';
import { useEngine, useFromEngine } from '@/hooks/store/use-engine';
import { useMayArrive } from '@/hooks/store/use-may-arrive';
import { useRows } from '@/hooks/store/use-rows';
import { NotHere } from './not-here';
import { RoundByPillar } from './round-by-pillar';
import { RoundByPlayer } from './round-by-player';

/** Scores a squad while the round is open, and lists it for review once it has closed. */
export function RoundScreen({ roundId }: { roundId: string }): ReactElement {
  const { userId } = useEngine();
  const now = useWindowClock();
  const windows = windowsOfRound(useRows(), roundId);
  const pillars = usePillars(windows[0]?.standardVersion);
  const [byPillar, setByPillar] = useState(true);
  const scorable = windows.filter(
    (window) => statusAt(window, now) === 'open' && window.raterIds.includes(userId),
  );
  // A band tapped on a blank sheet would replace a draft that is still on its way.
  const mayArrive = useMayArrive();
  const awaitsDraft = useFromEngine(
    ({ rows }) => mayArrive && scorable.some(({ id }) => !scoreOf(rows, id, userId)),
  );
  if (!pillars || awaitsDraft) {
    const message = 'This round was cancelled, has not synced yet, or belongs to another team.';
    return <NotHere title="Round" message={message} />;
  }

  const round = { title: windows[0]?.roundName ?? 'Round', windows, scorable, pillars };
  return byPillar && scorable.length > 0 ? (
    <RoundByPillar {...round} onSwitch={() => setByPillar(false)} />
  ) : (
    <RoundByPlayer {...round} onSwitch={() => setByPillar(true)} />
  );
}
