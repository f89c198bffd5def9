import { isKickAfterTry } from './action';
import type { Doubt } from './doubts';
import type { MatchState } from './match-state';
import { hasOverrun } from './playing-time';
import { isScore } from './scoring';
import type { TimelineEntry } from './timeline';

/** What only a coach can settle. The record stands as it is until one does. */
export type Question =
  | { kind: 'samePlay'; doubt: Doubt }
  | { kind: 'periodStarted'; score: TimelineEntry }
  | { kind: 'periodEnded'; period: number };

/** The first score, other than a conversion, tapped in the break that the match is in or ended in. */
export function scoreInBreak({ clock, periods, timeline }: MatchState): TimelineEntry | undefined {
  const endedAt = periods[periods.length - 1]?.to ?? Infinity;
  const endedShort = clock.phase === 'finished' && periods.length < clock.periodCount;
  if (clock.phase !== 'break' && !endedShort) return undefined;
  const until = endedShort ? clock.since : Infinity;
  return timeline.find(
    ({ action, at, fault }) =>
      at > endedAt && at < until && isScore(action.type) && !isKickAfterTry(action) && !fault,
  );
}

/** The most pressing first. */
export function openQuestions(state: MatchState, now: number): Question[] {
  const score = scoreInBreak(state);
  return [
    ...(score ? [{ kind: 'periodStarted', score } as const] : []),
    ...state.doubts.flatMap((doubt): Question[] =>
      doubt.answered ? [] : [{ kind: 'samePlay', doubt }],
    ),
    ...state.periods.flatMap((period, index): Question[] =>
      hasOverrun(period, now) ? [{ kind: 'periodEnded', period: index + 1 }] : [],
    ),
  ];
}
