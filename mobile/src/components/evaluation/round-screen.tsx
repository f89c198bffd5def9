import { mayScore, owesScore } from '@gainline/shared/evaluation/may-score';
import { scoreOf } from '@gainline/shared/evaluation/my-score';
import { allWindowsOfRound, idsOf } from '@gainline/shared/evaluation/round';
import { statusAt } from '@gainline/shared/evaluation/window';
import { useState, type ReactElement } from 'react';
import { useShallow } from 'zustand/shallow';
import { usePillars, useWindowClock } from '@/hooks/evaluation/use-window-rows';
import { useEngine, useFromEngine } from '@/hooks/store/use-engine';
import { useMayArrive } from '@/hooks/store/use-may-arrive';
import { useRows } from '@/hooks/store/use-rows';
import { NotHere } from './not-here';
import { RoundByPillar } from './round-by-pillar';
import { RoundByPlayer } from './round-by-player';

/** Scores a squad while it waits for this coach's scores, and otherwise lists it for review. */
export function RoundScreen({ roundId }: { roundId: string }): ReactElement {
  const { userId } = useEngine();
  const now = useWindowClock();
  const all = allWindowsOfRound(useRows(), roundId);
  const windows = all.filter(({ status }) => status !== 'cancelled');
  const pillars = usePillars(all[0]?.standardVersion);
  const [byPillar, setByPillar] = useState<boolean>();
  // Ids, so that a tap on a band does not redraw the whole round.
  const scorableIds = useFromEngine(
    useShallow(({ rows }) =>
      idsOf(
        windows.filter((each) =>
          statusAt(each, now) === 'open'
            ? mayScore(rows, each, userId)
            : owesScore(rows, each, userId, now),
        ),
      ),
    ),
  );
  const scorable = windows.filter(({ id }) => scorableIds.includes(id));
  // A band tapped on a blank sheet would replace a draft that is still on its way.
  const mayArrive = useMayArrive();
  const awaitsDraft = useFromEngine(
    ({ rows }) => mayArrive && scorable.some(({ id }) => !scoreOf(rows, id, userId)),
  );
  if (!pillars || awaitsDraft) {
    return (
      <NotHere title="Round" message="This round has not synced yet, or belongs to another team." />
    );
  }

  const cancelled = all.filter(({ status }) => status === 'cancelled');
  const round = { title: all[0]?.roundName ?? 'Round', windows, cancelled, scorable, pillars };
  const hasReviews = windows.some(
    (each) =>
      each.leadCoachId === userId && !scorable.includes(each) && statusAt(each, now) !== 'open',
  );
  return (byPillar ?? !hasReviews) && scorable.length > 0 ? (
    <RoundByPillar {...round} onSwitch={() => setByPillar(false)} />
  ) : (
    <RoundByPlayer {...round} onSwitch={() => setByPillar(true)} />
  );
}
